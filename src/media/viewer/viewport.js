// The arithmetic of scrolling and zooming.
// A stage, `{ width, height, rows, direction, fromMs, toMs, headroom }`, is the room on screen and the scan in it.
// A view, `{ centreMs, centreY, zoom, speedPxPerS }`, is what shows: athletes of that speed keep their shape.
// A point, `{ epochMs, y }`, is a place in the scan, with `y` from 0 at the top to 1.
import { clamp } from "../../utils/clamp.js";
import { naturalPxPerMs, timeAtX, timeSign, xOfTime } from "../draw/axis.js";

export const MAX_ZOOM = 8;
/** The cursor keeps this far from the edges, and the scan scrolls as far past them, so that its ends can be read. */
const EDGE_PX = 16;
/** A revealed athlete stands this far from the leading edge, as a share of the width, with the field behind. */
const LEAD = 0.3;

/** Where a view puts the scan: its `axis`, and the `top` and `height` of all its rows. */
export function project(view, stage) {
  "worklet";
  const height = stage.height * view.zoom;
  const pxPerMs =
    timeSign(stage.direction) * naturalPxPerMs({ speedPxPerS: view.speedPxPerS, height: stage.rows }, height);
  return {
    axis: { leftMs: view.centreMs - stage.width / 2 / pxPerMs, pxPerMs, width: stage.width },
    top: stage.height / 2 - view.centreY * height,
    height,
  };
}

export function spotOf({ axis, top, height }, point) {
  "worklet";
  return { x: xOfTime(axis, point.epochMs), y: top + point.y * height };
}

export function pointAt({ axis, top, height }, spot) {
  "worklet";
  return { epochMs: timeAtX(axis, spot.x), y: (spot.y - top) / height };
}

/** The nearest view that the scan fills. Zoomed in, its top rows can be pulled out from under the readout. */
export function fitView(view, stage) {
  "worklet";
  const { axis, height } = project(view, stage);
  const halfMs = Math.min((stage.width / 2 - EDGE_PX) / Math.abs(axis.pxPerMs), (stage.toMs - stage.fromMs) / 2);
  const halfY = 0.5 / view.zoom;
  const spareY = Math.min(stage.headroom, height - stage.height) / height;
  return {
    ...view,
    centreMs: clamp(view.centreMs, stage.fromMs + halfMs, stage.toMs - halfMs),
    centreY: clamp(view.centreY, halfY - spareY, 1 - halfY),
  };
}

export function panBy(view, stage, x, y) {
  "worklet";
  const { axis, height } = project(view, stage);
  return fitView({ ...view, centreMs: view.centreMs - x / axis.pxPerMs, centreY: view.centreY - y / height }, stage);
}

/** Scrolls so that `point` lies at `spot`, as far as the scan reaches. */
function placeAt(view, stage, point, spot) {
  "worklet";
  const now = spotOf(project(view, stage), point);
  return panBy(view, stage, spot.x - now.x, spot.y - now.y);
}

export function zoomAbout(view, stage, factor, spot) {
  "worklet";
  const zoomed = { ...view, zoom: clamp(view.zoom * factor, 1, MAX_ZOOM) };
  return placeAt(zoomed, stage, pointAt(project(view, stage), spot), spot);
}

/** Stretches time about `point`. */
export function stretchAbout(view, stage, speedPxPerS, point) {
  "worklet";
  return placeAt({ ...view, speedPxPerS }, stage, point, spotOf(project(view, stage), point));
}

/** The nearest point that is on the scan and in view. The cursor keeps its time until an edge pushes it along. */
export function keepInView(point, view, stage) {
  "worklet";
  const placed = project(view, stage);
  const a = pointAt(placed, { x: EDGE_PX, y: 0 });
  const b = pointAt(placed, { x: stage.width - EDGE_PX, y: stage.height });
  const shownMs = clamp(point.epochMs, Math.min(a.epochMs, b.epochMs), Math.max(a.epochMs, b.epochMs));
  return { epochMs: clamp(shownMs, stage.fromMs, stage.toMs), y: clamp(point.y, Math.max(a.y, 0), Math.min(b.y, 1)) };
}

/** The view that shows an athlete at `point` with the field behind. */
export function leadWith(view, stage, point) {
  const x = stage.width * (timeSign(stage.direction) > 0 ? LEAD : 1 - LEAD);
  return placeAt(view, stage, point, { x, y: stage.height / 2 });
}

/** The same view if `point` is well within it; otherwise one that leads with it. */
export function reveal(view, stage, point) {
  const fitted = fitView(view, stage);
  const { x, y } = spotOf(project(fitted, stage), point);
  const isWithin = (value, size) => value >= size * 0.1 && value <= size * 0.9;
  return isWithin(x, stage.width) && (view.zoom === 1 || isWithin(y, stage.height))
    ? fitted
    : leadWith(view, stage, point);
}
