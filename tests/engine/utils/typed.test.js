import { parseAddress, parseCode } from "../../../src/sync/typedAddress.js";
import { parseDistance } from "../../../src/timing/sound.js";
import { MARK_LABEL, RACE_NAME, readText } from "../../../src/utils/typed.js";

test("stray spaces, line breaks and split accents are tidied", () => {
  expect(readText("  Zoe\u0308 \n\t Heat\u00a01 ", RACE_NAME)).toEqual({ value: "Zoë Heat 1" });
});

test("controls that reverse text are dropped, and joiners are kept", () => {
  expect(readText("\u202eHeat\u2067 1\u200f", RACE_NAME)).toEqual({ value: "Heat 1" });
  expect(readText("🏃\u200d♀️", MARK_LABEL)).toEqual({ value: "🏃\u200d♀️" });
});

test("a race name has 1 to 60 characters", () => {
  expect(readText("   ", RACE_NAME)).toEqual({ error: "Type a race name." });
  expect(readText("x".repeat(60), RACE_NAME).value).toHaveLength(60);
  expect(readText("x".repeat(61), RACE_NAME).error).toMatch(/60 characters, and this has 61/);
});

test("a label may be empty, and is counted in characters rather than code units", () => {
  expect(readText("", MARK_LABEL)).toEqual({ value: "" });
  expect(readText("🏃".repeat(30), MARK_LABEL).error).toBeUndefined();
});

test.each([
  [parseCode, "٠٩٣٤", "0934"],
  [parseCode, "۰۹۳۴", "0934"],
  [parseCode, "०९३४", "0934"],
  [parseCode, "০৯৩৪", "0934"],
  [parseDistance, "١٢٫٥", 12.5],
  [parseDistance, "１００ｍ", 100],
  [parseAddress, "192。168。1。20", { host: "192.168.1.20", port: 41230 }],
  [parseAddress, "\u202a192.168.1.20\u202c", { host: "192.168.1.20", port: 41230 }],
])("%p reads %j, as another language's keypad or a paste gives it", (parse, text, value) => {
  expect(parse(text)).toEqual({ value });
});
