/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import * as fc from "fast-check";
import { axisOver, xOfTime } from "../../../src/media/draw/axis.js";
import { placeScan } from "../../../src/media/draw/placeScan.js";
import { drawScan } from "../../../src/media/draw/scan.js";
import { decodeTiles, disposeTiles } from "../../../src/media/draw/tiles.js";
import { rasterToPng } from "../../../src/media/png.js";
import { createRaster } from "../../../src/scan/colour.js";

const Skia = JsiSkApi(global.CanvasKit);
const WIDTH = 6000;

/** A slit image whose every pixel holds the number of its step, plus one. */
function numberedPng({ times, stepPx, direction }) {
  const raster = createRaster(times.length * stepPx, 1);
  for (let x = 0; x < raster.width; x++) {
    const step = Math.floor(x / stepPx);
    raster.words[x] = 0xff000000 | (direction === "ltr" ? times.length - step : step + 1);
  }
  return Skia.Data.fromBytes(rasterToPng(Skia, raster));
}

/** Draws the scan, and returns it with a function from a time to the step that shows there, or -1. */
function drawn(stored, direction) {
  const tiles = decodeTiles(Skia, numberedPng(stored), { steps: stored.times.length, stepPx: stored.stepPx });
  const scan = placeScan({ kind: "slit", ...stored }, tiles, direction);
  const axis = axisOver(scan, WIDTH, direction);
  const surface = Skia.Surface.Make(WIDTH, 1);
  surface.getCanvas().clear(Skia.Color("black"));
  drawScan(Skia, surface.getCanvas(), scan, axis, { top: 0, height: 1 });
  const pixels = surface.getCanvas().readPixels(0, 0, { width: WIDTH, height: 1, colorType: 4, alphaType: 1 });
  const words = new Uint32Array(Uint8Array.from(pixels).buffer);
  disposeTiles(tiles);
  surface.dispose();
  return { scan, stepAt: (ms) => (words[Math.floor(xOfTime(axis, ms))] & 0xffffff) - 1 };
}

test("every step is drawn at its own timestamp, through jitter, dropped frames and tiles, on either axis", () => {
  const direction = fc.constantFrom("ltr", "rtl");
  const frame = fc.record({ jitter: fc.integer({ min: -10, max: 10 }), luck: fc.integer({ min: 0, max: 19 }) });
  const frames = fc.array(frame, { minLength: 20, maxLength: 500, size: "max" });
  const cases = [frames, fc.boolean(), fc.integer({ min: 1, max: 16 }), direction, direction];
  const property = fc.property(...cases, (all, isEven, stepPx, stored, shown) => {
    const times = Float64Array.from(
      all.flatMap(({ jitter, luck }, n) => (luck === 10 ? [] : [1.8e12 + (n + (isEven ? 0 : jitter / 100)) * 8.333])),
    );
    const { scan, stepAt } = drawn({ times, stepPx, direction: stored }, shown);
    expect(Array.from(times, stepAt)).toEqual(Array.from(times.keys()));
    expect(Math.max(...scan.tiles.map(({ width }) => width))).toBeLessThanOrEqual(2048);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test("dropped frames leave a gap, and even steps are drawn in one piece each side of it", () => {
  const { scan, stepAt } = drawn({ times: Float64Array.of(0, 10, 20, 50, 60), stepPx: 2, direction: "ltr" }, "ltr");
  expect(scan.gaps).toEqual([{ fromMs: 25, toMs: 45, missing: 2 }]);
  expect([24, 26, 44, 46].map(stepAt)).toEqual([2, -1, -1, 3]);
  expect(scan.pieces).toHaveLength(2);
});

test("a file that is no picture, or not the picture of its timestamps, gives no tiles", () => {
  const shape = { steps: 3, stepPx: 2 };
  expect(decodeTiles(Skia, Skia.Data.fromBytes(new Uint8Array(40)), shape)).toBeNull();
  expect(decodeTiles(Skia, numberedPng({ times: [0, 1], stepPx: 2, direction: "ltr" }), shape)).toBeNull();
});
