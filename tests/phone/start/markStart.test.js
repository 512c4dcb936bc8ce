import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { readClip as readClipFiles } from "../../../src/capture/start/clipFiles.js";
import { decodeTimes } from "../../../src/capture/timesFile.js";
import { useAppStore } from "../../../src/components/common/appContext";
import ShotOffer from "../../../src/components/start/ShotOffer";
import { selectCurrentRace } from "../../../src/state/races/createRaceBook";
import { disk } from "../../support/disk";
import { camera } from "../../support/fakeCamera";
import { microphone } from "../../support/fakeMicrophone";
import { recorders } from "../../support/fakeRecorder";
import { speaker } from "../../support/fakeSpeaker";
import { addMark, app, currentRace, newPhone, resultsOfRace, toast } from "../../support/phone";
import { renderScreens } from "../../support/screens";
import { shot } from "../../support/startSounds";
import { goTo, launchWhole, pass, tap, type } from "../../support/wholeApp";

const FRAME_MS = 1000 / 30;

const clips = () => Object.values(app.startClips.store.getState().clips);
const clipFiles = () => [...disk.files.keys()].filter((uri) => uri.includes("/starts/"));
const readClip = () => readClipFiles(app.devices.files, clips()[0]);
/** A time on `performance.now()`'s scale, on the race's clock. */
const onRaceClock = (ms) => app.devices.clock.fromMonotonic(ms) + currentRace().clockOffsetMs;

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
  await tap("Mark start");
  await pass(lengthMs);
  await tap("Mark start");
  await pass(1000);
  await pass(1000);
}

/** Work in slices waits for timers. */
async function whileTimePasses(promise) {
  await pass(100);
  return promise;
}

async function openClip() {
  await tap("Time zero");
  await tap(/^Start clip at/);
  await pass(500);
}

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  await launchWhole();
  await tap("New race");
  type("Race name", "Heat 1");
  await tap("Create race");
  await pass(2000);
  // As on a sync client, the race's clock is not the device's.
  act(() => app.races.updateRace(currentRace().id, { clockOffsetMs: 90000 }));
});

test("check 6: the flash frame becomes time zero, and every mark shifts by the same amount", async () => {
  const flashMs = flashIn(1000);
  shootIn(1150);
  await tap("Mark start");
  await pass(1300);
  await tap("Start");
  await pass(4000);
  const handMs = currentRace().startEpochMs;
  expect(clips()[0].toMs - handMs).toBeCloseTo(2000, 0);
  expect(clips()[0].videoPath).toBeDefined();

  await tap("Record");
  await pass(3000);
  await tap("Back");
  const [capture] = app.captures.capturesOfRace(currentRace().id);
  for (const ms of [4100, 4350])
    act(() => void addMark(capture.id, { columnIndex: 0, readFrom: "slit", epochMs: handMs + ms, y: 0.5 }));

  await openClip();
  expect(screen.getByText(/^Frame \d+ of \d+: flash$/)).toBeTruthy();
  await tap("Previous frame");
  expect(screen.getByText(/^Frame \d+ of \d+$/)).toBeTruthy();
  await tap("Next frame");
  await tap("Use as time zero");

  const { startEpochMs, startSource } = currentRace();
  expect([startSource, clips()[0].selectedFrameEpochMs]).toEqual(["startFrame", startEpochMs]);
  expect(Math.abs(startEpochMs - FRAME_MS / 2 - flashMs)).toBeLessThan(FRAME_MS / 2 + 3);
  const shiftMs = Math.round(handMs - startEpochMs);
  expect(resultsOfRace(currentRace().id).map(({ raceTimeMs }) => raceTimeMs)).toEqual([4100 + shiftMs, 4350 + shiftMs]);
});

test("a gun heard from 100 m puts time zero 292 ms before its sound, and the microphone is given back", async () => {
  const heardMs = shootIn(1013);
  await recordClip(2000);
  expect(screen.getByText("Sharp sound")).toBeTruthy();
  await tap("Use as time zero");
  type("Distance in metres", "100,0 m");
  await tap("Use this distance");
  expect(Math.abs(currentRace().startEpochMs - (heardMs - 291.5))).toBeLessThan(4);
  expect(microphone.streams.size).toBe(0);
  if (Platform.OS === "ios") expect(speaker.session).toMatchObject({ category: "playback", isActive: true });
});

test("a step from a far gun's sound begins where it was fired, and the distance is not asked again", async () => {
  const heardMs = shootIn(1013);
  await recordClip(2000);
  await tap("Next frame");
  await tap("At the finish of a 100 m");
  await tap("Use as time zero");
  expect(Math.abs(currentRace().startEpochMs - (heardMs - 291.5))).toBeLessThan(FRAME_MS + 4);
  expect(currentRace().startErrorMs).toBe(34);
});

test("after a false start the finder opens on the flash nearest the Start press, and goes round", async () => {
  const atMs = performance.now() + 500;
  camera.scene = (x, y, ms) => (ms >= atMs && (ms - atMs) % 3000 < 200 && ms < atMs + 4000 ? 230 : 90);
  await tap("Mark start");
  await pass(3700);
  await tap("Start");
  await pass(3000);
  await openClip();
  expect(screen.getByText(/: flash 2 of 2$/)).toBeTruthy();
  await tap("Next flash");
  expect(screen.getByText(/: flash 1 of 2$/)).toBeTruthy();
});

describe("the offer of a recorded shot", () => {
  const Offer = () => <ShotOffer race={useAppStore("races", selectCurrentRace)} />;

  /** Runs a heat that is started by hand 250 ms after its shot is heard, or with no shot. */
  async function startHeat({ hasShot = true } = {}) {
    const heardMs = hasShot && shootIn(713);
    await act(async () => void app.startClips.pressMarkStart());
    await pass(963);
    act(() => app.races.pressStartStop(app.devices.clock.now()));
    await pass(3000);
    await pass(500);
    return heardMs;
  }

  beforeEach(async () => {
    app.camera.holdCamera();
    screen.unmount();
    renderScreens({ Offer });
    await pass(500);
  });

  test("asks for the distance once, and in the event's next heat takes one tap", async () => {
    await startHeat();
    await tap("Use the shot");
    await tap("At the finish of a 100 m");
    expect(screen.queryByText("Use the shot")).toBeNull();

    act(() => void app.races.createRace({ name: "Heat 2" }));
    const heardMs = await startHeat();
    expect(screen.getByText("Shot heard from 100 m: times +0.54 s")).toBeTruthy();
    await tap("Use the shot");
    expect(Math.abs(currentRace().startEpochMs - (heardMs - 291.5))).toBeLessThan(4);
    expect(currentRace()).toMatchObject({ startSource: "startFrame", startErrorMs: 49 });

    act(() => void app.races.createRace({ name: "Heat 1", eventLabel: "400 m" }));
    await startHeat();
    await tap("Use the shot");
    expect(screen.getByText("How far away was the gun?")).toBeTruthy();
  });

  test("says when the clip caught none", async () => {
    await startHeat({ hasShot: false });
    expect(screen.getByText("The start clip caught no shot")).toBeTruthy();
    expect(screen.queryByText("Use the shot")).toBeNull();
  });
});

test("with no camera Mark start says so, and records nothing", async () => {
  await goTo("background");
  await act(() => app.startClips.pressMarkStart());
  expect([app.startClips.store.getState().recordingSinceMs, toast().text]).toEqual([
    null,
    expect.stringMatching(/camera/),
  ]);
});

test("sound comes back, on time, after a video view has taken iOS's audio session", async () => {
  await tap("Mark start");
  await pass(1000);
  speaker.session.category = "playback";
  const heardMs = shootIn(1013);
  await pass(1200);
  await tap("Mark start");
  await pass(1000);
  const { sound } = await whileTimePasses(readClip());
  expect(Math.abs(sound.shotsMs[0] - heardMs)).toBeLessThan(4);
  expect(microphone.streams.size).toBe(0);
});

test("a microphone that has stopped is not started again under the gun, which it would silence", async () => {
  await tap("Mark start");
  await pass(500);
  const releaseSpeaker = app.devices.audioSession.claimSpeaker();
  speaker.session.category = "playback";
  await pass(2000);
  expect(speaker.session.category).toBe("playback");
  releaseSpeaker();
});

test("after a long wait the video is kept from 10 s before the flash, and the traces whole", async () => {
  microphone.answer = "denied";
  const flashMs = flashIn(14000);
  await tap("Mark start");
  await pass(15000);
  await tap("Start");
  await pass(5000);
  const [{ fromMs, videoTimestampsPath }] = clips();
  const bytes = await app.devices.files.readBytes(videoTimestampsPath);
  expect(Math.abs(decodeTimes(bytes, 0)[0] - (flashMs - 10000))).toBeLessThan(3 * FRAME_MS);
  expect((await readClip()).frames.times[0] - fromMs).toBeLessThan(2 * FRAME_MS);
});

test("a high bit rate does not cost the video its ends, where the start is", async () => {
  const { footage } = recorders;
  const packetsFor = (count) => footage.packetsFor(count).map((packet) => ({ ...packet, data: new Uint8Array(400e3) }));
  recorders.footage = { ...footage, packetsFor };
  await recordClip(2000);
  await pass(3000);
  recorders.footage = footage;
  expect(clips()[0].videoMissingMs).toBe(0);
});

test("without the microphone frames still work, and allowing it later needs no restart", async () => {
  microphone.answer = "denied";
  flashIn(500);
  await recordClip(1000);
  expect(screen.getByText(/: flash$/)).toBeTruthy();
  expect(screen.getByText(/^No sound/)).toBeTruthy();
  await tap("Back");
  microphone.status = "granted";
  shootIn(500);
  await recordClip(1000);
  expect(screen.getByText("Sharp sound")).toBeTruthy();
});

test("Record works during a clip, and Start-finder does not open over it", async () => {
  await tap("Mark start");
  await pass(1000);
  await tap("Record");
  await tap("Mark start");
  await pass(1000);
  expect([clips().length, screen.queryByText("Start-finder")]).toEqual([1, null]);
  await pass(5000);
  const [capture] = app.captures.capturesOfRace(currentRace().id);
  expect([capture.videoPath, clips()[0].videoPath]).toEqual([expect.any(String), expect.any(String)]);
});

test("a clip ends by itself after 60 s, and when the app goes to the background", async () => {
  microphone.answer = "denied";
  await tap("Mark start");
  await pass(61000);
  await tap("Mark start");
  await pass(950);
  await goTo("background");
  await pass(100);
  expect(clips().map(({ fromMs, toMs }) => Math.round(toMs - fromMs))).toEqual([60000, 1000]);
});

test("a clip outlasts a restart, strays do not, and it goes with its race", async () => {
  await recordClip(500);
  const kept = clipFiles();
  const { files } = app.devices;
  await files.writeBytes("starts/stray/frames.f64", new Uint8Array(4));
  await goTo("background");
  screen.unmount();
  await launchWhole();
  expect([clips().length, clipFiles()]).toEqual([1, kept]);

  await act(() => app.races.deleteRace(currentRace().id));
  await pass(100);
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
  expect(screen.getByText(/The start clip was not saved/)).toBeTruthy();
  expect([clips(), clipFiles()]).toEqual([[], []]);
});
