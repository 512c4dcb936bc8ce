import scheduler from "scheduler";

const SLICE_MS = 8;

// React's scheduler, not a timer: a phone's timers wait for the next screen frame, and stop in the background.
const pause = () =>
  new Promise((resolve) => scheduler.unstable_scheduleCallback(scheduler.unstable_LowPriority, resolve));

/**
 * Runs a generator to its end and resolves to what it returns. Long work is written as a generator that yields often;
 * whenever a slice is used up, this gives the thread back to presses and frames.
 */
export async function runInSlices(work) {
  let deadline = performance.now() + SLICE_MS;
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
    if (performance.now() >= deadline) {
      await pause();
      deadline = performance.now() + SLICE_MS;
    }
  }
}
