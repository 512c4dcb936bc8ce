// The live strip: a small slit image of the last seconds, which scrolls as frames come.
import { convertColumn, createRaster } from "./colour.js";

const COLUMNS = 240;
const ROWS = 64;
const COLUMN_MS = 1000 / 60;

/** `advance(bands)` takes the bands from `nextMs()` on, and converts only the columns that they add to `raster`. */
export function createStrip(direction) {
  const raster = createRaster(COLUMNS, ROWS);
  const { words } = raster;
  const slotOf = (band) => Math.floor(band.timestampMs / COLUMN_MS);
  let newestSlot = 0;

  function scroll(count) {
    // Moving all rows as one run wraps each row's oldest columns into the next, where the new ones overwrite them.
    if (direction === "ltr") words.set(words.subarray(0, -count), count);
    else words.set(words.subarray(count));
  }

  function draw(band, age) {
    const every = Math.floor(band.height / ROWS);
    const thinned = { ...band, yStepY: band.yStepY * every, cStepY: band.cStepY * every };
    convertColumn(thinned, band.guide, 0, ROWS, words, direction === "ltr" ? age : COLUMNS - 1 - age, COLUMNS);
  }

  return {
    raster,
    nextMs: () => (newestSlot + 1) * COLUMN_MS,
    /** Returns whether the picture changed. */
    advance(bands) {
      const lastSlot = bands.length ? slotOf(bands[bands.length - 1]) : newestSlot;
      const count = Math.min(lastSlot - newestSlot, COLUMNS);
      if (count <= 0) return false;
      scroll(count);
      let index = 0;
      for (let age = count - 1; age >= 0; age--) {
        while (slotOf(bands[index]) < lastSlot - age) index++;
        draw(bands[index], age);
      }
      newestSlot = lastSlot;
      return true;
    },
  };
}
