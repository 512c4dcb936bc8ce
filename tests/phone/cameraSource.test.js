// The phone's FrameSource, against the fake of VisionCamera.
import { Platform } from "react-native";
import { readSleptMs } from "../../src/device/uptime";
import { cutBand } from "../../src/scan/band.js";
import { buildSlit } from "../../src/scan/slit.js";
import { runAtOnce } from "../../src/utils/runAtOnce.js";
import { Accelerometer, motion } from "../fakes/expo-sensors";
import { speckle, uprightFrame } from "../support/bandPixels";
import { camera } from "../support/fakeCamera";
import { app, buildApp } from "../support/phone";
import { pass } from "../support/phoneTime";

const isIos = Platform.OS === "ios";
let source;

async function open(options) {
  const sleeping = readSleptMs();
  await pass(700);
  const seen = { bands: [], errors: [] };
  const opening = app.devices.openCameraSource({
    guideX: 0.5,
    targetFps: null,
    mayAsk: true,
    withVideo: true,
    sleptMs: await sleeping,
    onBand: (band) => seen.bands.push(band),
    onError: (error) => seen.errors.push(error.message),
    ...options,
  });
  [source] = await Promise.all([opening, pass(100)]);
  return seen;
}

/** Returns the list that gains the true time of each frame filmed. */
function filmSpeckle() {
  const times = [];
  camera.scene = (x, y, timeMs) => speckle(times.at(-1) === timeMs ? times.length - 1 : times.push(timeMs) - 1)(x, y);
  return times;
}

beforeEach(() => {
  jest.useFakeTimers();
  buildApp();
  camera.reset();
  motion.sleptMs = 5 * 3600e3;
});
afterEach(async () => {
  source?.close();
  await pass(0);
  expect(camera).toMatchObject({ running: null, undisposedFrames: 0, aborts: [] });
});

test.each([
  [30, 2, "ltr"],
  [240, 16, "rtl"],
])("at %i fps it gives the slit image of replay's upright frames", async (fps, slitWidthPx, direction) => {
  Object.assign(camera, { maxFps: fps, frameSize: { width: 96, height: 16 } });
  const filmed = filmSpeckle();
  const { bands } = await open({ guideX: 0.3 });
  await pass(1000);

  const colour = isIos ? "bt709-full" : "bt601-full";
  const replayed = filmed
    .map((ms, n) => uprightFrame({ ...camera.frameSize, pixelAt: speckle(n), timestampMs: ms, colour }))
    .slice(-bands.length)
    .map((frame) => cutBand(frame, 0.3, fps));
  const [ours, theirs] = [bands, replayed].map((all) => runAtOnce(buildSlit(all, { slitWidthPx, direction })));
  expect(bands.length).toBeGreaterThan(0.6 * fps);
  expect(ours.raster.words.join()).toBe(theirs.raster.words.join());
});

test.each([
  // The sleep is read from the accelerometer, whose fake events take 2 ms to arrive.
  ...(isIos ? [] : [["boot", "boot", 2]]),
  ["monotonic", "monotonic", 0],
])("stamps on the %s clock give the time of exposure, after hours of sleep", async (stamps, name, errorMs) => {
  Object.assign(camera, { clock: stamps, latencyMs: 80 });
  const filmed = filmSpeckle();
  const { bands } = await open();
  await pass(1000);
  expect(source.clockMapping.name).toBe(name);
  expect(bands.at(-1).timestampMs - app.devices.clock.fromMonotonic(filmed.at(-1))).toBeCloseTo(errorMs, 2);
});

test("the time slept is read rightly although the thread was busy as the reading began", async () => {
  const listening = jest.spyOn(Accelerometer, "addListener");
  motion.uiBusyMs = isIos ? 200 : 0;
  const sleeping = readSleptMs();
  for (let waitedMs = 200; !isIos && waitedMs > 20; waitedMs -= 20) {
    listening.mock.lastCall[0]({ timestamp: (performance.now() + motion.sleptMs - waitedMs) / 1000 });
  }
  await pass(700);
  expect(Math.abs((await sleeping) - motion.sleptMs)).toBeLessThan(2.01);
});

test("stamps on an unknown clock are late by the latency, and keep their spacing", async () => {
  Object.assign(camera, { clock: 9e9, latencyMs: 60 });
  const filmed = filmSpeckle();
  const { bands } = await open();
  await pass(2500);
  const lateness = bands.map(
    (band, n) => band.timestampMs - app.devices.clock.fromMonotonic(filmed.at(n - bands.length)),
  );
  expect(source.clockMapping.name).toBe("arrival");
  expect(Math.min(...lateness)).toBeGreaterThanOrEqual(59.99);
  expect(Math.max(...lateness) - Math.min(...lateness)).toBeLessThan(0.01);
});

test.each([
  [240, null, 240],
  [240, 60, 60],
  [100, 240, 60],
  [24, null, 24],
])("a camera of up to %i fps, with the target %s, runs at %i without stabilisation", async (maxFps, targetFps, fps) => {
  camera.maxFps = maxFps;
  await open({ targetFps });
  expect(source.fps).toBe(fps);
  expect(camera.running.constraints).toEqual(
    expect.arrayContaining([{ videoStabilizationMode: "off" }, { previewStabilizationMode: "off" }]),
  );
});

test("the guide moves without a restart", async () => {
  const { bands } = await open();
  source.setGuide(0.75);
  await pass(500);
  expect(bands.at(-1).left + bands.at(-1).guide).toBe(54);
  expect(camera.starts).toHaveLength(1);
});

test("a camera that cannot bind three streams runs without video", async () => {
  camera.refuses = "video";
  const { bands } = await open();
  await pass(500);
  expect(source.video).toBeNull();
  expect(bands.length).toBeGreaterThan(0);
});

test("a camera that binds nothing is let go, and opens later", async () => {
  camera.refuses = "all";
  await expect(open()).rejects.toThrow("surface combination");
  camera.refuses = null;
  await open();
  expect(source.video.kind).toBe("camera");
});

test("a tap holds focus and exposure on that spot, short where the camera allows, until it closes", async () => {
  await open();
  await pass(200);
  await Promise.all([source.focusAt({ x: 0.25, y: 0.6 }), pass(500)]);
  expect(camera.focus).toEqual({ x: 0.6, y: 0.75, options: { adaptiveness: "locked", autoResetAfter: null } });
  expect(camera.exposure).toEqual(isIos ? { duration: 0.001, iso: expect.closeTo(416.67, 1) } : { bias: -7 });
  source.close();
  await pass(0);
  expect(camera).toMatchObject({ focus: null, exposure: null });
});

test("the torch is offered only where there is one", async () => {
  await open();
  await source.setTorch(true);
  await source.setTorch(false);
  expect(camera.torch.map(({ isOn }) => isOn)).toEqual([true, false]);
  source.close();
  camera.hasTorch = false;
  await open();
  expect(source.setTorch).toBeUndefined();
});
