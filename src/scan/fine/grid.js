const ROWS = 160;
const COLUMNS = 64;

/** Speed is measured for each strip of this many grid rows. */
export const STRIP_ROWS = 2;

/** The distance in pixels between the grid's rows. Even, so that a cell never shares its chroma with another. */
export const rowPitchFor = (height) => 2 * Math.max(1, Math.round(height / ROWS / 2));

/** The pixel row, always even, that stands for a grid row. */
export const middleOfRow = (row, rowPitch, height) => Math.min((row + 0.5) * rowPitch, height - 1) & ~1;

/**
 * The sparse grid on which motion is measured. Each cell is read at one pixel: `data[lumaRows[row] + lumaColumns[column]]`,
 * its U likewise from the chroma tables, and its V `toV` further on.
 */
export function createGrid(band) {
  const rowPitch = rowPitchFor(band.height);
  const pitch = Math.max(2, Math.ceil(band.width / COLUMNS));
  const rows = Math.ceil(band.height / rowPitch);
  const columns = Math.ceil(band.width / pitch);
  const ys = Array.from({ length: rows }, (_, row) => middleOfRow(row, rowPitch, band.height));
  const xs = Array.from({ length: columns }, (_, column) => Math.min(column * pitch + (pitch >> 1), band.width - 1));
  return {
    rows,
    columns,
    rowPitch,
    pitch,
    ys,
    strips: Math.ceil(rows / STRIP_ROWS),
    guideColumn: Math.floor(band.guide / pitch),
    lumaRows: ys.map((y) => band.yOffset + y * band.yStepY),
    lumaColumns: xs.map((x) => x * band.yStepX),
    chromaRows: ys.map((y) => band.uOffset + (y >> 1) * band.cStepY),
    chromaColumns: xs.map((x) => (x >> 1) * band.cStepX),
    toV: band.vOffset - band.uOffset,
  };
}
