// The fine scan: what was on the line at every millisecond. Between two frames, each strip of the picture is read
// where its contents were in the nearer frame, at guide − speed × (instant − frame time).
import { measureHeading } from "./heading.js";
import { planTake } from "./plan.js";
import { renderTake } from "./render.js";
import { createSheet, holdSlit } from "./sheet.js";
import { suggestTorsos } from "../torsos/index.js";
import { splitTakes } from "./takes.js";

/** With fewer frames than this, athletes cannot be told from the background. */
const LEAST_TAKE_BANDS = 5;

/** Shows the slit's own pixels between two bands, each up to halfway. */
function bridge(sheet, earlier, later) {
  const halfway = sheet.lineAt((earlier.timestampMs + later.timestampMs) / 2);
  holdSlit(sheet, earlier, 0, earlier.height, sheet.lineAt(earlier.timestampMs), halfway);
  holdSlit(sheet, later, 0, later.height, halfway, sheet.lineAt(later.timestampMs));
}

function addCoarse(coarse, bands) {
  const [fromMs, toMs] = [bands[0].timestampMs, bands[bands.length - 1].timestampMs];
  const last = coarse[coarse.length - 1];
  if (last?.toMs === fromMs) last.toMs = toMs;
  else coarse.push({ fromMs, toMs });
}

/**
 * Builds `{ raster, times, direction, speedPxPerS, coarse, suggestions }` from bands of one height, or returns null for
 * fewer than two. The raster has a column for each ms, laid out by the measured `direction`, for which the setting is
 * only the default. `coarse` lists the stretches `{ fromMs, toMs }` that are no more accurate than the slit.
 */
export function* buildFineScan(bands, settings) {
  if (bands.length < 2) return null;
  const takes = splitTakes(bands);
  const plans = [];
  for (const take of takes) plans.push(take.length >= LEAST_TAKE_BANDS ? yield* planTake(take) : null);
  const planned = plans.filter(Boolean);
  const { direction, speedPxPerS } = measureHeading(planned, settings.direction, bands[0].height);
  yield;

  const sheet = createSheet(bands, direction);
  const coarse = [];
  let previous = null;
  for (let index = 0; index < takes.length; index++) {
    const take = takes[index];
    const plan = plans[index];
    for (const band of plan ? [take[0]] : take) {
      yield;
      if (previous) {
        bridge(sheet, previous, band);
        addCoarse(coarse, [previous, band]);
      }
      previous = band;
    }
    if (!plan) continue;
    yield* renderTake(sheet, take, plan);
    for (const pair of plan.pairs) if (pair.isCoarse) addCoarse(coarse, pair.bands);
    previous = take[take.length - 1];
  }
  holdSlit(sheet, previous, 0, previous.height, sheet.lineAt(previous.timestampMs), sheet.lines);

  const [longest] = planned.sort((a, b) => b.pairs.length - a.pairs.length);
  const suggestions = longest
    ? yield* suggestTorsos(
        sheet,
        longest.background.map((row) => row.grounds),
      )
    : [];
  const times = new Float64Array(sheet.lines).map((_, line) => sheet.startMs + line);
  return { raster: sheet.raster, times, direction, speedPxPerS, coarse, suggestions };
}
