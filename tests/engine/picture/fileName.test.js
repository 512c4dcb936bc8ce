import * as fc from "fast-check";
import { fileStem } from "../../../src/media/picture/fileName.js";

const WHEN = new Date(2026, 4, 9, 14, 3, 27);

test.each([
  ["Heat 1", "Heat-1"],
  ['../../etc: "final"? *\'s', "etc-final-s"],
  ["Läufe 女子 100m 🏃", "Läufe-女子-100m"],
  ["🏁❤️", "Race"],
])("the race %s names its files %s", (name, stem) => {
  expect(fileStem(name, WHEN)).toBe(`${stem}_2026-05-09_14-03-27`);
});

test("any race name gives a file name that every system takes", () => {
  const property = (name) => {
    const file = `${fileStem(name, WHEN)}_whole.png`;
    expect(encodeURIComponent(file)).toMatch(/^[\w%][\w%-]*\.png$/);
    expect(decodeURIComponent(encodeURIComponent(file))).not.toMatch(/[\s/\\:*?"<>|%#]/);
    expect(Buffer.byteLength(file)).toBeLessThan(240);
  };
  fc.assert(fc.property(fc.string({ unit: "grapheme", maxLength: 60, size: "max" }), property), { seed: 4 });
});
