import { create } from "zustand";

export const useRecordStore = create(() => ({
  /** Presses whose slit image is not yet stored: `{ raceId, pressMs, isOpen }`, on the device clock. */
  presses: [],
  keepRecording: false,
  /** The capture that Result should open next. */
  finished: null,
}));
