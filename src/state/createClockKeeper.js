// Carries the device clock across sleeps and restarts.
import pLimit from "p-limit";
import * as z from "zod/mini";
import { createStore } from "zustand";

const Reading = z.object({
  clockMs: z.number(),
  wallMs: z.number(),
  uptimeMs: z.nullable(z.number()),
  sleptMs: z._default(z.nullable(z.number()), null),
});

export function createClockKeeper({ clock, readSleptMs }, { storage, presence }) {
  const store = createStore(() => ({ reading: null }));
  storage.keepState(store, "clock", z.object({ reading: z.nullable(Reading) }));
  const inTurn = pLimit(1);
  let sleptMs = null;
  let isAway = true;
  /** From a time in the background until the clock has made up for it, the presses that wait for that. */
  let waiting = null;

  /** While the app is away the monotonic clock may have stood still, so a reading taken then would be false. */
  function noteReading() {
    if (!isAway) store.setState({ reading: clock.read(sleptMs) });
  }

  async function catchUp() {
    const measuredMs = await readSleptMs();
    sleptMs = clock.resume(store.getState().reading, measuredMs);
    isAway = !presence.store.getState().isInFront;
    noteReading();
    const presses = waiting ?? [];
    waiting = isAway ? [] : null;
    presses.forEach((press) => press());
  }

  return {
    noteReading,
    /**
     * Resolves when the clock has made up for the last sleep, to the time slept since boot (null if unknown).
     * Whatever stamps frames or messages waits for this when the app comes to the front.
     */
    clockSettled: () => inTurn(() => sleptMs),
    /** Calls `act(atMs)` for a press just now: at once, or if the phone has just woken, as soon as its time is sure. */
    whenSure(atMs, act) {
      const monotonicMs = atMs - clock.fromMonotonic(0);
      if (waiting) waiting.push(() => act(clock.fromMonotonic(monotonicMs)));
      else act(atMs);
    },
    /** Call it as the app starts, and as it returns to the front. */
    wake() {
      // Reading the uptime can take a second. Until then the wall clock stands in for it.
      if (waiting) clock.resume(store.getState().reading, null);
      return inTurn(catchUp);
    },
    /** Call it as the app goes to the background. */
    rest() {
      noteReading();
      isAway = true;
      waiting ??= [];
    },
  };
}
