import { readSlit } from "../../src/capture/readCapture.js";
import { felt } from "../fakes/expo-haptics";
import { holders } from "../fakes/expo-keep-awake";
import { disk } from "../support/disk";
import { camera } from "../support/fakeCamera";
import {
  allCaptures,
  app,
  beginRace,
  currentRace,
  expectWhole,
  kill,
  launch,
  markAt,
  marksOfCapture,
  newPhone,
  now,
  pass,
  recordFinish,
  resultsOfRace,
  strayFiles,
  toast,
} from "../support/phone";
import { setAppState } from "../support/phoneTime";

const lengthOf = ({ windowStartMs, windowEndMs }) => windowEndMs - windowStartMs;

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  await launch();
  await beginRace();
});

test("Record works before a start and after Stop, and a press during its 2 s is ignored aloud", async () => {
  expect(lengthOf(await recordFinish())).toBeGreaterThan(3960);
  app.races.pressStartStop(now());
  await pass(500);
  app.races.pressStartStop(now());
  app.recorder.pressRecord(now());
  await pass(1500);
  await recordFinish();
  expect(toast()?.text).toMatch(/ignored/);
  expect(allCaptures()).toHaveLength(2);
  expect(felt).toEqual(["heavy", "success", "heavy", "success"]);
});

test.each([
  ["the screen", () => app.leaveCapture()],
  ["the app", () => setAppState("background")],
])("leaving %s during the 2 s saves what there is", async (_, leave) => {
  app.recorder.pressRecord(now());
  await pass(700);
  leave();
  await pass(3000);
  expect(Math.abs(lengthOf(allCaptures()[0]) - 2700)).toBeLessThan(70);
  expectWhole(allCaptures()[0]);
});

test("a press just after the camera opens keeps what there is", async () => {
  app.leaveCapture();
  app.camera.holdCamera();
  const capture = await recordFinish();
  expect(capture.windowStartMs - capture.pressEpochMs).toBeGreaterThan(0);
  expect(lengthOf(capture)).toBeGreaterThan(1500);
});

test("a camera that delivers nothing gives a clear error, and no capture", async () => {
  camera.isStalled = true;
  await pass(5000);
  await recordFinish();
  expect([toast()?.text, allCaptures()]).toEqual(["The camera is not running, so nothing can be recorded.", []]);
});

test("under 200 MB of free space Record warns, and still records", async () => {
  disk.capacity = disk.used() + 150e6;
  expectWhole(await recordFinish());
  expect(toast()?.text).toMatch(/^Only 1\d\d MB of space is left/);
});

test("a finish that does not fit on the disk waits in memory, and is stored when there is room", async () => {
  disk.capacity = 0;
  const capture = await recordFinish();
  markAt(capture, "Ana");
  await pass(30000);
  expect([capture.isUnsaved, disk.keys.has(`capture:${capture.id}`)]).toEqual([true, false]);
  disk.capacity = 64e9;
  await pass(11000);
  kill();
  await launch();
  expectWhole(app.captures.captureById(capture.id));
  expect(marksOfCapture(capture.id)).toMatchObject([{ label: "Ana" }]);
});

test("deleting a capture removes its files and marks, also while it is still being made", async () => {
  const done = await recordFinish();
  markAt(done);
  const stop = app.captures.store.subscribe(({ captures }) => {
    if (Object.keys(captures).length < 2) return;
    stop();
    app.captures.deleteCaptures(Object.keys(captures));
  });
  await recordFinish();
  app.leaveCapture();
  await pass(10000);
  expect([allCaptures(), strayFiles()]).toEqual([[], []]);
  expect([...disk.keys.keys()].filter((key) => /^(capture|marks):/.test(key))).toEqual([]);
});

test("the screen stays awake while the camera or a race runs", async () => {
  expect([...holders]).toEqual(["camera"]);
  app.races.pressStartStop(now());
  app.leaveCapture();
  expect([...holders]).toEqual(["race"]);
  app.races.pressStartStop(now());
  expect([...holders]).toEqual([]);
});

describe("time zero", () => {
  const times = (race) => resultsOfRace(race.id).map(({ raceTimeMs }) => raceTimeMs);

  test("every Start and Stop is kept, and restoring one moves the marks", async () => {
    for (let press = 0; press < 3; press++) {
      app.races.pressStartStop(now());
      await pass(1000);
    }
    const capture = await recordFinish();
    markAt(capture);
    const race = currentRace();
    expect([race.instants.map(({ kind }) => kind), times(race)]).toEqual([["start", "stop", "start"], [1000]]);
    app.races.setTimeZero(race.id, race.instants[0]);
    expect([times(race), marksOfCapture(capture.id)[0].raceTimeMs]).toEqual([[3000], 3000]);
  });

  test("Start on a race with finishes opens the next heat, even while the finish is being recorded", async () => {
    app.races.updateRace(currentRace().id, { guideX: 0.3, eventLabel: "100 m" });
    app.races.pressStartStop(now());
    const first = currentRace();
    await pass(5000);
    app.recorder.pressRecord(now());
    await pass(100);
    app.races.pressStartStop(now());
    app.races.pressStartStop(now());
    await pass(3000);
    markAt(allCaptures()[0]);
    expect(currentRace()).toMatchObject({ name: "Heat 2", eventLabel: "100 m", guideX: 0.3, state: "running" });
    expect(times(first)).toEqual([5000]);
  });

  test("a capture that moves to a race on another clock keeps its true time", async () => {
    app.races.pressStartStop(now());
    const first = currentRace();
    await pass(2000);
    await beginRace({ clockOffsetMs: -90000 });
    const capture = await recordFinish();
    markAt(capture);
    app.races.moveCapture(capture.id, first.id);
    expect([times(first), times(currentRace())]).toEqual([[5000], []]);
    const slit = await readSlit(app.devices.files, app.captures.captureById(capture.id));
    expect(Math.abs(slit.times[60] - first.startEpochMs - 5000)).toBeLessThan(34);
  });
});
