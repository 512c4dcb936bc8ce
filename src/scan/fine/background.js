import { pixelConverter, toByte } from "../colour.js";
import { toShade } from "../torsos/shades.js";
import { lineColumnOf } from "./grid.js";
import { measureLight } from "./light.js";
import { median } from "./median.js";

const SAMPLES = 11;
/** Most cells never change. One is settled early if this many samples agree this closely, with one exception. */
const WITNESSES = 4;
const AGREEMENT = 10;
/** A cell is crowded if half of its samples are this far from their median. */
const CROWDED = 30;
/** In noise or among leaves, the nearest half of the samples spread at most this much wider than the nearest third. */
const THIRD_TO_HALF = 2.5;

/** Colours are compared by |ΔY| + |ΔU| + |ΔV|. A smaller difference than this is never taken for an athlete. */
const LEAST_TOLERANCE = 18;
const NOISE_FACTOR = 2.7;
const FLUTTER_FACTOR = 2.4;

/** Sharp edges ring and shimmer by this part of their contrast. */
const EDGE_FACTOR = 0.15;
/** A camera that moves is followed to the nearest pixel, so its level edges flicker by this part of their contrast. */
const SHAKEN_EDGE_FACTOR = 0.5;

const typicalOf = (values) => median(values.filter((_, column) => column % 4 === 0));

/** For each sample's gains, the factors that bring them to those of the middle sample. */
function scalesFor(gains) {
  const usual = gains[0].map((_, at) => median(gains.map((own) => own[at])));
  return gains.map((own) => own.map((gain, at) => usual[at] / gain));
}

/** Frames spread over the stretch, each far from the one before, with the scales that even out their light. */
function pickSamples(grid, bands) {
  const count = Math.min(SAMPLES, bands.length);
  const stride = count === SAMPLES ? 4 : 1;
  const picked = Array.from({ length: count }, (_, n) => (n * stride) % count).map(
    (slot) => bands[Math.floor(((slot + 0.5) * bands.length) / count)],
  );
  const { data, yOffset } = picked[count >> 1];
  const expected = (row, column) => data[yOffset + grid.lumaRows[row] + grid.lumaColumns[column]];
  const lights = picked.map((band) => measureLight(grid, band, expected));
  const rowScales = scalesFor(lights.map(({ change, rowGains }) => rowGains.map((gain) => change * gain)));
  const columnScales = scalesFor(lights.map(({ columnGains }) => columnGains));
  return picked.map((band, n) => {
    return {
      data: band.data,
      luma: band.yOffset,
      chroma: band.uOffset,
      rowScales: rowScales[n],
      columnScales: columnScales[n],
    };
  });
}

/** A colour with its `stray`: how far the samples usually are from it, judged by the nearest third of them. */
function withStray(y, u, v, ys, us, vs) {
  const gaps = new Array(ys.length);
  for (let n = 0; n < gaps.length; n++) {
    const dy = ys[n] - y;
    const du = us[n] - u;
    const dv = vs[n] - v;
    gaps[n] = (dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv);
  }
  const middle = median(gaps);
  return { y, u, v, stray: Math.min(middle, THIRD_TO_HALF * gaps[(gaps.length / 3) | 0]), middle };
}

/** The samples' median. In a pack the ground shows in under half of them, and is then the one that recurs most exactly. */
function usualOf(ys, us, vs) {
  let usual = withStray(median(ys.slice()), median(us.slice()), median(vs.slice()), ys, us, vs);
  if (usual.middle < CROWDED) return usual;
  for (let n = 0; n < ys.length; n++) {
    const other = withStray(ys[n], us[n], vs[n], ys, us, vs);
    if (other.stray < usual.stray) usual = other;
  }
  return usual;
}

/** One grid row's usual colours, and how far each cell usually strays from them. */
function studyRow(grid, row, samples) {
  const { columns, lumaColumns, chromaColumns, toV } = grid;
  const count = samples.length;
  const [ys, us, vs] = [0, 0, 0].map((zero) => new Array(count).fill(zero));
  const [y, u, v, strays] = [0, 0, 0, 0].map(() => new Array(columns));
  for (let column = 0; column < columns; column++) {
    const lumaAt = grid.lumaRows[row] + lumaColumns[column];
    const chromaAt = grid.chromaRows[row] + chromaColumns[column];
    let firstY, firstU, firstV;
    let sumY = 0;
    let sumU = 0;
    let sumV = 0;
    let sumGap = 0;
    let agreeing = 0;
    for (let n = 0; n < count && agreeing < WITNESSES; n++) {
      const { data, luma, chroma, rowScales, columnScales } = samples[n];
      const scale = rowScales[row] * columnScales[column];
      const seenY = (ys[n] = data[luma + lumaAt] * scale);
      const seenU = (us[n] = (data[chroma + chromaAt] - 128) * scale);
      const seenV = (vs[n] = (data[chroma + chromaAt + toV] - 128) * scale);
      if (n === 0) {
        firstY = seenY;
        firstU = seenU;
        firstV = seenV;
      } else if (n > WITNESSES) continue;
      const dy = seenY - firstY;
      const du = seenU - firstU;
      const dv = seenV - firstV;
      const gap = (dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv);
      if (gap > AGREEMENT) continue;
      agreeing++;
      sumY += seenY;
      sumU += seenU;
      sumV += seenV;
      sumGap += gap;
    }
    if (agreeing === WITNESSES) {
      y[column] = sumY / WITNESSES;
      u[column] = sumU / WITNESSES;
      v[column] = sumV / WITNESSES;
      strays[column] = sumGap / WITNESSES;
      continue;
    }
    const usual = usualOf(ys, us, vs);
    y[column] = usual.y;
    u[column] = usual.u;
    v[column] = usual.v;
    strays[column] = usual.stray;
  }
  return { y, u, v, strays };
}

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

function toleranceOf(levels, strays, noise) {
  const last = levels.length - 1;
  const least = Math.max(LEAST_TOLERANCE, NOISE_FACTOR * noise);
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
 * `tolerance` for each cell, which is wider where leaves stir it.
 */
export function* learnBackground(grid, bands) {
  const samples = pickSamples(grid, bands);
  const toWord = pixelConverter(bands[0].colour);
  const isShaken = bands.some((band) => band.yOffset !== bands[0].yOffset);
  const background = [];
  for (let row = 0; row < grid.rows; row++) {
    const { y, u, v, strays } = studyRow(grid, row, samples);
    const grounds = [typicalOf, (values) => values[lineColumnOf(grid, bands[0])]].map((pick) =>
      toShade(toWord(toByte(pick(y)), toByte(pick(u) + 128), toByte(pick(v) + 128))),
    );
    const tolerance = toleranceOf(y, strays, typicalOf(strays));
    if (isShaken) allowForShake(grid, row, samples, tolerance, bands[0]);
    background.push({ y, u, v, tolerance, grounds });
    yield;
  }
  return background;
}
