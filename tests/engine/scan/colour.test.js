import fc from "fast-check";
import { convertColumn, createRaster } from "../../../src/scan/colour.js";

const WEIGHTS = { bt601: [0.299, 0.587, 0.114], bt709: [0.2126, 0.7152, 0.0722] };
const level = fc.integer({ min: 0, max: 255 });

test("any colour comes back from YUV, in either matrix and range", () => {
  fc.assert(
    fc.property(
      fc.tuple(level, level, level),
      fc.constantFrom("bt601", "bt709"),
      fc.boolean(),
      (rgb, matrix, isFull) => {
        const weights = WEIGHTS[matrix];
        const luma = rgb.reduce((sum, value, n) => sum + value * weights[n], 0);
        const chroma = (n) => 128 + ((rgb[n] - luma) / (2 - 2 * weights[n])) * (isFull ? 1 : 224 / 255);
        const data = Uint8ClampedArray.of(isFull ? luma : 16 + (luma * 219) / 255, chroma(2), chroma(0));
        const layout = { yOffset: 0, uOffset: 1, vOffset: 2, yStepX: 0, yStepY: 0, cStepX: 0, cStepY: 0 };
        const { words, pixels } = createRaster(1, 2);
        convertColumn({ ...layout, data, colour: `${matrix}-${isFull ? "full" : "video"}` }, 0, 0, 2, words, 0, 1);
        return [...rgb, 255].every((value, n) => Math.abs(pixels[n] - value) <= 2 && pixels[n] === pixels[n + 4]);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
