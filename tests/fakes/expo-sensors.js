import { Platform } from "react-native";

/** What a test sets: the time slept since boot, `uiBusyMs` until a worklet can run, and gravity as the accelerometer reports it. */
export const motion = { sleptMs: 0, x: 0, y: Platform.OS === "ios" ? -1 : 1, z: 0 };

const DELIVERY_MS = 2;
let intervalMs = 100;

export const Accelerometer = {
  isAvailableAsync: async () => true,
  setUpdateInterval: (ms) => void (intervalMs = ms),
  addListener(listener) {
    const timer = setInterval(() => {
      const { sleptMs, x, y, z } = motion;
      // In seconds: Android's boot time runs through sleep, and iOS's uptime does not.
      listener({
        x,
        y,
        z,
        timestamp: (performance.now() - DELIVERY_MS + (Platform.OS === "android" ? sleptMs : 0)) / 1000,
      });
    }, intervalMs);
    return { remove: () => clearInterval(timer) };
  },
};
