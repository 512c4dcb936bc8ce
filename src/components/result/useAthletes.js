import { useMemo } from "react";
import { unmarked } from "../../media/viewer/athletes.js";
import { markColour } from "../../utils/theme.js";

/** The race's `marks` that fall within a capture, whichever capture they are from, and the `suggestions` left open. */
export function useAthletes({ id, windowStartMs, windowEndMs }, results, found) {
  return useMemo(() => {
    const marks = results
      .filter(({ captureId, epochMs }) => captureId === id || (epochMs >= windowStartMs && epochMs <= windowEndMs))
      .map((mark) => ({ ...mark, colour: markColour(mark.colourIndex) }));
    return { marks, suggestions: unmarked(found, marks) };
  }, [id, windowStartMs, windowEndMs, results, found]);
}
