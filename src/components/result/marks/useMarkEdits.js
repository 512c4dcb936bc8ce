import { useState } from "react";
import { isSameBody } from "../../../media/viewer/athletes.js";
import { undoOf } from "../../../state/races/createMarks";
import { counted } from "../../../utils/counted.js";
import { useApp } from "../../common/appContext";

const nameOf = ({ label, timeText }) => label || `the mark at ${timeText}`;

/** What a reading depends on: a capture that has been moved or scanned again has taken its marks beyond Undo. */
const basisOf = (capture) => capture && [capture.raceId, capture.shiftMs, capture.imagePath].join();

/** Every change that the judge makes to a race's marks, each one step of Undo. `review` is from `reviewAthletes`. */
export function useMarkEdits(race, review) {
  const { races, captures } = useApp();
  const [history, setHistory] = useState([]);
  const basisById = (id) => basisOf(captures.captureById(id));

  /** Remembers what has changed since the race was `before`. Its Undo will go to `point`, and tell what it has `said`. */
  function note(name, point, said, before) {
    const undo = undoOf(before, races.raceById(race.id));
    const bases = undo?.captureIds.map((id) => [id, basisById(id)]);
    if (undo) setHistory((steps) => [...steps, { name, point, said, undo, bases }]);
  }

  function edit(name, point, said, changes) {
    const before = races.raceById(race.id);
    const ids = races.editMarks(race.id, changes);
    note(name, point, said, before);
    return ids;
  }

  const change = (name, mark, said, fields) => edit(name, mark, said, { change: { [mark.id]: fields } });
  /** A suggestion that the judge overrules, by correcting or removing its mark, is not offered again. */
  const overruled = (mark) => [review.suggestionOf(mark) ?? mark];
  const last = history.at(-1);

  return {
    /** Returns the new mark's id. It may be the answer to a `doubt`. */
    add: (reading, doubt) =>
      edit("add", reading, "Took the new mark away.", {
        add: [reading],
        ruleOut: doubt && isSameBody(doubt, reading) ? [doubt] : [],
      })[0],
    accept: (readings) =>
      edit("accept", readings[0], `Took ${counted(readings.length, "accepted mark")} away.`, { add: readings }),
    /** Each of `moves` is `[mark, reading]`. The judge's calls were on the old readings, and go with them. */
    move(moves) {
      const marks = moves.map(([mark]) => mark);
      const called = race.marks.filter(({ call }) => marks.some(({ id }) => id === call?.aheadId));
      edit("move", marks[0], `Put ${marks.map(nameOf).join(" and ")} back.`, {
        change: Object.fromEntries([
          ...called.map(({ id }) => [id, { call: null }]),
          ...moves.map(([{ id }, reading]) => [id, { ...reading, call: null }]),
        ]),
        ruleOut: moves.filter(([mark, reading]) => isSameBody(mark, reading)).flatMap(([mark]) => overruled(mark)),
      });
    },
    remove: (mark) =>
      edit("remove", mark, `Put ${nameOf(mark)} back.`, { remove: [mark.id], ruleOut: overruled(mark) }),
    toggleCounts: (mark) =>
      change("edit", mark, `Set ${nameOf(mark)} ${mark.counts ? "" : "not "}to count.`, { counts: !mark.counts }),
    dismiss: (doubt) =>
      doubt.mark
        ? change("check", doubt.mark, "This is to be read again.", { needsRereading: false })
        : edit("check", doubt, "This is to be checked again.", { ruleOut: [doubt] }),
    call: ({ ahead, behind }, verdict) =>
      change("call", behind, "These are too close to call again.", { call: { aheadId: ahead.id, verdict } }),
    /** The naming strip writes by itself, so this only remembers what it did since the last render. */
    noteName: (mark) => note("name", mark, null, race),

    undoName: last?.bases.every(([id, basis]) => basis === basisById(id)) ? last.name : null,
    /** Returns `{ name, point, said }` of the step that it undid. */
    undo() {
      races.editMarks(race.id, last.undo);
      setHistory(history.slice(0, -1));
      return last;
    },
  };
}
