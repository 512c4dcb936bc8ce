import { useState } from "react";
import { useApp } from "../common/appContext";

/**
 * Every change to marks, with Undo. `opened` is the mark in the dialog, which outlasts a change of capture so that
 * typing is not lost. `moving` is the mark that the next `markAt` puts down, for as long as `target` names it.
 */
export function useMarkEditor(race, target, goToMark) {
  const { races, captures } = useApp();
  const [history, setHistory] = useState([]);
  const [opened, setOpened] = useState(null);
  const [picked, setPicked] = useState(null);
  const moving = picked && picked.id === target.markId ? picked : null;

  /** Runs `change`, and keeps the marks as they were. */
  function remember(name, change) {
    const { marks } = races.raceById(race.id);
    setHistory((steps) => [...steps, { name, marks, raceId: race.id }]);
    return change();
  }

  const last = history.at(-1);
  // A capture that has gone to another race has taken its marks onto another clock.
  const canUndo =
    last?.raceId === race.id &&
    last.marks.every(({ captureId }) => captures.captureById(captureId)?.raceId === race.id);
  const addMarks = (captureId, readings) =>
    races.addMarks(
      race.id,
      readings.map((reading) => ({ ...reading, captureId })),
    );

  return {
    opened,
    moving,
    undoName: canUndo ? last.name : null,
    undo() {
      races.updateRace(race.id, { marks: last.marks });
      setHistory(history.slice(0, -1));
      setPicked(null);
    },
    open: ({ id, captureId }) => setOpened({ id, captureId }),
    close: () => setOpened(null),

    markAt({ id: captureId }, reading) {
      if (moving) {
        remember("move", () => races.updateMark(race.id, moving.id, { ...reading, captureId }));
        return setPicked(null);
      }
      setOpened({ id: remember("add", () => addMarks(captureId, [reading]))[0], captureId, isNew: true });
    },
    acceptAll: ({ id }, readings) => remember("accept", () => addMarks(id, readings)),
    /** A new mark and its name are one step to Undo. */
    edit(mark, changes) {
      if (opened.isNew) races.updateMark(race.id, mark.id, changes);
      else remember("edit", () => races.updateMark(race.id, mark.id, changes));
    },
    remove(mark) {
      remember("remove", () => races.removeMark(race.id, mark.id));
      setPicked(null);
    },
    startMove(mark) {
      setPicked(mark);
      goToMark(mark);
    },
    cancelMove: () => setPicked(null),
  };
}
