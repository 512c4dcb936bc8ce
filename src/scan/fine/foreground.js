// A cell that differs from the background is one integer: column << 24 | Y << 16 | U << 8 | V.
import { STRIP_ROWS } from "./grid.js";
import { lightChange } from "./light.js";

/** Most rows are empty, so each is first tried at every third cell. */
const PROBE_STEP = 3;
/** How quickly a row's gain follows the light. A cloud takes longer than this, and an athlete's edge much less. */
const LIGHT_LAG_MS = 60;
/** How quickly a row that shows no background at all gives up its gain, which may be what hides it. */
const FORGET_MS = 1500;

/** An outline may reach this many cells past those at which it is seen. */
const OUTLINE_CELLS = 2;

const NO_CELLS = [];

/** Lists every `step`-th cell that stands out, and returns how much brighter than expected the others are. */
function readRow(grid, row, data, scene, gain, step, cells) {
  const { columns, lumaColumns, chromaColumns, toV } = grid;
  const { y: ys, u: us, v: vs, tolerance } = scene;
  const luma = grid.lumaRows[row];
  const chroma = grid.chromaRows[row];
  let seen = 0;
  let excess = 0;
  for (let column = row % step; column < columns; column += step) {
    const at = chroma + chromaColumns[column];
    const y = data[luma + lumaColumns[column]];
    const u = data[at];
    const v = data[at + toV];
    const dy = y - ys[column] * gain;
    const du = u - 128 - us[column] * gain;
    const dv = v - 128 - vs[column] * gain;
    if ((dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv) > tolerance[column]) {
      cells.push((column << 24) | (y << 16) | (u << 8) | v);
    } else {
      seen += y + 1;
      excess += dy;
    }
  }
  return seen > 0 ? excess / seen : undefined;
}

/** For each strip with foreground in or near it, a flag for each grid column at which that may be. */
function occupiedColumns({ rows, columns, strips }, cells) {
  const occupied = [];
  for (let row = 0; row < rows; row++) {
    const found = cells[row];
    const lowest = Math.min(((row + OUTLINE_CELLS) / STRIP_ROWS) | 0, strips - 1);
    for (let index = 0; index < found.length; index++) {
      const first = found[index] >> 24;
      let last = first;
      while (index + 1 < found.length && found[index + 1] >> 24 <= last + OUTLINE_CELLS) last = found[++index] >> 24;
      for (let strip = Math.max(((row - OUTLINE_CELLS) / STRIP_ROWS) | 0, 0); strip <= lowest; strip++) {
        occupied[strip] ??= new Uint8Array(columns);
        occupied[strip].fill(1, Math.max(first - OUTLINE_CELLS, 0), last + OUTLINE_CELLS + 1);
      }
    }
  }
  return occupied;
}

/**
 * Returns a function to call with each key band in turn. It gives `{ band, cells, gains, occupied }`: for each grid row, the
 * cells that stand out from the background, and the light on that row as a factor of the background's.
 */
export function createForegroundReader(grid, background) {
  let before = { gains: new Array(grid.rows).fill(1) };
  return (band) => {
    const elapsedMs = band.timestampMs - (before.band?.timestampMs ?? -Infinity);
    const follow = Math.min(1, elapsedMs / LIGHT_LAG_MS);
    const forget = Math.min(1, elapsedMs / FORGET_MS);
    const change = lightChange(grid, band, (row, column) => background[row].y[column] * before.gains[row]);
    const key = { band, cells: [], gains: [] };
    let found = [];
    let isBelowSomething = false;
    for (let row = 0; row < grid.rows; row++) {
      const gain = before.gains[row] * change;
      let excess = isBelowSomething ? 0 : readRow(grid, row, band.data, background[row], gain, PROBE_STEP, found);
      if (isBelowSomething || found.length > 0) {
        found = [];
        excess = readRow(grid, row, band.data, background[row], gain, 1, found);
      }
      // One cell alone is noise.
      isBelowSomething = found.length > 1;
      key.cells.push(isBelowSomething ? found : NO_CELLS);
      key.gains.push(excess === undefined ? gain + (1 - gain) * forget : gain * (1 + excess * follow));
      if (found.length > 0) found = [];
    }
    return (before = { ...key, occupied: occupiedColumns(grid, key.cells) });
  };
}
