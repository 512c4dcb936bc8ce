// A finish from the demo race, scanned a thousand times a second, for drawing pictures of.
import { placeScan } from "../../src/media/draw/placeScan.js";
import { decodeTiles } from "../../src/media/draw/tiles.js";
import { createFramePainter } from "../../src/media/demo/paintFrame.js";
import { DEMO_RUNNERS } from "../../src/media/demo/scene.js";
import { DEMO_FRAME, FINISH_X, groundAt } from "../../src/media/demo/track.js";
import { convertColumn, createRaster } from "../../src/scan/colour.js";
import { rankMarks } from "../../src/timing/results.js";

export const START_MS = Date.UTC(2026, 4, 9, 12);
const CREATED_AT = new Date(START_MS).toISOString();

export const RACE = {
  name: "Heat 1",
  eventLabel: "Girls 100 m",
  startEpochMs: START_MS,
  startSource: "gun",
  createdAt: CREATED_AT,
};
export const CAPTURE = { fps: 30, isDemo: false, createdAt: CREATED_AT };

/** The demo's runners as marks. */
export const DEMO_MARKS = DEMO_RUNNERS.map(({ lane, crossingMs }, colourIndex) => {
  const { y, pxPerM } = groundAt(lane - 0.5);
  const chestY = (y - 1.2 * pxPerM) / DEMO_FRAME.height;
  return { epochMs: START_MS + crossingMs, y: chestY, label: `Lane ${lane}`, counts: true, colourIndex };
});

/** `count` marks from `fromMs` of race time, `stepMs` apart, named by `labelOf(index)`. */
export const marksEvery = (count, stepMs, labelOf, fromMs = 4600) =>
  Array.from({ length: count }, (_, index) => ({
    ...DEMO_MARKS[index % DEMO_MARKS.length],
    epochMs: START_MS + fromMs + index * stepMs,
    label: labelOf(index),
    colourIndex: index,
  }));

/** What `readFine` would give for 3.2 to 7.2 s, with a `raster` in place of its `png`. */
export function scanDemoRace() {
  const { width, height } = DEMO_FRAME;
  const paint = createFramePainter();
  const times = Float64Array.from({ length: 4000 }, (_, index) => START_MS + 3200 + index);
  const raster = createRaster(times.length, height);
  const strides = { yOffset: 0, yStepX: 1, yStepY: width, cStepX: 1, cStepY: width / 2 };
  times.forEach((epochMs, index) => {
    const { bytes, colour } = paint(epochMs - START_MS, FINISH_X, FINISH_X);
    const whole = { ...strides, data: bytes, colour, uOffset: width * height, vOffset: width * height * 1.25 };
    convertColumn(whole, FINISH_X, 0, height, raster.words, times.length - 1 - index, raster.width);
  });
  return { kind: "fine", raster, times, direction: "ltr", stepPx: 1, speedPxPerS: 800, coarse: [], suggestions: [] };
}

export const placeStored = (Skia, stored) =>
  placeScan(
    stored,
    decodeTiles(Skia, Skia.Data.fromBytes(stored.png), { steps: stored.times.length, stepPx: stored.stepPx }),
  );

/** The input of `drawPicture`. */
export const finishOf = (scan, marks, { race, ...rest } = {}) => ({
  race: { ...RACE, ...race },
  capture: CAPTURE,
  results: rankMarks(marks, { ...RACE, ...race }),
  scan,
  ...rest,
});
