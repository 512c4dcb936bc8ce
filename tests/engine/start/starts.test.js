import { clearStart, keepVideoFrom, likelyStart, listStarts } from "../../../src/capture/start/starts.js";

const CLIP = { fromMs: 0, toMs: 60000 };
const caught = (flashesMs, shotsMs) => ({ frames: { flashesMs }, sound: { shotsMs } });
const frame = (epochMs) => ({ kind: "frame", epochMs });
const sound = (epochMs) => ({ kind: "sound", epochMs });

test.each([
  ["a flash and its bang from 100 m", [1000], [1290], [frame(1000)]],
  ["a bang just before its flash's frame", [1020], [1000], [frame(1020)]],
  ["a bang, and a flash long after", [3000], [1000], [sound(1000), frame(3000)]],
  ["a bang and two echoes", [], [1000, 1300, 1800], [sound(1000)]],
  ["nothing", [], [], []],
])("the starts in %s", (_, flashesMs, shotsMs, starts) => {
  expect(listStarts(caught(flashesMs, shotsMs))).toEqual(starts);
});

test.each([
  ["the one nearest the Start press", 15300, frame(15000)],
  ["the false one, if Start was pressed for that", 2200, frame(2000)],
  ["the last, with no press", null, frame(15000)],
  ["the last, where the race's start is an earlier heat's", -90000, frame(15000)],
])("after a false start the finder opens on %s", (_, startEpochMs, pick) => {
  expect(likelyStart(CLIP, caught([2000, 15000], [2290, 3400, 15290]), startEpochMs)).toEqual(pick);
});

test("an echo that is nearer the press than its shot is not taken", () => {
  expect(likelyStart(CLIP, caught([], [15000, 15300]), 15280)).toEqual(sound(15000));
});

test.each([
  ["the shot that the press answered", [2000, 15000], 15250, sound(15000)],
  ["none far from the press", [2000], 15250, null],
  ["neither of two near the press", [14000, 15100], 15250, null],
  ["the only one, with no press", [2000], null, sound(2000)],
  ["the only one, long after an earlier heat's press", [2000], -90000, sound(2000)],
  ["neither of two, with no press", [2000, 15000], null, null],
])("a clear start is %s", (_, shotsMs, startEpochMs, pick) => {
  expect(clearStart(CLIP, caught([], shotsMs), startEpochMs)).toEqual(pick);
});

test.each([
  ["a flash and a start", [50000], [], 50300, 40000],
  ["a shot and a very late start", [], [20000], 58000, 10000],
  ["a start before the shot", [], [50000], 49000, 39000],
  ["a shot long before a flash", [50000], [15000], 50300, 5000],
  ["a short wait", [4000], [], 4300, 0],
  ["a start alone", [], [], 58000, 0],
  ["a flash alone", [50000], [], null, 0],
  ["a flash, and the start of an earlier race", [50000], [], -5000, 0],
])("the video to keep of a clip with %s", (_, flashesMs, shotsMs, startEpochMs, fromMs) => {
  expect(keepVideoFrom(CLIP, caught(flashesMs, shotsMs), startEpochMs)).toBe(fromMs);
});
