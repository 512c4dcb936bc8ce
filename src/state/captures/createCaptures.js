// The stored captures: changing, deleting and moving them, together with their marks.
import { createStore } from "zustand";
import { byId, without } from "../../utils/records.js";
import { createCaptureFiles } from "./createCaptureFiles";
import { CAPTURES, folderOf } from "./schema";

const TIME_FIELDS = ["pressEpochMs", "windowStartMs", "windowEndMs", "shiftMs"];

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

  /** Moves a capture and its marks to another race, and onto that race's clock. */
  function moveCapture(id, raceId) {
    const capture = captureById(id);
    const [from, to] = [capture.raceId, raceId].map(raceBook.raceById);
    const byMs = to.clockOffsetMs - from.clockOffsetMs;
    const moved = from.marks
      .filter(({ captureId }) => captureId === id)
      .map((mark) => ({ ...mark, epochMs: mark.epochMs + byMs, entryId: null }));
    putCaptures([{ ...capture, raceId, ...Object.fromEntries(TIME_FIELDS.map((key) => [key, capture[key] + byMs])) }]);
    raceBook.putRaces([
      { ...from, marks: from.marks.filter(({ captureId }) => captureId !== id) },
      { ...to, marks: [...to.marks, ...moved] },
    ]);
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
    moveCapture,
  };
}
