// Turns a microphone's samples into one peak per millisecond, on the clock that its buffers arrived by.

/** The peak of a millisecond that the microphone lost. */
export const UNHEARD = -1;

/** Wind and handling rumble lie below this, and the crack of a gun above. */
const CUTOFF_HZ = 250;
/** Buffers that all come this much later than before, for this long, follow lost samples and not a busy thread. */
const LOST_MS = 30;
const LOST_FOR_MS = 1000;

/**
 * Each mark is `{ count, lagMs }`: the peaks made when a buffer arrived, and its arrival less the length of all sound so
 * far. A buffer can be late but never early, so the least lag is when the sound began. Returns `{ from, lagMs }` for
 * each unbroken run of peaks.
 */
function findRuns(marks) {
  const total = marks.at(-1).count;
  const leastToCome = marks.map(({ lagMs }) => lagMs);
  for (let n = marks.length - 2; n >= 0; n--) leastToCome[n] = Math.min(leastToCome[n], leastToCome[n + 1]);
  const runs = [{ from: 0, lagMs: leastToCome[0] }];
  for (let n = 1; n < marks.length; n++) {
    const isSure = marks[n].isAfterBreak || total - marks[n].count >= LOST_FOR_MS;
    if (isSure && leastToCome[n] - runs.at(-1).lagMs > LOST_MS)
      runs.push({ from: marks[n - 1].count, lagMs: leastToCome[n] });
  }
  return runs;
}

export function createPeakMeter() {
  const peaks = [];
  const marks = [];
  let heardMs = 0;
  let state = { slow: 0, slower: 0, peak: 0, filled: 0 };

  return {
    /** `isAfterBreak`: the microphone was started anew before this buffer. */
    add(samples, sampleRate, arrivedMs, isAfterBreak = false) {
      const gain = 1 - Math.exp((-2 * Math.PI * CUTOFF_HZ) / sampleRate);
      let { slow, slower, peak, filled } = state;
      for (let n = 0, { length } = samples; n < length; n++) {
        const once = samples[n] - (slow += gain * (samples[n] - slow));
        const twice = once - (slower += gain * (once - slower));
        if (twice > peak) peak = twice;
        else if (-twice > peak) peak = -twice;
        if ((filled += 1000) >= sampleRate) {
          filled -= sampleRate;
          peaks.push(peak);
          peak = 0;
        }
      }
      state = { slow, slower, peak, filled };
      heardMs += (samples.length * 1000) / sampleRate;
      marks.push({ count: peaks.length, lagMs: arrivedMs - heardMs, isAfterBreak });
    },

    /** `{ startMs, peaks }`, where peak n begins at `startMs + n`. Null where nothing came. */
    finish() {
      if (peaks.length === 0) return null;
      const runs = findRuns(marks);
      const startMs = runs[0].lagMs;
      const shiftOf = ({ lagMs }) => Math.round(lagMs - startMs);
      const placed = new Float32Array(peaks.length + shiftOf(runs.at(-1))).fill(UNHEARD);
      runs.forEach((run, n) => placed.set(peaks.slice(run.from, runs[n + 1]?.from), run.from + shiftOf(run)));
      return { startMs, peaks: placed };
    },
  };
}
