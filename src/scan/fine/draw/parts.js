// Gives each part of a body near the line its own speed. A strip's layers time the torsos, but in the same strip a
// planted foot stands still and a swinging one goes at twice their pace. So each run of an outline tries the layers,
// standing still, and each run of the other frame, and the choice is made along the limb, at a price for each change.
import { STRIP_ROWS } from "../grid.js";
import { cutBetweenLayers, fitOf } from "./fit.js";

/** Shifts closer than this many cells cannot be told apart in one row. */
const SAME_SHIFT = 1.4;
/** A layer is measured over many rows, so it gets this much more for each cell. */
const LAYER_BONUS = 0.15;
/** A run that one shift fits this well for each cell looks for no other. */
const GOOD_FIT = 0.85;
/**
 * A run that fits worse than this in its own row is sought these many rows lower, at this price for each row and cell.
 */
const POOR_FIT = 0.5;
const FALLS = [1, -1, 2, -2, 4, -4];
const FALL_PRICE = 0.04;
/** For each cell that joins two rows, the price of each cell by which their shifts differ, and the most it comes to. */
const STEP_PRICE = 0.15;
const JUMP_PRICE = 1.2;

/** By how many cells two parts of neighbouring rows hold on to each other. Corners count. */
const jointOf = (a, b) => (a.to < b.to ? a.to : b.to) - (a.from > b.from ? a.from : b.from) + 2;

/** The one of `others` that a part touches most, or null. */
function touchedBy(part, others) {
  let touched = null;
  for (let index = 0, most = 0; others && index < others.length; index++) {
    const joint = jointOf(part, others[index]);
    if (joint <= most) continue;
    most = joint;
    touched = others[index];
  }
  return touched;
}

/** Adds a shift for a part to choose, with a `total` of its fit and the best that goes with it in the limb above. */
function offer(frames, offset, part, shift, fall, bonus = 0) {
  const { choices, above } = part;
  for (let index = 0; bonus === 0 && index < choices.length; index++) {
    const step = choices[index].shift - shift;
    if (step < SAME_SHIFT && -step < SAME_SHIFT && choices[index].fall === fall) return;
  }
  let fromAbove = 0;
  if (above) {
    const joint = jointOf(part, above);
    const theirs = above.choices;
    fromAbove = -JUMP_PRICE * joint;
    for (let index = 0; index < theirs.length; index++) {
      const step = theirs[index].shift - shift;
      const drop = theirs[index].fall - fall;
      const total =
        theirs[index].total -
        above.best.total -
        STEP_PRICE * joint * ((step < 0 ? -step : step) + (drop < 0 ? -drop : drop));
      if (total > fromAbove) fromAbove = total;
    }
  }
  const fit =
    fitOf(frames, offset, part.from, part.to, shift, fall) +
    bonus -
    FALL_PRICE * (fall < 0 ? -fall : fall) * (part.to - part.from);
  const choice = { shift, fall, fit, total: fit + fromAbove };
  choices.push(choice);
  if (!part.best || choice.total > part.best.total) part.best = choice;
}

/** Offers the shifts that lay either end of a part on the same end of a run of the other frame. */
function offerRuns(frames, row, part, fall, { least, most }) {
  const runs = frames.otherRuns[row + fall];
  for (let index = 0; runs && index < 2 * runs.length; index++) {
    const shift = index % 2 === 0 ? runs[index >> 1].from - part.from : runs[index >> 1].to - part.to;
    if (shift >= least && shift <= most) offer(frames, row * frames.columns, part, shift, fall);
  }
}

function listChoices(frames, row, part, layers, reach) {
  const { from, to, above } = part;
  const offset = row * frames.columns;
  for (let index = 0; index < layers.length; index++)
    offer(frames, offset, part, layers[index], 0, LAYER_BONUS * (to - from));
  if (above) offer(frames, offset, part, above.best.shift, above.best.fall);
  if (part.best && part.best.fit >= GOOD_FIT * (to - from)) return;
  offer(frames, offset, part, 0, 0);
  offerRuns(frames, row, part, 0, reach);
  for (let index = 0; index < FALLS.length && part.best.fit < POOR_FIT * (to - from); index++) {
    if (Math.abs(FALLS[index]) <= reach.fall) offerRuns(frames, row, part, FALLS[index], reach);
  }
}

/** Makes a part's choice, once that of the part below it is settled. */
function choose(part) {
  const { choices, below } = part;
  if (!below || choices.length === 1) return part.best;
  const joint = jointOf(part, below);
  let chosen;
  for (let index = 0, highest = -Infinity; index < choices.length; index++) {
    const { shift, fall, total } = choices[index];
    const worth =
      total - joint * Math.min(STEP_PRICE * (Math.abs(shift - below.shift) + Math.abs(fall - below.fall)), JUMP_PRICE);
    if (worth <= highest) continue;
    highest = worth;
    chosen = choices[index];
  }
  return chosen;
}

/**
 * For each grid row of the outline `own`, its parts `{ from, to, shift, fall, above, below }` within the columns
 * `reach.from` to `reach.to`. `shift` cells and `fall` rows take a part to the outline `other`, within `reach.least`,
 * `.most` and `.fall`; `shifts[strip]` lists those of the layers. `above` and `below` are the parts that it touches
 * most.
 */
export function* findParts({ rows, columns }, own, other, shifts, reach) {
  const frames = { own: own.cells, other: other.cells, otherRuns: other.runs, columns };
  const parts = new Array(rows);
  for (let row = 0; row < rows; row++) {
    const runs = own.runs[row];
    if (!runs) continue;
    const layers = shifts[(row / STRIP_ROWS) | 0] ?? [];
    for (let index = 0; index < runs.length; index++) {
      const run = runs[index];
      if (run.to <= reach.from || run.from > reach.to) continue;
      const pieces = layers.length > 1 ? cutBetweenLayers(frames, row * columns, run, layers) : [run];
      for (let at = 0; at < pieces.length; at++) {
        const { from, to } = pieces[at];
        const above = touchedBy(pieces[at], parts[row - 1]);
        const part = { from, to, shift: 0, fall: 0, above, below: null, choices: [], best: null };
        listChoices(frames, row, part, layers, reach);
        (parts[row] ??= []).push(part);
      }
    }
    if (row % 32 === 0) yield;
  }
  for (let row = rows - 1; row >= 0; row--) {
    for (let index = 0, list = parts[row]; list && index < list.length; index++) {
      list[index].below = touchedBy(list[index], parts[row + 1]);
      const { shift, fall } = choose(list[index]);
      list[index].shift = shift;
      list[index].fall = fall;
    }
  }
  return parts;
}
