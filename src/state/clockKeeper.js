// Carries the device clock across sleeps and restarts.
import { AppState } from "react-native";
import * as z from "zod/mini";
import { create } from "zustand";
import { clock } from "../device/clock";
import { readSleptMs } from "../device/uptime";
import { useCaptureStore } from "./captureStore";
import { useRaceStore } from "./raceStore";
import { keepState } from "./storage";

const Reading = z.object({ clockMs: z.number(), wallMs: z.number(), uptimeMs: z.nullable(z.number()) });
const useClockStore = create(() => ({ reading: null }));
keepState(useClockStore, "clock", z.object({ reading: z.nullable(Reading) }));

let sleptMs = null;
let isAway = true;
let settling = Promise.resolve();

/** While the app is away the monotonic clock may have stood still, so a reading taken then would be false. */
function noteReading() {
  if (!isAway) useClockStore.setState({ reading: clock.read(sleptMs) });
}

async function catchUp() {
  sleptMs = await readSleptMs();
  const { reading } = useClockStore.getState();
  if (reading) clock.resume(reading, sleptMs);
  isAway = AppState.currentState === "background";
  noteReading();
}

/**
 * Resolves when the clock has made up for the last sleep, to the time slept since boot (null if unknown).
 * Whatever stamps frames or messages waits for this when the app comes to the front.
 */
export const clockSettled = () => settling.then(() => sleptMs);

export function keepClock() {
  AppState.addEventListener("change", (state) => {
    if (state === "background") {
      noteReading();
      isAway = true;
    } else if (state === "active" && isAway) {
      settling = settling.then(catchUp);
    }
  });
  // A reading goes with every stored time, in case the wall clock is changed and the app then killed.
  useRaceStore.subscribe(noteReading);
  useCaptureStore.subscribe(noteReading);
  return (settling = catchUp());
}
