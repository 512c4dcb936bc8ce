// A small grey scene in which leaning, striped figures cross the middle, seen by a camera and by its video.
import { cutBand } from "../../src/scan/band.js";

export const SCENE = { width: 90, height: 160 };

/** `lumaAt(x, y, timeMs)` for figures whose fronts reach the middle at `crossingsMs`. `speed` is in frame widths a second. */
export const crossingScene =
  (crossingsMs, speed = 2.5) =>
  (x, y, timeMs) => {
    for (let lane = 0; lane < crossingsMs.length; lane++) {
      const down = y - 20 - (lane % 3) * 35;
      if (down < 0 || down > 50) continue;
      const behind = SCENE.width * (0.5 + (speed * (timeMs - crossingsMs[lane])) / 1000) - x - down / 6;
      if (behind > 0 && behind < 14) return 170 + 60 * Math.sin(behind * 0.6 + down * 0.2 + lane);
    }
    return 50 + ((x * 7 + y * 3) % 40);
  };

/** The band of a frame with brightness `lumaAt(x, y)`, at the middle. */
export function bandOf(lumaAt, timestampMs, fps) {
  const { width, height } = SCENE;
  const planes = [
    { bytes: new Uint8Array(width * height), rowStride: width, pixelStride: 1 },
    { bytes: new Uint8Array((width * height) / 2), rowStride: width, pixelStride: 2 },
  ];
  const band = cutBand({ timestampMs, width, height, rotation: 0, colour: "bt709-full", planes }, 0.5, fps);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < band.width; x++) band.data[band.yOffset + x + y * band.yStepY] = lumaAt(band.left + x, y);
  }
  return band;
}

/** A frame as a decoder gives it, with a paler tone curve. */
export function pictureOf(lumaAt) {
  const pixels = new Uint8Array(SCENE.width * SCENE.height * 4);
  for (let at = 0; at < pixels.length / 4; at++) {
    pixels[at * 4 + 1] = 240 * (lumaAt(at % SCENE.width, Math.floor(at / SCENE.width)) / 255) ** 0.85;
  }
  return { ...SCENE, pixels };
}
