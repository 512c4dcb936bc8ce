// FinishLynx's result file for one heat, which meet software reads.
import { textDecode, textEncode } from "@borewit/text-codec";
import { format } from "date-fns/format";
import Papa from "papaparse";
import { formatOfficialTime, formatWind, officialMs } from "../timing/format.js";
import { splitHeatName } from "./nextHeat.js";
import { rankRace } from "./rankRace.js";
import { hasHandTimes } from "./wording.js";

/** Why a race cannot be a LIF yet, or null. The format has no room for doubt, so what is in doubt stays out. */
export function lifObstacle(race) {
  const { rows } = rankRace(race);
  const placed = rows.filter(({ place }) => place !== null);
  if (race.startEpochMs === null) return "It has no start, and so no race times.";
  if (!rows.some(({ place, status }) => place || status)) return "It has no results yet.";
  if (placed.some(({ needsRereading }) => needsRereading)) return "The line was moved. Read its marks again first.";
  const unnamed = race.listing && placed.find(({ label }) => label === "");
  if (unnamed) return `Place ${unnamed.place} has no name, which the meet's software needs. Name it first.`;
  const unsure = placed.find(({ tooClose }) => tooClose);
  return unsure ? `Place ${unsure.place} is too close to call. Call it on Result first.` : null;
}

/** `001-1-01.lif`, by which the meet's software finds a heat. Null for a race that is on no start list. */
export const lifName = ({ listing }) =>
  listing && `${listing.eventNumber.padStart(3, "0")}-${listing.round}-${String(listing.heat).padStart(2, "0")}.lif`;

/** `[last, first]`, as the start list had them. Failing that, the last word is the last name. */
function splitName(name, listedLastName) {
  if (listedLastName) return [listedLastName, name.slice(0, -listedLastName.length).trim()];
  const [, beforeComma, afterComma] = name.match(/^([^,]+), (.+)$/) ?? [];
  if (beforeComma) return [beforeComma, afterComma];
  const space = name.lastIndexOf(" ");
  return [name.slice(space + 1), name.slice(0, Math.max(space, 0))];
}

function heatFields(race) {
  const { event, heat: namedHeat } = splitHeatName(race.name);
  const { eventNumber, round, heat, distance } = race.listing ?? { eventNumber: 1, round: 1, heat: namedHeat ?? 1 };
  const title = `${race.isDemo ? "DEMO " : ""}${race.eventLabel || event || race.name}`;
  const wind = race.wind === null ? ["", ""] : [formatWind(race.wind), "M/S"];
  const startTime = format(Math.round(race.startEpochMs), "H:mm:ss.SSSS");
  return [eventNumber, round, heat, title, ...wind, "", "", "", distance, startTime];
}

function resultFields(race) {
  const rows = rankRace(race).rows.filter(({ place, status }) => place || status);
  const lastNames = new Map(race.entries.map(({ id, lastName }) => [id, lastName]));
  const isHand = hasHandTimes(race);
  const since = (mark, earlier) =>
    formatOfficialTime(officialMs(mark.raceTimeMs, isHand) - officialMs(earlier?.raceTimeMs ?? 0, isHand), isHand);
  const lapsOf = (marks) => marks.map((mark, index) => `${since(mark)} (${since(mark, marks[index - 1])})`).join();

  return rows.map((row, index) => {
    const name = splitName(row.entryId === null ? row.label : row.name, lastNames.get(row.entryId));
    const athlete = [row.place ?? row.status, row.bib, row.lane, ...name, row.club];
    if (row.status) return [...athlete, "", "", ""];
    // The splits end with the finish, also where there is no lap: CrossMgr takes its times from them alone.
    return [...athlete, since(row), "", since(row, rows[index - 1]), "", lapsOf([...row.splits, row])];
  });
}

/** The file's bytes: Windows-1252, or UTF-16 for names that need it. FinishLynx does not read UTF-8. */
export function resultsLif(race) {
  const text = `${Papa.unparse([heatFields(race), ...resultFields(race)])}\r\n`;
  const narrow = textEncode(text, "windows-1252");
  return textDecode(narrow, "windows-1252") === text ? narrow : textEncode(`\ufeff${text}`, "utf-16le");
}
