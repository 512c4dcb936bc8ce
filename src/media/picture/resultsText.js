import { describeStart } from "../../timing/format.js";
import { DEMO_NOTICE, describeDate, HAND_NOTICE, hasHandTimes, withoutBidiControls } from "./wording.js";

/**
 * A spreadsheet runs a cell that begins like a formula, and reads "007" as a number. So typed text never begins a line
 * and lines have no tabs; and should a line be split at commas or semicolons, no formula follows one.
 */
const asText = (typed) => withoutBidiControls(typed).replace(/([,;])\s*(?=["=+\-@])/g, "$1 '");

function lineOf({ place, label, timeText, gapText, handText }) {
  const details = [gapText, handText && `hand time ${handText}`].filter(Boolean);
  return [`${place ? `${place}.` : "No place:"} ${asText(label) || "(no name)"}`, timeText, ...details].join(" | ");
}

/** A race's `results`, from `rankMarks`, as plain text. */
export function resultsText(race, results) {
  const heading = [
    `Race: ${asText(race.name)}`,
    race.eventLabel && `Event: ${asText(race.eventLabel)}`,
    `Date: ${describeDate(race.startEpochMs ?? race.createdAt)}`,
    `Start: ${describeStart(race)}${race.startEpochMs === null ? " (times of day)" : ""}`,
    race.isDemo && DEMO_NOTICE,
  ].filter(Boolean);
  const parts = [heading, results.map(lineOf), ...(hasHandTimes(race) ? [[HAND_NOTICE]] : [])];
  return `${parts.map((lines) => lines.join("\n")).join("\n\n")}\n`;
}
