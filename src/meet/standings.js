// The results of many races: by day and event, ranked together, and athlete by rep.
import { format } from "date-fns/format";
import { officialMs } from "../timing/format.js";
import { splitHeatName } from "./nextHeat.js";
import { rankRace } from "./rankRace.js";
import { hasHandTimes, timeOfRace } from "./wording.js";

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export const hasResults = (race) => race.marks.length > 0 || race.entries.some(({ status }) => status !== null);

/** The races that have results, as `[{ day, races }]`: the latest day first, and its races as they were run. */
export function racesByDay(races) {
  const inOrder = races.filter(hasResults).sort((a, b) => timeOfRace(a) - timeOfRace(b));
  const days = groupBy(inOrder, (race) => format(timeOfRace(race), "EEE d MMM yyyy"));
  return [...days].map(([day, ofDay]) => ({ day, races: ofDay })).reverse();
}

/** What a race is a heat of. Rounds are not ranked together, nor the demo with anything real. */
function eventOf({ isDemo, eventLabel, name, listing }) {
  if (isDemo) return "Demo";
  const event = eventLabel || splitHeatName(name).event || "No event";
  return listing?.round > 1 ? `${event}, round ${listing.round}` : event;
}

/** `[{ event, races }]`. "100m" and "100 M" are one event. */
export function racesByEvent(races) {
  const events = groupBy(races, (race) => eventOf(race).toLowerCase().replaceAll(" ", ""));
  return [...events.values()].map((heats) => ({ event: eventOf(heats[0]), races: heats }));
}

/** The rows with a place and a race time, each with its `race`. */
const timedRows = (race) =>
  race.startEpochMs === null
    ? []
    : rankRace(race).rows.flatMap((row) => (row.place === null ? [] : [{ ...row, race }]));

/** Heats have different starts, so equal official times share a place. Within a heat, its own order holds. */
function rankTogether(races, isHand) {
  const rows = races.flatMap(timedRows).sort((a, b) => a.raceTimeMs - b.raceTimeMs);
  let level = { ms: null, placeInHeat: new Map() };
  return rows.map((row, index) => {
    const ms = officialMs(row.raceTimeMs, isHand);
    const ofHeatMate = level.placeInHeat.get(row.race);
    const isLevel = ofHeatMate === undefined ? ms === level.ms : ofHeatMate === row.place;
    if (!isLevel) level = { ms, place: index + 1, placeInHeat: new Map() };
    level.placeInHeat.set(row.race, row.place);
    return { ...row, place: level.place, placeText: `${level.place}${row.isUnsure ? "?" : ""}`, gapText: "" };
  });
}

/** An event's ranking across its heats, as `[{ isHand, rows }]`: hand times are ranked apart from automatic ones. */
export function rankAcrossHeats(races) {
  return [false, true]
    .map((isHand) => ({
      isHand,
      rows: rankTogether(
        races.filter((race) => hasHandTimes(race) === isHand),
        isHand,
      ),
    }))
    .filter(({ rows }) => rows.length > 0);
}

/** Each named athlete's times over an event's races: `[{ label, reps: [{ rep, row, isBest }] }]`, best first. */
export function athletesByRep(races) {
  const reps = races.flatMap((race, index) =>
    timedRows(race).flatMap((row) => (row.label ? [{ rep: index + 1, row }] : [])),
  );
  // Only their bibs tell namesakes apart: one athlete may be listed in a rep, and a remembered name in the next.
  const athletes = [...groupBy(reps, ({ row }) => row.label.toLowerCase()).values()].flatMap((namesakes) => {
    const byBib = groupBy(namesakes, ({ row }) => row.bib);
    return [...byBib.keys()].filter(Boolean).length > 1 ? [...byBib.values()] : [namesakes];
  });
  return athletes
    .map((own) => {
      const bestMs = Math.min(...own.map(({ row }) => row.raceTimeMs));
      const marked = own.map((rep) => ({ ...rep, isBest: own.length > 1 && rep.row.raceTimeMs === bestMs }));
      return { label: own[0].row.label, bestMs, reps: marked };
    })
    .sort((a, b) => a.bestMs - b.bestMs);
}
