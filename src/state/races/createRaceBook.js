// The stored races, and which of them is open. Every change goes through `putRaces`, once for each action.
import * as z from "zod/mini";
import { createStore } from "zustand";
import { rankRace } from "../../meet/rankRace.js";
import { byId, without } from "../../utils/records.js";
import { Race, RACES } from "./schema";

export const selectCurrentRace = ({ races, currentId }) => races[currentId] ?? null;

/** A device-clock time on a race's clock, on which its start, captures and marks are all stored. */
export const onRaceClock = (race, deviceMs) => deviceMs + race.clockOffsetMs;

/** Brings the times and places that are stored with a race's marks up to date. */
function withPlaces(race) {
  const rows = byId(rankRace(race).marks);
  const isStale = ({ id, raceTimeMs, place }) => raceTimeMs !== rows[id].raceTimeMs || place !== rows[id].place;
  if (!race.marks.some(isStale)) return race;
  const refresh = (mark) => ({ ...mark, raceTimeMs: rows[mark.id].raceTimeMs, place: rows[mark.id].place });
  return { ...race, marks: race.marks.map((mark) => (isStale(mark) ? refresh(mark) : mark)) };
}

/** `readClockOffsetMs()` gives the clock of a race that is created now, less this device's. */
export function createRaceBook({ newId }, { storage, readClockOffsetMs }) {
  const store = createStore(() => ({
    races: {},
    currentId: null,
    /** The last race to be open that is no demo. It is open again when the demo is left. */
    realId: null,
    /** What takes back the last start or new heat. */
    undo: null,
  }));
  storage.keepRecords(store, "races", RACES);
  storage.keepState(
    store,
    "races",
    z.object({ currentId: z.nullable(z.string()), realId: z._default(z.nullable(z.string()), null) }),
  );

  const currentRace = () => selectCurrentRace(store.getState());
  const raceById = (id) => store.getState().races[id] ?? null;

  /** A race that has not started, and is not yet in the store. */
  const draftRace = (fields) =>
    Race.parse({
      id: newId(),
      clockOffsetMs: readClockOffsetMs(),
      guideX: raceById(store.getState().realId)?.guideX ?? 0.5,
      createdAt: new Date().toISOString(),
      ...fields,
    });

  /** Adds or replaces the races in `list`, removes those in `removedIds`, and sets `currentId` and `undo` if given. */
  function putRaces(list, { removedIds = [], currentId = store.getState().currentId, ...more } = {}) {
    const changed = list.map(({ isStandIn, ...race }) => withPlaces(race));
    const races = without({ ...store.getState().races, ...byId(changed) }, removedIds);
    const realId = races[currentId]?.isDemo === false ? currentId : store.getState().realId;
    store.setState({
      races,
      currentId: races[currentId] ? currentId : null,
      realId: races[realId] ? realId : null,
      ...more,
    });
  }

  const openRace = (id) => putRaces([], { currentId: id });

  function createRace(fields) {
    const race = draftRace(fields);
    putRaces([race], { currentId: race.id });
    return raceById(race.id);
  }

  /** Gives a race to each of these captures and start clips whose own cannot be read. */
  function standInForLostRaces(records) {
    const standIns = records
      .filter(({ raceId }) => !raceById(raceId))
      .map(({ raceId: id, createdAt, isDemo }) => draftRace({ id, name: "Recovered race", createdAt, isDemo }))
      .map((race) => ({ ...race, isStandIn: true }));
    if (standIns.length > 0) store.setState(({ races }) => ({ races: { ...races, ...byId(standIns) } }));
  }

  return {
    store,
    currentRace,
    raceById,
    draftRace,
    putRaces,
    createRace,
    standInForLostRaces,
    openRace,
    leaveDemo: () => void (currentRace()?.isDemo && store.getState().realId && openRace(store.getState().realId)),
    /** Does nothing where the race has been deleted meanwhile. */
    updateRace: (id, changes) => void (raceById(id) && putRaces([{ ...raceById(id), ...changes }])),
  };
}
