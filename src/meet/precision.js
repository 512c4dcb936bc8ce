// How far a race's gaps and times can be trusted.
import { isHandStart } from "../timing/format.js";

/** From here on a start or a sync is the weak part of a time, and is named. */
const WEAK_START_MS = 50;
export const WEAK_SYNC_MS = 20;

// A slit shows an athlete in the first frame after the crossing, so its mark may be late but never early.
const mayBeLateMs = (mark) => mark.errorMs;
const mayBeEarlyMs = (mark) => (mark.readFrom === "slit" ? 0 : mark.errorMs);

/** Whether the mark `behind`, which was read as no earlier than `ahead`, may in truth have been first. */
export function isTooClose(ahead, behind) {
  const gapMs = behind.epochMs - ahead.epochMs;
  const isOneSlit = ahead.readFrom === "slit" && behind.readFrom === "slit" && ahead.captureId === behind.captureId;
  return isOneSlit ? gapMs < 1 : gapMs < mayBeEarlyMs(ahead) + mayBeLateMs(behind);
}

const largest = (values) => values.reduce((most, value) => Math.max(most, value), 0);

/** Rounded up, to thousandths below a hundredth. */
const plusMinus = (ms) => `±${ms <= 9 ? (Math.ceil(ms) / 1000).toFixed(3) : (Math.ceil(ms / 10) / 100).toFixed(2)} s`;

function describeTimes(race, captures, readingMs) {
  const { startEpochMs, startErrorMs } = race;
  const syncErrorMs = race.startSource === "syncServer" ? race.syncErrorMs : 0;
  if (startEpochMs === null) return "no start set";
  if (isHandStart(race)) return "hand times (about ±0.2 s)";
  const delays = captures.map(({ clockErrorMs }) => clockErrorMs);
  const isUnknown = [startErrorMs, syncErrorMs, ...delays].includes(null);
  const causes = [
    (startErrorMs === null || startErrorMs >= WEAK_START_MS) && "estimated start",
    delays.includes(null) && "camera delay unknown",
    (syncErrorMs === null || syncErrorMs >= WEAK_SYNC_MS) && "weak sync",
  ].filter(Boolean);
  const bound = isUnknown ? "unsure" : plusMinus(readingMs + startErrorMs + syncErrorMs + largest(delays));
  return `times ${bound}${causes.length > 0 ? ` (${causes.join(", ")})` : ""}`;
}

/**
 * The line that goes wherever a race's times go: "Gaps ±0.004 s, times ±0.04 s". Gaps depend on the reading alone, and
 * times also on the start, the sync and the camera's delay. Empty without marks. `captures` may include other races'.
 */
export function describePrecision(race, captures) {
  const marks = race.marks.filter(({ counts }) => counts);
  if (marks.length === 0) return "";
  const markedIds = new Set(marks.map(({ captureId }) => captureId));
  const marked = captures.filter(({ id }) => markedIds.has(id));
  const lateMs = largest(marks.map(mayBeLateMs));
  return `Gaps ${plusMinus(lateMs + largest(marks.map(mayBeEarlyMs)))}, ${describeTimes(race, marked, lateMs)}`;
}
