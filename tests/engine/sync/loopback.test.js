import net from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { clockOf, peerClient, peerServer, sharedRace } from "../../support/syncPeers.js";

const host = "127.0.0.1";
const MINUTE_MS = 60000;
let peers;
let server;

async function until(isDone) {
  while (!isDone()) await sleep(5);
}

function join(aheadMs, options) {
  peers.push(peerClient({ net, host, port: server.port, now: clockOf(aheadMs), ...options }));
  return peers.at(-1);
}

beforeEach(async () => {
  server = peerServer({ net, host, port: 0, now: clockOf(0), race: sharedRace({ name: "Zoë’s 🏃 heat" }) });
  peers = [server];
  await until(() => server.isListening);
});

afterEach(() => peers.forEach((peer) => peer.close()));

test("check 8: three clients minutes apart get the start, and agree within their round trip", async () => {
  const aheads = [7 * MINUTE_MS, -3 * MINUTE_MS, 41 * MINUTE_MS];
  const clients = aheads.map((aheadMs) => join(aheadMs));
  await until(() => clients.every(({ status }) => status === "synced"));
  server.start();
  await until(() => clients.every(({ race }) => race.startEpochMs !== null));

  expect(server.clients).toBe(3);
  clients.forEach(({ race, estimate }, index) => {
    expect(race).toEqual(server.race);
    expect(Math.abs(estimate.offsetMs + aheads[index])).toBeLessThan(estimate.rttMs);
  });
});

test("check 9: a wrong code is told so, and gets neither time nor race", async () => {
  const client = join(5 * MINUTE_MS, { code: "0421" });
  await until(() => client.refusal);
  expect(client).toMatchObject({ refusal: "code mismatch", estimates: [], entries: [] });
  expect(server.clients).toBe(0);
});

test("a client finds a server that comes back on the same port", async () => {
  const client = join(MINUTE_MS);
  await until(() => client.status === "synced");
  server.close();
  await until(() => client.status === "unreachable");
  const race = sharedRace({ startEpochMs: 1.8e12 });
  peers.push(peerServer({ net, host, port: server.port, now: server.now, race }));
  await until(() => client.status === "synced");
  expect(client.race).toEqual(race);
});
