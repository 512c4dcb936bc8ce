import * as fc from "fast-check";
import { DEFAULT_PORT, encodeMessage, PROTOCOL_VERSION } from "../../../src/sync/protocol.js";
import { createMemoryNetwork } from "../../support/memoryNetwork.js";
import { clockOf, CODE, peerClient, peerServer, sharedRace } from "../../support/syncPeers.js";

const host = "10.0.0.1";
const HELLO = encodeMessage({ type: "hello", version: PROTOCOL_VERSION, code: CODE });
const pass = (ms) => jest.advanceTimersByTime(ms);
let network;
let server;

const serve = (options) => peerServer({ net: network.at(host), now: clockOf(0), race: sharedRace(), ...options });
const join = (number, options) =>
  peerClient({ net: network.at(`10.0.0.${number}`), host, now: clockOf(number * 60000), ...options });

/** A bare socket to the server, which gathers what it is sent. */
function bareSocket() {
  const socket = network.at("10.0.0.99").createConnection({ host, port: DEFAULT_PORT });
  Object.assign(socket, { heard: "", hasEnded: false });
  socket.on("data", (data) => (socket.heard += data)).on("end", () => (socket.hasEnded = true));
  pass(5);
  return socket;
}

function begin() {
  jest.clearAllTimers();
  network = createMemoryNetwork();
  server = serve();
  pass(1);
}

jest.useFakeTimers();
beforeEach(begin);

test("check 8: with uneven delay, loss and 20 ppm drift, clocks stay within the round trip for 10 minutes", () => {
  const delays = fc.array(fc.nat(25), { minLength: 17, maxLength: 60 });
  fc.assert(
    fc.property(delays, fc.integer({ min: 1, max: 12 }), fc.integer({ min: 5, max: 30 }), (jitter, upMs, lossEvery) => {
      begin();
      let sent = 0;
      network.delayMs = (from) =>
        (from === host ? 1 : upMs) + jitter[++sent % jitter.length] + (sent % lossEvery === 0 ? 300 : 0);
      const clients = [20, -20, 20].map((ppm, n) => join(n + 2, { now: clockOf((n - 1) * 4e5 + 9e4, ppm) }));
      pass(8000);
      server.start();
      for (let step = 0; step < 60; step++) {
        pass(10000);
        for (const { now, estimate, race } of clients) {
          expect(race).toEqual(server.race);
          expect(estimate.jumpMs).toBe(0);
          expect(Math.abs(now() + estimate.offsetMs - server.now())).toBeLessThan(estimate.rttMs);
        }
      }
    }),
    { seed: 8, numRuns: 6 },
  );
});

test("a round keeps the quickest of eight samples, and is repeated every 30 s", () => {
  const upMs = [1, 1, 40, 30, 20, 3, 25, 35, 45, 50];
  network.delayMs = (from) => (from === host ? 1 : (upMs.shift() ?? 1));
  const client = join(2);
  pass(1000);
  expect(upMs).toEqual([]);
  expect(client.estimates).toMatchObject([{ offsetMs: -120000 + 1, rttMs: 4 }]);
  pass(29000);
  expect(client.estimates).toHaveLength(1);
  pass(1000);
  expect(client.estimate).toMatchObject({ offsetMs: -120000, rttMs: 2 });
});

test("messages cut into single bytes arrive whole", () => {
  network.cut = (text) => [...text];
  server.change({ name: "Zoë 🏃\n" });
  const client = join(2);
  pass(500);
  expect(client.race).toEqual(server.race);
});

test("a start made while the network is silently down arrives once it is back", () => {
  const client = join(2);
  pass(1000);
  network.isUp = false;
  server.start();
  pass(15000);
  expect([client.status, server.clients]).toEqual(["unreachable", 0]);
  network.isUp = true;
  pass(7000);
  expect(client).toMatchObject({ status: "synced", race: server.race });
});

test("a server whose clock comes back changed is reported as a jump", () => {
  const client = join(2);
  pass(1000);
  server.close();
  server = serve({ now: clockOf(35) });
  pass(3000);
  expect(client.estimate).toMatchObject({ offsetMs: -120000 + 35, jumpMs: 35 });
});

test("a server waits for its port to be free", () => {
  const second = serve();
  pass(10);
  expect(second.isListening).toBe(false);
  server.close();
  pass(1100);
  expect(second.isListening).toBe(true);
});

test.each([
  ["a time request", encodeMessage({ type: "time", t1: 1 })],
  ["finishes", encodeMessage({ type: "finishes", raceId: sharedRace().id, firstMs: 1 })],
  ["text that is no JSON", "hello\n"],
  ["JSON that is no message", "null\n"],
  ["an endless line", "x".repeat(5000)],
  ["nothing", ""],
])("a stranger who sends %s is told nothing and dropped, and clients carry on", (_, text) => {
  const client = join(2);
  const socket = bareSocket();
  socket.write(text);
  pass(100);
  server.start();
  pass(10000);
  expect(socket).toMatchObject({ heard: "", hasEnded: true });
  expect(server.finishes).toEqual({});
  expect(client).toMatchObject({ status: "synced", race: server.race });
});

test("joined messages are each answered, and one connection gets one try at the code", () => {
  const right = bareSocket();
  right.write(HELLO + encodeMessage({ type: "time", t1: 7 }));
  const wrong = bareSocket();
  wrong.write(HELLO.replace(CODE, "1111") + HELLO);
  pass(10);
  const types = ({ heard }) => heard.match(/(?<="type":")\w+/g);
  expect(types(right)).toEqual(["welcome", "race", "time"]);
  expect(types(wrong)).toEqual(["refused"]);
});

test("a crowd of silent strangers does not keep a client out", () => {
  const strangers = Array.from({ length: 40 }, bareSocket);
  const client = join(2);
  pass(100);
  expect(client.status).toBe("synced");
  expect(strangers.filter(({ hasEnded }) => !hasEnded).length).toBeLessThanOrEqual(16);
});

test("wrong codes are slowed, a phone that has joined is not, and a new one gets in by waiting", () => {
  join(2);
  pass(100);
  let checked = 0;
  for (let n = 0; n < 200; n++) {
    const guesser = join(100 + (n % 100), { code: String(1000 + n) });
    pass(250);
    if (guesser.refusal) checked++;
    guesser.close();
  }
  expect(checked).toBeLessThanOrEqual(8);
  const [known, fresh] = [join(2), join(3)];
  pass(100);
  expect([known.status, fresh.status]).toEqual(["synced", "waiting"]);
  pass(32000);
  expect(fresh.status).toBe("synced");
});

test("another version of the protocol is refused by name", () => {
  const socket = bareSocket();
  socket.write(encodeMessage({ type: "hello", version: PROTOCOL_VERSION + 1, code: CODE }));
  pass(10);
  expect(JSON.parse(socket.heard).reason).toBe("version mismatch");
});

test.each([
  ["says nothing", ""],
  ["sends a race without a welcome", encodeMessage({ type: "race", race: sharedRace(), isCurrent: true })],
  ["answers a question never asked", encodeMessage({ type: "time", t1: 1, t2: 2, t3: 3 }).repeat(8)],
  ["sends a malformed race", '{"type":"welcome"}\n{"type":"race","race":{"id":"__proto__"},"isCurrent":true}\n'],
])("a client takes nothing from a server that %s", (_, text) => {
  server.close();
  network
    .at(host)
    .createServer((socket) => socket.write(text))
    .listen({ port: DEFAULT_PORT }, () => {});
  const client = join(2);
  pass(11000);
  expect(client).toMatchObject({ status: "unreachable", estimates: [], entries: [] });
});

test("closing leaves no timer and no listener behind, also in mid-connect", () => {
  const clients = [join(2), join(3, { host: "10.0.0.77" })];
  pass(100);
  [...clients, join(4), server, serve({ port: 1 })].forEach((peer) => peer.close());
  pass(100);
  expect([jest.getTimerCount(), network.listening()]).toEqual([0, []]);
});
