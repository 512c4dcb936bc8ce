import * as fc from "fast-check";
import { naturalPxPerMs, spanOf, xOfTime } from "../../../src/media/draw/axis.js";
import { rulerTicks } from "../../../src/media/draw/ticks.js";
import { frameRace } from "../../../src/media/picture/framing.js";
import { layOutPicture } from "../../../src/media/picture/layOutPicture.js";
import { fitText, PAGE } from "../../../src/media/picture/page.js";
import { buildTimeline } from "../../../src/media/timeline/buildTimeline.js";
import { windowOf } from "../../../src/media/timeline/spans.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";
import { entry, markAt, raceWith, START_MS } from "../../support/meetRaces.js";
import { captureAt, marksAt, spreadField } from "../../support/pictureRaces.js";

/** Letters are a little over half an em wide, and those of East Asian scripts a whole one. */
const lettering = {
  measure: (text, { size }) => size * [...text].reduce((sum, letter) => sum + (letter > "\u2e80" ? 1 : 0.55), 0),
};

const SIX = marksAt();
const FINE = { kind: "fine", coarse: [], gaps: [] };

const timelineOf = (captures, fields) => ({
  ...buildTimeline({ captures, findings: {}, opened: captures.map(windowOf) }),
  rows: 1280,
  speedPxPerS: 1400,
  ...fields,
});

function layOut(marks, { race, captures = [captureAt()], timeline, scan = FINE, ...options } = {}) {
  const request = { race: raceWith(marks, race), captures, timeline: timelineOf(captures, timeline), ...options };
  const page = runAtOnce(layOutPicture(lettering, request));
  const notes = page.layOutNotes([scan]);
  const texts = [...page.blocks, ...notes.blocks].flatMap(({ top, items }) =>
    items
      .filter(({ kind }) => kind === "text")
      .map((item) => ({ ...item, y: top + item.y, width: lettering.measure(item.text, item) })),
  );
  const rows = page.blocks.flatMap((block, at) =>
    block.stretches ? { ...block, flags: page.blocks[at - 1].items } : [],
  );
  const height = notes.bottom + PAGE.margin;
  return { pageCount: page.pageCount, height, texts, rows, said: texts.map(({ text }) => text).join("|") };
}

function layOutAll(marks, options) {
  const first = layOut(marks, options);
  const later = Array.from({ length: first.pageCount - 1 }, (_, n) => layOut(marks, { ...options, pageIndex: n + 1 }));
  return [first, ...later];
}

const collide = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && Math.abs(a.y - b.y) < (a.size + b.size) / 2;
const flagged = (rows) => rows.flatMap(({ stretches }) => stretches.flatMap(({ marks }) => marks.map(({ id }) => id)));

test("the heading and the table say who won, by how much, from what start and how surely", () => {
  const { said } = layOut(SIX, { race: { eventLabel: "Girls 100 m" } });
  expect(said).toMatch(
    /^Heat 1\|Girls 100 m\|9 May 2026, 14:25 +· +Scan interpolated from 30 fps\|Gaps ±0\.004 s, times ±0\.04 s\|gun start\|/,
  );
  expect(said).toContain("1|Lane 4|0:04.62|2|Lane 6|0:04.84|+0.22|3|Lane 2|0:04.85|+0.23");
  expect(said).not.toMatch(/Hand|Demo|Page|wind/);
});

test("an event that begins the race's name is not said twice", () => {
  expect(layOut(SIX, { race: { name: "60 m Heat 1", eventLabel: "60 m" } }).said).toMatch(/^60 m Heat 1\|9 May/);
});

const SPAN = { fromMs: START_MS + 5000, toMs: START_MS + 5033 };

test.each([
  ["a hand start", { race: { startSource: "manual" } }, /hand start.*4\.7h.*Started by hand/],
  ["a new time zero", { race: { startEpochMs: START_MS - 1000 } }, /0:05\.62/],
  ["no start", { race: { startEpochMs: null } }, /no start set.*\d\d:\d\d:38\.06.*times of day/],
  ["a mark before the start", { race: { startEpochMs: START_MS + 4700 } }, /before start.*A dash/],
  ["the wind", { race: { wind: -1.2 } }, /wind -1\.2 m\/s/],
  ["the demo", { captures: [captureAt(0, { isDemo: true })] }, /Demo: drawn runners/],
  ["a slit image", { timeline: { speedPxPerS: null } }, /Slit image at 30 fps, accurate to 0\.033 s/],
  ["a slit image among fine scans", { scan: { ...FINE, kind: "slit" } }, /blocky it is a slit image/],
  ["a coarse stretch", { scan: { ...FINE, coarse: [SPAN] } }, /orange strip/],
  ["a camera that moved", { timeline: { moved: [SPAN] } }, /camera moved/],
  ["a hole in the film", { timeline: { holes: [SPAN] } }, /a finisher may be missing/],
])("%s is stated", (_, options, wanted) => {
  expect(layOut(SIX, options).said).toMatch(wanted);
});

test("a name cannot reverse the heading", () => {
  expect(layOut(SIX, { race: { name: "Heat \u202e12", eventLabel: "\u202e100 m" } }).said).toMatch(/^Heat 12\|100 m\|/);
});

test("a bib that does not count is never drawn as a place", () => {
  const { said } = layOut([markAt(5000, { y: 0.5, colourIndex: 0, label: "4", counts: false })]);
  expect(said).toMatch(/gun start\|– · 4\u200e · 0:05\.00\|–\|Place.*\|–\|4\|not counted\|0:05\.00/);
});

test("statuses, laps and a gap too close to call read as they do on the screen", () => {
  const entries = [
    entry("Ana", { lane: 3, club: "AC" }),
    entry("Bo"),
    entry("Cy", { status: "DQ" }),
    entry("Di", { status: "DNS" }),
    entry("Ed"),
  ];
  const marks = Object.entries({ 4000: "Ana", 64000: "Cy", 65000: "Ana", 65001: "Bo" }).map(([ms, entryId]) =>
    markAt(Number(ms), { entryId, y: 0.5, colourIndex: 0 }),
  );
  const { said, rows } = layOut(marks, { race: { entries }, captures: [captureAt(0), captureAt(60000)] });
  expect(flagged(rows)).toEqual(["at 64000", "at 65000", "at 65001"]);
  expect(said).toMatch(
    /\|DQ · Cy\|.*\|1\?\|Ana\|Lap 1: 0:04\.00\|Lane 3\u200e · AC\u200e · too close to call\|1:05\.00/,
  );
  expect(said).toMatch(/\|DQ\|Cy\|DNS\|Di\|–\|Ed\|no time\|.*question mark is too close to call/);
});

test("an 800 m of twelve, in as many captures, is one page of rows with its empty stretches folded", () => {
  const { marks, captures } = spreadField(12, 4000);
  const { pageCount, rows, said } = layOut(marks, { captures });
  expect(pageCount).toBe(1);
  expect(flagged(rows)).toEqual(marks.map(({ id }) => id));
  expect(said).toMatch(/3\.\d s left out/);
});

test("300 finishers and 200 who did not start are each listed once, on pages of at most 35 MB", () => {
  const { marks, captures } = spreadField(300, 4000);
  const entries = Array.from({ length: 200 }, (_, index) => entry(`Absent ${index}`, { status: "DNS" }));
  const pages = layOutAll(marks, { captures, race: { entries } });
  expect(flagged(pages.flatMap(({ rows }) => rows))).toEqual(marks.map(({ id }) => id));
  const names = pages.flatMap(({ said }) => said.match(/\|(Runner|Absent) \d+(?=\|)/g));
  expect([names.length, new Set(names).size]).toEqual([500, 500]);
  expect(Math.max(...pages.map(({ height }) => height)) * PAGE.width * 4).toBeLessThan(35e6);
  expect(pages[1].said).toContain(`Page 2 of ${pages.length}`);
});

test.each([
  ["Latin", "Maximiliane Featherstonehaugh1", 16],
  ["Chinese", "欧阳娜".repeat(10), 13],
])("thirty %s names of thirty characters are whole, and legible at 1,600 px", (_, label, leastPx) => {
  const marks = Array.from({ length: 30 }, (_, n) => markAt(4600 + n * 47, { label, y: SIX[n % 6].y, colourIndex: n }));
  const { height, texts, said } = layOut(marks);
  expect(said.replace(/[ |]/g, "").split(label.replace(" ", ""))).toHaveLength(31);
  const shrink = 1600 / Math.max(PAGE.width, height);
  expect(Math.min(...texts.map(({ size }) => size)) * shrink).toBeGreaterThan(leastPx);
});

/** Two captures that overlap, one that abuts them, and one much later. */
const CAPTURES = [0, 3000, 7000, 90000].map((laterMs) => captureAt(laterMs));
const anyMs = fc.oneof(
  ...[
    [3201, 14199],
    [5000, 5004],
    [93201, 97199],
  ].map(([min, max]) => fc.integer({ min, max })),
);
const anyY = fc.double({ min: 0, max: 1, noNaN: true });

test("whatever the marks, each has one flag on its hairline, and no text meets another or leaves the page", () => {
  const mark = fc.record({
    ms: anyMs,
    y: anyY,
    label: fc.string({ unit: fc.constantFrom(..."aW 7é欧"), maxLength: 30, size: "max" }).map((text) => text.trim()),
    counts: fc.boolean(),
    colourIndex: fc.nat(7),
  });
  const timelines = fc.record({
    direction: fc.constantFrom("ltr", "rtl"),
    speedPxPerS: fc.integer({ min: 100, max: 3600 }),
  });
  const property = (found, timeline, isWhole) => {
    const marks = found.map(({ ms, ...fields }, id) => markAt(ms, { ...fields, id }));
    const pages = layOutAll(marks, { isWhole, timeline, captures: CAPTURES, race: { startSource: "manual" } });
    const rows = pages.flatMap((page) => page.rows);
    expect(flagged(rows).sort((a, b) => a - b)).toEqual(marks.map(({ id }) => id));
    for (const { stretches, flags } of rows) {
      const cloths = flags.filter(({ radius }) => radius > 0).map(({ rect }) => rect);
      const xs = stretches.flatMap(({ marks, x, axis }) => marks.map(({ epochMs }) => x + xOfTime(axis, epochMs)));
      expect(cloths).toHaveLength(xs.length);
      expect(xs.filter((x) => !cloths.some((rect) => x > rect.x - 1 && x < rect.x + rect.width + 1))).toEqual([]);
    }
    for (const page of pages) {
      const texts = page.texts.filter(({ isTurned }) => !isTurned);
      expect(texts.filter((a, index) => texts.slice(0, index).some((b) => collide(a, b)))).toEqual([]);
      expect(texts.filter(({ x, y, width }) => x < 0 || x + width > PAGE.inner + 1 || y > page.height)).toEqual([]);
    }
  };
  fc.assert(fc.property(fc.array(mark, { maxLength: 40, size: "max" }), timelines, fc.boolean(), property), {
    seed: 4,
    numRuns: 40,
  });
});

describe("framing", () => {
  const area = { width: 1800, maxHeight: 800 };

  test("is cropped to the finishers unless the whole window is wanted", () => {
    const marks = [...SIX].sort((a, b) => a.epochMs - b.epochMs);
    const shownMs = (isWhole) => {
      const [[{ axis }]] = frameRace(timelineOf([captureAt()]), marks, { ...area, isWhole }).rows;
      return spanOf(axis).toMs - spanOf(axis).fromMs;
    };
    expect(shownMs(false)).toBeCloseTo(6025 - 4616 + 500, 1);
    expect(shownMs(true)).toBeCloseTo(4000, 1);
  });

  test("keeps every torso in view, hundredths on the ruler, and natural proportions unless it says otherwise", () => {
    const property = (points, speedPxPerS, isWhole) => {
      const marks = points.map(({ ms, y }) => ({ epochMs: START_MS + ms, y })).sort((a, b) => a.epochMs - b.epochMs);
      const frame = frameRace(timelineOf(CAPTURES, { speedPxPerS }), marks, { ...area, isWhole });
      const { rows, height, scanRows, widening } = frame;
      for (const row of rows) {
        row.forEach(({ axis, x }, index) => {
          const natural = naturalPxPerMs({ speedPxPerS, height: 1280 }, scanRows.height);
          expect(Math.abs(axis.pxPerMs) / natural).toBeCloseTo(widening, 3);
          expect(rulerTicks(axis, { startEpochMs: START_MS, measure: () => 110, labelGap: 30 }).stepMs).toBe(10);
          expect(x).toBeGreaterThanOrEqual(0);
          expect(x + axis.width).toBeLessThan((row[index - 1]?.x ?? area.width) + 1);
        });
      }
      for (const { epochMs, y } of marks) {
        expect(rows.flat().some(({ fromMs, toMs }) => epochMs >= fromMs && epochMs <= toMs)).toBe(true);
        expect(Math.abs(scanRows.top + y * scanRows.height - height / 2)).toBeLessThan(height / 2 + 1);
      }
    };
    const points = fc.array(fc.record({ ms: anyMs, y: anyY }), { maxLength: 8 });
    fc.assert(fc.property(points, fc.integer({ min: 50, max: 3600 }), fc.boolean(), property), { seed: 4 });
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
