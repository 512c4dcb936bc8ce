// Matches the foreground cells of two frames. A row is `{ from, to }`, the cells of the earlier and the later frame,
// and a shift is in grid columns, positive to the right.

/** Cells whose colours are this far apart are different things. */
export const UNLIKE = 56;
/** A crowded row is sampled, so that it costs no more than this many comparisons. */
const MOST_COMPARISONS = 200;
/** A perfect match is worth 1 to each of its cells, and one of unlike colours this much: the outline still fits. */
export const OUTLINE_WORTH = 0.3;
/** A cell that a shift takes out of the band is neither matched nor refuted. */
export const UNSEEN_WORTH = 0.4;

/** How far apart two cells' colours are. */
export function difference(a, b) {
  const dy = ((a >> 16) & 255) - ((b >> 16) & 255);
  const du = ((a >> 8) & 255) - ((b >> 8) & 255);
  const dv = (a & 255) - (b & 255);
  return (dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv);
}

/** The `cells` that have nothing like them among `others`, within `slack` columns of `shift` further on. */
export function unmatched(cells, others, shift, slack) {
  const left = [];
  const count = others.length;
  let first = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    const target = (cell >> 24) + shift;
    while (first < count && others[first] >> 24 < target - slack) first++;
    let at = first;
    while (at < count && others[at] >> 24 <= target + slack && difference(cell, others[at]) > UNLIKE / 2) at++;
    if (at === count || others[at] >> 24 > target + slack) left.push(cell);
  }
  return left;
}

function addVotes(votes, { from, to }, reach, phase) {
  const count = to.length;
  const step = Math.ceil((from.length * count) / MOST_COMPARISONS);
  const least = 2 * step * OUTLINE_WORTH;
  const worth = (2 * step * (1 - OUTLINE_WORTH)) / UNLIKE;
  const unlike = UNLIKE;
  for (let index = phase % step, first = 0; index < from.length; index += step) {
    const cell = from[index];
    const zero = reach - (cell >> 24);
    const y = (cell >> 16) & 255;
    const u = (cell >> 8) & 255;
    const v = cell & 255;
    while (first < count && zero + (to[first] >> 24) < 0) first++;
    for (let at = first; at < count; at++) {
      const other = to[at];
      const vote = zero + (other >> 24);
      if (vote > 2 * reach) break;
      const dy = ((other >> 16) & 255) - y;
      const du = ((other >> 8) & 255) - u;
      const dv = (other & 255) - v;
      const likeness = unlike - (dy < 0 ? -dy : dy) - (du < 0 ? -du : du) - (dv < 0 ? -dv : dv);
      votes[vote] += likeness > 0 ? least + likeness * worth : least;
    }
  }
}

/** Notes for each cell the least shift to the left, and to the right, at which it has no place in the other frame. */
function addExits(exits, cells, sign, columns, reach) {
  for (let index = 0, count = cells.length; index < count; index++) {
    const column = cells[index] >> 24;
    if (column < reach) exits[reach - sign * (column + 1)]++;
    if (columns - column <= reach) exits[reach + sign * (columns - column)]++;
  }
}

/**
 * Tries every shift of up to `reach` on one strip's rows. At index `reach + shift`, `votes` counts the cells that find
 * their like, and `scores` adds what those are worth that leave the band; `cells` counts them all.
 */
export function tally(rows, columns, reach) {
  const votes = new Float32Array(2 * reach + 1);
  const scores = new Float32Array(2 * reach + 1);
  let cells = 0;
  for (let phase = 0; phase < rows.length; phase++) {
    const { from, to } = rows[phase];
    cells += from.length + to.length;
    if (from.length > 0 && to.length > 0) addVotes(votes, rows[phase], reach, phase);
    addExits(scores, from, 1, columns, reach);
    addExits(scores, to, -1, columns, reach);
  }
  const worth = UNSEEN_WORTH;
  scores[reach] = votes[reach];
  for (let left = reach - 1, right = reach + 1, goneLeft = 0, goneRight = 0; left >= 0; left--, right++) {
    scores[left] = votes[left] + worth * (goneLeft += scores[left]);
    scores[right] = votes[right] + worth * (goneRight += scores[right]);
  }
  return { votes, scores, cells };
}
