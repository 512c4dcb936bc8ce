// Makes the PNG that Save image and Share send out.
import { readFine, readSlit } from "../capture/readCapture.js";
import { decodeScan } from "../device/decodeScan";
import { encodePng } from "../device/encodePng";
import { openStudio } from "../device/studio";
import { placeScan } from "../media/draw/placeScan.js";
import { disposeTiles } from "../media/draw/tiles.js";
import { drawPicture } from "../media/picture/drawPicture.js";
import { fileStem } from "../media/picture/fileName.js";
import { runInSlices } from "../utils/slices.js";
import { captureFiles } from "./captureFiles";

const SUFFIXES = { finishers: "", whole: "_whole", slit: "_slit" };

let drawing = Promise.resolve();
let latest;

async function openScan(read, capture) {
  const stored = await read(captureFiles, capture);
  const tiles = stored && (await decodeScan(stored.png, { steps: stored.times.length, stepPx: stored.stepPx }));
  if (!tiles) throw new Error("The scan is missing or damaged.");
  return placeScan(stored, tiles);
}

async function annotate(finish) {
  const studio = await openStudio();
  const scan = await openScan(readFine, finish.capture).catch(() => openScan(readSlit, finish.capture));
  const raster = await runInSlices(drawPicture(studio, { ...finish, scan })).finally(() => disposeTiles(scan.tiles));
  return encodePng(raster);
}

/** One at a time, since each holds tens of MB. There is one preview, so only the latest of those waiting is wanted. */
function annotateInTurn(finish) {
  latest = finish;
  const png = drawing.then(() => {
    if (finish !== latest) throw new Error("Another picture was asked for.");
    return annotate(finish);
  });
  drawing = png.then(
    () => {},
    () => {},
  );
  return png;
}

/** Resolves to `{ name, mimeType, bytes }`. `view` is "finishers", "whole", or "slit" for the bare slit image. */
export async function makePicture({ race, capture, results, view }) {
  const bytes = await (view === "slit"
    ? captureFiles.readBytes(capture.imagePath)
    : annotateInTurn({ race, capture, results, isWhole: view === "whole" }));
  return { name: `${fileStem(race.name, capture.createdAt)}${SUFFIXES[view]}.png`, mimeType: "image/png", bytes };
}
