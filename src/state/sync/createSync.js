// Choosing a role, and running it while the app is in front.
import { createStore } from "zustand";
import { syncErrorOf } from "../../sync/following.js";
import { DEFAULT_PORT } from "../../sync/protocol.js";
import { follow } from "./follow";
import { NO_ESTIMATE, NO_SYNC, SyncSession } from "./schema";
import { EARLIER_RACES, serve } from "./serve";

const RUNNERS = { server: serve, client: follow };

export function createSync(devices, services) {
  const { storage, presence, clockSettled, races } = services;
  const store = createStore(() => NO_SYNC);
  storage.keepState(store, "sync", SyncSession);
  let stopRunning = null;
  let turn = 0;

  const newCode = () => String(devices.randomWord() % 10000).padStart(4, "0");

  /** In the background the clock may stand still and iOS takes the sockets away, so each return starts afresh. */
  async function runRole() {
    const thisTurn = ++turn;
    const { role } = store.getState();
    stopRunning?.();
    stopRunning = null;
    store.setState({ status: "starting", clients: 0 });
    if (role === "none" || !presence.store.getState().isInFront) return;
    await clockSettled();
    if (thisTurn === turn) stopRunning = RUNNERS[role]({ ...devices, ...services, store });
  }

  const takeRole = (role, fields) =>
    store.setState({ role, refusal: null, serverRaceId: null, ...NO_ESTIMATE, ...fields });

  /** Call it with the state of the captures before and after each change. */
  function noteSyncErrors({ captures }, before) {
    for (const capture of Object.values(captures).filter(({ id, raceId }) => before.captures[id]?.raceId !== raceId)) {
      const [race, entry] = [races.raceById(capture.raceId), store.getState().followed[capture.raceId]];
      // Also before the race has started: the server's start may be heard of only later.
      if (!race || !entry?.bound) continue;
      const syncErrorMs = syncErrorOf(capture, race, entry);
      if (syncErrorMs > race.syncErrorMs) races.updateRace(race.id, { syncErrorMs });
    }
  }

  /** Tells the clients, now or when they come back, that a heat was undone. */
  function withdraw(raceId, heirId) {
    const { role, withdrawn } = store.getState();
    if (role === "server") store.setState({ withdrawn: [...withdrawn, { raceId, heirId }].slice(-EARLIER_RACES) });
  }

  return {
    noteSyncErrors,
    withdraw,
    store,
    runRole,
    becomeServer: () => takeRole("server", { serverHost: "", port: DEFAULT_PORT, code: newCode() }),
    becomeClient: ({ host, port }, code) => takeRole("client", { serverHost: host, port, code }),
    endSync: () => takeRole("none"),
  };
}
