import { nextHeatName } from "../../../src/timing/heats.js";

test.each([
  ["Heat 1", [], "Heat 2"],
  ["Boys heat9", [], "Boys heat10"],
  ["Girls 100", [], "Girls 100 Heat 2"],
  ["Heat 1", ["Heat 2", "Heat 3"], "Heat 4"],
  ["x".repeat(60), [], `${"x".repeat(53)} Heat 2`],
])("after %s, with %j taken, comes %s", (name, taken, next) => expect(nextHeatName(name, taken)).toBe(next));
