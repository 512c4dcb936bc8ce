// Narrows a recording's possible offsets by decoding frames and comparing them with the steps that each offset lays
// them on. Every frame is chosen to tell apart the offsets that are still in the running, so a few are enough.
import { nearestIndex } from "../../../timing/frameRate.js";
import { runInSlices } from "../../../utils/slices.js";
import { createPictureFit } from "./pictureFit.js";
import { SAME_FRAME_MS } from "../placeFrames.js";
import { changeBetween, signatureOfPicture } from "./signature.js";

const LEAST_PICTURES = 3;
const MOST_PICTURES = 24;
const LIVELY_STEPS = 48;
/** Noise alone can part two misfits by this much. */
const MISFIT_FLOOR = 100;

/** An offset whose step was dropped for some picture has had an easier test, and needs more to set the standard. */
function stillRunning(candidates) {
  const most = Math.max(...candidates.map(({ fit }) => fit.pictures));
  const isTested = ({ fit }) => fit.pictures === most || (fit.explains && fit.pictures >= 2 * LEAST_PICTURES);
  const least = Math.min(...candidates.filter(isTested).map(({ fit }) => fit.misfit));
  // Twice the least misfit after three pictures; with more of them, a smaller difference tells.
  const limit = least * (1 + LEAST_PICTURES / Math.max(most, 1)) + MISFIT_FLOOR;
  return candidates.filter(({ fit }) => fit.misfit <= limit);
}

/**
 * `decode(fileMs)` resolves to that frame's picture, or to null. Resolves to `{ offsets, pictures }`: the offsets that
 * fit, best first, and how many frames were decoded. Where the pictures show nothing that fits, all offsets remain.
 */
export async function offsetsInPictures({ fileTimes, steps, sensorTimes, offsets, decode }) {
  const candidates = offsets.map((offsetMs) => ({ offsetMs, fit: createPictureFit() }));
  const lively = [...steps].sort((a, b) => b.change - a.change).slice(0, LIVELY_STEPS);
  const decoded = new Set();

  /** Undefined where that step was dropped. */
  function stepAt(fileMs, { offsetMs }) {
    const step = steps[nearestIndex(sensorTimes, fileMs + offsetMs)];
    return Math.abs(step.timeMs - fileMs - offsetMs) < SAME_FRAME_MS ? step : undefined;
  }

  /** Of the frames in which `one` expects movement, that in which `other` expects the most different thing. */
  function mostTelling(one, other) {
    let best = { change: 0 };
    for (const { timeMs } of lively) {
      const fileMs = fileTimes[nearestIndex(fileTimes, timeMs - one.offsetMs)];
      const [a, b] = [stepAt(fileMs, one), stepAt(fileMs, other)];
      const change = a && b && !decoded.has(fileMs) ? changeBetween(a.signature, b.signature) : 0;
      if (change > best.change) best = { fileMs, change };
    }
    return best.fileMs;
  }

  function nextFrame() {
    const running = stillRunning(candidates);
    const [one] = running;
    const isSettled = running.length === 1 && one.fit.pictures >= LEAST_PICTURES && one.fit.explains;
    if (isSettled || decoded.size === MOST_PICTURES) return undefined;
    const distance = ({ offsetMs }) => Math.abs(offsetMs - one.offsetMs);
    const others = running.length > 1 ? running : candidates;
    const farthest = others.reduce((far, next) => (distance(next) > distance(far) ? next : far));
    return mostTelling(one, farthest) ?? mostTelling(farthest, one);
  }

  function* weigh(fileMs, picture) {
    const seenAt = new Map();
    for (const candidate of candidates) {
      const step = stepAt(fileMs, candidate);
      if (!step) continue;
      if (!seenAt.has(step.place)) seenAt.set(step.place, signatureOfPicture(picture, step.place));
      candidate.fit.add(seenAt.get(step.place), step.signature);
      yield;
    }
  }

  for (let fileMs = nextFrame(); fileMs !== undefined; fileMs = nextFrame()) {
    const picture = await decode(fileMs);
    if (!picture) break;
    decoded.add(fileMs);
    await runInSlices(weigh(fileMs, picture));
  }
  const fitting = stillRunning(candidates)
    .filter(({ fit }) => fit.explains)
    .sort((a, b) => a.fit.misfit - b.fit.misfit);
  return { offsets: fitting.length ? fitting.map(({ offsetMs }) => offsetMs) : offsets, pictures: decoded.size };
}
