/** Below this rate Record is disabled. */
export const MIN_FPS = 20;

/** An interval this many times the usual one has lost a frame. */
const GAP_FACTOR = 1.6;

/** The median time between frames, which dropped frames do not change. Undefined for fewer than two frames. */
export function frameIntervalMs(times) {
  const intervals = Float64Array.from({ length: Math.max(times.length - 1, 0) }, (_, n) => times[n + 1] - times[n]);
  return intervals.sort()[(intervals.length - 1) >> 1];
}

/** The stretches `{ fromMs, toMs, missing }` between two frames where `missing` others should have been. */
export function findGaps(times, intervalMs = frameIntervalMs(times)) {
  const gaps = [];
  for (let n = 1; n < times.length; n++) {
    const intervals = (times[n] - times[n - 1]) / intervalMs;
    if (intervals > GAP_FACTOR) gaps.push({ fromMs: times[n - 1], toMs: times[n], missing: Math.round(intervals) - 1 });
  }
  return gaps;
}

/** The index of the entry of rising `times` that is nearest to `timeMs`. */
export function nearestIndex(times, timeMs) {
  "worklet";
  let low = 0;
  let high = times.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (times[middle] <= timeMs) low = middle;
    else high = middle;
  }
  return timeMs - times[low] <= times[high] - timeMs ? low : high;
}
