// storage-v1.json is a phone's storage at format version 1. It never changes: every later release must open it whole.
import { readFine, readSlit, readVideoTimes } from "../../src/capture/readCapture.js";
import { readClip } from "../../src/capture/start/clipFiles.js";
import sample from "../fixtures/storage-v1.json";
import { disk } from "../support/disk";
import { allCaptures, app, currentRace, launch, newPhone, restart, pass, resultsOfRace, toast } from "../support/phone";

jest.useFakeTimers();

const keyStarting = (prefix) => Object.keys(sample.keys).find((key) => key.startsWith(prefix));
const labels = () => currentRace().marks.map(({ label }) => label);

function restoreSample() {
  newPhone();
  disk.keys = new Map(Object.entries(sample.keys));
  disk.folders = new Set(sample.folders);
  disk.files = new Map(
    Object.entries(sample.files).map(([uri, text]) => [uri, new Uint8Array(Buffer.from(text, "base64"))]),
  );
}

beforeEach(restoreSample);

test("what format version 1 stored opens whole", async () => {
  await launch();
  await pass(1000);
  const { files } = app.devices;

  const race = currentRace();
  expect(toast()?.text).toBeUndefined();
  expect(race).toMatchObject({
    name: "Heat 1",
    eventLabel: "100 m",
    state: "stopped",
    startSource: "gun",
    guideX: 0.4,
  });
  expect(race.instants.map(({ kind }) => kind)).toEqual(["shot", "stop"]);
  expect(resultsOfRace(race.id)).toMatchObject([
    { place: 1, label: "Zoë", timeText: "0:11.00" },
    { place: 2, label: "17", timeText: "0:11.26" },
  ]);
  expect(app.settings.store.getState()).toMatchObject({ slitWidthPx: 3, direction: "rtl", gunSound: "horn" });
  expect(app.sync.store.getState().role).toBe("server");

  const [capture] = allCaptures();
  const [slit, fine, videoTimes] = await Promise.all(
    [readSlit, readFine, readVideoTimes].map((read) => read(files, capture)),
  );
  expect([slit.times.length, videoTimes.length, fine.times.length > 3900]).toEqual([120, 120, true]);
  expect(slit.times[0] - race.startEpochMs).toBeCloseTo(9000, -2);
  const [clip] = Object.values(app.startClips.store.getState().clips);
  const { frames, sound } = await readClip(files, clip);
  expect(frames.times).toHaveLength(75);
  expect(sound.peaks.length).toBeGreaterThan(2000);
  expect([...disk.files.keys()]).toEqual(expect.arrayContaining(Object.keys(sample.files)));
});

test("a mark in a stretch that was only frame-accurate is good to a frame", async () => {
  const [uri, bytes] = [...disk.files].find(([name]) => name.endsWith("fine.json"));
  const [, { epochMs }] = JSON.parse(sample.keys[keyStarting("marks:")]).data;
  const findings = { ...JSON.parse(Buffer.from(bytes)), coarse: [{ fromMs: epochMs - 50, toMs: epochMs + 50 }] };
  disk.files.set(uri, new TextEncoder().encode(JSON.stringify(findings)));
  await launch();
  expect(currentRace().marks[1]).toMatchObject({ readFrom: "fine", errorMs: 34 });
});

test("killed before any write of the migration, or with that write failing, it opens with each mark once", async () => {
  const moments = [];
  disk.onWrite = () => moments.push(disk.copy());
  await launch();
  disk.onWrite = null;
  expect([moments.length > 3, disk.keys.has(keyStarting("marks:"))]).toEqual([true, false]);

  for (const [failing, moment] of moments.entries()) {
    Object.assign(disk, moment);
    await restart();
    expect(labels()).toEqual(["Zoë", "17"]);

    restoreSample();
    let writes = 0;
    disk.onWrite = () => {
      if (writes++ === failing) throw new Error("I/O error");
    };
    await launch();
    await restart();
    expect(labels()).toEqual(["Zoë", "17"]);
  }
});

test.each(["capture:", "race:"])("marks are found although the %s record is damaged", async (prefix) => {
  disk.keys.set(keyStarting(prefix), "{");
  await launch();
  await restart();
  expect([labels(), allCaptures().length, disk.keys.get(`damaged:${keyStarting(prefix)}`)]).toEqual([
    ["Zoë", "17"],
    1,
    "{",
  ]);
});

test("a backup that holds only the files loses no finish and no start clip", async () => {
  disk.keys.clear();
  await launch();
  expect(allCaptures()).toHaveLength(1);
  expect([...disk.files.keys()]).toEqual(expect.arrayContaining(Object.keys(sample.files)));
});
