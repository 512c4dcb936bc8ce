import fc from "fast-check";
import { parseStopwatchTime, parseWind } from "../../../src/meet/typedResults.js";
import { formatRaceTime } from "../../../src/timing/format.js";

test.each([
  [" +1,2 m/s", 1.2],
  ["− 0.4", -0.4],
  ["2.01", 2.1],
  ["-2.09", -2],
  ["-0.04", 0],
  ["", null],
])("the wind %j is %p", (text, value) => expect(parseWind(text)).toEqual({ value }));

test.each(["calm", "25", "1.2.3"])("the wind %j is refused", (text) => expect(parseWind(text).error).toMatch(/wind/));

test.each([
  [" 12,4h", 12400],
  ["12.43 s", 12430],
  ["75", 75000],
  ["2:05", 125000],
  ["2.05.31", 125310],
  [`2'05"31`, 125310],
  ["1:02:05.3", 3725300],
])("the stopwatch time %j is %i ms", (text, value) => expect(parseStopwatchTime(text)).toEqual({ value }));

test.each(["", "0", "-3", "fast", "1:75.0", "2:5.3", "2:05:31", "25:00:00.0"])("the time %j is refused", (text) =>
  expect(parseStopwatchTime(text)).toEqual({ error: expect.any(String) }),
);

test("any time that the app shows can be typed back", () => {
  const property = (hundredths) => parseStopwatchTime(formatRaceTime(hundredths * 10)).value === hundredths * 10;
  fc.assert(fc.property(fc.integer({ min: 1, max: 2000000 }), property), { seed: 3 });
});
