import { View } from "react-native";
import { formatClockTime, raceTimeOf } from "../../timing/format.js";
import Label from "../common/Label";

const which = (timesMs, epochMs) => (timesMs.length > 1 ? ` ${timesMs.indexOf(epochMs) + 1} of ${timesMs.length}` : "");

function titleOf({ frames, sound }, { kind, epochMs }) {
  if (kind === "sound")
    return sound.soundsMs.includes(epochMs) ? `Sharp sound${which(sound.soundsMs, epochMs)}` : "Sound";
  const frame = `Frame ${frames.times.indexOf(epochMs) + 1} of ${frames.times.length}`;
  return frames.flashesMs.includes(epochMs) ? `${frame}: flash${which(frames.flashesMs, epochMs)}` : frame;
}

function placeOf({ startEpochMs }, epochMs) {
  if (startEpochMs === null) return `at ${formatClockTime(epochMs)}`;
  const ms = raceTimeOf(epochMs, startEpochMs);
  return `${ms < 0 ? "−" : "+"}${Math.abs(ms)} ms from time zero`;
}

/** `firedMs` is the time zero that the pick would give. */
export default function PickReadout({ race, contents, pick, firedMs }) {
  return (
    <View aria-live="polite" className="flex-1 items-center">
      <Label bold className="text-center">
        {titleOf(contents, pick)}
      </Label>
      <Label soft size="caption" className="text-center">
        {placeOf(race, firedMs)}
      </Label>
    </View>
  );
}
