import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { capturesOfRace, useCaptureStore } from "../../state/captureStore";
import { useMarkStore } from "../../state/markStore";
import { rankMarks } from "../../timing/results.js";

/** A race's marks in finish order, as `rankMarks` gives them, kept up to date. */
export function useRaceResults(race) {
  const ids = useCaptureStore(useShallow(({ captures }) => capturesOfRace(race.id, captures).map(({ id }) => id)));
  const marks = useMarkStore(useShallow((state) => ids.flatMap((id) => state.marks[id] ?? [])));
  return useMemo(() => rankMarks(marks, race), [marks, race]);
}
