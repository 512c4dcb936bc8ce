import { createStrip } from "../../../src/scan/strip.js";
import { greyBand } from "../../support/plainBands.js";

/** Five seconds in which the line is bright from 3 s to 3.5 s. */
const bandsAt = (fps) =>
  Array.from({ length: 5 * fps }, (_, n) => {
    const lumaAt = () => (n >= 3 * fps && n < 3.5 * fps ? 250 : 10);
    return greyBand({ timestampMs: 1e6 + 1 + (n * 1000) / fps, lumaAt, width: 16, height: 128 });
  });

function draw(bands, direction, everyBands) {
  const strip = createStrip(direction);
  for (let end = everyBands; end <= bands.length; end += everyBands) {
    strip.advance(bands.slice(0, end).filter((band) => band.timestampMs >= strip.nextMs()));
  }
  return strip.raster;
}

test.each([
  [30, "ltr"],
  [240, "rtl"],
])("at %i fps, %s, what crossed 1.5 to 2 s ago lies that far from the newest edge, on every row", (fps, direction) => {
  const { width, height, pixels } = draw(bandsAt(fps), direction, fps / 10);
  for (const y of [0, 31, height - 1]) {
    const row = Array.from({ length: width }, (_, x) => pixels[4 * (y * width + x)]);
    if (direction === "rtl") row.reverse();
    expect(Math.abs(row.indexOf(250) - width * 0.375)).toBeLessThanOrEqual(2);
    expect(Math.abs(row.lastIndexOf(250) - width * 0.5)).toBeLessThanOrEqual(2);
    expect(row.filter((level) => level !== 10 && level !== 250)).toEqual([]);
  }
});

test("drawn bit by bit it equals the strip drawn at once, and with nothing new it is left alone", () => {
  const bands = bandsAt(60);
  expect(draw(bands, "ltr", 5).words.join()).toBe(draw(bands, "ltr", bands.length).words.join());
  expect(createStrip("ltr").advance([])).toBe(false);
});
