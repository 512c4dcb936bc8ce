// Finds the usual colour of each cell, from a few frames spread over a stretch.
import { measureLight } from "./light.js";
import { median } from "../median.js";

const SAMPLES = 11;
/** Most cells never change. One is settled early if this many samples agree this closely, with one exception. */
const WITNESSES = 4;
const AGREEMENT = 10;
/** A cell is crowded if half of its samples are this far from their median. */
const CROWDED = 30;
/** In noise or among leaves, the nearest half of the samples spread at most this much wider than the nearest third. */
const THIRD_TO_HALF = 2.5;

/** For each sample's gains, the factors that bring them to those of the middle sample. */
function scalesFor(gains) {
  const usual = gains[0].map((_, at) => median(gains.map((own) => own[at])));
  return gains.map((own) => own.map((gain, at) => usual[at] / gain));
}

/** Frames spread over the stretch, each far from the one before, with the scales that even out their light. */
export function pickSamples(grid, bands) {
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

/**
 * The samples' median. In a pack the ground shows in under half of them, and is then the one that recurs most exactly.
 */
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
export function studyRow(grid, row, samples) {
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
