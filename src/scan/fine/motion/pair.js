import { STRIP_ROWS } from "../grid.js";
import { tally, unmatched } from "./match.js";
import { chooseShifts } from "./shifts.js";

/** Over a longer gap between frames, limbs and speeds change too much for a match to mean anything. */
export const LONGEST_PAIR_MS = 135;
/** Nothing that can be timed crosses more than this many frame widths in a second. */
const FASTEST_WIDTHS_PER_S = 6;
/** A match needs this many strips and cells that agree, and this share of the cells in view. */
const LEAST_STRIPS = 2;
const LEAST_SUPPORT = 12;
const LEAST_SHARE = 0.3;
/** A second speed in a strip must be plain to see, or it would only tear the first one's body. */
const LEAST_SECOND_SHARE = 0.5;
/** What covers the line in a row is at least this many cells wide, or it is shimmer, a leaf or a raindrop. */
const LEAST_WIDTH = 3;
/** What is narrower than this is left to the drawing of limbs. */
const BODY_CELLS = 4;

/** A row that changes from edge to edge in one frame is a flash or a sign: nothing moves that fast. */
const isFull = (cells, columns) => cells.length > 0.9 * columns;

/** Whether cells hold an unbroken run of that width with `column` in or beside it. */
function coversColumn(cells, column) {
  for (let index = LEAST_WIDTH - 1; index < cells.length; index++) {
    const last = cells[index] >> 24;
    const first = cells[index - LEAST_WIDTH + 1] >> 24;
    if (last - first < LEAST_WIDTH && first <= column + 1 && last >= column - 1) return true;
  }
  return false;
}

/** The cells of a row `{ from, to }` that the other frame does not have in the same place, for each frame. */
const changedIn = ({ from, to }) => [unmatched(from, to, 0, 0), unmatched(to, from, 0, 0)];

/** Whether something comes onto the line or leaves it in every one of a strip's `rows`. */
export const changesAtLine = (rows, lineColumn) =>
  rows.length === STRIP_ROWS && rows.every((row) => changedIn(row).some((cells) => coversColumn(cells, lineColumn)));

/** A strip's rows `{ from, to }` that hold something in either key, or null if nothing in them differs. */
function changedRows({ rows: count, columns }, strip, earlier, later) {
  let rows = null;
  let isChanged = false;
  for (let row = strip * STRIP_ROWS, end = row + STRIP_ROWS; row < end && row < count; row++) {
    const from = earlier.cells[row];
    const to = later.cells[row];
    if (from.length + to.length === 0) continue;
    const both = { from, to };
    if ((isFull(from, columns) || isFull(to, columns)) && changedIn(both).some((cells) => isFull(cells, columns)))
      continue;
    (rows ??= []).push(both);
    isChanged ||= from.length !== to.length || unmatched(from, to, 0, 0).length > 0;
  }
  return isChanged ? rows : null;
}

/** The best shift of each strip that has rows to match, where it is good enough. */
function* matchStrips(rowsByStrip, columns, reach, leastShare) {
  const tallies = [];
  for (let strip = 0; strip < rowsByStrip.length; strip++) {
    const rows = rowsByStrip[strip];
    tallies.push(rows && tally(rows, columns, reach));
    if (rows && strip % 8 === 0) yield;
  }
  const matches = yield* chooseShifts(tallies, reach);
  return matches.map((match) =>
    match.strips >= LEAST_STRIPS && match.support >= LEAST_SUPPORT && match.share >= leastShare ? match : undefined,
  );
}

function hasBody(cells) {
  for (let index = BODY_CELLS - 1; index < cells.length; index++) {
    if ((cells[index] >> 24) - (cells[index - BODY_CELLS + 1] >> 24) < BODY_CELLS) return true;
  }
  return false;
}

/** What a match leaves unexplained in a strip's rows, if that may be a second athlete. */
function leftOver(rows, { shift }) {
  const whole = Math.round(shift);
  const froms = rows.map(({ from, to }) => unmatched(from, to, whole, 1));
  if (!froms.some(hasBody)) return null;
  const rest = rows.map(({ from, to }, row) => ({ from: froms[row], to: unmatched(to, from, -whole, 1) }));
  return rest.some(({ to }) => hasBody(to)) ? rest : null;
}

/**
 * Measures what moves between two keys. A strip in which nothing changes gets null, and any other
 * `{ rows, layers }`: up to two layers, since athletes overlap, or none where no match is good.
 * A layer is `{ speed, shift, matched }`, with `speed` in px per ms, positive to the right.
 */
export function* measurePair(grid, earlier, later) {
  const { columns, pitch } = grid;
  const elapsedMs = later.band.timestampMs - earlier.band.timestampMs;
  const changes = new Array(grid.strips);
  for (let strip = 0; strip < grid.strips; strip++) changes[strip] = changedRows(grid, strip, earlier, later);
  if (!changes.some(Boolean)) return changes;

  const fastest = (FASTEST_WIDTHS_PER_S * later.band.frameWidth * elapsedMs) / 1000 / pitch;
  const reach = Math.floor(Math.min(fastest + 1, 0.85 * columns));
  const rows = elapsedMs <= LONGEST_PAIR_MS ? changes : [];
  const first = yield* matchStrips(rows, columns, reach, LEAST_SHARE);
  const rests = first.map((match, strip) => match && leftOver(rows[strip], match));
  const second = yield* matchStrips(rests, columns, reach, LEAST_SECOND_SHARE);

  const toLayer = ({ shift, matched }) => ({ speed: (shift * pitch) / elapsedMs, shift, matched });
  return changes.map(
    (own, strip) => own && { rows: own, layers: [first[strip], second[strip]].filter(Boolean).map(toLayer) },
  );
}
