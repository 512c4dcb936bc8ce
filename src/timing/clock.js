// Readings of two clocks that differ by less than this are taken to agree.
const AGREE_MS = 40;

/**
 * How much time passed between two readings `{ wallMs, uptimeMs }`. Uptime runs through sleep and ignores the wall
 * clock, so it is believed unless the phone may have rebooted in between, or it is unknown (null).
 */
function elapsedBetween(before, after) {
  const byWall = after.wallMs - before.wallMs;
  if (before.uptimeMs === null || after.uptimeMs === null) return byWall;
  const byUptime = after.uptimeMs - before.uptimeMs;
  const mayHaveRebooted = byUptime < 0 || byWall >= after.uptimeMs;
  return mayHaveRebooted || Math.abs(byWall - byUptime) < AGREE_MS ? byWall : byUptime;
}

/**
 * This device's steady clock, in epoch ms: the monotonic clock plus a wall-clock anchor. The anchor moves only to make
 * up for time that the monotonic clock missed. A race adds its own `clockOffsetMs` to this.
 */
export function createClock({ monotonicMs, wallMs }) {
  let anchorMs = wallMs() - monotonicMs();
  const now = () => monotonicMs() + anchorMs;

  /** `sleptMs` is uptime less monotonic time, or null where the device cannot tell. */
  const read = (sleptMs) => ({
    clockMs: now(),
    wallMs: wallMs(),
    uptimeMs: sleptMs === null ? null : monotonicMs() + sleptMs,
  });

  return {
    now,
    read,
    fromMonotonic: (ms) => ms + anchorMs,
    /** Carries on from an earlier `read`, across a sleep or a restart. */
    resume(earlier, sleptMs) {
      const reading = read(sleptMs);
      const missedMs = earlier.clockMs + elapsedBetween(earlier, reading) - reading.clockMs;
      if (Math.abs(missedMs) >= AGREE_MS) anchorMs += missedMs;
    },
    /** The whole seconds by which the wall clock is now ahead of this one. */
    wallLeadMs: () => Math.round((wallMs() - now()) / 1000) * 1000 + 0,
  };
}
