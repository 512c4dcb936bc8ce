import { colours } from "../../utils/theme.js";
import { xOfTime } from "./axis.js";
import { withPaint } from "./paint.js";

const SHADOW = "rgba(0, 0, 0, 0.6)";

/** What a ranked mark's flag says. Its place comes first even where it has none, so that a bib never reads as one. */
export const pillText = ({ placeText, label }) => (label ? `${placeText} · ${label}` : `${placeText}`);

/** A line across all lanes, with a dark edge so that it shows on any ground. */
export function drawHairline(Skia, canvas, x, { top, height, colour, scale }) {
  "worklet";
  const line = (width) => ({ x: x - width / 2, y: top, width, height });
  withPaint(Skia, SHADOW, (paint) => canvas.drawRect(line(2.5 * scale), paint));
  withPaint(Skia, colour, (paint) => canvas.drawRect(line(scale), paint));
}

export function drawDot(Skia, canvas, x, y, radius, colour) {
  "worklet";
  withPaint(Skia, colours.ink, (paint) => canvas.drawCircle(x, y, radius * 1.35, paint));
  withPaint(Skia, colour, (paint) => canvas.drawCircle(x, y, radius, paint));
}

/**
 * Draws each mark `{ epochMs, y, colour }` as a hairline with a dot at the athlete's height, over a scan drawn from
 * `top` to `top + height`. `scale` is the hairline's width.
 */
export function drawMarks(Skia, canvas, marks, axis, { top, height, scale }) {
  "worklet";
  for (const { epochMs, y, colour } of marks) {
    const x = xOfTime(axis, epochMs);
    if (x < 0 || x > axis.width) continue;
    drawHairline(Skia, canvas, x, { top, height, colour, scale });
    drawDot(Skia, canvas, x, top + y * height, 3 * scale, colour);
  }
}
