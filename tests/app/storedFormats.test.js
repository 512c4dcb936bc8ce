// Each sample is a phone's storage as the app left it in one format. None ever changes: every later release must open it whole.
import { readFine, readSlit, readVideoTimes } from "../../src/capture/readCapture.js";
import { readClip } from "../../src/capture/start/clipFiles.js";
import { describePrecision } from "../../src/meet/precision.js";
import { rankRace } from "../../src/meet/rankRace.js";
import sample from "../fixtures/storage-v1.json";
import sampleOfFormat2 from "../fixtures/storage-v2.json";
import { disk } from "../support/disk";
import { allCaptures, app, currentRace, launch, newPhone, restart, pass, resultsOfRace, toast } from "../support/phone";

jest.useFakeTimers();

const keyStarting = (prefix) => Object.keys(sample.keys).find((key) => key.startsWith(prefix));
const labels = () => currentRace().marks.map(({ label }) => label);

function restoreSample({ keys, folders, files } = sample) {
  newPhone();
  disk.keys = new Map(Object.entries(keys));
  disk.folders = new Set(folders);
  disk.files = new Map(Object.entries(files).map(([uri, text]) => [uri, new Uint8Array(Buffer.from(text, "base64"))]));
}

beforeEach(() => restoreSample());

test.each([
  ["its records", sampleOfFormat2.keys],
  [
    "the copies beside its files",
    Object.fromEntries(Object.entries(sampleOfFormat2.keys).filter(([key]) => !key.includes(":"))),
  ],
])("what format version 2 stored opens whole from %s", async (_, keys) => {
  restoreSample({ ...sampleOfFormat2, keys });
  await launch();
  const { files } = app.devices;

  const race = currentRace();
  expect(toast()?.text).toBeUndefined();
  expect(race).toMatchObject({ name: "100 m Heat 1", wind: -1.2, listing: { index: 0 }, ruledOut: [{ y: 0.5 }] });
  expect(race.instants.map(({ kind }) => kind)).toEqual(["sound", "start", "stop"]);
  expect(rankRace(race).rows.map(({ placeText, bib, name, raceTimeMs }) => [placeText, bib, name, raceTimeMs])).toEqual(
    [
      ["1", "007", "Álpha", 11000],
      ["1", "12", "Bravo", 11002],
      ["3", "", "Guest", 11150],
      ["DNS", "13", "Charlie", null],
    ],
  );
  expect(describePrecision(race, allCaptures())).toBe("Gaps ±0.008 s, times ±0.09 s");
  expect(app.settings.store.getState()).toMatchObject({ slitWidthPx: 3, walkBackS: 30, gunSound: "horn" });
  expect(app.meet.store.getState()).toMatchObject({ list: { heats: [{}, { heat: 2 }] }, names: [{ name: "Guest" }] });
  const { role, serverRaceId, followed } = app.sync.store.getState();
  expect([role, followed[serverRaceId].bound.errorMs]).toEqual(["client", 1]);
  expect(app.races.raceById(serverRaceId)).toMatchObject({ name: "Final", state: "running", serverStartSource: "gun" });

  const [capture] = allCaptures();
  const [clip] = Object.values(app.startClips.store.getState().clips);
  expect(capture).toMatchObject({ runId: expect.any(String), isVideoAligned: true, holes: [{ cause: "background" }] });
  expect(clip).toMatchObject({ gunDistanceM: 100, isVideoAligned: false });
  const reading = [...[readSlit, readFine, readVideoTimes].map((read) => read(files, capture)), readClip(files, clip)];
  const [slit, fine, videoTimes, { frames, sound }] = await Promise.all([...reading, pass(100)]);
  expect([slit.times, videoTimes, fine.times, frames.times, sound.shotsMs].map(({ length }) => length)).toEqual([
    45, 45, 1500, 15, 1,
  ]);
  expect([...disk.files.keys()].sort()).toEqual(Object.keys(sampleOfFormat2.files).sort());
});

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
