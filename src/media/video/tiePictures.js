// Narrows a recording's possible offsets by decoding frames and comparing them with the steps that each offset lays
// them on. Every frame is chosen to tell apart the offsets that are still in the running, so a few are enough.
import { nearestIndex } from "../../timing/frameRate.js";
import { runInSlices } from "../../utils/slices.js";
import { CELLS, changeBetween, signatureOfPicture } from "./signature.js";

const LEAST_PICTURES = 3;
const MOST_PICTURES = 20;
const LIVELY_STEPS = 48;
/** An offset stays in the running while its misfit is within this factor of the least, plus the floor. */
const MISFIT_FACTOR = 1.5;
const MISFIT_FLOOR = 300;
const NOTHING = new Uint8Array(CELLS);

/**
 * Sums how the difference between two series of signatures varies, cell by cell. What stays the same from picture to
 * picture, such as a decoder's other tone curve, then counts for nothing.
 */
function createMisfit() {
  const sums = new Int32Array(CELLS);
  let squares = 0;
  let count = 0;
  return function add(a, b) {
    let steady = 0;
    for (let cell = 0; cell < CELLS; cell++) {
      const difference = a[cell] - b[cell];
      sums[cell] += difference;
      squares += difference * difference;
      steady += sums[cell] * sums[cell];
    }
    return squares - steady / ++count;
  };
}

/**
 * `decode(fileMs)` resolves to that frame's picture, or to null. Resolves to `{ offsets, pictures }`: the offsets that
 * fit, best first, and how many frames were decoded. Where the pictures show nothing that fits, all offsets remain.
 */
export async function offsetsInPictures({ fileTimes, steps, sensorTimes, offsets, decode }) {
  const candidates = offsets.map((offsetMs) => ({ offsetMs, add: createMisfit(), misfit: 0 }));
  const stepAt = (fileMs, { offsetMs }) => steps[nearestIndex(sensorTimes, fileMs + offsetMs)];
  const lively = [...steps].sort((a, b) => b.change - a.change).slice(0, LIVELY_STEPS);
  const addSeen = createMisfit();
  const decoded = new Set();
  let variety = 0;
  let running = candidates;

  /** The frame in which `one` and `other` expect the most different things. */
  function mostTelling(one, other) {
    let best = { change: 0 };
    for (const { timeMs } of lively) {
      const fileMs = fileTimes[nearestIndex(fileTimes, timeMs - one.offsetMs)];
      const change = changeBetween(stepAt(fileMs, one).signature, stepAt(fileMs, other).signature);
      if (change > best.change && !decoded.has(fileMs)) best = { fileMs, change };
    }
    return best.fileMs;
  }

  function nextFrame() {
    if (running.length === 1 && decoded.size >= LEAST_PICTURES) return undefined;
    const [one] = running;
    const others = running.length > 1 ? running : candidates;
    const distance = ({ offsetMs }) => Math.abs(offsetMs - one.offsetMs);
    const farthest = others.reduce((far, next) => (distance(next) > distance(far) ? next : far));
    return mostTelling(one, farthest) ?? mostTelling(farthest, one);
  }

  function* weigh(fileMs, picture) {
    const byPlace = new Map();
    for (const candidate of candidates) {
      const { place, signature } = stepAt(fileMs, candidate);
      if (!byPlace.has(place)) byPlace.set(place, signatureOfPicture(picture, place));
      candidate.misfit = candidate.add(byPlace.get(place), signature);
      yield;
    }
    variety = addSeen([...byPlace.values()][0], NOTHING);
    const least = Math.min(...candidates.map(({ misfit }) => misfit));
    running = candidates.filter(({ misfit }) => misfit <= least * MISFIT_FACTOR + MISFIT_FLOOR);
  }

  for (let fileMs = nextFrame(); fileMs !== undefined && decoded.size < MOST_PICTURES; fileMs = nextFrame()) {
    const picture = await decode(fileMs);
    if (!picture) break;
    decoded.add(fileMs);
    await runInSlices(weigh(fileMs, picture));
  }
  running.sort((a, b) => a.misfit - b.misfit);
  const isExplained = running[0].misfit < variety / 2;
  return { offsets: isExplained ? running.map(({ offsetMs }) => offsetMs) : offsets, pictures: decoded.size };
}
