// This phone as a client.
import { clock } from "../device/clock";
import { net } from "../device/network";
import { startClient } from "../sync/client.js";
import { qualityOf } from "../sync/offset.js";
import { capturesOfRace, useCaptureStore } from "./captureStore";
import { finishesStored, followOffset, followRace } from "./syncRace";
import { NO_ESTIMATE, useSyncStore } from "./syncStore";
import { showToast } from "./toastStore";

/** The server's races are taken in the order they came, also where one has to wait for a finish. */
let taking = Promise.resolve();

function takeEstimate({ offsetMs, rttMs, atMs, jumpMs }) {
  useSyncStore.setState({ offsetMs, rttMs, quality: qualityOf(rttMs), lastSyncAt: new Date(atMs).toISOString() });
  followOffset(jumpMs);
}

function takeRace(entry) {
  async function take() {
    await finishesStored(entry.race);
    if (useSyncStore.getState().offsetMs !== null) followRace(entry);
  }
  taking = taking.then(take, take);
}

function takeRefusal(refusal) {
  // Whoever had been synced is probably on another screen by now.
  if (useSyncStore.getState().offsetMs !== null) showToast(`Sync has ended: ${refusal}.`, "error");
  useSyncStore.setState({ role: "none", refusal, ...NO_ESTIMATE });
}

/** Follows the server until the returned function is called. */
export function follow({ serverHost, port, code }) {
  /** With this the server's next Start opens the next heat, as it would for finishes of its own. */
  function reportFinishes() {
    const { status, serverRaceId } = useSyncStore.getState();
    const ends = capturesOfRace(serverRaceId).map(({ windowEndMs }) => windowEndMs);
    if (status === "synced" && ends.length > 0) client.reportFinishes(serverRaceId, Math.max(...ends));
  }

  function takeStatus(status) {
    if (useSyncStore.getState().status === "synced" && status === "unreachable")
      showToast("The sync server is out of reach. This phone keeps its time, and tries again.", "warning");
    useSyncStore.setState({ status });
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
  const unsubscribe = useCaptureStore.subscribe(reportFinishes);
  return () => {
    unsubscribe();
    client.close();
  };
}
