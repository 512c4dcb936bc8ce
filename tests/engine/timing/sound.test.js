import fc from "fast-check";
import { parseDistance, zeroWhenFiring, zeroWhenHearing } from "../../../src/timing/sound.js";

test("a fired shot starts the race later, and a heard one started it earlier", () => {
  expect(zeroWhenFiring(1000, 100)).toBeCloseTo(1291.5, 1);
  expect(zeroWhenHearing(1000, 100)).toBeCloseTo(708.5, 1);
});

test("a distance reads the same however it is typed", () => {
  const spelling = fc.tuple(
    fc.constantFrom("", " "),
    fc.constantFrom(".", ","),
    fc.constantFrom("", " ", "m", " M ", " metres"),
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2000 }), spelling, (tenths, [lead, point, unit]) => {
      expect(parseDistance(lead + (tenths / 10).toFixed(1).replace(".", point) + unit)).toEqual({ value: tenths / 10 });
    }),
    { seed: 4 },
  );
});

test.each(["", "far", "-5", "1e2", "1,2,3", "100 yd"])("%j is refused with an example", (text) => {
  expect(parseDistance(text).error).toMatch(/in metres, such as/);
});

test("more than 200 m is refused", () => expect(parseDistance("200,1").error).toMatch(/at most 200 m/));
