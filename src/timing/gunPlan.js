// What happens between the press of Fire and the shot.

export const WAYS_TO_FIRE = ["atOnce", "countdown", "commands"];
export const GUN_SOUNDS = ["pistol", "tone", "horn"];
export const GUN_DELAY_MS = { min: 0, max: 500, step: 10 };
export const FLASH_MS = 200;
export const RECALL_MS = 10000;

const COUNTS = [3, 2, 1];
/** From "On your marks" to "Set": time to step up and be still. */
const SETTLE_MS = 8000;
/** From the start of "Set" to the shot. */
const HOLD_MS = { min: 1800, max: 3000 };

/**
 * The `cues` to show, each `{ cue, afterMs }`, and when the shot should be heard, all counted from the press, so that
 * a late step delays no other. `chance`, from 0 to 1, sets the hold, which the athletes must not be able to learn.
 */
export function planShot(way, chance) {
  if (way === "countdown") {
    const cues = COUNTS.map((count, index) => ({ cue: String(count), afterMs: index * 1000 }));
    return { cues, shotAfterMs: COUNTS.length * 1000 };
  }
  if (way === "commands") {
    const cues = [
      { cue: "marks", afterMs: 0 },
      { cue: "set", afterMs: SETTLE_MS },
    ];
    return { cues, shotAfterMs: SETTLE_MS + HOLD_MS.min + chance * (HOLD_MS.max - HOLD_MS.min) };
  }
  return { cues: [], shotAfterMs: 0 };
}
