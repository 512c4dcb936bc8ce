// What tables and EVT files share: their rows, and the reading of one cell.
import Papa from "papaparse";
import { EVENT_LABEL, plainDigits, readText, tidyText } from "../../utils/typed.js";

export const MAX_ENTRIES = 5000;

const BIB = { name: "bib", max: 12 };
const NAME = { name: "name", max: 60 };
const CLUB = { name: "club", max: 60 };

/** A fault of the list, in words for its user. */
export class ListError extends Error {}

export const faultAt = (line, cause) => new ListError(`Line ${line}: ${cause}`);

export function checkCount(count) {
  if (count > MAX_ENTRIES) throw new ListError("A list can have 5,000 entries, and this has more. Split it by day.");
}

/** Calls `onRow({ line, cells, isBroken })` for each row that has text, until that returns true. */
export function eachRow(text, delimiter, onRow) {
  let line = 1;
  // A quote opens a cell only as its first character. A doubled one is within a cell.
  const spacedQuote = new RegExp(`[${delimiter}] +"(?!"[^${delimiter}\n])`, "g");
  Papa.parse(text.replace(spacedQuote, `${delimiter}"`), {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      const cells = data.map(tidyText);
      if (cells.some(Boolean) && onRow({ line, cells, isBroken: errors.length > 0 })) parser.abort();
      line += data.join("").split("\n").length;
    },
  });
}

export function checkQuotes({ line, isBroken }) {
  if (isBroken) throw faultAt(line, 'a quotation mark (") is not closed at the end of its cell.');
}

function readField(line, text, rule) {
  if (text.length <= rule.max) return text;
  const { value, error } = readText(text, rule);
  if (error) throw faultAt(line, error.replace("The", "the"));
  return value;
}

export const readEvent = (line, text) => readField(line, text, EVENT_LABEL);

/** Reads "3", "3.0", "Heat 3" or "3 of 4". Null for an empty cell, a dash or 0. */
export function readCount(line, text, noun) {
  if (/^[-–—]?$/.test(text)) return null;
  const [, digits] = plainDigits(text).match(/^[^\d-]{0,12}(\d{1,4})(?:[.,]0*| ?(?:of|\/) ?\d+)?$/i) ?? [];
  if (digits === undefined) throw faultAt(line, `the ${noun} "${text.slice(0, 30)}" is not a whole number.`);
  return Number(digits) || null;
}

/** Spreadsheets keep 007 as '007 or ="007", and may write 101 as 101.0. */
const plainBib = (text) => text.replace(/^(?:'(.+)|="(.*)"|(\d+)[.,]0+)$/, "$1$2$3");

export const readEntry = (line, { lane, bib, name, lastName, club }) => ({
  lane: readCount(line, lane, "lane"),
  bib: readField(line, plainBib(bib), BIB),
  name: readField(line, name, NAME),
  lastName,
  club: readField(line, club, CLUB),
});

export const joined = (...texts) => texts.filter(Boolean).join(" ");
