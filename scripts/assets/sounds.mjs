// Makes assets/sounds: `node scripts/assets/sounds.mjs`. The spoken commands need espeak-ng.
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { filter, normalise, peakOf, saturate, shape } from "../lib/audio.mjs";
import { decodeWav, encodeWav } from "../lib/wav.mjs";

const FOLDER = new URL("../../assets/sounds/", import.meta.url);
const RATE = 48000;
/** The app reads the player's position while a shot sounds, so each lasts well beyond that. */
const SHOT_S = 0.8;
const FADE_S = 0.03;
const PEAK = 0.99;

const silence = (seconds, rate = RATE) => ({ rate, samples: new Float64Array(seconds * rate) });
const draw = (sampleAt) => shape(silence(SHOT_S), (_, seconds) => sampleAt(seconds));
const sine = (hz, seconds) => Math.sin(2 * Math.PI * hz * seconds);

function fadeOut(sound) {
  const endS = sound.samples.length / sound.rate;
  return shape(sound, (sample, seconds) => sample * Math.min((endS - seconds) / FADE_S, 1));
}

/** Seeded, so that the files come out the same each time. */
function noise() {
  let state = 343;
  return draw(() => (state = (state * 48271) % 2147483647) / 2 ** 30 - 1);
}

const bandPass = (sound, lowHz, highHz) => filter(filter(sound, "highpass", lowHz), "lowpass", highHz);

/** A crack, a burst of noise driven into saturation, and its echo dying away. */
function pistol() {
  const burst = normalise(bandPass(bandPass(noise(), 1100, 3600), 900, 3600));
  const crack = (seconds) => sine(1800, seconds) * Math.exp(-seconds / 0.002);
  const decay = (seconds) => Math.exp(-seconds / 0.06) + 0.06 * Math.exp(-seconds / 0.2);
  return saturate(
    shape(burst, (sample, seconds) => sample * decay(seconds) + crack(seconds)),
    14,
  );
}

/** Two partials, since a single one may fall into a dip of the speaker. */
const tone = () =>
  saturate(
    draw((seconds) => sine(1400, seconds) + 0.6 * sine(2800, seconds)),
    2.5,
  );

/** Two reeds a third apart. The ear supplies their fundamentals, which a phone cannot play. */
function horn() {
  const reed = (hz, seconds) =>
    [2, 3, 4, 5, 6, 7].reduce((sum, harmonic) => sum + sine(hz * harmonic, seconds) / Math.sqrt(harmonic), 0);
  return saturate(
    draw((seconds) => reed(523, seconds) + reed(415, seconds)),
    5,
  );
}

function trim({ samples, rate }) {
  const floor = peakOf(samples) / 100;
  const isSound = (sample) => Math.abs(sample) > floor;
  return { rate, samples: samples.slice(samples.findIndex(isSound), samples.findLastIndex(isSound) + FADE_S * rate) };
}

/** Lifts quiet consonants towards the level of the vowels. */
function compress(sound) {
  const release = Math.exp(-1 / (0.025 * sound.rate));
  let envelope = 0;
  return shape(normalise(sound), (sample) => {
    envelope = Math.max(Math.abs(sample), envelope * release);
    return sample / (envelope + 0.12);
  });
}

/** The low end and the hiss go: they would use up the level that the words need. */
function spoken(words, wordsPerMinute) {
  const options = ["--stdout", "-v", "en-gb", "-a", "80", "-p", "55", "-s", String(wordsPerMinute), words];
  const voice = decodeWav(execFileSync("espeak-ng", options));
  return saturate(compress(trim(bandPass(filter(voice, "lowpass", 5000), 1200, 5000))), 2.2);
}

const sounds = {
  pistol: pistol(),
  tone: tone(),
  horn: horn(),
  marks: spoken("On your marks!", 125),
  set: spoken("Set!", 110),
};

mkdirSync(FOLDER, { recursive: true });
const save = (name, sound) => writeFileSync(new URL(`${name}.wav`, FOLDER), encodeWav(sound));
Object.entries(sounds).forEach(([name, sound]) => save(name, normalise(fadeOut(sound), PEAK)));
save("silence", silence(2, 8000));
