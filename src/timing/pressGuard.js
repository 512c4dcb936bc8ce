// The second tap of a double tap lands on whatever the first one left under the finger, and is never meant for it.

const DOUBLE_TAP_MS = 450;
/** About half a fingertip. */
const SAME_SPOT_PX = 32;

/**
 * A press is `{ atMs, x, y, control }` on the screen, or `{ atMs, key }`. One without a place, as by a screen reader, is
 * never an echo. With `repeats`, nor is another press of the same control.
 */
export function createPressGuard() {
  let last = { atMs: -Infinity };
  const isAtSamePlace = ({ x, y, key }) => (key ? key === last.key : Math.hypot(x - last.x, y - last.y) < SAME_SPOT_PX);
  return {
    isEcho: (press, repeats) =>
      press.atMs - last.atMs < DOUBLE_TAP_MS && isAtSamePlace(press) && !(repeats && press.control === last.control),
    note: (press) => void (last = press),
  };
}
