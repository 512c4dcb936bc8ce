// FinishLynx's EVT: a line for each heat, then an indented line for each of its entries.
import { checkCount, checkQuotes, eachRow, faultAt, joined, readCount, readEntry, readEvent } from "./fields.js";

const withoutComments = (text) => text.replace(/^;.*/gm, "");

/** A table without titles may also begin with three numbers, but none of its lines is indented. */
export function isEvt(text) {
  const lines = withoutComments(text).trimStart();
  return /^"?\w+"?(, *"?\d+"? *){2}(,(?!\d+,).*)?$/.test(lines.split("\n", 1)[0]) && /^[,\t ]+[^,\s]/m.test(lines);
}

function readHeat(line, [eventNumber, round = "", heat = "", name = "", ...rest]) {
  if (!/^\w{1,8}$/.test(eventNumber) || heat === "") {
    throw faultAt(line, "a heat begins with its event number, round and heat, and an entry with a comma or a tab.");
  }
  return {
    event: readEvent(line, name) || `Event ${eventNumber}`,
    eventNumber,
    round: readCount(line, round, "round") ?? 0,
    heat: readCount(line, heat, "heat") ?? 0,
    distance: /^[\d.]{1,8}$/.test(rest[5]) ? rest[5] : "",
    entries: [],
  };
}

export function readEvt(text) {
  const heats = [];
  const lineOfHeat = new Map();
  let count = 0;
  eachRow(withoutComments(text).replace(/^[\t ]/gm, ","), ",", (row) => {
    const { line, cells } = row;
    checkQuotes(row);
    if (cells[0] === "") {
      const [, bib, lane = "", lastName = "", firstName = "", club = ""] = cells;
      if (heats.length === 0) throw faultAt(line, "this entry comes before any heat.");
      checkCount(++count);
      const entry = readEntry(line, { lane, bib, name: joined(firstName, lastName), lastName, club });
      if (entry.bib || entry.name || entry.club) heats.at(-1).entries.push(entry);
      return;
    }
    const heat = readHeat(line, cells);
    const key = [heat.eventNumber, heat.round, heat.heat].join();
    if (lineOfHeat.has(key)) throw faultAt(line, `this heat is already on line ${lineOfHeat.get(key)}.`);
    lineOfHeat.set(key, line);
    checkCount(heats.push(heat));
  });
  return heats;
}
