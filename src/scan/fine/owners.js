import { unmatched } from "./match.js";

/** How many of each column's cells, and half of its neighbours', find their like `shift` further on. */
function supportFor(rows, side, otherSide, shift, columns) {
  const support = new Array(columns + 2).fill(0);
  const add = (cells, sign) =>
    cells.forEach((cell) => {
      const at = (cell >> 24) + 1;
      support[at - 1] += sign;
      support[at] += 2 * sign;
      support[at + 1] += sign;
    });
  for (const row of rows) {
    add(row[side], 1);
    add(unmatched(row[side], row[otherSide], Math.round(shift), 1), -1);
  }
  return support.slice(1, -1);
}

function ownersOnSide(first, second) {
  // Inside a plain vest both speeds fit, and drawing it at both stays within the vest.
  const owners = first.map((support, column) =>
    support + second[column] === 0 ? 0 : (support >= second[column] ? 1 : 0) | (second[column] >= support ? 2 : 0),
  );
  // What fits neither is an outline, or is hidden in the other frame: it goes with what is beside it.
  const beside = (column, away) => owners[column - away] || owners[column + away];
  return owners.map((owner, column) => {
    const bits = owner || beside(column, 1) || beside(column, 2) || beside(column, 3) || 1;
    return owner === 0 && bits === 3 ? 1 : bits;
  });
}

/** Shares a strip out between two layers. For the earlier and the later frame: each column's layers, as bits. */
export function ownersOf(rows, layers, columns) {
  return [
    ownersOnSide(...layers.map(({ shift }) => supportFor(rows, "from", "to", shift, columns))),
    ownersOnSide(...layers.map(({ shift }) => supportFor(rows, "to", "from", -shift, columns))),
  ];
}
