// Which part of a scan a picture shows, and how large.
import { clamp } from "../../utils/clamp.js";
import { axisOver, naturalPxPerMs } from "../draw/axis.js";

/** From this scale up the ruler has a tick for each 0.01 s. */
const MIN_PX_PER_MS = 0.42;
/** Time kept ahead of the first torso and behind the last, for arms and legs. */
const AHEAD_MS = 200;
const BEHIND_MS = 300;
/** Where rows must be cut, this share of what shows stays clear above and below the torsos. */
const ROW_MARGIN = 0.25;
const MAX_ZOOM = 4;
/** How high a scan is drawn where the page has room. */
export const FULL_HEIGHT = 1000;

/** `length` of `fromMs` to `toMs`, centred on `wanted` as far as it can be. */
function spanAround(wanted, length, { fromMs, toMs }) {
  const kept = Math.min(length, toMs - fromMs);
  const startMs = clamp((wanted.fromMs + wanted.toMs - kept) / 2, fromMs, toMs - kept);
  return { fromMs: startMs, toMs: startMs + kept };
}

function finishersSpan(scan, marks) {
  const times = marks.map(({ epochMs }) => epochMs);
  return {
    fromMs: Math.max(Math.min(...times) - AHEAD_MS, scan.fromMs),
    toMs: Math.min(Math.max(...times) + BEHIND_MS, scan.toMs),
  };
}

/** Where a scan `drawnHeight` high begins, for the torsos to be in the middle of the `height` px that show. */
const topFor = ([highest, lowest], drawnHeight, height) =>
  clamp(height / 2 - (drawnHeight * (highest + lowest)) / 2, height - drawnHeight, 0);

/**
 * Fits the finishers `marks`, or with `isWhole` or no marks all of the scan, into `width` by `maxHeight`.
 * Returns the `axis`, the `height` that shows, `rows: { top, height }` for drawing all of the scan's rows, and the
 * `stretch` beyond natural proportions. Rows far from the marks are given up to keep the athletes at FULL_HEIGHT's
 * scale, or slow ones large enough for the ruler. They are stretched only where even that is not enough.
 */
export function frameScan(scan, marks, { width, maxHeight, isWhole }) {
  const wanted = isWhole || marks.length === 0 ? scan : finishersSpan(scan, marks);
  const fittingPxPerMs = width / (wanted.toMs - wanted.fromMs);
  const ys = marks.length > 0 ? marks.map(({ y }) => y) : [0, 1];
  const torsos = [Math.min(...ys), Math.max(...ys)];
  const largest = clamp((maxHeight * (1 - 2 * ROW_MARGIN)) / (torsos[1] - torsos[0]), maxHeight, MAX_ZOOM * maxHeight);

  // A slit image has no measured speed, and so no natural shape: it fills the frame.
  const pxPerMsAt = (drawn) => (scan.speedPxPerS ? naturalPxPerMs(scan, drawn) : (fittingPxPerMs * drawn) / maxHeight);
  const pxPerMs = Math.min(Math.max(pxPerMsAt(Math.min(FULL_HEIGHT, largest)), MIN_PX_PER_MS), fittingPxPerMs);
  const naturalHeight = pxPerMs / pxPerMsAt(1);
  const drawnHeight = Math.min(naturalHeight, largest);
  const height = Math.round(Math.min(drawnHeight, maxHeight));

  const span = spanAround(wanted, width / pxPerMs, scan);
  return {
    axis: axisOver(span, (span.toMs - span.fromMs) * pxPerMs, scan.direction),
    height,
    rows: { top: topFor(torsos, drawnHeight, height), height: drawnHeight },
    stretch: naturalHeight / drawnHeight,
  };
}
