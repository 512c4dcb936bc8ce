// A race's finish marks.
import { FinishMark } from "./schema";

export function createMarks({ newId }, { raceById, updateRace }) {
  const changeMarks = (raceId, change) => updateRace(raceId, { marks: change(raceById(raceId).marks) });

  /** Each reading has `captureId`, `columnIndex`, `readFrom`, `epochMs` and `y`. Returns the new marks' ids. */
  function addMarks(raceId, readings) {
    const firstColour = Math.max(-1, ...raceById(raceId).marks.map(({ colourIndex }) => colourIndex)) + 1;
    const added = readings.map((reading, n) =>
      FinishMark.parse({ id: newId(), colourIndex: firstColour + n, ...reading }),
    );
    changeMarks(raceId, (marks) => [...marks, ...added]);
    return added.map(({ id }) => id);
  }

  return {
    addMarks,
    updateMark: (raceId, id, changes) =>
      changeMarks(raceId, (marks) => marks.map((mark) => (mark.id === id ? { ...mark, ...changes } : mark))),
    removeMark: (raceId, id) => changeMarks(raceId, (marks) => marks.filter((mark) => mark.id !== id)),
  };
}
