// The marks' flags stand in one row above the picture, where they hide no athlete. Those that would overlap step aside.
import { clamp } from "../../utils/clamp.js";
import { colours } from "../../utils/theme.js";
import { pillText } from "../draw/marks.js";
import { drawCentredText, textWidth, withPaint } from "../draw/paint.js";
import { spanShown, xOnTimeline } from "../timeline/folding.js";
import { pointsWithin } from "../timeline/spans.js";

const GAP_PX = 2;
const POLE_PX = 8;
const MAX_LABEL_CHARACTERS = 14;
/** Flags give up their names rather than step further aside than this. */
const MAX_ASIDE_PX = 56;

export function flagsHeight(fontSize) {
  "worklet";
  return Math.round(fontSize * 1.6) + POLE_PX;
}

/** A ranked mark's two flags `{ text, width }`: with its name, and without. Skia draws only what `font` has letters for. */
export function flagsOf(mark, font) {
  const letters = [...mark.label];
  const label =
    letters.length > MAX_LABEL_CHARACTERS ? `${letters.slice(0, MAX_LABEL_CHARACTERS - 1).join("")}…` : mark.label;
  const sized = (text) => ({
    text,
    width: Math.max(textWidth(font, text) + font.getSize() * 0.8, font.getSize() * 1.6),
  });
  const short = sized(mark.placeText.replace("Lap ", "L"));
  return [label && !font.getGlyphIDs(label).includes(0) ? sized(pillText({ ...mark, label })) : short, short];
}

/** The left edges nearest to those `wanted`, in rising order, at which boxes of `widths` fit side by side in `room`. */
function spread(wanted, widths, room) {
  "worklet";
  const rows = [];
  wanted.forEach((x, index) => {
    let row = { count: 1, sum: x, width: widths[index] + GAP_PX, left: 0 };
    for (;;) {
      row.left = clamp(row.sum / row.count, 0, Math.max(room - row.width, 0));
      const last = rows[rows.length - 1];
      if (!last || last.left + last.width <= row.left) break;
      const sum = last.sum + row.sum - row.count * last.width;
      row = { count: last.count + row.count, sum, width: last.width + row.width, left: 0 };
      rows.pop();
    }
    rows.push(row);
  });
  const lefts = [];
  for (const { left, count } of rows) {
    for (let n = 0; n < count; n++)
      lefts.push(n === 0 ? left : lefts[lefts.length - 1] + widths[lefts.length - 1] + GAP_PX);
  }
  return lefts;
}

/** The flags `{ mark, x, left, width, text }` of those `marks` that show, from left to right. Each mark has its `flags`. */
export function layOutFlags(marks, { parts, axis }) {
  "worklet";
  const shown = pointsWithin(marks, spanShown(parts, axis));
  if (axis.pxPerMs < 0) shown.reverse();
  const xs = shown.map(({ epochMs }) => xOnTimeline(parts, axis, epochMs));
  const fly = (kind) => {
    const widths = shown.map(({ flags }) => flags[kind].width);
    const wanted = xs.map((x, n) => x - widths[n] / 2);
    const lefts = spread(wanted, widths, axis.width);
    return shown.map((mark, n) => ({ ...mark.flags[kind], mark, x: xs[n], left: lefts[n] }));
  };
  const named = fly(0);
  const isNear = ({ x, left, width }) => left + width <= axis.width && Math.abs(left + width / 2 - x) <= MAX_ASIDE_PX;
  return named.every(isNear) ? named : fly(1);
}

export function drawFlags(Skia, canvas, flags, height, font) {
  "worklet";
  for (const { mark, x, left, width, text } of flags) {
    const rect = { x: left, y: 0, width, height: height - POLE_PX };
    withPaint(Skia, mark.colour, (paint) => {
      paint.setStrokeWidth(1.5);
      canvas.drawLine(clamp(x, left + 4, left + width - 4), rect.height - 1, x, height, paint);
      canvas.drawRRect({ rect, rx: 6, ry: 6 }, paint);
    });
    drawCentredText(Skia, canvas, text, rect, font, colours.ink);
  }
}
