import fc from "fast-check";
import { createLineLog } from "../../../src/media/video/align/lineLog.js";
import { alignRecording } from "../../../src/media/video/align/alignRecording.js";
import { bandOf, crossingScene, pictureOf } from "../../support/crossingScene.js";

const ORIGIN_MS = 1.8e12;
const STILL = crossingScene([]);

/** Up to 6 levels either way, the same on every run. */
const noise = (...keys) => ((Math.sin(keys.reduce((sum, key) => sum * 31.7 + key, 1)) * 43758.5) % 1) * 6;

/** Resolves to the alignment of three seconds of `scene`, with `errorMs` for how far off it is. */
async function alignmentOf({
  scene,
  fps = 30,
  guessOffMs,
  timeOf = (n) => (n * 1000) / fps,
  isDropped = () => false,
  fileTimeOf = (ms) => ms,
  decode,
}) {
  const times = Array.from({ length: 3 * fps }, (_, n) => timeOf(n));
  const line = createLineLog();
  for (const [n, ms] of times.entries()) {
    if (!isDropped(n)) line.push(bandOf((x, y) => scene(x, y, ms) + noise(x, y, n), ORIGIN_MS + ms, fps));
  }
  const show = async (ms) => pictureOf((x, y) => scene(x, y, ms) + noise(y, x, ms));
  const { offsetMs, alignment } = await alignRecording({
    fileTimes: times.filter((ms) => ms > 400 && ms < 2600).map(fileTimeOf),
    steps: line.between(-Infinity, Infinity),
    guessMs: ORIGIN_MS + guessOffMs,
    decode: decode ?? ((fileMs) => show(times.find((ms) => fileTimeOf(ms) === fileMs))),
  });
  return { ...alignment, errorMs: Math.abs(offsetMs - ORIGIN_MS) };
}

test.each([30, 60, 240])("at %d fps a start that is 300 ms in doubt is aligned with the very frame", (fps) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 900, max: 2000 }), { minLength: 1, maxLength: 3 }),
      fc.integer({ min: -300, max: 300 }),
      fc.constantFrom(2, 3, 5),
      async (crossingsMs, guessOffMs, speed) => {
        const isDropped = (n) => noise(n, guessOffMs) > 5.5;
        const alignment = await alignmentOf({ scene: crossingScene(crossingsMs, speed), fps, guessOffMs, isDropped });
        expect(alignment.errorMs).toBeLessThan(0.01);
        expect(alignment.method).toBe("pictures");
        expect(alignment.withinMs).toBeLessThanOrEqual(Math.ceil(1000 / fps));
      },
    ),
    { seed: 7, numRuns: fps > 60 ? 2 : 6 },
  ),
);

test("a file that rounds its times to 1/600 s is still aligned with the frame at 240 fps", async () => {
  const fileTimeOf = (ms) => Math.round(ms * 0.6) / 0.6;
  const timeOf = (n) => n * 4.1702 + noise(n) / 100;
  const alignment = await alignmentOf({ scene: crossingScene([1300]), fps: 240, guessOffMs: -120, timeOf, fileTimeOf });
  expect(alignment.errorMs).toBeLessThan(1);
  expect(alignment.withinMs).toBeLessThanOrEqual(2);
});

test("a flash of two frames is enough", async () => {
  const scene = (x, y, ms) => STILL(x, y) + (ms >= 1500 && ms < 1560 ? 80 : 0);
  expect(await alignmentOf({ scene, guessOffMs: 280 })).toMatchObject({ errorMs: 0, method: "pictures", withinMs: 0 });
});

test("an uneven frame rate aligns a still scene, with nothing decoded", async () => {
  const timeOf = (n) => (n * 1000) / 30 + noise(n) / 2;
  const alignment = await alignmentOf({ scene: STILL, guessOffMs: -250, timeOf });
  expect(alignment).toEqual({ errorMs: expect.closeTo(0), method: "rhythm", withinMs: 0, pictures: 0 });
});

test.each([
  ["nothing moves", { scene: STILL }],
  ["frames cannot be decoded", { decode: async () => null }],
  ["the decoder gives black frames", { decode: async () => pictureOf(() => 0) }],
])("where %s, the nearest frame to the recorder's guess is taken, and the alignment says so", async (_, changes) => {
  const alignment = await alignmentOf({ scene: crossingScene([1500]), guessOffMs: 105, ...changes });
  expect(alignment).toMatchObject({ errorMs: expect.closeTo(100), method: "clock" });
  expect(alignment.withinMs).toBeGreaterThanOrEqual(300);
});

test("the line is empty from a second after the last movement, whatever the noise", () => {
  const line = createLineLog();
  const scene = crossingScene([1000]);
  const busy = [];
  for (let ms = 0; ms < 3000; ms += 40) {
    line.push(bandOf((x, y) => scene(x, y, ms) + noise(x, y, ms), ms, 30));
    if (!line.isEmptyAt(ms)) busy.push(ms);
  }
  expect([busy[0], busy.at(-1)]).toEqual([expect.closeTo(1000, -2.4), expect.closeTo(2150, -2.4)]);
});
