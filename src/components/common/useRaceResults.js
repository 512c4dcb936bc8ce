import { useMemo } from "react";
import { rankMarks } from "../../timing/results.js";

/** A race's marks in finish order, as `rankMarks` gives them. */
export const useRaceResults = (race) => useMemo(() => rankMarks(race.marks, race), [race]);
