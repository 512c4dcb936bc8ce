/** With less than this share of gravity in the screen's plane the phone is lying flat. */
const FLAT_SHARE = 0.3;

/**
 * How many degrees the top of the screen leans to the right, or null while the phone lies flat. The angle is taken from
 * the nearest multiple of `periodDeg`: 180 undoes the platforms' opposite signs, and 90 also a tablet's turned axes.
 */
export function tiltDegrees({ x, y, z }, periodDeg) {
  if (Math.hypot(x, y) <= FLAT_SHARE * Math.hypot(x, y, z)) return null;
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return degrees - periodDeg * Math.round(degrees / periodDeg);
}
