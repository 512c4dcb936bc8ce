/** The `[y, u, v]` at a band's column and row, by the formula that band.js states. */
export function bandPixel(band, x, y) {
  const chroma = (x >> 1) * band.cStepX + (y >> 1) * band.cStepY;
  const luma = band.yOffset + x * band.yStepX + y * band.yStepY;
  return [luma, band.uOffset + chroma, band.vOffset + chroma].map((index) => band.data[index]);
}

/** A picture in which neighbouring pixels, and the frames of different `seed`, all differ. Chroma is 4:2:0. */
export const speckle = (seed) => (x, y) => [
  (x * 37 + y * 101 + seed * 59) & 255,
  ((x >> 1) * 83 + (y >> 1) * 29 + seed * 7) & 255,
  ((x >> 1) * 13 + (y >> 1) * 151 + seed * 3) & 255,
];

/** An upright I420 frame for `cutBand`, as replay makes them. */
export function uprightFrame({ width, height, pixelAt, timestampMs, colour }) {
  const plane = (part, scale) => {
    const rowStride = width / scale;
    const level = (_, index) => pixelAt((index % rowStride) * scale, Math.floor(index / rowStride) * scale)[part];
    return { bytes: Uint8Array.from({ length: (rowStride * height) / scale }, level), rowStride, pixelStride: 1 };
  };
  return { timestampMs, width, height, rotation: 0, colour, planes: [plane(0, 1), plane(1, 2), plane(2, 2)] };
}
