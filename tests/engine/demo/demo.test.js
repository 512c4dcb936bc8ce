import * as fc from "fast-check";
import { createFramePainter } from "../../../src/media/demo/paintFrame.js";
import { DEMO_FPS, DEMO_RUNNERS, isQuiet, LOOP_MS, movingShapes } from "../../../src/media/demo/scene.js";
import { FRAME_MS, framesDue, waitToRecordMs } from "../../../src/media/demo/timeline.js";
import { DEMO_FRAME, groundAt } from "../../../src/media/demo/track.js";
import { cutBand } from "../../../src/scan/band.js";
import { convertColumn, createRaster } from "../../../src/scan/colour.js";
import { findGaps } from "../../../src/timing/frameRate.js";

const paint = createFramePainter();
const bandAt = (sceneMs, guideX, ...columns) => cutBand(paint(sceneMs, ...columns), guideX, DEMO_FPS);

function columnOf(band, x) {
  const { words, pixels } = createRaster(1, band.height);
  convertColumn(band, x, 0, band.height, words, 0, 1);
  return Array.from(words, (_, row) => pixels.slice(row * 4, row * 4 + 3));
}

const rowsOfColour = (column, hex) =>
  column.filter((rgb) => rgb.every((level, n) => Math.abs(level - parseInt(hex.substr(1 + 2 * n, 2), 16)) < 12)).length;

test.each(DEMO_RUNNERS)("the vest in lane $lane reaches the line at $crossingMs ms", ({ crossingMs, vest }) => {
  const vestRowsAt = (sceneMs) => {
    const band = bandAt(sceneMs, 0.5);
    return rowsOfColour(columnOf(band, band.guide), vest);
  };
  expect(vestRowsAt(crossingMs - 1)).toBe(0);
  expect(vestRowsAt(crossingMs + 3)).toBeGreaterThan(5);
});

test("the first three frames of a loop flash, and no others", () => {
  const trackRow = Math.round(groundAt(2.5).y);
  const greenAt = (frame) => columnOf(bandAt(frame * FRAME_MS, 0.9), 0)[trackRow][1];
  expect([299, 0, 1, 2, 3].map((frame) => greenAt(frame) > 150)).toEqual([false, true, true, true, false]);
});

test("the track is empty for most of the loop, and where it joins", () => {
  const quiet = Array.from({ length: 1000 }, (_, n) => n * 10).filter(isQuiet);
  expect(quiet.length).toBeGreaterThan(700);
  expect([0, LOOP_MS - FRAME_MS, ...quiet].flatMap((sceneMs) => movingShapes(sceneMs))).toEqual([]);
});

test("painting only the band's columns gives the same band", () => {
  const property = (sceneMs, guideX) => {
    const whole = bandAt(sceneMs, guideX);
    const part = bandAt(sceneMs, guideX, whole.left, whole.left + whole.width);
    expect(Buffer.from(part.data).equals(whole.data)).toBe(true);
    expect(whole.height).toBe(DEMO_FRAME.height);
  };
  const guides = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  fc.assert(fc.property(fc.integer({ min: 4200, max: 6500 }), guides, property), { seed: 1, numRuns: 40 });
});

test("uneven timers and a new time zero neither repeat a frame nor leave a gap", () => {
  const ticks = fc.array(fc.record({ afterMs: fc.integer({ min: 1, max: 900 }), isStart: fc.boolean() }));
  const property = (steps) => {
    const stamps = [1.8e12];
    let nowMs = stamps[0];
    let originMs = nowMs - 1234.5;
    for (const { afterMs, isStart } of steps) {
      nowMs += afterMs;
      if (isStart) originMs = nowMs + 0.37;
      for (const { timestampMs, sceneMs } of framesDue(originMs, stamps.at(-1), nowMs)) {
        const loops = (timestampMs - originMs - sceneMs) / LOOP_MS;
        expect(loops).toBeCloseTo(Math.round(loops), 6);
        expect(timestampMs - stamps.at(-1)).toBeGreaterThan(FRAME_MS / 2 - 0.01);
        stamps.push(timestampMs);
      }
    }
    expect(findGaps(stamps, FRAME_MS)).toEqual([]);
    expect(nowMs - stamps.at(-1)).toBeLessThan(1.5 * FRAME_MS + 0.01);
  };
  fc.assert(fc.property(ticks, property), { seed: 1 });
});

test("after a long stall only the last four seconds are made", () => {
  expect(framesDue(0, 0, 3600e3 + 1)).toHaveLength(4 * DEMO_FPS);
});

test("a press on the cue, in any loop, catches every runner", () => {
  const cued = Array.from({ length: 300 }, (_, n) => n * 100).filter((ms) => waitToRecordMs(ms) === 0);
  expect(cued.length).toBeGreaterThan(45);
  for (const pressMs of cued) {
    for (const { crossingMs } of DEMO_RUNNERS) expect(Math.abs((pressMs % LOOP_MS) - crossingMs)).toBeLessThan(1800);
  }
  expect(waitToRecordMs(1000) - waitToRecordMs(2000)).toBe(1000);
});
