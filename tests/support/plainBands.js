import { cutBand } from "../../src/scan/band.js";

/** The band of an upright grey frame whose brightness at each column is `lumaAt(x)`. */
export function greyBand({ timestampMs, lumaAt = () => 100, guideX = 0.5, fps = 30, width = 720, height = 4 }) {
  const luma = Uint8Array.from({ length: width * height }, (_, index) => lumaAt(index % width));
  const planes = [
    { bytes: luma, rowStride: width, pixelStride: 1 },
    { bytes: new Uint8Array((width * height) / 2).fill(128), rowStride: width, pixelStride: 2 },
  ];
  return cutBand({ timestampMs, width, height, rotation: 0, colour: "bt709-full", planes }, guideX, fps);
}
