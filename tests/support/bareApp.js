// The app without its screens, on a phone whose time a test controls: for runs too long to draw.
import { motion } from "../fakes/expo-sensors";
import { disk } from "./disk";
import { camera } from "./fakeCamera";
import { forgetModules } from "./freshApp";
import { pass, setAppState } from "./phoneTime";

const MODULES = [
  "camera",
  "cameraStore",
  "captureActions",
  "captureStore",
  "markStore",
  "raceStore",
  "record",
  "recordStore",
  "settingsStore",
  "startClipStore",
  "stopwatch",
  "storage",
  "toastStore",
];

export { pass };

/** True time, less `performance.now()`: what sleeps and reboots have hidden from it. */
let hiddenMs = 0;
export const trueTimeOf = (monotonicMs) => monotonicMs + hiddenMs;
export const trueNow = () => trueTimeOf(performance.now());

export const changeWallClock = (byMs) => jest.setSystemTime(Date.now() + byMs);

export function sleep(ms) {
  hiddenMs += ms;
  motion.sleptMs += ms;
  changeWallClock(ms);
}

/** Ends the app at once. With `rebootMs` the phone is then off for that long. */
export function kill({ rebootMs } = {}) {
  const [wallMs, monotonicMs] = [Date.now(), performance.now()];
  camera.stopStream?.();
  // New fake timers have nothing pending, and a monotonic clock at zero.
  jest.useFakeTimers();
  if (rebootMs) {
    hiddenMs += monotonicMs + rebootMs;
    motion.sleptMs = 0;
  } else {
    jest.advanceTimersByTime(monotonicMs);
  }
  jest.setSystemTime(wallMs + (rebootMs ?? 0));
}

export function newPhone() {
  kill();
  disk.wipe();
  camera.reset();
  camera.frameSize = { width: 32, height: 32 };
}

/** Resolves to everything that the state modules export, and a few things that a user does. */
export async function launch() {
  forgetModules();
  const { AppState } = require("react-native");
  const { clock } = require("../../src/device/clock");
  AppState.currentState = "active";
  await Promise.all([require("../../src/state/startup").startApp(), pass(1000)]);
  const app = Object.assign({}, ...MODULES.map((name) => require(`../../src/state/${name}`)));
  const captures = () => app.newestFirst(app.useCaptureStore.getState().captures);

  return Object.assign(app, {
    now: clock.now,
    captures,
    toast: () => app.useToastStore.getState().toast?.text,
    goTo: setAppState,
    /** Opens Capture on a new race, and waits until the ring is full. */
    async beginRace(fields) {
      app.createRace({ name: "Heat 1", ...fields });
      app.leaveCapture ??= app.holdCamera();
      await pass(3000);
    },
    /** Presses Record, and resolves to the newest capture once nothing more is to be made of it. */
    async recordFinish() {
      app.pressRecord(clock.now());
      await pass(2600);
      for (let turn = 0; turn < 50 && captures()[0]?.pending.length > 0; turn++) await pass(200);
      return captures()[0];
    },
    markAt: ({ id, pressEpochMs }, label = "") =>
      app.addMark(id, { columnIndex: 60, readFrom: "slit", epochMs: pressEpochMs, y: 0.5, label }),
  });
}

const DOCUMENTS = "file:///app/documents/";

export const storedFile = (path) => disk.files.get(DOCUMENTS + path);

/** Every file on the disk that no capture or start clip names. */
export function strayFiles(app) {
  const clips = Object.values(app.useStartClipStore.getState().clips);
  const copies = app.captures().map(({ id }) => `${app.folderOf(id)}/capture.json`);
  const named = new Set(
    [...app.captures(), ...clips]
      .flatMap(app.pathsOf)
      .concat(copies)
      .map((path) => DOCUMENTS + path),
  );
  return [...disk.files.keys()].filter((uri) => !named.has(uri));
}

/** Every file that a capture names is there, and its slit image and timestamps are complete. */
export function expectWhole(app, capture) {
  expect(app.pathsOf(capture).filter((path) => !(storedFile(path)?.length > 0))).toEqual([]);
  expect(storedFile(capture.columnTimestampsPath)).toHaveLength((capture.imageWidthPx / capture.slitWidthPx) * 8);
  expect(String.fromCharCode(...storedFile(capture.imagePath).subarray(-8, -4))).toBe("IEND");
}
