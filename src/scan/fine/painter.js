import { pixelConverter } from "../colour.js";
import { SURE } from "./outline.js";
import { NO_SPEED } from "./sheet.js";

/** Cameras put a chroma sample on the first of its two pixels or between them, and do not say which. */
const CHROMA_SITE = 0.25;
/** At an outline's edge, a pixel is kept if it differs from the background by this part of the tolerance. */
const EDGE_SHARE = 0.6;
const DOUBTFUL_EDGE_SHARE = 0.35;

/**
 * Returns the pixel loop: `paint(key, outline, row, speed, lineX, first, end)` draws lines `first` up to `end` of one grid
 * row with what passes the column `lineX` of a key at `speed`. Inside an outline every pixel is the camera's; at its
 * edge and beyond, only those that stand out from the plate.
 */
export function createPainter(sheet, { grid, background, keys }) {
  const { width, height, yStepX, yStepY, cStepX, cStepY, colour } = keys[0].band;
  const { rowPitch, pitch, toV, columns } = grid;
  const { lines, origin, step, speeds } = sheet;
  const { words } = sheet.raster;
  const toWord = pixelConverter(colour);

  return function paint({ band, gains }, cells, row, speed, lineX, first, end) {
    const { data, drop, chromaLead } = band;
    const { plate, plateGain, tolerance } = background[row];
    const empty = plate.data;
    const gain = gains[row] / plateGain;
    const top = Math.max(row * rowPitch, grid.top, (1 - drop) & ~1);
    const bottom = Math.min((row + 1) * rowPitch, grid.bottom, (height - drop) & ~1);
    const lumaTop = band.yOffset + top * yStepY;
    const chromaTop = band.uOffset + (top >> 1) * cStepY;
    const toPlateLuma = plate.yOffset - band.yOffset;
    const toPlateChroma = plate.uOffset - band.uOffset;
    const ageMs = sheet.startMs - band.timestampMs;
    const stepY = yStepY;
    const rowWords = lines;
    const middle = grid.ys[row];
    for (let line = first; line < end; line++) {
      // x falls between pixels, and is read between them: a walker takes 5 ms to cover one, and 10 for one of chroma.
      const x = lineX - speed * (ageMs + line);
      if (x < 0 || x > width - 1) continue;
      const column = x | 0;
      const cell = (x / pitch) | 0;
      const place = row * columns + cell;
      const isBody = cells[place] !== 0;
      const isInside =
        isBody &&
        cells[place - 1] !== 0 &&
        cells[place + 1] !== 0 &&
        cells[place - columns] !== 0 &&
        cells[place + columns] !== 0;
      const limit = tolerance[cell] * (!isBody ? 1 : cells[place] >= SURE ? EDGE_SHARE : DOUBTFUL_EDGE_SHARE);
      const lumaShare = x - column;
      const nextLuma = lumaShare > 0 ? yStepX : 0;
      const nearest = lumaShare < 0.5 ? 0 : nextLuma;
      const chromaX = x > CHROMA_SITE ? (x + chromaLead - CHROMA_SITE) / 2 : 0;
      const chromaColumn = chromaX | 0;
      const chromaShare = chromaX - chromaColumn;
      const nextChroma = 2 * chromaColumn + 2 < width ? cStepX : 0;
      const pixel = lumaShare < 0.5 ? column : column + 1;
      const ownChroma = (((pixel + chromaLead) >> 1) - chromaColumn) * cStepX;
      const plateChroma = (((pixel + plate.chromaLead) >> 1) - chromaColumn) * cStepX + toPlateChroma;
      let luma = lumaTop + column * yStepX;
      let chroma = chromaTop + chromaColumn * cStepX;
      let at = (top + drop) * rowWords + origin + line * step;
      for (let y = top; y < bottom; y += 2, chroma += cStepY) {
        let slack = -1;
        if (!isInside) {
          const du = data[chroma + ownChroma] - 128 - (empty[chroma + plateChroma] - 128) * gain;
          const dv = data[chroma + ownChroma + toV] - 128 - (empty[chroma + plateChroma + toV] - 128) * gain;
          slack = limit - (du < 0 ? -du : du) - (dv < 0 ? -dv : dv);
        }
        let blendedU = -1;
        let blendedV = -1;
        for (let half = 0; half < 2; half++, luma += stepY, at += rowWords) {
          if (slack >= 0) {
            const change = data[luma + nearest] - empty[luma + nearest + toPlateLuma] * gain;
            if (change <= slack && -change <= slack) continue;
          }
          if (blendedU < 0) {
            const u = data[chroma];
            const v = data[chroma + toV];
            blendedU = (u + (data[chroma + nextChroma] - u) * chromaShare + 0.5) | 0;
            blendedV = (v + (data[chroma + toV + nextChroma] - v) * chromaShare + 0.5) | 0;
          }
          const level = data[luma];
          words[at] = toWord((level + (data[luma + nextLuma] - level) * lumaShare + 0.5) | 0, blendedU, blendedV);
          if (y + half === middle) speeds[row * lines + line] = Math.round(speed * 1000) || NO_SPEED;
        }
      }
    }
  };
}
