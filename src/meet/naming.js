// Putting names to marks.
import { labelOf } from "./entries.js";

const MAX_REMEMBERED = 100;

const isUnnamed = ({ role, label }) => role === "finish" && label === "";

/** The first of `rankRace`'s marks that still needs a name; with `afterId`, the first after that mark. */
export function firstUnnamed(marks, afterId) {
  return marks.slice(marks.findIndex(({ id }) => id === afterId) + 1).find(isUnnamed);
}

const folded = (text) => text.toLowerCase();
export const isSameName = (one, other) => folded(one) === folded(other);

/** The entry that a typed bib or name stands for. "7" finds bib 007, unless there is a bib 7. */
export function findEntry(entries, text) {
  const isNumber = /^\d+$/.test(text);
  return (
    entries.find(({ bib, name }) => isSameName(bib, text) || isSameName(name, text)) ??
    entries.find(({ bib }) => isNumber && /^\d+$/.test(bib) && Number(bib) === Number(text))
  );
}

/** The entry for a bib or name that is on no list. */
export function typedEntry(id, text) {
  const isBib = /^\d{1,6}[a-z]?$/i.test(text);
  const [bib, name] = isBib ? [text, ""] : ["", text];
  return { id, lane: null, bib, name, lastName: "", club: "", status: null, isTyped: true };
}

/** The remembered names, each `{ name, usedMs }`, with `texts` used in a race at `usedMs`. */
export function remember(names, texts, usedMs) {
  const used = new Map(texts.map((name) => [folded(name), { name, usedMs }]));
  return [...used.values(), ...names.filter(({ name }) => !used.has(folded(name)))].slice(0, MAX_REMEMBERED);
}

/** Who ran last comes first, so that today's squad is at hand. */
export const inOrderOfUse = (names) =>
  [...names].sort((a, b) => b.usedMs - a.usedMs || (folded(a.name) < folded(b.name) ? -1 : 1)).map(({ name }) => name);

/**
 * Whom a finisher of `race` may be, as `{ label, entry }`: its entries by lane, or for a race with no start list the
 * remembered `names`, which keep their order as they become entries.
 */
export function athletesToOffer(race, names) {
  const remembered = race.listing ? [] : names.map((label) => ({ label, entry: findEntry(race.entries, label) }));
  const offered = new Set(remembered.map(({ entry }) => entry));
  const namedIds = new Set(race.marks.map(({ entryId }) => entryId));
  // A name that was typed and then taken off its mark was a slip.
  const others = race.entries
    .filter((entry) => !offered.has(entry) && (!entry.isTyped || entry.status !== null || namedIds.has(entry.id)))
    .sort((a, b) => (a.lane ?? Number.MAX_VALUE) - (b.lane ?? Number.MAX_VALUE))
    .map((entry) => ({ label: labelOf(entry), entry }));
  return [...remembered, ...others];
}

/** Those of `athletes` whose bib or name holds the typed `text`. */
export const matching = (athletes, text) =>
  athletes.filter(({ label, entry }) => folded(`${label} ${entry?.bib ?? ""}`).includes(folded(text)));

/** The names of a list that has nothing else, and so is a training squad. Null for any other list. */
export function squadOf([{ event, entries }, ...others]) {
  const isBare = others.length === 0 && !event && entries.every(({ lane, bib, name }) => name && !bib && !lane);
  return isBare && entries.length <= MAX_REMEMBERED ? entries.map(({ name }) => name) : null;
}
