import fc from "fast-check";
import { findGaps, frameIntervalMs, nearestIndex } from "../../../src/timing/frameRate.js";

test("dropped frames show as gaps, and leave the interval as it was", () => {
  const times = [0, 10, 20, 50, 60, 71, 80, 100];
  expect(frameIntervalMs(times)).toBe(10);
  expect(findGaps(times)).toEqual([
    { fromMs: 20, toMs: 50, missing: 2 },
    { fromMs: 80, toMs: 100, missing: 1 },
  ]);
});

test("no entry is nearer to a time than the one found", () => {
  const rising = fc
    .uniqueArray(fc.integer({ min: 0, max: 500 }), { minLength: 1 })
    .map((list) => list.sort((a, b) => a - b));
  fc.assert(
    fc.property(rising, fc.integer({ min: -50, max: 550 }), (times, ms) =>
      times.every((other) => Math.abs(other - ms) >= Math.abs(times[nearestIndex(times, ms)] - ms)),
    ),
    { seed: 5 },
  );
});
