import fc from "fast-check";
import { describePrecision } from "../../../src/meet/precision.js";
import { rankRace } from "../../../src/meet/rankRace.js";
import { entry, markAt as at, raceWith } from "../../support/meetRaces.js";

const rowsOf = (marks, fields) => rankRace(raceWith(marks, fields)).rows;
const column = (rows, name) => rows.map((row) => row[name]);
const SLIT = { readFrom: "slit", errorMs: 33.4 };

test("marks are sorted by time, and equal times share a place", () => {
  const rows = rowsOf([at(12500), at(12000.2), at(11000), at(11999.9)]);
  expect(column(rows, "place")).toEqual([1, 2, 2, 4]);
  expect(column(rows, "gapText")).toEqual(["", "+1.000", "+1.000", "+1.50"]);
});

test("thousandths show only where two finishers show the same hundredth", () => {
  const rows = rowsOf([at(9992), at(9997), at(10002)]);
  expect(column(rows, "timeText")).toEqual(["0:10.00 (.992)", "0:10.00 (.997)", "0:10.01"]);
  expect(column(rows, "placeText")).toEqual(["1", "2", "3"]);
});

test("a mark before the start, or set not to count, takes no place and sets no gap", () => {
  expect(rowsOf([at(-300), at(5000, { counts: false, label: "4" }), at(10000), at(10250)])).toMatchObject([
    { place: 1, gapText: "" },
    { place: 2, gapText: "+0.25" },
    { place: null, placeText: "–", timeText: "before start" },
    { place: null, placeText: "–", label: "4", note: "not counted" },
  ]);
});

test("only a hand start gives hand times", () => {
  const handText = (start) => rowsOf([at(12310)], start)[0].handText;
  expect(handText({ startSource: "manual" })).toBe("12.4h");
  expect(handText({ startSource: "syncServer", serverStartSource: "manual" })).toBe("12.4h");
  expect(handText({ startSource: "gun" })).toBe("");
});

test("without a start there is an order and a gap, but no race time", () => {
  expect(rowsOf([at(700), at(200)], { startEpochMs: null, startSource: "manual" })).toMatchObject([
    { place: 1, raceTimeMs: null, handText: "" },
    { place: 2, gapText: "+0.50" },
  ]);
});

test("an athlete's last mark is the finish, and earlier ones are splits", () => {
  const laps = [at(60000, { entryId: "A" }), at(61000, { entryId: "B" }), at(125000, { entryId: "B" })];
  const race = raceWith([...laps, at(126000, { entryId: "A" })], { entries: [entry("A"), entry("B")] });
  const { rows, marks } = rankRace(race);
  expect(rows).toMatchObject([
    { label: "B", place: 1, splits: [{ timeText: "1:01.00" }] },
    { label: "A", place: 2, gapText: "+1.00", splits: [{ timeText: "1:00.00" }] },
  ]);
  expect(column(marks, "placeText")).toEqual(["Lap 1", "Lap 1", "1", "2"]);
});

test("a status needs no mark, and gives up the place and time of one", () => {
  const entries = [entry("A", { status: "DQ" }), entry("B"), entry("C", { status: "DNS" }), entry("D")];
  const { rows, marks, waiting } = rankRace(
    raceWith([at(11000, { entryId: "A" }), at(12000, { entryId: "B" })], { entries }),
  );
  expect(rows).toMatchObject([
    { label: "B", place: 1 },
    { label: "A", place: null, placeText: "DQ", timeText: "", role: "finish" },
    { label: "C", place: null, placeText: "DNS", timeText: "", role: "absent" },
  ]);
  expect(marks[0]).toMatchObject({ placeText: "DQ", timeText: "0:11.00" });
  expect(column(waiting, "name")).toEqual(["D"]);
});

test("a gap within the marks' error is too close to call until the judge calls it", () => {
  const placesWith = (call) => column(rowsOf([at(11067), at(11068, { call }), at(11200)]), "placeText");
  expect(placesWith(null)).toEqual(["1?", "2?", "3"]);
  expect(placesWith({ aheadId: "at 11067", verdict: "behind" })).toEqual(["1", "2", "3"]);
  expect(placesWith({ aheadId: "at 11067", verdict: "tie" })).toEqual(["1", "1", "3"]);
  expect(placesWith({ aheadId: "another mark", verdict: "tie" })).toEqual(["1?", "2?", "3"]);
});

test("a tie lapses once the marks are read clearly apart", () => {
  const call = { aheadId: "at 11000", verdict: "tie" };
  expect(column(rowsOf([at(11000), at(11100, { call })]), "place")).toEqual([1, 2]);
});

test("a slit mark may be a frame late, but never early", () => {
  const isUnsure = (marks) => rowsOf(marks)[1].isUnsure;
  expect(isUnsure([at(11000), at(11020, SLIT)])).toBe(true);
  expect(isUnsure([at(11000, SLIT), at(11020)])).toBe(false);
  expect(isUnsure([at(11000, SLIT), at(11033, SLIT)])).toBe(false);
  expect(isUnsure([at(11000, SLIT), at(11000, SLIT)])).toBe(true);
});

test("a place is one more than the number of faster finishers, and each athlete has at most one", () => {
  const entries = [entry("A"), entry("B"), entry("C", { status: "DQ" })];
  const anyMark = fc.tuple(fc.integer({ min: -5, max: 40 }), fc.boolean(), fc.constantFrom(null, "A", "B", "C"));
  const property = (list) => {
    const race = raceWith(
      list.map(([ms, counts, entryId], id) => at(ms, { id, counts, entryId })),
      { entries },
    );
    const { rows, marks } = rankRace(race);
    const placed = rows.filter(({ place }) => place !== null);
    const faster = (row) => placed.filter(({ raceTimeMs }) => raceTimeMs < row.raceTimeMs);
    expect(column(placed, "place")).toEqual(placed.map((row) => faster(row).length + 1));
    const named = column(placed, "entryId").filter(Boolean);
    expect(named).toEqual([...new Set(named)].filter((id) => id !== "C"));
    const shown = rows.filter(({ role }) => role !== "absent").flatMap((row) => [row, ...row.splits]);
    expect(column(shown, "id").sort()).toEqual(column(marks, "id").sort());
  };
  fc.assert(fc.property(fc.array(anyMark), property), { seed: 2 });
});

test.each([
  [{}, 15, "times ±0.04 s"],
  [{ startSource: "manual", startErrorMs: null }, 15, "hand times (about ±0.2 s)"],
  [{ startEpochMs: null }, 15, "no start set"],
  [{ startErrorMs: 150 }, 15, "times ±0.17 s (estimated start)"],
  [{ startErrorMs: null }, 15, "times unsure (estimated start)"],
  [{ syncErrorMs: 72, startSource: "syncServer", serverStartSource: "gun" }, 15, "times ±0.11 s (weak sync)"],
  [{ syncErrorMs: 72 }, 15, "times ±0.04 s"],
  [{}, null, "times unsure (camera delay unknown)"],
])("a race with %j and a camera delay within %p ms has %s", (fields, clockErrorMs, times) => {
  const captures = [
    { id: "capture", clockErrorMs },
    { id: "unmarked", clockErrorMs: null },
  ];
  expect(describePrecision(raceWith([at(11000), at(12000)], fields), captures)).toBe(`Gaps ±0.004 s, ${times}`);
});

test("gaps between slit marks are good to a frame", () => {
  expect(describePrecision(raceWith([at(11000, SLIT), at(12000, SLIT)]), [])).toMatch(/^Gaps ±0.04 s/);
});
