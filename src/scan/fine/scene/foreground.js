// A cell that differs from the background is one integer: column << 24 | Y << 16 | U << 8 | V.
import { lineColumnOf } from "../grid.js";
import { measureLight } from "./light.js";

/** Most of the picture is empty, so it is tried at rows and cells this far apart. */
const PROBE_ROWS = 3;
const PROBE_STEP = 7;
/** How quickly a row's gain follows the light. A cloud takes longer than this, and an athlete's edge much less. */
const LIGHT_LAG_MS = 60;
/** How quickly a row that shows no background at all gives up its gain, which may be what hides it. */
const FORGET_MS = 1500;

/** An outline may reach this many cells to either side of those at which it is seen, and one row up or down. */
const OUTLINE_CELLS = 2;

const NO_CELLS = [];

/**
 * Lists a row's cells that stand out, and returns how much brighter than expected the others are. It reads every cell
 * near those of the row `beside` it and near any that it finds, and elsewhere only probes.
 */
function readRow(grid, row, band, scene, rowGain, columnGains, beside, cells) {
  const { columns, lumaColumns, chromaColumns, toV } = grid;
  const { y: ys, u: us, v: vs, tolerance } = scene;
  const { data } = band;
  const luma = band.yOffset + grid.lumaRows[row];
  const chroma = band.uOffset + grid.chromaRows[row];
  const near = OUTLINE_CELLS;
  const step = PROBE_STEP;
  let hint = 0;
  let hinted = beside.length > 0 ? (beside[0] >> 24) - near : columns;
  let closeUntil = -1;
  let before = -1;
  let seen = 0;
  let excess = 0;
  const firstProbe = (lineColumnOf(grid, band) + row) % step;
  for (let column = firstProbe < hinted ? firstProbe : Math.max(hinted, 0); column < columns;) {
    const at = chroma + chromaColumns[column];
    const y = data[luma + lumaColumns[column]];
    const u = data[at];
    const v = data[at + toV];
    const gain = rowGain * columnGains[column];
    const dy = y - ys[column] * gain;
    const du = u - 128 - us[column] * gain;
    const dv = v - 128 - vs[column] * gain;
    if ((dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv) > tolerance[column]) {
      if (column + near > closeUntil) closeUntil = column + near;
      if (column > before + 1) {
        column = before + 1;
        continue;
      }
      cells.push((column << 24) | (y << 16) | (u << 8) | v);
    } else {
      seen += y + 1;
      excess += dy;
    }
    for (; hinted <= column; hinted = ++hint < beside.length ? (beside[hint] >> 24) - near : columns) {
      if (hinted + 2 * near > closeUntil) closeUntil = hinted + 2 * near;
    }
    before = column;
    column = column < closeUntil ? column + 1 : column + step < hinted ? column + step : hinted;
  }
  return seen > 0 ? excess / seen : undefined;
}

/**
 * Drops the cells that have none beside them and hang from none in the row `next` to theirs: noise, rain and leaves.
 */
function withoutSpecks(found, next) {
  const kept = [];
  for (let index = 0, at = 0, last = found.length - 1; index <= last; index++) {
    const column = found[index] >> 24;
    let isJoined =
      (index > 0 && found[index - 1] >> 24 === column - 1) || (index < last && found[index + 1] >> 24 === column + 1);
    if (!isJoined) {
      while (at < next.length && next[at] >> 24 < column - 1) at++;
      isJoined = at < next.length && next[at] >> 24 <= column + 1;
    }
    if (isJoined) kept.push(found[index]);
  }
  return kept;
}

/** A flag for each grid row in which an outline may lie on the line. */
function rowsOnLine(cells, lineColumn) {
  const flags = new Uint8Array(cells.length);
  const from = (lineColumn - OUTLINE_CELLS) << 24;
  const to = (lineColumn + OUTLINE_CELLS + 1) << 24;
  for (let row = 0; row < cells.length; row++) {
    const found = cells[row];
    if (found === NO_CELLS) continue;
    let at = 0;
    while (found[at] < from) at++;
    if (found[at] < to) flags.fill(1, Math.max(row - 1, 0), row + 2);
  }
  return flags;
}

/**
 * Returns a function to call with each key band in turn. It gives a key, `{ band, cells, gains, columnGains, onLine }`:
 * for each grid row, the cells that stand out from the background, its light as a factor of the background's, and
 * `rowsOnLine`. For `columnGains`, see `measureLight`.
 */
export function createForegroundReader(grid, background) {
  const { rows } = grid;
  // The light on each row in the key before, without its flicker.
  const last = new Float32Array(rows).fill(1);
  const emptyRows = new Array(rows).fill(NO_CELLS);
  let lastMs = -Infinity;
  return (band) => {
    const elapsedMs = band.timestampMs - lastMs;
    const follow = Math.min(1, elapsedMs / LIGHT_LAG_MS);
    const forget = Math.min(1, elapsedMs / FORGET_MS);
    const { change, rowGains, columnGains } = measureLight(
      grid,
      band,
      (row, column) => background[row].y[column] * last[row],
    );
    const cells = emptyRows.slice();
    const gains = new Float32Array(rows);

    function read(row, beside) {
      const gain = last[row] * change * rowGains[row];
      const found = [];
      const excess = readRow(grid, row, band, background[row], gain, columnGains, beside, found);
      const kept = found.length > 0 ? withoutSpecks(found, beside) : found;
      if (kept.length > 0) cells[row] = kept;
      gains[row] = excess === undefined ? gain + (1 - gain) * forget : gain * (1 + excess * follow);
    }

    for (let row = 0, above = NO_CELLS; row < rows; above = cells[row++]) {
      if (above !== NO_CELLS || row % PROBE_ROWS === 0) read(row, above);
      else gains[row] = gains[row - 1];
      for (let top = row; top > 0 && cells[top] !== NO_CELLS && cells[top - 1] === NO_CELLS; top--)
        read(top - 1, cells[top]);
    }
    for (let row = 0; row < rows; row++) last[row] = gains[row] / rowGains[row];
    lastMs = band.timestampMs;
    return { band, cells, gains, columnGains, onLine: rowsOnLine(cells, lineColumnOf(grid, band)) };
  };
}
