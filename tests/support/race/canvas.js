// Draws straight into bands, through their strides.
import { cutBand } from "../../../src/scan/band.js";

/** Planes as each camera hands them over: `[rotation, chroma planes, chroma pixel stride, row padding]`. */
const LAYOUTS = { upright: [0, 2, 1, 0], ios: [90, 1, 2, 0], android: [270, 2, 2, 64] };

export function blankBand({ width, height, layout, fps }, guideX) {
  const [rotation, chromaPlanes, pixelStride, padding] = LAYOUTS[layout];
  const [across, down] = rotation ? [height, width] : [width, height];
  const plane = (rowBytes, rows, stride) => ({
    bytes: new Uint8Array((rowBytes + padding) * rows),
    rowStride: rowBytes + padding,
    pixelStride: stride,
  });
  const chroma = Array.from({ length: chromaPlanes }, () => plane((across / 2) * pixelStride, down / 2, pixelStride));
  const planes = [plane(across, down, 1), ...chroma];
  return cutBand({ width: across, height: down, rotation, colour: "bt601-full", planes }, guideX, fps);
}

export function toYuv([red, green, blue]) {
  const y = 0.299 * red + 0.587 * green + 0.114 * blue;
  return [y, 128 + (blue - y) / 1.772, 128 + (red - y) / 1.402];
}

/** Calls `change(yuv, x, y)`, with x in frame columns, to rewrite each pixel's `[Y, U, V]` in place. */
export function repaint(band, change) {
  const data = new Uint8ClampedArray(band.data.buffer);
  const toV = band.vOffset - band.uOffset;
  const yuv = [0, 0, 0];
  for (let y = band.height - 1; y >= 0; y--) {
    for (let x = band.width - 1; x >= 0; x--) {
      const luma = band.yOffset + x * band.yStepX + y * band.yStepY;
      const chroma = band.uOffset + (x >> 1) * band.cStepX + (y >> 1) * band.cStepY;
      yuv[0] = data[luma];
      yuv[1] = data[chroma];
      yuv[2] = data[chroma + toV];
      change(yuv, band.left + x, y);
      data[luma] = yuv[0];
      if ((x | y) & 1) continue;
      data[chroma] = yuv[1];
      data[chroma + toV] = yuv[2];
    }
  }
}

/** Draws a rod with round ends between two points in frame pixels. Its sides fade over `blurPx`. */
export function drawRod(band, [x0, y0], [x1, y1], radius, [luma, u, v], blurPx) {
  const { data, left, width } = band;
  const { abs, ceil, floor, max, min, sqrt } = Math;
  const margin = radius + blurPx;
  if (max(x0, x1) + margin < left || min(x0, x1) - margin > left + width) return;
  const length = sqrt((x1 - x0) ** 2 + (y1 - y0) ** 2) || 1;
  const rise = y1 - y0 || 1e-6;
  const toV = band.vOffset - band.uOffset;
  for (let y = max(ceil(min(y0, y1) - radius), 0); y <= min(max(y0, y1) + radius, band.height - 1); y++) {
    // The row's ends lie on the two discs, of the many along the rod, that reach farthest left and right.
    const [from, to] = [-1, 1].map((side) => {
      const along = min(max((y - y0 + (side * radius * (x1 - x0) * rise) / abs(rise) / length) / rise, 0), 1);
      return x0 + along * (x1 - x0) - left + side * sqrt(max(radius ** 2 - (y - y0 - along * rise) ** 2, 0));
    });
    for (let x = max(floor(from - blurPx), 0); x <= min(to + blurPx, width - 1); x++) {
      const cover = min(x - from, to - x, blurPx / 2) / blurPx + 0.5;
      if (cover <= 0) continue;
      const at = band.yOffset + x * band.yStepX + y * band.yStepY;
      data[at] += (luma - data[at]) * cover + 0.5;
      if ((x | y) & 1) continue;
      const chroma = band.uOffset + (x >> 1) * band.cStepX + (y >> 1) * band.cStepY;
      data[chroma] += (u - data[chroma]) * cover + 0.5;
      data[chroma + toV] += (v - data[chroma + toV]) * cover + 0.5;
    }
  }
}
