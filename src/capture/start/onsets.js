// Finds sharp sounds in a clip's peaks, of which there is one per millisecond.
import { UNHEARD } from "./peaks.js";

/** A shot is at full strength within this, which a voice, a gust or a crowd is not. */
const ATTACK_MS = 4;
/** Longer than a voice's pitch period, and than the way of an echo from the ground or a near wall. */
const BEFORE_MS = 60;
const LEAST_RISE = 2;
const FAINTEST = 0.002;
const ONSET_LEVEL = 0.3;
/** A shot towers this many times over most of the stretch around it. A syllable is one among others. */
const SHOT_CREST = 8;
const AROUND = { beforeMs: 100, afterMs: 250, quantiles: [0.2, 0.8] };
/** A sound that leaps to the microphone's limit cannot tower over its own tail. */
const CLIPPED = { level: 0.8, rise: 8 };
/** A bang this much above what came before it, and shortly before a louder one, is the shot and not its echo. */
const DIRECT = { rise: 1.5, share: 0.2, calmMs: 250 };
/** Shares of the strongest sound: the least that is listed, and the least that can be the gun. */
const LISTED_SHARE = 0.02;
const GUN_SHARE = 0.2;
/** A syllable swells after its first burst. A start tone, or a shot in a hall, begins with this share of its height. */
const UNSWELLING = 0.75;

function highest(peaks, from, to) {
  let top = 0;
  for (let n = Math.max(from, 0); n < to; n++) if (peaks[n] > top) top = peaks[n];
  return top;
}

/** How far a sound that reaches `top` stands out as a shot does, from 0 to 1. */
function crestAt(peaks, onset, top, before) {
  if (top >= CLIPPED.level && top >= before * CLIPPED.rise) return 1;
  const around = peaks.slice(Math.max(onset - AROUND.beforeMs, 0), onset + AROUND.afterMs).sort();
  const [floor, usual] = AROUND.quantiles.map((share) => Math.max(around[Math.floor(around.length * share)], 0));
  const crest = (top - floor) / (usual - floor);
  return Math.min(crest / SHOT_CREST, 1) ** 4;
}

/** In noise, a shot may stand out too little to be found by itself, where its louder echo does. */
function directOnset(peaks, onset, top) {
  const from = Math.max(onset - BEFORE_MS, 0);
  const level = Math.max(highest(peaks, from - DIRECT.calmMs, from) * DIRECT.rise, top * DIRECT.share);
  const earlier = peaks.subarray(from, onset).findIndex((peak) => peak >= level);
  return earlier < 0 ? onset : from + earlier;
}

/** The sharp sound whose attack holds peak `at`, or null. */
function soundAt(peaks, at) {
  const from = at - ATTACK_MS;
  const before = highest(peaks, from - BEFORE_MS, from);
  if (peaks[at] < before * LEAST_RISE || peaks[from - 1] === UNHEARD) return null;
  const top = highest(peaks, at, at + ATTACK_MS);
  const level = before + (top - before) * ONSET_LEVEL;
  let onset = from;
  while (peaks[onset] < level) onset++;
  const attack = highest(peaks, onset, onset + ATTACK_MS + 1);
  const crest = crestAt(peaks, onset, attack, before);
  const mayBeShot = crest === 1 || attack >= highest(peaks, onset, onset + AROUND.afterMs) * UNSWELLING;
  return { onset: directOnset(peaks, onset, top), strength: (attack - before) * crest, mayBeShot };
}

/** Returns `{ soundsMs, shotsMs }`: when each sharp sound begins, and those of them that could be a gun or its echo. */
export function* findSounds({ startMs, peaks }) {
  const sounds = [];
  for (let at = BEFORE_MS; at < peaks.length; at++) {
    if (at % 500 === 0) yield;
    if (peaks[at] < FAINTEST || peaks[at] < peaks[at - ATTACK_MS - 1] * LEAST_RISE) continue;
    const sound = soundAt(peaks, at);
    if (!sound) continue;
    const last = sounds.at(-1);
    if (!last || sound.onset - last.onset > BEFORE_MS) sounds.push(sound);
    else if (sound.strength * DIRECT.share > last.strength) sounds[sounds.length - 1] = sound;
    else if (sound.strength > last.strength) sounds[sounds.length - 1] = { ...sound, onset: last.onset };
  }
  const strongestOf = (some) => some.reduce((most, { strength }) => Math.max(most, strength), 0);
  const timesOver = (share, some) => {
    const least = strongestOf(some) * share;
    return some.filter(({ strength }) => strength >= least).map(({ onset }) => startMs + onset + 0.5);
  };
  const shotsMs = timesOver(
    GUN_SHARE,
    sounds.filter(({ mayBeShot }) => mayBeShot),
  );
  return { soundsMs: [...new Set([...timesOver(LISTED_SHARE, sounds), ...shotsMs])].sort((a, b) => a - b), shotsMs };
}
