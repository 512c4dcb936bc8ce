import { Platform } from "react-native";
import { speaker } from "../support/fakeSpeaker";
import { changeRoute } from "./react-native-volume-manager";

export { createAudioPlayer } from "../support/fakePlayer";
export { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "../support/fakeMicrophone";

export async function setAudioModeAsync({ playsInSilentMode, allowsRecording, interruptionMode = "mixWithOthers" }) {
  speaker.failIf("session");
  if (Platform.OS !== "ios") return;
  const category = !playsInSilentMode ? "ambient" : allowsRecording ? "playAndRecord" : "playback";
  const mixes = interruptionMode !== "doNotMix";
  // The mode is reset only where the category has no options.
  changeRoute({ category, mixes, ...(!allowsRecording && !mixes && { mode: "default" }) });
}
