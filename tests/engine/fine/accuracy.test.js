import { PACES, RATES, roughHeat, sprintFinal } from "../../support/race/heats.js";
import { readingError, readTime, scanRace, suggestionFor } from "../../support/race/judge.js";

/** 4 ms, or the time that a walker takes to cover a pixel and a half, which is all that the camera resolves. */
const limitFor = ({ speedPxPerS }) => Math.max(4, 1500 / speedPxPerS);

const heats = RATES.flatMap((fps, rate) =>
  PACES.map((metresPerS, pace) => ({ fps, metresPerS, way: (rate + pace) % 2 ? -1 : 1, seed: 10 * rate + pace + 1 })),
);

test.each(heats)("reads $metresPerS m/s going $way at $fps fps, with jitter and dropped frames", (heat) => {
  const { fine, scan, athletes } = scanRace(roughHeat(heat));
  const isCoarse = ({ crossingMs }) =>
    fine.coarse.some(({ fromMs, toMs }) => fromMs <= crossingMs && crossingMs <= toMs);
  const timed = athletes.filter((athlete) => !isCoarse(athlete));
  expect(timed.length).toBeGreaterThanOrEqual(athletes.length - 1);
  for (const athlete of timed) expect(readingError(scan, athlete)).toBeLessThanOrEqual(limitFor(athlete));
  expect(fine.direction).toBe(heat.way > 0 ? "ltr" : "rtl");
});

test.each([0, 8, 14, 23, 31])("orders finishers 5 ms apart at 30 fps, from %d ms after a frame", (afterMs) => {
  const entries = [4, 1, 7, 2].map((lane, place) => ({
    lane,
    metresPerS: 8 + place,
    crossingMs: 500 + afterMs + 5 * place,
  }));
  const { scan, athletes } = scanRace({ seed: afterMs + 1, durationMs: 1200, athletes: entries });
  const times = athletes.map((athlete) => readTime(scan, athlete));
  times.slice(1).forEach((time, place) => expect(time).toBeGreaterThan(times[place]));
});

test("suggests each torso of a final once, and measures its speed", () => {
  const { fine, athletes } = scanRace({ ...sprintFinal(1), layout: "ios" });
  expect(athletes.filter((athlete) => !suggestionFor(fine.suggestions, athlete))).toEqual([]);
  expect(fine.suggestions).toHaveLength(8);
  expect(fine.coarse).toEqual([]);
  expect(fine.speedPxPerS).toBeGreaterThan(athletes[7].speedPxPerS);
  expect(fine.speedPxPerS).toBeLessThan(1.1 * athletes[0].speedPxPerS);
});
