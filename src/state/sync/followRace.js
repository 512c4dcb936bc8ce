// A client's copy of the server's race. Only what the server changes is taken over, so this phone's own guide, and
// its own Stop or choice of time zero, stand until the server has something new to say about them.
import { RACE_NAME, tidyText } from "../../utils/typed.js";

const EARLIER_START = " (earlier start)";

export function createRaceFollower({
  newId,
  store,
  races,
  captures: { capturesOfRace, moveCapture },
  recorder,
  showToast,
}) {
  const { currentRace, draftRace, openRace, putRaces, raceById, updateRace, keepInstant, recallRace, setTimeZero } =
    races;
  const followedOf = (raceId) => store.getState().followed[raceId];

  /** The race's clock less this device's. A jump of the server's clock is left out, as its start was taken before. */
  const offsetOf = ({ race, jumpedMs }) => race.clockOffsetMs + store.getState().offsetMs - jumpedMs;

  const hasOwnStart = ({ startEpochMs, startSource }) => startEpochMs !== null && startSource !== "syncServer";

  function setFollowed(changes) {
    const entries = Object.entries({ ...store.getState().followed, ...changes });
    store.setState({ followed: Object.fromEntries(entries.filter(([id]) => raceById(id))) });
  }

  /** A start taken on this phone's clock is timed on that clock alone, so its race keeps the offset that it had. */
  function refreshOffset(raceId) {
    const race = raceById(raceId);
    if (!race || !followedOf(raceId) || hasOwnStart(race)) return;
    const clockOffsetMs = offsetOf(followedOf(raceId));
    if (clockOffsetMs !== race.clockOffsetMs) updateRace(raceId, { clockOffsetMs });
  }

  /** Brings the races in use up to the stored offset, of which `jumpMs` came from a jump of the server's clock. */
  function followOffset(jumpMs) {
    const { followed, serverRaceId } = store.getState();
    if (jumpMs !== 0) {
      const started = Object.entries(followed).filter(([, { race }]) => race.startEpochMs !== null);
      setFollowed(
        Object.fromEntries(started.map(([id, entry]) => [id, { ...entry, jumpedMs: entry.jumpedMs + jumpMs }])),
      );
    }
    [serverRaceId, currentRace()?.id].forEach(refreshOffset);
  }

  const isNewStart = (shared) => {
    const known = followedOf(shared.id)?.race;
    return shared.startEpochMs !== (known?.startEpochMs ?? null);
  };

  /** Resolves once the finishes that a new start would overtake are stored, so that they can keep their own. */
  function finishesStored(shared) {
    const race = raceById(shared.id);
    if (!race || race.startEpochMs === null || !isNewStart(shared)) return;
    const awaited = recorder.store.getState().presses.filter(({ raceId }) => raceId === shared.id);
    if (awaited.length === 0) return;
    return new Promise((resolve) => {
      const unsubscribe = recorder.store.subscribe(({ presses }) => {
        if (presses.some((press) => awaited.some(({ pressMs }) => pressMs === press.pressMs))) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Finishes made between the old start and the new belong to the old one, and move with it to a race of their own. */
  function setFinishesAside(race, newStartMs) {
    if (race.startEpochMs === null) return;
    const overtaken = capturesOfRace(race.id).filter(
      ({ pressEpochMs, windowEndMs }) => windowEndMs > race.startEpochMs && pressEpochMs < (newStartMs ?? Infinity),
    );
    if (overtaken.length === 0) return;
    const name = [...race.name].slice(0, RACE_NAME.max - EARLIER_START.length).join("") + EARLIER_START;
    const stopEpochMs = race.stopEpochMs ?? Math.max(...overtaken.map(({ windowEndMs }) => windowEndMs));
    const aside = { ...race, id: newId(), name, state: "stopped", stopEpochMs, marks: [] };
    putRaces([aside]);
    overtaken.forEach(({ id }) => moveCapture(id, aside.id));
    showToast(`The server has a new start. Earlier finishes are kept in ${name}.`, "warning");
  }

  function takeStart({ id, startEpochMs, startSource }) {
    setFinishesAside(raceById(id), startEpochMs);
    if (startEpochMs === null) return recallRace(id);
    setTimeZero(id, {
      kind: "server",
      epochMs: startEpochMs,
      startSource: "syncServer",
      serverStartSource: startSource,
    });
  }

  function takeStop({ id, stopEpochMs }) {
    if (raceById(id).startEpochMs === null) return;
    if (stopEpochMs !== null)
      keepInstant(id, { kind: "stop", epochMs: stopEpochMs, startSource: "syncServer", serverStartSource: "manual" });
    updateRace(id, { state: stopEpochMs === null ? "running" : "stopped", stopEpochMs });
  }

  /** Takes in one of the server's races. One that is not open there is only kept up to date, and never created. */
  function followRace({ race: shared, isCurrent }) {
    const { id, name, eventLabel, startEpochMs, stopEpochMs } = shared;
    const isHere = raceById(id) !== null;
    if (!isHere && !isCurrent) return;
    const { race: known, jumpedMs = 0 } = (isHere && followedOf(id)) || {};
    const hasNewStart = startEpochMs !== (known?.startEpochMs ?? null);
    // A start found in a clip corrects one from before any jump. Any other new start is taken on the server's clock now.
    const isOnOldClock = !hasNewStart || shared.startSource === "startFrame";
    const entry = { race: shared, jumpedMs: isOnOldClock ? jumpedMs : 0 };

    const naming = { name: tidyText(name) || "Race", eventLabel: tidyText(eventLabel) };
    if (!isHere) putRaces([draftRace({ id, ...naming, clockOffsetMs: offsetOf(entry) })]);
    else if (name !== known?.name || eventLabel !== known?.eventLabel) updateRace(id, naming);
    setFollowed({ [id]: entry });
    if (hasNewStart) takeStart(shared);
    if (hasNewStart || stopEpochMs !== (known?.stopEpochMs ?? null)) takeStop(shared);
    if (isCurrent) refreshOffset(id);

    if (isCurrent && (id !== store.getState().serverRaceId || (hasNewStart && startEpochMs !== null))) {
      store.setState({ serverRaceId: id });
      openRace(id);
    }
  }

  return { finishesStored, followOffset, followRace };
}
