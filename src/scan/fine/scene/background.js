import { median } from "../median.js";
import { pickSamples, studyRow } from "./samples.js";

/** Colours are compared by |ΔY| + |ΔU| + |ΔV|. A smaller difference than this is never taken for an athlete. */
const LEAST_TOLERANCE = 18;
const NOISE_FACTOR = 2.7;
const FLUTTER_FACTOR = 2.4;

/** Sharp edges ring and shimmer by this part of their contrast. */
const EDGE_FACTOR = 0.15;
/** A camera that moves is followed to the nearest pixel, so its level edges flicker by this part of their contrast. */
const SHAKEN_EDGE_FACTOR = 0.5;

const typicalOf = (values) => median(values.filter((_, column) => column % 4 === 0));

/** Widens a row's tolerance where two samples both show a sharp edge just above or below a cell. */
function allowForShake(grid, row, samples, tolerance, { yStepY }) {
  const [up, down] = [grid.ys[row] > grid.top ? -yStepY : 0, (grid.ys[row] + 2 < grid.bottom ? 2 : 1) * yStepY];
  const contrastIn = ({ data, luma }, at) =>
    Math.max(Math.abs(data[luma + at + up] - data[luma + at]), Math.abs(data[luma + at + down] - data[luma + at]));
  for (let column = 0; column < grid.columns; column++) {
    const at = grid.lumaRows[row] + grid.lumaColumns[column];
    tolerance[column] += SHAKEN_EDGE_FACTOR * Math.min(contrastIn(samples[0], at), contrastIn(samples[1], at));
  }
}

function toleranceOf(levels, strays, least) {
  const last = levels.length - 1;
  const tolerance = new Array(last + 1);
  for (let column = 0, before = 0; column <= last; column++) {
    const step = column < last ? levels[column + 1] - levels[column] : 0;
    const after = step < 0 ? -step : step;
    const flutter = FLUTTER_FACTOR * strays[column];
    tolerance[column] = (flutter > least ? flutter : least) + EDGE_FACTOR * (after > before ? after : before);
    before = after;
  }
  return tolerance;
}

/**
 * Learns the empty scene. Each grid row gets its usual colours `y`, `u` and `v` (the last two about zero), and a
 * `tolerance` for each cell, which is wider than the row's `leastTolerance` at edges and where leaves stir.
 */
export function* learnBackground(grid, bands) {
  const samples = pickSamples(grid, bands);
  const isShaken = bands.some((band) => band.yOffset !== bands[0].yOffset);
  const background = [];
  for (let row = 0; row < grid.rows; row++) {
    const { y, u, v, strays } = studyRow(grid, row, samples);
    const leastTolerance = Math.max(LEAST_TOLERANCE, NOISE_FACTOR * typicalOf(strays));
    const tolerance = toleranceOf(y, strays, leastTolerance);
    if (isShaken) allowForShake(grid, row, samples, tolerance, bands[0]);
    background.push({ y, u, v, tolerance, leastTolerance });
    yield;
  }
  return background;
}
