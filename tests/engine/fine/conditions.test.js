import { readingError, scanRace, suggestionFor } from "../../support/race/judge.js";

const clamp = (share) => Math.min(Math.max(share, 0), 1);
const pair = (traits) => [
  { lane: 1, crossingMs: 410, ...traits },
  { lane: 5, crossingMs: 705, ...traits },
];
const BLACK = [25, 25, 32];

test.each(
  Object.entries({
    noise: { noise: 9 },
    "a shaking camera": { shakePx: 3 },
    "a vest as bright as the track": { athletes: pair({ vest: [40, 130, 90] }) },
    "both directions at once": { athletes: [...pair(), { lane: 2, way: -1, metresPerS: 5, crossingMs: 600 }] },
    "a guide at the frame's edge": { guideX: 0.995 },
    "landscape footage": { width: 1280, height: 720, athletes: pair({ size: 1.5 }) },
    "a short window": { durationMs: 400, athletes: [{ crossingMs: 190 }] },
    "a change of exposure": { lightAt: (timeMs) => timeMs > 550 && (() => 0.85) },
    "overlapping lanes": {
      athletes: [
        { size: 2, groundY: 1150, metresPerS: 7, crossingMs: 650 },
        { size: 1.4, groundY: 1020, metresPerS: 7, crossingMs: 605 },
      ],
    },
  }),
)("times and suggests everyone despite %s", (_, conditions) => {
  const { fine, scan, athletes } = scanRace({ durationMs: 1200, athletes: pair(), ...conditions });
  for (const athlete of athletes) {
    expect(readingError(scan, athlete)).toBeLessThanOrEqual(4);
    expect(suggestionFor(fine.suggestions, athlete)).toBeDefined();
  }
  expect(fine.suggestions).toHaveLength(athletes.length);
});

test("a top and trousers of one colour are suggested once, at the height of the chest", () => {
  const entries = pair({ vest: BLACK, trousers: BLACK, metresPerS: 3 });
  const { fine, athletes } = scanRace({ durationMs: 1200, athletes: entries });
  expect(fine.suggestions.map(({ y }) => y)).toEqual(athletes.map(({ chestY }) => expect.closeTo(chestY, 1)));
});

test("times a runner who passes someone standing on the line", () => {
  const official = { lane: 3, metresPerS: 1.5, crossingMs: 300, restMs: 1500 };
  const { scan, athletes } = scanRace({ durationMs: 2400, athletes: [official, { lane: 2, crossingMs: 1210 }] });
  expect(readingError(scan, athletes[1])).toBeLessThanOrEqual(4);
});

test.each(
  Object.entries({
    flash: (timeMs) => timeMs > 300 && timeMs < 400 && (() => 1.7),
    cloud: (timeMs) => (x, y) => 1 - 0.45 * clamp((timeMs - 100 - x - y / 5) / 100),
    flare: (timeMs) => (x, y) => (Math.hypot(x - 0.7 * timeMs, y - 600) < 50 ? 1.5 : 1),
  }),
)("a %s suggests nothing", (_, lightAt) => {
  expect(scanRace({ fps: 24, durationMs: 1000, lightAt }).fine.suggestions).toEqual([]);
});
