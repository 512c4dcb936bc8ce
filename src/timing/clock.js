// Two readings that differ by less than this are taken to agree. No phone sleeps so briefly.
const AGREE_MS = 40;
/** A phone that has rebooted is hardly opened just when its uptime has passed the old one by less than this share. */
const COINCIDENCE = 0.1;

/** Whether two readings of different launches come from one boot of the phone. No clock says so outright. */
function isSameBoot(before, after) {
  const byUptime = after.uptimeMs - before.uptimeMs;
  const sleptMs = after.sleptMs - (before.sleptMs ?? after.sleptMs);
  if (sleptMs < 0 || byUptime - sleptMs < -AGREE_MS) return false;
  const hasBootedBefore = after.wallMs - before.wallMs < after.uptimeMs;
  return hasBootedBefore || byUptime < COINCIDENCE * before.uptimeMs;
}

/**
 * This device's steady clock, in epoch ms: the monotonic clock plus a wall-clock anchor. The anchor moves only to make
 * up for time that the monotonic clock missed. A race adds its own `clockOffsetMs` to this.
 */
export function createClock({ monotonicMs, wallMs }) {
  let anchorMs = wallMs() - monotonicMs();
  let isLaunching = true;
  const now = () => monotonicMs() + anchorMs;

  /** `sleptMs` is uptime less monotonic time, or null where the device cannot tell. */
  function read(sleptMs) {
    const atMs = monotonicMs();
    return { clockMs: atMs + anchorMs, wallMs: wallMs(), uptimeMs: sleptMs === null ? null : atMs + sleptMs, sleptMs };
  }

  /** Uptime runs through sleep and ignores the wall clock, so it is believed wherever there is one. */
  function missedBetween(before, after) {
    const byClock = after.clockMs - before.clockMs;
    const hasUptime = before.uptimeMs !== null && after.uptimeMs !== null;
    if (hasUptime && (!isLaunching || isSameBoot(before, after))) return after.uptimeMs - before.uptimeMs - byClock;
    const missedMs = after.wallMs - before.wallMs - byClock;
    return isLaunching || Math.abs(missedMs) >= AGREE_MS ? missedMs : 0;
  }

  return {
    now,
    read,
    fromMonotonic: (ms) => ms + anchorMs,
    /**
     * Carries on from an `earlier` reading, if there is one: first across the launch, and then across each sleep.
     * Returns the time slept to give to `read` from now on, which a measurement's noise alone never changes.
     */
    resume(earlier, measuredSleptMs) {
      const knownMs = earlier?.sleptMs ?? null;
      const isNoise = measuredSleptMs !== null && knownMs !== null && Math.abs(measuredSleptMs - knownMs) < AGREE_MS;
      const sleptMs = isNoise ? knownMs : measuredSleptMs;
      if (earlier) anchorMs += missedBetween(earlier, read(sleptMs));
      isLaunching = false;
      return sleptMs;
    },
    /** The whole seconds by which the wall clock is now ahead of this one. */
    wallLeadMs: () => Math.round((wallMs() - now()) / 1000) * 1000 + 0,
  };
}
