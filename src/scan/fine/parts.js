// Gives each part of a body near the line its own speed. A strip's layers time the torsos, but in the same strip a
// planted foot stands still and a swinging one goes at twice their pace. So each run of an outline tries the layers,
// standing still, and each run of the other frame, and the choice is made along the limb, at a price for each change.
import { lineColumnOf, STRIP_ROWS } from "./grid.js";
import { difference, OUTLINE_WORTH, UNLIKE } from "./match.js";
import { SURE } from "./outline.js";

/** No limb goes faster than this many times its body, nor backwards faster than this many. */
const FASTEST_LIMB = 2.5;
const FASTEST_BACKWARDS = 0.5;
const SPARE_CELLS = 3;
/** Shifts closer than this many cells cannot be told apart in one row. */
const SAME_SHIFT = 1.4;

/** What a cell is worth, against 1 for finding its like: if it lands on nothing, or leaves the band. */
const MISS_WORTH = -0.4;
const UNSEEN_WORTH = 0.4;
/** A layer is measured over many rows, so it gets this much more for each cell. */
const LAYER_BONUS = 0.15;
/** For each cell that joins two rows, the price of each cell by which their shifts differ, and the most it comes to. */
const STEP_PRICE = 0.15;
const JUMP_PRICE = 1.2;

/** What the cell at `at` is worth if it lands on `target`. */
function worthOf(cell, target) {
  if (target === 0) return MISS_WORTH;
  const likeness = 1 - difference(cell, target) / UNLIKE;
  return likeness > 0 ? OUTLINE_WORTH + (1 - OUTLINE_WORTH) * likeness : OUTLINE_WORTH;
}

function fitOf({ own, other, columns }, offset, from, to, shift) {
  const whole = Math.round(shift);
  let fit = 0;
  for (let column = from; column < to; column++) {
    const cell = own[offset + column];
    const target = column + whole;
    if (cell >= SURE) fit += target < 0 || target >= columns ? UNSEEN_WORTH : worthOf(cell, other[offset + target]);
  }
  return fit;
}

/** Cuts a run in two where its ends clearly go with different layers, as when one athlete passes another. */
function cutBetweenLayers(frames, offset, { from, to }, [first, second]) {
  const leads = [0];
  for (let column = from; column < to; column++) {
    const lead = fitOf(frames, offset, column, column + 1, first) - fitOf(frames, offset, column, column + 1, second);
    leads.push(leads[column - from] + lead);
  }
  const total = leads[to - from];
  const gains = leads.map((lead) => Math.abs(2 * lead - total) - Math.abs(total));
  const best = Math.max(...gains);
  if (best < 2 * SPARE_CELLS) return [{ from, to }];
  const cut = from + gains.indexOf(best);
  return [
    ...cutBetweenLayers(frames, offset, { from, to: cut }, [first, second]),
    ...cutBetweenLayers(frames, offset, { from: cut, to }, [first, second]),
  ];
}

/** Makes the part of `others` that a part touches most its `side`: "above" or "below". */
function link(part, others, side) {
  let most = 0;
  for (let index = 0; others && index < others.length; index++) {
    const other = others[index];
    const joint = (part.to < other.to ? part.to : other.to) - (part.from > other.from ? part.from : other.from) + 2;
    if (joint > most) part[side] = { other, joint: (most = joint) };
  }
}

/** Sets each choice's `field` to its fit, less what it costs the parts that lie beyond the link. */
function passAlong(part, linked, field) {
  const { choices } = part;
  const theirs = linked?.other.choices;
  let highest = -Infinity;
  for (let index = 0; index < choices.length; index++) {
    const choice = choices[index];
    let best = theirs ? -JUMP_PRICE * linked.joint : 0;
    for (let at = 0; theirs && at < theirs.length; at++) {
      const step = theirs[at].shift - choice.shift;
      const total = theirs[at][field] - STEP_PRICE * linked.joint * (step < 0 ? -step : step);
      if (total > best) best = total;
    }
    if ((choice[field] = choice.fit + best) > highest) highest = choice[field];
  }
  for (let index = 0; index < choices.length; index++) choices[index][field] -= highest;
}

function listChoices(frames, part, row, layers, limits) {
  const { from, to, choices } = part;
  function offer(shift, bonus, apart) {
    for (let index = 0; index < choices.length; index++) if (Math.abs(choices[index].shift - shift) < apart) return;
    const fit = fitOf(frames, row * frames.columns, from, to, shift) + bonus;
    choices.push({ shift, fit, down: 0, up: 0 });
  }
  for (const shift of layers) offer(shift, LAYER_BONUS * (to - from), 0);
  const inherited = part.above?.other.choices.find((choice) => choice.down === 0);
  if (inherited) offer(inherited.shift, 0, SAME_SHIFT);
  offer(0, 0, SAME_SHIFT);
  for (const run of frames.otherRuns[row] ?? []) {
    for (const shift of [run.from - from, run.to - to]) {
      if (shift >= limits.least && shift <= limits.most) offer(shift, 0, SAME_SHIFT);
    }
  }
}

/**
 * The parts `{ from, to, shift }` of each grid row of the outline `own` that may reach the line on their way to `other`.
 * `shifts[strip]` lists the layers' shifts that way, in cells.
 */
export function findParts(grid, band, own, other, shifts) {
  const frames = { own: own.cells, other: other.cells, otherRuns: other.runs, columns: grid.columns };
  const all = shifts.flat();
  const [left, right] = [Math.min(0, ...all), Math.max(0, ...all)];
  const spare = all.length > 0 ? SPARE_CELLS : 0;
  const limits = {
    least: Math.min(FASTEST_LIMB * left, -FASTEST_BACKWARDS * right) - spare,
    most: Math.max(FASTEST_LIMB * right, -FASTEST_BACKWARDS * left) + spare,
  };
  const line = lineColumnOf(grid, band);
  const isNear = ({ from, to }) =>
    to + SPARE_CELLS + limits.most / 2 > line && from - SPARE_CELLS + limits.least / 2 <= line;

  const parts = new Array(grid.rows);
  for (let row = 0; row < grid.rows; row++) {
    let runs = own.runs[row]?.filter(isNear);
    if (!runs?.length) continue;
    const layers = shifts[Math.floor(row / STRIP_ROWS)] ?? [];
    if (layers.length > 1) runs = runs.flatMap((run) => cutBetweenLayers(frames, row * grid.columns, run, layers));
    parts[row] = runs.map(({ from, to }) => {
      const part = { from, to, shift: 0, choices: [], above: null, below: null };
      link(part, parts[row - 1], "above");
      listChoices(frames, part, row, layers, limits);
      passAlong(part, part.above, "down");
      return part;
    });
  }
  for (let row = grid.rows - 1; row >= 0; row--) {
    parts[row]?.forEach((part) => {
      link(part, parts[row + 1], "below");
      passAlong(part, part.below, "up");
      const totalOf = ({ down, up, fit }) => down + up - fit;
      part.shift = part.choices.reduce((best, choice) => (totalOf(choice) > totalOf(best) ? choice : best)).shift;
    });
  }
  return parts;
}
