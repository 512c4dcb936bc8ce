// The one owner of the audio session's mode, which the gun, the microphone and iOS's volume keys all share.
import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import { VolumeManager } from "react-native-volume-manager";

export function createAudioSession() {
  let isMicrophoneOpen = false;
  let speakerClaims = 0;

  /** Sets the mode that the present users need. Other libraries change it too, so call this before each sound. */
  async function refreshAudioSession() {
    const isIos = Platform.OS === "ios";
    // Any change can stop iOS's microphone, whose own category already suits the gun (see patches/expo-audio).
    if (isIos && isMicrophoneOpen) return;
    // Another app's music would otherwise play on at the gun's volume.
    const interruptionMode = speakerClaims > 0 ? "doNotMix" : "mixWithOthers";
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode });
    if (!isIos || isMicrophoneOpen) return;
    // A video leaves its own mode behind.
    await VolumeManager.setMode("Default");
    // Only an active session reports the volume keys.
    await VolumeManager.setActive(true);
  }

  // Where nothing is about to sound, a refusal (as during a call) harms nothing: the next sound tries again.
  const refreshQuietly = () => refreshAudioSession().catch(() => {});

  /** Takes the speaker from other apps, from the next refresh until the returned function is called. */
  function claimSpeaker() {
    speakerClaims += 1;
    return () => {
      speakerClaims -= 1;
      refreshQuietly();
    };
  }

  /** The microphone calls this before its stream starts, and once it has stopped. */
  function setMicrophoneOpen(isOpen) {
    isMicrophoneOpen = isOpen;
    if (!isOpen) refreshQuietly();
  }

  return { refreshAudioSession, claimSpeaker, setMicrophoneOpen };
}
