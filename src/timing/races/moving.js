// Moves what was filmed from one race of a book to another, and onto that race's clock.
import { byId, without } from "../../utils/records.js";
import { capturesIn, momentOf, onClockOf } from "./whichHeat.js";

const CAPTURE_TIMES = ["pressEpochMs", "windowStartMs", "windowEndMs", "shiftMs"];

export const withRaces = (book, ...races) => ({ ...book, races: { ...book.races, ...byId(races) } });

/** Parts a list into those for which `goes` is false, and the others, `byMs` later. */
const part = (list, goes, byMs) => [
  list.filter((each) => !goes(each)),
  list.filter(goes).map((each) => ({ ...each, epochMs: each.epochMs + byMs })),
];

/** The capture in another race, whose clock is `byMs` ahead of its own. */
export function shiftCapture(capture, raceId, byMs) {
  const holes = capture.holes?.map((hole) => ({ ...hole, fromMs: hole.fromMs + byMs, toMs: hole.toMs + byMs }));
  const times = CAPTURE_TIMES.map((key) => [key, capture[key] + byMs]);
  return { ...capture, raceId, ...Object.fromEntries(times), ...(holes && { holes }) };
}

/** Moves `captures` of one race with their marks, and those marks without a capture for which `goes(epochMs)`. */
export function moveCaptures(book, fromId, toId, captures, goes = () => false) {
  const [from, to] = [book.races[fromId], book.races[toId]];
  const byMs = onClockOf(to, from, 0);
  const moving = byId(captures);
  const isMarkGoing = ({ captureId, epochMs }) => (book.captures[captureId] ? captureId in moving : goes(epochMs));
  const isFilmed = ({ epochMs }) =>
    captures.some((each) => epochMs >= each.windowStartMs && epochMs <= each.windowEndMs);
  const [marks, movedMarks] = part(from.marks, isMarkGoing, byMs);
  const [ruledOut, movedRuledOut] = part(from.ruledOut, isFilmed, byMs);
  const isNeeded = ({ id }) => movedMarks.some(({ entryId }) => entryId === id) && !byId(to.entries)[id];
  // An athlete goes with the mark, but not onto the other heat's start list.
  const entries = [...to.entries, ...from.entries.filter(isNeeded).map((entry) => ({ ...entry, isTyped: true }))];
  if (captures.length + movedMarks.length === 0) return book;
  return {
    ...withRaces(
      book,
      { ...from, marks, ruledOut },
      { ...to, entries, marks: [...to.marks, ...movedMarks], ruledOut: [...to.ruledOut, ...movedRuledOut] },
    ),
    captures: { ...book.captures, ...byId(captures.map((capture) => shiftCapture(capture, toId, byMs))) },
  };
}

/**
 * Moves the captures, marks, instants and start clips for whose time `goes(epochMs)`. A start clip's files are on its
 * race's clock, so it moves only to a race on the same one. A capture for which `stays` is left, whatever its time.
 */
export function moveByTime(book, fromId, toId, goes, stays = () => false) {
  const captures = capturesIn(book, fromId).filter((each) => !stays(each) && goes(momentOf(each, book.races[fromId])));
  const moved = moveCaptures(book, fromId, toId, captures, goes);
  const [from, to] = [moved.races[fromId], moved.races[toId]];
  const byMs = onClockOf(to, from, 0);
  const [instants, movedInstants] = part(from.instants, ({ epochMs }) => goes(epochMs), byMs);
  const clips = Object.values(book.clips).filter(({ raceId, toMs }) => raceId === fromId && byMs === 0 && goes(toMs));
  return {
    ...withRaces(moved, { ...from, instants }, movedInstants.reduce(withInstant, to)),
    clips: { ...book.clips, ...byId(clips.map((clip) => ({ ...clip, raceId: toId }))) },
  };
}

/** Removes a race, and gives all that it holds to another. */
export function mergeRace(book, fromId, toId) {
  const moved = moveByTime(book, fromId, toId, () => true);
  const hasClips = Object.values(moved.clips).some(({ raceId }) => raceId === fromId);
  const currentId = book.currentId === fromId ? toId : book.currentId;
  return { ...moved, currentId, races: hasClips ? moved.races : without(moved.races, [fromId]) };
}

/** The races that lose marks which are also in their capture's race, as after a kill in the middle of a move. */
export function withoutDoubledMarks({ races, captures }) {
  const isDouble = (race) => (mark) => {
    const home = races[captures[mark.captureId]?.raceId] ?? race;
    return home !== race && home.marks.some(({ id }) => id === mark.id);
  };
  return Object.values(races)
    .filter((race) => race.marks.some(isDouble(race)))
    .map((race) => ({ ...race, marks: race.marks.filter((mark) => !isDouble(race)(mark)) }));
}

/** Keeps a moment among those that could be the race's time zero. */
export function withInstant(race, instant) {
  if (race.instants.some(({ kind, epochMs }) => kind === instant.kind && epochMs === instant.epochMs)) return race;
  const whole = { serverStartSource: null, errorMs: null, isRecalled: false, isEarlierStart: false, ...instant };
  return { ...race, instants: [...race.instants, whole].sort((a, b) => a.epochMs - b.epochMs) };
}
