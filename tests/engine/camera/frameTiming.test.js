import fc from "fast-check";
import { knownClocks, watchFrameClock } from "../../../src/timing/frameClock.js";
import { countDropped, createRateMeter } from "../../../src/timing/rateMeter.js";

const timesAt = (fps, seconds) => Array.from({ length: fps * seconds + 1 }, (_, n) => 5000 + (n * 1000) / fps);

/** Each frame's mapping, for stamps `aheadMs` of monotonic time that arrive `latencyOf(index)` late. */
function mappingsFor({ sleptMs, aheadMs, latencyOf }) {
  const findMapping = watchFrameClock(knownClocks(sleptMs));
  let arrivalMs = 0;
  return timesAt(30, 3).map((ms, n) => findMapping(ms + aheadMs, (arrivalMs = Math.max(arrivalMs, ms + latencyOf(n)))));
}

describe("the camera's clock", () => {
  const latencies = fc.array(fc.integer({ min: 10, max: 200 }), { minLength: 1 });

  test("is found exactly, whether it runs through sleep or not, and the mapping never changes", () => {
    const holds = (sleptMs, isBoot, delays) => {
      const aheadMs = isBoot ? sleptMs : 0;
      const found = mappingsFor({ sleptMs, aheadMs, latencyOf: (n) => delays[n % delays.length] }).filter(Boolean);
      expect(new Set(found).size).toBe(1);
      expect(found.length).toBeGreaterThan(70);
      expect(found[0].name).toBe(isBoot ? "boot" : "monotonic");
      expect(found[0].offsetMs + aheadMs).toBe(0);
    };
    fc.assert(fc.property(fc.integer({ min: 500, max: 1e9 }), fc.boolean(), latencies, holds), { seed: 3 });
  });

  test.each([null, 60000])("falls back on the quickest arrival when none fits (slept %s)", (sleptMs) => {
    const mapping = mappingsFor({ sleptMs, aheadMs: 7e6, latencyOf: (n) => 30 + 5 * (n % 3) }).at(-1);
    expect(mapping.name).toBe("arrival");
    expect(mapping.offsetMs).toBeCloseTo(30 - 7e6);
  });

  test("is not misjudged from first frames that waited for a busy thread", () => {
    const latencyOf = (n) => Math.max(900 - n * 20, 30);
    expect(mappingsFor({ sleptMs: 60000, aheadMs: 60000, latencyOf }).at(-1).name).toBe("boot");
  });
});

describe("the measured rate", () => {
  function rateOf(times) {
    const meter = createRateMeter();
    times.forEach(meter.add);
    return meter.read();
  }

  test("is unknown for three seconds", () => {
    expect([[], timesAt(60, 2), timesAt(60, 3)].map(rateOf)).toEqual([null, null, 60]);
  });

  test("counts scattered drops, and forgets them after three seconds", () => {
    const lossy = timesAt(240, 8).filter((ms, n) => ms > 9000 || n % 4 !== 1);
    expect(rateOf(lossy.filter((ms) => ms < 9000))).toBe(180);
    expect(rateOf(lossy)).toBe(240);
    expect(countDropped(lossy)).toBe(240);
  });

  test("is not put under Record's limit by one hiccup", () => {
    expect(rateOf(timesAt(30, 4).filter((ms) => ms < 7000 || ms > 8300))).toBe(30);
  });
});
