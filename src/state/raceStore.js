import { randomUUID } from "expo-crypto";
import * as z from "zod/mini";
import { create } from "zustand";
import { clock } from "../device/clock";
import { keepRecords, keepState } from "./storage";

const StartSource = z.enum(["manual", "gun", "startFrame", "syncServer"]);

const Race = z.object({
  id: z.string(),
  name: z.string(),
  eventLabel: z.string(),
  state: z.enum(["idle", "running", "stopped"]),
  startEpochMs: z.nullable(z.number()),
  startSource: StartSource,
  /** How the sync server's start came about, where `startSource` is "syncServer". */
  serverStartSource: z.nullable(StartSource),
  stopEpochMs: z.nullable(z.number()),
  /** Every instant that was or could be time zero, oldest first. */
  instants: z.array(
    z.object({
      kind: z.enum(["start", "stop", "shot", "frame", "sound", "server"]),
      epochMs: z.number(),
      startSource: StartSource,
      serverStartSource: z.nullable(StartSource),
    }),
  ),
  /** The race's clock less this device's. It holds the sync offset, so no later change can move a start alone. */
  clockOffsetMs: z.number(),
  guideX: z.number().check(z.gte(0), z.lte(1)),
  /** From the athletes to the speaker of this phone's gun; null until asked. */
  speakerDistanceM: z.nullable(z.number()),
  /** A demo race is filmed by the drawn source, and no other race ever is. */
  isDemo: z.boolean(),
  createdAt: z.string(),
});

/** `syncOffsetMs` is the server's clock less this device's, while this device is a sync client. */
export const useRaceStore = create(() => ({ races: {}, currentId: null, syncOffsetMs: null }));

keepRecords(useRaceStore, "races", "race", Race, (race) => race.isStandIn);
keepState(useRaceStore, "races", z.object({ currentId: z.nullable(z.string()) }));

export const selectCurrentRace = ({ races, currentId }) => races[currentId] ?? null;
export const currentRace = () => selectCurrentRace(useRaceStore.getState());
export const raceById = (id) => useRaceStore.getState().races[id] ?? null;
export const newestFirst = (records) => Object.values(records).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

/** A device-clock time on a race's clock, on which its start, captures and marks are all stored. */
export const onRaceClock = (race, deviceMs) => deviceMs + race.clockOffsetMs;

/** A race that has not started, and is not yet in the store. */
export const draftRace = (fields) => ({
  id: randomUUID(),
  eventLabel: "",
  state: "idle",
  startEpochMs: null,
  startSource: "manual",
  serverStartSource: null,
  stopEpochMs: null,
  instants: [],
  clockOffsetMs: useRaceStore.getState().syncOffsetMs ?? clock.wallLeadMs(),
  guideX: currentRace()?.guideX ?? 0.5,
  speakerDistanceM: null,
  isDemo: false,
  createdAt: new Date().toISOString(),
  ...fields,
});

export const putRace = (race) => useRaceStore.setState(({ races }) => ({ races: { ...races, [race.id]: race } }));

export const openRace = (id) => useRaceStore.setState({ currentId: id });

export function createRace(fields) {
  const race = draftRace(fields);
  putRace(race);
  openRace(race.id);
  return race;
}

export function updateRace(id, changes) {
  if (!raceById(id)) return;
  const { isStandIn, ...race } = raceById(id);
  putRace({ ...race, ...changes });
}

export function forgetRace(id) {
  useRaceStore.setState(({ races: { [id]: forgotten, ...races }, currentId }) => ({
    races,
    currentId: currentId === id ? null : currentId,
  }));
}
