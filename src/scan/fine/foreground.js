// A cell that differs from the background is one integer: column << 24 | Y << 16 | U << 8 | V.
import { lightChange } from "./light.js";

/** Most rows are empty, so each is first tried at every third cell. */
const PROBE_STEP = 3;
/** How quickly a row's gain follows the light. A cloud takes longer than this, and an athlete's edge much less. */
const LIGHT_LAG_MS = 60;
/** How quickly a row that shows no background at all gives up its gain, which may be what hides it. */
const FORGET_MS = 1500;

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

/**
 * Returns a function to call with each key band in turn. It gives `{ band, cells, gains }`: for each grid row, the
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
    return (before = key);
  };
}
