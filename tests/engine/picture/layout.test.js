import * as fc from "fast-check";
import { naturalPxPerMs, spanOf, xOfTime } from "../../../src/media/draw/axis.js";
import { rulerTicks } from "../../../src/media/draw/ticks.js";
import { frameScan } from "../../../src/media/picture/framing.js";
import { layOutPicture } from "../../../src/media/picture/layOutPicture.js";
import { fitText } from "../../../src/media/picture/page.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";
import { CAPTURE, DEMO_MARKS, finishOf, marksEvery, START_MS } from "../../support/demoFinish.js";

/** Letters are a little over half an em wide, and those of East Asian scripts a whole one. */
const lettering = {
  measure: (text, { size }) => size * [...text].reduce((sum, letter) => sum + (letter > "\u2e80" ? 1 : 0.55), 0),
};

const SCAN = {
  kind: "fine",
  direction: "ltr",
  fromMs: START_MS + 3200,
  toMs: START_MS + 7200,
  height: 1280,
  speedPxPerS: 1400,
  coarse: [],
  gaps: [],
};

function layOut(marks, options, scan = SCAN) {
  const page = runAtOnce(layOutPicture(lettering, finishOf(scan, marks, options)));
  const texts = page.blocks.flatMap(({ left, top, items }) =>
    items
      .filter(({ kind }) => kind === "text")
      .map((item) => ({ ...item, x: left + item.x, y: top + item.y, width: lettering.measure(item.text, item) })),
  );
  const scanAt = page.blocks.findIndex(({ frame }) => frame);
  const flags = page.blocks[scanAt - 1].items;
  return { ...page, ...page.blocks[scanAt], page, texts, flags, words: texts.map(({ text }) => text) };
}

const collide = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && Math.abs(a.y - b.y) < (a.size + b.size) / 2;

test("the heading and the table say who won, by how much, and from what start", () => {
  const { words } = layOut(DEMO_MARKS);
  expect(words.slice(0, 2)).toEqual(["Heat 1", "Girls 100 m"]);
  expect(words[2]).toMatch(/^\d+ May 2026, \d\d:\d\d {2}· {2}Scan interpolated from 30 fps$/);
  expect(words[3]).toBe("gun start");
  expect(words.join("|")).toContain("1|Lane 4|0:04.62|2|Lane 6|0:04.84|+0.22|3|Lane 2|0:04.85|+0.23");
  expect(words.join()).not.toMatch(/Hand|Demo/);
});

test.each([
  ["a hand start", { race: { startSource: "manual" } }, SCAN, /hand start.*4\.7h.*Started by hand/],
  ["a new time zero", { race: { startEpochMs: START_MS - 1000 } }, SCAN, /0:05\.62/],
  ["no start", { race: { startEpochMs: null } }, SCAN, /no start set.*\d\d:\d\d:04\.62.*times of day/],
  ["a mark before the start", { race: { startEpochMs: START_MS + 4700 } }, SCAN, /before start.*A dash/],
  ["the demo", { capture: { ...CAPTURE, isDemo: true } }, SCAN, /Demo: drawn runners/],
  ["a slit image", {}, { ...SCAN, kind: "slit", speedPxPerS: undefined }, /Slit image at 30 fps, accurate to 0\.033 s/],
  ["a coarse stretch", {}, { ...SCAN, coarse: [{ fromMs: START_MS + 5000, toMs: START_MS + 5033 }] }, /orange strip/],
])("%s is stated", (_, options, scan, wanted) => {
  expect(layOut(DEMO_MARKS, options, scan).words.join("|")).toMatch(wanted);
});

test("the winner is listed even when in another capture, and a long field is cut to those pictured", () => {
  const earlier = marksEvery(40, 50, (index) => `Early ${index}`, 1000);
  const { words, marks } = layOut([...earlier, ...DEMO_MARKS]);
  expect(marks).toHaveLength(6);
  expect(words.join("|")).toMatch(/1\|Early 0\|0:01\.00\|41\|Lane 4\|0:04\.62\|\+3\.62.*The race has 39 more/);
});

test.each([
  ["Latin", "Maximiliane Featherstonehaugh1", 16],
  ["Chinese", "欧阳娜".repeat(10), 13],
])("thirty %s names of thirty characters are whole, and legible at 1,600 px", (_, name, leastPx) => {
  const { page, texts, words } = layOut(marksEvery(30, 47, () => name));
  expect(words.join("").replaceAll(" ", "").split(name.replace(" ", ""))).toHaveLength(31);
  const shrink = 1600 / Math.max(page.width, page.height);
  expect(Math.min(...texts.map(({ size }) => size)) * shrink).toBeGreaterThan(leastPx);
});

test("whatever the marks, each has a flag on its hairline, and no text meets another or leaves the page", () => {
  const mark = fc.record({
    epochMs: fc
      .oneof(fc.integer({ min: 3201, max: 7199 }), fc.integer({ min: 5000, max: 5004 }))
      .map((ms) => START_MS + ms),
    y: fc.double({ min: 0, max: 1, noNaN: true }),
    label: fc.string({ unit: fc.constantFrom(..."aW 7é欧"), maxLength: 30, size: "max" }).map((text) => text.trim()),
    counts: fc.boolean(),
    colourIndex: fc.nat(7),
  });
  const scans = fc.record({
    direction: fc.constantFrom("ltr", "rtl"),
    speedPxPerS: fc.integer({ min: 100, max: 3600 }),
  });
  const property = (marks, scan, isWhole) => {
    const { page, texts, flags, frame } = layOut(
      marks,
      { isWhole, race: { startSource: "manual" } },
      { ...SCAN, ...scan },
    );
    const cloths = flags.filter(({ radius }) => radius > 0).map(({ rect }) => rect);
    expect(cloths).toHaveLength(marks.length);
    for (const x of marks.map(({ epochMs }) => xOfTime(frame.axis, epochMs))) {
      expect(cloths.some((rect) => x > rect.x - 0.01 && x < rect.x + rect.width + 0.01)).toBe(true);
    }
    expect(texts.filter((a, index) => texts.slice(0, index).some((b) => collide(a, b)))).toEqual([]);
    expect(texts.filter(({ x, y, width }) => x < 0 || x + width > page.width || y > page.height)).toEqual([]);
  };
  const marks = fc.array(mark, { maxLength: 40, size: "max" });
  fc.assert(fc.property(marks, scans, fc.boolean(), property), { seed: 4, numRuns: 60 });
});

describe("framing", () => {
  const area = { width: 1800, maxHeight: 800 };

  test("is cropped to the finishers unless the whole window is wanted", () => {
    const shown = (isWhole) => spanOf(frameScan(SCAN, DEMO_MARKS, { ...area, isWhole }).axis);
    expect(shown(false).toMs - shown(false).fromMs).toBeCloseTo(6025 - 4616 + 500, 2);
    expect(shown(true).toMs - shown(true).fromMs).toBeCloseTo(4000, 2);
  });

  test("keeps every torso in view, hundredths on the ruler, and natural proportions unless it says otherwise", () => {
    const point = fc.record({
      epochMs: fc.integer({ min: SCAN.fromMs + 1, max: SCAN.toMs - 1 }),
      y: fc.double({ min: 0, max: 1, noNaN: true }),
    });
    const property = (marks, speedPxPerS, isWhole) => {
      const scan = { ...SCAN, speedPxPerS };
      const { axis, height, rows, stretch } = frameScan(scan, marks, { ...area, isWhole });
      expect(Math.abs(axis.pxPerMs) / naturalPxPerMs(scan, rows.height)).toBeCloseTo(stretch, 4);
      if (speedPxPerS > 700) expect(stretch).toBeCloseTo(1, 6);
      expect(rulerTicks(axis, { startEpochMs: START_MS, measure: () => 110, labelGap: 30 }).stepMs).toBe(10);
      expect(axis.width).toBeLessThan(area.width + 0.01);
      for (const { epochMs, y } of marks) {
        expect(Math.abs(xOfTime(axis, epochMs) - axis.width / 2)).toBeLessThan(axis.width / 2);
        expect(Math.abs(rows.top + y * rows.height - height / 2)).toBeLessThan(height / 2 + 1);
      }
    };
    const speeds = fc.integer({ min: 50, max: 3600 });
    fc.assert(fc.property(fc.array(point, { maxLength: 5 }), speeds, fc.boolean(), property), { seed: 4 });
  });
});

test.each([
  ["Anna-Lena von der Heide", ["Anna-Lena von", "der Heide"]],
  ["ab👩‍👩‍👧‍👦cdef", ["ab👩‍👩‍👧‍👦", "cdef"]],
  ["abcq\u0301\u0323\u0302de", ["abc", "q\u0301\u0323\u0302de"]],
])("%s wraps between words or whole characters", (text, wanted) => {
  const lines = fitText(lettering, text, { size: 30 }, 90).at(0, 0);
  expect(lines.map((line) => line.text)).toEqual(wanted);
});
