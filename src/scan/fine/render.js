import { STRIP_ROWS } from "./grid.js";
import { createPainter } from "./painter.js";
import { holdSlit } from "./sheet.js";

/** An empty strip shows only the light, for which one frame in this long is enough. */
const EMPTY_REFRESH_MS = 30;

/** Draws what crosses the line in one strip between two bands, reading each instant from the nearer one. */
function drawLayers(sheet, { pitch }, { drawLine }, { layers, occupied, owners }, rows, pair, index) {
  const bands = pair.bands.slice(index, index + 2);
  const { guide, width } = bands[0];
  // The line runs along the left edge of the guide's column, where the slit is centred too.
  const lineX = guide - 0.5;
  // Which columns hold what is known only for keys.
  const isKey = [index === 0, index + 2 === pair.bands.length];
  const ages = bands.map((band) => sheet.startMs - band.timestampMs);
  const [from, to] = bands.map((band) => sheet.lineAt(band.timestampMs));
  const halfway = -(ages[0] + ages[1]) / 2;
  for (let layer = layers.length - 1; layer >= 0; layer--) {
    const { speed } = layers[layer];
    const speedPxPerS = Math.round(speed * 1000);
    for (let line = from; line < to; line++) {
      let side = line < halfway ? 0 : 1;
      let x = lineX - speed * (ages[side] + line);
      if (x < 0 || x > width - 1) {
        side = 1 - side;
        x = lineX - speed * (ages[side] + line);
      }
      if (x < 0 || x > width - 1) continue;
      const column = (x / pitch) | 0;
      const isOwned = !owners || owners[side][column] & (1 << layer);
      if (isKey[side] ? !occupied[side]?.[column] || !isOwned : layer > 0) continue;
      for (let row = rows.first; row < rows.end; row++) {
        drawLine(bands[side].data, row, pair.gains[side][row], x, line, speedPxPerS);
      }
    }
  }
}

function drawStrip(sheet, grid, painter, plan, rows, pair) {
  const { bands, gains } = pair;
  const isMoving = plan.layers.length > 0;
  for (let index = 0; index + 1 < bands.length; index++) {
    const earlier = bands[index];
    const later = bands[index + 1];
    const from = sheet.lineAt(earlier.timestampMs);
    const halfway = sheet.lineAt((earlier.timestampMs + later.timestampMs) / 2);
    const to = sheet.lineAt(later.timestampMs);
    for (let row = rows.first; row < rows.end; row++) {
      painter.drawBackdrop(earlier.data, row, gains[0][row], from, halfway, isMoving);
      painter.drawBackdrop(later.data, row, gains[1][row], halfway, to, isMoving);
    }
    if (isMoving) drawLayers(sheet, grid, painter, plan, rows, pair, index);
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
