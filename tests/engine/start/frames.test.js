import { brightnessOf, findFlashes } from "../../../src/capture/start/flash.js";
import { frameBeside, nextFlash, nextSound, soundNear, zeroOf } from "../../../src/capture/start/picks.js";
import { lightTrace, soundTrace } from "../../../src/capture/start/traces.js";
import { greyBand } from "../../support/plainBands.js";

function film(fps, levelAt) {
  const times = Float64Array.from({ length: 4 * fps }, (_, n) => (n * 1000) / fps);
  return { times, brightness: Float32Array.from(times, (ms, n) => 100 + 0.2 * Math.sin(n * n) + levelAt(ms)) };
}

const pulse = (fromMs, lengthMs, level) => (ms) => (ms >= fromMs && ms < fromMs + lengthMs ? level : 0);

test("brightness is the band's mean luma", () => {
  expect(brightnessOf(greyBand({ timestampMs: 0, lumaAt: () => 77 }))).toBe(77);
});

describe.each([30, 240])("at %i fps", (fps) => {
  const frameMs = 1000 / fps;

  test.each([
    ["of one frame", pulse(1000, frameMs, 60)],
    ["from a torch", pulse(1000, 200, 60)],
    ["that is faint", pulse(1000, 100, 3)],
    ["whose first frame is partly lit", (ms) => pulse(1000, 200, 8)(ms) + pulse(1001, 199, 70)(ms)],
    ["after the light has changed for good", (ms) => pulse(300, 9000, 40)(ms) + pulse(1000, 100, 20)(ms)],
  ])("a flash %s is found at its first frame", (_, levelAt) => {
    expect(findFlashes(film(fps, levelAt))).toEqual([1000]);
  });

  test("a false start's flash and a brighter one after it are both found", () => {
    expect(findFlashes(film(fps, (ms) => pulse(1000, 100, 30)(ms) + pulse(2500, 100, 60)(ms)))).toEqual([1000, 2500]);
  });

  test.each([
    ["a still picture", () => 0],
    ["a passing cloud", (ms) => 30 * Math.sin(ms / 700)],
    ["flickering lamps", (ms) => 6 * Math.sin((2 * Math.PI * ms) / 10 + 1)],
  ])("%s is no flash", (_, levelAt) => {
    expect(findFlashes(film(fps, levelAt))).toEqual([]);
  });
});

test("Flash goes round all of them", () => {
  const next = (epochMs) => nextFlash({ flashesMs: [1000, 14000] }, { epochMs }).epochMs;
  expect([0, 1000, 14000].map(next)).toEqual([1000, 14000, 1000]);
});

test.each([
  ["a frame, by the wait since the one before", { kind: "frame", epochMs: 100 }, 100, 100, 67],
  ["a sharp sound, by the microphone", { kind: "sound", epochMs: 500 }, 0, 500, 40],
  ["a far sound, also by the air's warmth", { kind: "sound", epochMs: 500 }, 100, 208.5, 49],
  ["a sound that was only pointed at, by far more", { kind: "sound", epochMs: 600 }, 0, 600, 140],
])("time zero is in doubt for %s", (_, pick, metres, epochMs, errorMs) => {
  const contents = { frames: { times: Float64Array.of(0, 33, 100) }, sound: { soundsMs: [500] } };
  expect(zeroOf(contents, pick, metres)).toEqual({ epochMs: expect.closeTo(epochMs, 1), errorMs });
});

test("a step goes to the neighbouring frame, also from a sound between two, and stops at the ends", () => {
  const frames = { times: Float64Array.of(0, 33, 66) };
  const step = (epochMs, by) => frameBeside(frames, epochMs, by)?.epochMs;
  expect([step(33, 1), step(33, -1), step(30, 1), step(30, -1)]).toEqual([66, 0, 33, 0]);
  expect([step(0, -1), step(66, 1)]).toEqual([undefined, undefined]);
});

test("a tap picks a sharp sound within reach, and Next sound goes round", () => {
  const sound = { startMs: 0, peaks: new Float32Array(3000), soundsMs: [500.5, 2000.5] };
  expect([450, 900, 9000].map((ms) => soundNear(sound, ms, 100).epochMs)).toEqual([500.5, 900, 3000]);
  expect([500.5, 2000.5].map((epochMs) => nextSound(sound, { kind: "sound", epochMs }).epochMs)).toEqual([
    2000.5, 500.5,
  ]);
});

test("a trace loses no single peak or frame, however far it is zoomed out", () => {
  const view = { fromMs: 0, toMs: 4000 };
  const peaks = new Float32Array(4000).fill(0.5, 2500, 2501);
  expect(soundTrace({ startMs: 0, peaks }, view, 4)).toEqual([0, 0, 1, 0]);
  expect(lightTrace(film(240, pulse(2500, 4, 50)), view, 4).map(Math.round)).toEqual([0, 0, 1, 0]);
});
