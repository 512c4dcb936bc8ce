// Which column of a table is which.
import { eachRow, ListError } from "./fields.js";

/** The titles that each role goes by, without case, accents or signs. Of two columns the earlier title wins. */
const TITLES = {
  event: "event eventname race racename discipline disziplin wettbewerb epreuve prueba gren",
  eventNumber: "eventnumber eventno eventnr eventid",
  round: "round runde tour ronda",
  heat: "heat heatnumber heatno heatnr section wave lauf serie",
  lane: "lane lanenumber laneno lanenr ln bahn couloir calle bana",
  bib: "bib bibnumber bibno bibnr startnumber startno racenumber startnummer startnr stnr dossard dorsal number no nr num id",
  name: "name fullname athletename athlete runner competitor participant student athletes names nom nombre namn",
  firstName: "firstname first givenname forename vorname prenom fornamn",
  lastName: "lastname last surname familyname nachname apellido apellidos efternamn",
  club: "club clubname team teamname school schoolname affiliation house verein equipe equipo klubb",
};

/** A tab comes first, so that a pasted column of names is not split at their commas. */
const DELIMITERS = ["\t", ";", ",", "|"];
const HEAD_ROWS = 30;
const MAX_COLUMNS = 100;

const plainTitle = (cell) =>
  cell
    .normalize("NFD")
    .toLowerCase()
    .replace(/\(.*\)|[^a-z\d]/g, "");

function rolesOf(cells) {
  const titles = cells.map(plainTitle);
  const roles = cells.map(() => null);
  for (const [role, known] of Object.entries(TITLES)) {
    const title = known.split(" ").find((each) => titles.includes(each));
    if (title) roles[titles.indexOf(title)] = role;
  }
  const hasBothNames = roles.includes("firstName") && roles.includes("lastName");
  return roles.map((role) => (role === "name" && hasBothNames ? null : role));
}

const countOf = (values) => values.filter(Boolean).length;
const firstBest = (items, score) => items.reduce((best, item) => (score(item) > score(best) ? item : best));

/** The first rows as `delimiter` splits them, and the one that looks most like titles. */
function splitHead(text, delimiter) {
  const rows = [];
  eachRow(text, delimiter, ({ line, cells }) => {
    const kept = cells.slice(0, MAX_COLUMNS);
    return rows.push({ line, cells: kept, roles: rolesOf(kept) }) === HEAD_ROWS;
  });
  if (rows.length === 0) throw new ListError("The list is empty.");
  const fullest = firstBest(rows, ({ cells }) => countOf(cells));
  const likeliest = firstBest(rows, ({ roles }) => countOf(roles));
  // One known word may be an athlete's club, unless it heads the table.
  const known = countOf(likeliest.roles);
  const isKnown = known > 1 || (known === 1 && likeliest === fullest);
  const first = isKnown ? likeliest : rows.find(({ cells }) => countOf(cells) * 2 >= countOf(fullest.cells));
  // Known titles decide between delimiters. Failing those, the right one splits the most rows.
  const score = isKnown ? HEAD_ROWS + known : rows.filter(({ cells }) => cells.length > 1).length;
  return { delimiter, rows, first, isKnown, score };
}

/** Whether the athletes can be told apart, and no column that may hold their names was passed over. */
const hasAthletes = (roles, isChosen) =>
  roles.some((role) => /name/i.test(role ?? "")) ||
  (roles.some((role) => role === "bib" || role === "club") && (isChosen || roles.every(Boolean)));

/**
 * A table's layout: its `delimiter`, the `firstLine` of the table, whether that `hasTitles`, and for each column its
 * `roles` (a key of TITLES, or null) and a few `samples`. `isComplete` is false while the user has to say more.
 */
export function findColumns(text, choice) {
  const heads = DELIMITERS.map((delimiter) => splitHead(text, delimiter));
  const { delimiter, rows, first, isKnown } = firstBest(heads, ({ score }) => score);
  const table = rows.filter(({ line }) => line >= first.line);
  const width = isKnown ? first.cells.length : Math.max(...table.map(({ cells }) => cells.length));
  const samples = Array.from({ length: width }, (_, index) =>
    table
      .map(({ cells }) => cells[index])
      .filter(Boolean)
      .slice(0, 3),
  );
  const recognised = isKnown ? first.roles : samples.map(() => (width === 1 ? "name" : null));
  const { roles, hasTitles } = choice ?? { roles: recognised, hasTitles: isKnown };
  const isComplete = hasAthletes(roles, Boolean(choice));
  return { delimiter, firstLine: first.line, hasTitles, roles, samples, isComplete };
}
