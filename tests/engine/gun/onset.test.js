import * as fc from "fast-check";
import { estimateOnset, FOLLOW_SHOT_MS, zeroOfShot } from "../../../src/timing/gunOnset.js";
import { avPlayerClock, exoPlayerClock, readingsOf } from "../../support/playerClocks.js";
import { createRandom } from "../../support/race/random.js";

const ONSET_MS = 5000;
const BESIDE = { gunDelayMs: 0, metres: 0 };
const readingsAt = (times, positionAt) => times.map((ms) => ({ atMs: ONSET_MS + ms, positionMs: positionAt(ms) }));

describe.each([
  ["iOS", avPlayerClock],
  ["Android", exoPlayerClock],
])("by a model of %s's player", (_, clockOf) => {
  function zeroAfter(seed, followedMs) {
    const random = createRandom(seed);
    const readings = readingsOf(clockOf(ONSET_MS, random), ONSET_MS - random(100, 300), followedMs, random);
    return zeroOfShot({ ...BESIDE, measured: estimateOnset(readings), expectedMs: ONSET_MS });
  }

  test("time zero is within 30 ms of the sound", () => {
    const property = (seed) => Math.abs(zeroAfter(seed, FOLLOW_SHOT_MS).epochMs - ONSET_MS) < 30;
    fc.assert(fc.property(fc.integer({ min: 1, max: 1e6 }), property), { seed: 11 });
  });

  test("time zero is within its stated bound, however soon the shot is cut short", () => {
    const property = (seed, followedMs) => {
      const { epochMs, errorMs } = zeroAfter(seed, followedMs);
      return Math.abs(epochMs - ONSET_MS) <= errorMs;
    };
    fc.assert(fc.property(fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 30, max: 700 }), property), { seed: 11 });
  });
});

test("readings after the player has stopped are left out", () => {
  expect(estimateOnset(readingsAt([10, 900, 950], (ms) => Math.min(ms, 800))).onsetMs).toBe(ONSET_MS);
});

test.each([[[]], [[900]], [[900, 950]]])("readings at %j never saw it move, and give no onset", (times) => {
  expect(estimateOnset(readingsAt(times, () => 800))).toBeNull();
});

test.each([
  ["beside the start", {}, 5000, 30],
  ["100 m away", { metres: 100 }, 5291.5, 39],
  ["through a wireless speaker", { gunDelayMs: 200 }, 5200, 60],
  ["that could not be measured", { measured: null }, 5040, 170],
])("a shot %s", (_, shot, epochMs, errorMs) => {
  const zero = zeroOfShot({ ...BESIDE, measured: { onsetMs: ONSET_MS, errorMs: 10 }, expectedMs: 5040, ...shot });
  expect(zero).toEqual({ epochMs: expect.closeTo(epochMs, 1), errorMs });
});
