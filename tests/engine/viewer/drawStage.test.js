/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";
import { placeScan } from "../../../src/media/draw/placeScan.js";
import { decodeTiles } from "../../../src/media/draw/tiles.js";
import { rasterToPng } from "../../../src/media/png.js";
import { buildTimeline } from "../../../src/media/timeline/buildTimeline.js";
import { drawStage } from "../../../src/media/viewer/drawStage.js";
import { flagsOf } from "../../../src/media/viewer/flags.js";
import { keepInView, spanNear, stretchAbout, zoomAbout } from "../../../src/media/viewer/viewport.js";
import { createRaster } from "../../../src/scan/colour.js";
import { filmed, raceOf, span } from "../../support/timelineCaptures.js";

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

const fields = { direction: "rtl", imageHeightPx: 64 };
const timeline = buildTimeline(
  raceOf(filmed("a", 10, 14, [[12.3, 0.6]], { ...fields, moved: [span(13, 14)] }), filmed("b", 34, 38, null, fields)),
);
const stage = { top: 29, width: 400, height: 272, ruler: 29, timeline };
const small = Skia.Font(typeface, 13);
const mark = (epochMs, placeText, label) => ({
  epochMs,
  y: 0.4,
  colour: "#FFD60A",
  flags: flagsOf({ placeText, label }, small),
});
const content = {
  stage,
  scans: { a: placeScan(stored, decodeTiles(Skia, png, shape)) },
  marks: [mark(11600, "–", "4"), mark(12000.5, "1", "欧阳")],
  rings: [{ epochMs: 12300, y: 0.6, colour: "#34C759" }],
  highlight: { fromMs: 11981, toMs: 12015 },
  startEpochMs: 0,
  fonts: { small, flag: small, readout: Skia.Font(typeface, 20) },
};
const view = { centreMs: 12000, centreY: 0.5, zoom: 1, speedPxPerS: 88 };
const live = { view, cursor: { epochMs: 12005, y: 0.7 }, isDragging: true, look: { brightness: 0, contrast: 0 } };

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
  const { texts } = render(drawStage);
  expect([texts[0], texts.at(-1)]).toEqual(["frame-accurate only", "0:12.00"]);
});

test("on a mark the readout is the mark's own time", () => {
  expect(render(drawStage, { cursor: content.marks[1] }).texts.at(-1)).toBe("0:12.01");
});

test("a bib that does not count is not flagged as a place, and a name that the font lacks is left to the legend", () => {
  expect(render(drawStage).texts.slice(1, 3)).toEqual(["– · 4", "1"]);
});

test("a fold and a camera that moved are named", () => {
  const { texts } = render(drawStage, { view: { ...view, centreMs: 13900 } });
  expect(texts.slice(0, 2)).toEqual(["the camera moved", "20 s not recorded"]);
});

test("brightness and contrast change the scan that shows", () => {
  const greyWith = (look) => render(drawStage, { look }).pixels[(100 * 400 + 10) * 4];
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

  test.each([
    ["zoomAbout", zoomAbout, [view, stage, 3, { x: 200, y: 100 }]],
    ["stretchAbout", stretchAbout, [view, stage, 300, live.cursor]],
    ["keepInView", keepInView, [{ epochMs: 0, y: 0.5 }, view, stage]],
    ["spanNear", spanNear, [view, stage]],
    ["decodeTiles", decodeTiles, [Skia, png, shape]],
  ])("%s gives the same", (_, worklet, args) => {
    const outcome = (run) => JSON.stringify(run(...args), (key, value) => (key === "image" ? value.width() : value));
    expect(outcome(rebuilt(worklet))).toBe(outcome(worklet));
  });
});
