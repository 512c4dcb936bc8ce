import { clamp } from "../../utils/clamp.js";

const ROWS = 160;
const COLUMNS = 64;

/** Speed is measured for each strip of this many grid rows. */
export const STRIP_ROWS = 2;

/** The distance in pixels between the grid's rows. Even, so that a cell never shares its chroma with another. */
const rowPitchFor = (height) => 2 * Math.max(1, Math.round(height / ROWS / 2));

/** The pixel row, always even, that stands for a grid row. */
const middleOfRow = (row, rowPitch, height) => Math.min((row + 0.5) * rowPitch, height - 1) & ~1;

/**
 * The sparse grid on which motion is measured, for bands from `holdStill`. Each cell is read at one pixel:
 * `data[yOffset + lumaRows[row] + lumaColumns[column]]`, its U likewise from `uOffset` and the chroma tables, and its V
 * `toV` further on. All of the bands have the pixel rows from `top` up to `bottom`.
 */
export function createGrid(bands) {
  const [band] = bands;
  const top = Math.max(...bands.map((each) => each.top));
  const bottom = Math.min(...bands.map((each) => each.bottom));
  const rowPitch = rowPitchFor(band.height);
  const pitch = Math.max(2, Math.ceil(band.width / COLUMNS));
  const rows = Math.ceil(band.height / rowPitch);
  const columns = Math.ceil(band.width / pitch);
  const ys = Array.from({ length: rows }, (_, row) => clamp(middleOfRow(row, rowPitch, band.height), top, bottom - 2));
  const xs = Array.from({ length: columns }, (_, column) => Math.min(column * pitch + (pitch >> 1), band.width - 1));
  return {
    rows,
    columns,
    rowPitch,
    pitch,
    top,
    bottom,
    ys,
    strips: Math.ceil(rows / STRIP_ROWS),
    lumaRows: ys.map((y) => y * band.yStepY),
    lumaColumns: xs.map((x) => x * band.yStepX),
    chromaRows: ys.map((y) => (y >> 1) * band.cStepY),
    chromaColumns: xs.map((x) => (x >> 1) * band.cStepX),
    toV: band.vOffset - band.uOffset,
  };
}

/** The grid column that a band's line runs through. */
export const lineColumnOf = ({ pitch }, { guide }) => Math.floor(guide / pitch);
