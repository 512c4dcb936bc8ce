import { format } from "date-fns/format";
import Papa from "papaparse";
import { describeStart, formatOfficialTime, formatWind } from "../timing/format.js";
import { describePrecision } from "./precision.js";
import { rankRace } from "./rankRace.js";
import { DEMO_NOTICE, hasHandTimes, timeOfRace } from "./wording.js";

const TITLES = "Event,Race,Place,Lane,Bib,Name,Club,Time,Gap,Wind,Splits,Note,Start,Precision,Date".split(",");

/**
 * A cell that a spreadsheet shows as written. Left alone it would turn 1:01.68 into a time of day, 007 into 7 and 3-4
 * into a date, and would run a name that begins like a formula.
 */
function asText(text) {
  if (/^[1-9]\d{0,9}$/.test(text)) return text;
  if (/^[+-]?\.?\d[\d .:/eE%-]{0,200}$|^(true|false)$/i.test(text)) return `="${text}"`;
  return text.replace(/(^|[,;]\s*)(?=["\s]*[=+\-@])/g, "$1'");
}

function rowsOfRace(race, captures) {
  const { rows, waiting } = rankRace(race);
  const isHand = hasHandTimes(race);
  // A mark without a race time shows its time of day, or "before start".
  const timeOf = ({ raceTimeMs, handText, timeText }) =>
    raceTimeMs === null || raceTimeMs < 0 ? timeText : handText || formatOfficialTime(raceTimeMs, false);
  const wind = race.wind === null ? "" : formatWind(race.wind);
  const about = [describeStart(race), describePrecision(race, captures), format(timeOfRace(race), "yyyy-MM-dd HH:mm")];

  const cellsOf = ({ lane, bib, name, club }, { place = "", time = "", gap = "", splits = "", note }) => [
    ...[race.eventLabel, race.name].map(asText),
    place,
    lane ?? "",
    ...[bib, name, club, time, gap, wind, splits].map(asText),
    [note, race.isDemo && DEMO_NOTICE].filter(Boolean).join(". "),
    ...about,
  ];
  return [
    ...rows.map((row) =>
      cellsOf(row.name || row.bib || row.club ? row : { ...row, name: row.label }, {
        place: row.place ?? row.status ?? "",
        time: timeOf(row),
        gap: isHand ? "" : row.gapText,
        splits: row.splits.map(timeOf).join(" "),
        note: row.note,
      }),
    ),
    ...waiting.map((entry) => cellsOf(entry, { note: "no time" })),
  ];
}

/**
 * The results of `races` as the text of one CSV file. Its byte order mark makes Excel read the accents. Where numbers
 * have a decimal comma, Excel expects ";" as the `delimiter`.
 */
export function resultsCsv(races, captures, delimiter = ",") {
  const rows = races.flatMap((race) => rowsOfRace(race, captures));
  return `\ufeff${Papa.unparse([TITLES, ...rows], { delimiter })}\r\n`;
}
