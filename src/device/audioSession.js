// The one owner of the audio session's mode, which the gun, the microphone and iOS's volume keys all share.
import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import { VolumeManager } from "react-native-volume-manager";

export function createAudioSession() {
  let isMicrophoneOpen = false;
  let speakerClaims = 0;

  const isSpeakerClaimed = () => speakerClaims > 0;

  /** Sets the mode that the present users need. Other libraries change it too, so call this before each sound. */
  async function refreshAudioSession() {
    // A change of mode can interrupt the microphone, so it is left alone until a sound must be heard.
    if (isMicrophoneOpen && !isSpeakerClaimed()) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: isMicrophoneOpen,
      // Another app's music would otherwise play on at the gun's volume.
      interruptionMode: isSpeakerClaimed() ? "doNotMix" : "mixWithOthers",
    });
    if (Platform.OS !== "ios") return;
    // The microphone leaves the measurement mode behind, which plays quietly.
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

  /** The microphone calls this once its stream has started, and once it has stopped. Never rejects. */
  function setMicrophoneOpen(isOpen) {
    isMicrophoneOpen = isOpen;
    return refreshQuietly();
  }

  return { isSpeakerClaimed, refreshAudioSession, claimSpeaker, setMicrophoneOpen };
}
