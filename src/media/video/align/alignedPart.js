import { placeFrames } from "../placeFrames.js";
import { timesOf } from "../planCut.js";
import { alignRecording } from "./alignRecording.js";
import { START_DOUBT_MS } from "./possibleOffsets.js";

/** Steps are needed this far around a window: its frames lie a doubt away, and are tried at offsets a doubt further. */
export const ALIGNMENT_REACH_MS = 2 * START_DOUBT_MS;

/**
 * The part (see planCut.js) of a camera's recording that holds `window`, aligned with the slit steps in `line`.
 * `known` is an earlier part of the same recording, whose alignment is taken over if it was certain.
 */
export async function alignedPart({ track, guessMs, decode, known }, window, line) {
  const fromMs = window.startMs - guessMs - START_DOUBT_MS;
  const toMs = window.endMs - guessMs + START_DOUBT_MS;
  const frames = await track.listFrames(fromMs, toMs);
  const steps = line.between(window.startMs - ALIGNMENT_REACH_MS, window.endMs + ALIGNMENT_REACH_MS);
  // A frame before the file's zero is stored, but no player can be asked for it.
  const fileTimes = timesOf(frames).filter((ms) => ms >= Math.max(fromMs, 0) && ms <= toMs);
  const { offsetMs, alignment } =
    known?.alignment.withinMs === 0 ? known : await alignRecording({ fileTimes, steps, guessMs, decode });
  const sensorTimes = steps.map((step) => step.timeMs);
  return { ...track, frames: placeFrames(frames, offsetMs, sensorTimes), offsetMs, alignment };
}
