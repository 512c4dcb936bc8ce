// The arithmetic of the time protocol. An offset is the server's clock less the client's.

const GOOD_RTT_MS = 20;
const FAIR_RTT_MS = 50;
const STALE_MS = 120000;
/** Two phones' crystals part by less than this. */
export const MOST_DRIFT = 50e-6;
/** A smaller surprise is followed, in case a crystal is worse than that. */
const SMALLEST_JUMP_MS = 5;

/** The request leaves at t1 and arrives at t2; the reply leaves at t3 and arrives at t4. */
export const sampleOf = ({ t1, t2, t3 }, t4) => ({
  offsetMs: (t2 - t1 + (t3 - t4)) / 2,
  rttMs: Math.max(t4 - t1 - (t3 - t2), 0),
  atMs: t4,
});

export const quickestOf = (samples) => samples.reduce((best, sample) => (sample.rttMs < best.rttMs ? sample : best));

export function qualityOf(rttMs) {
  if (rttMs < GOOD_RTT_MS) return "good";
  return rttMs < FAIR_RTT_MS ? "fair" : "poor";
}

export const isStale = (lastSyncMs, nowMs) => nowMs - lastSyncMs >= STALE_MS;

/**
 * Joins a new round's sample to the estimate so far, made on the same unbroken client clock. A true offset lies within
 * half a round trip of a sample, so a larger change than that and drift allow is a `jumpMs` of the server's clock.
 * A round does not replace an estimate that is still the surer, whose round trip grows by the possible drift.
 */
export function nextEstimate(previous, sample) {
  if (!previous) return { ...sample, jumpMs: 0 };
  const agedRttMs = previous.rttMs + 2 * MOST_DRIFT * (sample.atMs - previous.atMs);
  const changeMs = sample.offsetMs - previous.offsetMs;
  const explainedMs = (agedRttMs + sample.rttMs) / 2 + SMALLEST_JUMP_MS;
  if (Math.abs(changeMs) > explainedMs) return { ...sample, jumpMs: changeMs };
  const isWorse = agedRttMs < sample.rttMs;
  return { ...sample, ...(isWorse && { offsetMs: previous.offsetMs, rttMs: agedRttMs }), jumpMs: 0 };
}
