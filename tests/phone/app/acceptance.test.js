// The specification's twelve acceptance checks, through the whole app, with only the native libraries faked.
import { storedFile } from "../../support/bareApp";
import { disk } from "../../support/disk";
import { camera } from "../../support/fakeCamera";
import { microphone } from "../../support/fakeMicrophone";
import { speaker } from "../../support/fakeSpeaker";
import { wifi } from "../../support/fakeWifi";
import { launchFresh } from "../../support/freshApp";
import { clockOf, CODE, peerServer, sharedRace } from "../../support/syncPeers";

const FRAME_MS = 1000 / 30;
const SERVER = "192.168.1.7";
let app;

const race = () => app.load("state/raceStore").currentRace();
const captures = () => app.load("state/captureStore").capturesOfRace(race().id);
const results = () => app.load("state/markStore").resultsOfRace(race().id);
const timesIn = (path) => new Float64Array(storedFile(path).slice().buffer);
const cursor = () => app.queryByRole("slider", { name: "Cursor" });
const secondsIn = (text) => Number(text.match(/0:(\d\d\.\d\d)/)[1]);

async function openCapture() {
  await app.tap("New race");
  app.type("Race name", "Heat 1");
  await app.tap("Create race");
  await app.pass(3000);
}

async function record() {
  await app.tap("Record");
  await app.pass(4000);
  return captures()[0];
}

async function timeOneFinish() {
  await openCapture();
  await app.tap("Start");
  await app.pass(3000);
  return record();
}

async function nudge(way, times) {
  for (let n = 0; n < times; n++) await app.tap(`Nudge ${way}`);
}

async function mark(label) {
  await app.tap("Add mark");
  app.type("Bib or name (optional)", label);
  await app.tap("Done");
}

async function joinServer(code) {
  const server = peerServer({ net: wifi.network.at(SERVER), now: clockOf(420000), race: sharedRace() });
  await app.tap("Sync");
  await app.tap("Client", "radio");
  app.type("Server address", SERVER);
  app.type("Session code", code);
  await app.tap("Join");
  await app.pass(500);
  return server;
}

jest.useFakeTimers();

beforeEach(async () => {
  [camera, microphone, speaker, wifi].forEach((device) => device.reset());
  camera.frameSize = { width: 36, height: 64 };
  disk.wipe();
  app = await launchFresh();
});

afterEach(() => {
  app.unmount();
  jest.clearAllTimers();
});

test("1. a fresh install has an empty gallery, and lists no races", async () => {
  await app.tap("Gallery");
  expect(app.getByText("No finishes yet – record one from Capture.")).toBeTruthy();
  expect(app.queryAllByRole("radio")).toEqual([]);
});

test("2. a new race runs from 0.00 at Start", async () => {
  await openCapture();
  expect([race().state, Boolean(app.getByText("0:00.00"))]).toEqual(["idle", true]);
  await app.tap("Start");
  await app.pass(1000);
  expect([race().state, Boolean(app.getByText(/^0:01\.0\d$/))]).toEqual(["running", true]);
});

test("3. Result opens about 2 s after Record, on 4 s of scan and of video", async () => {
  await openCapture();
  await app.tap("Start");
  await app.tap("Record");
  await app.pass(1800);
  expect(cursor()).toBeNull();
  await app.pass(700);
  expect(cursor()).toBeTruthy();
  await app.pass(2000);
  const [capture] = captures();
  expect(Math.abs(capture.windowEndMs - capture.windowStartMs - 4000)).toBeLessThanOrEqual(FRAME_MS);
  expect(Math.abs(timesIn(capture.videoTimestampsPath).length - 120)).toBeLessThanOrEqual(1);
});

test("4. the cursor shows its column's timestamp less the start", async () => {
  const capture = await timeOneFinish();
  await app.tap("Fine scan", "switch");
  await nudge("later", 3);
  const shownSeconds = secondsIn(cursor().props["aria-valuetext"]);
  await mark("");
  const [{ columnIndex, readFrom }] = results();
  const raceTimeMs = timesIn(capture.columnTimestampsPath)[columnIndex] - race().startEpochMs;
  expect([readFrom, shownSeconds]).toEqual(["slit", Math.ceil(Math.round(raceTimeMs) / 10) / 100]);
});

test("5. marks added out of order are listed by time, and equal times share a place", async () => {
  await timeOneFinish();
  await mark("Bea");
  await nudge("later", 2);
  await mark("Cy");
  await nudge("earlier", 4);
  await mark("Ana");
  const rows = () =>
    app
      .getAllByRole("button", { name: /^Place/ })
      .map(({ props }) => props.accessibilityLabel.split(", ", 2).join(" "));
  await app.tap("Show all results");
  expect(rows()).toEqual(["Place 1 Ana", "Place 2 Bea", "Place 3 Cy"]);
  await mark("Dee");
  expect(rows()).toEqual(["Place 1 Ana", "Place 1 Dee", "Place 3 Bea", "Place 4 Cy"]);
});

test("6. the flash frame as time zero shifts every mark alike", async () => {
  await openCapture();
  const flashMs = performance.now() + 1000;
  camera.scene = (x, y, ms) => (ms >= flashMs && ms < flashMs + 200 ? 230 : 90);
  await app.tap("Mark start");
  await app.pass(1250);
  await app.tap("Start");
  await app.pass(5000);
  await record();
  await mark("Ana");
  await nudge("later", 3);
  await mark("Bea");
  const before = results();
  await app.tap("Time zero");
  await app.tap(/^Start clip at/);
  await app.pass(500);
  await app.tap("Use as time zero");
  const [first, second] = results().map(({ raceTimeMs }, n) => raceTimeMs - before[n].raceTimeMs);
  expect([second, race().startSource]).toEqual([first, "startFrame"]);
  expect(Math.abs(first - 300 + FRAME_MS / 2)).toBeLessThan(FRAME_MS / 2 + 3);
});

test("7. volume-down records, and the volume stays", async () => {
  const { volume } = speaker;
  await openCapture();
  app.act(() => require("../../support/fakeKeys").pressKey("volumeDown"));
  await app.pass(3000);
  expect([captures().length, Boolean(cursor()), speaker.volume]).toEqual([1, true, volume]);
});

test("8. a client's clock starts with the server's, within the round trip", async () => {
  const server = await joinServer(CODE);
  server.start();
  await app.pass(1000);
  const { rttMs } = app.load("state/syncStore").useSyncStore.getState();
  const watchMs = app.load("device/clock").clock.now() + race().clockOffsetMs - race().startEpochMs;
  expect(race().state).toBe("running");
  expect(Math.abs(watchMs - (server.now() - server.race.startEpochMs))).toBeLessThan(rttMs);
});

test("9. a wrong code is refused, and no offset is applied", async () => {
  await joinServer("9999");
  expect(app.getByText(/code mismatch/)).toBeTruthy();
  expect(app.load("state/raceStore").useRaceStore.getState().syncOffsetMs).toBeNull();
});

test("10. a slit of 8 px gives an image of 8 px a frame", async () => {
  await app.tap("Settings");
  for (let width = 2; width < 8; width++) await app.tap("Increase Slit width");
  await app.tap("Back");
  const { imagePath, columnTimestampsPath } = await timeOneFinish();
  const pngWidth = new DataView(storedFile(imagePath).buffer).getUint32(16);
  expect([timesIn(columnTimestampsPath).length, pngWidth]).toEqual([120, 960]);
});

test("11. Fire sounds the gun, flashes the torch and starts the race", async () => {
  await openCapture();
  await app.tap("Gun");
  await app.pass(1000);
  await app.tap("Beside the start");
  await app.tap("Fire");
  await app.pass(2000);
  expect(speaker.heard).toMatchObject([{ level: 1 }]);
  expect(camera.torch.map(({ isOn }) => isOn)).toEqual([true, false]);
  expect(race()).toMatchObject({ state: "running", startSource: "gun" });
});

test("12. without the camera, Capture explains and offers Settings", async () => {
  camera.allows = false;
  await openCapture();
  expect(app.getByRole("button", { name: "Open Settings" })).toBeTruthy();
  expect(app.getAllByText(/camera/i).length).toBeGreaterThan(0);
});

test("every screen opens, and a race can be reopened and deleted from the gallery", async () => {
  await timeOneFinish();
  await app.tap("Next heat");
  expect(race()).toMatchObject({ name: "Heat 2", state: "idle" });
  await app.tap("Settings");
  for (const name of ["Guide", "Camera check"]) {
    await app.tap(name);
    expect(app.getByRole("heading", { name })).toBeTruthy();
    await app.tap("Back");
  }
  await app.tap("Back");
  await app.tap("Gallery");
  await app.tap("Heat 1", "radio");
  await app.tap("Reopen race");
  expect(race().name).toBe("Heat 1");
  await app.tap("Gallery");
  await app.tap("Delete race");
  await app.tap("Delete for good");
  await app.tap("Back");
  await app.pass(2000);
  expect([Boolean(app.getByText("No race yet")), camera.running, [...disk.files.keys()]]).toEqual([true, null, []]);
});
