// What tells a torso from the other things that are shaped like one. Distances are in sides: roots of a trunk's size.
import { median } from "../fine/median.js";
import { lengthOf, middleOf, overlapOf } from "./runs.js";
import { distanceBetween, toShade } from "./shades.js";

/** Across a fifth of its width, a body's edge changes R + G + B by at least this. Flare and shade fade in. */
const LEAST_EDGE = 45;
const LEGS = { from: 0.9, to: 2, aside: 2 };
const HEAD = { from: -0.5, to: -0.25, aside: 1 };
/** Where the limbs and head of a torso can be, from its top. */
const REACH = { above: 2, below: 5.5, aside: 3.5 };
const SQUAT_SHORTS = 1.7;
const SAME_BODY_WIDTHS = 0.6;

export const sideOf = (trunk) => Math.sqrt(trunk.size);
const centreOf = ({ slices }) => median(slices.map(middleOf));

export function hasSharpEdge({ colourAt, lines }, { slices, width, patch }) {
  const reach = Math.ceil((0.1 * width) / patch.speed);
  const steps = slices.map(({ row, from }) => {
    const before = toShade(colourAt(row, Math.max(from - reach - 1, 0)));
    const after = toShade(colourAt(row, Math.min(from + reach, lines - 1)));
    return distanceBetween(before, after);
  });
  return median(steps) >= LEAST_EDGE;
}

/** Whether something stands out in a `zone` that is measured down from one of a trunk's slices, or may out of view. */
function isOccupied({ speeds, lines, rows, rowPitch }, trunk, slice, zone) {
  const rowAt = (sides) => slice.row + Math.round((sides * sideOf(trunk)) / rowPitch);
  const reach = (zone.aside * sideOf(trunk)) / trunk.patch.speed;
  const from = Math.max(Math.round(middleOf(slice) - reach), 0);
  const to = Math.min(Math.round(middleOf(slice) + reach), lines);
  for (let row = rowAt(zone.from); row <= rowAt(zone.to); row++) {
    if (row < 0 || row >= rows || speeds.subarray(row * lines + from, row * lines + to).some(Boolean)) return true;
  }
  return false;
}

export const hasLegs = (sheet, trunk) => isOccupied(sheet, trunk, trunk.bottom, LEGS);
export const hasHeadAbove = (sheet, trunk) => isOccupied(sheet, trunk, trunk.top, HEAD);

/** Whether `patch` is where the head of `trunk` should be. */
export function isHeadOf(patch, trunk, rowPitch) {
  const above = ((trunk.top.row - patch.top) * rowPitch) / sideOf(trunk);
  const gap = ((trunk.top.row - patch.bottom) * rowPitch) / sideOf(trunk);
  return above > 0.3 && gap < 0.5 && -overlapOf(patch, trunk.top) * trunk.patch.speed < 0.5 * sideOf(trunk);
}

/** Whether `part` lies where the head, arms or legs of `torso` can be. */
export function isWithinReach(part, torso, rowPitch) {
  const side = sideOf(torso);
  const below = (((part.top.row + part.bottom.row) / 2 - torso.top.row) * rowPitch) / side;
  const aside = (Math.abs(centreOf(part) - centreOf(torso)) * torso.patch.speed) / side;
  return below > -REACH.above && below < REACH.below && aside < REACH.aside;
}

/** Whether `part` begins right under `torso`, as shorts and trousers do. Under a neck, a vest does not. */
export function hangsFrom(part, torso, rowPitch) {
  const { top, bottom } = torso;
  if (part.top.row < bottom.row - (bottom.row - top.row) / 4) return false;
  const touches = (slice, run) =>
    Math.abs(slice.row - 1 - run.row) <= 1 && overlapOf(run, slice) > 0.3 * lengthOf(slice);
  if (part.slices.slice(0, 2).some((slice) => torso.patch.runs.some((run) => touches(slice, run)))) return true;

  // A race number hides the waist. Shorts are then known by starting beside the vest's hem, or by being squat.
  const gap = ((part.top.row - 1 - torso.patch.bottom) * rowPitch) / sideOf(torso);
  const aside = (Math.abs(centreOf(part) - centreOf(torso)) * torso.patch.speed) / sideOf(torso);
  const isSquat = part.size < SQUAT_SHORTS * part.width ** 2;
  const isAtWaist = (part.top.row - bottom.row) * rowPitch < sideOf(torso) && gap < (isSquat ? 1 : 0);
  return isAtWaist && aside < 0.7;
}

/** Whether two trunks are parts of one body: a vest of two colours, or the arm across it. */
export function isSameBody(part, torso) {
  const sharedRows = Math.min(part.bottom.row, torso.bottom.row) - Math.max(part.top.row, torso.top.row);
  return (
    sharedRows > 0 && Math.abs(centreOf(part) - centreOf(torso)) * torso.patch.speed < SAME_BODY_WIDTHS * torso.width
  );
}
