import { createRandom } from "./random.js";

export const RATES = [24, 30, 60, 120, 240];
/** From a walk to a track cyclist, in m/s. */
export const PACES = [1.5, 4, 10, 17];

/** Options for `filmRace`: four lanes at about one pace, with uneven frames of which one in twenty is lost. */
export function roughHeat({ fps, metresPerS, way, seed }) {
  const random = createRandom(seed);
  const durationMs = metresPerS < 3 ? 3000 : 1500;
  const athletes = [1, 3, 5, 7].map((lane) => ({
    lane,
    way,
    metresPerS: Math.min(Math.max(metresPerS * random(0.9, 1.1), 1.5), 17),
    crossingMs: durationMs * random(0.25, 0.7),
  }));
  const layout = ["upright", "ios", "android"][seed % 3];
  return { fps, seed, layout, durationMs, athletes, guideX: random(0.3, 0.7), jitterMs: 150 / fps, dropped: 0.05 };
}

/** Options for `filmRace`: a sprint final, with all eight lanes in within half a second. */
export function sprintFinal(seed) {
  const random = createRandom(seed);
  const lanes = [1, 2, 3, 4, 5, 6, 7, 8];
  return { seed, athletes: lanes.map((lane) => ({ lane, metresPerS: random(9, 11), crossingMs: random(1750, 2250) })) };
}

/** Options for `filmRace`: twenty distance runners, several to a lane, who come in within two seconds. */
export function packOfTwenty(seed) {
  const random = createRandom(seed);
  const athletes = Array.from({ length: 20 }, (_, place) => ({
    lane: 1 + ((place * 3) % 7),
    metresPerS: random(5.5, 7),
    crossingMs: 1000 + 100 * place + random(0, 60),
  }));
  return { seed, athletes };
}

/** Ways for the camera to move, for `moveAt`. */
export const bumpAt = (atMs, move) => (timeMs) => (timeMs >= atMs ? move : [0, 0]);
export const shaking = (timeMs) => [
  5 * Math.sin(0.009 * timeMs) + 3 * Math.sin(0.023 * timeMs),
  3 * Math.sin(0.013 * timeMs),
];
export const panFrom = (fromMs, pxPerMs) => (timeMs) => [-pxPerMs * Math.max(timeMs - fromMs, 0), 0];

const joggers = sprintFinal(1).athletes.map(({ lane }) => ({ lane, metresPerS: 3, crossingMs: 300 + 400 * lane }));

/** Options for `filmRace`: the usual scene, and those that give the fine scan most work. */
export const SCENES = {
  "sprint final": sprintFinal(1),
  "joggers throughout": { athletes: joggers },
  "pack of 20": packOfTwenty(1),
  "shake on textured ground": { ...sprintFinal(1), roughness: 30, moveAt: shaking },
  "trees in the wind": { ...sprintFinal(1), hasTrees: true },
  rain: { ...sprintFinal(1), raindrops: 60 },
  pan: { ...sprintFinal(1), roughness: 30, moveAt: panFrom(0, 0.15) },
};
