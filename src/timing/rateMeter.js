import { findGaps } from "./frameRate.js";

export const RATE_SPAN_MS = 3000;

/** A camera that delivers less than this share of a rate has not reached it. */
const REACHED_SHARE = 0.9;

export const fallsShort = (fps, wantedFps) => fps < wantedFps * REACHED_SHARE;

/** One slit step, such as "0.033 s". */
export const formatAccuracy = (fps) => `${(1 / Math.max(fps, 1)).toFixed(3)} s`;

/** The frames a second that `times` show. The longest interval is left out, since one hiccup is not a slow camera. */
function achievedFps(times) {
  const intervals = times.slice(1).map((ms, index) => ms - times[index]);
  const longestMs = intervals.length > 1 ? Math.max(...intervals) : 0;
  const count = Math.max(intervals.length - 1, 1);
  return (1000 * count) / (times.at(-1) - times[0] - longestMs);
}

export const countDropped = (times) => findGaps(times).reduce((sum, gap) => sum + gap.missing, 0);

/** Measures a source's rate from its last three seconds of timestamps. */
export function createRateMeter() {
  const times = [];
  return {
    add(timestampMs) {
      times.push(timestampMs);
      while (times[1] <= timestampMs - RATE_SPAN_MS) times.shift();
    },
    /** In whole frames a second, or null until three seconds have been seen. */
    read: () => (times.at(-1) - times[0] >= RATE_SPAN_MS ? Math.round(achievedFps(times)) : null),
  };
}
