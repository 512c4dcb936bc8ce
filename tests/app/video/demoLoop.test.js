import { readFileSync } from "node:fs";
import { timesOf } from "../../../src/media/video/planCut.js";
import { app, launch, now } from "../../support/phone";
import { readWhole } from "../../support/recordedVideos";
import { pass, press, readClip } from "../../support/videoRig";

const ASSET = require("../../../assets/demo-race.mp4");
const LOOP_MS = 10000;
let loop;
let originMs;

/** Each frame shown must be the loop's frame for its time, counted from `originAt(timeMs)`. */
async function expectLoopFrames(pressed, originAt) {
  const loopTimes = timesOf(loop.frames);
  const wanted = [...pressed.result.times].map((ms) => {
    const index = Math.round(((ms - originAt(ms)) / LOOP_MS) * loopTimes.length) % loopTimes.length;
    return loop.frames.find((frame) => frame.timeMs === loopTimes[index]).data.join();
  });
  expect((await readClip(pressed)).shown.map(({ data }) => data.join())).toEqual(wanted);
}

beforeAll(async () => {
  loop = await readWhole(Uint8Array.from(readFileSync("assets/demo-race.mp4")));
  jest.useFakeTimers();
  await launch();
});

beforeEach(() => {
  originMs = now();
  const video = { kind: "loop", asset: ASSET, durationMs: LOOP_MS, getOriginMs: () => originMs };
  app.camera.store.setState({ source: { fps: 30, video } });
});

afterEach(() => app.camera.store.setState({ source: null }));

test.each([5010, 9510, 31010])("a Record %d ms into the demo is cut from the loop, also across its end", async (ms) => {
  await pass(ms);
  const pressed = press();
  await pass(2500);
  expect(pressed.result).toMatchObject({ gaps: [], times: { length: 120 }, alignment: { withinMs: 0 } });
  await expectLoopFrames(pressed, () => originMs);
});

test("Start within the window joins the scene before it to the flash", async () => {
  await pass(3010);
  const idleOriginMs = originMs;
  const pressed = press();
  await pass(745);
  originMs = now();
  await pass(2000);
  expect(pressed.result.gaps).toEqual([]);
  expect([...pressed.result.times]).toContain(originMs);
  await expectLoopFrames(pressed, (ms) => (ms < originMs ? idleOriginMs : originMs));
});
