// Sounds around a start, each a function from time in ms to a sample.

/** The same noise for the same moment, from -1 to 1. */
function hiss(ms) {
  const spread = Math.sin(Math.round(ms * 48) * 12.9898) * 43758.5453;
  return 2 * (spread - Math.floor(spread)) - 1;
}

const tone = (hz, ms) => Math.sin((2 * Math.PI * hz * ms) / 1000);

export const shot =
  (atMs, level = 0.8, decayMs = 8) =>
  (ms) =>
    ms < atMs ? 0 : level * hiss(ms) * Math.exp((atMs - ms) / decayMs);

/** A syllable that opens with a burst, as a "t" does, and goes on as a vowel at 125 Hz. */
export const word = (atMs, level) => (ms) => {
  const since = ms - atMs;
  if (since < 0 || since > 300) return 0;
  const vowel = Math.sin((Math.PI * since) / 300) * Math.exp(-(since % 8) / 3) * tone(700, since % 8);
  return level * vowel + shot(atMs, level / 2, 4)(ms);
};

export const wind = (level) => (ms) => level * (0.6 + 0.4 * tone(0.7, ms)) * tone(31, ms) * tone(13, ms);

export const crowd = (level) => (ms) => level * (0.7 + 0.3 * tone(1.3, ms)) * hiss(ms + 1e4);

/** The sounds together, clipped as a microphone clips. */
export const mix =
  (...sounds) =>
  (ms) =>
    Math.max(
      -1,
      Math.min(
        1,
        sounds.reduce((sum, sound) => sum + sound(ms), 0),
      ),
    );

export const sample = (sound, fromMs, lengthMs, rate = 48000) =>
  new Float32Array(Math.round((lengthMs * rate) / 1000)).map((_, n) => sound(fromMs + (n * 1000) / rate));
