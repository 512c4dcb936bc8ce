// A day's meet in one run, on a virtual clock, with everything that a day does to a phone.
import { disk } from "../support/disk";
import { camera } from "../support/fakeCamera";
import {
  allCaptures,
  app,
  beginRace,
  changeWallClock,
  expectWhole,
  kill,
  launch,
  markAt,
  marksOfCapture,
  newPhone,
  now,
  pass,
  recordFinish,
  sleep,
  storedFile,
  strayFiles,
  trueNow,
  trueTimeOf,
} from "../support/phone";
import { setAppState } from "../support/phoneTime";

// Painting each full-size frame anew would take most of the run, so those are copies of one.
jest.mock("../support/phoneFrames", () => {
  const actual = jest.requireActual("../support/phoneFrames");
  let still;
  function phonePlanes(frame) {
    if (frame.width < 720) return actual.phonePlanes(frame);
    still ??= actual.phonePlanes(frame);
    return { ...still, planes: still.planes.map((plane) => ({ ...plane, bytes: plane.bytes.slice() })) };
  }
  return { ...actual, phonePlanes };
});

const RACES = 60;
const SMALL_CAPTURES = 500;
const FULL_SIZE_CAPTURES = 20;
const HOUR_MS = 3600e3;
/** The camera films a dial: its brightness counts the true time in steps of this, round and round. */
const DIAL = { stepMs: 5, levels: 200 };

const expected = [];
const dialAt = (trueMs) => Math.floor(trueMs / DIAL.stepMs) % DIAL.levels;

async function reopen() {
  await launch();
  app.leaveCapture = app.camera.holdCamera();
}

/** One of these befalls each race, between its start and its finishes. */
const MISHAPS = {
  async sleep() {
    setAppState("background");
    await pass(500);
    sleep(4 * 60e3);
    setAppState("active");
  },
  async "wall clock forward while asleep"() {
    setAppState("background");
    changeWallClock(60e3);
    sleep(30e3);
    setAppState("active");
  },
  "wall clock back": () => changeWallClock(-HOUR_MS),
  async restart() {
    kill();
    await reopen();
  },
  "camera interrupted": () => camera.interrupt("video-device-in-use-by-another-client"),
  "disk full": () => (disk.capacity = disk.used() + 3000),
  async reboot() {
    kill({ rebootMs: 45e3 });
    await reopen();
  },
  "camera failed": () => camera.fail(new Error("Camera is in an unrecoverable state")),
};

async function runRace(number, captureCount, mishap) {
  await beginRace({ name: `Heat ${number}` });
  app.races.pressStartStop(now());
  const trueStartMs = trueNow();
  await pass(100);
  await mishap?.();
  await pass(5000);
  for (let n = 0; n < captureCount; n++) {
    const raceTimeMs = trueNow() - trueStartMs;
    const known = app.captures.store.getState().captures;
    await recordFinish();
    // The turning dial may also leave a capture of the strip before the window.
    const [capture] = allCaptures()
      .filter(({ id }) => !known[id])
      .sort((a, b) => b.windowStartMs - a.windowStartMs);
    markAt(capture, `${number}.${n}`);
    expected.push({ id: capture.id, label: `${number}.${n}`, raceTimeMs, trueStartMs, showsDial: Boolean(mishap) });
  }
  disk.capacity = 64e9;
  await pass(11000);
}

/** How far the time that the middle column carries is from the true time that its pixels show. */
function dialErrorMs(capture, trueStartMs) {
  const { Skia } = require("@shopify/react-native-skia");
  const times = new Float64Array(storedFile(capture.columnTimestampsPath).slice().buffer);
  const step = times.length >> 1;
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(storedFile(capture.imagePath)));
  const pixel = { width: 1, height: 1, colorType: 4, alphaType: 1 };
  const [, shown] = image.readPixels((times.length - 1 - step) * capture.slitWidthPx, 0, pixel);
  image.dispose();
  const carried = dialAt(trueStartMs + times[step] - app.races.raceById(capture.raceId).startEpochMs);
  const apart = Math.abs(shown - carried);
  return Math.min(apart, DIAL.levels - apart) * DIAL.stepMs;
}

function liveBufferBytes() {
  require("node:v8").setFlagsFromString("--expose-gc");
  const collect = require("node:vm").runInNewContext("gc");
  // The first collection only starts the freeing of buffers; the second waits for it.
  collect();
  collect();
  return process.memoryUsage().arrayBuffers;
}

jest.useFakeTimers();

test("60 races and 520 captures lose nothing, shift no time, and leave memory and temporary files flat", async () => {
  newPhone();
  sleep(48 * HOUR_MS);
  camera.frameSize = { width: 16, height: 16 };
  camera.scene = (x, y, ms) => dialAt(trueTimeOf(ms));
  await reopen();

  const mishaps = Object.values(MISHAPS);
  const usage = [];
  const noteUsage = () =>
    usage.push({
      temporary: strayFiles().length,
      timers: jest.getTimerCount(),
      bands: app.camera.ring.since(0).length,
    });
  const smallRaces = RACES - 2;
  for (let race = 0; race < smallRaces; race++) {
    const count = Math.floor((SMALL_CAPTURES + race) / smallRaces);
    await runRace(race, count, mishaps[race % mishaps.length]);
    noteUsage();
  }

  app.leaveCapture();
  Object.assign(camera, { frameSize: { width: 720, height: 1280 }, scene: () => 120 });
  app.leaveCapture = app.camera.holdCamera();
  const buffers = [];
  for (let race = smallRaces; race < RACES; race++) {
    await runRace(race, FULL_SIZE_CAPTURES / 2);
    noteUsage();
    buffers.push(liveBufferBytes());
  }

  const most = (name) => Math.max(...usage.map((each) => each[name]));
  expect(most("temporary")).toBeLessThanOrEqual(3);
  expect(most("timers")).toBeLessThanOrEqual(12);
  expect(most("bands")).toBeLessThanOrEqual(136);
  // One full-size window that is never let go would be 60 MB or more.
  expect(buffers[1] - buffers[0]).toBeLessThan(30e6);

  const storedCount = allCaptures().length;
  kill();
  await launch();
  expect(Object.keys(app.races.store.getState().races)).toHaveLength(RACES);
  expect([allCaptures().length, expected.length]).toEqual([storedCount, SMALL_CAPTURES + FULL_SIZE_CAPTURES]);
  expect(allCaptures().filter(({ finePath }) => !finePath)).toEqual([]);
  expect(strayFiles()).toEqual([]);
  for (const { id, label, raceTimeMs, trueStartMs, showsDial } of expected) {
    const capture = app.captures.captureById(id);
    const [mark] = marksOfCapture(id);
    expectWhole(capture);
    expect([mark.label, Math.abs(mark.raceTimeMs - raceTimeMs) <= 3]).toEqual([label, true]);
    if (showsDial) expect([label, dialErrorMs(capture, trueStartMs) <= DIAL.stepMs]).toEqual([label, true]);
  }
}, 900000);
