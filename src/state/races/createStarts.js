// Starts, stops and time zero. `atMs` is always on the device clock, read at the event.
import { nextHeatName } from "../../timing/heats.js";
import { onRaceClock } from "./createRaceBook";
import { Instant } from "./schema";

function withInstant(race, instant) {
  const isKept = race.instants.some(({ kind, epochMs }) => kind === instant.kind && epochMs === instant.epochMs);
  return isKept ? race : { ...race, instants: [...race.instants, Instant.parse(instant)] };
}

function withTimeZero(race, instant) {
  const { epochMs, startSource, serverStartSource = null, errorMs = null } = instant;
  const staysStopped = race.state === "stopped" && race.stopEpochMs > epochMs;
  return {
    ...withInstant(race, instant),
    startEpochMs: epochMs,
    startSource,
    serverStartSource,
    startErrorMs: errorMs,
    state: staysStopped ? "stopped" : "running",
    stopEpochMs: staysStopped ? race.stopEpochMs : null,
  };
}

const RUNNING = { state: "running", stopEpochMs: null };

/** Stop only freezes the display: finishes are still timed from time zero. */
function stopped(race, atMs) {
  if (race.state !== "running") return race;
  const epochMs = onRaceClock(race, atMs);
  return {
    ...withInstant(race, { kind: "stop", epochMs, startSource: "manual" }),
    state: "stopped",
    stopEpochMs: epochMs,
  };
}

/** `hasFinishes(race)` says whether anyone has been filmed since the race's time zero. */
export function createStarts(book, { showToast, hasFinishes, listedAfter }) {
  const { currentRace, raceById, putRaces, updateRace } = book;

  function draftNextHeat(previous) {
    const { name, eventLabel, guideX, speakerDistanceM, isDemo, createdAt } = previous;
    const taken = Object.values(book.store.getState().races)
      .filter((race) => race.eventLabel === eventLabel && race.createdAt >= createdAt)
      .map((race) => race.name);
    const heat = listedAfter(previous) ?? { name: nextHeatName(name, taken), eventLabel };
    // Another event may start at another mark, so the speaker's distance is asked again.
    const distance = heat.eventLabel === eventLabel && { speakerDistanceM };
    return book.draftRace({ ...heat, ...distance, guideX, isDemo });
  }

  /** Opens a new race like this one, and stops this one's watch. */
  function openNextHeat(raceId, atMs) {
    const next = draftNextHeat(raceById(raceId));
    putRaces([stopped(raceById(raceId), atMs), next], { currentId: next.id });
  }

  /** Starts the open race, or the next heat where a new start would change finishes. Returns the started race's id. */
  function startRace(atMs, { kind = "start", startSource = "manual", errorMs } = {}) {
    const previous = currentRace();
    const isNext = previous.startEpochMs !== null && hasFinishes(previous);
    const race = isNext ? draftNextHeat(previous) : previous;
    const started = {
      ...withTimeZero(race, { kind, epochMs: onRaceClock(race, atMs), startSource, errorMs }),
      ...RUNNING,
    };
    putRaces(isNext ? [stopped(previous, atMs), started] : [started], { currentId: race.id });
    if (isNext) showToast(`${previous.name} is kept. ${race.name} has started.`);
    return race.id;
  }

  /** Makes an instant `{ kind, epochMs, startSource, errorMs }`, on the race's clock, time zero. Returns its race's id. */
  function setTimeZero(raceId, instant) {
    putRaces([withTimeZero(raceById(raceId), instant)]);
    return raceId;
  }

  return {
    openNextHeat,
    startRace,
    setTimeZero,
    /** Keeps an instant, to be made time zero if need be. */
    keepInstant: (raceId, instant) => putRaces([withInstant(raceById(raceId), instant)]),
    /** Undoes a Stop. */
    resumeRace: (raceId) => updateRace(raceId, RUNNING),
    /** A false start: the race is idle again. Its time zero stays among its instants. */
    recallRace: (raceId) => updateRace(raceId, { state: "idle", startEpochMs: null, stopEpochMs: null }),
    /** The race that a finish filmed at this moment belongs to. */
    raceAt: () => currentRace(),
    pressStartStop(atMs) {
      if (currentRace().state === "running") putRaces([stopped(currentRace(), atMs)]);
      else startRace(atMs);
    },
  };
}
