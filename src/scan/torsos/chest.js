import { hasHeadAbove } from "./anatomy.js";
import { distanceBetween, toShade } from "./shades.js";

/** An arm is thinner than this part of a torso's height. */
const ARM_SHARE = 0.22;
/** How far the curve of the chest may stand out from the rows around it, in torso widths. */
const CHEST_BULGE = 0.2;
/** The hips are left out: a thigh in the same colour is often ahead of the chest. */
const CHEST_SHARE = 0.7;
/** A trunk with nothing above it includes its head, as on a bare chest, down to this part of its height. */
const HEAD_SHARE = 0.35;
/** An edge fades in over as many pixels as this. */
const BLEND_PX = 3;

/** The slice that reaches the line first, leaving out whatever sticks out as thinly as an arm. */
function foremost(slices, thickness, widthMs) {
  let solidFrom = Infinity;
  for (let first = 0; first + thickness <= slices.length; first++) {
    solidFrom = Math.min(solidFrom, Math.max(...slices.slice(first, first + thickness).map(({ from }) => from)));
  }
  const onTorso = slices.filter(({ from }) => from >= solidFrom - CHEST_BULGE * widthMs);
  return onTorso.reduce((front, slice) => (slice.from < front.from ? slice : front));
}

/** The line at which a slice's edge is halfway from what was before it. A slow athlete's edge lasts many lines. */
function middleOfEdge({ colourAt }, { row, from }, { shade, speed }) {
  const earliest = Math.max(from - Math.ceil(BLEND_PX / speed), 0);
  const before = toShade(colourAt(row, earliest));
  const isInside = (seen) => distanceBetween(seen, shade) < distanceBetween(seen, before);
  let line = from;
  while (line > earliest && isInside(toShade(colourAt(row, line - 1)))) line--;
  return line;
}

/** The `{ row, line }` at which a torso first reaches the line. */
export function frontOfChest(sheet, trunk) {
  const { slices, width, patch } = trunk;
  const [from, to] = hasHeadAbove(sheet, trunk) ? [0, CHEST_SHARE] : [HEAD_SHARE, 1];
  const chest = slices.slice(Math.floor(from * slices.length), Math.ceil(to * slices.length));
  const front = foremost(chest, Math.max(2, Math.round(ARM_SHARE * slices.length)), width / patch.speed);
  return { row: front.row, line: middleOfEdge(sheet, front, patch) };
}
