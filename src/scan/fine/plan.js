import { learnBackground } from "./scene/background.js";
import { createForegroundReader } from "./scene/foreground.js";
import { createGrid, lineColumnOf, STRIP_ROWS } from "./grid.js";
import { changesAtLine, LONGEST_PAIR_MS, measurePair } from "./motion/pair.js";

/** Frames closer than this show too little movement to measure, so only some are keys. All of them are drawn. */
const KEY_SPACING_MS = 7;

/** Where a strip has no match of its own, it takes the speed of the first of these `[pairs, strips]` away that has. */
const NEIGHBOURS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -2],
  [0, 2],
];
/** Fewer strips than this, one below another, are a hand or a foot, which no one times. */
const LEAST_COARSE_STRIPS = 3;
const PLATE_CANDIDATES = 24;

/** The bands between which motion is measured, always with the first and the last. */
export function keyBands(bands) {
  const keys = [bands[0]];
  for (let index = 1; index < bands.length; index++) {
    const sinceKeyMs = bands[index].timestampMs - keys[keys.length - 1].timestampMs;
    if (sinceKeyMs >= KEY_SPACING_MS || index === bands.length - 1) keys.push(bands[index]);
  }
  return keys;
}

function borrowedLayers(measured, pair, strip) {
  for (let index = 0; index < NEIGHBOURS.length; index++) {
    const layer = measured[pair + NEIGHBOURS[index][0]]?.[strip + NEIGHBOURS[index][1]]?.layers[0];
    if (layer) return [{ speed: layer.speed, matched: 0 }];
  }
  return [];
}

function planPair(grid, bands, earlier, later, measured, pair) {
  const isGap = later.band.timestampMs - earlier.band.timestampMs > LONGEST_PAIR_MS;
  const strips = [];
  const unmeasured = [];
  for (let row = 0; row < grid.rows; row++) {
    if (earlier.cells[row].length + later.cells[row].length === 0) continue;
    const strip = (row / STRIP_ROWS) | 0;
    if (strips[strip]) continue;
    const change = measured[pair][strip];
    let layers = change?.layers ?? [];
    if (layers.length === 0 && !isGap) layers = borrowedLayers(measured, pair, strip);
    if (layers.length === 0 && change && changesAtLine(change.rows, lineColumnOf(grid, later.band)))
      unmeasured.push(strip);
    strips[strip] = { layers };
  }
  const isUnclear = unmeasured.some(
    (strip, at) => strip - unmeasured[at - LEAST_COARSE_STRIPS + 1] <= LEAST_COARSE_STRIPS,
  );
  return { bands, strips, isCoarse: isGap || isUnclear };
}

/** The key that shows a grid row emptiest and most evenly lit, and so stands for its background at full resolution. */
function emptiestKey(keys, row) {
  const step = Math.ceil(keys.length / PLATE_CANDIDATES);
  let emptiest;
  let least = Infinity;
  for (let index = 0; index < keys.length; index += step) {
    const { cells, gains, onLine } = keys[index];
    const around = cells[row].length + (cells[row - 1]?.length ?? 0) + (cells[row + 1]?.length ?? 0);
    const misfit = around + 100 * onLine[row] + 50 * Math.abs(gains[row] - 1) + Math.abs(index / keys.length - 0.5);
    if (misfit >= least) continue;
    least = misfit;
    emptiest = keys[index];
  }
  return emptiest;
}

/**
 * Works out how to draw bands from `holdStill`: `{ grid, background, keys, pairs }`. Each background row gains a
 * `plate`, the band that shows it emptiest, and that band's `plateGain` and `plateColumnGains`. Pair n has the `bands`
 * from key n to key n + 1, `isCoarse`, and `strips`: `{ layers }` for each strip that is not empty.
 */
export function* planStretch(bands) {
  const grid = createGrid(bands);
  const background = yield* learnBackground(grid, bands);
  const readForeground = createForegroundReader(grid, background);
  const keys = [];
  const measured = [];
  for (const band of keyBands(bands)) {
    keys.push(readForeground(band));
    yield;
    if (keys.length > 1) measured.push(yield* measurePair(grid, keys[keys.length - 2], keys[keys.length - 1]));
  }
  const pairs = [];
  for (let pair = 0, next = 0; pair < measured.length; pair++) {
    const first = next;
    next = bands.indexOf(keys[pair + 1].band, first);
    pairs.push(planPair(grid, bands.slice(first, next + 1), keys[pair], keys[pair + 1], measured, pair));
    yield;
  }
  for (let row = 0; row < grid.rows; row++) {
    const { band, gains, columnGains } = emptiestKey(keys, row);
    Object.assign(background[row], { plate: band, plateGain: gains[row], plateColumnGains: columnGains });
    yield;
  }
  return { grid, background, keys, pairs };
}
