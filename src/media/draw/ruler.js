import { colours } from "../../utils/theme.js";
import { drawCentredText, textWidth, withPaint } from "./paint.js";
import { rulerTicks } from "./ticks.js";

/** How high a ruler is whose labels are `fontSize` high. */
export function rulerHeight(fontSize) {
  "worklet";
  return Math.round(fontSize * 2.2);
}

/** Draws a ruler for a dark ground. Its ticks hang from `top`, the lower edge of the scan. No label reaches into `covered`. */
export function drawRuler(Skia, canvas, axis, { top, font, startEpochMs, covered }) {
  "worklet";
  const size = font.getSize();
  const measure = (text) => textWidth(font, text);
  const { ticks, labels } = rulerTicks(axis, { startEpochMs, measure, labelGap: size });
  const width = Math.max(size / 13, 1);
  const majorHeight = size * 0.8;
  withPaint(Skia, colours.mist, (paint) => {
    for (const { x, length } of ticks) {
      canvas.drawRect({ x: x - width / 2, y: top, width, height: majorHeight * length }, paint);
    }
  });
  for (const label of labels) {
    if (covered && label.x < covered.x + covered.width && covered.x < label.x + label.width) continue;
    const rect = { x: label.x, y: top + majorHeight, width: label.width, height: rulerHeight(size) - majorHeight };
    drawCentredText(Skia, canvas, label.text, rect, font, colours.white);
  }
}
