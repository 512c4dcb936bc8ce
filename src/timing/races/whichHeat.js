// Which heat a start begins, and which heat a finish belongs to.
//
// This folder works on a `book`: `{ races, captures, clips, currentId, realId, unstored }`. The first three hold records
// by id. `unstored` lists the finishes that are known but have no capture here, as `{ raceId, epochMs }`: presses that
// are still being filmed, and finishes on sync clients. Each function leaves its book as it was.
import { clamp } from "../../utils/clamp.js";

/** A field is taken to be home after this many times its winner's time. */
const LAST_OVER_FIRST = 2.5;
const LONGEST_RACE_MS = 3 * 3600e3;

export const capturesIn = (book, raceId) => Object.values(book.captures).filter((each) => each.raceId === raceId);

/** A time on one race's clock, on another's. */
export const onClockOf = (to, from, epochMs) => epochMs + (to.clockOffsetMs - from.clockOffsetMs);

/** The moment that stands for a capture: its first mark, or else its press. */
export function momentOf(capture, race) {
  const marked = race.marks.filter(({ captureId }) => captureId === capture.id).map(({ epochMs }) => epochMs);
  return marked.length ? Math.min(...marked) : clamp(capture.pressEpochMs, capture.windowStartMs, capture.windowEndMs);
}

const showsCrossing = (capture) => capture.hasCrossing !== false;

/** Unmarked captures of a race that never started may be test shots, and are not among these. */
function finishesOf(book, race) {
  const marked = race.marks.map(({ epochMs }) => epochMs);
  if (race.startEpochMs === null) return marked;
  const filmed = capturesIn(book, race.id).filter(showsCrossing);
  const unstored = book.unstored.filter(({ raceId }) => raceId === race.id).map(({ epochMs }) => epochMs);
  const finishes = [...marked, ...filmed.map((capture) => momentOf(capture, race)), ...unstored];
  return finishes.filter((ms) => ms > race.startEpochMs);
}

/** The time of a race's first finish, or Infinity. */
export const firstFinishOf = (book, race) => Math.min(...finishesOf(book, race));

/** The one rule for every new start: after a finish it begins the next heat, and before them all it corrects the race. */
export const beginsNextHeat = (book, race, startMs) => firstFinishOf(book, race) < startMs;

/** The other races that were under way by `epochMs` on `race`'s clock, the latest start first. */
function startedBy(book, race, epochMs) {
  const startOf = (other) => onClockOf(race, other, other.startEpochMs);
  return Object.values(book.races)
    .filter((other) => other.id !== race.id && other.isDemo === race.isDemo && other.startEpochMs !== null)
    .filter((other) => startOf(other) <= epochMs && epochMs - startOf(other) < LONGEST_RACE_MS)
    .sort((a, b) => startOf(b) - startOf(a));
}

/** The race for a finish filmed at `deviceMs`: the open one, unless that started later and another was under way. */
export function raceAt(book, deviceMs) {
  const open = book.races[book.currentId];
  if (!open || open.startEpochMs === null) return open ?? null;
  const epochMs = deviceMs + open.clockOffsetMs;
  return (epochMs < open.startEpochMs && startedBy(book, open, epochMs)[0]) || open;
}

/** The times of each athlete's counted marks. An unnamed mark is an athlete of its own. */
function lapsByAthlete({ marks, startEpochMs }) {
  const laps = new Map();
  for (const { id, entryId, epochMs } of marks.filter((mark) => mark.counts && mark.epochMs > startEpochMs))
    laps.set(entryId ?? id, [...(laps.get(entryId ?? id) ?? []), epochMs]);
  return [...laps.values()];
}

/** Only a start list says how many ran. Names typed at the finish are of those who have come in so far. */
function isAccountedFor(race) {
  const listed = race.entries.filter(({ isTyped }) => !isTyped);
  const laps = lapsByAthlete(race).map(({ length }) => length);
  const finished = laps.filter((count) => count === Math.max(...laps)).length;
  return listed.length > 0 && finished >= listed.filter(({ status }) => !status).length;
}

/**
 * When a race was won, or Infinity. Until it is marked the middle crossing stands for that, since the first may be the
 * field setting off, or a passer-by.
 */
function winningMomentOf(book, race) {
  const laps = lapsByAthlete(race);
  if (laps.length > 0) return Math.min(...laps.map((times) => Math.max(...times)));
  const crossings = finishesOf(book, race).sort((a, b) => a - b);
  return crossings[Math.floor(crossings.length / 2)] ?? Infinity;
}

/** The other heats that may still have been out on the track when a capture was made, the latest first. */
export function rivalHeatsOf(book, capture) {
  const race = book.races[capture.raceId];
  if (capture.isHeatSettled || race.isDemo || !showsCrossing(capture)) return [];
  const epochMs = momentOf(capture, race);
  const rivals = [];
  for (const other of startedBy(book, race, epochMs)) {
    const [elapsedMs, winnerMs] = [onClockOf(other, race, epochMs), winningMomentOf(book, other)].map(
      (ms) => ms - other.startEpochMs,
    );
    // Heats are started in turn, so those before one that is home are home too.
    if (elapsedMs > winnerMs * LAST_OVER_FIRST || isAccountedFor(other)) break;
    rivals.push(other);
  }
  return rivals;
}

/** The unmarked captures in which something crossed before their race began. They may be a race whose start was missed. */
export function capturesBeforeStart(book, race) {
  const isEarly = (capture) => race.startEpochMs !== null && capture.windowEndMs < race.startEpochMs;
  return capturesIn(book, race.id).filter((each) => isEarly(each) && showsCrossing(each) && !each.isHeatSettled);
}
