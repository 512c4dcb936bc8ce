/** In this long a sprinter moves a centimetre. */
const SHORT_EXPOSURE_S = 1 / 1000;
/** Past this gain, noise spoils an edge more than the shorter exposure sharpens it. */
const NOISY_ISO = 1000;

/** Trades exposure time for gain at the same brightness. Takes a controller's readings, in seconds. */
export function shortenExposure({ exposureDuration, iso, minExposureDuration, maxISO }) {
  const light = exposureDuration * iso;
  const shortest = Math.max(SHORT_EXPOSURE_S, minExposureDuration, light / Math.min(maxISO, NOISY_ISO));
  const duration = Math.min(shortest, exposureDuration);
  return { duration, iso: Math.min(iso * (exposureDuration / duration), maxISO) };
}

/** A point of the upright frame in the sensor's own terms, both as fractions. `rotation` is as for `cutBand`. */
export const onSensor = ({ x, y }, rotation) =>
  ({ 0: [x, y], 90: [y, 1 - x], 180: [1 - x, 1 - y], 270: [1 - y, x] })[rotation];
