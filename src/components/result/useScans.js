import { useMemo } from "react";
import { readFine, readSlit, readVideoTimes } from "../../capture/readCapture.js";
import { decodeScan } from "../../device/decodeScan";
import { placeScan } from "../../media/draw/placeScan.js";
import { disposeTiles } from "../../media/draw/tiles.js";
import { readingAt } from "../../media/viewer/reading.js";
import { useApp } from "../common/appContext";
import { useLoaded } from "../common/useLoaded";
import { afterDrawing } from "./afterDrawing";

async function open(captureFiles, read, capture) {
  const { png, ...stored } = await read(captureFiles, capture);
  const tiles = await decodeScan(png, { steps: stored.times.length, stepPx: stored.stepPx });
  if (!tiles) throw new Error("The picture is damaged.");
  return { stored, tiles };
}

const close = ({ tiles }) => afterDrawing(disposeTiles, tiles);

/**
 * A capture's `slit` and `fine` scans on one axis, its `suggestions` as readings of the fine scan, and its
 * `videoTimes`. Each is null until it has loaded, and `damaged` says which never will.
 */
export function useScans(capture) {
  const captureFiles = useApp().captures.files;
  const keyOf = (path) => path && `${path} ${capture.shiftMs}`;
  const slit = useLoaded(keyOf(capture.imagePath), () => open(captureFiles, readSlit, capture), close);
  const fine = useLoaded(keyOf(capture.finePath), () => open(captureFiles, readFine, capture), close);
  const video = useLoaded(keyOf(capture.videoPath), () => readVideoTimes(captureFiles, capture));
  const direction = capture.fineDirection ?? capture.direction;

  const scans = useMemo(() => {
    const place = (opened) => opened && placeScan(opened.stored, opened.tiles, direction);
    const found = fine.value?.stored;
    return {
      slit: place(slit.value),
      fine: place(fine.value),
      suggestions: found?.suggestions.map((point) => readingAt(found, point)) ?? [],
    };
  }, [slit, fine, direction]);

  const damaged = { slit: slit.hasFailed, fine: fine.hasFailed, video: video.hasFailed };
  return { ...scans, videoTimes: video.value, damaged };
}
