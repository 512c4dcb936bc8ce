import { clamp } from "../../utils/clamp.js";

const VIEW = ["left", "guide", "width", "colour", "yOffset", "yStepX", "yStepY", "uOffset", "vOffset", "cStepY"];

/** Whether two of the camera's bands have the same guide and layout, so that they can be compared pixel by pixel. */
export const isSameView = (one, other) => VIEW.every((field) => one[field] === other[field]);

/**
 * The bands of a steady stretch as a still camera would have given them, so that a column and row mean the same ground
 * in all of them. They share the originals' data, and keep only the columns that all of them have. Added to each:
 *
 * - `top` and `bottom`, the rows that it has. The others hold nonsense.
 * - `guide`, the column that it was aimed at, and `drop`, how many rows lower its ground is shown. Both are the same
 *   throughout unless the phone is held in the hand.
 * - `chromaLead`, which is 1 where chroma, which moves in twos, is left a pixel to the right.
 */
export function holdStill(bands, frames) {
  const xs = frames.map(({ dx }) => dx);
  const first = -Math.min(...xs);
  const width = bands[0].width - first - Math.max(...xs);
  let next = 0;
  return bands.map((band) => {
    while (next < frames.length - 1 && frames[next].timeMs < band.timestampMs) next++;
    const from = frames[Math.max(next - 1, 0)];
    const to = frames[next];
    const share = (band.timestampMs - from.timeMs) / (to.timeMs - from.timeMs || 1);
    const between = (field) => Math.round(from[field] + share * (to[field] - from[field]));
    const dx = first + between("dx");
    const dy = between("dy");
    const chroma = (dx >> 1) * band.cStepX + (dy >> 1) * band.cStepY;
    return Object.assign({}, band, {
      left: band.left + first,
      width,
      top: (1 - Math.min(dy, 0)) & ~1,
      bottom: (band.height - Math.max(dy, 0)) & ~1,
      guide: clamp(band.guide - first - between("aimX"), 0, width - 1),
      drop: between("aimY"),
      chromaLead: dx & 1,
      yOffset: band.yOffset + dx * band.yStepX + dy * band.yStepY,
      uOffset: band.uOffset + chroma,
      vOffset: band.vOffset + chroma,
    });
  });
}
