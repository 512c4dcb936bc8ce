import * as fc from "fast-check";
import { fileStem } from "../../../src/media/picture/fileName.js";
import { resultsText } from "../../../src/media/picture/resultsText.js";
import { rankMarks } from "../../../src/timing/results.js";
import { tidyText } from "../../../src/utils/typed.js";
import { marksEvery, RACE } from "../../support/demoFinish.js";

const WHEN = new Date(2026, 4, 9, 14, 3, 27);

function textFor(labels, changes) {
  const race = { ...RACE, ...changes };
  return resultsText(
    race,
    rankMarks(
      marksEvery(labels.length, 125, (index) => labels[index], 12310),
      race,
    ),
  );
}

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

test("shared results give place, label, time and start source", () => {
  expect(textFor(["Ana", "", "007"]).replace(/^Date: \d+ May 2026, \d\d:\d\d$/m, "Date")).toBe(
    "Race: Heat 1\nEvent: Girls 100 m\nDate\nStart: gun start\n\n" +
      "1. Ana | 0:12.31\n2. (no name) | 0:12.44 | +0.13\n3. 007 | 0:12.56 | +0.25\n",
  );
});

test("a hand start adds hand times, and the demo says what it is", () => {
  expect(textFor(["Ana"], { startSource: "manual", isDemo: true })).toMatch(
    /Start: hand start\nDemo: .*\n\n1\. Ana \| 0:12\.31 \| hand time 12\.4h\n\nStarted by hand/,
  );
});

test("no typed text begins a spreadsheet's cell with a formula, or reverses a time", () => {
  const typed = fc.string({ unit: fc.constantFrom(...'=+-@",;\t\n a1\u202e'), minLength: 1 }).map(tidyText);
  const property = (name, eventLabel, label) => {
    const text = textFor([label, label], { name, eventLabel });
    expect(text.split(/[\n\t,;]/).filter((cell) => /^\s*["=+\-@]/.test(cell))).toEqual([]);
    expect(text).not.toContain("\u202e");
  };
  fc.assert(fc.property(typed, typed, typed, property), { seed: 4 });
});
