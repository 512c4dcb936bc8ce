import { learnBackground } from "./background.js";
import { createForegroundReader } from "./foreground.js";
import { createGrid, STRIP_ROWS } from "./grid.js";
import { LONGEST_PAIR_MS, measurePair } from "./motion.js";
import { ownersOf } from "./owners.js";
import { keyIndices } from "./takes.js";

/** Where a strip has no match of its own, it takes the speed of the first of these `[pairs, strips]` away that has. */
const NEIGHBOURS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -2],
  [0, 2],
];
/** Fewer strips than this are a hand or a foot, which no one times. */
const LEAST_COARSE_STRIPS = 3;

/** For each strip, the first and last grid column at which either key has foreground in or beside it. */
function spansOf(grid, keys) {
  const spans = [];
  for (const { cells } of keys) {
    for (let row = 0; row < grid.rows; row++) {
      const found = cells[row];
      if (found.length === 0) continue;
      const first = found[0] >> 24;
      const last = found[found.length - 1] >> 24;
      const lowest = Math.min(((row + 2) / STRIP_ROWS) | 0, grid.strips - 1);
      for (let strip = Math.max(((row - 2) / STRIP_ROWS) | 0, 0); strip <= lowest; strip++) {
        const span = (spans[strip] ??= { first, last });
        if (first < span.first) span.first = first;
        if (last > span.last) span.last = last;
      }
    }
  }
  return spans;
}

function borrowedLayers(measured, pair, strip) {
  for (const [pairs, strips] of NEIGHBOURS) {
    const layer = measured[pair + pairs]?.[strip + strips]?.layers[0];
    if (layer) return [{ speed: layer.speed, matched: 0 }];
  }
  return [];
}

function planPair(grid, keys, measured, pair) {
  const isGap = keys[pair + 1].band.timestampMs - keys[pair].band.timestampMs > LONGEST_PAIR_MS;
  let unmeasured = 0;
  const strips = spansOf(grid, [keys[pair], keys[pair + 1]]).map((span, strip) => {
    const change = measured[pair][strip];
    let layers = change?.layers ?? [];
    if (layers.length === 0 && !isGap) layers = borrowedLayers(measured, pair, strip);
    if (layers.length === 0 && change?.isAtLine) unmeasured++;
    return { span, layers, owners: layers.length > 1 ? ownersOf(change.rows, layers, grid.columns) : null };
  });
  return {
    strips,
    gains: [keys[pair].gains, keys[pair + 1].gains],
    isCoarse: isGap || unmeasured >= LEAST_COARSE_STRIPS,
  };
}

/**
 * Works out how to draw one take: `{ grid, background, pairs }`. A pair spans the `bands` from one key to the next, and
 * has `isCoarse`, both keys' `gains`, and `strips`: `{ span, layers, owners }` for each strip that is not empty.
 */
export function* planTake(bands) {
  const grid = createGrid(bands[0]);
  const background = yield* learnBackground(grid, bands);
  const readForeground = createForegroundReader(grid, background);
  const indices = keyIndices(bands);
  const keys = [];
  const measured = [];
  for (const index of indices) {
    keys.push(readForeground(bands[index]));
    yield;
    if (index > 0) measured.push(yield* measurePair(grid, keys[keys.length - 2], keys[keys.length - 1]));
  }
  const pairs = [];
  for (let pair = 0; pair < measured.length; pair++) {
    pairs.push({ bands: bands.slice(indices[pair], indices[pair + 1] + 1), ...planPair(grid, keys, measured, pair) });
    yield;
  }
  return { grid, background, pairs };
}
