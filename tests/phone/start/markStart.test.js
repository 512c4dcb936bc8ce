import { Platform } from "react-native";
import { decodeTimes } from "../../../src/capture/timesFile.js";
import { disk } from "../../support/disk";
import { camera } from "../../support/fakeCamera";
import { microphone } from "../../support/fakeMicrophone";
import { speaker } from "../../support/fakeSpeaker";
import { launchFresh } from "../../support/freshApp";
import { shot } from "../../support/startSounds";

const FRAME_MS = 1000 / 30;
let app;

const race = () => app.load("state/raceStore").currentRace();
const clips = () => Object.values(app.load("state/startClipStore").useStartClipStore.getState().clips);
const clipFiles = () => [...disk.files.keys()].filter((uri) => uri.includes("/starts/"));
const readClip = () => app.load("capture/start/clipFiles").readClip(app.load("device/files").files, clips()[0]);
/** A time on `performance.now()`'s scale, on the race's clock. */
const onRaceClock = (ms) => app.load("device/clock").clock.fromMonotonic(ms) + race().clockOffsetMs;

function flashIn(delayMs) {
  const atMs = performance.now() + delayMs;
  camera.scene = (x, y, ms) => (ms >= atMs && ms < atMs + 200 ? 230 : 90);
  return onRaceClock(atMs);
}

function shootIn(delayMs) {
  const atMs = performance.now() + delayMs;
  microphone.soundAt = shot(atMs);
  return onRaceClock(atMs);
}

async function recordClip(lengthMs) {
  await app.tap("Mark start");
  await app.pass(lengthMs);
  await app.tap("Mark start");
  await app.pass(1000);
  await app.pass(1000);
}

/** Work in slices waits for timers. */
async function whileTimePasses(promise) {
  await app.pass(100);
  return promise;
}

async function openClip() {
  await app.tap("Time zero");
  await app.tap(/^Start clip at/);
  await app.pass(500);
}

jest.useFakeTimers();

beforeEach(async () => {
  [camera, microphone, speaker].forEach((device) => device.reset());
  disk.wipe();
  app = await launchFresh();
  await app.tap("New race");
  app.type("Race name", "Heat 1");
  await app.tap("Create race");
  await app.pass(2000);
  // As on a sync client, the race's clock is not the device's.
  app.act(() => app.load("state/raceStore").updateRace(race().id, { clockOffsetMs: 90000 }));
});

afterEach(() => {
  app.unmount();
  jest.clearAllTimers();
});

test("check 6: the flash frame becomes time zero, and every mark shifts by the same amount", async () => {
  const flashMs = flashIn(1000);
  shootIn(1150);
  await app.tap("Mark start");
  await app.pass(1300);
  await app.tap("Start");
  await app.pass(4000);
  const handMs = race().startEpochMs;
  expect(clips()[0].toMs - handMs).toBeCloseTo(2000, 0);
  expect(clips()[0].videoPath).toBeDefined();

  await app.tap("Record");
  await app.pass(3000);
  await app.tap("Back");
  const { addMark, resultsOfRace } = app.load("state/markStore");
  const [capture] = app.load("state/captureStore").capturesOfRace(race().id);
  for (const ms of [4100, 4350])
    app.act(() => void addMark(capture.id, { columnIndex: 0, readFrom: "slit", epochMs: handMs + ms, y: 0.5 }));

  await openClip();
  expect(app.getByText(/^Frame \d+ of \d+: flash$/)).toBeTruthy();
  await app.tap("Previous frame");
  expect(app.getByText(/^Frame \d+ of \d+$/)).toBeTruthy();
  await app.tap("Next frame");
  await app.tap("Use as time zero");

  const { startEpochMs, startSource } = race();
  expect([startSource, clips()[0].selectedFrameEpochMs]).toEqual(["startFrame", startEpochMs]);
  expect(Math.abs(startEpochMs - FRAME_MS / 2 - flashMs)).toBeLessThan(FRAME_MS / 2 + 3);
  const shiftMs = Math.round(handMs - startEpochMs);
  expect(resultsOfRace(race().id).map(({ raceTimeMs }) => raceTimeMs)).toEqual([4100 + shiftMs, 4350 + shiftMs]);
});

test("a gun heard from 100 m puts time zero 292 ms before its sound, and the microphone is given back", async () => {
  const heardMs = shootIn(1013);
  await recordClip(2000);
  expect(app.getByText("Sharp sound")).toBeTruthy();
  await app.tap("Use as time zero");
  app.type("Distance in metres", "100,0 m");
  await app.tap("Use this distance");
  expect(Math.abs(race().startEpochMs - (heardMs - 291.5))).toBeLessThan(4);
  expect(microphone.streams.size).toBe(0);
  if (Platform.OS === "ios") expect(speaker.session).toMatchObject({ category: "playback", isActive: true });
});

test("sound comes back, on time, after a video view has taken iOS's audio session", async () => {
  await app.tap("Mark start");
  await app.pass(1000);
  speaker.session.category = "playback";
  const heardMs = shootIn(1013);
  await app.pass(1200);
  await app.tap("Mark start");
  await app.pass(1000);
  const { sound } = await whileTimePasses(readClip());
  expect(Math.abs(sound.gunMs - heardMs)).toBeLessThan(4);
  expect(microphone.streams.size).toBe(0);
});

test("a microphone that has stopped is not started again under the gun, which it would silence", async () => {
  await app.tap("Mark start");
  await app.pass(500);
  const releaseSpeaker = app.load("device/audioSession").claimSpeaker();
  speaker.session.category = "playback";
  await app.pass(2000);
  expect(speaker.session.category).toBe("playback");
  releaseSpeaker();
});

test("after a long wait the video is kept from 10 s before the flash, and the traces whole", async () => {
  microphone.answer = "denied";
  const flashMs = flashIn(14000);
  await app.tap("Mark start");
  await app.pass(15000);
  await app.tap("Start");
  await app.pass(5000);
  const [{ fromMs, videoTimestampsPath }] = clips();
  const bytes = await app.load("device/files").files.readBytes(videoTimestampsPath);
  expect(Math.abs(decodeTimes(bytes, 0)[0] - (flashMs - 10000))).toBeLessThan(3 * FRAME_MS);
  expect((await readClip()).frames.times[0] - fromMs).toBeLessThan(2 * FRAME_MS);
});

test("a high bit rate does not cost the video its ends, where the start is", async () => {
  const { recorders } = require("../../support/fakeRecorder");
  const { footage } = recorders;
  const packetsFor = (count) => footage.packetsFor(count).map((packet) => ({ ...packet, data: new Uint8Array(400e3) }));
  recorders.footage = { ...footage, packetsFor };
  await recordClip(2000);
  await app.pass(3000);
  recorders.footage = footage;
  expect(clips()[0].videoMissingMs).toBe(0);
});

test("without the microphone frames still work, and allowing it later needs no restart", async () => {
  microphone.answer = "denied";
  flashIn(500);
  await recordClip(1000);
  expect(app.getByText(/: flash$/)).toBeTruthy();
  expect(app.getByText(/^No sound/)).toBeTruthy();
  await app.tap("Back");
  microphone.status = "granted";
  shootIn(500);
  await recordClip(1000);
  expect(app.getByText("Sharp sound")).toBeTruthy();
});

test("Record works during a clip, and Start-finder does not open over it", async () => {
  await app.tap("Mark start");
  await app.pass(1000);
  await app.tap("Record");
  await app.tap("Mark start");
  await app.pass(1000);
  expect([clips().length, app.queryByText("Start-finder")]).toEqual([1, null]);
  await app.pass(5000);
  const [capture] = app.load("state/captureStore").capturesOfRace(race().id);
  expect([capture.videoPath, clips()[0].videoPath]).toEqual([expect.any(String), expect.any(String)]);
});

test("a clip ends by itself after 60 s, and when the app goes to the background", async () => {
  microphone.answer = "denied";
  await app.tap("Mark start");
  await app.pass(61000);
  await app.tap("Mark start");
  await app.pass(950);
  await app.goTo("background");
  await app.pass(100);
  expect(clips().map(({ fromMs, toMs }) => Math.round(toMs - fromMs))).toEqual([60000, 1000]);
});

test("a clip outlasts a restart, strays do not, and it goes with its race", async () => {
  await recordClip(500);
  const kept = clipFiles();
  const { files } = app.load("device/files");
  await files.writeBytes("starts/stray/peaks.f32", new Uint8Array(4));
  await files.writeBytes(`starts/${clips()[0].id}/half.mp4`, new Uint8Array(4));
  await app.goTo("background");
  app.unmount();
  app = await launchFresh();
  expect([clips().length, clipFiles()]).toEqual([1, kept]);

  await app.act(() => app.load("state/captureActions").deleteRace(race().id));
  await app.pass(100);
  expect([clips(), clipFiles(), [...disk.keys.keys()].filter((key) => key.startsWith("startClip"))]).toEqual([
    [],
    [],
    [],
  ]);
});

test("a clip that cannot be written says so, and leaves nothing behind", async () => {
  disk.onWrite = (name) => {
    if (name.includes("peaks")) throw new Error("No space left on device");
  };
  await recordClip(500);
  expect(app.getByText(/The start clip was not saved/)).toBeTruthy();
  expect([clips(), clipFiles()]).toEqual([[], []]);
});
