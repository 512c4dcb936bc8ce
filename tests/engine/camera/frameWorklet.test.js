import fc from "fast-check";
import { runInNewContext } from "node:vm";
import { scheduleOnRN } from "react-native-worklets";
import { runSourceOnHermes } from "../../../scripts/bench/hermes.mjs";
import { createFrameWorklet } from "../../../src/device/camera/frameWorklet.js";
import { bandWidthFor } from "../../../src/scan/band.js";
import { guideColumn } from "../../../src/scan/guide.js";
import { bandPixel, speckle } from "../../support/bandPixels.js";
import { phoneFrame, phonePlanes } from "../../support/phoneFrames.js";

jest.mock("react-native-worklets", () => ({ scheduleOnRN: (post, ...args) => post(...args) }));

const SENSOR_MS = 123456.75;
const workletFor = ({ os, fps, guideX }, post) =>
  createFrameWorklet({ isIos: os === "ios", fps, guide: { getBlocking: () => guideX }, post });

function bandOf(shot, pixelFormat) {
  const frame = phoneFrame(shot.os, phonePlanes(shot), SENSOR_MS, pixelFormat);
  let band;
  workletFor(shot, (posted) => (band = posted))(frame);
  expect(frame.isValid).toBe(false);
  return band;
}

const even = (min, max) => fc.integer({ min: min / 2, max: max / 2 }).map((half) => 2 * half);
const shots = fc.record({
  os: fc.constantFrom("ios", "android"),
  width: even(16, 120),
  height: even(2, 24),
  orientation: fc.constantFrom("left", "right", "up", "down"),
  padding: even(0, 32),
  isPlanar: fc.boolean(),
  fps: fc.constantFrom(15, 30, 60, 240),
  guideX: fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0, max: 1, noNaN: true })),
  pixelAt: fc.nat(255).map(speckle),
});

test("a band holds exactly the upright pixels around the guide, in every layout of both phones", () => {
  const holds = (shot) => {
    const band = bandOf(shot);
    expect(band).toMatchObject({ timestampMs: SENSOR_MS, frameWidth: shot.width, height: shot.height });
    expect(band.width).toBe(bandWidthFor(shot.fps, shot.width));
    expect(band.left + band.guide).toBe(guideColumn(shot.guideX, shot.width));
    expect(band.guide >= 0 && band.guide < band.width).toBe(true);
    const grid = (read) =>
      Array.from({ length: band.width * band.height }, (_, n) => read(n % band.width, Math.floor(n / band.width)));
    expect(grid((x, y) => bandPixel(band, x, y)).join()).toBe(grid((x, y) => shot.pixelAt(band.left + x, y)).join());
  };
  fc.assert(fc.property(shots, holds), { seed: 2, numRuns: 300 });
});

const SHOT = { width: 48, height: 8, padding: 4, fps: 60, guideX: 0.7, pixelAt: speckle(1) };

test.each([
  ["ios", "yuv-420-8-bit-full", "bt709-full"],
  ["android", "yuv-420-8-bit-full", "bt601-full"],
  ["android", "yuv-420-8-bit-video", "bt601-video"],
])("%s frames in %s are read as %s", (os, pixelFormat, colour) => {
  expect(bandOf({ ...SHOT, os }, pixelFormat).colour).toBe(colour);
});

test("a frame that cannot be read is still given back to the camera", () => {
  const frame = { getPlanes: () => null, dispose: jest.fn() };
  expect(() => workletFor({ ...SHOT, os: "ios" })(frame)).toThrow();
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

// On a phone a worklet is rebuilt in another runtime from its source text and a copy of what it captured.
describe("as serialised for the camera's thread", () => {
  function toSource(value, standIns) {
    if (standIns.has(value)) return standIns.get(value);
    if (value?.__workletHash)
      return `(${value.__initData.code}).bind(${toSource({ __closure: value.__closure }, standIns)})`;
    if (typeof value === "function") throw new Error(`${value.name} is captured, and is not a worklet.`);
    if (typeof value !== "object") return JSON.stringify(value);
    return `{${Object.entries(value).map(([key, part]) => `${key}: ${toSource(part, standIns)}`)}}`;
  }

  function programFor(shot) {
    const post = () => {};
    const worklet = workletFor(shot, post);
    const standIns = new Map([
      [post, "null"],
      [worklet.__closure.guide, `{ getBlocking: () => ${shot.guideX} }`],
      [scheduleOnRN, "(post, band) => print(JSON.stringify({ ...band, data: Array.from(band.data) }))"],
    ]);
    const layout = phonePlanes(shot);
    const planes = layout.planes.map((plane) => ({ ...plane, bytes: [...plane.bytes] }));
    return `
      var frame = ${JSON.stringify(phoneFrame(shot.os, layout, SENSOR_MS))};
      frame.dispose = () => {};
      frame.getPlanes = () => ${JSON.stringify(planes)}.map((plane) => ({
        ...plane, getPixelBuffer: () => new Uint8Array(plane.bytes).buffer,
      }));
      ${toSource(worklet, standIns)}(frame);`;
  }

  function runInBareContext(program) {
    let printed;
    runInNewContext(program, { print: (text) => (printed = text) });
    return printed;
  }

  function expectSameBand(run, [os, orientation]) {
    const shot = { ...SHOT, os, orientation };
    const band = bandOf(shot);
    expect(JSON.parse(run(programFor(shot)))).toEqual({ ...band, data: [...band.data] });
  }

  const cases = ["ios", "android"].flatMap((os) => ["left", "down"].map((orientation) => [os, orientation]));

  test.each(cases)("it cuts the same band in a bare context (%s, %s)", (...shot) => {
    expectSameBand(runInBareContext, shot);
  });

  // The package's Linux binary is for x86-64 alone.
  const hasHermes = process.platform !== "linux" || process.arch === "x64";
  (hasHermes ? test : test.skip).each(cases)("it cuts the same band on Hermes (%s, %s)", (...shot) => {
    expectSameBand(runSourceOnHermes, shot);
  });
});
