import { act, screen } from "@testing-library/react-native";
import { onRaceClock } from "../../../src/state/races/createRaceBook";
import { holders } from "../../fakes/expo-keep-awake";
import { wifi } from "../../support/fakeWifi";
import { app, currentRace, newPhone, now } from "../../support/phone";
import { clockOf, CODE, peerClient, peerServer, sharedRace } from "../../support/syncPeers";
import { goTo, launchWhole, pass, tap, type } from "../../support/wholeApp";

const OTHER = "192.168.1.7";
const AHEAD_MS = 7 * 60000;

const fact = (name) => screen.getByLabelText(new RegExp(`^${name}: `)).props["aria-label"].slice(name.length + 2);
const serve = (options) =>
  peerServer({
    net: wifi.network.at(OTHER),
    now: clockOf(AHEAD_MS),
    race: sharedRace({ clockOffsetMs: 3000 }),
    ...options,
  });

async function join(code = CODE) {
  await tap("Client", "radio");
  type("Server address", " 192.168.1. 7 : 41230 ");
  type("Session code", code);
  await tap("Join");
  await pass(500);
}

/** Clients of this phone, whose clocks are minutes apart. */
async function serveTo(count) {
  await tap("Start server");
  const options = { host: fact("Address"), port: Number(fact("Port")), code: fact("Session code") };
  const clients = Array.from({ length: count }, (_, n) =>
    peerClient({ ...options, net: wifi.network.at(`192.168.1.${30 + n}`), now: clockOf(n * AHEAD_MS) }),
  );
  await pass(500);
  return clients;
}

const isAwake = () => holders.has("sync");

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  wifi.network.delayMs = (from) => (from === wifi.address ? 6 : 2);
  await launchWhole();
  await tap("Sync");
});

test("check 8, as a client: the server starts a race, and this clock starts within the shown round trip", async () => {
  const server = serve();
  await join();
  expect([fact("Round-trip time"), fact("Quality")]).toEqual(["8.0 ms", "good"]);
  expect(screen.getByText("idle")).toBeTruthy();
  expect(isAwake()).toBe(true);

  server.start("gun");
  await pass(40);
  await pass(1500);
  expect(screen.getByText("gun start, synced")).toBeTruthy();
  expect(screen.getByText(/^0:01\.\d\d$/)).toBeTruthy();
  const race = currentRace();
  expect(race).toMatchObject({ id: server.race.id, state: "running", startEpochMs: server.race.startEpochMs });
  const nowMs = onRaceClock(race, now());
  expect(Math.abs(nowMs - (server.now() + 3000))).toBeLessThan(parseFloat(fact("Round-trip time")));

  await tap("Leave");
  expect([app.sync.store.getState().offsetMs, isAwake(), server.clients]).toEqual([null, false, 0]);
  expect(currentRace()).toBe(race);
});

test("check 8, as the server: three clients get each change of its race, but not of the demo", async () => {
  expect(screen.getByText(/The phone at the start is the server/)).toBeTruthy();
  const clients = await serveTo(3);
  expect(screen.getByText("3 clients connected")).toBeTruthy();

  act(() => void app.races.createRace({ name: "Final" }));
  act(() => app.races.pressStartStop(now()));
  const { id, startEpochMs } = currentRace();
  act(() => void app.races.createRace({ name: "Demo race", isDemo: true }));
  await pass(100);
  for (const { race, estimate, now: clientNow } of clients) {
    expect(race).toMatchObject({ id, name: "Final", startEpochMs, startSource: "manual" });
    expect(Math.abs(clientNow() + estimate.offsetMs - now())).toBeLessThan(estimate.rttMs);
  }
  expect(screen.getByText(/The demo race is not shared/)).toBeTruthy();
});

test("check 9: a wrong code shows code mismatch and applies nothing, and the right one then joins", async () => {
  serve();
  await join("9999");
  expect(screen.getByText("code mismatch")).toBeTruthy();
  expect([app.races.store.getState().races, app.sync.store.getState().offsetMs]).toEqual([{}, null]);
  type("Session code", CODE);
  await tap("Join");
  await pass(500);
  expect(screen.getByText("connected")).toBeTruthy();
});

test("a client keeps its offset without the server, is stale after 2 minutes, and recovers", async () => {
  const server = serve();
  await join();
  const offset = fact("Offset");
  server.start("gun");
  await pass(100);
  server.close();
  await pass(118000);
  expect([screen.getByText("sync lost"), screen.queryByText(/synced/)]).toEqual([expect.anything(), null]);
  expect(screen.queryByText("stale")).toBeNull();
  await pass(3000);
  expect([screen.getByText("stale"), fact("Offset")]).toEqual([expect.anything(), offset]);
  serve({ now: server.now });
  await pass(3000);
  expect(screen.queryByText("stale")).toBeNull();
});

test("a client catches up after the background, and after a restart", async () => {
  const server = serve();
  await join();
  await goTo("background");
  server.start();
  await pass(5000);
  await goTo("active");
  await pass(1000);
  expect(currentRace().startEpochMs).toBe(server.race.startEpochMs);

  await goTo("background");
  screen.unmount();
  server.open(sharedRace({ name: "Heat 2" }));
  server.start();
  await launchWhole();
  await pass(1000);
  expect([currentRace().name, isAwake()]).toEqual(["Heat 2", true]);
});

test("a server carries on with its code after a restart, and brings a corrected earlier race along", async () => {
  const first = await act(async () => app.races.createRace({ name: "Heat 1" }));
  await tap("Start server");
  const code = fact("Session code");
  await goTo("background");
  act(() => void app.races.createRace({ name: "Heat 2" }));
  app.races.setTimeZero(first.id, { kind: "frame", epochMs: 1.8e12, startSource: "startFrame" });
  await pass(100);
  screen.unmount();
  await launchWhole();
  const client = peerClient({ net: wifi.network.at(OTHER), host: wifi.address, code, now: clockOf(0) });
  await pass(500);
  expect(client.entries).toMatchObject([
    { isCurrent: false, race: { id: first.id, startEpochMs: 1.8e12 } },
    { isCurrent: true, race: { name: "Heat 2" } },
  ]);
});

test("the server's next Start opens the next heat once a client has finishes", async () => {
  act(() => void app.races.createRace({ name: "Heat 1" }));
  act(() => void app.races.startRace(now()));
  const [client] = await serveTo(1);
  client.reportFinishes(client.race.id, client.race.startEpochMs + 300);
  await pass(100);
  act(() => void app.races.startRace(now()));
  await pass(100);
  expect(client.race.name).toBe("Heat 2");
});

test("a missing local network and a mistyped address are explained", async () => {
  wifi.address = null;
  await pass(2000);
  expect(screen.getByText("No local network")).toBeTruthy();
  await tap("Client", "radio");
  type("Server address", "192.168.1");
  await tap("Join");
  expect(screen.getByText(/Type the address that the server shows/)).toBeTruthy();
  wifi.address = "169.254.31.7";
  await pass(2000);
  expect(screen.getByText("No local network")).toBeTruthy();
  wifi.address = "192.168.1.20";
  await pass(2000);
  expect(screen.queryByText("No local network")).toBeNull();
});
