import { Platform } from "react-native";
import { speaker } from "../support/fakeSpeaker";

export { createAudioPlayer } from "../support/fakePlayer";
export { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "../support/fakeMicrophone";

export async function setAudioModeAsync({ playsInSilentMode, allowsRecording, interruptionMode = "mixWithOthers" }) {
  speaker.failIf("session");
  if (Platform.OS !== "ios") return;
  const { session } = speaker;
  session.category = !playsInSilentMode ? "ambient" : allowsRecording ? "playAndRecord" : "playback";
  // The mode is reset only where the category has no options.
  if (!allowsRecording && interruptionMode === "doNotMix") session.mode = "default";
}
