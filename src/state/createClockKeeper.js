// Carries the device clock across sleeps and restarts.
import * as z from "zod/mini";
import { createStore } from "zustand";

const Reading = z.object({ clockMs: z.number(), wallMs: z.number(), uptimeMs: z.nullable(z.number()) });

export function createClockKeeper({ clock, readSleptMs }, { storage, presence }) {
  const store = createStore(() => ({ reading: null }));
  storage.keepState(store, "clock", z.object({ reading: z.nullable(Reading) }));
  let sleptMs = null;
  let isAway = true;
  let settling = Promise.resolve();

  /** While the app is away the monotonic clock may have stood still, so a reading taken then would be false. */
  function noteReading() {
    if (!isAway) store.setState({ reading: clock.read(sleptMs) });
  }

  async function catchUp() {
    sleptMs = await readSleptMs();
    const { reading } = store.getState();
    if (reading) clock.resume(reading, sleptMs);
    isAway = !presence.store.getState().isInFront;
    noteReading();
  }

  return {
    noteReading,
    /**
     * Resolves when the clock has made up for the last sleep, to the time slept since boot (null if unknown).
     * Whatever stamps frames or messages waits for this when the app comes to the front.
     */
    clockSettled: () => settling.then(() => sleptMs),
    /** Call it as the app starts, and as it returns to the front. */
    wake: () => (settling = settling.then(catchUp)),
    /** Call it as the app goes to the background. */
    rest() {
      noteReading();
      isAway = true;
    },
  };
}
