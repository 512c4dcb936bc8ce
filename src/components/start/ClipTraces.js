import { useMemo } from "react";
import { frameNear, soundNear } from "../../capture/start/picks.js";
import { lightTrace, soundTrace } from "../../capture/start/traces.js";
import { colours } from "../../utils/theme.js";
import Label from "../common/Label";
import Trace from "./Trace";

const CLOSE_UP_MS = 250;

/** The waveform and the frames' brightness: of the whole clip, or `isClose` around the pick. A far gun is seen first. */
export default function ClipTraces({ clip, contents: { frames, sound }, pick, firedMs, isClose, onPick }) {
  const fromMs = isClose ? firedMs - CLOSE_UP_MS : clip.fromMs;
  const toMs = isClose ? pick.epochMs + CLOSE_UP_MS : clip.toMs;
  const view = useMemo(() => ({ fromMs, toMs }), [fromMs, toMs]);
  return (
    <>
      {sound ? (
        <Trace
          view={view}
          cursorMs={pick.epochMs}
          label="Waveform"
          colour={colours.green}
          trace={soundTrace}
          data={sound}
          onPick={(epochMs, reachMs) => onPick(soundNear(sound, epochMs, reachMs))}
        />
      ) : (
        <Label soft size="caption">
          No sound was recorded with this clip.
        </Label>
      )}
      {frames && (
        <Trace
          view={view}
          cursorMs={firedMs}
          label="Brightness"
          colour={colours.orange}
          trace={lightTrace}
          data={frames}
          onPick={(epochMs) => onPick(frameNear(frames, epochMs))}
        />
      )}
    </>
  );
}
