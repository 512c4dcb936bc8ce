import fc from "fast-check";
import { canMoveLine } from "../../../src/capture/video/canMoveLine.js";
import { findShots } from "../../../src/capture/video/findShots.js";
import { openFootage, parseSlowdown } from "../../../src/capture/video/footage.js";
import { bandOfPixels } from "../../../src/scan/bandOfPixels.js";
import { convertColumn } from "../../../src/scan/colour.js";
import { filmed, remuxed, soundWith } from "../../support/pickedVideos.js";

function open(bytes) {
  const reader = { size: bytes.length, read: async (start, end) => bytes.slice(start, end), close: async () => {} };
  return openFootage({ openReader: async () => reader });
}

test("each frame keeps its own time, however uneven", async () => {
  const { times, fps } = await open(await filmed({ ms: 200, lateMs: (n) => (n === 3 ? 20 : 0) }));
  expect([[...times].map(Math.round), Math.round(fps)]).toEqual([[0, 33, 67, 120, 133, 167], 30]);
});

test.each([
  [30, undefined, true],
  [60, undefined, true],
  [120, undefined, false],
  [240, "240.0", false],
  [30, "240", true],
  [120, "960", true],
])("a file at %d fps that says it was filmed at %s may have been slowed: %s", async (fps, tag, mayBeSlowed) => {
  const tags = tag ? { "com.android.capture.fps": tag } : {};
  const footage = await open(await remuxed(await filmed({ fps, ms: 200 }), { tags }));
  expect(footage).toMatchObject({ mayBeSlowed, filmedFps: tag ? Number(tag) : null });
});

test("Android's own form of that tag, a float, is read too", async () => {
  const bytes = Buffer.from(await remuxed(await filmed({ ms: 200 }), { tags: { "com.android.capture.fps": "here" } }));
  const at = bytes.indexOf("here");
  bytes.writeUInt32BE(23, at - 8);
  bytes.writeFloatBE(240, at);
  expect((await open(Uint8Array.from(bytes))).filmedFps).toBe(240);
});

test.each([
  [/is empty/, async () => new Uint8Array(0)],
  [/not an MP4 or MOV/, async () => new TextEncoder().encode("Lane 4 won, I think. ".repeat(9))],
  [/index of frames is missing/, async () => (await filmed()).slice(0, 500)],
  [/sound, but no picture/, () => remuxed(null, { soundMs: 500 })],
  [/no moving picture/, () => filmed({ ms: 33 })],
  [/longer than 20 minutes/, () => filmed({ fps: 0.1, ms: 1300e3 })],
])("a file that cannot be read is refused with its cause: %s", async (message, make) =>
  expect(open(await make())).rejects.toThrow(message),
);

test("a download that broke off opens with the frames that it has", async () => {
  const { times } = await open((await remuxed(await filmed(), {})).slice(0, -100));
  expect([times.length, Math.round(times[60])]).toEqual([77, 2000]);
});

test("a slowdown is read as people type it, and nothing else is", () => {
  for (const text of ["8", " 8x", "8 X", "8×", "1/8", "8,0", "8 times", "٨"])
    expect(parseSlowdown(text)).toEqual({ value: 8 });
  for (const text of ["", "0", "0.125", "-8", "240", "slow"]) expect(parseSlowdown(text).error).toMatch(/from 1 to 40/);
});

describe("a shot", () => {
  const decoding = (shotsMs) => async (stream, sampleRate) => ({
    sampleRate,
    getChannelData: () => soundWith(shotsMs)(new Uint8Array(stream)),
  });

  test("is found at its time in the file, without its echo, and only near the frame in view", async () => {
    const footage = await open(await remuxed(await filmed({ ms: 200 }), { soundMs: 60000 }));
    const found = await findShots(footage, 40000, decoding([3000, 31234, 31500, 44321]));
    expect(found).toEqual([expect.closeTo(31234, -0.6), expect.closeTo(44321, -0.6)]);
  });

  test("cannot be found without sound, or in sound that does not decode", async () => {
    const silent = await filmed({ ms: 200 });
    await expect(findShots(await open(silent), 0)).rejects.toThrow(/has no sound/);
    const footage = await open(await remuxed(silent, { soundMs: 900 }));
    await expect(findShots(footage, 0, () => Promise.reject(new Error()))).rejects.toThrow(/sound is damaged/);
  });
});

test("any colour comes back from a band of pixels within three levels", () =>
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 3, maxLength: 3 }), (rgb) => {
      const pixels = Uint8Array.from({ length: 32 }, (_, at) => (at % 16 < 8 ? 0 : (rgb[at % 4] ?? 255)));
      const words = new Int32Array(2);
      convertColumn(bandOfPixels(pixels, { width: 4, height: 2 }, 0), 3, 0, 2, words, 0, 1);
      const errors = [...rgb].map((level, channel) => Math.abs(level - new Uint8Array(words.buffer)[4 + channel]));
      expect(Math.max(...errors)).toBeLessThanOrEqual(3);
    }),
    { seed: 7, examples: [[Uint8Array.of(0, 0, 255)], [Uint8Array.of(255, 0, 0)], [Uint8Array.of(255, 255, 0)]] },
  ));

test("the line can be moved only on a finished capture whose video has the scan's own frames", () => {
  const capture = {
    isVideoAligned: true,
    videoFrameCount: 118,
    imageWidthPx: 240,
    slitWidthPx: 2,
    fps: 30,
    pending: [],
  };
  const spoilers = [
    { isVideoAligned: false },
    { isVideoAligned: null },
    { videoFrameCount: 108 },
    { videoFrameCount: undefined },
    { pending: ["fine"] },
  ];
  expect([{}, ...spoilers].map((changes) => canMoveLine({ ...capture, ...changes }))).toEqual([
    true,
    ...spoilers.map(() => false),
  ]);
});
