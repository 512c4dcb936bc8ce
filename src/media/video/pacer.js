import scheduler from "scheduler";

const SLICE_MS = 8;

/** For long work that awaits files: the returned function gives the thread back whenever a slice is used up. */
export function createPacer() {
  let deadline = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() < deadline) return;
    await new Promise((resolve) => scheduler.unstable_scheduleCallback(scheduler.unstable_LowPriority, resolve));
    deadline = performance.now() + SLICE_MS;
  };
}
