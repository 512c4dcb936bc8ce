// Compares colours `{ red, green, blue }` in the way that suits cloth: folds and shade change brightness, not hue.

const UNLIKE = 45;
/** Keeps the noise in near-black colours from counting as a hue or a large ratio. */
const DARKNESS = 90;
/** What the step from any brightness down to black counts for, against a difference of tint. */
const BRIGHTNESS_WEIGHT = 110;

export const toShade = (word) => ({ red: word & 255, green: (word >> 8) & 255, blue: (word >> 16) & 255 });

export const distanceBetween = (a, b) =>
  Math.abs(a.red - b.red) + Math.abs(a.green - b.green) + Math.abs(a.blue - b.blue);

/** A lower `brightnessWeight` allows more of a change in brightness. */
export function isAlike(a, b, brightnessWeight = BRIGHTNESS_WEIGHT) {
  const levelA = a.red + a.green + a.blue + DARKNESS;
  const levelB = b.red + b.green + b.blue + DARKNESS;
  const dimmer = levelA < levelB ? levelA : levelB;
  const scaleA = dimmer / levelA;
  const scaleB = dimmer / levelB;
  const red = a.red * scaleA - b.red * scaleB;
  const green = a.green * scaleA - b.green * scaleB;
  const blue = a.blue * scaleA - b.blue * scaleB;
  const grey = (red + green + blue) / 3;
  const tint = Math.abs(red - grey) + Math.abs(green - grey) + Math.abs(blue - grey);
  return tint + brightnessWeight * (1 - scaleA * scaleB) < UNLIKE;
}

/** Moves `mean` towards `shade` by `share` of the way. */
export function blendInto(mean, shade, share) {
  mean.red += (shade.red - mean.red) * share;
  mean.green += (shade.green - mean.green) * share;
  mean.blue += (shade.blue - mean.blue) * share;
}

/** Skin, dark or pale, has much the same hue, and is less vivid than an orange or red vest. */
export function isSkin({ red, green, blue }) {
  const warmth = red - blue;
  return warmth > 0.12 * red && warmth < 0.7 * red && green - blue > 0.15 * warmth && green - blue < 0.7 * warmth;
}
