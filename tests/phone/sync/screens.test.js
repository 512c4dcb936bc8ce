import { disk } from "../../support/disk";
import { wifi } from "../../support/fakeWifi";
import { launchFresh } from "../../support/freshApp";
import { clockOf, CODE, peerClient, peerServer, sharedRace } from "../../support/syncPeers";

const OTHER = "192.168.1.7";
const AHEAD_MS = 7 * 60000;
let app;

const races = () => app.load("state/raceStore");
const fact = (name) => app.getByLabelText(new RegExp(`^${name}: `)).props["aria-label"].slice(name.length + 2);
const serve = (options) =>
  peerServer({
    net: wifi.network.at(OTHER),
    now: clockOf(AHEAD_MS),
    race: sharedRace({ clockOffsetMs: 3000 }),
    ...options,
  });

async function join(code = CODE) {
  await app.tap("Client", "radio");
  app.type("Server address", " 192.168.1. 7 : 41230 ");
  app.type("Session code", code);
  await app.tap("Join");
  await app.pass(500);
}

/** Clients of this phone, whose clocks are minutes apart. */
async function serveTo(count) {
  await app.tap("Start server");
  const options = { host: fact("Address"), port: Number(fact("Port")), code: fact("Session code") };
  const clients = Array.from({ length: count }, (_, n) =>
    peerClient({ ...options, net: wifi.network.at(`192.168.1.${30 + n}`), now: clockOf(n * AHEAD_MS) }),
  );
  await app.pass(500);
  return clients;
}

const isAwake = () => require("expo-keep-awake").holders.has("sync");

jest.useFakeTimers();

beforeEach(async () => {
  disk.wipe();
  wifi.reset();
  wifi.network.delayMs = (from) => (from === wifi.address ? 6 : 2);
  app = await launchFresh();
  await app.tap("Sync");
});

afterEach(() => {
  app.unmount();
  jest.clearAllTimers();
});

test("check 8, as a client: the server starts a race, and this clock starts within the shown round trip", async () => {
  const server = serve();
  await join();
  expect([fact("Round-trip time"), fact("Quality")]).toEqual(["8.0 ms", "good"]);
  expect(app.getByText("idle")).toBeTruthy();
  expect(isAwake()).toBe(true);

  server.start("gun");
  await app.pass(40);
  await app.pass(1500);
  expect(app.getByText("gun start, synced")).toBeTruthy();
  expect(app.getByText(/^0:01\.\d\d$/)).toBeTruthy();
  const race = races().currentRace();
  expect(race).toMatchObject({ id: server.race.id, state: "running", startEpochMs: server.race.startEpochMs });
  const nowMs = races().onRaceClock(race, app.load("device/clock").clock.now());
  expect(Math.abs(nowMs - (server.now() + 3000))).toBeLessThan(parseFloat(fact("Round-trip time")));

  await app.tap("Leave");
  expect([races().useRaceStore.getState().syncOffsetMs, isAwake(), server.clients]).toEqual([null, false, 0]);
  expect(races().currentRace()).toBe(race);
});

test("check 8, as the server: three clients get each change of its race, but not of the demo", async () => {
  expect(app.getByText(/The phone at the start is the server/)).toBeTruthy();
  const clients = await serveTo(3);
  expect(app.getByText("3 clients connected")).toBeTruthy();

  const { clock } = app.load("device/clock");
  app.act(() => void races().createRace({ name: "Final" }));
  app.act(() => app.load("state/stopwatch").pressStartStop(clock.now()));
  const { id, startEpochMs } = races().currentRace();
  app.act(() => void races().createRace({ name: "Demo race", isDemo: true }));
  await app.pass(100);
  for (const { race, estimate, now } of clients) {
    expect(race).toMatchObject({ id, name: "Final", startEpochMs, startSource: "manual" });
    expect(Math.abs(now() + estimate.offsetMs - clock.now())).toBeLessThan(estimate.rttMs);
  }
  expect(app.getByText(/The demo race is not shared/)).toBeTruthy();
});

test("check 9: a wrong code shows code mismatch and applies nothing, and the right one then joins", async () => {
  serve();
  await join("9999");
  expect(app.getByText("code mismatch")).toBeTruthy();
  expect(races().useRaceStore.getState()).toMatchObject({ races: {}, syncOffsetMs: null });
  app.type("Session code", CODE);
  await app.tap("Join");
  await app.pass(500);
  expect(app.getByText("connected")).toBeTruthy();
});

test("a client keeps its offset without the server, is stale after 2 minutes, and recovers", async () => {
  const server = serve();
  await join();
  const offset = fact("Offset");
  server.close();
  await app.pass(118000);
  expect(app.queryByText("stale")).toBeNull();
  await app.pass(3000);
  expect([app.getByText("stale"), fact("Offset")]).toEqual([expect.anything(), offset]);
  serve({ now: server.now });
  await app.pass(3000);
  expect(app.queryByText("stale")).toBeNull();
});

test("a client catches up after the background, and after a restart", async () => {
  const server = serve();
  await join();
  await app.goTo("background");
  server.start();
  await app.pass(5000);
  await app.goTo("active");
  await app.pass(1000);
  expect(races().currentRace().startEpochMs).toBe(server.race.startEpochMs);

  await app.goTo("background");
  app.unmount();
  server.open(sharedRace({ name: "Heat 2" }));
  app = await launchFresh();
  await app.pass(1000);
  expect([races().currentRace().name, isAwake()]).toEqual(["Heat 2", true]);
});

test("a server carries on with its code after a restart, and brings a corrected earlier race along", async () => {
  const first = await app.act(async () => races().createRace({ name: "Heat 1" }));
  await app.tap("Start server");
  const code = fact("Session code");
  await app.goTo("background");
  app.act(() => void races().createRace({ name: "Heat 2" }));
  app.load("state/stopwatch").setTimeZero(first.id, { kind: "frame", epochMs: 1.8e12, startSource: "startFrame" });
  await app.pass(100);
  app.unmount();
  app = await launchFresh();
  const client = peerClient({ net: wifi.network.at(OTHER), host: wifi.address, code, now: clockOf(0) });
  await app.pass(500);
  expect(client.entries).toMatchObject([
    { isCurrent: false, race: { id: first.id, startEpochMs: 1.8e12 } },
    { isCurrent: true, race: { name: "Heat 2" } },
  ]);
});

test("the server's next Start opens the next heat once a client has finishes", async () => {
  const { startRace } = app.load("state/stopwatch");
  const { clock } = app.load("device/clock");
  app.act(() => void races().createRace({ name: "Heat 1" }));
  app.act(() => void startRace(clock.now()));
  const [client] = await serveTo(1);
  client.reportFinishes(client.race.id, client.race.startEpochMs + 14000);
  await app.pass(100);
  app.act(() => void startRace(clock.now()));
  await app.pass(100);
  expect(client.race.name).toBe("Heat 2");
});

test("a missing local network and a mistyped address are explained", async () => {
  wifi.address = null;
  await app.pass(2000);
  expect(app.getByText("No local network")).toBeTruthy();
  await app.tap("Client", "radio");
  app.type("Server address", "192.168.1");
  await app.tap("Join");
  expect(app.getByText(/Type the address that the server shows/)).toBeTruthy();
  wifi.address = "169.254.31.7";
  await app.pass(2000);
  expect(app.getByText("No local network")).toBeTruthy();
  wifi.address = "192.168.1.20";
  await app.pass(2000);
  expect(app.queryByText("No local network")).toBeNull();
});
