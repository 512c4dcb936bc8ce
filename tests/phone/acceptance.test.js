// The specification's twelve acceptance checks, through the whole app, with only the native libraries faked.
import { act, screen } from "@testing-library/react-native";
import { disk } from "../support/disk";
import { camera } from "../support/fakeCamera";
import { pressKey } from "../support/fakeKeys";
import { speaker } from "../support/fakeSpeaker";
import { wifi } from "../support/fakeWifi";
import { app, currentRace, newPhone, now, resultsOfRace, storedFile } from "../support/phone";
import { clockOf, CODE, peerServer, sharedRace } from "../support/syncPeers";
import { launchWhole, pass, tap, type } from "../support/wholeApp";

const FRAME_MS = 1000 / 30;
const SERVER = "192.168.1.7";

const captures = () => app.captures.capturesOfRace(currentRace().id);
const results = () => resultsOfRace(currentRace().id);
const timesIn = (path) => new Float64Array(storedFile(path).slice().buffer);
const cursor = () => screen.queryByRole("slider", { name: "Cursor" });
const secondsIn = (text) => Number(text.match(/0:(\d\d\.\d\d)/)[1]);

async function openCapture() {
  await tap("New race");
  type("Race name", "Heat 1");
  await tap("Create race");
  await pass(3000);
}

async function record() {
  await tap("Record");
  await pass(4000);
  return captures()[0];
}

async function timeOneFinish() {
  await openCapture();
  await tap("Start");
  await pass(3000);
  return record();
}

async function nudge(way, times) {
  for (let n = 0; n < times; n++) await tap(`Nudge ${way}`);
}

async function mark(label) {
  await tap("Add mark");
  await tap("New name");
  type("Bib or name", label);
  await tap("Save name");
}

async function joinServer(code) {
  const server = peerServer({ net: wifi.network.at(SERVER), now: clockOf(420000), race: sharedRace() });
  await tap("Sync");
  await tap("Client", "radio");
  type("Server address", SERVER);
  type("Session code", code);
  await tap("Join");
  await pass(500);
  return server;
}

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  camera.frameSize = { width: 36, height: 64 };
  await launchWhole();
});

test("1. a fresh install has an empty gallery, and lists no races", async () => {
  await tap("Gallery");
  expect(screen.getByText("No finishes yet – record one from Capture.")).toBeTruthy();
  expect(screen.queryAllByRole("radio")).toEqual([]);
});

test("2. a new race runs from 0.00 at Start", async () => {
  await openCapture();
  expect([currentRace().state, Boolean(screen.getByText("0:00.00"))]).toEqual(["idle", true]);
  await tap("Start");
  await pass(1000);
  expect([currentRace().state, Boolean(screen.getByText(/^0:01\.0\d$/))]).toEqual(["running", true]);
});

test("3. Result opens about 2 s after Record, on 4 s of scan and of video", async () => {
  await openCapture();
  await tap("Start");
  await tap("Record");
  await pass(1800);
  expect(cursor()).toBeNull();
  await pass(700);
  expect(cursor()).toBeTruthy();
  await pass(2000);
  const [capture] = captures();
  expect(Math.abs(capture.windowEndMs - capture.windowStartMs - 4000)).toBeLessThanOrEqual(FRAME_MS);
  expect(Math.abs(timesIn(capture.videoTimestampsPath).length - 120)).toBeLessThanOrEqual(1);
});

test("4. the cursor shows its column's timestamp less the start", async () => {
  const capture = await timeOneFinish();
  await tap("More");
  await tap("Fine scan", "switch");
  await tap("More");
  await nudge("later", 3);
  const shownSeconds = secondsIn(cursor().props["aria-valuetext"]);
  await tap("Add mark");
  const [{ columnIndex, readFrom }] = results();
  const raceTimeMs = timesIn(capture.columnTimestampsPath)[columnIndex] - currentRace().startEpochMs;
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
    screen
      .getAllByRole("button", { name: /^Place/ })
      .map(({ props }) => props.accessibilityLabel.split(", ", 2).join(" "));
  expect(rows()).toEqual(["Place 1 Ana", "Place 2 Bea", "Place 3 Cy"]);
  await mark("Dee");
  expect(rows()).toEqual(["Place 1 Ana", "Place 1 Dee", "Place 3 Bea", "Place 4 Cy"]);
});

test("6. the flash frame as time zero shifts every mark alike", async () => {
  await openCapture();
  const flashMs = performance.now() + 1000;
  camera.scene = (x, y, ms) => (ms >= flashMs && ms < flashMs + 200 ? 230 : 90);
  await tap("Mark start");
  await pass(1250);
  await tap("Start");
  await pass(5000);
  await record();
  await mark("Ana");
  await nudge("later", 3);
  await mark("Bea");
  const before = results();
  await tap("Time zero");
  await tap(/^Start clip at/);
  await pass(500);
  await tap("Use as time zero");
  const [first, second] = results().map(({ raceTimeMs }, n) => raceTimeMs - before[n].raceTimeMs);
  expect([second, currentRace().startSource]).toEqual([first, "startFrame"]);
  expect(Math.abs(first - 300 + FRAME_MS / 2)).toBeLessThan(FRAME_MS / 2 + 3);
});

test("7. volume-down records, and the volume stays", async () => {
  const { volume } = speaker;
  await openCapture();
  act(() => pressKey("volumeDown"));
  await pass(3000);
  expect([captures().length, Boolean(cursor()), speaker.volume]).toEqual([1, true, volume]);
});

test("8. a client's clock starts with the server's, within the round trip", async () => {
  const server = await joinServer(CODE);
  server.start();
  await pass(1000);
  const { rttMs } = app.sync.store.getState();
  const watchMs = now() + currentRace().clockOffsetMs - currentRace().startEpochMs;
  expect(currentRace().state).toBe("running");
  expect(Math.abs(watchMs - (server.now() - server.race.startEpochMs))).toBeLessThan(rttMs);
});

test("9. a wrong code is refused, and no offset is applied", async () => {
  await joinServer("9999");
  expect(screen.getByText(/code mismatch/)).toBeTruthy();
  expect(app.sync.store.getState().offsetMs).toBeNull();
});

test("10. a slit of 8 px gives an image of 8 px a frame", async () => {
  await tap("Settings");
  for (let width = 2; width < 8; width++) await tap("Increase Slit width");
  await tap("Back");
  const { imagePath, columnTimestampsPath } = await timeOneFinish();
  const pngWidth = new DataView(storedFile(imagePath).buffer).getUint32(16);
  expect([timesIn(columnTimestampsPath).length, pngWidth]).toEqual([120, 960]);
});

test("11. Fire sounds the gun, flashes the torch and starts the race", async () => {
  await openCapture();
  await tap("Gun");
  await pass(1000);
  await tap("Beside the start");
  await tap("Fire");
  await pass(2000);
  expect(speaker.heard).toMatchObject([{ level: 1 }]);
  expect(camera.torch.map(({ isOn }) => isOn)).toEqual([true, false]);
  expect(currentRace()).toMatchObject({ state: "running", startSource: "gun" });
});

test("12. without the camera, Capture explains and offers Settings", async () => {
  camera.allows = false;
  await openCapture();
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeTruthy();
  expect(screen.getAllByText(/camera/i).length).toBeGreaterThan(0);
});

test("every screen opens, and a race can be reopened and deleted from the gallery", async () => {
  await timeOneFinish();
  await tap("Next heat");
  expect(currentRace()).toMatchObject({ name: "Heat 2", state: "idle" });
  await tap("Settings");
  for (const name of ["Guide", "Camera check"]) {
    await tap(name);
    expect(screen.getByRole("heading", { name })).toBeTruthy();
    await tap("Back");
  }
  await tap("Back");
  await tap("Gallery");
  await tap("Heat 1", "radio");
  await tap("Reopen race");
  expect(currentRace().name).toBe("Heat 1");
  await tap("Gallery");
  await tap("Delete race");
  await tap("Delete for good");
  await tap("Back");
  await pass(2000);
  expect([Boolean(screen.getByText("No race yet")), camera.running, [...disk.files.keys()]]).toEqual([
    true,
    null,
    [expect.stringMatching(/race.json$/)],
  ]);
});
