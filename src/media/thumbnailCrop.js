import { clamp } from "../utils/clamp.js";

export const THUMBNAIL_SIZE = { width: 360, height: 360 };

/** The part of a capture that stands for it in the gallery: the first finishers in natural proportions, if known. */
export function thumbnailCrop(capture, fine) {
  const height = capture.imageHeightPx;
  if (!capture.finePath || fine.suggestions.length === 0) {
    return { path: capture.imagePath, crop: { originX: 0, originY: 0, width: capture.imageWidthPx, height } };
  }
  const columns = fine.times.length;
  const width = Math.min(Math.round((height / fine.speedPxPerS) * 1000), columns);
  const sure = fine.suggestions.filter(({ isSure }) => isSure);
  const firstMs = Math.min(...(sure.length > 0 ? sure : fine.suggestions).map(({ epochMs }) => epochMs));
  const from = Math.round(clamp(firstMs - fine.times[0] - width / 4, 0, columns - width));
  const originX = fine.direction === "ltr" ? columns - width - from : from;
  return { path: capture.finePath, crop: { originX, originY: 0, width, height } };
}
