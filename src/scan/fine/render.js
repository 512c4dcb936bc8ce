import { drawBackdrop } from "./backdrop.js";
import { OUTLINE_CELLS } from "./foreground.js";
import { outlineOf } from "./outline.js";
import { createPainter } from "./painter.js";
import { findParts } from "./parts.js";

/**
 * The spans `{ from, to, shift }` of columns to draw in one grid row: its own parts with a margin, and beyond those the
 * parts of the rows above and below, whose edges lie somewhere between the rows.
 */
function spansIn(parts, row) {
  const spans = [];
  for (const source of [parts[row], parts[row - 1], parts[row + 1]]) {
    source?.forEach((part, index) => {
      let from = Math.max(part.from - OUTLINE_CELLS, ((source[index - 1]?.to ?? -Infinity) + part.from) / 2 - 0.5);
      let to = Math.min(part.to + OUTLINE_CELLS, ((source[index + 1]?.from ?? Infinity) + part.to) / 2 + 0.5);
      if (source !== parts[row]) {
        for (const taken of [...spans].sort((a, b) => a.from - b.from)) {
          if (taken.to <= from || taken.from >= to) continue;
          if (taken.from > from) spans.push({ from, to: taken.from, shift: part.shift });
          from = taken.to;
        }
      }
      if (to > from) spans.push({ from, to, shift: part.shift });
    });
  }
  return spans.reverse();
}

/** Draws the half of a pair that is nearer to `key`, or more of it where the other key does not show what crosses. */
function* drawHalf(sheet, grid, paint, [key, outline], [otherKey, otherOutline], strips) {
  const { band } = key;
  const towardsMs = otherKey.band.timestampMs - band.timestampMs;
  const shifts = strips.map(({ layers }) => layers.map(({ speed }) => (speed * towardsMs) / grid.pitch));
  const parts = findParts(grid, band, outline, otherOutline, shifts);
  // The line runs along the left edge of the guide's column, where the slit is centred too.
  const lineX = band.guide - 0.5;
  const drift = otherKey.band.guide - band.guide;
  yield;
  for (let row = 0; row < grid.rows; row++) {
    if (!parts[row] && !parts[row - 1] && !parts[row + 1]) continue;
    for (const { from, to, shift } of spansIn(parts, row)) {
      const travel = shift * grid.pitch - drift;
      // As shares of the way to the other key: when the span is on the line, and until when that key lacks it.
      const ends = [from, to].map((edge) => (lineX - edge * grid.pitch) / (travel || 1e-9));
      const lacksUntil = 1 - (travel > 0 ? band.width - 1 - lineX : lineX) / Math.abs(travel || 1e-9);
      const shares = [Math.max(Math.min(...ends), 0), Math.min(Math.max(...ends), Math.max(0.5, lacksUntil), 1)];
      if (shares[0] >= shares[1]) continue;
      const [one, other] = shares.map((share) => sheet.lineAt(band.timestampMs + share * towardsMs));
      paint(key, outline.cells, row, travel / towardsMs, lineX, Math.min(one, other), Math.max(one, other));
    }
    if (row % 8 === 0) yield;
  }
}

/** Draws a planned stretch from its first key to its last. */
export function* renderStretch(sheet, plan) {
  const { grid, background, keys, pairs } = plan;
  yield* drawBackdrop(sheet, plan);
  const paint = createPainter(sheet, plan);
  const outlined = (key) => [key, outlineOf(grid, background, key)];
  let later = null;
  for (let index = 0; index < pairs.length; index++) {
    const { strips } = pairs[index];
    if (strips.length === 0) continue;
    const earlier = later?.[0] === keys[index] ? later : outlined(keys[index]);
    later = outlined(keys[index + 1]);
    yield;
    yield* drawHalf(sheet, grid, paint, earlier, later, strips);
    yield* drawHalf(sheet, grid, paint, later, earlier, strips);
  }
}
