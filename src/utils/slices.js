import scheduler from "scheduler";

const SLICE_MS = 8;

// React's scheduler, not a timer: a phone's timers wait for the next screen frame, and stop in the background.
const pause = () =>
  new Promise((resolve) => scheduler.unstable_scheduleCallback(scheduler.unstable_LowPriority, resolve));

/**
 * Long work awaits the returned function often. Whenever a slice is used up, that gives the thread back to presses
 * and frames; until then it returns nothing.
 */
export function createPacer() {
  let deadline = performance.now() + SLICE_MS;
  const beginSlice = () => (deadline = performance.now() + SLICE_MS);
  return () => (performance.now() < deadline ? undefined : pause().then(beginSlice));
}

/** Runs a generator that yields often to its end, in slices, and resolves to what it returns. */
export async function runInSlices(work) {
  const pace = createPacer();
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
    const rest = pace();
    if (rest) await rest;
  }
}
