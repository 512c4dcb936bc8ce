// Starts, stops, heats and their Undo. `atMs` is always on the device clock, read at the event.
import { rankRace } from "../../meet/rankRace.js";
import { nextHeatName } from "../../timing/heats.js";
import { withInstant, withRaces } from "../../timing/races/moving.js";
import {
  applyStart,
  applyUndo,
  recalled,
  RUNNING,
  stoppedAt,
  undoOf,
  withNextHeat,
} from "../../timing/races/starts.js";
import { beginsNextHeat, raceAt } from "../../timing/races/whichHeat.js";
import { onRaceClock } from "./createRaceBook";

/** `listedAfter(race)` gives the next heat of its start list, if any. `onWithdrawn(id, heirId)` hears of an undone heat. */
export function createStarts(races, { showToast, listedAfter, onWithdrawn }) {
  const { store, currentRace, raceById, putRaces, readBook, writeBook } = races;

  /** On the same clock, so that whatever moves between the two keeps its times. */
  function draftNextHeat(previous) {
    const { name, eventLabel, guideX, speakerDistanceM, isDemo, clockOffsetMs, createdAt } = previous;
    const taken = Object.values(store.getState().races)
      .filter((race) => race.eventLabel === eventLabel && race.createdAt >= createdAt)
      .map((race) => race.name);
    const heat = listedAfter(previous) ?? { name: nextHeatName(name, taken), eventLabel };
    // Another event may start at another mark, so the speaker's distance is asked again.
    const distance = heat.eventLabel === eventLabel && { speakerDistanceM };
    return races.draftRace({ ...heat, ...distance, guideX, isDemo, clockOffsetMs });
  }

  function undoStart() {
    const { undo } = store.getState();
    if (!undo || !raceById(undo.raceId)) return;
    writeBook(applyUndo(readBook(), undo), { undo: null });
    undo.createdIds.forEach((id) => onWithdrawn(id, undo.raceId));
    showToast(`${raceById(undo.raceId).name} is as it was.`, "success");
  }

  /** Writes a step that began in `race`, and keeps what takes it back. With `words` it says so, and offers that. */
  function takeStep(name, race, after, words) {
    const undo = { name, ...undoOf(readBook(), after, race.id) };
    writeBook(after, { undo });
    if (words) showToast(words, "info", { label: "Undo", run: () => store.getState().undo === undo && undoStart() });
  }

  function start(race, instant, changes) {
    const { book, raceId } = applyStart(readBook(), race.id, instant, draftNextHeat);
    const started = { ...book.races[raceId], ...changes };
    const words =
      raceId === race.id
        ? changes && race.startEpochMs !== null && `${race.name} has started again.`
        : `${race.name} is kept. ${started.name} has started.`;
    takeStep(changes ? "start" : "time zero", race, withRaces(book, started), words);
    return raceId;
  }

  /** Starts the open race or, by the which-heat rule, the next heat. Returns the id of the race that started. */
  function startRace(atMs, { kind = "start", startSource = "manual", errorMs = null } = {}) {
    const race = currentRace();
    return start(race, { kind, epochMs: onRaceClock(race, atMs), startSource, errorMs }, RUNNING);
  }

  /** As `startRace`, for an instant `{ kind, epochMs, startSource, errorMs }` on the clock of any race. */
  const setTimeZero = (raceId, instant) => start(raceById(raceId), instant);

  /** With the clock still running at the next gun, the press that was meant to start that heat is a Stop. */
  function stopRace(race, atMs) {
    const instant = { kind: "stop", epochMs: onRaceClock(race, atMs), startSource: "manual" };
    putRaces([stoppedAt(withInstant(race, instant), instant.epochMs)]);
    if (!beginsNextHeat(readBook(), race, instant.epochMs)) return;
    showToast("Stopped.", "info", { label: "That was the next start", run: () => setTimeZero(race.id, instant) });
  }

  /** What `setTimeZero` would do: the next heat's name if it would start one, and its winner's time if that is marked. */
  function previewTimeZero(raceId, instant) {
    const { book, raceId: startedId } = applyStart(readBook(), raceId, instant, draftNextHeat);
    const race = book.races[startedId];
    const [winner] = rankRace(race).rows;
    return {
      nextHeatName: startedId === raceId ? null : race.name,
      winnerMs: winner?.place ? winner.raceTimeMs : null,
    };
  }

  /** Opens a new race like this one, and stops this one's watch. */
  function openNextHeat(raceId, atMs) {
    const race = raceById(raceId);
    const next = draftNextHeat(race);
    const after = withNextHeat(readBook(), race, next, onRaceClock(race, atMs));
    const words = `${race.listing && !next.listing ? "The start list has no more heats. " : ""}${next.name} is open.`;
    takeStep("next heat", race, { ...after, currentId: next.id }, words);
  }

  return {
    startRace,
    setTimeZero,
    previewTimeZero,
    openNextHeat,
    undoStart,
    pressStartStop: (atMs) =>
      void (currentRace().state === "running" ? stopRace(currentRace(), atMs) : startRace(atMs)),
    /** Keeps an instant, to be made time zero if need be. */
    keepInstant: (raceId, instant) => putRaces([withInstant(raceById(raceId), instant)]),
    /** Takes back a Stop. */
    resumeRace: (raceId) => races.updateRace(raceId, RUNNING),
    recallRace: (raceId) => putRaces([recalled(raceById(raceId))], { undo: null }),
    raceAt: (atMs) => raceAt(readBook(), atMs),
  };
}
