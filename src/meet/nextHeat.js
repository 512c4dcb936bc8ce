// Turning a start list's heats into races.
import { RACE_NAME } from "../utils/typed.js";
import { joined } from "./startList/fields.js";

/** "100 m Heat 2" is heat 2 of "100 m". A name that ends in no such number is all event. */
export function splitHeatName(name) {
  const [, event, heat] = name.match(/^(.*?)[\s,:-]*(?:\b(?:heat|race|round|run|rep|wave)|#) ?(\d{1,4})$/i) ?? [];
  return heat ? { event, heat: Number(heat) } : { event: name, heat: null };
}

/** "100 m Girls Heat 2". A long event gives way, since the end is what tells heats apart. */
export function nameOfHeat({ event, round, heat }) {
  const end = joined(round > 1 && `Round ${round}`, `Heat ${heat}`);
  return joined(
    [...event]
      .slice(0, RACE_NAME.max - end.length - 1)
      .join("")
      .trimEnd(),
    end,
  );
}

/** The fields of a new race for the heat at `index` of a `list`, which is `{ id, heats }`. */
export function raceFieldsOfHeat(list, index) {
  const { event, entries, ...place } = list.heats[index];
  return {
    name: nameOfHeat(list.heats[index]),
    eventLabel: event,
    entries: entries.map((entry, row) => ({ ...entry, id: `${list.id} ${index} ${row}`, status: null })),
    listing: { listId: list.id, index, ...place },
  };
}

const isBegun = (race) => race.startEpochMs !== null || race.marks.length > 0;

/** The race that each heat of a `list` was opened as, by index. Of several, one that was begun. */
export function racesOfList(list, races) {
  const byIndex = new Map();
  for (const race of races) {
    if (race.listing?.listId !== list.id) continue;
    if (!byIndex.has(race.listing.index) || isBegun(race)) byIndex.set(race.listing.index, race);
  }
  return byIndex;
}

/** Whether each heat of a `list` has been run, by index. */
export function heatsRun(list, races) {
  const opened = racesOfList(list, races);
  return list.heats.map((_, index) => opened.has(index) && isBegun(opened.get(index)));
}

/** A race's index in a `list`, or -1. */
export const indexIn = (list, race) => (list && race?.listing?.listId === list.id ? race.listing.index : -1);

/** The index of the first heat after `race` that is yet to be run. Null if there is none, or the race is not listed. */
export function nextListedHeat(race, list, races) {
  const own = indexIn(list, race);
  const next = own < 0 ? -1 : heatsRun(list, races).indexOf(false, own + 1);
  return next < 0 ? null : next;
}
