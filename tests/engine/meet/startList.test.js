import { textEncode } from "@borewit/text-codec";
import fc from "fast-check";
import Papa from "papaparse";
import { nextListedHeat, raceFieldsOfHeat } from "../../../src/meet/nextHeat.js";
import { previewStartList, readStartList } from "../../../src/meet/readStartList.js";
import { tidyText } from "../../../src/utils/typed.js";
import { raceWith } from "../../support/meetRaces.js";

const TITLES = "Event,Heat,Lane,Bib,Name,Club";
const CSV = `${TITLES}\n100 m,1,2,007,Runner Álpha,"South, East"\n100 m,1,3,18B,Runner Bravo,\n100 m,2,2,9,Runner Zülu,Hill\n`;
const EVT = `; a comment, with a comma\n1,1,1,100 m,,,,,,100\n,007,2,Álpha,Runner,"South, East"\n\t18B,3,Bravo,Runner\n1,1,2,100 m\n 9,2,Zülu,Runner,Hill,,\n`;
const RIGHT = ["100 m/1/2/007/Runner Álpha/South, East", "100 m/1/3/18B/Runner Bravo/", "100 m/2/2/9/Runner Zülu/Hill"];

const linesOf = (heats) =>
  heats.flatMap(({ event, heat, entries }) =>
    entries.map(({ lane, bib, name, club }) => [event, heat, lane, bib, name, club].join("/")),
  );
const read = (text, encoding) => linesOf(readStartList(textEncode(text, encoding)));

test.each([
  ["a CSV", CSV],
  ["Excel's UTF-8", `\ufeff${CSV.replaceAll("\n", "\r\n")}`],
  ["Windows-1252", CSV, "windows-1252"],
  ["UTF-16", `\ufeff${CSV}`, "utf-16le"],
  ["an old Mac's line ends", CSV.replaceAll("\n", "\r")],
  ["spaces after the commas", CSV.replace(/,(?! )/g, ", ")],
  ["a title, a repeated header and a total", `Club evening\n\n${CSV.replace("100 m,2", `${TITLES}\n$&`)}Total,3,7\n`],
  [
    "merged cells, split names and other titles",
    "RACE;Heat No.;Ln;No.;Surname;First name;School\n100 m;Heat 1;2.0;'007;Álpha;Runner;South, East\n;;3;18B;Bravo;Runner\n;;4\n;2;2;9.0;Zülu;Runner;Hill",
  ],
  [
    "a block for each heat",
    "Club evening\n100 m\nHeat 1\nName\tLane\tBib\tClub\nRunner Álpha\t2\t007\tSouth, East\nRunner Bravo\t3\t18B\n\n100 m - Heat 2 of 2\nName\tLane\tBib\tClub\nRunner Zülu\t2\t9\tHill",
  ],
  ["an EVT", EVT],
  ["an EVT in UTF-16", `\ufeff${EVT}`, "utf-16le"],
])("%s is read right", (_, ...saved) => expect(read(...saved)).toEqual(RIGHT));

test("an EVT keeps its event number, round, distance and last names", () => {
  expect(readStartList(textEncode("12B,2,1,4x100 m,,,,,,400\n,,1,North AC,,NAC   A\n"))).toEqual([
    {
      ...{ event: "4x100 m", eventNumber: "12B", round: 2, heat: 1, distance: "400" },
      entries: [{ lane: 1, bib: "", name: "North AC", lastName: "North AC", club: "NAC A" }],
    },
  ]);
});

test("a bare column of names is one heat, and captions begin others", () => {
  expect(read("Alpha\nBravo\n")).toEqual(["/1///Alpha/", "/1///Bravo/"]);
  expect(read("Lane,Name\nHeat 1\n1,Alpha\nHeat 2:\n1,Bravo\nPrinted today")).toEqual(["/1/1//Alpha/", "/2/1//Bravo/"]);
});

test("unknown columns are asked about, and then read as the user says", () => {
  const text = "Tor\tZawodnik\tKat\tBieg\n3\tAlpha\tU15\t60 m\n";
  const { error, columns } = previewStartList(text);
  expect(error).toMatch(/Say which is which/);
  expect(columns.samples[1]).toEqual(["Zawodnik", "Alpha"]);
  const { heats } = previewStartList(text, { roles: ["lane", "name", "event", "event"], hasTitles: true });
  expect(linesOf(heats)).toEqual(["U15 60 m/1/3//Alpha/"]);
});

test.each([
  [" \n", "The list is empty."],
  [",,\n,,", "The list is empty."],
  [TITLES, "no entries"],
  ["PK\u0003\u0004\u0000", "not a CSV or EVT"],
  [`${CSV}100 m,2,left,1,A,B`, 'Line 5: the lane "left" is not a whole number.'],
  [`${TITLES}\n100 m,1,1,1,"Two\nlines",B\n100 m,1,2,1,A,South, East`, "Line 4: there are more cells than columns"],
  [`${CSV}100 m,2,3,1,"A,B\n100 m,2,4,1,C,D`, "Line 5: a quotation mark"],
  [`${CSV}100 m,1,2,1,A,B`, "Line 5: lane 2 of this heat is already taken on line 2."],
  [`${CSV}100 m,2,3,1,${"x".repeat(61)},B`, "Line 5: the name can have 60 characters"],
  ["Lane,Name\n1,Alpha\n200 m Boys\n2,Bravo", 'Line 3: "200 m Boys" is neither an entry nor a heat.'],
  [`${EVT}1,1,2,100 m`, "Line 7: this heat is already on line 5."],
  [`${EVT}Runner Golf`, "Line 7: a heat begins with"],
  [`Name\n${"Alpha\n".repeat(5001)}`, "5,000 entries"],
  ["x".repeat(5000001), "5 MB"],
])("bad list %# is refused with its cause", (text, message) => expect(() => read(text)).toThrow(message));

test("any names and clubs survive any delimiter", () => {
  const text = fc
    .string({ unit: fc.constantFrom(...",;|\" aé女='"), maxLength: 10 })
    .map((typed) => tidyText(`x${typed}`).replace(/[,;|] "/g, "_"));
  const property = (pairs, delimiter) => {
    const rows = pairs.map(([name, club], index) => [index + 1, name, club]);
    const { heats } = previewStartList(Papa.unparse([["Lane", "Name", "Club"], ...rows], { delimiter }));
    expect(heats[0].entries.map(({ lane, name, club }) => [lane, name, club])).toEqual(rows);
  };
  const pairs = fc.array(fc.tuple(text, text), { minLength: 1 });
  fc.assert(fc.property(pairs, fc.constantFrom(",", ";", "\t"), property), { seed: 6 });
  expect(read('Name,Club\n"A, ""B""",C')).toEqual(['/1///A, "B"/C']);
});

test("any text gives heats or a message, and never a crash", () => {
  const piece = fc.constantFrom(",", ";", "\t", "\n", '"', " ", "1", "1,1,1", "Name", "Heat", "Lane", "Round", "x");
  const property = (pieces) => {
    const { heats, error } = previewStartList(pieces.join(""));
    expect(heats?.length > 0 || error.length > 0).toBe(true);
  };
  fc.assert(fc.property(fc.array(piece, { maxLength: 30, size: "max" }), property), { seed: 6, numRuns: 300 });
});

test("the next heat is the first on the list that is yet to be run", () => {
  const list = { id: "list", heats: readStartList(textEncode(`${CSV}${"E".repeat(60)},1,1,1,Runner Golf,`)) };
  const [first, second, third] = list.heats.map((_, index) => raceWith([], raceFieldsOfHeat(list, index)));
  expect(second).toMatchObject({ name: "100 m Heat 2", eventLabel: "100 m", entries: [{ bib: "9", status: null }] });
  expect(third.name).toBe(`${"E".repeat(53)} Heat 1`);
  expect(nextListedHeat(first, list, [first, { ...second, startEpochMs: null }])).toBe(1);
  expect(nextListedHeat(first, list, [first, second])).toBe(2);
  expect(nextListedHeat(third, list, [])).toBeNull();
  expect(nextListedHeat(raceWith([]), list, [])).toBeNull();
});
