// Which stretches of a race a picture shows, and in which rows. A stretch is `{ fromMs, toMs }` of unbroken film.
import { clamp } from "../../utils/clamp.js";
import { lengthOf, nearestSpan } from "../timeline/spans.js";

/** Time kept ahead of a torso and behind it, for arms and legs. */
const AHEAD_MS = 200;
const BEHIND_MS = 300;
/** Less empty line than this between two athletes is shown, not folded. */
const LEAST_FOLD_MS = 400;
/** More than this in one stretch would bury it under flags. */
const MOST_MARKS = 30;

/** The stretch around `marks`, which are in order, as far as it was filmed. */
function stretchOf(marks, filmed) {
  const [firstMs, lastMs] = [marks[0].epochMs, marks.at(-1).epochMs];
  const film = nearestSpan(filmed, firstMs);
  return {
    fromMs: clamp(film.fromMs, firstMs - AHEAD_MS, firstMs - 1),
    toMs: clamp(film.toMs, lastMs + 1, lastMs + BEHIND_MS),
    marks,
  };
}

/**
 * A stretch, with its `marks`, for each bunch of finishers. Where one stretch of up to `unfoldedMs` can show them all,
 * nothing is folded. `marks` and `filmed` are in order.
 */
export function stretchesAround(marks, filmed, unfoldedMs) {
  const isShort = lengthOf(stretchOf(marks, filmed)) <= unfoldedMs;
  const reachMs = isShort ? Infinity : AHEAD_MS + BEHIND_MS + LEAST_FOLD_MS;
  const bunches = [];
  for (const mark of marks) {
    const lastMs = bunches.at(-1)?.at(-1).epochMs ?? -Infinity;
    const isNear = bunches.length > 0 && mark.epochMs - lastMs <= reachMs;
    if (isNear && nearestSpan(filmed, lastMs) === nearestSpan(filmed, mark.epochMs)) bunches.at(-1).push(mark);
    else bunches.push([mark]);
  }
  return bunches.map((bunch) => stretchOf(bunch, filmed));
}

/**
 * Cuts a bunch that is too long for a row of `rowMs` where its gaps are widest. Each part keeps its own margins, so every
 * athlete is whole beside their flag.
 */
export function cutBunch({ marks }, filmed, rowMs) {
  const parts = [];
  for (let rest = marks; rest.length > 0;) {
    const fits = (count) => count <= MOST_MARKS && lengthOf(stretchOf(rest.slice(0, count), filmed)) <= rowMs;
    let most = 1;
    while (most < rest.length && fits(most + 1)) most++;
    const gapAfter = (count) => (rest[count]?.epochMs ?? Infinity) - rest[count - 1].epochMs;
    let count = most;
    for (let fewer = most - 1; fewer >= most * 0.6; fewer--) if (gapAfter(fewer) > 1.5 * gapAfter(count)) count = fewer;
    parts.push(stretchOf(rest.slice(0, count), filmed));
    rest = rest.slice(count);
  }
  return parts;
}

/** Cuts a stretch of film into as few equal parts as fit rows of `rowMs`. */
export function cutEvenly({ fromMs, toMs }, rowMs) {
  const count = Math.ceil((toMs - fromMs) / rowMs - 1e-9);
  const edgeAt = (index) => fromMs + ((toMs - fromMs) * index) / count;
  return Array.from({ length: count }, (_, index) => ({ fromMs: edgeAt(index), toMs: edgeAt(index + 1), marks: [] }));
}

/** Puts `stretches` in turn into rows of `rowMs`, in which the fold between two takes `foldMs`. */
export function packRows(stretches, { rowMs, foldMs }) {
  const rows = [];
  let usedMs = Infinity;
  stretches.forEach((stretch, index) => {
    const goesOn = stretch.fromMs <= stretches[index - 1]?.toMs;
    usedMs += foldMs + lengthOf(stretch);
    if (goesOn || usedMs > rowMs) {
      rows.push([]);
      usedMs = lengthOf(stretch);
    }
    rows.at(-1).push(stretch);
  });
  return rows;
}

/** Lets each stretch take in more of its film, until its row is full or it comes near another. */
export function fillRows(rows, filmed, { rowMs, foldMs }) {
  const all = rows.flat();
  const grown = (stretch, spareMs) => {
    const index = all.indexOf(stretch);
    const film = nearestSpan(filmed, stretch.fromMs + lengthOf(stretch) / 2);
    const earliest = Math.max(film.fromMs, (2 * stretch.fromMs + (all[index - 1]?.toMs ?? -Infinity)) / 3);
    const latest = Math.min(film.toMs, (2 * stretch.toMs + (all[index + 1]?.fromMs ?? Infinity)) / 3);
    const [roomAhead, roomBehind] = [stretch.fromMs - earliest, latest - stretch.toMs].map((ms) => Math.max(ms, 0));
    const aheadMs = clamp(spareMs / 2, spareMs - roomBehind, roomAhead);
    return {
      ...stretch,
      fromMs: stretch.fromMs - aheadMs,
      toMs: stretch.toMs + Math.min(spareMs - aheadMs, roomBehind),
    };
  };
  return rows.map((row) => {
    const spareMs = row.reduce((left, stretch) => left - lengthOf(stretch) - foldMs, rowMs + foldMs);
    return row.map((stretch) => grown(stretch, Math.max(spareMs, 0) / row.length));
  });
}
