// Holds a phone camera's focus and exposure on one spot, with as short a shutter as the platform allows.
import { sleep } from "../../utils/waiting.js";

/** In this long a sprinter moves a centimetre. */
const SHORT_EXPOSURE_S = 1 / 1000;
/** Past this gain, noise spoils an edge more than the shorter exposure sharpens it. */
const NOISY_ISO = 1000;
/** iOS takes whole microseconds, and aborts the app if they fall below the camera's least. */
const ROUNDING_S = 1e-6;
/** iOS reports only changes, so where the focus or the exposure was right already it never says that it is done. */
const METERING_MS = 1500;
/** Android counts its bias in steps of unknown size. A third of their range is about one stop. */
const SHARE_OF_BIAS = 1 / 3;

const HOLD = { adaptiveness: "locked", autoResetAfter: null };

/** Trades exposure time for gain at the same brightness. Takes a controller's readings, in seconds. */
export function shortenExposure({ exposureDuration, iso, minExposureDuration, maxISO }) {
  const light = exposureDuration * iso;
  const shortest = Math.max(SHORT_EXPOSURE_S, light / Math.min(maxISO, NOISY_ISO));
  const duration = Math.max(Math.min(shortest, exposureDuration), minExposureDuration + ROUNDING_S);
  return { duration, iso: Math.min(iso * Math.max(exposureDuration / duration, 1), maxISO) };
}

/** A point of the upright frame in the sensor's own terms, both as fractions. `rotation` is as for `cutBand`. */
export const onSensor = ({ x, y }, rotation) =>
  ({ 0: [x, y], 90: [y, 1 - x], 180: [1 - x, 1 - y], 270: [1 - y, x] })[rotation];

async function holdWithShortShutter({ device, controller }, spot) {
  // White balance is left out, since it may never report, and is locked as it stands.
  const modes = device.supportsFocusMetering ? ["AE", "AF"] : ["AE"];
  await Promise.race([controller.focusTo(spot, { ...HOLD, modes }), sleep(METERING_MS)]);
  if (device.supportsWhiteBalanceLocking) controller.lockCurrentWhiteBalance().catch(() => {});
  const { duration, iso } = shortenExposure(controller);
  await controller.setExposureLocked(duration, iso);
  return { shutterS: duration };
}

/** Android has no manual shutter. Asking for a darker picture is the one way to shorten it. */
async function holdDarker({ device, controller }, spot) {
  if (device.supportsExposureBias) await controller.setExposureBias(Math.round(device.minExposureBias * SHARE_OF_BIAS));
  await controller.focusTo(spot, HOLD);
  return { shutterS: null };
}

/** Resolves to `{ shutterS }`, the shutter's time in seconds, which is null where the camera chooses it. */
export const holdFocus = (camera, spot) =>
  (camera.device.supportsExposureLocking ? holdWithShortShutter : holdDarker)(camera, spot);
