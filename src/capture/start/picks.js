// A pick is a moment of a start clip, `{ kind, epochMs }`: a "frame" at its timestamp, or a "sound" at its own time.
import { nearestIndex } from "../../timing/frameRate.js";
import { clamp } from "../../utils/clamp.js";

/** A flash is seen up to a frame after it, so its bang can come first. */
const FLASH_LAG_MS = 100;

export const frameNear = ({ times }, epochMs) => ({ kind: "frame", epochMs: times[nearestIndex(times, epochMs)] });

/** The sharp sound within `reachMs` of a moment, or else that moment of the waveform. */
export function soundNear({ startMs, peaks, soundsMs }, epochMs, reachMs) {
  const sharpMs = soundsMs[nearestIndex(soundsMs, epochMs)];
  const heardMs = clamp(epochMs, startMs, startMs + peaks.length);
  return { kind: "sound", epochMs: Math.abs(sharpMs - epochMs) <= reachMs ? sharpMs : heardMs };
}

/** The first flash or sharp sound, or null. Of a gun's two signs the flash is taken, as it needs no distance. */
export function likelyStart({ frames, sound }) {
  const flashMs = frames?.flashMs ?? null;
  const gunMs = sound?.gunMs ?? null;
  if (flashMs !== null && (gunMs === null || flashMs <= gunMs + FLASH_LAG_MS))
    return { kind: "frame", epochMs: flashMs };
  return gunMs === null ? null : { kind: "sound", epochMs: gunMs };
}

export const firstMoment = ({ frames, sound }) =>
  frames ? { kind: "frame", epochMs: frames.times[0] } : { kind: "sound", epochMs: sound.startMs };

/** The frame after (`by` 1) or before (-1) a pick, or null at the clip's end. */
export function frameBeside({ times }, { epochMs }, by) {
  const nearest = nearestIndex(times, epochMs);
  const index = Math.sign(times[nearest] - epochMs) === by ? nearest : nearest + by;
  return index in times ? { kind: "frame", epochMs: times[index] } : null;
}

/** The first sharp sound after a pick, and after the last the first again. */
export const nextSound = ({ soundsMs }, { kind, epochMs }) => ({
  kind: "sound",
  epochMs: soundsMs.find((ms) => ms > epochMs - (kind === "frame" ? FLASH_LAG_MS : 0)) ?? soundsMs[0],
});
