import { useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { nearestSpan, touching } from "../../../media/timeline/spans.js";
import { readingErrorMs, readingOn, nudged } from "../../../media/viewer/reading.js";
import { byId } from "../../../utils/records.js";
import { PLAIN_LOOK } from "../panel/LookSliders";
import { useScans } from "./useScans";
import { useStage } from "./useStage";
import { useViewport } from "./useViewport";

/**
 * Reading times off a timeline: the viewport, the scans near it, the `capture` under the cursor, and `readAt(point)`,
 * which gives a mark's fields, or null until that scan is open. `kind` is the scan that the user wants to see.
 */
export function useReader({ timeline, captures, findings, opening, fonts }) {
  const [stage, onLayout] = useStage(timeline, fonts);
  const [kind, setKind] = useState("fine");
  const look = useSharedValue(PLAIN_LOOK);
  const viewport = useViewport({ stage, opening, look });
  const { cursor, near } = viewport;

  const captureById = useMemo(() => byId(captures), [captures]);
  const underCursor = nearestSpan(timeline.pieces, cursor.epochMs);
  const nearIds = new Set([underCursor, ...touching(timeline.pieces, near)].map(({ captureId }) => captureId));
  const { scans, errors } = useScans(
    [...nearIds].map((id) => captureById[id]),
    kind,
    timeline.direction,
  );

  const asMark = ({ captureId, columnIndex, readFrom, epochMs, y }) => ({
    ...{ captureId, columnIndex, readFrom, epochMs, y, needsRereading: false },
    errorMs: readingErrorMs({ readFrom, epochMs }, captureById[captureId], findings.values[captureId]),
  });

  return {
    ...viewport,
    stage,
    onLayout,
    look,
    kind,
    setKind,
    scans,
    scanErrors: errors,
    capture: captureById[underCursor.captureId],
    /** The fields of a mark, from a suggestion or any other reading. */
    asMark,
    readAt(point) {
      const reading = readingOn(timeline, scans, point);
      return reading && asMark(reading);
    },
    nudge: (by) => viewport.moveTo(nudged(timeline, scans, cursor, by)),
  };
}
