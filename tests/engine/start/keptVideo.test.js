import { keepVideoFrom } from "../../../src/capture/start/keptVideo.js";

test.each([
  ["a flash and a start", { flashMs: 50000, startMs: 50300 }, 40000],
  ["a shot and a very late start", { gunMs: 20000, startMs: 58000 }, 10000],
  ["a start before the shot", { gunMs: 50000, startMs: 49000 }, 39000],
  ["a shot long before a flash", { gunMs: 15000, flashMs: 50000, startMs: 50300 }, 5000],
  ["a short wait", { flashMs: 4000, startMs: 4300 }, 0],
  ["a start alone", { startMs: 58000 }, 0],
  ["a flash alone", { flashMs: 50000 }, 0],
  ["a flash, and the start of an earlier race", { flashMs: 50000, startMs: -5000 }, 0],
])("the video to keep of a clip with %s", (_, { flashMs = null, gunMs = null, startMs = null }, fromMs) => {
  expect(keepVideoFrom({ fromMs: 0, toMs: 60000 }, { frames: { flashMs }, sound: { gunMs } }, startMs)).toBe(fromMs);
});
