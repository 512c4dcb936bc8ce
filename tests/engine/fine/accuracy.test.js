import { PACES, RATES, roughHeat, sprintFinal } from "../../support/race/heats.js";
import { isWithin, readingError, readTime, scanRace, suggestionFor } from "../../support/race/judge.js";

/** 4 ms, or the time that a walker takes to cover a pixel and a half, which is all that the camera resolves. */
const limitFor = ({ speedPxPerS }) => Math.max(4, 1500 / speedPxPerS);

/** Half of the pairs of rate and pace, so that each rate and each pace comes up at least twice. */
const heats = RATES.flatMap((fps, rate) =>
  PACES.map((metresPerS, pace) => ({
    fps,
    metresPerS,
    way: pace < 2 === rate % 2 > 0 ? -1 : 1,
    seed: 10 * rate + pace + 1,
  })).filter((_, pace) => (rate + pace) % 2 === 0),
);

test.each(heats)("reads $metresPerS m/s going $way at $fps fps, with jitter and dropped frames", (heat) => {
  const { fine, scan, athletes } = scanRace(roughHeat(heat));
  for (const athlete of athletes) expect(readingError(scan, athlete)).toBeLessThanOrEqual(limitFor(athlete));
  expect(athletes.filter(({ crossingMs }) => isWithin(fine.coarse, crossingMs))).toEqual([]);
  expect(fine).toMatchObject({ direction: heat.way > 0 ? "ltr" : "rtl", moved: [] });
});

test.each([0, 14, 23])("orders finishers 5 ms apart at 30 fps, from %d ms after a frame", (afterMs) => {
  const entries = [4, 1, 7, 2].map((lane, place) => ({
    lane,
    metresPerS: 8 + place,
    crossingMs: 500 + afterMs + 5 * place,
  }));
  const { scan, athletes } = scanRace({ seed: afterMs + 1, durationMs: 1200, athletes: entries });
  const times = athletes.map((athlete) => readTime(scan, athlete));
  for (const athlete of athletes) expect(readingError(scan, athlete)).toBeLessThanOrEqual(4);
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
