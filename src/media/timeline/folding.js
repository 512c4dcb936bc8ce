// Between time and a timeline's folded axis. `parts` is the timeline's.
import { extentOf, spanOf, xOfTime } from "../draw/axis.js";
import { firstIndex } from "./spans.js";

function partWhere(parts, isPast) {
  "worklet";
  return parts[Math.max(firstIndex(parts, isPast) - 1, 0)];
}

/** Where an instant lies on the folded axis. */
export function foldTime(parts, epochMs) {
  "worklet";
  const { fromMs, toMs, atMs, lengthMs } = partWhere(parts, (part) => part.fromMs > epochMs);
  return atMs + (epochMs - fromMs) * (lengthMs / (toMs - fromMs));
}

/** The instant at a place on the folded axis. */
export function unfoldTime(parts, foldedMs) {
  "worklet";
  const { fromMs, toMs, atMs, lengthMs } = partWhere(parts, (part) => part.atMs > foldedMs);
  return fromMs + (foldedMs - atMs) * ((toMs - fromMs) / lengthMs);
}

export function foldSpan(parts, { fromMs, toMs }) {
  "worklet";
  return { fromMs: foldTime(parts, fromMs), toMs: foldTime(parts, toMs) };
}

/** The stretch of time that a folded axis shows, with all that its folds hide. */
export function spanShown(parts, axis) {
  "worklet";
  const { fromMs, toMs } = spanOf(axis);
  return { fromMs: unfoldTime(parts, fromMs), toMs: unfoldTime(parts, toMs) };
}

/** Where an instant lies across a folded axis. */
export function xOnTimeline(parts, axis, epochMs) {
  "worklet";
  return xOfTime(axis, foldTime(parts, epochMs));
}

/**
 * The parts that show on a folded axis, each as `{ part, x, width, axis }`. That `axis` begins at `x` and, unless the
 * part is a fold, is in plain time, so that all that draws on an axis can draw on it.
 */
export function partsOn(parts, axis) {
  "worklet";
  const { fromMs, toMs } = spanOf(axis);
  const shown = [];
  for (let n = firstIndex(parts, (part) => part.atMs + part.lengthMs > fromMs); parts[n]?.atMs < toMs; n++) {
    const part = parts[n];
    const extent = extentOf(axis, { fromMs: part.atMs, toMs: part.atMs + part.lengthMs });
    if (!extent) continue;
    const x = Math.max(extent.x, 0);
    const width = Math.min(extent.x + extent.width, axis.width) - x;
    const leftMs = axis.leftMs + x / axis.pxPerMs + (part.fromMs - part.atMs);
    shown.push({ part, x, width, axis: { leftMs, pxPerMs: axis.pxPerMs, width } });
  }
  return shown;
}
