import { readFine, readSlit } from "../../src/capture/readCapture.js";
import { placeScan } from "../../src/media/draw/placeScan.js";
import { decodeTiles } from "../../src/media/draw/tiles.js";
import { drawPicture } from "../../src/media/picture/drawPicture.js";
import { rasterToPng } from "../../src/media/png.js";
import { rankMarks } from "../../src/timing/results.js";
import { runAtOnce } from "../../src/utils/runAtOnce.js";
import { createNodeStudio } from "../lib/nodeStudio.mjs";

/** Writes the picture that Save image makes, with the suggestions as marks. */
export async function writePicture({ Skia, files, race, capture, path }) {
  const stored = (await readFine(files, capture)) ?? (await readSlit(files, capture));
  const tiles = decodeTiles(Skia, Skia.Data.fromBytes(stored.png), {
    steps: stored.times.length,
    stepPx: stored.stepPx,
  });
  const marks = (stored.suggestions ?? []).map((found, colourIndex) => ({
    ...found,
    colourIndex,
    label: "",
    counts: true,
  }));
  const finish = { race, capture, results: rankMarks(marks, race), scan: placeScan(stored, tiles) };
  await files.writeBytes(path, rasterToPng(Skia, runAtOnce(drawPicture(createNodeStudio(Skia), finish))));
}
