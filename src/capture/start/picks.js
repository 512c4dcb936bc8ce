// A pick is a moment of a start clip, `{ kind, epochMs }`: a "frame" at its timestamp, or a "sound" when it was heard.
import { START_DOUBT_MS } from "../../media/video/align/possibleOffsets.js";
import { frameIntervalMs, nearestIndex } from "../../timing/frameRate.js";
import { travelErrorMs, zeroWhenHearing } from "../../timing/sound.js";
import { clamp } from "../../utils/clamp.js";
import { FLASH_LAG_MS } from "./starts.js";

/** A sound is timed by when its samples reach the app, which is likely 10 to 40 ms after they were heard. */
const MICROPHONE_MS = 40;
/** A sound that was not found but pointed at is only as exact as the finger. */
const POINTED_MS = 100;

export const frameNear = ({ times }, epochMs) => ({ kind: "frame", epochMs: times[nearestIndex(times, epochMs)] });

/** The sharp sound within `reachMs` of a moment, or else that moment of the waveform. */
export function soundNear({ startMs, peaks, soundsMs }, epochMs, reachMs) {
  const sharpMs = soundsMs[nearestIndex(soundsMs, epochMs)];
  const heardMs = clamp(epochMs, startMs, startMs + peaks.length);
  return { kind: "sound", epochMs: Math.abs(sharpMs - epochMs) <= reachMs ? sharpMs : heardMs };
}

export const firstMoment = ({ frames, sound }) =>
  frames ? { kind: "frame", epochMs: frames.times[0] } : { kind: "sound", epochMs: sound.startMs };

/** When the gun went off, by a pick. A sound was made earlier than it was heard, `metres` away. */
export const firedAt = ({ kind, epochMs }, metres) => (kind === "sound" ? zeroWhenHearing(epochMs, metres) : epochMs);

/**
 * The time zero that a pick gives, as `{ epochMs, errorMs }`. A flash came at some time since the frame before. Any other
 * frame is chosen by its picture, and with `isVideoGuessed` that may be of another moment.
 */
export function zeroOf({ frames, sound }, pick, metres, isVideoGuessed = false) {
  const epochMs = firedAt(pick, metres);
  if (pick.kind === "sound") {
    const pointingMs = sound.soundsMs.includes(pick.epochMs) ? 0 : POINTED_MS;
    return { epochMs, errorMs: Math.ceil(MICROPHONE_MS + pointingMs + travelErrorMs(metres)) };
  }
  const beforeMs = frames.times[nearestIndex(frames.times, epochMs) - 1];
  const frameMs = beforeMs === undefined ? frameIntervalMs(frames.times) : epochMs - beforeMs;
  const pictureMs = isVideoGuessed && !frames.flashesMs.includes(epochMs) ? START_DOUBT_MS : 0;
  return { epochMs, errorMs: Math.ceil(frameMs + pictureMs) };
}

/** The frame after (`by` 1) or before (-1) a moment, or null at the clip's end. */
export function frameBeside({ times }, epochMs, by) {
  const nearest = nearestIndex(times, epochMs);
  const index = Math.sign(times[nearest] - epochMs) === by ? nearest : nearest + by;
  return index in times ? { kind: "frame", epochMs: times[index] } : null;
}

/** The first of `timesMs` after `afterMs`, and after the last the first again. */
const nextRound = (timesMs, afterMs) => timesMs.find((ms) => ms > afterMs) ?? timesMs[0];

export const nextFlash = ({ flashesMs }, { epochMs }) => ({ kind: "frame", epochMs: nextRound(flashesMs, epochMs) });

export const nextSound = ({ soundsMs }, { kind, epochMs }) => ({
  kind: "sound",
  epochMs: nextRound(soundsMs, epochMs - (kind === "frame" ? FLASH_LAG_MS : 0)),
});
