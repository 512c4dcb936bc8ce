// A CSV or copied cells: a row for each entry.
import {
  checkCount,
  checkQuotes,
  eachRow,
  faultAt,
  joined,
  ListError,
  readCount,
  readEntry,
  readEvent,
} from "./fields.js";

const HEAT_HEADING = /^(.{0,80}?)[ ,:–-]*\b(heat \d+)(?: of \d+)?:?$/i;
const TOTAL = /^(grand )?totals?:?$/i;
/** Titles, headings and empty lanes add rows, but not this many. */
const ROWS_PER_ENTRY = 4;

/** A row's text by role. Columns that share a role are joined, as an event's distance and age group may be. */
function fieldsOf(cells, roles) {
  const fields = { event: "", eventNumber: "", round: "", heat: "", lane: "", bib: "", club: "" };
  roles.forEach((role, index) => {
    if (role) fields[role] = joined(fields[role], cells[index]);
  });
  const { firstName, name, lastName } = fields;
  return { ...fields, name: joined(firstName, name, lastName), lastName: lastName ?? (firstName ? name : "") ?? "" };
}

/** The heat that a row belongs to. An empty cell repeats the one above it, as merged cells are saved. */
function heatAfter(above, line, fields) {
  const isRoundNamed = fields.round !== "" && !/^\d+$/.test(fields.round);
  const title = fields.event || above.title;
  const eventNumber = fields.eventNumber || (title === above.title ? above.eventNumber : "");
  const isSameEvent = title === above.title && eventNumber === above.eventNumber;
  const usual = isSameEvent ? above : { roundName: "", round: 1, heat: 1 };
  if (!/^\w{0,8}$/.test(eventNumber)) throw faultAt(line, "an event number has up to 8 digits and letters.");
  const roundName = isRoundNamed ? fields.round : usual.roundName;
  return {
    title,
    eventNumber,
    roundName,
    event: readEvent(line, joined(title || (eventNumber && `Event ${eventNumber}`), roundName)),
    round: (isRoundNamed ? null : readCount(line, fields.round, "round")) ?? usual.round,
    heat: readCount(line, fields.heat, "heat") ?? usual.heat,
  };
}

/** Gathers entries into heats, in the order that those first appear. Events are numbered unless the list does it. */
function createHeats() {
  const events = new Map();
  const heats = new Map();
  return {
    add({ event, eventNumber, round, heat }, entry, line) {
      const eventKey = `${eventNumber} ${event.toLowerCase()}`;
      if (!events.has(eventKey)) events.set(eventKey, { event, eventNumber: eventNumber || String(events.size + 1) });
      const key = `${eventKey} ${round} ${heat}`;
      if (!heats.has(key)) heats.set(key, { ...events.get(eventKey), round, heat, entries: [], lanes: new Map() });
      const { entries, lanes } = heats.get(key);
      // Neighbours may share a lane, as in an 800 m. Any other repeat means that two heats have run together.
      if (entry.lane !== null && lanes.has(entry.lane) && entries.at(-1).lane !== entry.lane) {
        const cause = `lane ${entry.lane} of this heat is already taken on line ${lanes.get(entry.lane)}.`;
        throw faultAt(line, `${cause} Check the Event and Heat columns.`);
      }
      lanes.set(entry.lane, line);
      entries.push(entry);
    },
    list: () => [...heats.values()].map(({ lanes, ...heat }) => ({ ...heat, distance: "" })),
  };
}

/** The rows with their `words`, and `isLone` for those of one cell. It stops early on a list that is far too long. */
function rowsOf(text, delimiter) {
  const rows = [];
  eachRow(text, delimiter, (row) => {
    const filled = row.cells.filter(Boolean);
    if (!TOTAL.test(filled[0])) rows.push({ ...row, words: filled.join(" "), isLone: filled.length === 1 });
    checkCount(rows.length / ROWS_PER_ENTRY);
  });
  return rows;
}

/** The fields of each row that heads a block: "Heat 2", "100 m Heat 2", or an event's name above repeated titles. */
function findHeadings(rows, titles, roles) {
  const headings = new Map();
  const namesEvents = !roles.includes("event") && rows.filter(({ words }) => words === titles).length > 1;
  rows.forEach((row, index) => {
    if (!row.isLone || row.words === titles) return;
    const [, event, heat] = row.words.match(HEAT_HEADING) ?? [];
    const [below, further] = rows.slice(index + 1, index + 3).map(({ words }) => words);
    const isAboveTitles = below === titles || (further === titles && below.match(HEAT_HEADING)?.[1] === "");
    if (heat) headings.set(row, fieldsOf([event, heat], ["event", "heat"]));
    else if (namesEvents && isAboveTitles) headings.set(row, fieldsOf([row.words], ["event"]));
  });
  return headings;
}

/** One cell of words, outside the columns for names, events and heats. */
const isRemark = ({ isLone, words }, { name, event, heat }) =>
  isLone && !(name || event || heat) && !/^\S*\d\S*$/.test(words);

/** `columns` are from `findColumns`. */
export function readTable(text, { delimiter, firstLine, hasTitles, roles, isComplete }) {
  if (!isComplete) throw faultAt(firstLine, "no column is known to hold names. Say which is which.");
  const rows = rowsOf(text, delimiter);
  const titles = hasTitles ? rows.find(({ line }) => line === firstLine)?.words : null;
  const headings = findHeadings(rows, titles, roles);
  const heats = createHeats();
  let heat = { title: "", eventNumber: "", roundName: "", round: 1, heat: 1 };
  let remark = null;
  let count = 0;

  for (const row of rows) {
    const { line, cells, words } = row;
    if (words === titles || (line < firstLine && !headings.has(row))) continue;
    checkQuotes(row);
    if (cells.slice(roles.length).some(Boolean)) {
      throw faultAt(line, `there are more cells than columns. Put quotes round a cell that holds "${delimiter}".`);
    }
    const fields = headings.get(row) ?? fieldsOf(cells, roles);
    if (isRemark(row, fields)) {
      if (!roles.includes("event")) remark ??= row;
      continue;
    }
    heat = heatAfter(heat, line, fields);
    if (!fields.name && !fields.bib && !fields.club) continue;
    // Below the last entry it is a footer. Between entries it may have begun an event that no column names.
    if (remark) throw faultAt(remark.line, `"${remark.words.slice(0, 30)}" is neither an entry nor a heat.`);
    checkCount(++count);
    heats.add(heat, readEntry(line, fields), line);
  }
  if (count === 0) throw new ListError("The list has titles, but no entries.");
  return heats.list();
}
