import fc from "fast-check";
import { aimsOf } from "../../../src/scan/ground/aim.js";
import { createKnockDetector } from "../../../src/scan/ground/knock.js";
import { buildSlit } from "../../../src/scan/slit.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";
import { filmRace } from "../../support/race/film.js";
import { bumpAt, packOfTwenty, panFrom, shaking } from "../../support/race/heats.js";
import { asScan, isWithin, readingError, scanRace } from "../../support/race/judge.js";

const SMALL = { width: 360, height: 640 };
const PAIR = [
  { lane: 1, size: 1.5, crossingMs: 410 },
  { lane: 4, size: 1.5, crossingMs: 1505 },
];
const RACE = { ...SMALL, durationMs: 2000, athletes: PAIR };
const ringing = (timeMs) => (timeMs < 900 ? 0 : 1 - Math.exp((900 - timeMs) / 150) * Math.cos((timeMs - 900) / 30));

test.each(
  Object.entries({
    "a bump": { moveAt: bumpAt(900, [13, 3]) },
    "a bump the other way, in Android's layout": { moveAt: bumpAt(900, [-20, -5]), layout: "android", roughness: 20 },
    "a small bump, in iOS's layout at 120 fps": { moveAt: bumpAt(900, [5, 0]), layout: "ios", fps: 120 },
    "a bump that rings": { moveAt: (timeMs) => [12 * ringing(timeMs), 2 * ringing(timeMs)] },
    "a bump in the first fifth of a second, with frames lost": {
      moveAt: bumpAt(200, [-25, 0]),
      dropped: 0.2,
      roughness: 30,
    },
    "a gust": { moveAt: (timeMs) => (timeMs > 1100 && timeMs < 1800 ? shaking(timeMs) : [0, 0]), durationMs: 3000 },
    "shake on textured ground": { moveAt: shaking, roughness: 30 },
    "a bump while shaking": {
      moveAt: (timeMs) => [shaking(timeMs)[0] / 2 + (timeMs > 900 ? 20 : 0), 0],
      durationMs: 3000,
    },
  }),
)("the line stays on the finish through %s", (_, camera) => {
  const { fine, scan, athletes } = scanRace({ ...RACE, ...camera });
  for (const athlete of athletes) expect(readingError(scan, athlete)).toBeLessThanOrEqual(4);
  expect(fine.moved).toEqual([]);
  expect(fine.suggestions).toHaveLength(2);
});

test.each(
  Object.entries({
    "a pan": { moveAt: panFrom(800, 0.2), roughness: 30 },
    "a bump that takes the line out of the band": { moveAt: bumpAt(800, [90, 0]), roughness: 30 },
  }),
)("%s is marked, and nothing is suggested after it", (_, camera) => {
  const { fine, scan, athletes } = scanRace({ ...RACE, ...camera });
  expect(fine.moved).toEqual([{ fromMs: expect.closeTo(780, -2.3), toMs: expect.closeTo(1967, 0) }]);
  expect(readingError(scan, athletes[0])).toBeLessThanOrEqual(4);
  expect(fine.suggestions).toEqual([expect.objectContaining({ epochMs: expect.closeTo(410, -1.3) })]);
});

test("a pan throughout shows the slit's own pixels", () => {
  const { fine, scan, bands } = scanRace({ ...RACE, moveAt: panFrom(0, 0.1), roughness: 30 });
  const slit = asScan({ ...runAtOnce(buildSlit(bands, { slitWidthPx: 1, direction: "rtl" })), direction: "rtl" });
  const column = ({ wordAt }, line) => Array.from({ length: scan.height }, (_, y) => wordAt(line, y));
  for (const frame of [3, 30, 45]) expect(column(scan, (frame * 100) / 3 + 10)).toEqual(column(slit, frame));
  expect(fine.suggestions).toEqual([]);
  expect([10, 1000, 1960].every((timeMs) => isWithin(fine.moved, timeMs) && isWithin(fine.coarse, timeMs))).toBe(true);
});

test.each(
  Object.entries({
    "a pack that never leaves the line": {
      ...packOfTwenty(1),
      durationMs: 2000,
      athletes: packOfTwenty(1).athletes.map((each) => ({ ...each, size: 1.6, crossingMs: each.crossingMs - 1000 })),
    },
    "a slow walker close by": { athletes: [{ size: 2, metresPerS: 0.4, crossingMs: 1000 }] },
    "trees and rain": { hasTrees: true, raindrops: 30 },
    "heavy noise": { noise: 12 },
    "a flash": { lightAt: (timeMs) => timeMs > 1800 && (() => 1.7) },
  }),
)("a still camera is not thought to move by %s", (_, scene) => {
  const { fine, bands } = scanRace({ ...RACE, ...scene });
  expect(fine.moved).toEqual([]);
  expect(bands.map(createKnockDetector())).not.toContain(true);
});

describe("the aim", () => {
  const times = Array.from({ length: 120 }, (_, frame) => (frame * 100) / 3);

  test("of a mounted camera is where it first rested, wherever it is bumped", () => {
    const bump = fc.record({
      frame: fc.integer({ min: 1, max: 119 }),
      px: fc.integer({ min: 3, max: 60 }),
      way: fc.constantFrom(-1, 1),
    });
    const holds = fc.property(fc.integer({ min: -30, max: 30 }), bump, (rest, { frame, px, way }) => {
      const places = times.map((_, at) => rest + (at >= frame ? way * px : 0));
      expect(aimsOf(times, places, 720)).toEqual(times.map(() => rest));
    });
    fc.assert(holds, { seed: 1, numRuns: 40 });
  });

  test("of a phone in the hand goes with its slow wander", () => {
    const places = times.map((timeMs) => Math.round(8 * Math.sin(timeMs / 900)) + 0);
    expect(aimsOf(times, places, 720)).toEqual(places);
  });
});

describe("a knock", () => {
  const watch = (options) => {
    const { bands } = filmRace({ ...SMALL, fps: 4, durationMs: 10000, roughness: 20, ...options });
    const states = bands.map(createKnockDetector());
    return { bands, states, firstMs: bands[states.indexOf(true)]?.timestampMs };
  };

  test.each([
    [3, 3000],
    [-30, 3000],
    [150, 5000],
  ])("of %d px is noticed within %d ms", (px, withinMs) => {
    const { states, firstMs } = watch({ moveAt: bumpAt(3000, [px, 2]) });
    expect(firstMs).toBeGreaterThan(3000);
    expect(firstMs).toBeLessThanOrEqual(3000 + withinMs);
    expect(states.at(-1)).toBe(true);
  });

  test("is forgotten once the phone is put back", () => {
    const { states } = watch({ moveAt: (timeMs) => [timeMs > 2000 && timeMs < 6000 ? 12 : 0, 0] });
    expect(states).toContain(true);
    expect(states.at(-1)).toBe(false);
  });

  test.each(
    Object.entries({
      "shake that dies down": { moveAt: (timeMs) => (timeMs > 2000 && timeMs < 8000 ? shaking(timeMs) : [0, 0]) },
      "a tilt, which leaves the line where it was": { moveAt: bumpAt(3000, [0, 8]) },
      "someone who stops on the line": { athletes: [{ size: 3, metresPerS: 1.5, crossingMs: 2000, restMs: 8000 }] },
      dusk: { lightAt: (timeMs) => () => 1 - timeMs / 14000 },
    }),
  )("is not %s", (_, scene) => {
    expect(watch(scene).firstMs).toBeUndefined();
  });
});
