// Matches the foreground cells of two frames. A row is `{ from, to }`, the cells of the earlier and the later frame,
// and a shift is in grid columns, positive to the right.

/** Cells whose colours are this far apart are different things. */
export const UNLIKE = 56;
/** A crowded row is sampled, so that it costs no more than this many comparisons. */
const MOST_COMPARISONS = 500;
/** A perfect match is worth 1 to each of its cells, and one of unlike colours this much: the outline still fits. */
export const OUTLINE_WORTH = 0.3;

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

function addVotes(votes, { from, to }, columns, phase) {
  const count = to.length;
  const step = Math.ceil((from.length * count) / MOST_COMPARISONS);
  const least = 2 * step * OUTLINE_WORTH;
  const worth = (2 * step * (1 - OUTLINE_WORTH)) / UNLIKE;
  for (let index = phase % step; index < from.length; index += step) {
    const cell = from[index];
    const zero = columns - (cell >> 24);
    const y = (cell >> 16) & 255;
    const u = (cell >> 8) & 255;
    const v = cell & 255;
    for (let at = 0; at < count; at++) {
      const other = to[at];
      const dy = ((other >> 16) & 255) - y;
      const du = ((other >> 8) & 255) - u;
      const dv = (other & 255) - v;
      const likeness = UNLIKE - (dy < 0 ? -dy : dy) - (du < 0 ? -du : du) - (dv < 0 ? -dv : dv);
      votes[zero + (other >> 24)] += likeness > 0 ? least + likeness * worth : least;
    }
  }
}

/**
 * Tries every shift on one strip's rows. At index `columns + shift`, `votes` counts the cells that find their like,
 * and `unseen` those that leave the band; `cells` counts them all.
 */
export function tally(rows, columns) {
  const votes = new Array(2 * columns + 1).fill(0);
  const unseen = new Array(2 * columns + 1).fill(0);
  let cells = 0;
  rows.forEach((row, phase) => {
    const { from, to } = row;
    cells += from.length + to.length;
    if (from.length > 0 && to.length > 0) addVotes(votes, row, columns, phase);
    for (let index = 0; index < from.length; index++) {
      const column = from[index] >> 24;
      unseen[2 * columns - column]++;
      unseen[columns - column - 1]++;
    }
    for (let index = 0; index < to.length; index++) {
      const column = to[index] >> 24;
      unseen[columns + column + 1]++;
      unseen[column]++;
    }
  });
  for (let shift = 2; shift <= columns; shift++) {
    unseen[columns + shift] += unseen[columns + shift - 1];
    unseen[columns - shift] += unseen[columns - shift + 1];
  }
  return { votes, unseen, cells };
}
