import { pixelConverter } from "../colour.js";
import { NO_SPEED } from "./sheet.js";

/** The line is left as the plate shows it, free of noise, while it is within this part of the tolerance. */
const SAME_AS_PLATE = 0.6;
const SAME_LIGHT = 0.03;

const toByte = (level) => (level < 0 ? 0 : level > 255 ? 255 : level | 0);

/** The two pixel loops that draw one take. Each draws one grid row's pixels from a band's `data`, lit by `gain`. */
export function createPainter(sheet, { grid, background }, layout) {
  const { height, guide, yOffset, yStepX, yStepY, uOffset, cStepX, cStepY } = layout;
  const { rowPitch, pitch, toV, guideColumn } = grid;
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
    const unchanged = isSameLight ? SAME_AS_PLATE * scene.leastTolerance : -1;
    const top = row * rowPitch;
    const bottom = top + rowPitch < height ? top + rowPitch : height;
    const middle = top + (rowPitch >> 1);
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

  /** Draws on `line` whatever stands out in the band's column `x`, and notes its speed. */
  function drawLine(data, row, gain, x, line, speedPxPerS) {
    const scene = background[row];
    const plate = scene.plate.data;
    const tolerance = scene.tolerance[(x / pitch) | 0];
    const top = row * rowPitch;
    const bottom = top + rowPitch < height ? top + rowPitch : height;
    const middle = (top + (rowPitch >> 1)) & ~1;
    const stepY = yStepY;
    const width = lines;
    let luma = yOffset + x * yStepX + top * stepY;
    let chroma = uOffset + (x >> 1) * cStepX + (top >> 1) * cStepY;
    let at = top * width + origin + line * step;
    for (let y = top; y < bottom; y += 2) {
      const u = data[chroma];
      const v = data[chroma + toV];
      const du = u - 128 - (plate[chroma] - 128) * gain;
      const dv = v - 128 - (plate[chroma + toV] - 128) * gain;
      const slack = tolerance - (du < 0 ? -du : du) - (dv < 0 ? -dv : dv);
      const upper = data[luma];
      const lower = data[luma + stepY];
      const upperChange = upper - plate[luma] * gain;
      const lowerChange = lower - plate[luma + stepY] * gain;
      if (upperChange > slack || -upperChange > slack) {
        words[at] = toWord(upper, u, v);
        if (y === middle) speeds[row * width + line] = speedPxPerS || NO_SPEED;
      }
      if (lowerChange > slack || -lowerChange > slack) words[at + width] = toWord(lower, u, v);
      luma += 2 * stepY;
      chroma += cStepY;
      at += 2 * width;
    }
  }

  return { drawBackdrop, drawLine };
}
