// Chooses each strip's shift. A body moves as one while lanes differ, so the choice is made for all strips together,
// at a price for each change from one strip to the next (semi-global matching, in one dimension).
import { UNSEEN_WORTH } from "./match.js";

/** In matched cells: the price of each column by which neighbouring strips differ, and the most that it comes to. */
const STEP_PRICE = 2;
const JUMP_PRICE = 40;
/** Strips farther apart than this do not sway each other, and a match is judged over this many on either side. */
const NEARBY_STRIPS = 3;

/** What a strip's totals tell the next: for each shift, how far it falls short of the best way to arrive at it. */
function passOn(scores, received) {
  const count = scores.length;
  const passed = new Float32Array(count);
  const price = STEP_PRICE;
  let best = -Infinity;
  let carried = -Infinity;
  for (let at = 0; at < count; at++) {
    const total = received ? scores[at] + received[at] : scores[at];
    carried -= price;
    if (total > carried) {
      carried = total;
      if (total > best) best = total;
    }
    passed[at] = carried;
  }
  carried = best - JUMP_PRICE;
  for (let at = count - 1, floor = carried; at >= 0; at--) {
    const total = passed[at];
    if (carried > floor) carried -= price;
    if (total > carried) carried = total;
    passed[at] = carried - best;
  }
  return passed;
}

const areNear = (a, b) => Math.abs(a.strip - b.strip) <= NEARBY_STRIPS;

function bestOf({ scores, fromAbove, fromBelow }, reach) {
  let best = reach;
  let highest = -Infinity;
  for (let at = 0, count = scores.length; at < count; at++) {
    const total = scores[at] + (fromAbove ? fromAbove[at] : 0) + (fromBelow ? fromBelow[at] : 0);
    if (total < highest || (total === highest && at > reach)) continue;
    highest = total;
    best = at;
  }
  return best;
}

/** Judges a strip's choice together with the neighbours that made much the same one. */
function describe(entry, neighbours, reach) {
  const { best } = entry;
  let left = 0;
  let middle = 0;
  let right = 0;
  let support = 0;
  let seen = 0;
  let strips = 0;
  for (let index = 0; index < neighbours.length; index++) {
    const other = neighbours[index];
    if (!areNear(entry, other) || Math.abs(other.best - best) > 2) continue;
    const { votes, scores, cells } = other.tally;
    const own = other.best;
    if (votes[own] > 0) strips++;
    support += votes[own];
    seen += cells - (scores[own] - votes[own]) / UNSEEN_WORTH;
    left += scores[best - 1] ?? 0;
    middle += scores[best];
    right += scores[best + 1] ?? 0;
  }
  // Overlap falls off in a straight line on either side of the true shift, which places it between two columns.
  const drop = Math.max(middle, left, right) - Math.min(left, right);
  const fraction = drop > 0 ? (right - left) / (2 * drop) : 0;
  return {
    shift: best - reach + fraction,
    matched: entry.tally.votes[best],
    strips,
    support,
    share: support / (seen || 1),
  };
}

/**
 * For each strip with a tally: its `shift`, of at most `reach` columns, and the number of its cells `matched` by that.
 * `support` counts those of the `strips` nearby that agree, and `share` is their part of the cells that stay in the
 * band.
 */
export function* chooseShifts(tallies, reach) {
  const entries = [];
  for (let strip = 0; strip < tallies.length; strip++) {
    if (!tallies[strip]) continue;
    const above = entries[entries.length - 1];
    const entry = { strip, tally: tallies[strip], scores: tallies[strip].scores };
    entry.fromAbove = above && areNear(above, entry) && passOn(above.scores, above.fromAbove);
    if (entries.push(entry) % 32 === 0) yield;
  }
  yield;
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    const below = entries[index + 1];
    entry.fromBelow = below && areNear(below, entry) && passOn(below.scores, below.fromBelow);
    entry.best = bestOf(entry, reach);
  }
  const matches = [];
  entries.forEach((entry, index) => {
    const neighbours = entries.slice(Math.max(index - NEARBY_STRIPS, 0), index + NEARBY_STRIPS + 1);
    matches[entry.strip] = describe(entry, neighbours, reach);
  });
  return matches;
}
