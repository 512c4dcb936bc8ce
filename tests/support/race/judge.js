import { buildFineScan } from "../../../src/scan/fine/index.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";
import { chestOf } from "./figure.js";
import { filmRace } from "./film.js";

const VEST_LIKENESS = 110;

/** A raster with its times as `{ height, times, wordAt(line, y) }`, whichever way it is laid out. */
export function asScan({ raster: { words, width, height }, times, direction }) {
  return { height, times, wordAt: (line, y) => words[y * width + (direction === "ltr" ? width - 1 - line : line)] };
}

export const colourDistance = (word, [red, green, blue]) =>
  Math.abs((word & 255) - red) + Math.abs(((word >> 8) & 255) - green) + Math.abs(((word >> 16) & 255) - blue);

/** Reads a time as a judge would: that of the first line that shows the vest at chest height. Infinity if none does. */
export function readTime({ height, times, wordAt }, { vest, chestY, pxPerM }) {
  const chest = Math.round(chestY * height);
  const reach = Math.round(0.1 * pxPerM);
  for (let line = 0; line < times.length; line++) {
    let hits = 0;
    for (let y = chest - reach; y <= chest + reach; y++)
      if (colourDistance(wordAt(line, y), vest) < VEST_LIKENESS) hits++;
    if (hits >= 3) return times[line];
  }
  return Infinity;
}

export const readingError = (scan, athlete) => Math.abs(readTime(scan, athlete) - athlete.crossingMs);

export const isWithin = (stretches, timeMs) => stretches.some(({ fromMs, toMs }) => fromMs <= timeMs && timeMs <= toMs);

/** The share of an athlete's trunk or head, given as its rod from figure.js, that the scan shows in `colours`. */
export function shownShare({ height, wordAt, times }, athlete, [from, to, radius], colours) {
  const { crossingMs, speedPxPerS, pxPerM, groundY, stridesPerS, swing } = athlete;
  const seen = [];
  for (let along = 0; along <= 1; along += 0.05) {
    for (let across = -0.6; across <= 0.6; across += 0.1) {
      const [x, y] = [0, 1].map((axis) => from[axis] + along * (to[axis] - from[axis]));
      const seconds = ((chestOf(athlete)[0] - x - across * radius) * pxPerM) / speedPxPerS;
      const bob = 0.03 * swing * Math.sin(2 * (athlete.phase + 2 * Math.PI * stridesPerS * seconds));
      const row = Math.min(Math.round(groundY + (bob - y) * pxPerM), height - 1);
      const word = wordAt(Math.round(crossingMs + 1000 * seconds - times[0]), row);
      seen.push(colours.some((colour) => colourDistance(word, colour) < VEST_LIKENESS));
    }
  }
  return seen.filter(Boolean).length / seen.length;
}

/** The suggestion, if any, that is within 10 ms of an athlete's crossing and at the height of the torso. */
export const suggestionFor = (suggestions, { crossingMs, chestY }) =>
  suggestions.find(({ epochMs, y }) => Math.abs(epochMs - crossingMs) <= 10 && Math.abs(y - chestY) <= 0.06);

/** Films a race and builds its fine scan, with the direction set to left to right whichever way it is run. */
export function scanRace(options) {
  const { bands, athletes } = filmRace(options);
  const fine = runAtOnce(buildFineScan(bands, { direction: "ltr" }));
  return { bands, athletes, fine, scan: asScan(fine) };
}
