import {
  formatGap,
  formatHandTime,
  formatInstant,
  formatThousandths,
  hundredthsUp,
  isHandStart,
  raceTimeOf,
} from "./format.js";

/**
 * A race's marks in finish order, each with:
 * - `raceTimeMs`: null where the race has no start
 * - `place`: 1, 2, 2, 4; null for a mark before the start or set not to count
 * - `timeText`, `gapText` (empty for a winner or without a place) and `handText` (empty unless started by hand)
 */
export function rankMarks(marks, race) {
  const { startEpochMs } = race;
  const timed = marks
    .map((mark) => ({ mark, ms: raceTimeOf(mark.epochMs, startEpochMs ?? 0) }))
    .sort((a, b) => a.ms - b.ms);
  const placed = timed.filter(({ mark, ms }) => mark.counts && ms >= 0);
  const winnerMs = placed[0]?.ms;
  const places = new Map();
  placed.forEach(({ ms }, index) => places.has(ms) || places.set(ms, index + 1));

  return timed.map(({ mark, ms }, index) => {
    const sharesHundredth = (other) => other?.ms >= 0 && hundredthsUp(other.ms) === hundredthsUp(ms);
    const isClose = ms >= 0 && (sharesHundredth(timed[index - 1]) || sharesHundredth(timed[index + 1]));
    const place = mark.counts && ms >= 0 ? places.get(ms) : null;
    const gapText = isClose
      ? formatGap(ms - winnerMs, 3)
      : formatGap((hundredthsUp(ms) - hundredthsUp(winnerMs)) * 10, 2);
    return {
      ...mark,
      raceTimeMs: startEpochMs === null ? null : ms,
      place,
      timeText: formatInstant(mark.epochMs, startEpochMs) + (isClose ? ` ${formatThousandths(ms)}` : ""),
      gapText: place > 1 ? gapText : "",
      handText: startEpochMs !== null && ms >= 0 && isHandStart(race) ? formatHandTime(ms) : "",
    };
  });
}
