import { expectWhole, kill, launch, newPhone, pass, strayFiles } from "../../support/bareApp";
import { disk } from "../../support/disk";
import { camera } from "../../support/fakeCamera";

let app;
const lengthOf = ({ windowStartMs, windowEndMs }) => windowEndMs - windowStartMs;

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  app = await launch();
  await app.beginRace();
});

test("Record works before a start and after Stop, and a press during its 2 s is ignored aloud", async () => {
  expect(lengthOf(await app.recordFinish())).toBeGreaterThan(3960);
  app.pressStartStop(app.now());
  await pass(500);
  app.pressStartStop(app.now());
  app.pressRecord(app.now());
  await pass(1500);
  await app.recordFinish();
  expect(app.toast()).toMatch(/ignored/);
  expect(app.captures()).toHaveLength(2);
  expect(require("expo-haptics").felt).toEqual(["heavy", "success", "heavy", "success"]);
});

test.each([
  ["the screen", () => app.leaveCapture()],
  ["the app", () => app.goTo("background")],
])("leaving %s during the 2 s saves what there is", async (_, leave) => {
  app.pressRecord(app.now());
  await pass(700);
  leave();
  await pass(3000);
  expect(Math.abs(lengthOf(app.captures()[0]) - 2700)).toBeLessThan(70);
  expectWhole(app, app.captures()[0]);
});

test("a press just after the camera opens keeps what there is", async () => {
  app.leaveCapture();
  app.holdCamera();
  const capture = await app.recordFinish();
  expect(capture.windowStartMs - capture.pressEpochMs).toBeGreaterThan(0);
  expect(lengthOf(capture)).toBeGreaterThan(1500);
});

test("a camera that delivers nothing gives a clear error, and no capture", async () => {
  camera.isStalled = true;
  await pass(5000);
  await app.recordFinish();
  expect([app.toast(), app.captures()]).toEqual(["Nothing was recorded. The camera delivered no frames.", []]);
});

test("Keep recording makes overlapping captures up to the moment it is switched off, and opens no Result", async () => {
  app.setKeepRecording(true);
  await pass(11600);
  const offMs = app.now();
  app.setKeepRecording(false);
  await pass(8000);
  const captures = app.captures().reverse();
  expect(captures).toHaveLength(5);
  captures.slice(1).forEach((capture, n) => expect(capture.windowStartMs).toBeLessThan(captures[n].windowEndMs - 900));
  expect(captures.at(-1).windowEndMs).toBeGreaterThan(offMs);
  expect(captures.filter(({ finePath, videoPath }) => finePath && videoPath)).toHaveLength(5);
  expect(app.useRecordStore.getState().finished).toBeNull();
});

test("under 200 MB of free space Record warns, and still records", async () => {
  disk.capacity = disk.used() + 150e6;
  expectWhole(app, await app.recordFinish());
  expect(app.toast()).toMatch(/^Only 1\d\d MB of space is left/);
});

test("a finish that does not fit on the disk waits in memory, and is stored when there is room", async () => {
  disk.capacity = 0;
  const capture = await app.recordFinish();
  app.markAt(capture, "Ana");
  await pass(30000);
  expect([capture.isUnsaved, disk.keys.has(`capture:${capture.id}`)]).toEqual([true, false]);
  disk.capacity = 64e9;
  await pass(11000);
  kill();
  app = await launch();
  expectWhole(app, app.captureById(capture.id));
  expect(app.marksOfCapture(capture.id)).toMatchObject([{ label: "Ana" }]);
});

test("deleting a capture removes its files and marks, also while it is still being made", async () => {
  const done = await app.recordFinish();
  app.markAt(done);
  const stop = app.useCaptureStore.subscribe(({ captures }) => {
    if (Object.keys(captures).length < 2) return;
    stop();
    app.deleteCaptures(Object.keys(captures));
  });
  await app.recordFinish();
  app.leaveCapture();
  await pass(10000);
  expect([app.captures(), strayFiles(app)]).toEqual([[], []]);
  expect([...disk.keys.keys()].filter((key) => /^(capture|marks):/.test(key))).toEqual([]);
});

test("the screen stays awake while the camera or a race runs", async () => {
  const { holders } = require("expo-keep-awake");
  expect([...holders]).toEqual(["camera"]);
  app.pressStartStop(app.now());
  app.leaveCapture();
  expect([...holders]).toEqual(["race"]);
  app.pressStartStop(app.now());
  expect([...holders]).toEqual([]);
});

describe("time zero", () => {
  const times = (race) => app.resultsOfRace(race.id).map(({ raceTimeMs }) => raceTimeMs);

  test("every Start and Stop is kept, and restoring one moves the marks", async () => {
    for (let press = 0; press < 3; press++) {
      app.pressStartStop(app.now());
      await pass(1000);
    }
    const capture = await app.recordFinish();
    app.markAt(capture);
    const race = app.currentRace();
    expect([race.instants.map(({ kind }) => kind), times(race)]).toEqual([["start", "stop", "start"], [1000]]);
    app.setTimeZero(race.id, race.instants[0]);
    expect([times(race), app.marksOfCapture(capture.id)[0].raceTimeMs]).toEqual([[3000], 3000]);
  });

  test("Start on a race with finishes opens the next heat, even while the finish is being recorded", async () => {
    app.updateRace(app.currentRace().id, { guideX: 0.3, eventLabel: "100 m" });
    app.pressStartStop(app.now());
    const first = app.currentRace();
    await pass(5000);
    const recording = app.recordFinish();
    app.pressStartStop(app.now());
    app.pressStartStop(app.now());
    app.markAt(await recording);
    expect(app.currentRace()).toMatchObject({ name: "Heat 2", eventLabel: "100 m", guideX: 0.3, state: "running" });
    expect(times(first)).toEqual([5000]);
  });

  test("a capture that moves to a race on another clock keeps its true time", async () => {
    app.pressStartStop(app.now());
    const first = app.currentRace();
    await pass(2000);
    await app.beginRace({ clockOffsetMs: -90000 });
    const capture = await app.recordFinish();
    app.markAt(capture);
    app.moveCapture(capture.id, first.id);
    expect([times(first), times(app.currentRace())]).toEqual([[5000], []]);
    const { readSlit } = require("../../../src/capture/readCapture.js");
    const slit = await readSlit(require("../../../src/device/files").files, app.captureById(capture.id));
    expect(Math.abs(slit.times[60] - first.startEpochMs - 5000)).toBeLessThan(34);
  });
});
