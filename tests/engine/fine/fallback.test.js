import fc from "fast-check";
import { buildFineScan } from "../../../src/scan/fine/index.js";
import { median } from "../../../src/scan/fine/median.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";
import { greyBand } from "../../support/plainBands.js";
import { filmRace } from "../../support/race/film.js";
import { asScan, readingError } from "../../support/race/judge.js";

const build = (bands, direction = "rtl") => runAtOnce(buildFineScan(bands, { direction }));
const stillAt = (timestampMs, luma = 100, guideX = 0.5) => greyBand({ timestampMs, lumaAt: () => luma, guideX });

test("one frame gives no scan", () => {
  expect(build([stillAt(0)])).toBeNull();
});

test("too few frames give the slit's pixels, marked as coarse", () => {
  const fine = build([stillAt(1000, 50), stillAt(1004, 200)]);
  expect([...fine.times]).toEqual([1000, 1001, 1002, 1003, 1004]);
  expect([...fine.raster.words.subarray(0, 5)].map((word) => word & 255)).toEqual([50, 50, 200, 200, 200]);
  expect(fine.coarse).toEqual([{ fromMs: 1000, toMs: 1004 }]);
});

test("an empty line keeps the direction setting, and a long gap in the frames is coarse", () => {
  const fine = build([0, 33, 66, 100, 400, 433, 466].map((timestampMs) => stillAt(timestampMs)));
  expect(fine).toMatchObject({ direction: "rtl", suggestions: [], coarse: [{ fromMs: 100, toMs: 400 }] });
  expect(fine.speedPxPerS).toBeGreaterThan(0);
});

test("athletes are timed on either side of a move of the guide, whatever the direction setting", () => {
  const race = { durationMs: 1600, athletes: [{ crossingMs: 410 }, { lane: 4, crossingMs: 1222 }] };
  const [before, after] = [0.5, 0.3].map((guideX) => filmRace({ ...race, guideX }));
  const fine = build([...before.bands.slice(0, 24), ...after.bands.slice(24)], "rtl");
  expect(fine.direction).toBe("ltr");
  expect(fine.coarse).toEqual([{ fromMs: before.bands[23].timestampMs, toMs: after.bands[24].timestampMs }]);
  for (const athlete of before.athletes) expect(readingError(asScan(fine), athlete)).toBeLessThanOrEqual(4);
});

test("any frames give an opaque picture with a line for each ms", () => {
  const frame = fc.record({ afterMs: fc.integer({ min: 1, max: 300 }), edge: fc.nat(720), isMoved: fc.nat(9) });
  const frames = fc.array(frame, { minLength: 2, maxLength: 24, size: "max" });
  const holds = fc.property(frames, fc.constantFrom(2, 30), fc.constantFrom(0, 0.5, 1), (steps, height, guideX) => {
    let timestampMs = 0.25;
    const bands = steps.map(({ afterMs, edge, isMoved }) => {
      const lumaAt = (x) => (x > edge && x < edge + 90 ? 220 : 40);
      return greyBand({ timestampMs: (timestampMs += afterMs / 2), lumaAt, height, guideX: isMoved ? guideX : 0.2 });
    });
    const { raster, times } = build(bands);
    expect(times).toHaveLength(Math.floor(timestampMs - bands[0].timestampMs) + 1);
    expect(raster.words.every((word) => word >>> 24 === 255)).toBe(true);
  });
  fc.assert(holds, { seed: 1, numRuns: 60 });
});

test("the median is the middle of the sorted values", () => {
  const holds = fc.property(fc.array(fc.integer(), { minLength: 1 }), (values) => {
    expect(median([...values])).toBe([...values].sort((a, b) => a - b)[(values.length - 1) >> 1]);
  });
  fc.assert(holds, { seed: 1 });
});
