// From a race's stored captures to its saved picture, for the app and for replay.
import { drawPicture } from "../media/picture/drawPicture.js";
import { buildTimeline } from "../media/timeline/buildTimeline.js";
import { windowOf } from "../media/timeline/spans.js";
import { openBestScan, openFindings } from "./openScan.js";

/** `shelf` is `{ files, decodeScan }`, and `request` is `{ race, captures, isWhole, pageIndex }`. Resolves as `drawPicture`. */
export async function drawRacePicture(studio, shelf, request) {
  const { captures } = request;
  const findings = {};
  for (const capture of captures) findings[capture.id] = await openFindings(shelf, capture).catch(() => null);
  const timeline = buildTimeline({ captures, findings, opened: captures.map(windowOf) });
  const captureOf = (captureId) => captures.find(({ id }) => id === captureId);
  return drawPicture(studio, { ...request, timeline }, (id) => openBestScan(shelf, captureOf(id), timeline.direction));
}
