// Races to draw pictures of. Every capture shows the demo's six runners, scanned a thousand times a second.
import { encodeTimes } from "../../src/capture/timesFile.js";
import { createFramePainter } from "../../src/media/demo/paintFrame.js";
import { DEMO_RUNNERS } from "../../src/media/demo/scene.js";
import { DEMO_FRAME, FINISH_X, groundAt } from "../../src/media/demo/track.js";
import { decodeTiles } from "../../src/media/draw/tiles.js";
import { rasterToPng } from "../../src/media/png.js";
import { convertColumn, createRaster } from "../../src/scan/colour.js";
import { markAt, START_MS } from "./meetRaces.js";

const WINDOW = { fromMs: 3200, lengthMs: 4000 };
export const DEMO_SPEED_PX_PER_S = 800;

/** The demo's finish, `laterMs` later. */
export const captureAt = (laterMs = 0, fields) => ({
  id: `capture ${laterMs}`,
  windowStartMs: START_MS + WINDOW.fromMs + laterMs,
  windowEndMs: START_MS + WINDOW.fromMs + WINDOW.lengthMs + laterMs,
  shiftMs: laterMs,
  fps: 30,
  clockErrorMs: 10,
  imageHeightPx: DEMO_FRAME.height,
  fineDirection: "ltr",
  finePath: "fine.png",
  fineTimestampsPath: "fine.f64",
  fineFindingsPath: "fine.json",
  createdAt: new Date(START_MS).toISOString(),
  ...fields,
});

/** The runners of `captureAt(laterMs)` as marks, by lane. */
export const marksAt = (laterMs = 0) =>
  DEMO_RUNNERS.map(({ lane, crossingMs }, colourIndex) => {
    const { y, pxPerM } = groundAt(lane - 0.5);
    const chestY = (y - 1.2 * pxPerM) / DEMO_FRAME.height;
    return markAt(crossingMs + laterMs, {
      captureId: `capture ${laterMs}`,
      y: chestY,
      label: `Lane ${lane}`,
      colourIndex,
    });
  });

/** `count` finishers, `apartMs` from each other, each a runner of a capture of their own. */
export function spreadField(count, apartMs, labelOf = (index) => `Runner ${index + 1}`) {
  const shifts = Array.from({ length: count }, (_, index) => index * apartMs);
  return {
    captures: shifts.map((ms) => captureAt(ms)),
    marks: shifts.map((ms, index) => ({ ...marksAt(ms).at(-1), label: labelOf(index), colourIndex: index })),
  };
}

export function scanDemoRace() {
  const { width, height } = DEMO_FRAME;
  const paint = createFramePainter();
  const raster = createRaster(WINDOW.lengthMs, height);
  const strides = { yOffset: 0, yStepX: 1, yStepY: width, cStepX: 1, cStepY: width / 2 };
  for (let column = 0; column < raster.width; column++) {
    const { bytes, colour } = paint(WINDOW.fromMs + column, FINISH_X, FINISH_X);
    const whole = { ...strides, data: bytes, colour, uOffset: width * height, vOffset: width * height * 1.25 };
    convertColumn(whole, FINISH_X, 0, height, raster.words, raster.width - 1 - column, raster.width);
  }
  return raster;
}

/** The `{ files, decodeScan }` in which every `captureAt` finds `raster`. */
export function shelveScan(Skia, raster) {
  const times = Array.from({ length: raster.width }, (_, column) => START_MS + WINDOW.fromMs + column);
  const speedPxPerS = (DEMO_SPEED_PX_PER_S * raster.height) / DEMO_FRAME.height;
  const stored = {
    "fine.png": rasterToPng(Skia, raster),
    "fine.f64": encodeTimes(times, 0),
    "fine.json": new TextEncoder().encode(JSON.stringify({ speedPxPerS, coarse: [], suggestions: [] })),
  };
  async function readBytes(path) {
    if (!stored[path]) throw new Error(`No file is at ${path}.`);
    return stored[path];
  }
  return { files: { readBytes }, decodeScan: (png, shape) => decodeTiles(Skia, Skia.Data.fromBytes(png), shape) };
}
