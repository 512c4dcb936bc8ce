import fc from "fast-check";
import {
  describeStart,
  formatClockTime,
  formatGap,
  formatHandTime,
  formatInstant,
  formatRaceTime,
  formatStopwatch,
} from "../../../src/timing/format.js";

const SEEDED = { seed: 1 };
const anyTime = fc.integer({ min: 0, max: 4 * 3600 * 1000 });
const readBack = (text) =>
  Math.round(
    text
      .replace("h", "")
      .split(":")
      .reduce((sum, part) => sum * 60 + Number(part), 0) * 1000,
  );

test.each([
  [0, "0:00.00"],
  [1, "0:00.01"],
  [12310, "0:12.31"],
  [59991, "1:00.00"],
  [184353, "3:04.36"],
  [3599991, "1:00:00.00"],
  [8103440, "2:15:03.44"],
  [-1, "before start"],
])("a race time of %i ms reads %s", (ms, text) => expect(formatRaceTime(ms)).toBe(text));

test.each([
  [12310, "12.4h"],
  [12300, "12.3h"],
  [9010, "9.1h"],
  [40, "0.1h"],
  [59950, "1:00.0h"],
])("a hand time of %i ms reads %s", (ms, text) => expect(formatHandTime(ms)).toBe(text));

test.each([
  [120, 2, "+0.12"],
  [5, 3, "+0.005"],
  [299720, 2, "+4:59.72"],
  [3600001, 3, "+1:00:00.001"],
])("a gap of %i ms with %i decimals reads %s", (ms, decimals, text) => expect(formatGap(ms, decimals)).toBe(text));

test("results round up and the stopwatch rounds down, each by less than its last digit", () => {
  fc.assert(
    fc.property(anyTime, (ms) => {
      const within = (difference, step) => difference >= 0 && difference < step;
      return (
        within(readBack(formatRaceTime(ms)) - ms, 10) &&
        within(readBack(formatHandTime(ms)) - ms, 100) &&
        within(ms - readBack(formatStopwatch(ms)), 10)
      );
    }),
    SEEDED,
  );
});

test("a time is rounded to the millisecond before it is rounded up", () => {
  expect(formatInstant(11000.4, 1000)).toBe("0:10.00");
  expect(formatInstant(11000.6, 1000)).toBe("0:10.01");
  expect(formatInstant(999.7, 1000)).toBe("0:00.00");
});

test("without a start an instant reads as local clock time", () => {
  expect(formatInstant(new Date(2027, 0, 6, 9, 5, 7, 31).getTime(), null)).toBe("09:05:07.04");
  expect(formatClockTime(new Date(2027, 0, 6, 23, 59, 59, 995).getTime())).toBe("00:00:00.00");
});

test("a start is named by its source, also through sync", () => {
  expect(describeStart({ startEpochMs: null, startSource: "manual" })).toBe("no start set");
  expect(describeStart({ startEpochMs: 0, startSource: "manual" })).toBe("hand start");
  expect(describeStart({ startEpochMs: 0, startSource: "syncServer", serverStartSource: "manual" })).toBe(
    "hand start, synced",
  );
});
