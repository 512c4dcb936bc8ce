import { create } from "zustand";

export const useGunStore = create(() => ({
  /** "ready"; "waiting" for the shot, which can be cancelled; "firing"; "fired" once the flash is over. */
  stage: "ready",
  /** While waiting: "3", "2", "1", "marks", "set" or null. */
  cue: null,
  isFlashing: false,
  /** The shot that can still be recalled: `{ raceId, startedRace }`. */
  lastShot: null,
}));
