import { Platform } from "react-native";
import { speaker } from "../support/fakeSpeaker";

const REPORT_MS = 15;
export const volumeListeners = new Set();

/** The system changes the volume. iOS reports every change, the app's own too, while the session is active. */
export function changeSystemVolume(level) {
  const volume = Math.min(Math.max(level, 0), 1);
  if (volume === speaker.volume) return;
  speaker.volume = volume;
  if (Platform.OS === "ios" && speaker.session.isActive)
    setTimeout(() => volumeListeners.forEach((listener) => listener({ volume })), REPORT_MS);
}

/** Android multiplies two floats, and cuts the product down to a whole step. */
const toAndroidStep = (level) =>
  Math.trunc(Math.fround(Math.fround(level) * speaker.volumeSteps)) / speaker.volumeSteps;

export const VolumeManager = {
  async getVolume() {
    speaker.failIf("getVolume");
    return { volume: Math.fround(speaker.volume) };
  },
  async setVolume(level, { showUI = false } = {}) {
    speaker.failIf("setVolume");
    // On iOS the system's volume display stays hidden from then on.
    if (Platform.OS === "ios") speaker.showsVolume = showUI;
    if (!speaker.faults.has("volumeLocked")) changeSystemVolume(Platform.OS === "ios" ? level : toAndroidStep(level));
  },
  showNativeVolumeUI: async ({ enabled }) => void (speaker.showsVolume = enabled),
  addVolumeListener(listener) {
    volumeListeners.add(listener);
    return { remove: () => volumeListeners.delete(listener) };
  },
  setMode: async (mode) => void (speaker.session.mode = mode.toLowerCase()),
  setActive: async (isActive) => void (speaker.session.isActive = isActive),
};
