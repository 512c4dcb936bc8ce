// A patch is a part of the fine scan that stands out in one colour: a vest, a leg, a face. It has its `runs`, mean
// `shade`, `area` in lines times rows, `speed` in px per ms, and bounds: rows `top` to `bottom`, lines `from` to `to`.
import { weightedMedian } from "../fine/median.js";
import { lengthOf, overlapOf, runsIn } from "./runs.js";
import { blendInto, isAlike } from "./shades.js";
import { NO_SPEED } from "../fine/sheet.js";

const LEAST_OVERLAP = 0.3;
const LEAST_ROWS = 2;
/** An arm or a number may cut a vest into parts this far apart, in roots of the larger one's area. */
const BRIDGED_GAP = 0.5;

function absorb(patch, other) {
  patch.area += other.area;
  blendInto(patch.shade, other.shade, other.area / patch.area);
  patch.runs.push(...other.runs);
  patch.top = Math.min(patch.top, other.top);
  patch.bottom = Math.max(patch.bottom, other.bottom);
  patch.from = Math.min(patch.from, other.from);
  patch.to = Math.max(patch.to, other.to);
}

/** Adds a run to the patch that it continues best from the row above, or starts one. Returns that patch. */
function place(run, above, patches) {
  const { row, from, to } = run;
  const alone = { runs: [run], shade: { ...run.shade }, area: to - from, top: row, bottom: row, from, to };
  let best = null;
  let most = 0;
  for (const other of above) {
    if (other.run.to <= from || other.run.from >= to) continue;
    const overlap = overlapOf(run, other.run);
    const isBetter = overlap > most && overlap >= LEAST_OVERLAP * Math.min(lengthOf(run), lengthOf(other.run));
    if (isBetter && isAlike(run.shade, other.patch.shade)) [best, most] = [other.patch, overlap];
  }
  if (best) absorb(best, alone);
  else patches.push(alone);
  return best ?? alone;
}

/** The speed of a patch's runs in px per ms, or 0 unless it was measured and they mostly agree. */
function speedOf({ runs, area }) {
  const measured = runs.filter((run) => run.speed !== NO_SPEED);
  const speed = weightedMedian(measured.map((run) => ({ value: run.speed, weight: lengthOf(run) }))) ?? 0;
  const agreeing = measured.filter((run) => run.speed / speed > 0.5 && run.speed / speed < 2);
  return agreeing.reduce((sum, run) => sum + lengthOf(run), 0) > 0.4 * area ? Math.abs(speed) / 1000 : 0;
}

function isPartOf(part, patch, rowPitch) {
  const gap = BRIDGED_GAP * Math.sqrt(patch.area * patch.speed * rowPitch);
  const isNear = (a, b) => -overlapOf(a, b) * patch.speed < gap;
  if (!isNear(part, patch) || (Math.max(part.top - patch.bottom, patch.top - part.bottom) - 1) * rowPitch > gap)
    return false;
  if (!isAlike(part.shade, patch.shade)) return false;
  const touches = (a, b) => (a.row === b.row ? a.outline === b.outline && isNear(a, b) : overlapOf(a, b) > 0);
  return part.runs.some((a) =>
    patch.runs.some((b) => (Math.abs(a.row - b.row) - 1) * rowPitch <= gap && touches(a, b)),
  );
}

/** Finds the patches that move, the largest first. */
export function* findPatches(sheet) {
  const pieces = [];
  let above = [];
  for (let row = 0; row < sheet.rows; row++) {
    above = runsIn(sheet, row).map((run) => ({ run, patch: place(run, above, pieces) }));
    yield;
  }
  const patches = [];
  for (const piece of pieces.filter(({ runs }) => runs.length >= LEAST_ROWS).sort((a, b) => b.area - a.area)) {
    const whole = patches.find((patch) => isPartOf(piece, patch, sheet.rowPitch));
    if (whole) absorb(whole, piece);
    else if ((piece.speed = speedOf(piece)) > 0) patches.push(piece);
    yield;
  }
  return patches;
}
