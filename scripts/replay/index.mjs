// Streams a video file through the app's own engine, and writes what Record would.
import { randomUUID } from "node:crypto";
import { basename } from "node:path";
import { makeCapture } from "../../src/capture/makeCapture.js";
import { readFindings } from "../../src/capture/readCapture.js";
import { AFTER_PRESS_MS, BEFORE_PRESS_MS, openWindow } from "../../src/capture/window.js";
import { rasterToPng } from "../../src/media/png.js";
import { createRing } from "../../src/scan/ring.js";
import { createNodeFiles } from "../lib/nodeFiles.mjs";
import { loadSkia } from "../lib/nodeSkia.mjs";
import { cutFromFile } from "./cutFromFile.mjs";
import { probeVideo, readBands } from "./fileSource.mjs";
import { readOptions, USAGE } from "./options.mjs";
import { writePicture } from "./picture.mjs";

async function collectWindow({ video, pressMs, guideX }, footage) {
  const ring = createRing();
  const window = openWindow(ring, pressMs);
  const span = { guideX, fromMs: pressMs - BEFORE_PRESS_MS, toMs: pressMs + AFTER_PRESS_MS };
  for await (const band of readBands(video, footage, span)) ring.push(band);
  window.close();
  const bands = await window.bands;
  if (bands.length < 2) {
    throw new Error(
      `--press-ms ${pressMs} is too far outside the video, which lasts ${Math.round(footage.times.at(-1))} ms.`,
    );
  }
  return { window, bands };
}

async function replay(options) {
  const footage = probeVideo(options.video);
  const [{ window, bands }, Skia] = await Promise.all([collectWindow(options, footage), loadSkia()]);
  const files = createNodeFiles(options.out);
  const createdAt = new Date().toISOString();
  const race = {
    id: randomUUID(),
    name: basename(options.video),
    eventLabel: "",
    startEpochMs: options.startMs,
    startSource: "startFrame",
    createdAt,
  };

  const job = {
    files,
    encodePng: async (raster) => rasterToPng(Skia, raster),
    folder: ".",
    offsetMs: 0,
    settings: options,
    cutVideo: ({ path, startMs, endMs }) => cutFromFile({ files, video: options.video, footage, startMs, endMs, path }),
  };
  const fields = { id: randomUUID(), raceId: race.id, guideX: options.guideX, createdAt };
  const capture = await makeCapture(job, { ...window, bands }, fields);
  const findings = await readFindings(files, capture);
  await files.writeBytes("suggestions.json", JSON.stringify(findings?.suggestions ?? []));
  await writePicture({ Skia, files, race, capture, path: "finish.png" });
}

try {
  await replay(readOptions(process.argv.slice(2)));
} catch (error) {
  console.error(`${error.message}\nUsage: ${USAGE}`);
  process.exitCode = 1;
}
