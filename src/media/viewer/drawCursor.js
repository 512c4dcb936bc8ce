import { clamp } from "../../utils/clamp.js";
import { colours, radii } from "../../utils/theme.js";
import { drawCentredText, textWidth, withPaint } from "../draw/paint.js";
import { drawTimeline } from "../draw/timeline.js";

const LOUPE = { radius: 56, power: 2.5, clearOfFinger: 44 };
const STROKE = 1;
const INTERSECT = 1;

/** Wide enough to leave the front of a torso in sight. */
export const RING_RADIUS = 14;

export function drawRing(Skia, canvas, { x, y }, radius, colour) {
  "worklet";
  const ring = (width) => (paint) => {
    paint.setStyle(STROKE);
    paint.setStrokeWidth(width);
    canvas.drawCircle(x, y, radius, paint);
  };
  withPaint(Skia, colours.black, ring(3.5));
  withPaint(Skia, colour, ring(1.75));
}

/** White between solid black edges, so that it shows on any ground; but a red hair for `clear` px each side of `spot`. */
function drawCursorLine(Skia, canvas, { x, y }, top, bottom, clear) {
  "worklet";
  const line = (colour, width, from, to) =>
    withPaint(Skia, colour, (paint) => {
      if (to > from) canvas.drawRect({ x: x - width / 2, y: from, width, height: to - from }, paint);
    });
  line(colours.red, 1, y - clear, y + clear);
  for (const [from, to] of [
    [top, y - clear],
    [y + clear, bottom],
  ]) {
    line(colours.black, 3.75, from, to);
    line(colours.white, 1.25, from, to);
  }
}

/** The line across all lanes, with a ring at the athlete's height. */
export function drawCursor(Skia, canvas, spot, stage) {
  "worklet";
  drawCursorLine(Skia, canvas, spot, stage.top, stage.top + stage.height, RING_RADIUS);
  drawRing(Skia, canvas, spot, RING_RADIUS, colours.white);
}

/** The tab for the cursor's time, which fills `lane`, `{ y, width, height }`, at `x`. */
export function readoutRect(x, lane, { text, font }) {
  "worklet";
  const width = textWidth(font, text) + lane.height * 0.7;
  return { ...lane, x: clamp(x - width / 2, 0, lane.width - width), width };
}

export function drawReadout(Skia, canvas, rect, { text, font }) {
  "worklet";
  withPaint(Skia, colours.white, (paint) => canvas.drawRRect({ rect, rx: radii.control, ry: radii.control }, paint));
  drawCentredText(Skia, canvas, text, rect, font, colours.ink);
}

/** Shows what lies at `spot`, enlarged, above the finger that covers it; or beside it, where there is no room above. */
export function drawLoupe(Skia, canvas, { stage, scans }, placed, spot, matrix) {
  "worklet";
  const { radius, power } = LOUPE;
  const reach = radius + LOUPE.clearOfFinger;
  const highest = stage.top + radius + 4;
  const aside = spot.y - reach >= highest ? 0 : spot.x < stage.width / 2 ? reach : -reach;
  const centre = { x: clamp(spot.x + aside, radius, stage.width - radius), y: Math.max(spot.y - reach, highest) };
  const { leftMs, pxPerMs } = placed.axis;
  const axis = { leftMs: leftMs + (spot.x - radius / power) / pxPerMs, pxPerMs: pxPerMs * power, width: 2 * radius };
  const rect = { x: 0, y: 0, width: 2 * radius, height: 2 * radius };

  canvas.save();
  canvas.translate(centre.x - radius, centre.y - radius);
  canvas.clipRRect({ rect, rx: radius, ry: radius }, INTERSECT, true);
  withPaint(Skia, colours.black, (paint) => canvas.drawRect(rect, paint));
  const top = radius + (placed.top - spot.y) * power;
  drawTimeline(Skia, canvas, stage.timeline, scans, axis, { top, height: placed.height * power, matrix });
  drawCursorLine(Skia, canvas, { x: radius, y: radius }, 0, 2 * radius, radius * 0.7);
  canvas.restore();
  drawRing(Skia, canvas, centre, radius, colours.white);
}
