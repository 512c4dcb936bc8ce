import { parseDecimal, plainDigits } from "../utils/typed.js";

const SOUND_M_PER_S = 343;
const MAX_DISTANCE_M = 200;

const travelMs = (metres) => (metres / SOUND_M_PER_S) * 1000;

export const MAX_TRAVEL_MS = travelMs(MAX_DISTANCE_M);

/** From frost to a hot day, sound's speed differs by 3% either way. */
export const travelErrorMs = (metres) => travelMs(metres) * 0.03;

/** When this phone fires, athletes `metres` away hear it later. */
export const zeroWhenFiring = (onsetMs, metres) => onsetMs + travelMs(metres);

/** When this phone hears a gun `metres` away, the race began earlier. */
export const zeroWhenHearing = (onsetMs, metres) => onsetMs - travelMs(metres);

/** Reads a typed distance such as " 12,5 m". Returns `{ value }` in metres, or `{ error }`. */
export function parseDistance(text) {
  const value = parseDecimal(plainDigits(text).replace(/\s*(m|metres?|meters?)\s*$/i, ""));
  if (Number.isNaN(value) || value < 0) return { error: "Type the distance in metres, such as 12.5." };
  if (value > MAX_DISTANCE_M) return { error: `The distance can be at most ${MAX_DISTANCE_M} m.` };
  return { value };
}
