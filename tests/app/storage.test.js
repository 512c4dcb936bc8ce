import { FORMAT_VERSION } from "../../src/utils/formatVersion.js";
import { disk } from "../support/disk";
import {
  allCaptures,
  app,
  beginRace,
  currentRace,
  expectWhole,
  launch,
  markAt,
  newPhone,
  now,
  pass,
  recordFinish,
  restart,
  resultsOfRace,
  strayFiles,
  toast,
} from "../support/phone";

async function timeOneRace(name) {
  await beginRace({ name });
  app.races.pressStartStop(now());
  await pass(1000);
  const capture = await recordFinish();
  markAt(capture, name);
  await pass(100);
  return capture;
}

const removeFile = (path) => disk.files.delete(`file:///app/documents/${path}`);

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  await launch();
});

test("everything is there after a restart, and a running race keeps running", async () => {
  app.settings.changeSettings({ slitWidthPx: 5, direction: "rtl" });
  const capture = await timeOneRace("Heat 1");
  const [race, results, beforeMs] = [currentRace(), resultsOfRace(capture.raceId), now()];
  const { isUnsaved, ...stored } = app.captures.captureById(capture.id);
  await restart();
  expect([currentRace(), allCaptures(), resultsOfRace(race.id)]).toEqual([race, [stored], results]);
  expect(app.settings.store.getState()).toMatchObject({ slitWidthPx: 5, direction: "rtl" });
  expect(now() - beforeMs).toBeCloseTo(1000, 0);
});

test("a failed write shows a toast, keeps the value, and is tried again", async () => {
  disk.onWrite = () => {
    throw new Error("I/O error");
  };
  const race = app.races.createRace({ name: "Final" });
  await pass(25000);
  expect([toast()?.text, currentRace()]).toEqual([expect.stringMatching(/^Could not save/), race]);
  disk.onWrite = null;
  await pass(10000);
  await restart();
  expect(currentRace()).toEqual(race);
});

test("whichever single write fails, no finish, mark or start is lost", async () => {
  app.leaveCapture = app.camera.holdCamera();
  const kept = [];
  for (let failing = 0, writes = 1; failing < writes; failing++) {
    writes = 0;
    disk.onWrite = (name) => {
      if (writes++ === failing) throw new Error(`Could not write ${name}`);
    };
    const { id, raceId } = await timeOneRace(`Write ${failing}`);
    kept.push({ id, raceId, raceTimeMs: 1000, label: `Write ${failing}` });
    disk.onWrite = null;
  }
  await pass(11000);
  await restart();
  expect(kept.length).toBeGreaterThan(20);
  for (const { id, raceId, ...mark } of kept) {
    expectWhole(app.captures.captureById(id));
    expect(resultsOfRace(raceId)).toMatchObject([mark]);
  }
  expect(strayFiles()).toEqual([]);
}, 240000);

test("killed before any write of a Record or a Delete, it comes back with whole captures and no strays", async () => {
  const earlier = await timeOneRace("Earlier");
  const moments = [];
  let finished = null;
  app.recorder.store.subscribe(
    (state) => (finished = state.finished?.captureId === earlier.id ? null : state.finished),
  );
  disk.onWrite = () => moments.push({ ...disk.copy(), mustHave: finished?.captureId });
  const capture = await recordFinish();
  await pass(100);
  finished = null;
  await app.captures.deleteCaptures([capture.id]);
  expect(moments.filter(({ mustHave }) => mustHave).length).toBeGreaterThan(10);

  for (const { mustHave, ...state } of moments) {
    Object.assign(disk, state, { onWrite: null });
    await restart();
    expect(allCaptures().map(({ id }) => id)).toEqual(expect.arrayContaining([earlier.id, mustHave ?? earlier.id]));
    allCaptures().forEach((each) => expectWhole(each));
    const wholeSlits = [...state.files].filter(([uri, bytes]) => uri.endsWith("slit.png") && bytes.length > 0);
    expect(allCaptures().filter(({ thumbnailPath }) => thumbnailPath)).toHaveLength(wholeSlits.length);
    expect([strayFiles(), allCaptures().flatMap(({ pending }) => pending)]).toEqual([[], []]);
  }
}, 240000);

describe("damage", () => {
  let first, second;
  const damage = (key) => disk.keys.set(key, disk.keys.get(key).slice(0, 40)).get(key);
  const labels = ({ raceId }) => resultsOfRace(raceId).map(({ label }) => label);

  beforeEach(async () => {
    first = await timeOneRace("First");
    second = await timeOneRace("Second");
  });

  test("a race whose record is damaged or gone comes back from its copy, with time zero and marks", async () => {
    const races = app.races.store.getState().races;
    const text = damage(`race:${first.raceId}`);
    disk.keys.delete(`race:${second.raceId}`);
    await restart();
    expect([app.races.store.getState().races, disk.keys.get(`damaged:race:${first.raceId}`)]).toEqual([races, text]);
  });

  test("what has no copy either stays as it is, until the user replaces it", async () => {
    app.settings.changeSettings({ slitWidthPx: 4 });
    await pass(100);
    const keys = ["settings", `race:${first.raceId}`];
    const texts = keys.map(damage);
    removeFile(`races/${first.raceId}/race.json`);
    await restart();
    expect(toast()?.text).toBe("2 stored records could not be read. The rest is whole.");
    expect([app.races.raceById(first.raceId).name, labels(first), labels(second)]).toEqual([
      "Recovered race",
      [],
      ["Second"],
    ]);
    await timeOneRace("Third");
    expect(keys.map((key) => disk.keys.get(key))).toEqual(texts);

    markAt(first, "Again");
    await pass(100);
    expect(disk.keys.get(`damaged:race:${first.raceId}`)).toBe(texts[1]);
  });

  test("a capture without its record and thumbnail comes back, and one without its copy too keeps its files", async () => {
    [first, second].forEach(({ id }) => disk.keys.delete(`capture:${id}`));
    [first.thumbnailPath, `captures/${second.id}/capture.json`].forEach(removeFile);
    await restart();
    expectWhole(app.captures.captureById(first.id));
    expectWhole(second);
  });

  test("a damaged capture record is restored from the copy beside its files", async () => {
    damage(`capture:${first.id}`);
    await restart();
    expect(app.captures.captureById(first.id)).toMatchObject({ finePath: first.finePath, videoPath: first.videoPath });
    expect(labels(first)).toEqual(["First"]);
  });

  test("what a later format version stored is left untouched, with its files", async () => {
    const later = (text) => text.replace(`"version":${FORMAT_VERSION}`, '"version":99');
    disk.keys.forEach((text, key) => disk.keys.set(key, later(text)));
    const before = disk.copy();
    await restart();
    expect([toast().text, allCaptures()]).toEqual([expect.stringMatching(/later version/), []]);
    app.settings.changeSettings({ slitWidthPx: 4 });
    await timeOneRace("Third");
    before.keys.forEach((text, key) => expect(disk.keys.get(key)).toBe(text));
    [first, second].forEach(expectWhole);
  });
});
