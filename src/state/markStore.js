import { randomUUID } from "expo-crypto";
import * as z from "zod/mini";
import { create } from "zustand";
import { rankMarks } from "../timing/results.js";
import { captureById, capturesOfRace } from "./captureStore";
import { raceById, useRaceStore } from "./raceStore";
import { keepRecords } from "./storage";

const FinishMark = z.object({
  id: z.string(),
  captureId: z.string(),
  /** The step of the scan named by `readFrom`, earliest first. */
  columnIndex: z.int(),
  readFrom: z.enum(["slit", "fine"]),
  epochMs: z.number(),
  /** The athlete's height in the picture, from 0 at the top to 1. */
  y: z.number(),
  label: z.string(),
  counts: z.boolean(),
  colourIndex: z.int(),
  raceTimeMs: z.nullable(z.number()),
  place: z.nullable(z.int()),
});

/** `marks` holds one list for each capture that has any. */
export const useMarkStore = create(() => ({ marks: {} }));

keepRecords(useMarkStore, "marks", "marks", z.array(FinishMark));

export const marksOfCapture = (captureId) => useMarkStore.getState().marks[captureId] ?? [];

const marksOfRace = (raceId, marks = useMarkStore.getState().marks) =>
  capturesOfRace(raceId).flatMap(({ id }) => marks[id] ?? []);

/** A race's marks across all its captures, as `rankMarks` gives them. */
export const resultsOfRace = (raceId) => rankMarks(marksOfRace(raceId), raceById(raceId));

/** Replaces the lists in `edits` (by capture id), and brings the whole race's stored times and places up to date. */
export function recalculateRace(raceId, edits = {}) {
  const marks = { ...useMarkStore.getState().marks, ...edits };
  const rows = new Map(rankMarks(marksOfRace(raceId, marks), raceById(raceId)).map((row) => [row.id, row]));
  const derived = ({ id }) => ({ raceTimeMs: rows.get(id).raceTimeMs, place: rows.get(id).place });
  const isStale = (mark) => mark.raceTimeMs !== derived(mark).raceTimeMs || mark.place !== derived(mark).place;
  for (const { id } of capturesOfRace(raceId)) {
    if (marks[id]?.some(isStale)) marks[id] = marks[id].map((mark) => ({ ...mark, ...derived(mark) }));
  }
  useMarkStore.setState({ marks });
}

export const setMarks = (captureId, list) => recalculateRace(captureById(captureId).raceId, { [captureId]: list });

/** `fields` has `columnIndex`, `readFrom`, `epochMs` and `y`, and may have `label`. Returns the new mark's id. */
export function addMark(captureId, fields) {
  const others = marksOfRace(captureById(captureId).raceId);
  const colourIndex = Math.max(-1, ...others.map((mark) => mark.colourIndex)) + 1;
  const mark = { id: randomUUID(), captureId, label: "", counts: true, colourIndex, ...fields };
  setMarks(captureId, [...marksOfCapture(captureId), mark]);
  return mark.id;
}

export function updateMark({ id, captureId }, changes) {
  setMarks(
    captureId,
    marksOfCapture(captureId).map((mark) => (mark.id === id ? { ...mark, ...changes } : mark)),
  );
}

/** Gives a mark a new `reading`, taken from the capture `captureId`, which it then belongs to. */
export function moveMark({ id, captureId: fromId }, captureId, reading) {
  const others = (ofId) => marksOfCapture(ofId).filter((mark) => mark.id !== id);
  const moved = { ...marksOfCapture(fromId).find((mark) => mark.id === id), ...reading, captureId };
  recalculateRace(captureById(captureId).raceId, {
    [fromId]: others(fromId),
    [captureId]: [...others(captureId), moved],
  });
}

export function removeMark({ id, captureId }) {
  setMarks(
    captureId,
    marksOfCapture(captureId).filter((mark) => mark.id !== id),
  );
}

// However a time zero changes, its marks follow.
useRaceStore.subscribe(({ races }, before) => {
  if (races === before.races) return;
  for (const { id, startEpochMs } of Object.values(races)) {
    if (before.races[id] && before.races[id].startEpochMs !== startEpochMs) recalculateRace(id);
  }
});
