// The one way from a capture's files to something that can be drawn or put on a timeline.
// A `shelf` is `{ files, decodeScan }`; `decodeScan(png, { steps, stepPx })` resolves to tiles, or to null.
import { placeScan } from "../media/draw/placeScan.js";
import { readingAt } from "../media/viewer/reading.js";
import { readFindings, readFine, readFineTimes, readSlit } from "./readCapture.js";

const READERS = { fine: readFine, slit: readSlit };

/**
 * Resolves to a capture's "fine" or "slit" scan from `placeScan`, for an axis that runs in `direction`, or by default
 * in the scan's own. Rejects where it is missing or damaged. The caller frees it with `disposeTiles(scan.tiles)`.
 */
export async function openScan({ files, decodeScan }, capture, kind, direction) {
  const stored = await READERS[kind](files, capture);
  const tiles = stored && (await decodeScan(stored.png, { steps: stored.times.length, stepPx: stored.stepPx }));
  if (!tiles) throw new Error("The scan is missing or damaged.");
  return placeScan({ ...stored, untilMs: capture.windowEndMs }, tiles, direction);
}

/** As `openScan`: the fine scan, or else the slit image. */
export const openBestScan = (shelf, capture, direction) =>
  openScan(shelf, capture, "fine", direction).catch(() => openScan(shelf, capture, "slit", direction));

/**
 * What a capture's fine scan found, as `buildTimeline` takes it, without reading its picture. Each suggestion is a
 * reading of one of its columns. Null where there is no fine scan; rejects where it is damaged.
 */
export async function openFindings({ files }, capture) {
  if (!capture.finePath) return null;
  const [times, findings] = await Promise.all([readFineTimes(files, capture), readFindings(files, capture)]);
  const fine = { kind: "fine", direction: capture.fineDirection, stepPx: 1, times, ...findings };
  return { ...findings, suggestions: findings.suggestions.map((point) => ({ ...point, ...readingAt(fine, point) })) };
}
