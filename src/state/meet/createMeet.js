// The start list and the remembered names, and who is who in a race.
import * as z from "zod/mini";
import { createStore } from "zustand";
import { labelOf } from "../../meet/entries.js";
import { findEntry, isSameName, remember, squadOf, typedEntry } from "../../meet/naming.js";
import { nextListedHeat, raceFieldsOfHeat, racesOfList } from "../../meet/nextHeat.js";
import { MAX_LIST_BYTES, textOfFile, TOO_LARGE } from "../../meet/readStartList.js";
import { counted } from "../../utils/counted.js";
import { Athlete, HeatNumbers } from "../races/schema";

const StartList = z.object({
  id: z.string(),
  heats: z.array(z.extend(HeatNumbers, { event: z.string(), entries: z.array(Athlete) })),
});
const RememberedName = z.object({ name: z.string(), usedMs: z.number() });

/** A list that is being entered, with the user's `choice` of columns, and the `error` of a file that would not open. */
const NO_DRAFT = { text: "", fileName: null, error: null, choice: null };

export function createMeet({ newId, pickFile }, { storage, races, showToast }) {
  const store = createStore(() => ({ list: null, names: [], draft: NO_DRAFT }));
  storage.keepState(store, "startList", z.object({ list: z.nullable(StartList) }));
  storage.keepState(store, "names", z.object({ names: z.array(RememberedName) }));

  const allRaces = () => Object.values(races.store.getState().races);
  const setDraft = (fields) => store.setState({ draft: { ...NO_DRAFT, ...fields } });
  const amendDraft = (fields) => store.setState(({ draft }) => ({ draft: { ...draft, error: null, ...fields } }));
  const rememberNames = (texts, usedMs) => store.setState(({ names }) => ({ names: remember(names, texts, usedMs) }));

  async function openListFile() {
    try {
      const file = await pickFile(MAX_LIST_BYTES);
      if (file && !file.bytes) amendDraft({ error: TOO_LARGE });
      else if (file) setDraft({ text: textOfFile(file.bytes), fileName: file.name });
    } catch (error) {
      amendDraft({ error: error.message });
    }
  }

  /** Makes `heats` the start list. Bare names are only remembered, and so are those of a lone heat, for its reps. */
  function adoptList(heats) {
    const squad = squadOf(heats);
    if (heats.length === 1) rememberNames(heats[0].entries.map(({ name }) => name).filter(Boolean), Date.now());
    store.setState({ draft: NO_DRAFT, ...(!squad && { list: { id: newId(), heats } }) });
    if (squad) showToast(`${counted(squad.length, "name")} remembered, for any race with no start list.`, "success");
  }

  /** Opens the race of the list's heat at `index`, and creates it if need be. */
  function openHeat(index) {
    const { list } = store.getState();
    const race = racesOfList(list, allRaces()).get(index);
    if (race) races.openRace(race.id);
    else races.createRace(raceFieldsOfHeat(list, index));
  }

  /** The fields of the heat that follows `race` on the start list, with what was entered for it beforehand; or null. */
  function listedAfter(race) {
    const { list } = store.getState();
    const index = nextListedHeat(race, list, allRaces());
    if (index === null) return null;
    const fields = raceFieldsOfHeat(list, index);
    const { name, entries, wind } = racesOfList(list, allRaces()).get(index) ?? fields;
    return { ...fields, name, entries, wind };
  }

  /** A race's entries with `athlete`, which is `{ label, entry }`, among them, and `change(entry)` made to that one. */
  function enter(race, athlete, change) {
    const known = race.entries.find(({ id }) => id === athlete.entry?.id) ?? findEntry(race.entries, athlete.label);
    const found = known ?? typedEntry(newId(), athlete.label);
    const entry = { ...found, ...change(found) };
    if (entry.isTyped && entry.name) rememberNames([entry.name], Date.parse(race.createdAt));
    return {
      entry,
      entries: known ? race.entries.map((each) => (each === known ? entry : each)) : [...race.entries, entry],
    };
  }

  /** Gives a mark to an athlete, or with null takes its name off. The mark keeps the label, should it change heats. */
  function nameMark(raceId, markId, athlete) {
    if (!athlete) return races.updateMark(raceId, markId, { entryId: null, label: "" });
    const race = races.raceById(raceId);
    const { entry, entries } = enter(race, athlete, ({ status }) => ({ status: status === "DNS" ? null : status }));
    const named = { entryId: entry.id, label: labelOf(entry) };
    races.updateRace(raceId, {
      entries,
      marks: race.marks.map((mark) => (mark.id === markId ? { ...mark, ...named } : mark)),
    });
  }

  return {
    store,
    pasteList: (text) => setDraft({ text }),
    openListFile,
    chooseColumns: (choice) => amendDraft({ choice }),
    adoptList,
    removeList: () => store.setState({ list: null }),
    forgetName: (text) =>
      store.setState(({ names }) => ({ names: names.filter(({ name }) => !isSameName(name, text)) })),
    openHeat,
    listedAfter,
    nameMark,
    /** `status` is "DNS", "DNF", "DQ" or null. */
    setStatus(raceId, athlete, status) {
      races.updateRace(raceId, { entries: enter(races.raceById(raceId), athlete, () => ({ status })).entries });
    },
    /** Sets time zero so that `mark` has the time that a stopwatch gave it. */
    zeroFromStopwatch: (raceId, mark, timeMs) =>
      races.setTimeZero(raceId, { kind: "stopwatch", epochMs: mark.epochMs - timeMs, startSource: "manual" }),
  };
}
