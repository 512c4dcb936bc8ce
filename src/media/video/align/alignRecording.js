import { runInSlices } from "../../../utils/slices.js";
import { offsetsInRhythm, possibleOffsets, START_DOUBT_MS } from "./possibleOffsets.js";
import { offsetsInPictures } from "./offsetsInPictures.js";

/** Where the frames came with their sensor times. */
export const EXACT_ALIGNMENT = { method: "timestamps", withinMs: 0, pictures: 0 };

/**
 * Finds the `offsetMs` from a recording's file time to the sensor's clock, given the recorder's `guessMs` at it, the
 * rising `fileTimes` of some frames, the line log's `steps` around them, and `decode` as in offsetsInPictures.js.
 * Also resolves to `alignment`: `method` is "rhythm", "pictures", or "clock" where the guess had to do; `withinMs` is how far
 * off the offset may be; `pictures` counts the frames decoded.
 */
export async function alignRecording({ fileTimes, steps, guessMs, decode }) {
  const sensorTimes = Float64Array.from(steps, (step) => step.timeMs);
  const possible = fileTimes.length > 1 && steps.length > 1 ? possibleOffsets(fileTimes, sensorTimes, guessMs) : [];
  if (possible.length === 0)
    return { offsetMs: guessMs, alignment: { method: "clock", withinMs: START_DOUBT_MS, pictures: 0 } };

  const inRhythm = await runInSlices(offsetsInRhythm(fileTimes, sensorTimes, possible));
  const { offsets, pictures } = await offsetsInPictures({ fileTimes, steps, sensorTimes, offsets: inRhythm, decode });
  const [offsetMs] = offsets;
  const withinMs = Math.round(Math.max(...offsets.map((other) => Math.abs(other - offsetMs))));
  const method = offsets.length < inRhythm.length ? "pictures" : inRhythm.length < possible.length ? "rhythm" : "clock";
  return { offsetMs, alignment: { method, withinMs, pictures } };
}
