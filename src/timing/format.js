// Every time that the app shows, saves or shares is written here. These are worklets, for the cursor's readout.

const BEFORE_START = "before start";
const NO_START = "no start set";

function pad(number, digits) {
  "worklet";
  return String(number).padStart(digits, "0");
}

/** `m:ss.SS`, or `h:mm:ss.SS` from an hour. `ticks` are tenths, hundredths or thousandths, as `decimals` says. */
function duration(ticks, decimals) {
  "worklet";
  const perSecond = 10 ** decimals;
  const seconds = Math.floor(ticks / perSecond);
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60, 2)}`;
  return `${head}:${pad(seconds % 60, 2)}.${pad(ticks % perSecond, decimals)}`;
}

/** As result lists write it, with no minutes below one: `9.58`, `1:01.68`. */
const shortDuration = (ticks, decimals) => duration(ticks, decimals).replace(/^0:0?/, "");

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
  return raceTimeMs < 0 ? BEFORE_START : duration(hundredthsUp(raceTimeMs), 2);
}

/** `m:ss.SS`, rounded down, as a running watch reads. */
export function formatStopwatch(elapsedMs) {
  "worklet";
  return duration(Math.floor(Math.max(elapsedMs, 0) / 10), 2);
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

/** A race time as it counts: rounded up to the hundredth, or by hand to the tenth. */
export const officialMs = (raceTimeMs, isHand) =>
  isHand ? Math.ceil(raceTimeMs / 100) * 100 : hundredthsUp(raceTimeMs) * 10;

/** A time for a result file: `55.39` or `1:01.68`, and for a hand time `12.4`. Rounded up. */
export const formatOfficialTime = (raceTimeMs, isHand) =>
  shortDuration(officialMs(raceTimeMs, isHand) / (isHand ? 100 : 10), isHand ? 1 : 2);

/** A hand time, rounded up to the tenth: `12.4h`, `3:04.4h`. */
export const formatHandTime = (raceTimeMs) => `${formatOfficialTime(raceTimeMs, true)}h`;

/** `+0.12` or `+4:59.72`, and `+0.123` with three decimals. */
export const formatGap = (gapMs, decimals) => `+${shortDuration(Math.round(gapMs / 10 ** (3 - decimals)), decimals)}`;

/** `+1.2` or `-0.4`, in m/s. */
export const formatWind = (wind) => `${wind < 0 ? "" : "+"}${wind.toFixed(1)}`;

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
