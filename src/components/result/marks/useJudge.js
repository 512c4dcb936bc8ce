import { useEffect, useEffectEvent, useState } from "react";
import { athleteAfter } from "../../../media/viewer/athletes.js";
import { callStep, doubtAt, nextStep, openingOf, surveyRace } from "../../../media/viewer/steps.js";
import { athletesToOffer } from "../../../meet/naming.js";
import { useApp, useAppStore } from "../../common/appContext";
import { useMarkEdits } from "./useMarkEdits";

/** Close enough to tell who an athlete is, and to see the front of a chest. */
const ZOOMS = { name: 2.5, check: 2.5, call: 4 };

/**
 * The judge's work on a race, whose `survey` is from `surveyRace`. `step` is the one thing to do now: the next from
 * `nextStep`, unless the judge has taken up a mark to "edit", "move", "name" or "call". Each answer leads on to the next question.
 */
export function useJudge({ race, survey, reader, waits }) {
  const { races, toasts } = useApp();
  const { ranked, review, athletes, unmarked } = survey;
  const { cursor, asMark } = reader;
  const edits = useMarkEdits(race, review);
  const [task, setTask] = useState(null);
  const [putOff, setPutOff] = useState([]);
  const hasNames = useAppStore("meet", ({ names }) => names.length > 0) || athletesToOffer(race, []).length > 0;

  const markById = (id) => ranked.marks.find((mark) => mark.id === id);
  const held = markById(task?.markId);
  const isHeld = held && (task.kind !== "edit" || held.epochMs === cursor.epochMs);
  const heldStep = task?.kind === "call" ? callStep(ranked.marks, held) : { ...task, mark: held };
  const step = (isHeld && heldStep) || nextStep(survey, { ...waits, putOff });
  const asked = step.kind === "check" ? doubtAt(step.doubts, cursor) : undefined;

  function show(point, purpose, ...others) {
    if (point.readFrom !== "slit") reader.setKind("fine");
    if (purpose) reader.closeUp([point, ...others], ZOOMS[purpose]);
    else reader.moveTo(point);
  }

  // The line is moved on another screen, and its new scan is read later still.
  const toReread = review.doubts.find(({ mark }) => mark);
  const onReread = useEffectEvent(() => toReread && reader.closeUp([toReread], ZOOMS.check));
  useEffect(() => void onReread(), [toReread?.epochMs]);

  /** A round goes on from each finisher to the next. */
  function name(mark, isRound) {
    setTask({ kind: "name", markId: mark.id, isRound });
    if (isRound) show(mark, "name");
  }

  /** Goes to what is open once the race has changed. Naming begins by itself where there are names to choose from. */
  function leadOn(passed = putOff) {
    const now = surveyRace(reader.stage.timeline, races.raceById(race.id));
    const next = nextStep(now, { ...waits, putOff: passed });
    setTask(null);
    setPutOff(passed);
    if (next.kind === "check") show(asked ? athleteAfter(next.doubts, asked) : next.doubts[0], "check");
    else if (next.kind === "call") show(next.ahead, "call", next.behind);
    else if (next.kind === "unnamed" && hasNames) name(next.mark, true);
    else if (step.kind !== "accept" && now.athletes.length > 0) reader.showField(openingOf(now, reader.stage.timeline));
  }
  const answer =
    (edit) =>
    (...given) => {
      edit(...given);
      leadOn();
    };

  function markAt(point) {
    const reading = reader.readAt(point);
    const moved = step.kind === "move" ? held : markById(asked?.mark?.id);
    if (!reading) return;
    if (moved) edits.move([[moved, reading]]);
    const id = moved ? null : edits.add(reading, asked);
    if (asked || step.isFromCall) return leadOn();
    reader.placeAt(reading);
    setTask(id && { kind: "name", markId: id, isRound: false });
  }

  /** Takes the fine scan's reading for each slit mark that plainly has one. Failing that, the judge reads it, enlarged. */
  function readAgain({ ahead, behind }) {
    const finer = [ahead, behind].filter((mark) => mark.readFrom === "slit" && review.suggestionOf(mark)?.isSure);
    if (finer.length > 0) return answer(edits.move)(finer.map((mark) => [mark, asMark(review.suggestionOf(mark))]));
    const { id, epochMs, y } = ahead.errorMs > behind.errorMs ? ahead : behind;
    setTask({ kind: "move", markId: id, isFromCall: true });
    show({ epochMs, y }, "call");
  }

  const unvisited = unmarked.length > 0 ? unmarked : athletes;
  return {
    ...survey,
    step,
    asked,
    canMark: Boolean(reader.scans[reader.capture.id]),
    isMoving: step.kind === "move" || Boolean(asked?.mark),
    show,
    name,
    markAt,
    readAgain,
    acceptAll: () => answer(edits.accept)(review.sure.map(asMark)),
    dismiss: answer(edits.dismiss),
    call: answer(edits.call),
    toggleCounts: edits.toggleCounts,
    remove: edits.remove,
    startMove: (mark) => setTask({ kind: "move", markId: mark.id }),
    drop: () => setTask(null),
    putOff: () => leadOn([...putOff, step.kind]),
    nextAthlete: unvisited.length > 0 ? () => show(athleteAfter(unvisited, cursor)) : undefined,
    /** Shows an athlete, with the question about them if there is one. A mark without one, or chosen again, is edited. */
    choose(athlete) {
      const mark = markById(athlete.id);
      const call = step.kind !== "name" && task?.markId !== athlete.id && callStep(ranked.marks, mark);
      const isDoubt = mark ? false : !athlete.isSure;
      if (isDoubt) setPutOff(putOff.filter((kind) => kind !== "check"));
      setTask(mark && { ...(step.kind === "name" ? task : { kind: call ? "call" : "edit" }), markId: mark.id });
      if (call) show(mark, "call", call.ahead, call.behind);
      else show(mark ?? athlete, isDoubt ? "check" : undefined);
    },
    /** The naming strip has written a name, skipped or stopped. `nextId` is the next mark that has no name. */
    named(nextId) {
      edits.noteName(held);
      if (!step.isRound) return setTask(null);
      if (nextId) return name(markById(nextId), true);
      leadOn([...putOff, "unnamed"]);
    },
    undoName: edits.undoName,
    undo() {
      const { name: undone, said, point } = edits.undo();
      if (undone === "name") return name(point, true);
      setTask(null);
      reader.moveTo(point);
      toasts.showToast(said);
    },
  };
}
