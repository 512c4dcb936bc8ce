// What a start, a stop and an Undo make of a book of races. An instant is `{ kind, epochMs, startSource, errorMs }`.
import { without } from "../../utils/records.js";
import { mergeRace, moveByTime, moveCaptures, withInstant, withRaces } from "./moving.js";
import { beginsNextHeat, capturesIn, onClockOf } from "./whichHeat.js";

/** A heat that already has a start this near to a new one is the same heat. */
const SAME_START_MS = 30000;
const WATCH_FIELDS = ["state", "startEpochMs", "startSource", "serverStartSource", "startErrorMs", "stopEpochMs"];

export const RUNNING = { state: "running", stopEpochMs: null };

function withZeroRecalled(race, isRecalled = true) {
  const isZero = ({ kind, epochMs }) => kind !== "stop" && epochMs === race.startEpochMs;
  return { ...race, instants: race.instants.map((each) => (isZero(each) ? { ...each, isRecalled } : each)) };
}

export function withTimeZero(race, instant) {
  const { epochMs, startSource, serverStartSource = null, errorMs = null } = instant;
  const staysStopped = race.state === "stopped" && race.stopEpochMs > epochMs;
  const start = { startEpochMs: epochMs, startSource, serverStartSource, startErrorMs: errorMs };
  const wasZero = (each) => each.isEarlierStart || each.epochMs === race.startEpochMs;
  const instants = withInstant(race, instant).instants.map((each) => ({
    ...each,
    isEarlierStart: each.epochMs < epochMs && wasZero(each),
  }));
  return withZeroRecalled({ ...race, instants, ...start, ...(!staysStopped && RUNNING) }, false);
}

/** Stop only freezes the display: finishes are still timed from time zero. */
export const stoppedAt = (race, epochMs) =>
  race.state === "running" ? { ...race, state: "stopped", stopEpochMs: epochMs } : race;

/** A false start: the race is idle again, and its time zero stays among its instants. */
export const recalled = (race) => ({ ...withZeroRecalled(race), state: "idle", startEpochMs: null, stopEpochMs: null });

/** The heat that was already opened after a race that is no longer open, if a start at `epochMs` can be its own. */
function heatOpenedAfter(book, race, epochMs) {
  if (race.id === book.currentId) return null;
  const [next] = Object.values(book.races)
    .filter(({ createdAt, isDemo }) => createdAt > race.createdAt && isDemo === race.isDemo)
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  if (!next) return null;
  const startMs = onClockOf(next, race, epochMs);
  const isFilmedAfter = capturesIn(book, next.id).every(({ windowEndMs }) => windowEndMs > startMs);
  const fits = next.startEpochMs === null ? isFilmedAfter : Math.abs(next.startEpochMs - startMs) < SAME_START_MS;
  return fits ? next : null;
}

/** Stops a race's watch and adds the `next` heat, in place of an empty race that was got ready for that listed heat. */
export function withNextHeat(book, race, next, atMs) {
  const { listId, index } = next.listing ?? {};
  const isUsed = ({ id, instants, marks }) =>
    [instants, marks, capturesIn(book, id)].flat().length > 0 || Object.values(book.clips).some((c) => c.raceId === id);
  const ready = Object.values(book.races)
    .filter((other) => listId && other.listing?.listId === listId && other.listing.index === index && !isUsed(other))
    .map(({ id }) => id);
  return withRaces({ ...book, races: without(book.races, ready) }, stoppedAt(race, atMs), next);
}

/**
 * Gives a race a new start, or by the which-heat rule gives it to the next heat, with all that was filmed after it.
 * `draftNext(race)` makes that heat. Returns `{ book, raceId }`, with the id of the race that started.
 */
export function applyStart(book, raceId, instant, draftNext) {
  const race = book.races[raceId];
  // A time typed from a stopwatch belongs to a mark of this very race.
  if (instant.kind === "stopwatch" || !beginsNextHeat(book, race, instant.epochMs))
    return { book: withRaces(book, withTimeZero(race, instant)), raceId };

  const next = heatOpenedAfter(book, race, instant.epochMs) ?? draftNext(race);
  const opened = withNextHeat(book, race, next, instant.epochMs);
  // Between two heats that were both there, the judge may already have chosen.
  const wasChosen = ({ isHeatSettled }) => isHeatSettled && next.id in book.races;
  const moved = moveByTime(opened, raceId, next.id, (ms) => ms >= instant.epochMs, wasChosen);
  const currentId = book.currentId === raceId ? next.id : book.currentId;
  const onItsClock = { ...instant, epochMs: onClockOf(next, race, instant.epochMs) };
  return applyStart({ ...moved, currentId }, next.id, onItsClock, draftNext);
}

/** What Undo needs in order to take back the step from `before` to `after`, which began in the race `raceId`. */
export function undoOf(before, after, raceId) {
  const changed = Object.values(after.races).filter((race) => race !== before.races[race.id]);
  const watchOf = (race) => Object.fromEntries(["id", ...WATCH_FIELDS].map((field) => [field, race[field]]));
  return {
    raceId,
    openedId: after.currentId === before.currentId ? null : after.currentId,
    createdIds: changed.filter(({ id }) => !before.races[id]).map(({ id }) => id),
    replaced: Object.values(before.races).filter(({ id }) => !after.races[id]),
    watches: changed.filter(({ id }) => before.races[id]).map(({ id }) => watchOf(before.races[id])),
    movedIds: Object.keys(before.captures).filter((id) => after.captures[id].raceId !== before.captures[id].raceId),
  };
}

/** Puts the starts and heats back. What has been filmed or marked since stays, in the race that the step began in. */
export function applyUndo(book, { raceId, openedId, createdIds, replaced, watches, movedIds }) {
  const exists = (id) => id in book.races;
  // A start that is taken back stays among the instants, in case it was right after all.
  const takenBack = (id, watch) => {
    const race = book.races[id];
    return { ...(race.startEpochMs === watch?.startEpochMs ? race : withZeroRecalled(race)), ...watch };
  };
  const restored = [
    ...replaced,
    ...watches.filter(({ id }) => exists(id)).map((watch) => takenBack(watch.id, watch)),
    ...createdIds.filter(exists).map((id) => takenBack(id)),
  ];
  let undone = { ...withRaces(book, ...restored), currentId: book.currentId === openedId ? raceId : book.currentId };
  for (const id of createdIds.filter(exists)) undone = mergeRace(undone, id, raceId);
  for (const capture of movedIds.map((id) => undone.captures[id])) {
    if (capture && capture.raceId !== raceId) undone = moveCaptures(undone, capture.raceId, raceId, [capture]);
  }
  return undone;
}
