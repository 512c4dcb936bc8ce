// This phone as a client.
import pLimit from "p-limit";
import { startClient } from "../../sync/client.js";
import { followEstimate, followJump, followRace, followWithdrawal } from "../../sync/following.js";
import { qualityOf } from "../../sync/offset.js";
import { firstFinishOf } from "../../timing/races/whichHeat.js";
import { NO_ESTIMATE } from "./schema";

/** Follows the server until the returned function is called. */
export function follow({ clock, net, store, races, captures, recorder, showToast }) {
  const { serverHost, port, code } = store.getState();
  /** The server's news is taken in the order that it came, also where some has to wait for a finish. */
  const inTurn = pLimit(1);
  let estimate = null;

  function changeBook(change) {
    const { followed, ...book } = change({ ...races.readBook(), followed: store.getState().followed });
    store.setState({ followed: Object.fromEntries(Object.entries(followed).filter(([id]) => id in book.races)) });
    races.writeBook(book);
  }

  function takeEstimate({ jumpMs, ...latest }) {
    const { offsetMs, rttMs, atMs } = (estimate = latest);
    store.setState({ offsetMs, rttMs, quality: qualityOf(rttMs), lastSyncAt: new Date(atMs).toISOString() });
    const inUse = [store.getState().serverRaceId, races.currentRace()?.id];
    changeBook((book) =>
      inUse.reduce((all, id) => followEstimate(all, id, estimate), jumpMs ? followJump(book, jumpMs) : book),
    );
  }

  /** Resolves once the finishes that a new start would overtake are stored, so that they can keep their own. */
  function finishesStored({ id, startEpochMs }) {
    const knownMs = store.getState().followed[id]?.race.startEpochMs ?? null;
    const awaited = recorder.store.getState().presses.filter(({ raceId }) => raceId === id);
    if (knownMs === null || knownMs === startEpochMs || awaited.length === 0) return;
    return new Promise((resolve) => {
      const unsubscribe = recorder.store.subscribe(({ presses }) => {
        if (presses.some((press) => awaited.some(({ pressMs }) => pressMs === press.pressMs))) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function takeNews(news) {
    if (news.type === "withdrawn") return changeBook((book) => followWithdrawal(book, news));
    await finishesStored(news.race);
    const { role, serverRaceId } = store.getState();
    if (role !== "client") return;
    const tell = (words) => showToast(words, "warning");
    const tools = { estimate, draftRace: races.draftRace, tell, isNewlyOpen: news.race.id !== serverRaceId };
    if (news.isCurrent) store.setState({ serverRaceId: news.race.id });
    changeBook((book) => followRace(book, news, tools));
    reportFinishes();
  }

  function takeRefusal(refusal) {
    // Whoever had been synced is probably on another screen by now.
    if (store.getState().offsetMs !== null) showToast(`Sync has ended: ${refusal}.`, "error");
    store.setState({ role: "none", refusal, ...NO_ESTIMATE });
  }

  /** With this the server's next Start opens the next heat, as it would for finishes of its own. */
  function reportFinishes() {
    const { status, followed, serverRaceId } = store.getState();
    if (status !== "synced") return;
    for (const race of [...new Set([serverRaceId, races.currentRace()?.id])].map(races.raceById)) {
      const firstMs = followed[race?.id] ? firstFinishOf(races.readBook(), race) : Infinity;
      if (firstMs < Infinity) client.reportFinishes(race.id, firstMs);
    }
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
    onNews: (news) => inTurn(takeNews, news),
  });
  const unsubscribes = [captures, recorder].map((service) => service.store.subscribe(reportFinishes));
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    client.close();
  };
}
