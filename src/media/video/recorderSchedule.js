// When a camera's recorders start and stop. A recording can be read only once it has stopped, and is deleted whole.
// Each rule takes the buffer's `needs` (see videoBuffer.js) and the `open` recordings, oldest first, each
// `{ fromMs, runningSinceMs, isStopping }`. It returns `{ start, stop }`: whether to start one, and the one to stop.

/** At the 40 Mbit/s that iOS may choose, this and the overlap make some 100 MB. */
const OVERLAPPING_FILE_MS = 15000;
/** Longer than a window, so that every window lies whole in one of the two files. */
const LONG_OVERLAP_MS = 4500;
const SHORT_OVERLAP_MS = 300;
/** Above this rate two encoders at once could cost the slit frames, while a join costs the video only a few ms. */
const LONG_OVERLAP_FPS = 120;

/** iOS: the next recorder starts before the last one stops, so no frame is lost. */
export function overlapRecorders({ nowMs, waitingSinceMs, latestHoldMs, fps }, open) {
  const [oldest, next] = open.filter((recording) => !recording.isStopping);
  if (!oldest) return { start: true };
  const isLong = fps <= LONG_OVERLAP_FPS;
  const isWanted = waitingSinceMs !== null && oldest === open[0];
  if (next) {
    const overlapMs = isLong && !isWanted ? LONG_OVERLAP_MS : SHORT_OVERLAP_MS;
    return nowMs - next.runningSinceMs >= overlapMs ? { stop: oldest } : {};
  }
  if (open.length > 1) return {};
  // The window that follows a press can begin at that press, so the next file begins there too.
  const isPressed = isLong && latestHoldMs > oldest.fromMs;
  const isFull = latestHoldMs === null && nowMs - oldest.fromMs >= OVERLAPPING_FILE_MS;
  return { start: isWanted || isPressed || isFull };
}

const SINGLE_FILE_MS = 45000;
/** Longer than a file's usual life and the longest hold together. At 8 Mbit/s it makes 150 MB. */
export const LONGEST_FILE_MS = 150000;
/** While athletes are crossing another Record is likely, so a video waits this long for the line to clear. */
const BUSY_LINE_PATIENCE_MS = 3000;
/** Under Keep recording every restart falls in some window, so videos are left to gather for this long. */
const REPEATING_PATIENCE_MS = 15000;
/** A kill loses every video that waits. With the time that it takes to close the file and cut them, this is under 45 s. */
const LONGEST_WAIT_MS = 38000;

function mayRestart({ nowMs, waitingSinceMs, latestHoldMs, isRepeating, isLineEmpty }, ageMs) {
  const waitedMs = waitingSinceMs === null ? -1 : nowMs - waitingSinceMs;
  if (ageMs >= LONGEST_FILE_MS || waitedMs >= LONGEST_WAIT_MS) return true;
  if (isRepeating) return isLineEmpty && waitedMs >= REPEATING_PATIENCE_MS;
  if (latestHoldMs !== null) return false;
  return isLineEmpty ? waitedMs >= 0 || ageMs >= SINGLE_FILE_MS : waitedMs >= BUSY_LINE_PATIENCE_MS;
}

/** Android: there is one recorder, and a restart loses some hundreds of ms, so it waits for a moment that no one needs. */
export function restartRecorder(needs, [recording]) {
  if (!recording) return { start: true };
  return !recording.isStopping && mayRestart(needs, needs.nowMs - recording.fromMs) ? { stop: recording } : {};
}
