import { hangsFrom, hasLegs, hasSharpEdge, isHeadOf, isSameBody, isWithinReach, sideOf } from "./anatomy.js";
import { frontOfChest } from "./chest.js";
import { findPatches } from "./patches.js";
import { isAlike, isSkin } from "./shades.js";
import { trunkIn } from "./trunks.js";

/** In picture heights: the side of the smallest torso worth timing. */
const LEAST_SIDE = 0.016;
/** In its own widths a second: anything slower is swaying, not finishing. */
const LEAST_PACE = 1.5;
/** Bare skin is more often a limb than a torso, so its size counts for less. */
const SKIN_WEIGHT = 0.35;
/** Beside a torso and below it, what weighs less than this part of it belongs to the same athlete. */
const UPPER_LIMB = 0.4;
const LOWER_LIMB = 0.7;
/** A top weighs at least this part of the trousers under it, and a head less than this part of its vest. */
const LEAST_TOP = 0.35;

/** Light and shade leave the ground its hue, and change its brightness by less than a dark or a white vest does. */
const GROUND_BRIGHTNESS_WEIGHT = 80;

function* findTrunks(sheet, grounds) {
  const { rowPitch } = sheet;
  const patches = yield* findPatches(sheet);
  const isLikeGround = (run) => grounds[run.row].some((ground) => isAlike(run.shade, ground, GROUND_BRIGHTNESS_WEIGHT));
  for (const patch of patches) {
    patch.mayBeLight = patch.runs.filter(isLikeGround).length > patch.runs.length / 2;
    yield;
  }
  const trunks = [];
  for (const patch of patches) {
    yield;
    const trunk = trunkIn(patch, rowPitch);
    if (!trunk || sideOf(trunk) < LEAST_SIDE * sheet.raster.height) continue;
    if (patch.speed * 1000 < LEAST_PACE * trunk.width || !hasSharpEdge(sheet, trunk) || !hasLegs(sheet, trunk))
      continue;
    const isHead = (other) => !other.mayBeLight && other.area > patch.area / 20 && isHeadOf(other, trunk, rowPitch);
    if (patch.mayBeLight && !patches.some(isHead)) continue;
    trunks.push({ ...trunk, weight: trunk.size * (isSkin(patch.shade) ? SKIN_WEIGHT : 1) });
  }
  return trunks.sort((a, b) => b.weight - a.weight);
}

function belongsTo(part, torso, rowPitch) {
  const share = part.top.row + part.bottom.row > 2 * torso.bottom.row ? LOWER_LIMB : UPPER_LIMB;
  const isLimb = part.weight < share * torso.weight && isWithinReach(part, torso, rowPitch);
  return isLimb || isSameBody(part, torso);
}

/** Proposes `{ epochMs, y }` for the front of each likely torso, earliest first. `y` is a fraction of the height. */
export function* suggestTorsos(sheet, grounds) {
  const { rowPitch, startMs } = sheet;
  const trunks = yield* findTrunks(sheet, grounds);
  const torsos = [];
  for (const trunk of trunks) {
    const isTrousers = trunks.some(
      (other) => other.weight > LEAST_TOP * trunk.weight && hangsFrom(trunk, other, rowPitch),
    );
    if (!isTrousers && !torsos.some((torso) => belongsTo(trunk, torso, rowPitch))) torsos.push(trunk);
    yield;
  }
  // One who is on the line when the window opens crossed it at some unknown time before.
  return torsos
    .map((torso) => frontOfChest(sheet, torso))
    .filter(({ line }) => line > 0)
    .map(({ row, line }) => ({ epochMs: startMs + line, y: ((row + 0.5) * rowPitch) / sheet.raster.height }))
    .sort((a, b) => a.epochMs - b.epochMs);
}
