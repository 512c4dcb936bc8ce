// Deleting and moving captures and races.
import { RECORD_FILE } from "../capture/writeCapture.js";
import { captureFiles, copyRecord } from "./captureFiles";
import { captureById, capturesOfRace, folderOf, updateCapture, useCaptureStore } from "./captureStore";
import { marksOfCapture, recalculateRace, setMarks, useMarkStore } from "./markStore";
import { forgetRace, raceById } from "./raceStore";
import { flushStorage } from "./storage";
import { showToast } from "./toastStore";

const without = (records, ids) => Object.fromEntries(Object.entries(records).filter(([id]) => !ids.includes(id)));

/**
 * The record's copy goes first, then the record, then the files. Killed at any point,
 * the app comes back with either the whole capture or a stray folder, which it clears.
 */
export async function deleteCaptures(ids) {
  const raceIds = new Set(ids.map((id) => captureById(id)?.raceId).filter(Boolean));
  try {
    await Promise.all(ids.map((id) => captureFiles.remove(`${folderOf(id)}/${RECORD_FILE}`)));
    useCaptureStore.setState(({ captures }) => ({ captures: without(captures, ids) }));
    useMarkStore.setState(({ marks }) => ({ marks: without(marks, ids) }));
    raceIds.forEach((raceId) => recalculateRace(raceId));
    // On a full disk even a removal cannot be stored until the files have made room.
    await flushStorage();
    await Promise.all(ids.map((id) => captureFiles.remove(folderOf(id))));
    await flushStorage();
  } catch (error) {
    showToast(`Could not delete. ${error.message}`, "error");
  }
}

export async function deleteRace(raceId) {
  await deleteCaptures(capturesOfRace(raceId).map(({ id }) => id));
  if (capturesOfRace(raceId).length === 0) forgetRace(raceId);
}

/** Moves a capture and its marks to another race, and onto that race's clock. */
export function moveCapture(id, raceId) {
  const capture = captureById(id);
  const byMs = raceById(raceId).clockOffsetMs - raceById(capture.raceId).clockOffsetMs;
  const shifted = ["pressEpochMs", "windowStartMs", "windowEndMs", "shiftMs"].map((key) => [key, capture[key] + byMs]);
  updateCapture(id, { raceId, ...Object.fromEntries(shifted) });
  setMarks(
    id,
    marksOfCapture(id).map((mark) => ({ ...mark, epochMs: mark.epochMs + byMs })),
  );
  recalculateRace(capture.raceId);
  copyRecord(id);
}
