import { headOf, trunkOf } from "../../support/race/figure.js";
import { colourDistance, readingError, scanRace, shownShare } from "../../support/race/judge.js";

const SMALL = { width: 360, height: 640, durationMs: 1000 };
const BLACK = [30, 30, 38];
const POST = [235, 235, 230];
/** The finish line goes on up the hedge as a white post. */
const BEFORE_A_HEDGE = { ...SMALL, hedge: [0.3, 0.87] };

describe.each([4, 7, 10])("at %d m/s", (metresPerS) => {
  test.each([490, 501, 512])(
    "black kit before a dark hedge is not swapped for the post, crossing at %d ms",
    (crossingMs) => {
      const entry = { size: 1.6, vest: BLACK, metresPerS, crossingMs };
      const {
        scan,
        athletes: [athlete],
      } = scanRace({ ...BEFORE_A_HEDGE, seed: crossingMs, athletes: [entry] });
      expect(shownShare(scan, athlete, trunkOf(athlete), [BLACK, athlete.skin])).toBeGreaterThan(0.85);
      const ahead = { ...athlete, crossingMs: crossingMs - (0.25 * 1000) / metresPerS - 6 };
      expect(shownShare(scan, ahead, trunkOf(athlete), [BLACK])).toBeLessThan(0.2);
      expect(colourDistance(scan.wordAt(100, Math.round(athlete.chestY * scan.height)), POST)).toBeLessThan(30);
    },
  );
});

test("a head as dark as the hedge stays on its shoulders", () => {
  const entry = { size: 1.6, skin: [42, 30, 30], metresPerS: 7, crossingMs: 510 };
  const {
    scan,
    athletes: [athlete],
  } = scanRace({ ...BEFORE_A_HEDGE, athletes: [entry] });
  expect(shownShare(scan, athlete, headOf(athlete), [athlete.skin])).toBeGreaterThan(0.9);
});

test("a vest of nearly the track's colour is whole on the painted line", () => {
  const entry = { size: 1.6, vest: [150, 62, 62], metresPerS: 7, crossingMs: 505 };
  const {
    scan,
    athletes: [athlete],
  } = scanRace({ ...SMALL, athletes: [entry] });
  expect(shownShare(scan, athlete, trunkOf(athlete), [athlete.vest, athlete.skin])).toBeGreaterThan(0.95);
});

test.each([
  ["upright", (x) => 0.05 * x],
  ["level", (x, y) => 0.04 * y],
])("lamps that flicker at 100 Hz in %s stripes draw hardly any track over the line", (_, readoutMs) => {
  const lightAt = (timeMs) => (x, y) => 1 + 0.15 * Math.sin(0.2 * Math.PI * (timeMs + readoutMs(x, y)));
  const { scan, athletes } = scanRace({ ...SMALL, lightAt, athletes: [{ size: 1.6, crossingMs: 510 }] });
  const isTrack = (word) => (word & 255) - ((word >> 8) & 255) > 40;
  const beforeArrival = Array.from({ length: 400 }, (_, line) => [300, 420, 560].map((y) => scan.wordAt(line, y)));
  expect(beforeArrival.flat().filter(isTrack).length).toBeLessThan(0.05 * 3 * 400);
  expect(readingError(scan, athletes[0])).toBeLessThanOrEqual(4);
});

test("a file of runners that never leaves the line is not taken for the background", () => {
  const file = Array.from({ length: 16 }, (_, n) => ({
    size: 2,
    lane: 1 + (n % 2),
    metresPerS: 4,
    crossingMs: 150 + 240 * n,
  }));
  const { scan, athletes } = scanRace({ ...SMALL, durationMs: 4000, athletes: file });
  for (const athlete of athletes) {
    expect(shownShare(scan, athlete, trunkOf(athlete), [athlete.vest, athlete.skin])).toBeGreaterThan(0.9);
  }
});
