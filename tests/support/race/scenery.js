// The empty finish, painted wider and taller than a band so that the camera can move over it.
import { blankBand, toYuv } from "./canvas.js";

const COLOURS = { track: [160, 75, 60], grass: [80, 115, 80], paint: [235, 235, 230], hedge: [24, 32, 28] };
const [TRACK, GRASS, PAINT, HEDGE] = Object.values(COLOURS).map(toYuv);
const HORIZON = 0.3;
const GRAINS = 4093;

/** A repeatable level from −1 to 1 for each square of `size` px. */
function speckle(x, y, size) {
  const hash = ((((x + 4096) / size) | 0) * 374761393 + (((y + 4096) / size) | 0) * 668265263) | 0;
  return ((((hash ^ (hash >> 13)) * 12741) >> 8) & 255) / 127.5 - 1;
}

/**
 * One version of the scenery, with its own noise and its own gust in the trees. A `hedge` is `[top, bottom]`, in parts
 * of the height, and the finish line goes on up it as a white post. `roughness` is the contrast of the ground's
 * texture. Returns a function from how far the scenery lies to the right and down, within the margins, to a new band of
 * it.
 */
export function paintScenery(camera, [marginX, marginY], grain, firstGrain) {
  const { width, height, guideX, hedge = [0, 0], roughness = 0, hasTrees = false } = camera;
  const blank = blankBand(camera, guideX);
  const [across, down] = [blank.width + 2 * marginX, height + 2 * marginY];
  const [ys, us, vs] = [0, 0, 0].map(() => new Uint8ClampedArray(across * down));
  for (let at = 0; at < across * down; at++) {
    const x = blank.left + (at % across) - marginX;
    const row = ((at / across) | 0) - marginY;
    const y = row / height;
    const isLine = x > guideX * width - 3 && x < guideX * width + 3;
    const isHedge = y >= hedge[0] && y < hedge[1];
    const ground = isLine || (y + 0.06) % 0.085 < 0.003 ? PAINT : TRACK;
    const colour = isHedge ? (isLine ? PAINT : HEDGE) : y < HORIZON ? GRASS : ground;
    let texture = ((((x + 400 * y + 900) >> 3) % 5) * 3 - 6) / (isHedge ? 3 : 1);
    if (roughness > 0 && colour !== PAINT) texture += roughness * speckle(x, row, 6);
    if (hasTrees && y < HORIZON) texture += 45 * speckle(x + 3 * speckle(x + firstGrain, row, 40), row, 7);
    const noise = firstGrain + 3 * at;
    ys[at] = colour[0] + texture + grain[noise % GRAINS];
    us[at] = colour[1] + grain[(noise + 1) % GRAINS] / 2;
    vs[at] = colour[2] + grain[(noise + 2) % GRAINS] / 2;
  }

  function bandAt(dx, dy) {
    const { width: columns, yOffset, yStepX, yStepY, uOffset, vOffset, cStepX, cStepY } = blank;
    const data = new Uint8Array(blank.data.length);
    for (let y = 0; y < height; y++) {
      const from = (y + marginY - dy) * across + marginX - dx;
      for (let x = 0, at = yOffset + y * yStepY; x < columns; x++, at += yStepX) data[at] = ys[from + x];
      for (let x = 0, at = (y >> 1) * cStepY; x < columns && y % 2 === 0; x += 2, at += cStepX) {
        data[uOffset + at] = us[from + x];
        data[vOffset + at] = vs[from + x];
      }
    }
    return { ...blank, data };
  }

  let last = {};
  return (dx, dy) => {
    if (last.dx !== dx || last.dy !== dy) last = { dx, dy, band: bandAt(dx, dy) };
    return { ...last.band, data: last.band.data.slice() };
  };
}

export const makeGrain = (noise, random) =>
  Array.from({ length: GRAINS }, () => noise * (random(-1, 1) + random(-1, 1) + random(-1, 1)));
