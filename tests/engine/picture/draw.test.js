/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import { createNodeStudio } from "../../../scripts/lib/nodeStudio.mjs";
import { drawRacePicture } from "../../../src/capture/racePicture.js";
import { DEMO_RUNNERS } from "../../../src/media/demo/scene.js";
import { markColour } from "../../../src/utils/theme.js";
import { raceWith } from "../../support/meetRaces.js";
import { captureAt, marksAt, scanDemoRace, shelveScan } from "../../support/pictureRaces.js";

const Skia = JsiSkApi(global.CanvasKit);
const studio = createNodeStudio(Skia);
const shelf = shelveScan(Skia, scanDemoRace());

/** How many pixels of each column are within `tolerance` of a colour. */
function countByColumn({ width, pixels }, hex, tolerance) {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(hex.substr(at, 2), 16));
  const counts = new Array(width).fill(0);
  const { abs } = Math;
  for (let at = 0; at < pixels.length; at += 4) {
    if (abs(pixels[at] - red) + abs(pixels[at + 1] - green) + abs(pixels[at + 2] - blue) < tolerance)
      counts[(at / 4) % width]++;
  }
  return counts;
}

test("each hairline stands at the front of its runner's vest", async () => {
  const picture = await drawRacePicture(studio, shelf, { race: raceWith(marksAt()), captures: [captureAt()] });
  expect(picture.pixels).toHaveLength(picture.width * picture.height * 4);
  DEMO_RUNNERS.forEach(({ vest }, index) => {
    const hairlineX = countByColumn(picture, markColour(index), 8).findIndex((count) => count > 500);
    const chestX = countByColumn(picture, vest, 14).findLastIndex((count) => count > 3);
    expect(hairlineX - chestX).toBeGreaterThan(0);
    expect(hairlineX - chestX).toBeLessThan(6);
  });
});

test("finishers of several captures are all drawn, from one scan at a time, also where one is damaged", async () => {
  const captures = [captureAt(0), captureAt(20000, { finePath: "gone.png" }), captureAt(60000)];
  const marks = [marksAt(0)[3], marksAt(20000)[2], marksAt(60000)[4]];
  let open = 0;
  let mostOpen = 0;
  function decodeScan(png, shape) {
    const tiles = shelf.decodeScan(png, shape);
    const { image } = tiles[0];
    const dispose = image.dispose.bind(image);
    image.dispose = () => open-- && dispose();
    mostOpen = Math.max(mostOpen, ++open);
    return tiles;
  }
  const picture = await drawRacePicture(studio, { ...shelf, decodeScan }, { race: raceWith(marks), captures });
  const showsVest = (lane) => countByColumn(picture, DEMO_RUNNERS[lane - 1].vest, 14).some((count) => count > 3);
  expect([4, 3, 5].map(showsVest)).toEqual([true, false, true]);
  expect([mostOpen, open]).toEqual([1, 0]);
});

test("a line of text is drawn where, and as wide as, it was measured", () => {
  const surface = Skia.Surface.Make(600, 80);
  const canvas = surface.getCanvas();
  const item = { text: "Łucja Ελένη Žofia", x: 50, y: 40, size: 40, bold: true, colour: "#FFFFFF" };
  canvas.clear(Skia.Color("black"));
  studio.lettering.draw(canvas, item);
  const pixels = canvas.readPixels(0, 0, { width: 600, height: 80, colorType: 4, alphaType: 1 });
  const inked = countByColumn({ width: 600, pixels }, item.colour, 200);
  expect(Math.abs(inked.findIndex(Boolean) - item.x)).toBeLessThan(4);
  expect(Math.abs(inked.findLastIndex(Boolean) - item.x - studio.lettering.measure(item.text, item))).toBeLessThan(4);
});
