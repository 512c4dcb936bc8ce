// Finds flashes in the brightness of a clip's frames.

const SAMPLE_STEP_PX = 6;
/** In luma levels of 255, averaged over the band. */
const FAINTEST_RISE = 1.5;
/** A flash rises this many times more than the picture has changed from frame to frame, in the calm before it. */
const OVER_CALM = 4;
const CALM_MS = 300;
/** A flash is over by then; a light switched on, or a cloud gone by, is not. */
const LONGEST_MS = 600;
const FLASH_SHARE = 0.25;

export function brightnessOf({ data, width, height, yOffset, yStepX, yStepY }) {
  let sum = 0;
  for (let x = 0; x < width; x += SAMPLE_STEP_PX) {
    const top = yOffset + x * yStepX;
    for (let y = 0; y < height; y += SAMPLE_STEP_PX) sum += data[top + y * yStepY];
  }
  return sum / (Math.ceil(width / SAMPLE_STEP_PX) * Math.ceil(height / SAMPLE_STEP_PX));
}

/** How far the flash that begins at frame `at` rises, or 0 where none does. Its first frame may be partly lit. */
function riseAt({ times, brightness }, at) {
  const dark = brightness[at - 1];
  const step = brightness[at] - dark;
  if (step < FAINTEST_RISE) return 0;
  for (let n = at - 1; n > 0 && times[n] > times[at] - CALM_MS; n--) {
    // The frame before may itself be lit too faintly to count.
    const change = brightness[n] - brightness[n - 1];
    if (Math.abs(change) * OVER_CALM > step && !(n === at - 1 && change > 0 && change < FAINTEST_RISE)) return 0;
  }
  const rise = Math.max(step, (brightness[at + 1] ?? dark) - dark);
  for (let n = at + 1; n < times.length; n++) {
    if (brightness[n] < dark + rise / 2 && n > at + 1) break;
    if (times[n] > times[at] + LONGEST_MS) return 0;
  }
  return rise;
}

/** The time of the first lit frame of each clear flash. */
export function findFlashes(frames) {
  const rises = frames.times.map((_, at) => (at > 1 ? riseAt(frames, at) : 0));
  const greatest = rises.reduce((most, rise) => Math.max(most, rise), 0);
  const flashesMs = [];
  rises.forEach((rise, at) => {
    const isNew = frames.times[at] > (flashesMs.at(-1) ?? -Infinity) + CALM_MS;
    if (rise > 0 && rise >= greatest * FLASH_SHARE && isNew) flashesMs.push(frames.times[at]);
  });
  return flashesMs;
}
