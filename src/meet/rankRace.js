import {
  formatGap,
  formatHandTime,
  formatInstant,
  formatThousandths,
  hundredthsUp,
  isHandStart,
  raceTimeOf,
} from "../timing/format.js";
import { labelOf } from "./entries.js";
import { isTooClose } from "./precision.js";

const NO_PLACE = "–";
const NO_ENTRY = { lane: null, bib: "", name: "", club: "", status: null };
const NO_RESULT = { place: null, placeText: NO_PLACE, gapText: "", handText: "", tooClose: null, isUnsure: false };

function athleteOf(entry, typedLabel = "") {
  const { lane, bib, name, club, status } = entry ?? NO_ENTRY;
  return { entryId: entry?.id ?? null, lane, bib, name, club, status, label: entry ? labelOf(entry) : typedLabel };
}

/** Gives each of the time-ordered `marks` its role. An athlete's last mark is the finish, and holds the splits. */
function findLaps(marks) {
  const lastOf = new Map();
  for (const mark of marks) {
    if (!mark.counts || mark.ms < 0) {
      Object.assign(mark, { role: "uncounted", note: mark.counts ? "" : "not counted" });
      continue;
    }
    const lap = lastOf.get(mark.entryId);
    if (lap) {
      mark.splits = [...lap.splits, lap];
      Object.assign(lap, { role: "split", splits: [], placeText: `Lap ${mark.splits.length}` });
    }
    if (mark.entryId !== null) lastOf.set(mark.entryId, mark);
  }
}

function showThousandths(finishers) {
  finishers.forEach((row, index) => {
    const sharesHundredth = (other) => other !== undefined && hundredthsUp(other.ms) === hundredthsUp(row.ms);
    const isClose = sharesHundredth(finishers[index - 1]) || sharesHundredth(finishers[index + 1]);
    const winnerMs = finishers[0].ms;
    if (isClose) row.timeText += ` ${formatThousandths(row.ms)}`;
    if (row.place === 1) return;
    row.gapText = isClose
      ? formatGap(row.ms - winnerMs, 3)
      : formatGap((hundredthsUp(row.ms) - hundredthsUp(winnerMs)) * 10, 2);
  });
}

function givePlaces(finishers) {
  finishers.forEach((row, index) => {
    const ahead = finishers[index - 1];
    const verdict = ahead && row.call?.aheadId === ahead.id ? row.call.verdict : null;
    const isClose = ahead !== undefined && isTooClose(ahead, row);
    row.place = ahead?.ms === row.ms || (isClose && verdict === "tie") ? ahead.place : index + 1;
    row.placeText = String(row.place);
    if (!isClose || verdict) return;
    row.tooClose = { aheadId: ahead.id, gapMs: row.ms - ahead.ms };
    for (const unsure of [ahead, row]) {
      Object.assign(unsure, { isUnsure: true, placeText: `${unsure.place}?`, note: "too close to call" });
    }
  });
}

/**
 * A race's result, for the screen, the picture, the text and the files alike:
 * - `marks`: every mark in time order, to draw
 * - `rows`: the table. Finishers by place, then athletes with a status, then marks that don't count
 * - `waiting`: the listed entries that have neither a mark nor a status
 *
 * Each mark and row has its mark's fields (an athlete with no mark has only an `id`), and:
 * - `role`: "finish", "split", "uncounted" (set not to count, or before the start) or "absent" (no mark)
 * - `label`, and its entry's `lane`, `bib`, `name`, `club` and `status`
 * - `place`: 1, 2, 2, 4, or null; `placeText`: "2", "2?", "DQ", "Lap 1" or "–"
 * - `raceTimeMs`, null without a start; `timeText`; `gapText`; `handText`, empty unless started by hand
 * - `splits`: the athlete's earlier marks
 * - `tooClose`: `{ aheadId, gapMs }` while the judge has yet to call the gap to the finisher ahead; both are `isUnsure`
 * - `note`: a few words of warning, or empty
 *
 * A row with a status shows no time, though its mark keeps one.
 */
export function rankRace(race) {
  const { startEpochMs, entries } = race;
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const isHand = startEpochMs !== null && isHandStart(race);

  const marks = race.marks
    .map((mark) => {
      const ms = raceTimeOf(mark.epochMs, startEpochMs ?? 0);
      return {
        ...mark,
        ...athleteOf(entryById.get(mark.entryId), mark.label),
        ...NO_RESULT,
        role: "finish",
        ms,
        raceTimeMs: startEpochMs === null ? null : ms,
        timeText: formatInstant(mark.epochMs, startEpochMs),
        handText: isHand && ms >= 0 ? formatHandTime(ms) : "",
        splits: [],
        note: "",
      };
    })
    .sort((a, b) => a.ms - b.ms);
  findLaps(marks);

  const finishes = marks.filter(({ role }) => role === "finish");
  const finishers = finishes.filter(({ status }) => status === null);
  givePlaces(finishers);
  showThousandths(finishers);
  for (const mark of finishes) mark.placeText = mark.status ?? mark.placeText;
  for (const mark of marks) if (mark.needsRereading) mark.note = "read again: the line was moved";

  const finishOf = new Map(finishes.map((mark) => [mark.entryId, mark]));
  const withStatus = entries
    .filter(({ status }) => status !== null)
    .map((entry) => ({
      ...(finishOf.get(entry.id) ?? { id: entry.id, ...athleteOf(entry), role: "absent", splits: [], note: "" }),
      ...NO_RESULT,
      placeText: entry.status,
      raceTimeMs: null,
      timeText: "",
    }));
  return {
    marks,
    rows: [...finishers, ...withStatus, ...marks.filter(({ role }) => role === "uncounted")],
    waiting: entries.filter(({ id, status, isTyped }) => status === null && !isTyped && !finishOf.has(id)),
  };
}
