// Makes the PNGs that Save image and Share send out.
import pLimit from "p-limit";
import { drawRacePicture } from "../../capture/racePicture.js";
import { fileStem } from "../../media/picture/fileName.js";

const SUFFIXES = { finishers: "", whole: "_whole", slit: "_slit" };

export const inTimeOrder = (captures) => [...captures].sort((a, b) => a.windowStartMs - b.windowStartMs);

export function createPictureMaker({ decodeScan, encodePng, openStudio }, { files, capturesOfRace }) {
  /** One at a time, since each holds tens of MB. */
  const inTurn = pLimit(1);
  let previewed;

  async function annotate({ race, view, pageIndex }, captures) {
    const request = { race, captures, isWhole: view === "whole", pageIndex };
    const { pageCount, captureIds, ...raster } = await drawRacePicture(
      await openStudio(),
      { files, decodeScan },
      request,
    );
    return { bytes: await encodePng(raster), pageCount, captureIds };
  }

  async function readBare({ pageIndex }, captures) {
    const { id, imagePath } = captures[Math.min(pageIndex, captures.length - 1)];
    return { bytes: await files.readBytes(imagePath), pageCount: captures.length, captureIds: [id] };
  }

  async function make(request) {
    const { race, view } = request;
    const captures = inTimeOrder(capturesOfRace(race.id));
    const page = await (view === "slit" ? readBare : annotate)(request, captures);
    const pageIndex = Math.min(request.pageIndex, page.pageCount - 1);
    const number = page.pageCount > 1 ? `_${String(pageIndex + 1).padStart(String(page.pageCount).length, "0")}` : "";
    const name = `${fileStem(race.name, captures[0].createdAt)}${SUFFIXES[view]}${number}.png`;
    return { ...page, name, mimeType: "image/png", request: { ...request, pageIndex } };
  }

  return {
    /**
     * `request` is `{ race, view, pageIndex }`. `view` is "finishers", "whole", or "slit" for the bare slit images, of
     * which each capture is a page. Resolves to `{ name, mimeType, bytes, pageCount, captureIds, request }`.
     */
    makePicture: (request) => inTurn(make, request),

    /** The same, but there is one preview, so only the latest of those that wait is made. */
    previewPicture(request) {
      previewed = request;
      return inTurn(() => (request === previewed ? make(request) : Promise.reject(new Error("Another is wanted."))));
    },
  };
}
