// The arithmetic of scrolling and zooming.
// A stage, `{ top, width, height, timeline }`, is the picture's room on screen and what it shows.
// A view, `{ centreMs, centreY, zoom, speedPxPerS }`, is the part that shows, with `centreMs` on the folded axis. From
// a zoom of 1 up, athletes of that speed keep their shape. Below 1 the rows still fill the stage, and time is squeezed.
// A point, `{ epochMs, y }`, is a place in the race, with `y` from 0 at the top to 1.
import { clamp } from "../../utils/clamp.js";
import { naturalPxPerMs, spanOf, timeAtX, timeSign } from "../draw/axis.js";
import { foldTime, unfoldTime, xOnTimeline } from "../timeline/folding.js";
import { nearestSpan } from "../timeline/spans.js";

const MAX_ZOOM = 8;
const MIN_ZOOM = 0.25;
/** No more than this shows at once, which bounds the scans in memory. */
const MAX_SHOWN_MS = 12000;
const MAX_BESIDE_MS = 1000;
/** The cursor keeps this far from the edges, and the scan scrolls as far past them, so that its ends can be read. */
const EDGE_PX = 16;
/** A revealed athlete stands this far from the leading edge, as a share of the width, with the field behind. */
const LEAD = 0.3;
/** Time kept ahead of a field's first torso and behind its last, for arms and legs. */
const AHEAD_MS = 180;
const BEHIND_MS = 260;
/** This share of the rows shows above a field's highest torso and below its lowest. */
const ROW_MARGIN = 0.28;
/** A field that cannot show whole opens on as many as fit at this zoom. */
const PART_ZOOM = 0.6;

function pxPerMsAt(zoom, speedPxPerS, { height, timeline }) {
  "worklet";
  return naturalPxPerMs({ speedPxPerS, height: timeline.rows }, height * zoom);
}

/** Where a view puts the timeline: its folded `axis`, and the `top` and `height` of all its rows. */
export function project(view, stage) {
  "worklet";
  const { width, timeline } = stage;
  const height = stage.height * Math.max(view.zoom, 1);
  const scale = Math.max(pxPerMsAt(view.zoom, view.speedPxPerS, stage), width / MAX_SHOWN_MS);
  const pxPerMs = timeSign(timeline.direction) * scale;
  return {
    parts: timeline.parts,
    axis: { leftMs: view.centreMs - width / 2 / pxPerMs, pxPerMs, width },
    top: stage.top + stage.height / 2 - view.centreY * height,
    height,
  };
}

export function spotOf({ parts, axis, top, height }, point) {
  "worklet";
  return { x: xOnTimeline(parts, axis, point.epochMs), y: top + point.y * height };
}

export function pointAt({ parts, axis, top, height }, spot) {
  "worklet";
  return { epochMs: unfoldTime(parts, timeAtX(axis, spot.x)), y: (spot.y - top) / height };
}

/** The nearest view that the timeline fills. */
export function fitView(view, stage) {
  "worklet";
  const { fromMs, toMs } = stage.timeline;
  const { axis } = project(view, stage);
  const halfMs = Math.min((stage.width / 2 - EDGE_PX) / Math.abs(axis.pxPerMs), (toMs - fromMs) / 2);
  const halfY = 0.5 / Math.max(view.zoom, 1);
  return {
    ...view,
    centreMs: clamp(view.centreMs, fromMs + halfMs, toMs - halfMs),
    centreY: clamp(view.centreY, halfY, 1 - halfY),
  };
}

export function panBy(view, stage, x, y) {
  "worklet";
  const { axis, height } = project(view, stage);
  return fitView({ ...view, centreMs: view.centreMs - x / axis.pxPerMs, centreY: view.centreY - y / height }, stage);
}

/** Scrolls so that `point` lies at `spot`, as far as the timeline reaches. */
function placeAt(view, stage, point, spot) {
  "worklet";
  const now = spotOf(project(view, stage), point);
  return panBy(view, stage, spot.x - now.x, spot.y - now.y);
}

/** Zooms about `spot`, and out no further than to the whole timeline. Fingers that moved meanwhile take it along `to`. */
export function zoomAbout(view, stage, factor, spot, to) {
  "worklet";
  const { fromMs, toMs } = stage.timeline;
  const wholeZoom = stage.width / Math.min(toMs - fromMs, MAX_SHOWN_MS) / pxPerMsAt(1, view.speedPxPerS, stage);
  const least = Math.min(clamp(wholeZoom, MIN_ZOOM, 1), view.zoom);
  const zoomed = { ...view, zoom: clamp(view.zoom * factor, least, MAX_ZOOM) };
  return placeAt(zoomed, stage, pointAt(project(view, stage), spot), to ?? spot);
}

/** Stretches time about `point`. */
export function stretchAbout(view, stage, speedPxPerS, point) {
  "worklet";
  return placeAt({ ...view, speedPxPerS }, stage, point, spotOf(project(view, stage), point));
}

/** The nearest point that was filmed and is in view. The cursor keeps its time until an edge pushes it along. */
export function keepInView(point, view, stage) {
  "worklet";
  const placed = project(view, stage);
  const a = pointAt(placed, { x: EDGE_PX, y: stage.top });
  const b = pointAt(placed, { x: stage.width - EDGE_PX, y: stage.top + stage.height });
  const shownMs = clamp(point.epochMs, Math.min(a.epochMs, b.epochMs), Math.max(a.epochMs, b.epochMs));
  const { fromMs, toMs } = nearestSpan(stage.timeline.pieces, shownMs);
  return { epochMs: clamp(shownMs, fromMs, toMs), y: clamp(point.y, Math.max(a.y, 0), Math.min(b.y, 1)) };
}

/** From the first to the last piece in or just beside the view. It changes only as another piece comes near. */
export function spanNear(view, stage) {
  "worklet";
  const { parts, pieces } = stage.timeline;
  const { fromMs, toMs } = spanOf(project(view, stage).axis);
  const besideMs = Math.min((toMs - fromMs) / 2, MAX_BESIDE_MS);
  return {
    fromMs: nearestSpan(pieces, unfoldTime(parts, fromMs - besideMs)).fromMs,
    toMs: nearestSpan(pieces, unfoldTime(parts, toMs + besideMs)).toMs,
  };
}

/** The view that shows an athlete at `point` with the field behind. */
function leadWith(view, stage, point) {
  const x = stage.width * (timeSign(stage.timeline.direction) > 0 ? LEAD : 1 - LEAD);
  return placeAt(view, stage, point, { x, y: stage.top + stage.height / 2 });
}

/** The same view if `point` is well within it; otherwise one that leads with it. */
export function reveal(view, stage, point) {
  const fitted = fitView(view, stage);
  const { x, y } = spotOf(project(fitted, stage), point);
  const isWithin = (value, size) => value >= size * 0.06 && value <= size * 0.94;
  return isWithin(x, stage.width) && (view.zoom <= 1 || isWithin(y - stage.top, stage.height))
    ? fitted
    : leadWith(view, stage, point);
}

/** The view of a whole `field` of points in finish order or, where that is too long, of `first` and those close behind. */
export function frameField(speedPxPerS, stage, field, first) {
  const at = ({ epochMs }) => foldTime(stage.timeline.parts, epochMs);
  const zoomFor = (from, to) =>
    stage.width / (at(to) - at(from) + AHEAD_MS + BEHIND_MS) / pxPerMsAt(1, speedPxPerS, stage);
  const fits = (from, to, zoom) => zoomFor(from, to) >= zoom && at(to) - at(from) < MAX_SHOWN_MS * 0.9;
  const isWhole = field.length > 0 && fits(field[0], field.at(-1), MIN_ZOOM);
  const close = field.filter((point) => point.epochMs >= first.epochMs && fits(first, point, PART_ZOOM));
  const [from, to] = isWhole ? [field[0], field.at(-1)] : [first, close.at(-1) ?? first];
  const centreMs = (at(from) - AHEAD_MS + at(to) + BEHIND_MS) / 2;
  const heights = field.map(({ y }) => y);
  const [highest, lowest] = field.length > 0 ? [Math.min(...heights), Math.max(...heights)] : [0, 1];
  const zoom = Math.min(zoomFor(from, to), Math.max(1 / (lowest - highest + 2 * ROW_MARGIN), 1));
  return fitView({ centreMs, centreY: (highest + lowest) / 2, zoom, speedPxPerS }, stage);
}

/** The view of `points` that are close in time, enlarged up to `most` times while all their bodies show. */
export function frameClosely(speedPxPerS, stage, points, most) {
  const heights = points.map(({ y }) => y);
  const [highest, lowest] = [Math.min(...heights), Math.max(...heights)];
  const zoom = clamp(1 / (lowest - highest + 1 / most / 2), 1, most);
  const centreMs = foldTime(stage.timeline.parts, points[0].epochMs);
  return fitView({ centreMs, centreY: (highest + lowest) / 2, zoom, speedPxPerS }, stage);
}
