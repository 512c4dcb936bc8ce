import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { firedAt, firstMoment, frameBeside, nextFlash, nextSound } from "../../capture/start/picks.js";
import { likelyStart } from "../../capture/start/starts.js";
import Shutter from "../capture/Shutter";
import { useAppStore } from "../common/appContext";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import ClipTraces from "./ClipTraces";
import PickedFrame from "./PickedFrame";
import PickReadout from "./PickReadout";
import { useTimeZero } from "./useTimeZero";

function chosenBefore({ selectedFrameEpochMs, selectedSoundEpochMs }) {
  if (selectedFrameEpochMs !== undefined) return { kind: "frame", epochMs: selectedFrameEpochMs };
  return selectedSoundEpochMs === undefined ? null : { kind: "sound", epochMs: selectedSoundEpochMs };
}

/** `contents` is what `readClip` gives. */
export default function ClipFinder({ clip, contents }) {
  const { frames, sound } = contents;
  const race = useAppStore("races", ({ races }) => races[clip.raceId]);
  const navigation = useNavigation();
  const zero = useTimeZero(clip, contents);
  const isCameraOn = useAppStore("camera", ({ isOn }) => isOn);
  const [chosen, setPick] = useState(() => chosenBefore(clip) ?? likelyStart(clip, contents, race.startEpochMs));
  const [isClose, setIsClose] = useState(false);
  const pick = chosen ?? firstMoment(contents);
  const picks = (target) => ({ repeats: true, disabled: !target, onPress: () => setPick(target) });
  const firedMs = firedAt(pick, zero.metres ?? 0);
  // A frame shows the gun as it fires, so a step from a sound begins where that was made, not where it was heard.
  const steps = (by) => ({
    repeats: true,
    disabled: !frames || (pick.kind === "frame" && !frameBeside(frames, firedMs, by)),
    onPress: () => zero.withDistance(pick, (metres) => setPick(frameBeside(frames, firedAt(pick, metres), by) ?? pick)),
  });

  return (
    <View className="w-full max-w-page flex-1 gap-2 self-center px-3 pb-2">
      <PickedFrame clip={clip} epochMs={firedMs} />
      {!chosen && (
        <Label soft size="caption" className="text-center">
          This clip caught no shot or flash. Tap a trace, or step to the start.
        </Label>
      )}
      <ClipTraces clip={clip} contents={contents} pick={pick} firedMs={firedMs} isClose={isClose} onPick={setPick} />
      <View className="flex-row items-center gap-2">
        <IconButton tone="violet" icon="caret-back" label="Previous frame" {...steps(-1)} />
        <PickReadout race={race} contents={contents} pick={pick} firedMs={firedMs} />
        <IconButton tone="violet" icon="caret-forward" label="Next frame" {...steps(1)} />
      </View>
      <View className="flex-row gap-2">
        <Button
          stacked
          icon="flash"
          label="Next flash"
          className="flex-1"
          {...picks(frames?.flashesMs.length && nextFlash(frames, pick))}
        />
        <Button
          stacked
          icon="volume-high"
          label="Next sound"
          className="flex-1"
          {...picks(sound?.soundsMs.length && nextSound(sound, pick))}
        />
        <Button
          stacked
          icon="search"
          label={isClose ? "Whole clip" : "Close-up"}
          className="flex-1"
          onPress={() => setIsClose(!isClose)}
        />
        {sound && (
          <Button
            stacked
            icon="resize"
            label="Distance to the gun"
            text={zero.metres === null ? "Distance" : `Gun ${zero.metres} m`}
            className="flex-1"
            onPress={zero.askDistance}
          />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          tone="blue"
          icon="timer"
          label="Use as time zero"
          className="flex-1"
          onPress={() => zero.apply(pick, navigation.goBack)}
        />
        {isCameraOn && <Shutter compact />}
      </View>
      {zero.dialog}
    </View>
  );
}
