import { convertColumn, createRaster } from "../colour.js";
import { middleOfRow, rowPitchFor } from "./grid.js";

/** In `speeds`: something stands out here, at a speed that is unknown or nil. */
export const NO_SPEED = 1;

/**
 * The picture being drawn, addressed by line: line n shows the instant `startMs + n`, and its pixel in row y is
 * `raster.words[y * lines + origin + n * step]`. For each grid row and line, `speeds` holds 0 for background and
 * otherwise the speed in px per second of what is drawn there.
 */
export function createSheet(bands, direction) {
  const { height, timestampMs: startMs } = bands[0];
  const lines = Math.floor(bands[bands.length - 1].timestampMs - startMs) + 1;
  const raster = createRaster(lines, height);
  const { words } = raster;
  const isMirrored = direction === "ltr";
  const [origin, step] = isMirrored ? [lines - 1, -1] : [0, 1];
  const rowPitch = rowPitchFor(height);
  const rows = Math.ceil(height / rowPitch);
  const rowStarts = Array.from({ length: rows }, (_, row) => middleOfRow(row, rowPitch, height) * lines + origin);
  return {
    raster,
    startMs,
    lines,
    rows,
    rowPitch,
    origin,
    step,
    speeds: new Int16Array(rows * lines),
    /** The RGBA word at the place of an entry of `speeds`. */
    colourAt: (row, line) => words[rowStarts[row] + line * step],
    /** The first line at or after an instant. */
    lineAt: (timeMs) => Math.min(Math.max(Math.ceil(timeMs - startMs), 0), lines),
    /** Paints row `y` from line `from` up to line `to`. */
    streak: isMirrored
      ? (word, y, from, to) => words.fill(word, (y + 1) * lines - to, (y + 1) * lines - from)
      : (word, y, from, to) => words.fill(word, y * lines + from, y * lines + to),
  };
}

/** Holds the pixels under the guide from line `from` up to line `to`. */
export function holdSlit({ streak }, band, from, to) {
  const words = new Int32Array(band.height);
  convertColumn(band, band.guide, 0, band.height, words, 0, 1);
  for (let y = 0; y < band.height; y++) streak(words[y], y, from, to);
}
