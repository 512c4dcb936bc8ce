// storage-v1.json is a phone's storage at format version 1. It never changes: every later release must open it whole.
import sample from "../../fixtures/storage-v1.json";
import { launch, newPhone, pass } from "../../support/bareApp";
import { disk } from "../../support/disk";

jest.useFakeTimers();

test("what format version 1 stored opens whole", async () => {
  newPhone();
  disk.keys = new Map(Object.entries(sample.keys));
  disk.folders = new Set(sample.folders);
  disk.files = new Map(
    Object.entries(sample.files).map(([uri, text]) => [uri, new Uint8Array(Buffer.from(text, "base64"))]),
  );
  const app = await launch();
  await pass(1000);
  const { files } = require("../../../src/device/files");
  const { readFine, readSlit, readVideoTimes } = require("../../../src/capture/readCapture.js");
  const { readClip } = require("../../../src/capture/start/clipFiles.js");

  const race = app.currentRace();
  expect(app.toast()).toBeUndefined();
  expect(race).toMatchObject({
    name: "Heat 1",
    eventLabel: "100 m",
    state: "stopped",
    startSource: "gun",
    guideX: 0.4,
  });
  expect(race.instants.map(({ kind }) => kind)).toEqual(["shot", "stop"]);
  expect(app.resultsOfRace(race.id)).toMatchObject([
    { place: 1, label: "Zoë", timeText: "0:11.00" },
    { place: 2, label: "17", timeText: "0:11.26" },
  ]);
  expect(app.useSettingsStore.getState()).toMatchObject({ slitWidthPx: 3, direction: "rtl", gunSound: "horn" });
  expect(require("../../../src/state/syncStore").useSyncStore.getState().role).toBe("server");

  const [capture] = app.captures();
  const [slit, fine, videoTimes] = await Promise.all(
    [readSlit, readFine, readVideoTimes].map((read) => read(files, capture)),
  );
  expect([slit.times.length, videoTimes.length, fine.times.length > 3900]).toEqual([120, 120, true]);
  expect(slit.times[0] - race.startEpochMs).toBeCloseTo(9000, -2);
  const [clip] = Object.values(app.useStartClipStore.getState().clips);
  const { frames, sound } = await readClip(files, clip);
  expect(frames.times).toHaveLength(75);
  expect(sound.peaks.length).toBeGreaterThan(2000);
  expect([...disk.files.keys()]).toEqual(Object.keys(sample.files));
});
