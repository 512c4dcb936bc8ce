import { createRaster } from "../scan/colour.js";
import { buildFineScan } from "../scan/fine/index.js";
import { findingsWithin } from "./findings.js";

/** The columns of a scan from `from` up to `to`, counted in the order of time. */
function* cropColumns({ raster, direction }, from, to) {
  if (to - from === raster.width) return raster;
  const cropped = createRaster(to - from, raster.height);
  const left = direction === "ltr" ? raster.width - to : from;
  for (let y = 0; y < raster.height; y++) {
    const at = y * raster.width + left;
    cropped.words.set(raster.words.subarray(at, at + cropped.width), y * cropped.width);
    yield;
  }
  return cropped;
}

/**
 * The fine scan of a stretch's own time, read with the bands across its seams. `earlier` is the findings of the capture
 * that ends where it begins, on the bands' clock, or null. Returns null for fewer than two bands.
 */
export function* scanStretch({ bands, before = [], after = [] }, { direction }, earlier) {
  const scan = yield* buildFineScan([...before, ...bands, ...after], { direction });
  if (!scan) return null;
  const [fromMs, toMs] = [bands[0].timestampMs, after[0]?.timestampMs ?? Infinity];
  const countBefore = (timeMs) => scan.times.filter((ms) => ms < timeMs).length;
  const [from, to] = [countBefore(fromMs), countBefore(toMs)];
  return {
    raster: yield* cropColumns(scan, from, to),
    times: scan.times.slice(from, to),
    direction: scan.direction,
    ...findingsWithin(scan, fromMs, toMs, earlier),
  };
}
