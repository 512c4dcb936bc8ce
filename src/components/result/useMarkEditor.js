import { useState } from "react";
import { captureById } from "../../state/captureStore";
import { addMark, moveMark, recalculateRace, removeMark, updateMark, useMarkStore } from "../../state/markStore";

/**
 * Every change to marks, with Undo. `opened` is the mark in the dialog, which outlasts a change of capture so that
 * typing is not lost. `moving` is the mark that the next `markAt` puts down, for as long as `target` names it.
 */
export function useMarkEditor(race, target, goToMark) {
  const [history, setHistory] = useState([]);
  const [opened, setOpened] = useState(null);
  const [picked, setPicked] = useState(null);
  const moving = picked && picked.id === target.markId ? picked : null;

  /** Runs `change`, and keeps the lists that it touches as they were. */
  function remember(name, captureIds, change) {
    const { marks } = useMarkStore.getState();
    const before = Object.fromEntries(captureIds.map((id) => [id, marks[id] ?? []]));
    setHistory((steps) => [...steps, { name, before, raceId: captureById(captureIds[0]).raceId }]);
    return change();
  }

  const last = history.at(-1);
  // A capture that has gone to another race has taken its marks onto another clock.
  const canUndo =
    last?.raceId === race.id && Object.keys(last.before).every((id) => captureById(id)?.raceId === race.id);

  return {
    opened,
    moving,
    undoName: canUndo ? last.name : null,
    undo() {
      recalculateRace(race.id, last.before);
      setHistory(history.slice(0, -1));
      setPicked(null);
    },
    open: ({ id, captureId }) => setOpened({ id, captureId }),
    close: () => setOpened(null),

    markAt({ id: captureId }, reading) {
      if (moving) {
        remember("move", [captureId, moving.captureId], () => moveMark(moving, captureId, reading));
        return setPicked(null);
      }
      setOpened({ id: remember("add", [captureId], () => addMark(captureId, reading)), captureId, isNew: true });
    },
    acceptAll: ({ id }, readings) =>
      remember("accept", [id], () => readings.forEach((reading) => addMark(id, reading))),
    /** A new mark and its name are one step to Undo. */
    edit(mark, changes) {
      if (opened.isNew) updateMark(mark, changes);
      else remember("edit", [mark.captureId], () => updateMark(mark, changes));
    },
    remove(mark) {
      remember("remove", [mark.captureId], () => removeMark(mark));
      setPicked(null);
    },
    startMove(mark) {
      setPicked(mark);
      goToMark(mark);
    },
    cancelMove: () => setPicked(null),
  };
}
