// What a client does with the server's race.
import { onRaceClock } from "../../../src/state/races/createRaceBook";
import { wifi } from "../../support/fakeWifi";
import { lineBand, runnersAt } from "../../support/lineScene";
import { app, currentRace, launch, newPhone, now } from "../../support/phone";
import { pass } from "../../support/phoneTime";
import { clockOf, CODE, peerServer, sharedRace } from "../../support/syncPeers";

const host = "192.168.1.7";
let server;

function serve(clock, race) {
  server?.close();
  server = peerServer({ net: wifi.network.at(host), now: clock, race });
}

async function join(clock = clockOf(300000)) {
  serve(clock, sharedRace({ clockOffsetMs: -2000 }));
  app.sync.becomeClient({ host, port: 41230 }, CODE);
  await pass(200);
}

/** Presses Record as a runner comes. Resolves to a function that gives the press's race time and race. */
async function recordFinish(meanwhile) {
  const known = app.captures.store.getState().captures;
  const scene = runnersAt([now() + 300]);
  const frames = setInterval(() => app.camera.ring.push(lineBand(scene, now())), 40);
  app.camera.store.setState({ isOn: true });
  app.recorder.pressRecord(now());
  await pass(500);
  meanwhile?.();
  await pass(2500);
  clearInterval(frames);
  const id = Object.keys(app.captures.store.getState().captures).find((key) => !known[key]);
  return () => {
    const race = app.races.raceById(app.captures.captureById(id).raceId);
    return { ms: Math.round(app.captures.captureById(id).pressEpochMs - race.startEpochMs), name: race.name };
  };
}

const watchMs = (race = currentRace()) => onRaceClock(race, now()) - race.startEpochMs;
const serverWatchMs = () => server.now() + server.race.clockOffsetMs - server.race.startEpochMs;

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  server = null;
  await launch();
});

test("it keeps its own guide, takes a new name, Stop and Recall, and touches no other race", async () => {
  const own = app.races.createRace({ name: "Mine", guideX: 0.2 });
  await join();
  server.start();
  server.change({ name: "Final", stopEpochMs: server.race.startEpochMs + 9000 });
  server.publish({ type: "race", race: sharedRace({ name: "Last week" }), isCurrent: false });
  await pass(40000);
  expect(currentRace()).toMatchObject({
    name: "Final",
    guideX: 0.2,
    state: "stopped",
    startSource: "syncServer",
    serverStartSource: "gun",
    stopEpochMs: server.race.stopEpochMs,
  });
  server.change({ startEpochMs: null, stopEpochMs: null });
  await pass(100);
  expect(currentRace()).toMatchObject({ state: "idle", startEpochMs: null });
  expect(Object.values(app.races.store.getState().races)).toEqual([own, currentRace()]);
});

test("it follows 20 ppm of drift through half an hour", async () => {
  await join(clockOf(300000, 20));
  server.start();
  await pass(1800000);
  expect(Math.abs(watchMs() - serverWatchMs())).toBeLessThan(1);
});

test("a test shot half an hour before the start does not hold the race to an old offset", async () => {
  await join(clockOf(300000, 40));
  await recordFinish();
  await pass(1800000);
  await recordFinish();
  server.start();
  await pass(12000);
  const finish = await recordFinish();
  expect(Math.abs(finish().ms - 12000)).toBeLessThan(3);
  expect(currentRace().syncErrorMs).toBeLessThan(10);
});

test("a start made here stays on this phone's clock, until the server gives one", async () => {
  await join(clockOf(300000, 40));
  app.races.pressStartStop(now());
  await pass(600000);
  expect(watchMs()).toBeCloseTo(600000, 1);
  server.start();
  await pass(100);
  expect(Math.abs(watchMs() - serverWatchMs())).toBeLessThan(2);
  expect(currentRace().instants.map(({ kind }) => kind)).toEqual(["start", "server"]);
});

test("a server that restarts with a changed clock moves no running race, and its next start is right", async () => {
  await join();
  server.start();
  await pass(10000);
  serve(clockOf(300000 + 900), server.race);
  await pass(70000);
  expect(watchMs()).toBeCloseTo(80000, 0);
  server.start();
  await pass(5000);
  expect(watchMs()).toBeCloseTo(5000, 0);
});

test("a reconnection undoes neither this phone's Stop nor its choice of another race", async () => {
  await join();
  server.start();
  await pass(1000);
  app.races.pressStartStop(now());
  const own = app.races.createRace({ name: "Mine" });
  serve(server.now, server.race);
  await pass(5000);
  expect([currentRace().id, app.races.raceById(server.race.id).state]).toEqual([own.id, "stopped"]);
  server.start();
  await pass(100);
  expect(currentRace()).toMatchObject({ id: server.race.id, state: "running" });
});

describe("with a finish at 12 s", () => {
  beforeEach(async () => {
    await join();
    server.start("manual");
    await pass(12000);
  });

  test("the server hears of it, and a corrected time zero moves it", async () => {
    const finish = await recordFinish();
    expect(server.finishes[server.race.id]).toBeCloseTo(server.race.startEpochMs + 12000, -2);
    server.change({ startEpochMs: server.race.startEpochMs - 180, startSource: "startFrame" });
    await pass(100);
    expect(finish()).toEqual({ ms: 12180, name: "Heat 1" });
  });

  test("the next heat, opened while Record is running, leaves it in its race", async () => {
    const finish = await recordFinish(() => {
      server.open(sharedRace({ name: "Heat 2" }));
      server.start();
    });
    expect([finish(), currentRace().name]).toEqual([{ ms: 12000, name: "Heat 1" }, "Heat 2"]);
  });

  test.each([
    ["a second start", () => server.start()],
    ["a recall", () => server.change({ startEpochMs: null })],
  ])("%s of the same race, while Record is running, leaves it with its own start", async (_, change) => {
    const finish = await recordFinish(change);
    expect(finish()).toEqual({ ms: 12000, name: "Heat 1 (earlier start)" });
    expect(currentRace()).toMatchObject({ id: server.race.id, startEpochMs: server.race.startEpochMs });
  });

  test("a start missed while out of reach gets the finishes made after it", async () => {
    const first = await recordFinish();
    wifi.network.isUp = false;
    server.start();
    await pass(11000);
    const second = await recordFinish();
    wifi.network.isUp = true;
    await pass(7000);
    expect([first(), second()]).toEqual([
      { ms: 12000, name: "Heat 1 (earlier start)" },
      { ms: 11000, name: "Heat 1" },
    ]);
  });
});
