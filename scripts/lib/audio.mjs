// Shaping and measuring sounds, each `{ samples, rate }`.

/** Where a phone's speaker is strong, and the ear most sensitive. */
const SPEAKER_BAND_HZ = [1000, 4000];

export const peakOf = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const energyOf = (samples) => samples.reduce((sum, sample) => sum + sample * sample, 0);
const decibels = (ratio) => 20 * Math.log10(ratio);

/** `change(sample, seconds)` gives each new sample. */
export const shape = ({ samples, rate }, change) => ({
  rate,
  samples: samples.map((sample, n) => change(sample, n / rate)),
});

export function normalise(sound, level = 1) {
  const gain = level / peakOf(sound.samples);
  return shape(sound, (sample) => sample * gain);
}

/** Rounds off the peaks, so that the rest can be louder. */
export const saturate = (sound, drive) => normalise(shape(normalise(sound), (sample) => Math.tanh(drive * sample)));

/** A second-order Butterworth filter; `kind` is "lowpass" or "highpass". */
export function filter(sound, kind, hz) {
  const angle = (2 * Math.PI * hz) / sound.rate;
  const [cosine, alpha] = [Math.cos(angle), Math.sin(angle) / Math.SQRT2];
  const sign = kind === "lowpass" ? 1 : -1;
  const gain = (1 - sign * cosine) / 2;
  let [in1, in2, out1, out2] = [0, 0, 0, 0];
  return shape(sound, (sample) => {
    const out = (gain * (sample + 2 * sign * in1 + in2) + 2 * cosine * out1 - (1 - alpha) * out2) / (1 + alpha);
    [in1, in2, out1, out2] = [sample, in1, out, out1];
    return out;
  });
}

/** The energy at one frequency, by Goertzel's method. */
function energyAt(samples, cyclesPerSample) {
  const twiceCosine = 2 * Math.cos(2 * Math.PI * cyclesPerSample);
  let last = 0;
  let before = 0;
  for (let n = 0; n < samples.length; n++) {
    const next = samples[n] + twiceCosine * last - before;
    before = last;
    last = next;
  }
  return last * last + before * before - twiceCosine * last * before;
}

/** The share of the energy that lies in the speaker's band, from the spectra of blocks of 20 ms. */
function speakerShare({ samples, rate }) {
  const size = Math.round(rate / 50);
  const [lowBin, highBin] = SPEAKER_BAND_HZ.map((hz) => Math.round((hz * size) / rate));
  let energy = 0;
  for (let from = 0; from < samples.length; from += size) {
    const block = samples.subarray(from, from + size);
    for (let bin = lowBin; bin <= highBin; bin++) energy += (2 * energyAt(block, bin / size)) / size;
  }
  return energy / energyOf(samples);
}

/** `onsetMs` is where the sound first comes within 1 dB of its peak; `levelDb` is its mean over the first 200 ms. */
export function measureSound(sound) {
  const { samples, rate } = sound;
  const peak = peakOf(samples);
  const opening = samples.subarray(0, rate / 5);
  return {
    durationMs: (samples.length / rate) * 1000,
    onsetMs: (samples.findIndex((sample) => decibels(Math.abs(sample) / peak) >= -1) / rate) * 1000,
    peakDb: decibels(peak),
    levelDb: decibels(Math.sqrt(energyOf(opening) / opening.length)),
    speakerShare: speakerShare(sound),
  };
}
