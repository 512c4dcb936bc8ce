// Small bands of a finish line, drawn by a function, for long runs that must be quick.
import { bandWidthFor } from "../../src/scan/band.js";

/** The band of a grey frame with brightness `lumaAt(x, y, timeMs)`, where x counts from the guide. */
export function lineBand(lumaAt, timestampMs, { frameWidth = 72, height = 32, fps = 30, guideX = 0.5 } = {}) {
  const width = bandWidthFor(fps, frameWidth);
  const data = new Uint8ClampedArray(width * height * 1.5).fill(128);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data[y * width + x] = lumaAt(x - width / 2, y, timestampMs);
  }
  const planes = { yOffset: 0, yStepX: 1, yStepY: width, uOffset: width * height, cStepX: 2, cStepY: width };
  const place = { width, height, frameWidth, guide: width / 2, left: Math.floor(guideX * frameWidth) - width / 2 };
  const bytes = new Uint8Array(data.buffer);
  return { timestampMs, data: bytes, colour: "bt709-full", vOffset: planes.uOffset + 1, ...planes, ...place };
}

export const filmLine = (lumaAt, durationMs, options = {}) =>
  Array.from({ length: Math.round((durationMs * (options.fps ?? 30)) / 1000) }, (_, frame) =>
    lineBand(lumaAt, (frame * 1000) / (options.fps ?? 30), options),
  );

export const emptyLine = (x, y) => 70 + (((x + 100) * 7 + y * 3) % 20);

/** Blocks whose fronts reach the guide at `crossingsMs`, and that take 120 ms to pass it. */
export const runnersAt =
  (crossingsMs, behind = emptyLine) =>
  (x, y, timeMs) => {
    const isCovering = (ms, lane) => {
      const [down, back] = [y - 2 - (lane % 3) * 10, (timeMs - ms) / 10 - x];
      return down >= 0 && down < 8 && back >= 0 && back < 12;
    };
    return crossingsMs.some(isCovering) ? 200 : behind(x, y, timeMs);
  };
