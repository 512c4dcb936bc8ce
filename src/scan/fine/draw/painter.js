import { clamp } from "../../../utils/clamp.js";
import { pixelConverter } from "../../colour.js";
import { SURE } from "./outline.js";

/** Cameras put a chroma sample on the first of its two pixels or between them, and do not say which. */
const CHROMA_SITE = 0.25;
/** At an outline's edge, a pixel is kept even if it falls this far short of the tolerance. */
const EDGE_SHORTFALL = 7;
const DOUBTFUL_SHORTFALL = 11;

/**
 * Returns the pixel loop. It draws lines `first` up to `end` of one grid row from a band at or near a key, with the
 * `part` of that key that passes the line at `speed`, sinking at `fallSpeed`. Inside the outline `cells` every pixel is
 * the camera's; at its edge and beyond, only those that stand out.
 */
export function createPainter(sheet, { grid, background, keys }) {
  const converter = pixelConverter(keys[0].band.colour);

  return function paint(band, { key, cells }, row, part, speed, fallSpeed, first, end) {
    const { rowPitch, pitch, toV, columns } = grid;
    const { lines, origin, step } = sheet;
    const { words } = sheet.raster;
    const { data, drop, chromaLead, width, yStepX, yStepY, cStepX, cStepY } = band;
    const { plate, plateGain, plateColumnGains, tolerance, leastTolerance } = background[row];
    const toWord = converter;
    const empty = plate.data;
    const rowGain = key.gains[row] / plateGain;
    // The top of a head or the sole of a foot lies anywhere short of the next grid row.
    const beyond = (rowPitch >> 1) & ~1;
    const top = Math.max(row * rowPitch - (part.above?.fall === part.fall ? 0 : beyond), grid.top, (1 - drop) & ~1);
    const bottom = Math.min(
      (row + 1) * rowPitch + (part.below?.fall === part.fall ? 0 : beyond),
      grid.bottom,
      (band.height - drop) & ~1,
    );
    const middle = clamp(grid.ys[row], top, bottom);
    const { yOffset, uOffset } = band;
    const toPlateLuma = plate.yOffset - yOffset;
    const toPlateChroma = plate.uOffset - uOffset;
    const plateLead = plate.chromaLead;
    const startX = band.guide - 0.5 - speed * (sheet.startMs - band.timestampMs);
    const toKey = key.band.guide - band.guide + speed * (key.band.timestampMs - band.timestampMs);
    for (let line = first; line < end; line++) {
      // x falls between pixels, and is read between them: a walker takes 5 ms to cover one, and 10 for one of chroma.
      const x = startX - speed * line;
      if (x < 0 || x > width - 1) continue;
      const column = x | 0;
      const lumaShare = x - column;
      const nextLuma = lumaShare > 0 ? yStepX : 0;
      const chromaX = x > CHROMA_SITE ? (x + chromaLead - CHROMA_SITE) / 2 : 0;
      const chromaColumn = chromaX | 0;
      const chromaShare = chromaX - chromaColumn;
      const nextChroma = 2 * chromaColumn + 2 < width ? cStepX : 0;
      const place = row * columns + (((x + toKey) / pitch) | 0);
      const own = cells[place];
      const isInside = own && cells[place - 1] && cells[place + 1] && cells[place - columns] && cells[place + columns];
      // Away from this row's outline, only the half of the row that faces another row's can hold anything.
      const isApart = !own && !cells[place - 1] && !cells[place + 1];
      const upperY = isApart && !cells[place - columns] ? middle : top;
      const lowerY = isApart && !cells[place + columns] ? middle : bottom;
      let limit, gain, nearest, ownChroma, plateChroma;
      if (!isInside) {
        const pixel = lumaShare < 0.5 ? column : column + 1;
        const cell = (x / pitch) | 0;
        gain = (rowGain * key.columnGains[cell]) / plateColumnGains[cell];
        limit = own === 0 ? tolerance[cell] : leastTolerance - (own >= SURE ? EDGE_SHORTFALL : DOUBTFUL_SHORTFALL);
        nearest = (pixel - column) * yStepX;
        ownChroma = (((pixel + chromaLead) >> 1) - chromaColumn) * cStepX;
        plateChroma = (((pixel + plateLead) >> 1) - chromaColumn) * cStepX + toPlateChroma;
      }
      let luma = yOffset + upperY * yStepY + column * yStepX;
      let chroma = uOffset + (upperY >> 1) * cStepY + chromaColumn * cStepX;
      const fallen = fallSpeed === 0 ? 0 : Math.round(fallSpeed * (sheet.startMs + line - band.timestampMs));
      let at = (upperY + drop + fallen) * lines + origin + line * step;
      for (let y = upperY; y < lowerY; y += 2, chroma += cStepY, luma += 2 * yStepY, at += 2 * lines) {
        const lowerLuma = luma + yStepY;
        let hasUpper = true;
        let hasLower = true;
        if (!isInside) {
          const du = data[chroma + ownChroma] - 128 - (empty[chroma + plateChroma] - 128) * gain;
          const dv = data[chroma + ownChroma + toV] - 128 - (empty[chroma + plateChroma + toV] - 128) * gain;
          const slack = limit - (du < 0 ? -du : du) - (dv < 0 ? -dv : dv);
          if (slack >= 0) {
            const upper = data[luma + nearest] - empty[luma + nearest + toPlateLuma] * gain;
            const lower = data[lowerLuma + nearest] - empty[lowerLuma + nearest + toPlateLuma] * gain;
            hasUpper = upper > slack || -upper > slack;
            hasLower = lower > slack || -lower > slack;
            if (!hasUpper && !hasLower) continue;
          }
        }
        const leftU = data[chroma];
        const leftV = data[chroma + toV];
        const u = (leftU + (data[chroma + nextChroma] - leftU) * chromaShare + 0.5) | 0;
        const v = (leftV + (data[chroma + toV + nextChroma] - leftV) * chromaShare + 0.5) | 0;
        if (hasUpper) {
          const level = data[luma];
          words[at] = toWord((level + (data[luma + nextLuma] - level) * lumaShare + 0.5) | 0, u, v);
        }
        if (hasLower) {
          const level = data[lowerLuma];
          words[at + lines] = toWord((level + (data[lowerLuma + nextLuma] - level) * lumaShare + 0.5) | 0, u, v);
        }
      }
    }
  };
}
