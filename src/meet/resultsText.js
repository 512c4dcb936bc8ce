import { describeStart, formatWind } from "../timing/format.js";
import { labelOf } from "./entries.js";
import { describePrecision } from "./precision.js";
import { rankRace } from "./rankRace.js";
import { DEMO_NOTICE, describeDate, HAND_NOTICE, hasHandTimes, timeOfRace } from "./wording.js";

/**
 * A spreadsheet runs a cell that begins like a formula, and reads "007" as a number. So typed text never begins a line
 * and lines have no tabs; and should a line be split at commas or semicolons, no formula follows one.
 */
const asText = (typed) => typed.replace(/([,;]\s*)(?=["\s]*[=+\-@])/g, "$1'");

function athleteText({ label, bib, name, club }) {
  const details = [name && bib, club !== label && club].filter(Boolean);
  return asText(`${label || "(no name)"}${details.length > 0 ? ` (${details.join(" · ")})` : ""}`);
}

function lineOf(row) {
  const { place, placeText, status, timeText, gapText, handText, splits, note } = row;
  const lead = place ? placeText.replace(/\d$/, "$&.") : `${status ?? "No place"}:`;
  return [
    `${lead} ${athleteText(row)}`,
    timeText,
    gapText,
    handText && `hand time ${handText}`,
    splits.length > 0 && `splits ${splits.map((split) => split.timeText).join(" ")}`,
    note,
  ]
    .filter(Boolean)
    .join(" | ");
}

/** A race's results as plain text. */
export function resultsText(race, captures) {
  const { rows, waiting } = rankRace(race);
  const heading = [
    `Race: ${asText(race.name)}`,
    race.eventLabel && `Event: ${asText(race.eventLabel)}`,
    `Date: ${describeDate(timeOfRace(race))}`,
    `Start: ${describeStart(race)}${race.startEpochMs === null ? " (times of day)" : ""}`,
    race.wind !== null && `Wind: ${formatWind(race.wind)} m/s`,
    race.isDemo && DEMO_NOTICE,
  ];
  const lines = [
    ...rows.map(lineOf),
    ...waiting.map((entry) => `No time: ${athleteText({ ...entry, label: labelOf(entry) })}`),
  ];
  const foot = [describePrecision(race, captures), hasHandTimes(race) && HAND_NOTICE];
  const parts = [heading, lines, foot].map((part) => part.filter(Boolean).join("\n"));
  return `${parts.filter(Boolean).join("\n\n")}\n`;
}
