// This phone as a client.
import pLimit from "p-limit";
import { startClient } from "../../sync/client.js";
import { qualityOf } from "../../sync/offset.js";
import { createRaceFollower } from "./followRace";
import { NO_ESTIMATE } from "./schema";

/** Follows the server until the returned function is called. */
export function follow(context) {
  const { clock, net, store, captures, showToast } = context;
  const { serverHost, port, code } = store.getState();
  const { finishesStored, followOffset, followRace } = createRaceFollower(context);
  /** The server's races are taken in the order they came, also where one has to wait for a finish. */
  const inTurn = pLimit(1);

  function takeEstimate({ offsetMs, rttMs, atMs, jumpMs }) {
    store.setState({ offsetMs, rttMs, quality: qualityOf(rttMs), lastSyncAt: new Date(atMs).toISOString() });
    followOffset(jumpMs);
  }

  function takeRace(entry) {
    async function take() {
      await finishesStored(entry.race);
      if (store.getState().offsetMs !== null) followRace(entry);
    }
    inTurn(take);
  }

  function takeRefusal(refusal) {
    // Whoever had been synced is probably on another screen by now.
    if (store.getState().offsetMs !== null) showToast(`Sync has ended: ${refusal}.`, "error");
    store.setState({ role: "none", refusal, ...NO_ESTIMATE });
  }

  /** With this the server's next Start opens the next heat, as it would for finishes of its own. */
  function reportFinishes() {
    const { status, serverRaceId } = store.getState();
    const ends = captures.capturesOfRace(serverRaceId).map(({ windowEndMs }) => windowEndMs);
    if (status === "synced" && ends.length > 0) client.reportFinishes(serverRaceId, Math.max(...ends));
  }

  function takeStatus(status) {
    if (store.getState().status === "synced" && status === "unreachable")
      showToast("The sync server is out of reach. This phone keeps its time, and tries again.", "warning");
    store.setState({ status });
    reportFinishes();
  }

  const client = startClient({
    net,
    host: serverHost,
    port,
    code,
    now: clock.now,
    onStatus: takeStatus,
    onRefused: takeRefusal,
    onEstimate: takeEstimate,
    onRace: takeRace,
  });
  const unsubscribe = captures.store.subscribe(reportFinishes);
  return () => {
    unsubscribe();
    client.close();
  };
}
