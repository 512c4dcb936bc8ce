import { View } from "react-native";
import { formatClockTime, raceTimeOf } from "../../timing/format.js";
import Label from "../common/Label";

function titleOf({ frames, sound }, { kind, epochMs }) {
  if (kind === "sound") return sound.soundsMs.includes(epochMs) ? "Sharp sound" : "Sound";
  const frame = `Frame ${frames.times.indexOf(epochMs) + 1} of ${frames.times.length}`;
  return epochMs === frames.flashMs ? `${frame}: flash` : frame;
}

function placeOf({ startEpochMs }, { epochMs }) {
  if (startEpochMs === null) return `at ${formatClockTime(epochMs)}`;
  const ms = raceTimeOf(epochMs, startEpochMs);
  return `${ms < 0 ? "−" : "+"}${Math.abs(ms)} ms from time zero`;
}

export default function PickReadout({ race, contents, pick }) {
  return (
    <View aria-live="polite" className="flex-1 items-center">
      <Label bold className="text-center">
        {titleOf(contents, pick)}
      </Label>
      <Label soft size="caption" className="text-center">
        {placeOf(race, pick)}
      </Label>
    </View>
  );
}
