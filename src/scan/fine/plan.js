import { learnBackground } from "./background.js";
import { createForegroundReader } from "./foreground.js";
import { createGrid } from "./grid.js";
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

function borrowedLayers(measured, pair, strip) {
  for (const [pairs, strips] of NEIGHBOURS) {
    const layer = measured[pair + pairs]?.[strip + strips]?.layers[0];
    if (layer) return [{ speed: layer.speed, matched: 0 }];
  }
  return [];
}

function planPair(grid, bands, [earlier, later], measured, pair) {
  const isGap = later.band.timestampMs - earlier.band.timestampMs > LONGEST_PAIR_MS;
  const strips = [];
  let unmeasured = 0;
  for (let strip = 0; strip < grid.strips; strip++) {
    const occupied = [earlier.occupied[strip], later.occupied[strip]];
    if (!occupied[0] && !occupied[1]) continue;
    const change = measured[pair][strip];
    let layers = change?.layers ?? [];
    if (layers.length === 0 && !isGap) layers = borrowedLayers(measured, pair, strip);
    if (layers.length === 0 && change?.isAtLine) unmeasured++;
    strips[strip] = {
      layers,
      occupied,
      owners: layers.length > 1 ? ownersOf(change.rows, layers, grid.columns) : null,
    };
  }
  return { bands, strips, gains: [earlier.gains, later.gains], isCoarse: isGap || unmeasured >= LEAST_COARSE_STRIPS };
}

/**
 * Works out how to draw one take: `{ grid, background, pairs }`. A pair spans the `bands` from one key to the next, and
 * has `isCoarse`, both keys' `gains`, and `strips`: `{ layers, occupied, owners }` for each strip that is not empty.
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
    const pairBands = bands.slice(indices[pair], indices[pair + 1] + 1);
    pairs.push(planPair(grid, pairBands, keys.slice(pair, pair + 2), measured, pair));
    yield;
  }
  return { grid, background, pairs };
}
