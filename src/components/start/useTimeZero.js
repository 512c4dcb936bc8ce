import { useState } from "react";
import { useApp, useAppStore } from "../common/appContext";
import DistanceDialog from "../gun/DistanceDialog";

const PRESETS = [
  { label: "Beside the gun", metres: 0 },
  { label: "At the finish of a 100 m", metres: 100 },
];

/**
 * Makes picks of a clip time zero. A sound needs the distance to the gun, `metres`, which is asked for only while it
 * is null. The caller renders `dialog`.
 */
export function useTimeZero(clip, contents) {
  const { races, startClips, toasts } = useApp();
  const { gunDistanceOf, setGunDistance, zeroAtPick } = startClips;
  const metres = useAppStore("startClips", () => gunDistanceOf(clip));
  const [question, setQuestion] = useState(null);

  const withDistance = ({ kind }, proceed) =>
    kind === "sound" && metres === null ? setQuestion({ proceed }) : proceed(metres);

  function answer(given) {
    setGunDistance(clip.id, given);
    question.proceed?.(given);
  }

  const apply = (pick, onDone) =>
    withDistance(pick, (known) => {
      // A start that opens the next heat says so itself.
      if (zeroAtPick(clip, contents, pick, known) === clip.raceId) {
        const { undo } = races.store.getState();
        const run = () => races.store.getState().undo === undo && races.undoStart();
        toasts.showToast("Time zero is set. Every time in this race follows it.", "success", { label: "Undo", run });
      }
      onDone?.();
    });

  const dialog = question && (
    <DistanceDialog
      title="How far away was the gun?"
      message="Its sound took 0.29 s for every 100 m to this phone, so the race began that much earlier."
      presets={PRESETS}
      metres={metres}
      onChoose={answer}
      onClose={() => setQuestion(null)}
    />
  );
  return { metres, withDistance, apply, askDistance: () => setQuestion({}), dialog };
}
