import { pixelConverter, toByte } from "../colour.js";
import { NO_SPEED } from "./sheet.js";

/** The line is left as the plate shows it, free of noise, while it is within this difference of it. */
const SAME_AS_PLATE = 7;
const SAME_LIGHT = 0.03;

/** Cameras put a chroma sample on the first of its two pixels or between them, and do not say which. */
const CHROMA_SITE = 0.25;

/** The two pixel loops that draw one take. Each draws one grid row's pixels from a band's `data`, lit by `gain`. */
export function createPainter(sheet, { grid, background }, layout) {
  const { width, height, guide, yOffset, yStepX, yStepY, uOffset, cStepX, cStepY } = layout;
  const { rowPitch, pitch, toV, guideColumn, ys } = grid;
  const { lines, origin, step, speeds, streak } = sheet;
  const { words } = sheet.raster;
  const toWord = pixelConverter(layout.colour);

  /**
   * Holds the pixels under the guide over lines `from` to `to`. With `isMoving`, what stands out is left for
   * `drawLine` to place, and the empty track is put there instead.
   */
  function drawBackdrop(data, row, gain, from, to, isMoving) {
    const scene = background[row];
    const plate = scene.plate.data;
    const tolerance = scene.tolerance[guideColumn];
    const isSameLight = gain > 1 - SAME_LIGHT && gain < 1 + SAME_LIGHT;
    const unchanged = isSameLight ? SAME_AS_PLATE : -1;
    const top = row * rowPitch;
    const bottom = top + rowPitch < height ? top + rowPitch : height;
    const middle = ys[row];
    for (let y = top; y < bottom; y++) {
      const luma = yOffset + guide * yStepX + y * yStepY;
      const chroma = uOffset + (guide >> 1) * cStepX + (y >> 1) * cStepY;
      const emptyY = plate[luma] * gain;
      const emptyU = (plate[chroma] - 128) * gain + 128;
      const emptyV = (plate[chroma + toV] - 128) * gain + 128;
      const dy = data[luma] - emptyY;
      const du = data[chroma] - emptyU;
      const dv = data[chroma + toV] - emptyV;
      const difference = (dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv);
      if (difference <= unchanged) continue;
      if (difference <= tolerance || !isMoving) {
        streak(toWord(data[luma], data[chroma], data[chroma + toV]), y, from, to);
        if (y === middle && difference > tolerance) speeds.fill(NO_SPEED, row * lines + from, row * lines + to);
      } else if (!isSameLight) {
        streak(toWord(toByte(emptyY), toByte(emptyU), toByte(emptyV)), y, from, to);
      }
    }
  }

  /**
   * Draws on `line` whatever stands out at `x` in the band, and notes its speed. `x` falls between pixels, and is read
   * between them: a walker takes 5 ms to cover one, and twice that to cover one of chroma.
   */
  function drawLine(data, row, gain, x, line, speedPxPerS) {
    const scene = background[row];
    const plate = scene.plate.data;
    const column = x | 0;
    const tolerance = scene.tolerance[(column / pitch) | 0];
    const top = row * rowPitch;
    const bottom = top + rowPitch < height ? top + rowPitch : height;
    const middle = ys[row];
    const nextLuma = column + 1 < width ? yStepX : 0;
    const chromaX = x > CHROMA_SITE ? (x - CHROMA_SITE) / 2 : 0;
    const ownChroma = ((column + (x - column < 0.5 || nextLuma === 0 ? 0 : 1)) >> 1) * cStepX - (chromaX | 0) * cStepX;
    const nextChroma = 2 * (chromaX | 0) + 2 < width ? cStepX : 0;
    const lumaShare = x - column;
    const chromaShare = chromaX - (chromaX | 0);
    const nearest = lumaShare < 0.5 ? 0 : nextLuma;
    const stepY = yStepY;
    let luma = yOffset + column * yStepX + top * stepY;
    let chroma = uOffset + (chromaX | 0) * cStepX + (top >> 1) * cStepY;
    let at = top * lines + origin + line * step;
    for (let y = top; y < bottom; y += 2, chroma += cStepY) {
      const own = chroma + ownChroma;
      const du = data[own] - 128 - (plate[own] - 128) * gain;
      const dv = data[own + toV] - 128 - (plate[own + toV] - 128) * gain;
      const slack = tolerance - (du < 0 ? -du : du) - (dv < 0 ? -dv : dv);
      let blendedU = -1;
      let blendedV = -1;
      for (let half = 0; half < 2; half++, luma += stepY, at += lines) {
        const change = data[luma + nearest] - plate[luma + nearest] * gain;
        if (change <= slack && -change <= slack) continue;
        if (blendedU < 0) {
          const u = data[chroma];
          const v = data[chroma + toV];
          blendedU = (u + (data[chroma + nextChroma] - u) * chromaShare + 0.5) | 0;
          blendedV = (v + (data[chroma + toV + nextChroma] - v) * chromaShare + 0.5) | 0;
        }
        const level = data[luma];
        words[at] = toWord((level + (data[luma + nextLuma] - level) * lumaShare + 0.5) | 0, blendedU, blendedV);
        if (y + half === middle) speeds[row * lines + line] = speedPxPerS || NO_SPEED;
      }
    }
  }

  return { drawBackdrop, drawLine };
}
