// Every time that the app shows, saves or shares is written here. These are worklets, for the cursor's readout.

const BEFORE_START = "before start";
const NO_START = "no start set";

function pad(number, digits) {
  "worklet";
  return String(number).padStart(digits, "0");
}

function minutesAndSeconds(hundredths) {
  "worklet";
  return `${Math.floor(hundredths / 6000)}:${pad(Math.floor(hundredths / 100) % 60, 2)}.${pad(hundredths % 100, 2)}`;
}

/** Race time in whole milliseconds. Places, gaps and every shown time come from this. */
export function raceTimeOf(epochMs, startEpochMs) {
  "worklet";
  return Math.round(epochMs - startEpochMs) + 0;
}

/** Athletics rounds a time up to the next hundredth. */
export function hundredthsUp(ms) {
  "worklet";
  return Math.ceil(ms / 10);
}

/** `m:ss.SS`, rounded up. */
export function formatRaceTime(raceTimeMs) {
  "worklet";
  return raceTimeMs < 0 ? BEFORE_START : minutesAndSeconds(hundredthsUp(raceTimeMs));
}

/** `m:ss.SS`, rounded down, as a running watch reads. */
export function formatStopwatch(elapsedMs) {
  "worklet";
  return minutesAndSeconds(Math.floor(Math.max(elapsedMs, 0) / 10));
}

/** Local `hh:mm:ss.SS`, rounded up. */
export function formatClockTime(epochMs) {
  "worklet";
  const date = new Date(hundredthsUp(Math.round(epochMs)) * 10);
  const hundredths = pad(date.getMilliseconds() / 10, 2);
  return `${pad(date.getHours(), 2)}:${pad(date.getMinutes(), 2)}:${pad(date.getSeconds(), 2)}.${hundredths}`;
}

/** An instant as race time, or as clock time where the race has no start (`startEpochMs` is null). */
export function formatInstant(epochMs, startEpochMs) {
  "worklet";
  return startEpochMs === null ? formatClockTime(epochMs) : formatRaceTime(raceTimeOf(epochMs, startEpochMs));
}

/** The unrounded fraction that follows a time when two marks show the same hundredth: `(.304)`. */
export const formatThousandths = (ms) => `(.${pad(ms % 1000, 3)})`;

/** A hand time, rounded up to the tenth: `12.4h`, `3:04.4h`. */
export function formatHandTime(raceTimeMs) {
  return `${minutesAndSeconds(Math.ceil(raceTimeMs / 100) * 10)
    .replace(/^0:0?/, "")
    .slice(0, -1)}h`;
}

/** `+0.12`, or `+0.123` with three decimals. */
export const formatGap = (gapMs, decimals) => `+${(gapMs / 1000).toFixed(decimals)}`;

const START_SOURCES = {
  manual: "hand start",
  gun: "gun start",
  startFrame: "recorded start",
  syncServer: "synced start",
};

/** Whether a button set time zero, here or on the sync server. */
export const isHandStart = ({ startSource, serverStartSource }) =>
  (startSource === "syncServer" ? serverStartSource : startSource) === "manual";

/** How a race's time zero came about, in the words shown beside its times. */
export function describeStart({ startEpochMs, startSource, serverStartSource }) {
  if (startEpochMs === null) return NO_START;
  if (startSource === "syncServer" && serverStartSource) return `${START_SOURCES[serverStartSource]}, synced`;
  return START_SOURCES[startSource];
}
