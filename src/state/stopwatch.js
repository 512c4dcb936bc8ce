// Starts, stops and time zero. `atMs` is always on the device clock, read at the event.
import { nextHeatName } from "../timing/heats.js";
import { capturesOfRace } from "./captureStore";
import { createRace, currentRace, onRaceClock, raceById, updateRace, useRaceStore } from "./raceStore";
import { useRecordStore } from "./recordStore";
import { useSyncStore } from "./syncStore";
import { showToast } from "./toastStore";

/** Whether anyone has been filmed since the race's time zero: by this phone, or by its sync clients. */
function hasFinishes({ id, startEpochMs }) {
  if (startEpochMs === null) return false;
  return (
    useRecordStore.getState().presses.some(({ raceId }) => raceId === id) ||
    capturesOfRace(id).some(({ windowEndMs }) => windowEndMs > startEpochMs) ||
    useSyncStore.getState().finishesElsewhere[id] > startEpochMs
  );
}

/** Keeps an instant `{ kind, epochMs, startSource }` (on the race's clock), to be restored as time zero if need be. */
export function keepInstant(raceId, instant) {
  const { instants } = raceById(raceId);
  if (instants.some(({ kind, epochMs }) => kind === instant.kind && epochMs === instant.epochMs)) return;
  updateRace(raceId, { instants: [...instants, { serverStartSource: null, ...instant }] });
}

/** Makes an instant the race's time zero. Its marks follow, and an idle race starts running. */
export function setTimeZero(raceId, instant) {
  keepInstant(raceId, instant);
  const { epochMs, startSource, serverStartSource = null } = instant;
  const { state, stopEpochMs } = raceById(raceId);
  const staysStopped = state === "stopped" && stopEpochMs > epochMs;
  updateRace(raceId, {
    startEpochMs: epochMs,
    startSource,
    serverStartSource,
    state: staysStopped ? "stopped" : "running",
    stopEpochMs: staysStopped ? stopEpochMs : null,
  });
}

/** Stop only freezes the display: finishes are still timed from time zero. */
function stopRace(raceId, atMs) {
  const epochMs = onRaceClock(raceById(raceId), atMs);
  keepInstant(raceId, { kind: "stop", epochMs, startSource: "manual" });
  updateRace(raceId, { state: "stopped", stopEpochMs: epochMs });
}

/** Undoes a Stop. */
export const resumeRace = (raceId) => updateRace(raceId, { state: "running", stopEpochMs: null });

/** Returns a race to idle. Its time zero stays among its instants. */
export const resetRace = (raceId) => updateRace(raceId, { state: "idle", startEpochMs: null, stopEpochMs: null });

/** Opens a new race like this one, and stops this one's watch. */
export function openNextHeat(raceId, atMs) {
  const { name, eventLabel, guideX, speakerDistanceM, isDemo, state } = raceById(raceId);
  if (state === "running") stopRace(raceId, atMs);
  const taken = Object.values(useRaceStore.getState().races)
    .filter((race) => race.eventLabel === eventLabel && race.createdAt >= raceById(raceId).createdAt)
    .map((race) => race.name);
  return createRace({ name: nextHeatName(name, taken), eventLabel, guideX, speakerDistanceM, isDemo });
}

/** Starts the current race, or the next heat where a new start would change finishes. Returns the started race's id. */
export function startRace(atMs, startSource = "manual") {
  const previous = currentRace();
  const race = hasFinishes(previous) ? openNextHeat(previous.id, atMs) : previous;
  const kind = startSource === "gun" ? "shot" : "start";
  setTimeZero(race.id, { kind, epochMs: onRaceClock(race, atMs), startSource });
  resumeRace(race.id);
  if (race !== previous) showToast(`${previous.name} is kept. ${race.name} has started.`);
  return race.id;
}

export function pressStartStop(atMs) {
  const race = currentRace();
  if (race.state === "running") stopRace(race.id, atMs);
  else startRace(atMs);
}
