// The library's own JavaScript build, with the calls that it refuses off a phone run on this thread.
import { Platform } from "react-native";
import { motion } from "./expo-sensors";

const worklets = require("../../node_modules/react-native-worklets/lib/module/index.js");

function mustBeWorklet(worklet) {
  if (!worklets.isWorkletFunction(worklet)) throw new Error("[Worklets] The function is not a worklet.");
  return worklet;
}

module.exports = {
  ...worklets,
  __esModule: true,
  createWorkletRuntime: ({ name }) => ({ name }),
  runOnRuntimeAsync: async (runtime, worklet, ...args) => mustBeWorklet(worklet)(...args),
  /** A worklet's `performance.now()` is the steady clock, which on iOS runs through sleep. */
  runOnUISync(worklet, ...args) {
    // The call waits until the UI thread lets go of its runtime.
    if (motion.uiBusyMs) jest.advanceTimersByTime(motion.uiBusyMs);
    motion.uiBusyMs = 0;
    const { now } = performance;
    const uptimeMs = performance.now() + (Platform.OS === "ios" ? motion.sleptMs : 0);
    performance.now = () => uptimeMs;
    try {
      return mustBeWorklet(worklet)(...args);
    } finally {
      performance.now = now;
    }
  },
  createSynchronizable: (value) => ({
    getDirty: () => value,
    getBlocking: () => value,
    setBlocking: (next) => void (value = typeof next === "function" ? next(value) : next),
  }),
};
