import { useEffect, useEffectEvent, useState } from "react";
import { athleteAfter, firstAthlete } from "../../media/viewer/athletes.js";
import { readingAt, stepAlong } from "../../media/viewer/reading.js";
import { useViewport } from "./useViewport";

/** Until the fine scan has measured them, athletes are taken to cover the picture's height in a second. */
const guessedSpeed = (stage) => stage.rows;

/**
 * Reading times off a capture: the `scan` that shows, the cursor's `reading` of it, and the ways to move the cursor.
 * It opens on the first athlete who is not another capture's, and goes to the mark of each new `target`.
 */
export function useReader({ capture, scans, marks, suggestions, target, stage, look }) {
  const wanted = marks.find(({ id }) => id === target.markId);
  const [choice, setChoice] = useState(null);
  const setKind = (kind) => setChoice({ kind, target });
  // A mark is shown in the scan that it was read from, where the cursor reads just its time.
  const kind = choice?.target === target ? choice.kind : (wanted?.readFrom ?? "fine");
  const scan = scans[kind] ?? scans.slit ?? scans.fine;

  const own = marks.filter(({ captureId }) => captureId === capture.id);
  const first = wanted ?? firstAthlete([...suggestions, ...own]) ?? firstAthlete(marks);
  const opening = first ? { epochMs: first.epochMs, y: first.y } : { epochMs: capture.pressEpochMs, y: 0.5 };
  const viewport = useViewport({ stage, opening, naturalSpeed: scans.fine?.speedPxPerS ?? guessedSpeed(stage), look });
  const { cursor, moveTo } = viewport;

  const [openedWith] = useState(target);
  const onTarget = useEffectEvent(() => {
    if (wanted && target !== openedWith) viewport.showAthlete(wanted);
  });
  useEffect(() => onTarget(), [target]);

  function nextAthlete() {
    setKind("fine");
    viewport.showAthlete(athleteAfter(suggestions, cursor));
  }

  return {
    scan,
    viewport,
    reading: readingAt(scan, cursor),
    setKind,
    nudge: (by) => moveTo(stepAlong(scan.times, cursor, by)),
    stepFrame: (by) => moveTo(stepAlong(scans.videoTimes, cursor, by)),
    nextAthlete: suggestions.length > 0 ? nextAthlete : undefined,
  };
}
