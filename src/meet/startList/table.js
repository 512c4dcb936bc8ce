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

const HEAT_CAPTION = /^heat \d+( of \d+)?:?$/i;
const TOTAL = /^(grand )?totals?:?$/i;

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

/** A row with one cell of words, outside the columns for names, events and heats. */
function isCaption(cells, fields) {
  const filled = cells.filter(Boolean);
  return filled.length === 1 && !(fields.name || fields.event || fields.heat) && !/^\S*\d\S*$/.test(filled[0]);
}

/** `columns` are from `findColumns`. */
export function readTable(text, { delimiter, firstLine, hasTitles, roles, isComplete }) {
  if (!isComplete) throw new ListError(`Line ${firstLine}: no column is known to hold names. Say which is which.`);
  const heats = createHeats();
  let heat = { title: "", eventNumber: "", roundName: "", round: 1, heat: 1 };
  let titles = null;
  let caption = null;
  let count = 0;

  eachRow(text, delimiter, (row) => {
    const { line, cells } = row;
    if (line < firstLine) return;
    checkQuotes(row);
    const words = joined(...cells.slice(0, roles.length));
    if (hasTitles && line === firstLine) titles = words;
    if (words === titles || TOTAL.test(cells.find(Boolean))) return;
    if (cells.slice(roles.length).some(Boolean)) {
      throw faultAt(line, `there are more cells than columns. Put quotes round a cell that holds "${delimiter}".`);
    }
    const fields = HEAT_CAPTION.test(words) ? fieldsOf([words.replace(":", "")], ["heat"]) : fieldsOf(cells, roles);
    if (isCaption(cells, fields)) {
      if (!roles.includes("event")) caption ??= { line, words };
      return;
    }
    heat = heatAfter(heat, line, fields);
    if (!fields.name && !fields.bib && !fields.club) return;
    // Below the last entry it is a footer. Between entries it may have begun an event that no column names.
    if (caption) throw faultAt(caption.line, `"${caption.words.slice(0, 30)}" is neither an entry nor a heat.`);
    checkCount(++count);
    heats.add(heat, readEntry(line, fields), line);
  });
  if (count === 0) throw new ListError("The list has titles, but no entries.");
  return heats.list();
}
