// An offset takes a recording's file time to the sensor's clock. Both cameras' outputs see the same frames, so the
// right one lays frames of the file exactly on slit steps.
import { frameIntervalMs, nearestIndex } from "../../../timing/frameRate.js";

/** How far from its reported start a recording may really begin. */
export const START_DOUBT_MS = 400;
const RHYTHM_SAMPLES = 31;
/** Android's files merge frame intervals that differ by less than a tenth of a ms. */
const RHYTHM_NOISE_MS = 0.1;

/** Up to `count` indices from 0 to `length`, evenly spread. */
const spread = (length, count) => [
  ...new Set(Array.from({ length: count }, (_, n) => Math.floor(((n + 0.5) * length) / count))),
];

/** The offsets that are possible, one per frame, nearest to `guessMs` first. */
export function possibleOffsets(fileTimes, sensorTimes, guessMs) {
  const apartMs = frameIntervalMs(fileTimes) / 2;
  const offsets = [];
  // From several frames, since the step of any one may have been dropped.
  for (const index of spread(fileTimes.length, 3)) {
    const known = Float64Array.from(offsets).sort();
    for (const sensorMs of sensorTimes) {
      const offsetMs = sensorMs - fileTimes[index];
      if (Math.abs(offsetMs - guessMs) > START_DOUBT_MS) continue;
      if (!(Math.abs(known[nearestIndex(known, offsetMs)] - offsetMs) < apartMs)) offsets.push(offsetMs);
    }
  }
  return offsets.sort((a, b) => Math.abs(a - guessMs) - Math.abs(b - guessMs));
}

/** The typical difference between the file's frame intervals and those of the steps that they fall on. */
function rhythmError(fileTimes, sensorTimes, offsetMs, samples) {
  const errors = Float64Array.from(samples, (index) => {
    const step = Math.min(nearestIndex(sensorTimes, fileTimes[index] + offsetMs), sensorTimes.length - 2);
    return Math.abs(fileTimes[index + 1] - fileTimes[index] - (sensorTimes[step + 1] - sensorTimes[step]));
  });
  return errors.sort()[errors.length >> 1];
}

/** A camera whose rate varies leaves the same uneven beat in both. Returns the offsets that fit it; at an even rate, all. */
export function* offsetsInRhythm(fileTimes, sensorTimes, offsets) {
  const samples = spread(fileTimes.length - 1, RHYTHM_SAMPLES);
  const errors = [];
  for (const offsetMs of offsets) {
    errors.push(rhythmError(fileTimes, sensorTimes, offsetMs, samples));
    yield;
  }
  const limit = 3 * Math.min(...errors) + RHYTHM_NOISE_MS;
  return offsets.filter((_, index) => errors[index] <= limit);
}
