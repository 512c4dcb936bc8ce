import { Platform } from "react-native";
import { sendKeyEvent } from "../fakes/react-native-keyevent";
import { changeSystemVolume } from "../fakes/react-native-volume-manager";
import { speaker } from "./fakeSpeaker";

const ANDROID_CODES = { volumeUp: 24, volumeDown: 25, enter: 66, headset: 79 };
const VOLUME_STEPS = { volumeUp: 1, volumeDown: -1 };
const FIRST_REPEAT_MS = 500;
const REPEAT_MS = 100;

/** Presses a hardware key and holds it. On Android the app gets the key, and on iOS the volume changes. */
export function pressKey(key, heldMs = 80) {
  const downMs = performance.now();
  const strike =
    Platform.OS === "android"
      ? () => sendKeyEvent(ANDROID_CODES[key], 0, downMs)
      : () => changeSystemVolume(speaker.volume + (VOLUME_STEPS[key] ?? 0) / speaker.volumeSteps);
  strike();
  for (let ms = FIRST_REPEAT_MS; ms < heldMs; ms += REPEAT_MS) setTimeout(strike, ms);
  setTimeout(() => sendKeyEvent(ANDROID_CODES[key], 1, downMs), heldMs);
}
