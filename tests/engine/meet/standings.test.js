import { athletesByRep, racesByDay, racesByEvent, rankAcrossHeats } from "../../../src/meet/standings.js";
import { entry, markAt, raceWith, START_MS } from "../../support/meetRaces.js";

/** `times` gives each athlete's ms by name. */
const heat = (name, times, fields) =>
  raceWith(
    Object.entries(times).map(([entryId, ms]) => markAt(ms, { entryId })),
    { name, entries: Object.keys(times).map((athlete) => entry(athlete)), ...fields },
  );
const placesOf = ({ rows }) => rows.map(({ placeText, label }) => `${placeText} ${label}`);

test("days come latest first, and hold only races with results", () => {
  const later = heat("Later", { A: 1 }, { startEpochMs: START_MS + 86400000 });
  expect(racesByDay([heat("First", { A: 1 }), heat("Empty", {}), later])).toMatchObject([
    { day: "Sun 10 May 2026", races: [{ name: "Later" }] },
    { day: "Sat 9 May 2026", races: [{ name: "First" }] },
  ]);
});

test("an event is known by its label, or by its heats' names", () => {
  const races = [
    heat("100m Heat 1", {}),
    heat("Final", {}, { eventLabel: "100 M" }),
    heat("Rep 1", {}),
    heat("Rep 2", {}),
    heat("100m Heat 1", {}, { isDemo: true }),
    heat("100m Heat 1", {}, { listing: { round: 2 } }),
  ];
  expect(racesByEvent(races).map(({ event, races: heats }) => [event, heats.length])).toEqual([
    ["100m", 2],
    ["No event", 2],
    ["Demo", 1],
    ["100m, round 2", 1],
  ]);
});

test("across heats equal times share a place, a heat keeps its order, and hand times stand apart", () => {
  const [automatic, hand] = rankAcrossHeats([
    heat("Heat 1", { A: 12301, C: 12309, E: 13000 }),
    heat("Heat 2", { B: 12305, D: 12500 }),
    heat("Heat 3", { F: 11000 }, { startSource: "manual" }),
    heat("Heat 4", { G: 10000 }, { startEpochMs: null }),
  ]);
  expect(placesOf(automatic)).toEqual(["1 A", "1 B", "3 C", "4 D", "5 E"]);
  expect([hand.isHand, placesOf(hand)]).toEqual([true, ["1 F"]]);
});

test("an athlete's reps are gathered by name, with the best picked out", () => {
  const reps = [heat("Rep 1", { Ana: 8000, Bo: 7900 }), heat("Rep 2", { Bo: 8100 }), heat("Rep 3", { ANA: 7800 })];
  expect(athletesByRep(reps)).toMatchObject([
    {
      label: "Ana",
      reps: [
        { rep: 1, isBest: false },
        { rep: 3, isBest: true },
      ],
    },
    { label: "Bo", reps: [{ rep: 1, isBest: true }, { rep: 2 }] },
  ]);
});

test("namesakes are told apart by their bibs alone", () => {
  const withBib = (bib) => heat("Rep", { Ana: 8000 }, { entries: [entry("Ana", { bib })] });
  expect(athletesByRep(["1", ""].map(withBib))).toHaveLength(1);
  expect(athletesByRep(["1", "2"].map(withBib))).toHaveLength(2);
});
