import * as fc from "fast-check";
import { findSounds } from "../../../src/capture/start/onsets.js";
import { createPeakMeter } from "../../../src/capture/start/peaks.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";
import { crowd, mix, sample, shot, wind, word } from "../../support/startSounds.js";

const SHOT_MS = 1234.4;

/** Hears `sound` in buffers of 100 ms, of which buffer n arrives `lateMs(n)` after its end, or never (null). */
function hear(sound, { rate = 48000, lateMs = () => 0, buffers = 25 } = {}) {
  const meter = createPeakMeter();
  let arrivedMs = 0;
  for (let n = 0; n < buffers; n++) {
    if (lateMs(n) === null) continue;
    arrivedMs = Math.max(arrivedMs, (n + 1) * 100 + lateMs(n));
    meter.add(sample(sound, n * 100, 100, rate), rate, arrivedMs);
  }
  return runAtOnce(findSounds(meter.finish()));
}

test.each([
  ["alone", [shot(SHOT_MS)]],
  ["before a louder second shot", [shot(SHOT_MS, 0.5), shot(2000, 0.9)]],
  ["before a louder echo", [shot(SHOT_MS, 0.3), shot(SHOT_MS + 35, 0.7), shot(SHOT_MS + 300, 0.3)]],
  ["after a starter's louder words", [word(200, 0.7), word(700, 0.7), shot(SHOT_MS, 0.2)]],
  ["during a word", [word(1100, 0.2), shot(SHOT_MS)]],
  ["in a strong wind", [wind(0.8), shot(SHOT_MS, 0.1)]],
  ["over a crowd", [crowd(0.1), shot(SHOT_MS, 0.5)]],
  ["far away", [crowd(0.001), shot(SHOT_MS, 0.01)]],
  ["clipped for a quarter of a second", [word(300, 0.8), shot(SHOT_MS, 30, 70)]],
  ["in a hall", [crowd(0.005), word(300, 0.4), shot(SHOT_MS, 0.6), shot(SHOT_MS + 10, 0.3, 150)]],
])("a shot is found within 2 ms %s", (_, sounds) => {
  expect(Math.abs(hear(mix(...sounds)).shotsMs[0] - SHOT_MS)).toBeLessThan(2);
});

test("both of two shots are listed", () => {
  expect(hear(mix(shot(500), shot(2000))).soundsMs).toEqual([500.5, 2000.5]);
});

test.each([
  ["silence", () => 0],
  ["wind and a crowd", mix(wind(0.7), crowd(0.1))],
])("%s holds no shot", (_, sound) => {
  expect(hear(sound)).toEqual({ soundsMs: [], shotsMs: [] });
});

test("a starter's words are sharp sounds, but no shot", () => {
  expect(hear(mix(word(200, 0.7), word(700, 0.7)))).toEqual({ soundsMs: [200.5, 700.5], shotsMs: [] });
});

test("however late buffers arrive, and at any rate, a sound is late only by the least delay", () => {
  const delays = fc.array(fc.integer({ min: 3, max: 28 }), { minLength: 25, maxLength: 25 });
  fc.assert(
    fc.property(delays, fc.constantFrom(16000, 22050, 44100, 48000), fc.nat(20), (delaysMs, rate, stalled) => {
      const lateMs = (n) => (n === 24 ? 3 : delaysMs[n] + (n === stalled ? 300 : 0));
      expect(Math.abs(hear(shot(SHOT_MS), { rate, lateMs }).shotsMs[0] - 3 - SHOT_MS)).toBeLessThan(1.5);
    }),
    { seed: 5, numRuns: 8 },
  );
});

test("lost buffers move neither the sounds before them nor those after, and make no sound of their own", () => {
  const lateMs = (n) => (n === 8 || n === 9 ? null : 0);
  const { soundsMs } = hear(mix(crowd(0.1), shot(400), shot(1500)), { lateMs });
  expect(soundsMs).toEqual([400.5, 1500.5]);
});

test("a microphone that delivered nothing gives no sound", () => {
  expect(createPeakMeter().finish()).toBeNull();
});
