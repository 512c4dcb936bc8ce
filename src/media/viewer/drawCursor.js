import { clamp } from "../../utils/clamp.js";
import { colours, radii } from "../../utils/theme.js";
import { drawHairline } from "../draw/marks.js";
import { drawCentredText, textWidth, withPaint } from "../draw/paint.js";
import { drawScan } from "../draw/scan.js";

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
  withPaint(Skia, colours.scrim, ring(3.5));
  withPaint(Skia, colour, ring(1.5));
}

export function readoutHeight(fontSize) {
  "worklet";
  return Math.round(fontSize * 1.35);
}

/** The hairline across all lanes, a ring at the athlete's height, and the time on a flag at the top. */
export function drawCursor(Skia, canvas, spot, stage, { text, font }) {
  "worklet";
  drawHairline(Skia, canvas, spot.x, { top: 0, height: stage.height, colour: colours.white, scale: 1 });
  drawRing(Skia, canvas, spot, RING_RADIUS, colours.white);
  const height = readoutHeight(font.getSize());
  const width = textWidth(font, text) + height / 2;
  const rect = { x: clamp(spot.x - width / 2, 0, stage.width - width), y: 0, width, height };
  withPaint(Skia, colours.white, (paint) => canvas.drawRRect({ rect, rx: radii.control, ry: radii.control }, paint));
  drawCentredText(Skia, canvas, text, rect, font, colours.ink);
}

/** Shows what lies at `spot`, enlarged, above the finger that covers it; or beside it, where the readout is above. */
export function drawLoupe(Skia, canvas, scan, placed, spot, stage, matrix) {
  "worklet";
  const { radius, power } = LOUPE;
  const reach = radius + LOUPE.clearOfFinger;
  const highest = stage.headroom + radius + 4;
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
  drawScan(Skia, canvas, scan, axis, { top, height: placed.height * power, matrix });
  drawHairline(Skia, canvas, radius, { top: 0, height: 2 * radius, colour: colours.white, scale: 1 });
  canvas.restore();
  drawRing(Skia, canvas, centre, radius, colours.white);
}
