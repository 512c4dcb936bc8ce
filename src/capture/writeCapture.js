// Each step writes its files and resolves to the fields that it adds to the Capture record.
// A `job` is `{ files, encodePng, folder, offsetMs }`; `offsetMs` takes band times to the race's clock.
import { buildSlit } from "../scan/slit.js";
import { frameIntervalMs } from "../timing/frameRate.js";
import { FORMAT_VERSION } from "../utils/formatVersion.js";
import { runInSlices } from "../utils/slices.js";
import { checksumOf } from "./fileChecks.js";
import { shiftFindings } from "./findings.js";
import { encodeTimes } from "./timesFile.js";
import { writeInFolder } from "./writeInFolder.js";

export const RECORD_FILE = "capture.json";

const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));

/** Writes the slit image and its timestamps, which alone make a valid capture. */
export async function writeSlit(job, window, bands, settings) {
  const { slitWidthPx, direction } = settings;
  const { raster, times } = await runInSlices(buildSlit(bands, settings));
  const intervalMs = frameIntervalMs(bands.map((band) => band.timestampMs));
  const png = await job.encodePng(raster);
  return {
    pressEpochMs: window.pressMs + job.offsetMs,
    windowStartMs: bands[0].timestampMs + job.offsetMs,
    windowEndMs: Math.min(window.endMs, times[times.length - 1] + intervalMs) + job.offsetMs,
    fps: Math.round(100000 / intervalMs) / 100,
    slitWidthPx,
    direction,
    // The times go first, so that a whole picture always has them.
    columnTimestampsPath: await writeInFolder(job, "slit.f64", encodeTimes(times, job.offsetMs)),
    imagePath: await writeInFolder(job, "slit.png", png),
    imageBytes: png.length,
    imageChecksum: await runInSlices(checksumOf(png)),
    imageWidthPx: raster.width,
    imageHeightPx: raster.height,
  };
}

export async function writeFine(job, fine) {
  const png = await job.encodePng(fine.raster);
  return {
    fineDirection: fine.direction,
    finePath: await writeInFolder(job, "fine.png", png),
    fineChecksum: await runInSlices(checksumOf(png)),
    fineTimestampsPath: await writeInFolder(job, "fine.f64", encodeTimes(fine.times, job.offsetMs)),
    fineFindingsPath: await writeInFolder(job, "fine.json", encodeJson(shiftFindings(fine, job.offsetMs))),
  };
}

/** `cut(path)` writes the video and resolves to `{ times, gaps, isAligned }`, or to null where nothing was recorded. */
export async function writeVideo(job, cut) {
  const videoPath = `${job.folder}/clip.mp4`;
  const video = await cut(videoPath);
  if (!video) return {};
  return {
    videoPath,
    videoTimestampsPath: await writeInFolder(job, "clip.f64", encodeTimes(video.times, job.offsetMs)),
    videoFrameCount: video.times.length,
    isVideoAligned: video.isAligned ?? null,
    videoMissingMs: video.gaps.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0),
  };
}

/** A copy of the record beside its files, from which a lost or damaged record is restored. */
export const writeRecordCopy = (job, record, name = RECORD_FILE) =>
  writeInFolder(job, name, encodeJson({ version: FORMAT_VERSION, ...record }));

/**
 * `write(job)` writes a new record's first files and resolves to it. They reach the disk only after its copy, since
 * after a kill nothing else could say what they show.
 */
export async function writeCopyFirst(job, copyName, write) {
  const waiting = [];
  const record = await write({ ...job, files: { writeBytes: (...file) => waiting.push(file) } });
  // A second scan of a stored capture is no record.
  if (record.id) await writeRecordCopy(job, record, copyName);
  for (const file of waiting) await job.files.writeBytes(...file);
  return record;
}
