import { isWorkletFunction } from "react-native-worklets";

export const provider = {
  createRuntimeForThread: (thread) => ({
    setOnFrameCallback(output, onFrame) {
      if (output.thread !== thread) throw new Error("setOnFrameCallback(...) must be called on the output's `thread`!");
      if (onFrame && !isWorkletFunction(onFrame)) throw new Error("[Worklets] The function is not a worklet.");
      output.onFrame = onFrame;
    },
  }),
};
