import * as fc from "fast-check";
import { estimateOnset } from "../../../src/timing/gunOnset.js";

const ONSET_MS = 5000;
const between = (min, max) => fc.double({ min, max, noNaN: true });
const readingsAt = (times, positionAt) => times.map((ms) => ({ atMs: ONSET_MS + ms, positionMs: positionAt(ms) }));
const everyFrame = (fromMs) => Array.from({ length: 19 }, (_, frame) => fromMs + frame * 16.7);

test("the onset is found within 10 ms, and never early, from stale positions read once a frame", () => {
  const lags = fc.array(between(0, 9.9), { minLength: 19, maxLength: 19 });
  fc.assert(
    fc.property(between(10, 26), lags, (firstMs, lagsMs) => {
      const readings = everyFrame(firstMs).map((ms, n) => ({ atMs: ONSET_MS + ms, positionMs: ms - lagsMs[n] }));
      const errorMs = estimateOnset(readings) - ONSET_MS;
      return errorMs > -1e-9 && errorMs < 10;
    }),
    { seed: 11 },
  );
});

test("a position that runs ahead until the hardware reports does not mislead", () => {
  expect(estimateOnset(readingsAt(everyFrame(5), (ms) => (ms < 100 ? ms + 40 : ms)))).toBeCloseTo(ONSET_MS);
});

test("readings after the player has stopped are left out", () => {
  expect(estimateOnset(readingsAt([10, 900, 950], (ms) => Math.min(ms, 800)))).toBe(ONSET_MS);
});

test.each([[[]], [[900]], [[900, 950]]])("readings at %j never saw it move, and give no onset", (times) => {
  expect(estimateOnset(readingsAt(times, () => 800))).toBeNull();
});
