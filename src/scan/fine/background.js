import { pixelConverter, toByte } from "../colour.js";
import { lightChange } from "./light.js";
import { median } from "./median.js";
import { toShade } from "../torsos/shades.js";

const SAMPLES = 11;

/** Colours are compared by |ΔY| + |ΔU| + |ΔV|. A smaller difference than this is never taken for an athlete. */
const LEAST_TOLERANCE = 18;
const NOISE_FACTOR = 2.7;
const FLUTTER_FACTOR = 2.4;

/** Sharp edges ring and shimmer by this part of their contrast. */
const EDGE_FACTOR = 0.15;

const typicalOf = (values) => median(values.filter((_, column) => column % 4 === 0));

function contrastAt(levels, column) {
  const level = levels[column];
  return Math.max(Math.abs(level - (levels[column - 1] ?? level)), Math.abs(level - (levels[column + 1] ?? level)));
}

/** Frames spread evenly over the take, and for each the factor that brings it to their middle brightness. */
function pickSamples(grid, bands) {
  const count = Math.min(SAMPLES, bands.length);
  const samples = Array.from({ length: count }, (_, n) => bands[Math.floor(((n + 0.5) * bands.length) / count)]);
  const { data } = samples[count >> 1];
  const lights = samples.map((band) =>
    lightChange(grid, band, (row, column) => data[grid.lumaRows[row] + grid.lumaColumns[column]]),
  );
  const usual = median([...lights]);
  return { samples, scales: lights.map((light) => usual / light) };
}

/** One grid row's median colours, how far each cell usually strays, and how far each sample is from it all. */
function studyRow(grid, row, frames, scales) {
  const { columns, lumaColumns, chromaColumns, toV } = grid;
  const count = frames.length;
  const [ys, us, vs, strays, misfits] = [0, 0, 0, 0, 0].map((zero) => new Array(count).fill(zero));
  const study = { y: [], u: [], v: [], strays: [], misfits };
  for (let column = 0; column < columns; column++) {
    const luma = grid.lumaRows[row] + lumaColumns[column];
    const chroma = grid.chromaRows[row] + chromaColumns[column];
    for (let n = 0; n < count; n++) {
      const data = frames[n];
      const scale = scales[n];
      ys[n] = data[luma] * scale;
      us[n] = (data[chroma] - 128) * scale;
      vs[n] = (data[chroma + toV] - 128) * scale;
    }
    const y = median(ys);
    const u = median(us);
    const v = median(vs);
    for (let n = 0; n < count; n++) {
      const data = frames[n];
      const level = data[luma];
      const dy = level * scales[n] - y;
      const du = (data[chroma] - 128) * scales[n] - u;
      const dv = (data[chroma + toV] - 128) * scales[n] - v;
      const tint = (du < 0 ? -du : du) + (dv < 0 ? -dv : dv);
      strays[n] = (dy < 0 ? -dy : dy) + tint;
      misfits[n] += (level < y ? y - level : level - y) + tint;
    }
    study.y.push(y);
    study.u.push(u);
    study.v.push(v);
    study.strays.push(median(strays));
  }
  return study;
}

/**
 * Learns the empty scene. Each grid row gets its median colours `y`, `u` and `v` (the last two about zero), a
 * `tolerance` for each cell, which is wider where leaves or a shaking camera stir it, `grounds`, the shades of the track and of the line, and
 * `plate`: the band that shows these rows emptiest, and so stands for the background at full resolution.
 */
export function* learnBackground(grid, bands) {
  const { samples, scales } = pickSamples(grid, bands);
  const frames = samples.map((band) => band.data);
  const studies = [];
  for (let row = 0; row < grid.rows; row++) {
    studies.push(studyRow(grid, row, frames, scales));
    yield;
  }

  const toWord = pixelConverter(bands[0].colour);
  const background = [];
  for (let row = 0; row < grid.rows; row++) {
    const { y, u, v, strays } = studies[row];
    const around = studies.slice(Math.max(row - 1, 0), row + 2);
    const misfits = samples.map((_, n) => around.reduce((sum, study) => sum + study.misfits[n], 0));
    const noise = typicalOf(strays);
    const grounds = [typicalOf, (values) => values[grid.guideColumn]].map((pick) =>
      toShade(toWord(toByte(pick(y)), toByte(pick(u) + 128), toByte(pick(v) + 128))),
    );
    const leastTolerance = Math.max(LEAST_TOLERANCE, NOISE_FACTOR * noise);
    const tolerance = strays.map(
      (stray, column) => Math.max(leastTolerance, FLUTTER_FACTOR * stray) + EDGE_FACTOR * contrastAt(y, column),
    );
    background.push({ y, u, v, tolerance, grounds, plate: samples[misfits.indexOf(Math.min(...misfits))] });
    yield;
  }
  return background;
}
