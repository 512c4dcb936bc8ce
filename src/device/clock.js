import { createClock } from "../timing/clock.js";

const OLDEST_EVENT_MS = 3000;

export function createDeviceClock() {
  const clock = createClock({ monotonicMs: () => performance.now(), wallMs: () => Date.now() });

  /** When a touch or key event happened, by the system's own stamp, which a busy JS thread cannot delay. */
  function timeOfEvent(event) {
    const nowMs = clock.now();
    const stampedMs = clock.fromMonotonic(event?.nativeEvent?.timestamp ?? event?.timeStamp);
    // A screen reader's activation carries no stamp on this clock.
    return stampedMs <= nowMs && stampedMs > nowMs - OLDEST_EVENT_MS ? stampedMs : nowMs;
  }

  return { ...clock, timeOfEvent };
}
