// Finds out which clock a camera stamps its frames with, from when they arrive. All times are in ms.

/** A frame arrives this long after its exposure. Sleep is measured to a few ms, hence the room below zero. */
const LATENCY_MS = { least: -10, most: 400 };
/** A measured sleep this short is the measurement's own error. */
const NO_SLEEP_MS = 10;

/** How far a measured sleep may be off. */
const SLEEP_ERROR_MS = 5;

const WATCH_MS = { least: 250, most: 1500 };
/** The quickest arrival is believed once this many frames have come within `CLOSE_MS` of it. */
const CLOSE_FRAMES = 3;
const CLOSE_MS = 3;

/** The clocks that a camera may use, likeliest first: `offsetMs` leads to monotonic time, to within `errorMs`. */
export const knownClocks = (sleptMs) => [
  ...(sleptMs > NO_SLEEP_MS ? [{ name: "boot", offsetMs: -sleptMs, errorMs: SLEEP_ERROR_MS }] : []),
  { name: "monotonic", offsetMs: 0, errorMs: 0 },
];

function choose(clocks, leastLagMs) {
  const fitting = clocks
    .map((clock) => ({ ...clock, latencyMs: leastLagMs - clock.offsetMs }))
    .find(({ latencyMs }) => latencyMs >= LATENCY_MS.least && latencyMs <= LATENCY_MS.most);
  // The last resort takes the quickest frame to have arrived at once, so every time is late by its real latency.
  return fitting ?? { name: "arrival", offsetMs: leastLagMs, errorMs: null, latencyMs: null };
}

/**
 * Returns a function of a frame's stamp and its arrival in monotonic time. That gives null for the first frames, and
 * from then on one mapping `{ name, offsetMs, errorMs, latencyMs }`, which never changes: that would move a gap.
 */
export function watchFrameClock(clocks) {
  const lags = [];
  let firstArrivalMs;
  let mapping = null;
  return (stampMs, arrivalMs) => {
    if (mapping) return mapping;
    firstArrivalMs ??= arrivalMs;
    lags.push(arrivalMs - stampMs);
    const watchedMs = arrivalMs - firstArrivalMs;
    if (watchedMs < WATCH_MS.least) return null;
    const leastLagMs = Math.min(...lags);
    const best = choose(clocks, leastLagMs);
    const isSure = best.name !== "arrival" || lags.filter((lag) => lag < leastLagMs + CLOSE_MS).length >= CLOSE_FRAMES;
    if (isSure || watchedMs >= WATCH_MS.most) mapping = best;
    return mapping;
  };
}

/**
 * How far from its stamp the line may have been seen, or null if unknown. A stamp marks one moment of a frame whose
 * exposure and read-out together last about a frame's time.
 */
export const boundCameraDelay = ({ errorMs }, fps) => (errorMs === null ? null : Math.ceil(errorMs + 1000 / fps));
