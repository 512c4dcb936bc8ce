import { openFindings } from "../../src/capture/openScan.js";
import { drawRacePicture } from "../../src/capture/racePicture.js";
import { decodeTiles } from "../../src/media/draw/tiles.js";
import { rasterToPng } from "../../src/media/png.js";
import { createNodeStudio } from "../lib/nodeStudio.mjs";

const MARK = { readFrom: "fine", errorMs: 2, label: "", counts: true, entryId: null, call: null };
/** A file's start and frames are on one clock, and the start is given. */
const EXACT = { startErrorMs: 0, syncErrorMs: 0, entries: [], wind: null };

/** Writes the picture that Save image makes, with the sure suggestions as marks. */
export async function writePicture({ Skia, files, race, capture, path }) {
  const shelf = { files, decodeScan: (png, shape) => decodeTiles(Skia, Skia.Data.fromBytes(png), shape) };
  const marks = ((await openFindings(shelf, capture))?.suggestions ?? [])
    .filter(({ isSure }) => isSure !== false)
    .map((found, index) => ({ ...MARK, ...found, id: index, captureId: capture.id, colourIndex: index }));
  const request = { race: { ...EXACT, ...race, marks }, captures: [{ clockErrorMs: 0, ...capture }] };
  await files.writeBytes(path, rasterToPng(Skia, await drawRacePicture(createNodeStudio(Skia), shelf, request)));
}
