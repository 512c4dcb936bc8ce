/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";
import { layOutLabels } from "../../../src/media/draw/labels.js";
import { placeScan } from "../../../src/media/draw/placeScan.js";
import { decodeTiles } from "../../../src/media/draw/tiles.js";
import { rasterToPng } from "../../../src/media/png.js";
import { drawStage } from "../../../src/media/viewer/drawStage.js";
import { toneMatrix } from "../../../src/media/viewer/tone.js";
import { keepInView, project, stretchAbout, zoomAbout } from "../../../src/media/viewer/viewport.js";
import { createRaster } from "../../../src/scan/colour.js";

const Skia = JsiSkApi(global.CanvasKit);
const fontFile = require.resolve("@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf");
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(fontFile)));

const GREY = 0x40;
const times = Float64Array.from({ length: 120 }, (_, n) => 10000 + n * 33.3).filter((_, n) => n < 62 || n > 66);
const raster = createRaster(times.length * 2, 64);
raster.words.fill(0xff000000 + GREY * 0x010101);
const png = Skia.Data.fromBytes(rasterToPng(Skia, raster));
const shape = { steps: times.length, stepPx: 2 };
const stored = { kind: "slit", times, direction: "rtl", stepPx: 2, coarse: [{ fromMs: 11500, toMs: 11900 }] };

const stage = { width: 400, height: 300, headroom: 38, rows: 64, direction: "rtl", fromMs: 10000, toMs: 14000 };
const content = {
  stage,
  scan: placeScan(stored, decodeTiles(Skia, png, shape)),
  marks: [{ epochMs: 11800, y: 0.4, colour: "#FFD60A" }],
  suggestions: [{ epochMs: 12300, y: 0.6 }],
  highlight: { fromMs: 11981, toMs: 12015 },
  startEpochMs: 0,
  fonts: { small: Skia.Font(typeface, 13), readout: Skia.Font(typeface, 28) },
};
const view = { centreMs: 12000, centreY: 0.5, zoom: 1, speedPxPerS: 80 };
const live = { view, cursor: { epochMs: 12005, y: 0.7 }, isDragging: true, matrix: null };

function render(draw, changes) {
  const surface = Skia.Surface.Make(400, 330);
  const canvas = surface.getCanvas();
  const drawText = jest.spyOn(canvas, "drawText");
  canvas.clear(Skia.Color("black"));
  draw(Skia, canvas, content, { ...live, ...changes });
  const pixels = Buffer.from(canvas.readPixels(0, 0, { width: 400, height: 330, colorType: 4, alphaType: 1 }));
  surface.dispose();
  return { pixels, texts: drawText.mock.calls.map(([text]) => text) };
}

test("the readout is the time of the cursor's column, and a coarse stretch is named", () => {
  // The column nearest to 12,005 ms is stamped 11,998.
  expect(render(drawStage).texts.slice(0, 2)).toEqual(["frame-accurate only", "0:12.00"]);
});

test("brightness and contrast change the scan that shows", () => {
  const greyWith = (look) => render(drawStage, { matrix: toneMatrix(look) }).pixels[(100 * 400 + 10) * 4];
  expect(greyWith({ brightness: 0, contrast: 0 })).toBe(GREY);
  expect(greyWith({ brightness: 1, contrast: 0 })).toBe(2 * GREY);
  expect(greyWith({ brightness: 0, contrast: -1 })).toBe(96);
});

describe("rebuilt from its source text and captured values, as on a phone's UI thread", () => {
  function rebuilt(value) {
    if (typeof value !== "function") return value;
    if (!value.__workletHash) throw new Error(`${value.name} is captured, and is not a worklet.`);
    const captured = Object.entries(value.__closure).map(([name, part]) => {
      if (part === undefined) throw new Error(`${name} is captured before it is defined.`);
      return [name, rebuilt(part)];
    });
    return runInNewContext(`(${value.__initData.code})`).bind({ __closure: Object.fromEntries(captured) });
  }

  test("the stage is drawn the same", () => {
    expect(render(rebuilt(drawStage)).pixels.equals(render(drawStage).pixels)).toBe(true);
  });

  const area = { axis: project(view, stage).axis, top: 0, height: 300, pillHeight: 20 };
  const label = { x: 200, y: 100, width: 60 };
  test.each([
    ["zoomAbout", zoomAbout, [view, stage, 3, label]],
    ["stretchAbout", stretchAbout, [view, stage, 300, live.cursor]],
    ["keepInView", keepInView, [{ epochMs: 0, y: 0.5 }, view, stage]],
    ["layOutLabels", layOutLabels, [[label, label, label], area]],
    ["decodeTiles", decodeTiles, [Skia, png, shape]],
  ])("%s gives the same", (_, worklet, args) => {
    const outcome = (run) => JSON.stringify(run(...args), (key, value) => (key === "image" ? value.width() : value));
    expect(outcome(rebuilt(worklet))).toBe(outcome(worklet));
  });
});
