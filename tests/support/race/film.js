// Films a drawn race whose crossing times are known exactly. The tests and the benchmarks share it.
import { drawRod, repaint, toYuv } from "./canvas.js";
import { chestOf, rodsOf } from "./figure.js";
import { createRandom } from "./random.js";
import { makeGrain, paintScenery } from "./scenery.js";

const VESTS = [
  [240, 30, 190],
  [30, 80, 240],
  [250, 220, 30],
  [30, 210, 220],
  [40, 220, 50],
  [140, 30, 240],
  [255, 140, 0],
  [170, 200, 255],
];
const SKINS = [
  [215, 170, 135],
  [95, 62, 45],
];
const RAIN = toYuv([215, 220, 225]);
const BACKDROPS = 5;
const EXPOSURE_MS = 2;

const CAMERA = { width: 720, height: 1280, fps: 30, layout: "upright", guideX: 0.5, seed: 1, durationMs: 4000 };
const FLAWS = { noise: 2, shakePx: 0, jitterMs: 0, dropped: 0, raindrops: 0 };

/** Lane 1 is the nearest, lowest and largest. `way` is 1 for left to right, and `size` 1 is 1.8 m in a wide view. */
function place({ height }, given, index, random) {
  const { lane = 1, size = 1, metresPerS = 9 } = given;
  const pxPerM = size * height * (0.16 - 0.01 * (lane - 1));
  const athlete = {
    way: 1,
    vest: VESTS[index % VESTS.length],
    skin: SKINS[index % SKINS.length],
    lean: random(0, 0.45),
    swing: Math.min(1, metresPerS / 4),
    phase: random(0, 2 * Math.PI),
    stridesPerS: Math.min(2.2, 0.7 + metresPerS / 5),
    groundY: height * (0.98 - 0.085 * (lane - 1)),
    speedPxPerS: metresPerS * pxPerM,
    pxPerM,
    ...given,
  };
  return { ...athlete, chestY: (athlete.groundY - chestOf(athlete)[1] * pxPerM) / height };
}

function drawAthlete(band, athlete, lineX, [shakeX, shakeY]) {
  const { way, pxPerM, speedPxPerS, crossingMs, restMs = 0 } = athlete;
  // One who rests does so just after reaching the line.
  const sinceMs = band.timestampMs - crossingMs;
  const seconds = (sinceMs - Math.min(Math.max(sinceMs - 80, 0), restMs)) / 1000;
  const hipX = lineX + shakeX + way * (speedPxPerS * seconds - chestOf(athlete)[0] * pxPerM);
  const phase = athlete.phase + 2 * Math.PI * athlete.stridesPerS * seconds;
  const groundY = athlete.groundY + shakeY + 0.03 * athlete.swing * pxPerM * Math.sin(2 * phase);
  const toFrame = ([x, y]) => [hipX + way * x * pxPerM, groundY - y * pxPerM];
  const blurPx = Math.max(1, (speedPxPerS * EXPOSURE_MS) / 1000);
  for (const [from, to, radius, colour] of rodsOf(athlete, phase)) {
    drawRod(band, toFrame(from), toFrame(to), radius * pxPerM, toYuv(colour), blurPx);
  }
}

/** Thin, bright streaks, each in one frame only. */
function drawRain(band, drops, random) {
  for (let drop = 0; drop < drops; drop++) {
    const [x, y] = [band.left + random(0, band.width), random(0, band.height)];
    drawRod(band, [x, y], [x + 4, y + 0.03 * band.height], 0.6, RAIN, 3);
  }
}

/** The empty track in a few versions that differ in their noise and in how the camera shook. */
function paintBackdrops(camera, moves, random) {
  const { noise, shakePx } = camera;
  const margins = [0, 1].map((axis) => shakePx + Math.max(...moves.map((move) => Math.abs(move[axis]))));
  const grain = makeGrain(noise, random);
  return Array.from({ length: BACKDROPS }, () => {
    const shake = [random(-shakePx, shakePx), random(-shakePx, shakePx)].map(Math.round);
    return { shake, bandAt: paintScenery(camera, margins, grain, Math.floor(random(0, grain.length))) };
  });
}

/**
 * Returns `{ bands, athletes }`. Each athlete given needs a `crossingMs`, and gets a `chestY` and a `speedPxPerS`.
 * `lightAt(timeMs)` may return a function of x and y that gives the factor on that pixel's brightness.
 * `moveAt(timeMs)` gives how far the camera's movement has taken the picture, `[right, down]` in px. See scenery.js for
 * the options that change the background.
 */
export function filmRace({ athletes: entries = [], lightAt, moveAt = () => [0, 0], ...options }) {
  const camera = { ...CAMERA, ...FLAWS, ...options };
  const random = createRandom(camera.seed);
  const athletes = entries.map((given, index) => place(camera, given, index, random));
  const farthestFirst = [...athletes].sort((a, b) => a.groundY - b.groundY);
  const length = Math.ceil((camera.durationMs * camera.fps) / 1000);
  const moves = Array.from({ length }, (_, frame) => moveAt((frame * 1000) / camera.fps).map(Math.round));
  const backdrops = paintBackdrops(camera, moves, random);
  const bands = [];
  for (let frame = 0; frame < length; frame++) {
    if (random() < camera.dropped) continue;
    const backdrop = backdrops[Math.floor(random(0, BACKDROPS))];
    const shake = backdrop.shake.map((offset, axis) => offset + moves[frame][axis]);
    const timestampMs = (frame * 1000) / camera.fps + random(0, camera.jitterMs);
    const band = { ...backdrop.bandAt(...shake), timestampMs };
    for (const athlete of farthestFirst) drawAthlete(band, athlete, band.left + band.guide - 0.5, shake);
    drawRain(band, camera.raindrops, random);
    const light = lightAt?.(timestampMs);
    if (light) {
      repaint(band, (yuv, x, y) => {
        const gain = light(x, y);
        yuv[0] *= gain;
        yuv[1] = 128 + (yuv[1] - 128) * gain;
        yuv[2] = 128 + (yuv[2] - 128) * gain;
      });
    }
    bands.push(band);
  }
  return { bands, athletes };
}
