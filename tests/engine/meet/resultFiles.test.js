import { textDecode } from "@borewit/text-codec";
import fc from "fast-check";
import Papa from "papaparse";
import { resultsCsv } from "../../../src/meet/resultsCsv.js";
import { lifName, lifObstacle, resultsLif } from "../../../src/meet/resultsLif.js";
import { resultsText } from "../../../src/meet/resultsText.js";
import { tidyText } from "../../../src/utils/typed.js";
import { entry, markAt as at, raceWith } from "../../support/meetRaces.js";

const CAPTURES = [{ id: "capture", clockErrorMs: 15 }];
const HAND = { startSource: "manual", startErrorMs: null };
const HEAT = raceWith(
  [at(27101, { entryId: "A" }), at(55381, { entryId: "A" }), at(61672, { entryId: "B" }), at(62000, { entryId: "C" })],
  {
    name: "400 m Heat 2",
    eventLabel: "400 m",
    wind: -0.4,
    listing: { eventNumber: "7", round: 1, heat: 2, distance: "400" },
    entries: [
      entry("Runner van Álpha", { id: "A", lastName: "van Álpha", lane: 2, bib: "007", club: "South, East" }),
      entry("Runner Bravo", { id: "B", lane: 3, bib: "18B" }),
      entry("Charlie", { id: "C", lane: 4, status: "DQ" }),
      entry("Delta", { lane: 5, status: "DNS" }),
      entry("Echo", { lane: 6 }),
    ],
  },
);
const lifLines = (race) => textDecode(resultsLif(race), "windows-1252").split("\r\n");
const csvRows = (race) => Papa.parse(resultsCsv([race], CAPTURES), { header: true, skipEmptyLines: true }).data;
const named = (name, fields) => raceWith([at(12310, { entryId: name })], { entries: [entry(name)], ...fields });

test("shared text gives places, times, splits, statuses and precision", () => {
  expect(resultsText(HEAT, CAPTURES).split("\n")).toEqual([
    "Race: 400 m Heat 2",
    "Event: 400 m",
    "Date: 9 May 2026, 14:25",
    "Start: gun start",
    "Wind: -0.4 m/s",
    "",
    "1. Runner van Álpha (007 · South, East) | 0:55.39 | splits 0:27.11",
    "2. Runner Bravo (18B) | 1:01.68 | +6.29",
    "DQ: Charlie",
    "DNS: Delta",
    "No time: Echo",
    "",
    "Gaps ±0.004 s, times ±0.04 s",
    "",
  ]);
});

test("shared text names a hand start, the demo and a close finish, and leaves a name as typed", () => {
  expect(resultsText(named('A, "B"', { ...HAND, isDemo: true }), CAPTURES)).toMatch(
    /Start: hand start\nDemo: .*\n\n1\. A, "B" \| 0:12\.31 \| hand time 12\.4h\n\nGaps.*hand times.*\nStarted by hand/,
  );
  expect(resultsText(raceWith([at(11067), at(11068)]), CAPTURES)).toMatch(/2\? \(no name\).*too close to call/);
});

test("a LIF has its start list's numbers, 11 heat fields and a line for each result", () => {
  expect(lifName(HEAT)).toBe("007-1-02.lif");
  expect(lifLines(HEAT)).toEqual([
    "7,1,2,400 m,-0.4,M/S,,,,400,14:25:33.4360",
    '1,007,2,van Álpha,Runner,"South, East",55.39,,55.39,,"27.11 (27.11),55.39 (28.28)"',
    "2,18B,3,Bravo,Runner,,1:01.68,,6.29,,1:01.68 (1:01.68)",
    "DQ,,4,Charlie,,,,,",
    "DNS,,5,Delta,,,,,",
    "",
  ]);
});

test("a LIF is UTF-16 where a name needs it", () => {
  const bytes = resultsLif(named("Łucja"));
  expect([...bytes.slice(0, 2)]).toEqual([0xff, 0xfe]);
  expect(textDecode(bytes, "utf-16le")).toContain("1,,,Łucja,,,12.31");
});

test("a LIF is refused while it would hide a doubt", () => {
  expect(lifObstacle(HEAT)).toBeNull();
  expect(lifObstacle({ ...HEAT, startEpochMs: null })).toMatch(/no start/);
  expect(lifObstacle({ ...HEAT, marks: [at(50000)] })).toMatch(/Place 1 has no name/);
  expect(lifObstacle(raceWith([at(11067), at(11068)]))).toMatch(/too close to call/);
  expect(lifObstacle(raceWith([at(11067, { needsRereading: true })]))).toMatch(/line was moved/);
});

test("a CSV keeps accents, bibs and times as they are written", () => {
  expect(resultsCsv([HEAT], CAPTURES, ";")).toMatch(/^\ufeffEvent;Race;Place;/);
  expect(csvRows(HEAT)).toMatchObject([
    { Place: "1", Bib: '="007"', Name: "Runner van Álpha", Time: '="55.39"', Splits: '="27.11"', Wind: '="-0.4"' },
    { Place: "2", Bib: "18B", Time: '="1:01.68"', Gap: '="+6.29"', Precision: "Gaps ±0.004 s, times ±0.04 s" },
    { Place: "DQ", Time: "" },
    { Place: "DNS", Time: "" },
    { Place: "", Name: "Echo", Note: "no time" },
  ]);
});

test("a hand time never passes for an automatic one", () => {
  expect(lifLines(named("A", HAND))[1]).toBe("1,,,A,,,12.4,,12.4,,12.4 (12.4)");
  expect(csvRows(named("A", HAND))[0]).toMatchObject({ Time: "12.4h", Start: "hand start" });
});

test("text, CSV and LIF give the same places and times", () => {
  const property = (seconds) => {
    const race = raceWith(seconds.map((second) => at(second * 1003)));
    const short = (time) => time.replace(/^0:0?/, "");
    const inText = [...resultsText(race, CAPTURES).matchAll(/^(\d+)\. .*? \| (\S+)/gm)];
    const expected = inText.map(([, place, time]) => [place, short(time)]);
    expect(expected).toHaveLength(seconds.length);
    expect(csvRows(race).map(({ Place, Time }) => [Place, Time.slice(2, -1)])).toEqual(expected);
    const inLif = lifLines(race).slice(1, -1);
    expect(inLif.map((line) => line.split(",")).map((cells) => [cells[0], cells[6]])).toEqual(expected);
  };
  fc.assert(fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 9000 }), { minLength: 1 }), property), { seed: 4 });
});

test("no typed text begins a spreadsheet's cell with a formula", () => {
  const typed = fc.string({ unit: fc.constantFrom(...'=+-@",;\t\n a1'), minLength: 1 }).map(tidyText);
  const property = (name, eventLabel, athlete) => {
    const race = named(athlete, { name, eventLabel });
    const cells = [
      ...resultsText(race, CAPTURES).split(/[\n\t,;]/),
      ...Object.values(csvRows(race)[0]).flatMap((cell) => cell.replace(/^="[^"]*"$/, "").split(";")),
    ];
    expect(cells.filter((cell) => /^["\s]*[=+\-@]/.test(cell))).toEqual([]);
  };
  fc.assert(fc.property(typed, typed, typed, property), { seed: 4 });
});
