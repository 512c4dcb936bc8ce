// Makes the PNG that Save image and Share send out.
import pLimit from "p-limit";
import { readFine, readSlit } from "../../capture/readCapture.js";
import { placeScan } from "../../media/draw/placeScan.js";
import { disposeTiles } from "../../media/draw/tiles.js";
import { drawPicture } from "../../media/picture/drawPicture.js";
import { fileStem } from "../../media/picture/fileName.js";
import { runInSlices } from "../../utils/slices.js";

const SUFFIXES = { finishers: "", whole: "_whole", slit: "_slit" };

export function createPictureMaker({ decodeScan, encodePng, openStudio }, captureFiles) {
  const inTurn = pLimit(1);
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
    return inTurn(() => {
      if (finish !== latest) throw new Error("Another picture was asked for.");
      return annotate(finish);
    });
  }

  /** Resolves to `{ name, mimeType, bytes }`. `view` is "finishers", "whole", or "slit" for the bare slit image. */
  async function makePicture({ race, capture, results, view }) {
    const bytes = await (view === "slit"
      ? captureFiles.readBytes(capture.imagePath)
      : annotateInTurn({ race, capture, results, isWhole: view === "whole" }));
    return { name: `${fileStem(race.name, capture.createdAt)}${SUFFIXES[view]}.png`, mimeType: "image/png", bytes };
  }

  return makePicture;
}
