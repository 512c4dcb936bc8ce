import { readFileSync } from "node:fs";
import { measureSound, peakOf } from "../../../scripts/lib/audio.mjs";
import { decodeWav } from "../../../scripts/lib/wav.mjs";
import { GUN_SOUNDS } from "../../../src/timing/gunPlan.js";

const read = (name) => decodeWav(readFileSync(`assets/sounds/${name}.wav`));

test.each([
  [500, 0],
  [2000, 1],
  [6000, 0],
])("a late tone of %d Hz at half scale measures as such", (hz, share) => {
  const rate = 48000;
  const samples = new Float64Array(rate / 5).map((_, n) => (n < 960 ? 0 : Math.sin((2 * Math.PI * hz * n) / rate) / 2));
  expect(measureSound({ samples, rate })).toMatchObject({
    onsetMs: expect.closeTo(20, 0),
    peakDb: expect.closeTo(-6, 1),
    speakerShare: expect.closeTo(share, 2),
  });
});

test.each(GUN_SOUNDS)("the %s is at full level within 1 ms, and strong from 1 to 4 kHz", (name) => {
  const { onsetMs, peakDb, levelDb, speakerShare, durationMs } = measureSound(read(name));
  expect(onsetMs).toBeLessThan(1);
  expect(peakDb).toBeGreaterThan(-0.2);
  expect(levelDb).toBeGreaterThan(-6);
  expect(speakerShare).toBeGreaterThan(0.7);
  expect(durationMs).toBeGreaterThan(600);
});

test.each(["marks", "set"])("the command %s is loud, and over long before the shortest hold", (name) => {
  const { onsetMs, peakDb, levelDb, speakerShare, durationMs } = measureSound(read(name));
  expect(onsetMs).toBeLessThan(100);
  expect(peakDb).toBeGreaterThan(-0.2);
  expect(levelDb).toBeGreaterThan(-9);
  expect(speakerShare).toBeGreaterThan(0.45);
  expect(durationMs).toBeLessThan(1200);
});

test("the sound that keeps the speaker awake is silent", () => expect(peakOf(read("silence").samples)).toBe(0));
