/** Frames closer than this show too little movement to measure, so only some are keys. All of them are drawn. */
const KEY_SPACING_MS = 7;

const VIEW = ["left", "guide", "width", "colour", "yOffset", "yStepX", "yStepY", "uOffset", "vOffset", "cStepY"];

/** Splits the bands wherever the guide moved or the camera changed. One take has one background and one layout. */
export function splitTakes(bands) {
  const takes = [];
  bands.forEach((band, index) => {
    if (index > 0 && VIEW.every((field) => band[field] === bands[index - 1][field])) takes[takes.length - 1].push(band);
    else takes.push([band]);
  });
  return takes;
}

/** The indices of the bands between which motion is measured, always with the first and the last. */
export function keyIndices(bands) {
  const keys = [0];
  for (let index = 1; index < bands.length; index++) {
    const sinceKeyMs = bands[index].timestampMs - bands[keys[keys.length - 1]].timestampMs;
    if (sinceKeyMs >= KEY_SPACING_MS || index === bands.length - 1) keys.push(index);
  }
  return keys;
}
