import { useState } from "react";
import { SHOT_REACH_MS } from "../../../capture/video/findShots.js";
import { useApp } from "../../common/appContext";
import Button from "../../common/Button";
import Dialog from "../../common/Dialog";
import Hint from "../../common/Hint";
import { useLoaded } from "../../common/useLoaded";
import DistanceDialog from "../../gun/DistanceDialog";

const PRESETS = [{ label: "Beside the gun", metres: 0 }];
const MOST_SHOTS = 4;

/** Chooses a video's time zero: the frame at `fileMs`, a shot heard near it, or none. `format(fileMs)` gives a time. */
export default function StartDialog({ fileMs, format, onChoose, onClose }) {
  const { findShotsNear } = useApp().videoImport;
  const [shotMs, setShotMs] = useState(null);
  const { value: heard } = useLoaded("shots", () =>
    findShotsNear(fileMs).then(
      (shots) => ({
        shots,
        note: shots.length ? null : `No shot is heard within ${SHOT_REACH_MS / 1000} s of this frame.`,
      }),
      (error) => ({ shots: [], note: error.message }),
    ),
  );
  const nearest = [...(heard?.shots ?? [])].sort((a, b) => Math.abs(a - fileMs) - Math.abs(b - fileMs));
  const offered = nearest.slice(0, MOST_SHOTS).sort((a, b) => a - b);

  function choose(start) {
    onClose();
    onChoose(start);
  }

  if (shotMs !== null) {
    return (
      <DistanceDialog
        title="How far away was the gun?"
        message="Its sound took 0.29 s for every 100 m to the camera, so the race began that much earlier."
        presets={PRESETS}
        metres={null}
        onChoose={(metres) => onChoose({ kind: "sound", fileMs: shotMs, metres })}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      icon="timer"
      tint="violet"
      title="When did the race start?"
      message="Take the first frame of the gun's flash or smoke, or the shot. Without a start you get the order and the gaps."
      onClose={onClose}
    >
      {/* They come all at once, so that none moves from under a finger. */}
      {heard && (
        <>
          <Button
            icon="flash"
            label={`This frame, ${format(fileMs)}`}
            onPress={() => choose({ kind: "frame", fileMs })}
          />
          {offered.map((ms) => (
            <Button key={ms} icon="volume-high" label={`The shot at ${format(ms)}`} onPress={() => setShotMs(ms)} />
          ))}
          <Button label="No start" onPress={() => choose(null)} />
        </>
      )}
      <Hint text={heard ? heard.note : "Listening for a shot…"} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
