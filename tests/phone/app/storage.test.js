import { expectWhole, kill, launch, newPhone, pass, storedFile, strayFiles } from "../../support/bareApp";
import { disk } from "../../support/disk";

let app;

async function restart() {
  kill();
  disk.onWrite = null;
  app = await launch();
}

async function timeOneRace(name) {
  await app.beginRace({ name });
  app.pressStartStop(app.now());
  await pass(1000);
  const capture = await app.recordFinish();
  app.markAt(capture, name);
  await pass(100);
  return capture;
}

const snapshot = () => ({ files: new Map(disk.files), folders: new Set(disk.folders), keys: new Map(disk.keys) });

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  app = await launch();
});

test("everything is there after a restart, and a running race keeps running", async () => {
  app.changeSettings({ slitWidthPx: 5, direction: "rtl" });
  const capture = await timeOneRace("Heat 1");
  const [race, results, beforeMs] = [app.currentRace(), app.resultsOfRace(capture.raceId), app.now()];
  const { isUnsaved, ...stored } = app.captureById(capture.id);
  await restart();
  expect([app.currentRace(), app.captures(), app.resultsOfRace(race.id)]).toEqual([race, [stored], results]);
  expect(app.useSettingsStore.getState()).toMatchObject({ slitWidthPx: 5, direction: "rtl" });
  expect(app.now() - beforeMs).toBeCloseTo(1000, 0);
});

test("a failed write shows a toast, keeps the value, and is tried again", async () => {
  disk.onWrite = () => {
    throw new Error("I/O error");
  };
  const race = app.createRace({ name: "Final" });
  await pass(25000);
  expect([app.toast(), app.currentRace()]).toEqual([expect.stringMatching(/^Could not save/), race]);
  disk.onWrite = null;
  await pass(10000);
  await restart();
  expect(app.currentRace()).toEqual(race);
});

test("whichever single write fails, no finish, mark or start is lost", async () => {
  app.leaveCapture = app.holdCamera();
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
    expectWhole(app, app.captureById(id));
    expect(app.resultsOfRace(raceId)).toMatchObject([mark]);
  }
  expect(strayFiles(app)).toEqual([]);
}, 240000);

test("killed before any write of a Record or a Delete, it comes back with whole captures and no strays", async () => {
  const earlier = await timeOneRace("Earlier");
  const moments = [];
  let finished = null;
  app.useRecordStore.subscribe(
    (state) => (finished = state.finished?.captureId === earlier.id ? null : state.finished),
  );
  disk.onWrite = () => moments.push({ ...snapshot(), mustHave: finished?.captureId });
  const capture = await app.recordFinish();
  await pass(100);
  finished = null;
  await app.deleteCaptures([capture.id]);
  expect(moments.filter(({ mustHave }) => mustHave).length).toBeGreaterThan(10);

  for (const { mustHave, ...state } of moments) {
    Object.assign(disk, state);
    await restart();
    expect(app.captures().map(({ id }) => id)).toEqual(expect.arrayContaining([earlier.id, mustHave ?? earlier.id]));
    app.captures().forEach((each) => expectWhole(app, each));
    expect([strayFiles(app), app.captures().flatMap(({ pending }) => pending)]).toEqual([[], []]);
  }
}, 240000);

describe("damage", () => {
  let first, second;
  const damage = (key) => disk.keys.set(key, disk.keys.get(key).slice(0, 40)).get(key);
  const labels = ({ raceId }) => app.resultsOfRace(raceId).map(({ label }) => label);

  beforeEach(async () => {
    first = await timeOneRace("First");
    second = await timeOneRace("Second");
  });

  test("damaged records affect only themselves, and stay as they are until the user replaces them", async () => {
    app.changeSettings({ slitWidthPx: 4 });
    await pass(100);
    const keys = ["settings", `race:${first.raceId}`, `marks:${first.id}`];
    const texts = keys.map(damage);
    await restart();
    expect(app.toast()).toBe("3 stored records could not be read. The rest is whole.");
    expect([app.raceById(first.raceId).name, labels(first), labels(second)]).toEqual([
      "Recovered race",
      [],
      ["Second"],
    ]);
    await timeOneRace("Third");
    expect(keys.map((key) => disk.keys.get(key))).toEqual(texts);

    app.markAt(first, "Again");
    await pass(100);
    expect(disk.keys.get(`damaged:marks:${first.id}`)).toBe(texts[2]);
  });

  test("a damaged capture record is restored from the copy beside its files", async () => {
    damage(`capture:${first.id}`);
    await restart();
    expect(app.captureById(first.id)).toMatchObject({ finePath: first.finePath, videoPath: first.videoPath });
    expect(labels(first)).toEqual(["First"]);
  });

  test("a capture from a later format version is left alone, with its files", async () => {
    const key = `capture:${first.id}`;
    const text = disk.keys.get(key).replace('"version":1', '"version":2');
    disk.keys.set(key, text);
    const copy = Buffer.from(storedFile(`captures/${first.id}/capture.json`).buffer);
    copy.write('"version":2', copy.indexOf('"version":1'));
    await restart();
    expect([disk.keys.get(key), Boolean(storedFile(first.imagePath))]).toEqual([text, true]);
  });
});
