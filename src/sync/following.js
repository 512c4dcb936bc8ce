// What a client makes of the server's races. Only what the server changes is taken over, so this phone's own guide, and
// its own Stop or choice of time zero, stand until the server has something new to say about them.
//
// These functions work on a book of races (see timing/races/whichHeat.js) that also has `followed`: by race id,
// `{ race, jumpedMs, bound }`. That is the race as the server last sent it, how far the server's clock has jumped since
// its start, and how far its clock here may be from the server's, as `{ errorMs, atMs }`.
import { withSuffix } from "../timing/heats.js";
import { mergeRace, moveByTime, moveCaptures, withInstant, withRaces } from "../timing/races/moving.js";
import { recalled, RUNNING, stoppedAt, withTimeZero } from "../timing/races/starts.js";
import { beginsNextHeat, capturesIn, firstFinishOf, momentOf, onClockOf } from "../timing/races/whichHeat.js";
import { counted } from "../utils/counted.js";
import { tidyText } from "../utils/typed.js";
import { MOST_DRIFT } from "./offset.js";

const withFollowed = (book, id, entry) => ({ ...book, followed: { ...book.followed, [id]: entry } });

/** What was filmed before a race's start was a test shot, and has no time to keep. */
function isFilmed(book, { id, startEpochMs }) {
  const unstored = book.unstored.filter(({ raceId }) => raceId === id).map(({ epochMs }) => epochMs);
  const ends = [...capturesIn(book, id).map(({ windowEndMs }) => windowEndMs), ...unstored];
  return ends.some((ms) => startEpochMs === null || ms > startEpochMs);
}

/** The race's clock less this device's. A jump of the server's clock is left out, as its start was taken before. */
const offsetOf = ({ race, jumpedMs }, { offsetMs }) => race.clockOffsetMs + offsetMs - jumpedMs;

/**
 * Brings a race's clock up to the `estimate`, which is `{ offsetMs, rttMs, atMs }`. The clock stays once something has
 * been filmed on it, so that a race's finishes share one offset, and where the start was taken on this phone.
 */
export function followEstimate(book, raceId, estimate) {
  const [race, entry] = [book.races[raceId], book.followed[raceId]];
  if (!race || !entry) return book;
  const hasOwnStart = race.startEpochMs !== null && race.startSource !== "syncServer";
  const offsetMs = offsetOf(entry, estimate);
  const stays = hasOwnStart || isFilmed(book, race);
  const { clockOffsetMs, syncErrorMs } = stays ? race : { clockOffsetMs: offsetMs, syncErrorMs: estimate.rttMs / 2 };
  const bound = { errorMs: estimate.rttMs / 2 + Math.abs(offsetMs - clockOffsetMs), atMs: estimate.atMs };
  const isSame = clockOffsetMs === race.clockOffsetMs && syncErrorMs === race.syncErrorMs;
  const updated = isSame ? book : withRaces(book, { ...race, clockOffsetMs, syncErrorMs });
  return withFollowed(updated, raceId, { ...entry, bound });
}

/** Keeps a jump of the server's clock out of the races that have started. */
export function followJump(book, jumpMs) {
  const started = Object.entries(book.followed).filter(([, { race }]) => race.startEpochMs !== null);
  return started.reduce(
    (all, [id, entry]) => withFollowed(all, id, { ...entry, jumpedMs: entry.jumpedMs + jumpMs }),
    book,
  );
}

/** The bound that the sync puts on the times of a capture that has just come to a followed race. */
export function syncErrorOf(capture, race, { bound }) {
  const ageMs = Math.abs(capture.windowEndMs - race.clockOffsetMs - bound.atMs);
  return bound.errorMs + MOST_DRIFT * ageMs;
}

/** The server cannot know of finishes made out of its reach. Those that its new start overtakes keep their own. */
function setFinishesAside(book, race, startMs, { draftRace, tell }) {
  if (!beginsNextHeat(book, race, startMs)) return book;
  const name = withSuffix(race.name, race.startEpochMs === null ? " (no start)" : " (earlier start)");
  const { id, instants, marks, ruledOut, ...rest } = stoppedAt(race, firstFinishOf(book, race));
  const aside = draftRace({ ...rest, name, asideOf: id });
  tell(`The server has a new start. Earlier finishes are kept in ${name}.`);
  return moveByTime(withRaces(book, aside), id, aside.id, (ms) => ms < startMs);
}

/** A start that comes before finishes that were set aside is theirs again. */
const takeFinishesBack = (book, raceId, startMs) =>
  Object.values(book.races)
    .filter((aside) => aside.asideOf === raceId && !beginsNextHeat(book, aside, startMs))
    .reduce((all, aside) => mergeRace(all, aside.id, raceId), book);

/** Finishes made after a start that this phone had not yet heard of belong to it. Those from `untilMs` on were placed knowingly. */
function claimLaterFinishes(book, race, { tell }, untilMs = Infinity) {
  let claimed = book;
  for (const other of Object.keys(book.followed).map((id) => book.races[id])) {
    const startMs = other && onClockOf(other, race, race.startEpochMs);
    if (!other || other.id === race.id || other.startEpochMs === null || other.startEpochMs >= startMs) continue;
    const isBetween = (ms) => ms > startMs && ms < onClockOf(other, race, untilMs);
    const later = capturesIn(book, other.id).filter((each) => !each.isHeatSettled && isBetween(momentOf(each, other)));
    if (later.length === 0) continue;
    claimed = moveCaptures(claimed, other.id, race.id, later);
    tell(
      `${counted(later.length, "finish", "finishes")} moved from ${other.name} to ${race.name}, which had started by then.`,
    );
  }
  return claimed;
}

function takeStart(book, id, { startEpochMs, startSource, startErrorMs }, knownMs, tools) {
  const parted = setFinishesAside(book, book.races[id], startEpochMs ?? Infinity, tools);
  if (startEpochMs === null) return withRaces(parted, recalled(parted.races[id]));
  const whole = takeFinishesBack(parted, id, startEpochMs);
  const instant = { kind: "server", epochMs: startEpochMs, startSource: "syncServer", serverStartSource: startSource };
  const race = withTimeZero(whole.races[id], { ...instant, errorMs: startErrorMs });
  return claimLaterFinishes(withRaces(whole, race), race, tools, knownMs ?? Infinity);
}

function takeStop(book, { id, stopEpochMs }) {
  const race = book.races[id];
  if (race.startEpochMs === null) return book;
  if (stopEpochMs === null) return withRaces(book, { ...race, ...RUNNING });
  const instant = { kind: "stop", epochMs: stopEpochMs, startSource: "syncServer", serverStartSource: "manual" };
  return withRaces(book, { ...withInstant(race, instant), state: "stopped", stopEpochMs });
}

/** A field may be on its way in any race that has a start, so only a later start takes the camera from it. */
function isToBeOpened(book, race, { hasNewStart, isNewlyOpen }) {
  // Behind a demo that is being tried, the real race is still the open one.
  const open = book.races[book.realId];
  const isOpenIdle = !open || open.startEpochMs === null;
  if (race.startEpochMs === null) return isNewlyOpen && isOpenIdle;
  if (!hasNewStart) return isNewlyOpen && !(open && book.followed[open.id]);
  return isOpenIdle || open.id === race.id || onClockOf(open, race, race.startEpochMs) > open.startEpochMs;
}

/** Whether a race that is not open on the server began while this phone went on filming an earlier one. */
function wasMissed(book, draft, startEpochMs) {
  if (startEpochMs === null) return false;
  const race = { ...draft, startEpochMs };
  return claimLaterFinishes(withRaces(book, race), race, { tell() {} }).captures !== book.captures;
}

/**
 * Takes in `{ race, isCurrent }` from the server. `tools` has the `estimate`, `draftRace(fields)`,
 * `tell(words)` for what the user must hear of, and `isNewlyOpen`: whether the server had another race open before.
 */
export function followRace(book, { race: shared, isCurrent }, tools) {
  const { id, name, eventLabel, startEpochMs, stopEpochMs } = shared;
  const { race: known, jumpedMs = 0, bound } = (book.races[id] && book.followed[id]) || {};
  const hasNewStart = startEpochMs !== (known?.startEpochMs ?? null);
  // A start found in a clip corrects one from before any jump. Any other new start is taken on the server's clock now.
  const entry = { race: shared, jumpedMs: !hasNewStart || shared.startSource === "startFrame" ? jumpedMs : 0, bound };

  const knownMs = known?.startEpochMs ?? null;
  const starts = [...shared.earlierStarts.filter((start) => start.startEpochMs > knownMs), shared];

  const naming = { name: tidyText(name) || "Race", eventLabel: tidyText(eventLabel) };
  const race = book.races[id] ?? tools.draftRace({ id, ...naming, clockOffsetMs: offsetOf(entry, tools.estimate) });
  if (!book.races[id] && !isCurrent && !wasMissed(book, race, starts[0].startEpochMs)) return book;
  const isRenamed = name !== known?.name || eventLabel !== known?.eventLabel;
  let next = withFollowed(withRaces(book, isRenamed ? { ...race, ...naming } : race), id, entry);
  if (!bound) next = followEstimate(next, id, tools.estimate);

  if (hasNewStart)
    starts.forEach((start, n) => (next = takeStart(next, id, start, starts[n - 1]?.startEpochMs ?? knownMs, tools)));
  if (hasNewStart || stopEpochMs !== (known?.stopEpochMs ?? null)) next = takeStop(next, shared);
  if (!isCurrent) return next;
  next = followEstimate(next, id, tools.estimate);
  return isToBeOpened(next, next.races[id], { ...tools, hasNewStart }) ? { ...next, currentId: id } : next;
}

/** The server has undone the heat `raceId`, so what was filmed in it belongs to `heirId`. */
export const followWithdrawal = (book, { raceId, heirId }) =>
  book.races[raceId] && book.races[heirId] ? mergeRace(book, raceId, heirId) : book;
