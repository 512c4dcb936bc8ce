import { screen } from "@testing-library/react-native/pure";
import { Modal, Platform } from "react-native";
import { sendKeyEvent } from "../fakes/react-native-keyevent";
import { changeSystemVolume } from "../fakes/react-native-volume-manager";
import { speaker } from "./fakeSpeaker";

const ANDROID_CODES = { volumeUp: 24, volumeDown: 25, enter: 66, headset: 79 };
const VOLUME_STEPS = { volumeUp: 1, volumeDown: -1 };
const FIRST_REPEAT_MS = 500;
const REPEAT_MS = 100;

/** MainActivity looks for this view at each key. */
const isKeptByApp = () => screen.UNSAFE_queryAllByProps({ nativeID: "timing-keys" }).length > 0;

/** Presses a hardware key and holds it. Returns whether the system got it, which on iOS it always does. */
export function pressKey(key, heldMs = 80) {
  const downMs = performance.now();
  let hasGoneDown = false;
  function strike() {
    // On Android a Modal is a window of its own, whose keys never reach the activity.
    const reachesActivity = Platform.OS === "android" && screen.UNSAFE_queryAllByType(Modal).length === 0;
    const isSystems = !reachesActivity || !isKeptByApp();
    hasGoneDown ||= reachesActivity;
    if (reachesActivity) sendKeyEvent(ANDROID_CODES[key], 0, downMs);
    if (isSystems) changeSystemVolume(speaker.volume + (VOLUME_STEPS[key] ?? 0) / speaker.volumeSteps);
    return isSystems;
  }
  for (let ms = FIRST_REPEAT_MS; ms < heldMs; ms += REPEAT_MS) setTimeout(strike, ms);
  setTimeout(() => hasGoneDown && sendKeyEvent(ANDROID_CODES[key], 1, downMs), heldMs);
  return strike();
}
