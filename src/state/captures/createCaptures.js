// The stored captures: changing them, and deleting them together with their marks.
import { createStore } from "zustand";
import { byId, without } from "../../utils/records.js";
import { createCaptureFiles } from "./createCaptureFiles";
import { CAPTURES, folderOf } from "./schema";

export const selectCapturesOf = (raceId, { captures }) =>
  Object.values(captures).filter((capture) => capture.raceId === raceId);

export function createCaptures(devices, { storage, raceBook }) {
  const store = createStore(() => ({ captures: {} }));
  storage.keepRecords(store, "captures", CAPTURES);
  const files = createCaptureFiles(devices.files);

  const captureById = (id) => store.getState().captures[id] ?? null;
  const putCaptures = (list) => store.setState(({ captures }) => ({ captures: { ...captures, ...byId(list) } }));

  /** Resolves when their files are gone. */
  function deleteCaptures(ids) {
    const hasLoss = ({ captureId }) => ids.includes(captureId);
    const races = Object.values(raceBook.store.getState().races).filter(({ marks }) => marks.some(hasLoss));
    store.setState(({ captures }) => ({ captures: without(captures, ids) }));
    raceBook.putRaces(races.map((race) => ({ ...race, marks: race.marks.filter((mark) => !hasLoss(mark)) })));
    ids.forEach((id) => files.forget(folderOf(id)));
    return storage.flush();
  }

  return {
    store,
    files,
    captureById,
    capturesOfRace: (raceId) => selectCapturesOf(raceId, store.getState()),
    putCaptures,
    /** Does nothing where the capture has been deleted meanwhile. */
    updateCapture: (id, changes) => void (captureById(id) && putCaptures([{ ...captureById(id), ...changes }])),
    deleteCaptures,
  };
}
