// The app's own server and client, as the other phones of a test.
import { randomUUID } from "node:crypto";
import { startClient } from "../../src/sync/client.js";
import { DEFAULT_PORT } from "../../src/sync/protocol.js";
import { startServer } from "../../src/sync/server.js";

export const CODE = "0420";

/** A clock that is `aheadMs` from the test's, and gains `ppm`. */
export function clockOf(aheadMs, ppm = 0) {
  const originMs = performance.now();
  return () => 1.8e12 + aheadMs + performance.now() + (performance.now() - originMs) * ppm * 1e-6;
}

export const sharedRace = (fields) => ({
  id: randomUUID(),
  name: "Heat 1",
  eventLabel: "",
  startEpochMs: null,
  startSource: "manual",
  startErrorMs: null,
  earlierStarts: [],
  stopEpochMs: null,
  clockOffsetMs: 0,
  ...fields,
});

/** `open(race)` makes a race the current one. What the server reports gathers on the returned object. */
export function peerServer({ race = null, ...options }) {
  const peer = { race, finishes: {}, now: options.now };
  const server = startServer({
    port: DEFAULT_PORT,
    code: CODE,
    listNews: () => (peer.race ? [{ type: "race", race: peer.race, isCurrent: true }] : []),
    onStatus: (status) => Object.assign(peer, status),
    onFinishes: (raceId, firstMs) => (peer.finishes[raceId] = firstMs),
    ...options,
  });
  return Object.assign(peer, server, {
    open(next) {
      peer.race = next;
      server.publish({ type: "race", race: next, isCurrent: true });
    },
    change: (fields) => peer.open({ ...peer.race, ...fields }),
    start: (startSource = "gun") =>
      peer.change({ startEpochMs: peer.now() + peer.race.clockOffsetMs, startSource, stopEpochMs: null }),
  });
}

/** What the client reports gathers on the returned object. */
export function peerClient(options) {
  const peer = { estimates: [], entries: [], now: options.now };
  const client = startClient({
    port: DEFAULT_PORT,
    code: CODE,
    onStatus: (status) => (peer.status = status),
    onRefused: (reason) => (peer.refusal = reason),
    onEstimate: (estimate) => peer.estimates.push((peer.estimate = estimate)),
    onNews(entry) {
      peer.entries.push(entry);
      if (entry.isCurrent) peer.race = entry.race;
    },
    ...options,
  });
  return Object.assign(peer, client);
}
