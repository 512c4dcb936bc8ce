import { STRIP_ROWS } from "./grid.js";
import { createPainter } from "./painter.js";
import { holdSlit } from "./sheet.js";

/** An empty strip shows only the light, for which one frame in this long is enough. */
const EMPTY_REFRESH_MS = 30;
/** Foreground may reach this many grid columns past the cells at which it was seen. */
const SPAN_MARGIN = 3;

/** Draws what crosses the line in one strip between two bands, reading each instant from the nearer one. */
function drawLayers(sheet, grid, painter, { span, layers, owners }, rows, bands, gains) {
  const { guide, width } = bands[0];
  const { pitch } = grid;
  const { drawLine } = painter;
  const first = (span.first - SPAN_MARGIN) * pitch;
  const last = (span.last + SPAN_MARGIN + 1) * pitch;
  const ages = bands.map((band) => sheet.startMs - band.timestampMs);
  const [from, to] = bands.map((band) => sheet.lineAt(band.timestampMs));
  const halfway = -(ages[0] + ages[1]) / 2;
  for (let layer = layers.length - 1; layer >= 0; layer--) {
    const { speed } = layers[layer];
    const speedPxPerS = Math.round(speed * 1000);
    for (let line = from; line < to; line++) {
      let side = line < halfway ? 0 : 1;
      let x = Math.round(guide - speed * (ages[side] + line));
      if (x < 0 || x >= width) {
        side = 1 - side;
        x = Math.round(guide - speed * (ages[side] + line));
      }
      if (x < 0 || x >= width || x < first || x > last) continue;
      if (owners && !(owners[side][(x / pitch) | 0] & (1 << layer))) continue;
      for (let row = rows.first; row < rows.end; row++) {
        drawLine(bands[side].data, row, gains[side][row], x, line, speedPxPerS);
      }
    }
  }
}

function drawStrip(sheet, grid, painter, plan, rows, { bands, gains }) {
  const isMoving = plan.layers.length > 0;
  for (let index = 1; index < bands.length; index++) {
    const earlier = bands[index - 1];
    const later = bands[index];
    const from = sheet.lineAt(earlier.timestampMs);
    const halfway = sheet.lineAt((earlier.timestampMs + later.timestampMs) / 2);
    const to = sheet.lineAt(later.timestampMs);
    for (let row = rows.first; row < rows.end; row++) {
      painter.drawBackdrop(earlier.data, row, gains[0][row], from, halfway, isMoving);
      painter.drawBackdrop(later.data, row, gains[1][row], halfway, to, isMoving);
    }
    if (isMoving) drawLayers(sheet, grid, painter, plan, rows, [earlier, later], gains);
  }
}

/** Draws a stretch of pairs in which a strip is empty, from the bands at its two ends. */
function drawEmpty(sheet, painter, rows, firstPair, lastPair) {
  const bands = [firstPair.bands[0], lastPair.bands[lastPair.bands.length - 1]];
  drawStrip(sheet, null, painter, { layers: [] }, rows, { bands, gains: [firstPair.gains[0], lastPair.gains[1]] });
}

/** Draws a take from its first band to its last, a strip at a time. */
export function* renderTake(sheet, bands, plan) {
  const { grid, background, pairs } = plan;
  const { height } = bands[0];
  const painter = createPainter(sheet, plan, bands[0]);
  const [from, to] = [bands[0], bands[bands.length - 1]].map((band) => sheet.lineAt(band.timestampMs));
  for (let strip = 0; strip < grid.strips; strip++) {
    const rows = { first: strip * STRIP_ROWS, end: Math.min((strip + 1) * STRIP_ROWS, grid.rows) };
    for (let row = rows.first; row < rows.end; row++) {
      const top = row * grid.rowPitch;
      holdSlit(sheet, background[row].plate, top, Math.min(top + grid.rowPitch, height), from, to);
    }
    let emptySince = null;
    for (let index = 0; index < pairs.length; index++) {
      const pair = pairs[index];
      const next = pairs[index + 1];
      if (pair.strips[strip]) {
        drawStrip(sheet, grid, painter, pair.strips[strip], rows, pair);
      } else {
        emptySince ??= pair;
        const isDue = !next || next.bands[0].timestampMs - emptySince.bands[0].timestampMs >= EMPTY_REFRESH_MS;
        if (!isDue && !next.strips[strip]) continue;
        drawEmpty(sheet, painter, rows, emptySince, pair);
        emptySince = null;
      }
      yield;
    }
  }
}
