// A server and a client, each a whole set of services, through heat after heat.
import * as fc from "fast-check";
import { createDevices } from "../../../src/device/createDevices";
import { createApp } from "../../../src/state/createApp";
import { createClock } from "../../../src/timing/clock.js";
import { rivalHeatsOf } from "../../../src/timing/races/whichHeat.js";
import { wifi } from "../../support/fakeWifi";
import { newPhone, pass } from "../../support/phone";
import { resultOf, storeFinish } from "../../support/storedFinish";

const HOST = "192.168.1.7";
const phones = {};

/** A phone with records of its own and no files, whose clock is `aheadMs` from the test's. */
function makePhone(address, aheadMs) {
  const keys = new Map();
  const clock = createClock({
    monotonicMs: () => performance.now(),
    wallMs: () => 1.8e12 + aheadMs + performance.now(),
  });
  const devices = {
    ...createDevices(),
    clock,
    readSleptMs: async () => null,
    net: wifi.network.at(address),
    files: { list: async () => [], writeBytes: async () => {}, remove: async () => {} },
    keyValue: {
      readAll: async () => [...keys],
      write: async (entries) => entries.forEach((entry) => keys.set(...entry)),
      remove: async (removed) => removed.forEach((key) => keys.delete(key)),
    },
  };
  return async function open(before) {
    before?.presence.store.setState({ isInFront: false });
    await before?.storage.flush();
    const app = { ...createApp(devices), reopen: () => open(app) };
    await app.start();
    return app;
  };
}

async function setUp() {
  newPhone();
  phones.server = await makePhone(HOST, 300000)();
  phones.client = await makePhone("192.168.1.8", 0)();
  phones.server.races.createRace({ name: "Heat 1" });
  phones.server.sync.becomeServer();
  await pass(100);
  const { port, code } = phones.server.sync.store.getState();
  phones.client.sync.becomeClient({ host: HOST, port }, code);
  await pass(500);
}

const serverNow = () => phones.server.devices.clock.now();
const fire = () => phones.server.races.startRace(serverNow(), { kind: "shot", startSource: "gun", errorMs: 3 });
const clientRace = () => phones.client.races.currentRace();

async function finishAfter(ms) {
  await pass(ms);
  const id = storeFinish(phones.client);
  await pass(100);
  return id;
}

async function reconnect() {
  wifi.network.isUp = true;
  await pass(17000);
}

jest.useFakeTimers();

describe("a client", () => {
  beforeEach(async () => {
    await setUp();
    fire();
  });

  test("is asked about a runner who finishes after the next heat has started", async () => {
    await finishAfter(50000);
    await pass(4900);
    fire();
    const straggler = await finishAfter(55000);
    const rivals = rivalHeatsOf(phones.client.races.readBook(), phones.client.captures.captureById(straggler));
    expect(rivals.map(({ name }) => name)).toEqual(["Heat 1"]);
    phones.client.races.moveCapture(straggler, rivals[0].id);
    expect(resultOf(phones.client, straggler)).toEqual({ heat: "Heat 1", ms: 110000, place: 2 });
  });

  test("is asked also where nobody of the earlier heat had finished by then", async () => {
    await pass(55000);
    phones.server.races.openNextHeat(clientRace().id, serverNow());
    fire();
    const first = phones.client.captures.captureById(await finishAfter(55000));
    expect(rivalHeatsOf(phones.client.races.readBook(), first).map(({ name }) => name)).toEqual(["Heat 1"]);
  });

  test("comes back from the demo to its running race, though the server has created another", async () => {
    await pass(100);
    phones.client.races.createRace({ name: "Demo race", isDemo: true });
    phones.server.races.createRace({ name: "Final" });
    await pass(100);
    phones.client.races.leaveDemo();
    expect(clientRace()).toMatchObject({ name: "Heat 1", state: "running" });
  });

  test("stays in its race while the server creates or reopens another", async () => {
    const first = phones.server.races.currentRace();
    await finishAfter(12000);
    fire();
    await pass(100);
    phones.server.races.createRace({ name: "Final" });
    await pass(100);
    phones.server.races.openRace(first.id);
    phones.server.races.setTimeZero(first.id, {
      kind: "frame",
      epochMs: first.startEpochMs - 200,
      startSource: "startFrame",
    });
    await pass(100);
    expect(clientRace()).toMatchObject({ name: "Heat 2", state: "running", startErrorMs: 3 });
  });

  test("that was out of reach moves a finish to the heat that had started, and says so", async () => {
    await finishAfter(12000);
    wifi.network.isUp = false;
    await pass(60000);
    fire();
    const finish = await finishAfter(11000);
    await reconnect();
    expect(resultOf(phones.client, finish)).toEqual({ heat: "Heat 2", ms: 11000, place: 1 });
    expect(phones.client.toasts.store.getState().toast.text).toMatch(/^1 finish moved from Heat 1 to Heat 2/);
  });

  test("has all as before once the server has picked a wrong zero and then the right one", async () => {
    const { id, instants } = phones.server.races.currentRace();
    await pass(100);
    wifi.network.isUp = false;
    const finish = await finishAfter(11900);
    phones.server.races.setTimeZero(id, { kind: "stop", epochMs: instants[0].epochMs + 15000, startSource: "manual" });
    await reconnect();
    expect(resultOf(phones.client, finish).heat).toBe("Heat 1 (earlier start)");
    phones.server.races.setTimeZero(id, instants[0]);
    await pass(100);
    expect(resultOf(phones.client, finish)).toEqual({ heat: "Heat 1", ms: 12000, place: 1 });
    expect(Object.keys(phones.client.races.store.getState().races)).toEqual([id]);
  });

  test("moves a finish to the next heat when that heat's start is put back before it", async () => {
    await finishAfter(12000);
    await pass(60000);
    const epochMs = serverNow();
    const finish = await finishAfter(11000);
    phones.server.races.openNextHeat(phones.server.races.currentRace().id, serverNow());
    fire();
    await pass(100);
    const { id } = phones.server.races.currentRace();
    phones.server.races.setTimeZero(id, { kind: "frame", epochMs, startSource: "startFrame" });
    await pass(100);
    expect(resultOf(phones.client, finish)).toEqual({ heat: "Heat 2", ms: 11000, place: 1 });
  });

  test("states its bound also where it hears of the start only after the finish", async () => {
    await pass(100);
    phones.server.races.recallRace(clientRace().id);
    phones.server.races.createRace({ name: "Final" });
    await pass(100);
    wifi.network.isUp = false;
    await pass(1800000);
    fire();
    const finish = await finishAfter(12000);
    await reconnect();
    expect([resultOf(phones.client, finish).ms, clientRace().syncErrorMs > 72]).toEqual([12000, true]);
  });

  test("keeps one offset for a race's finishes, and its bound grows while the server is gone", async () => {
    await finishAfter(12000);
    const { clockOffsetMs, syncErrorMs } = clientRace();
    wifi.network.delayMs = (from) => (from === HOST ? 44 : 2);
    await finishAfter(600000);
    wifi.network.isUp = false;
    await finishAfter(1800000);
    expect([clientRace().clockOffsetMs, syncErrorMs < 10, clientRace().syncErrorMs > 72]).toEqual([
      clockOffsetMs,
      true,
      true,
    ]);
  });
});

test("whatever is pressed, cut off or restarted, each finish is timed from the last start before it", async () => {
  /** The model: the true times of the starts, and of the finishes that each phone has marked. */
  let starts, finishes;
  const summary = () => finishes.map(({ phone, id }) => resultOf(phones[phone], id));
  const watches = () =>
    Object.values(phones.server.races.store.getState().races).map(({ name, state, startEpochMs }) => [
      name,
      state,
      startEpochMs,
    ]);

  function finishOn(phone) {
    const hadNoStart = phones[phone].races.currentRace().startEpochMs === null;
    finishes.push({
      phone,
      id: storeFinish(phones[phone]),
      ms: Math.round(performance.now() - starts.at(-1)),
      hadNoStart,
    });
  }

  async function undone(mistake) {
    const before = watches();
    mistake();
    await pass(500);
    phones.server.races.undoStart();
    expect(watches()).toEqual(before);
  }

  /** A real gun, whose frame the server picks only once the client has a finish. */
  async function finishThenPick(answerGun) {
    const { races } = phones.server;
    const epochMs = serverNow() + races.currentRace().clockOffsetMs;
    starts.push(performance.now());
    await pass(200);
    answerGun();
    await pass(5000);
    finishOn("client");
    await pass(3000);
    races.setTimeZero(races.currentRace().id, { kind: "frame", epochMs, startSource: "startFrame" });
  }
  const nextHeat = () => phones.server.races.openNextHeat(phones.server.races.currentRace().id, serverNow());

  const STEPS = {
    key() {
      if (phones.server.races.currentRace().state !== "running") starts.push(performance.now());
      phones.server.races.pressStartStop(serverNow());
    },
    gun: () => starts.push(performance.now()) && fire(),
    nextHeat,
    undoneGun: () => undone(fire),
    undoneHeat: () => undone(nextHeat),
    serverFinish: () => finishOn("server"),
    clientFinish: () => finishOn("client"),
    startFromClip: () => finishThenPick(() => {}),
    handThenClip: () => finishThenPick(() => phones.server.races.startRace(serverNow())),
    async falseStart() {
      const id = fire();
      await pass(1000);
      phones.server.races.recallRace(id);
      await pass(5000);
      STEPS.gun();
    },
    newRace: () => phones.server.races.createRace({ name: "Final" }),
    clientNextHeat: () => phones.client.races.openNextHeat(clientRace().id, phones.client.devices.clock.now()),
    cut: () => (wifi.network.isUp = false),
    mend: reconnect,
    restartServer: async () => (phones.server = await phones.server.reopen()),
    restartClient: async () => (phones.client = await phones.client.reopen()),
  };
  const step = fc.constantFrom(...Object.keys(STEPS), "clientFinish", "gun");

  async function holds(steps) {
    await setUp();
    [starts, finishes] = [[], []];
    for (const name of ["gun", ...steps]) {
      const before = summary().filter((_, n) => finishes[n].phone === "server");
      await STEPS[name]();
      await pass(5000);
      expect(
        summary()
          .filter((_, n) => finishes[n].phone === "server")
          .slice(0, before.length),
      ).toEqual(before);
    }
    await reconnect();
    // A finish in a heat that has no start may have no time, but never a wrong one.
    const times = summary().map(({ ms }, n) => (ms === null && finishes[n].hadNoStart ? finishes[n].ms : ms));
    expect(times).toEqual(finishes.map(({ ms }) => ms));
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 16, size: "max" }), holds), {
    seed: 12,
    numRuns: 60,
    examples: [[["cut", "startFromClip", "gun"]]],
  });
});
