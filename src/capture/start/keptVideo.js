import { likelyStart } from "./picks.js";

/** Longer than the starter's "Set", and than any hand is late. */
const LEAD_MS = 10000;

/**
 * From when a clip's video is worth keeping, since a minute of waiting can fill 300 MB. The wait is dropped only where
 * the race's start and a flash or shot both lie after it. `contents` is what `readClip` gives.
 */
export function keepVideoFrom({ fromMs, toMs }, contents, startEpochMs) {
  const sign = likelyStart(contents);
  const hasStarted = startEpochMs !== null && startEpochMs >= fromMs && startEpochMs <= toMs;
  return sign && hasStarted ? Math.max(Math.min(sign.epochMs, startEpochMs) - LEAD_MS, fromMs) : fromMs;
}
