import fc from "fast-check";
import { rankMarks } from "../../../src/timing/results.js";

const START_MS = 1.8e12;
const race = { startEpochMs: START_MS, startSource: "gun" };
const at = (ms, fields) => ({ id: ms, epochMs: START_MS + ms, counts: true, ...fields });
const column = (rows, name) => rows.map((row) => row[name]);

test("marks are sorted by time, and equal times share a place", () => {
  const rows = rankMarks([at(12500), at(12000.2), at(11000), at(11999.9)], race);
  expect(column(rows, "place")).toEqual([1, 2, 2, 4]);
  expect(column(rows, "gapText")).toEqual(["", "+1.000", "+1.000", "+1.50"]);
});

test("thousandths show only where two marks show the same hundredth", () => {
  const rows = rankMarks([at(9992), at(9997), at(10001)], race);
  expect(column(rows, "timeText")).toEqual(["0:10.00 (.992)", "0:10.00 (.997)", "0:10.01"]);
  expect(column(rows, "place")).toEqual([1, 2, 3]);
});

test("a mark before the start, or set not to count, takes no place and sets no gap", () => {
  const rows = rankMarks([at(-300), at(5000, { counts: false }), at(10000), at(10250)], race);
  expect(column(rows, "place")).toEqual([null, null, 1, 2]);
  expect(column(rows, "gapText")).toEqual(["", "", "", "+0.25"]);
  expect(rows[0].timeText).toBe("before start");
});

test("only a hand start gives hand times", () => {
  const handText = (start) => rankMarks([at(12310)], { ...race, ...start })[0].handText;
  expect(handText({ startSource: "manual" })).toBe("12.4h");
  expect(handText({ startSource: "syncServer", serverStartSource: "manual" })).toBe("12.4h");
  expect(handText({ startSource: "gun" })).toBe("");
});

test("without a start there is an order and a gap, but no race time", () => {
  const rows = rankMarks([at(700), at(200)], { startEpochMs: null, startSource: "manual" });
  expect(rows).toMatchObject([
    { place: 1, raceTimeMs: null, handText: "" },
    { place: 2, gapText: "+0.50" },
  ]);
});

test("a place is one more than the number of counting marks that are faster", () => {
  const marks = fc.array(
    fc.tuple(fc.integer({ min: -5, max: 40 }), fc.boolean()).map(([ms, counts]) => at(ms, { counts })),
  );
  fc.assert(
    fc.property(marks, (list) => {
      const rows = rankMarks(list, race);
      const counting = rows.filter(({ counts, raceTimeMs }) => counts && raceTimeMs >= 0);
      const expected = (row) =>
        counting.includes(row) ? 1 + counting.filter(({ raceTimeMs }) => raceTimeMs < row.raceTimeMs).length : null;
      expect(column(rows, "place")).toEqual(rows.map(expected));
    }),
    { seed: 2 },
  );
});
