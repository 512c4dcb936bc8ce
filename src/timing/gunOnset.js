// When the gun's sound left the speaker, and how sure that is.
import { travelErrorMs, zeroWhenFiring } from "./sound.js";

/** How much of the shot is followed. Android's player needs most of this to work off a bad first guess. */
export const FOLLOW_SHOT_MS = 650;

/** Only the readings of this last stretch are used. */
const SETTLED_MS = 100;
/** A position is brought up to date every 10 ms, and read once a screen frame. */
const STALE_MS = 10;
/** Android's player guesses until the hardware reports, and then corrects itself by a tenth of the time that passes. */
const GUESS = { errorMs: 60, correction: 0.1 };
/** An allowance for the output delay that no player reports, and for how a wireless speaker's delay varies. */
const OUTPUT_MS = { own: 20, wireless: 50 };
/** From `play()` to sound likely takes 20 to 150 ms, and need not repeat the rehearsal's delay. */
const UNMEASURED_MS = 150;

/**
 * `{ onsetMs, errorMs }` from readings `{ atMs, positionMs }` of a player, oldest first, each stamped after it was read.
 * Null where the player was never caught in motion.
 *
 * A settled player's reading can be stale but not early, so the least `atMs - positionMs` is the best. Readings of a
 * player that has stopped say nothing.
 */
export function estimateOnset(readings) {
  const lastMs = readings.at(-1)?.positionMs;
  const moving = readings.filter(({ positionMs }) => positionMs > 0 && positionMs < lastMs);
  const settled = moving.filter(({ positionMs }) => positionMs >= moving.at(-1).positionMs - SETTLED_MS);
  if (settled.length === 0) return null;
  return {
    onsetMs: Math.min(...settled.map(({ atMs, positionMs }) => atMs - positionMs)),
    errorMs: STALE_MS + Math.max(GUESS.errorMs - settled[0].positionMs * GUESS.correction, 0),
  };
}

/**
 * Time zero for athletes `metres` from the speaker, as `{ epochMs, errorMs }`. `measured` is from `estimateOnset`;
 * where that is null, the sound is taken to have begun at `expectedMs`.
 */
export function zeroOfShot({ measured, expectedMs, gunDelayMs, metres }) {
  const { onsetMs, errorMs } = measured ?? { onsetMs: expectedMs, errorMs: UNMEASURED_MS };
  return {
    epochMs: zeroWhenFiring(onsetMs + gunDelayMs, metres),
    errorMs: Math.ceil(errorMs + (gunDelayMs > 0 ? OUTPUT_MS.wireless : OUTPUT_MS.own) + travelErrorMs(metres)),
  };
}
