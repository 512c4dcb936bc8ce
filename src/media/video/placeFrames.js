import { nearestIndex } from "../../timing/frameRate.js";

/** A file rounds its times, on iOS to as little as 1/600 s. This is under half a frame at 240 fps. */
export const SAME_FRAME_MS = 2;

/** Moves frames from file time to the sensor's clock. One that is also a slit step takes that step's very time. */
export function placeFrames(frames, offsetMs, sensorTimes = []) {
  return frames.map((frame) => {
    const timeMs = frame.timeMs + offsetMs;
    const sensorMs = sensorTimes[nearestIndex(sensorTimes, timeMs)];
    return { ...frame, timeMs: Math.abs(sensorMs - timeMs) < SAME_FRAME_MS ? sensorMs : timeMs };
  });
}
