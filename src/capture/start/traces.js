// What a start clip's traces show: for each of `count` equal parts of `{ fromMs, toMs }`, a level from 0 to 1.
import { nearestIndex } from "../../timing/frameRate.js";

/** Keeps noise in a still or silent clip from filling the trace. */
const LEAST_LIGHT_RANGE = 10;
const LEAST_SOUND_RANGE = 0.01;

function extremes(levels, from, to) {
  let low = Infinity;
  let high = 0;
  for (let n = Math.max(from, 0); n < Math.min(to, levels.length); n++) {
    if (levels[n] < low) low = levels[n];
    if (levels[n] > high) high = levels[n];
  }
  return { low, high };
}

function partsOf({ fromMs, toMs }, count) {
  const partMs = (toMs - fromMs) / count;
  return Array.from({ length: count }, (_, n) => [fromMs + n * partMs, fromMs + (n + 1) * partMs]);
}

/** Drawn by the square root, so that a distant gun shows beside a near voice. */
export function soundTrace({ startMs, peaks }, view, count) {
  const indexAt = (ms) => Math.floor(ms - startMs);
  const highs = partsOf(view, count).map(([from, to]) => extremes(peaks, indexAt(from), indexAt(to) + 1).high);
  const range = Math.max(...highs, LEAST_SOUND_RANGE);
  return highs.map((high) => Math.sqrt(high / range));
}

export function lightTrace({ times, brightness }, view, count) {
  const { low, high } = extremes(brightness, 0, brightness.length);
  const range = Math.max(high - low, LEAST_LIGHT_RANGE);
  return partsOf(view, count).map(
    ([from, to]) => (extremes(brightness, nearestIndex(times, from), nearestIndex(times, to) + 1).high - low) / range,
  );
}
