// Cuts what stands out in the fine scan into patches of one colour: a vest, a pair of shorts, a face.
// A run is one grid row's part of a patch: `{ row, from, to, red, green, blue, speed }`, from line `from` up to `to`.
import { NO_SPEED } from "./sheet.js";

/** Folds and shade change brightness more than hue, so brightness counts for less. */
const UNLIKE = 48;
/** An arm or a number may cut a vest in two. Its parts are joined across this many grid rows. */
const BRIDGED_ROWS = 3;

function isAlike(red, green, blue, run) {
  const brighter = (red + green + blue - run.red - run.green - run.blue) / 3;
  const tint =
    Math.abs(red - run.red - brighter) + Math.abs(green - run.green - brighter) + Math.abs(blue - run.blue - brighter);
  return tint + 0.9 * Math.abs(brighter) < UNLIKE;
}

function runsIn({ raster, lines, origin, step, speeds, rowPitch }, row) {
  const { words } = raster;
  const start = Math.min((row * rowPitch + (rowPitch >> 1)) & ~1, raster.height - 1) * lines + origin;
  const offset = row * lines;
  const runs = [];
  let run = null;
  for (let line = 0; line < lines; line++) {
    const speed = speeds[offset + line];
    if (speed === 0) continue;
    const word = words[start + line * step];
    const red = word & 255;
    const green = (word >> 8) & 255;
    const blue = (word >> 16) & 255;
    if (run !== null && run.to === line && isAlike(red, green, blue, run)) {
      const length = ++run.to - run.from;
      run.red += (red - run.red) / length;
      run.green += (green - run.green) / length;
      run.blue += (blue - run.blue) / length;
    } else {
      runs.push((run = { row, from: line, to: line + 1, red, green, blue, speed: NO_SPEED, parent: null }));
    }
  }
  for (const found of runs) found.speed = speeds[offset + ((found.from + found.to) >> 1)];
  return runs;
}

/** Joins runs of one colour that have something narrower than the two of them in between. */
function bridgeGaps(runs) {
  const joined = [];
  for (const run of runs) {
    let index = joined.length - 1;
    const isNear = (other) => run.from - other.to <= 0.6 * (run.to - run.from + other.to - other.from);
    const isSame = (other) => isNear(other) && isAlike(run.red, run.green, run.blue, other);
    const earliest = Math.max(index - 4, 0);
    const isCovered = (at) => (joined[at + 1] ?? run).from - joined[at].to <= 1;
    while (index >= earliest && isCovered(index) && !isSame(joined[index])) index--;
    if (index >= earliest && isCovered(index))
      joined.splice(index, Infinity, { ...longer(joined[index], run), from: joined[index].from, to: run.to });
    else joined.push(run);
  }
  return joined;
}

const longer = (a, b) => (a.to - a.from >= b.to - b.from ? a : b);

function rootOf(run) {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

function link(runs, above) {
  let first = 0;
  for (const run of runs) {
    while (first < above.length && above[first].to <= run.from) first++;
    for (let index = first; index < above.length && above[index].from < run.to; index++) {
      const other = above[index];
      const overlap = Math.min(run.to, other.to) - Math.max(run.from, other.from);
      if (overlap < 0.4 * Math.min(run.to - run.from, other.to - other.from)) continue;
      if (isAlike(run.red, run.green, run.blue, other) && rootOf(run) !== rootOf(other))
        rootOf(run).parent = rootOf(other);
    }
  }
}

/** Returns the patches, each as its runs from the top down. */
export function* findPatches(sheet) {
  const rows = [];
  for (let row = 0; row < sheet.rows; row++) {
    // Slivers are the blend at an edge, and would chain unlike colours together.
    const runs = bridgeGaps(runsIn(sheet, row)).filter((run) => run.to - run.from > 2);
    for (const above of rows.slice(-BRIDGED_ROWS)) link(runs, above);
    rows.push(runs);
    yield;
  }
  const patches = new Map();
  for (const runs of rows) {
    for (const run of runs) {
      const root = rootOf(run);
      if (patches.has(root)) patches.get(root).push(run);
      else patches.set(root, [run]);
    }
    yield;
  }
  return [...patches.values()];
}
