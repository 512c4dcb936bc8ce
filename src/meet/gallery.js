// What the Gallery says of races and their captures.
import { format } from "date-fns/format";
import { formatInstant } from "../timing/format.js";
import { rankRace } from "./rankRace.js";
import { timeOfRace } from "./wording.js";

/** From the shortest to the fullest. */
const WHEN_FORMATS = ["HH:mm", "d MMM, HH:mm", "d MMM yyyy, HH:mm:ss"];

function groupBy(list, keyOf) {
  const groups = new Map();
  for (const item of list) groups.get(keyOf(item))?.push(item) ?? groups.set(keyOf(item), [item]);
  return [...groups.values()];
}

/** By race id, what follows its name: its event, and when it was run where another race has the same name and event. */
export function subtitlesOf(races) {
  const subtitles = {};
  for (const alike of groupBy(races, ({ name, eventLabel }) => `${name}\n${eventLabel}`)) {
    const tellsApart = (pattern) => new Set(alike.map((race) => format(timeOfRace(race), pattern))).size;
    const patterns = WHEN_FORMATS.slice(tellsApart("yyyy-MM-dd") > 1 ? 1 : 0);
    const pattern = patterns.find((each) => tellsApart(each) === alike.length) ?? patterns.at(-1);
    for (const race of alike) {
      const when = alike.length > 1 && `Race of ${format(timeOfRace(race), pattern)}`;
      subtitles[race.id] = [race.eventLabel, when].filter(Boolean).join(" · ");
    }
  }
  return subtitles;
}

/** `{ id, raceId, captures }`, newest first: one for each Record, and one for each race's part of a run of Keep recording. */
export function tilesOf(captures) {
  const oldestFirst = [...captures].sort((a, b) => a.windowStartMs - b.windowStartMs);
  return groupBy(oldestFirst, ({ id, raceId, runId }) => `${raceId} ${runId ?? id}`)
    .map((group) => ({ id: group[0].id, raceId: group[0].raceId, captures: group }))
    .sort((a, b) => (a.captures[0].createdAt < b.captures[0].createdAt ? 1 : -1));
}

/** Of `marks`, those that were read from one of `captures`. */
export function marksIn(marks, captures) {
  const ids = new Set(captures.map(({ id }) => id));
  return marks.filter(({ captureId }) => ids.has(captureId));
}

/**
 * `{ cover, timeText, finisher, markCount }` for a tile: the capture that stands for it, and the time and the words of
 * its first finisher. With none marked `finisher` is empty, and the time is roughly that of the press, so as not to
 * pass for a result.
 */
export function describeTile({ captures }, race) {
  const { rows, marks } = rankRace(race);
  const own = marksIn(marks, captures);
  const first = marksIn(rows, captures).find(({ place }) => place !== null) ?? own[0];
  const cover =
    captures.find(({ id }) => id === first?.captureId) ??
    captures.find(({ hasCrossing }) => hasCrossing) ??
    captures[0];
  return {
    cover,
    timeText: first?.timeText ?? formatInstant(cover.pressEpochMs, race.startEpochMs).replace(/(.*)\.\d+$/, "about $1"),
    finisher: first ? `${first.placeText} · ${first.label || "no name"}` : "",
    markCount: own.length,
  };
}
