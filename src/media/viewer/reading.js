import { nearestIndex } from "../../timing/frameRate.js";
import { clamp } from "../../utils/clamp.js";

/** What the cursor reads at `point`: the nearest column's own timestamp, as the fields of a mark. */
export function readingAt({ kind, times }, point) {
  "worklet";
  const columnIndex = nearestIndex(times, point.epochMs);
  return { columnIndex, readFrom: kind, epochMs: times[columnIndex], y: point.y };
}

/** The point `by` entries of `times` on from the one nearest to `point`. */
export function stepAlong(times, point, by) {
  return { epochMs: times[clamp(nearestIndex(times, point.epochMs) + by, 0, times.length - 1)], y: point.y };
}
