// What happens between the press of Fire and the shot.

export const WAYS_TO_FIRE = ["atOnce", "countdown", "commands"];
export const GUN_SOUNDS = ["pistol", "tone", "horn"];
export const GUN_DELAY_MS = { min: 0, max: 500, step: 10 };
/** Time for a coach who works alone to walk from the phone to the start, before the commands. */
export const WALK_BACK_S = { min: 0, max: 120, step: 15 };
export const FLASH_MS = 200;
export const RECALL_MS = 10000;

const COUNTS = [3, 2, 1];
/** From "On your marks" to "Set": time to step up and be still. */
const SETTLE_MS = 8000;
/** From the start of "Set" to the shot. */
const HOLD_MS = { min: 1800, max: 3000 };

/**
 * Returns the seconds to wait first, `walkS`; then the `cues` to show, each `{ cue, afterMs }`, and when the shot should
 * be heard. Those are counted from the end of the wait, so that a late step delays no other. `chance`, from 0 to 1, sets
 * the hold, which the athletes must not be able to learn.
 */
export function planShot({ wayToFire, walkBackS }, chance) {
  if (wayToFire === "countdown") {
    const cues = COUNTS.map((count, index) => ({ cue: String(count), afterMs: index * 1000 }));
    return { walkS: 0, cues, shotAfterMs: COUNTS.length * 1000 };
  }
  if (wayToFire === "commands") {
    const cues = [
      { cue: "marks", afterMs: 0 },
      { cue: "set", afterMs: SETTLE_MS },
    ];
    return { walkS: walkBackS, cues, shotAfterMs: SETTLE_MS + HOLD_MS.min + chance * (HOLD_MS.max - HOLD_MS.min) };
  }
  return { walkS: 0, cues: [], shotAfterMs: 0 };
}
