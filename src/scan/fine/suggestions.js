import { findPatches } from "./patches.js";
import { trunksIn } from "./trunks.js";

/** In picture heights: the side of the smallest torso worth timing. */
const LEAST_SIDE = 0.016;
/** In its own widths a second: anything slower is swaying, not finishing. */
const LEAST_PACE = 1.5;
/** A head, a limb or a pair of shorts is less than this part of the size of its torso. */
const LIMB_SIZE = 0.5;

const middleOf = (run) => (run.from + run.to) / 2;
const sideOf = (trunk) => Math.sqrt(trunk.size);

/** Whether `part` lies where the head, arms or legs of `torso` can be. */
function isWithinReach(part, torso, rowPitch) {
  const side = sideOf(torso);
  const below = ((part.top.row + part.bottom.row) / 2 - torso.top.row) * rowPitch;
  const aside = Math.abs(middleOf(part.top) - middleOf(torso.bottom)) * torso.speed;
  return below > -2 * side && below < 6.5 * side && aside < 3.5 * side;
}

/** Whether `part` begins right under `torso`, as shorts or trousers do. */
function hangsFrom(part, torso, rowPitch) {
  const waist = torso.chain[torso.chain.length - 1];
  const [start] = part.chain;
  const gap = (start.row - waist.row - 1) * rowPitch;
  const aside = Math.abs(middleOf(part.top) - middleOf(torso.bottom)) * torso.speed;
  const isUnder = part.top.row > torso.bottom.row && gap < 0.3 * sideOf(torso);
  return isUnder && aside < torso.width && torso.size > LIMB_SIZE * part.size;
}

/** Proposes `{ epochMs, y }` for the front of each likely torso, earliest first. `y` is a fraction of the height. */
export function* suggestTorsos(sheet) {
  const { rowPitch, startMs } = sheet;
  const { height } = sheet.raster;
  const trunks = [];
  for (const patch of yield* findPatches(sheet)) {
    for (const trunk of trunksIn(patch, rowPitch)) {
      if (sideOf(trunk) >= LEAST_SIDE * height && trunk.speed * 1000 >= LEAST_PACE * trunk.width) trunks.push(trunk);
    }
    yield;
  }
  trunks.sort((a, b) => b.size - a.size);

  const torsos = [];
  for (const trunk of trunks) {
    const isLimb = torsos.some((torso) => trunk.size < LIMB_SIZE * torso.size && isWithinReach(trunk, torso, rowPitch));
    if (!isLimb && !trunks.some((other) => hangsFrom(trunk, other, rowPitch))) torsos.push(trunk);
    yield;
  }
  return torsos
    .filter(({ front }) => front.from > 0)
    .map(({ front }) => ({ epochMs: startMs + front.from, y: ((front.row + 0.5) * rowPitch) / height }))
    .sort((a, b) => a.epochMs - b.epochMs);
}
