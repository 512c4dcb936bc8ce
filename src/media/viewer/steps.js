// The judge's way through a race: accept what is sure, check the rest, call what is close, then name.
import { rankRace } from "../../meet/rankRace.js";
import { inFinishOrder, reviewAthletes } from "./athletes.js";

/** In choosing between two doubts, the picture's whole height counts as this much time. */
const HEIGHT_MS = 200;

/**
 * All that Result shows of a race: `ranked` and `review`, from `rankRace` and `reviewAthletes`; the `unmarked` points
 * and all `athletes`, in finish order; and the legend's `items`, which end with the rows that have no place.
 */
export function surveyRace(timeline, race) {
  const ranked = rankRace(race);
  const review = reviewAthletes(timeline, race);
  const unmarked = [...review.sure, ...review.doubts.filter(({ mark }) => !mark)].sort(inFinishOrder);
  const placed = ranked.rows.filter(({ place }) => place !== null);
  const items = [
    ...[...placed, ...unmarked].sort((a, b) => a.epochMs - b.epochMs),
    ...ranked.rows.filter(({ place }) => place === null),
    ...ranked.marks.filter(({ role }) => role === "split"),
  ];
  return { ranked, review, unmarked, items, athletes: [...ranked.marks, ...unmarked].sort(inFinishOrder) };
}

/** The step of calling the gap that `mark` is on either side of; undefined where it has none. */
export function callStep(marks, mark) {
  const behind = mark?.tooClose ? mark : marks.find(({ tooClose }) => tooClose && tooClose.aheadId === mark?.id);
  return behind && { kind: "call", ahead: marks.find(({ id }) => id === behind.tooClose.aheadId), behind };
}

/**
 * The one thing to do now, as `{ kind }` and its subject, passing over the kinds that the judge has `putOff`. Marks to
 * be read again go first, so that none counts twice. Findings may still be read, `isLoading`, or made, `isScanning`.
 */
export function nextStep({ ranked: { marks }, review: { sure, doubts } }, { isLoading, isScanning, putOff }) {
  const toReread = doubts.filter(({ mark }) => mark);
  const unnamed = marks.filter(({ role, label }) => role === "finish" && !label);
  return [
    isLoading && { kind: "scanning" },
    toReread.length > 0 && { kind: "check", doubts: toReread },
    sure.length > 0 && { kind: "accept", count: sure.length, hasDoubts: doubts.length > 0, isScanning },
    doubts.length > 0 && { kind: "check", doubts },
    callStep(
      marks,
      marks.find(({ tooClose }) => tooClose),
    ),
    isScanning && { kind: "scanning" },
    marks.length === 0 && { kind: "read" },
    unnamed.length > 0 && { kind: "unnamed", mark: unnamed[0], count: unnamed.length },
    { kind: "done" },
  ].find((step) => step && !putOff.includes(step.kind));
}

/** The doubt that the cursor is on, if any. */
export function doubtAt(doubts, cursor) {
  const distanceTo = ({ epochMs, y }) => Math.abs(epochMs - cursor.epochMs) + Math.abs(y - cursor.y) * HEIGHT_MS;
  return doubts
    .filter(({ span }) => span.fromMs <= cursor.epochMs && cursor.epochMs <= span.toMs)
    .sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}

/** What Result opens on, as `{ field, first }`: the mark or capture asked for, or else the first open athlete, or the winner. */
export function openingOf({ athletes, unmarked, ranked }, { pieces }, capture, markId) {
  const isOwn = ({ epochMs }) => !capture || (epochMs >= capture.windowStartMs && epochMs <= capture.windowEndMs);
  const middle = { epochMs: capture?.pressEpochMs ?? (pieces[0].fromMs + pieces[0].toMs) / 2, y: 0.5 };
  const placed = ranked.rows.filter(({ place }) => place !== null);
  const first = athletes.find(({ id }) => markId && id === markId) ?? [...unmarked, ...placed, ...athletes].find(isOwn);
  return first ? { field: athletes, first } : { field: [], first: middle };
}
