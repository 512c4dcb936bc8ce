import { useState } from "react";
import { View } from "react-native";
import { firstMoment, frameBeside, likelyStart, nextSound } from "../../capture/start/picks.js";
import Shutter from "../capture/Shutter";
import { useAppStore } from "../common/appContext";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import ClipTraces from "./ClipTraces";
import PickedFrame from "./PickedFrame";
import PickReadout from "./PickReadout";
import UseAsZeroButton from "./UseAsZeroButton";

function chosenBefore({ selectedFrameEpochMs, selectedSoundEpochMs }) {
  if (selectedFrameEpochMs !== undefined) return { kind: "frame", epochMs: selectedFrameEpochMs };
  return selectedSoundEpochMs === undefined ? null : { kind: "sound", epochMs: selectedSoundEpochMs };
}

/** `contents` is what `readClip` gives. */
export default function ClipFinder({ clip, contents }) {
  const { frames, sound } = contents;
  const race = useAppStore("races", ({ races }) => races[clip.raceId]);
  const isCameraOn = useAppStore("camera", ({ isOn }) => isOn);
  const [chosen, setPick] = useState(() => chosenBefore(clip) ?? likelyStart(contents));
  const [isClose, setIsClose] = useState(false);
  const pick = chosen ?? firstMoment(contents);
  const picks = (target) => ({ disabled: !target, onPress: () => setPick(target) });
  const flash = frames?.flashMs && { kind: "frame", epochMs: frames.flashMs };

  return (
    <View className="w-full max-w-page flex-1 gap-2 self-center px-3 pb-2">
      <PickedFrame clip={clip} epochMs={pick.epochMs} />
      {!chosen && (
        <Label soft size="caption" className="text-center">
          No sharp sound or flash was found. Tap a trace, or step to the start.
        </Label>
      )}
      <ClipTraces clip={clip} contents={contents} pick={pick} isClose={isClose} onPick={setPick} />
      <View className="flex-row items-center gap-2">
        <IconButton
          tone="violet"
          icon="caret-back"
          label="Previous frame"
          {...picks(frames && frameBeside(frames, pick, -1))}
        />
        <PickReadout race={race} contents={contents} pick={pick} />
        <IconButton
          tone="violet"
          icon="caret-forward"
          label="Next frame"
          {...picks(frames && frameBeside(frames, pick, 1))}
        />
      </View>
      <View className="flex-row gap-2">
        <Button stacked icon="flash" label="Flash" className="flex-1" {...picks(flash)} />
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
      </View>
      <View className="flex-row items-center gap-2">
        <UseAsZeroButton clip={clip} pick={pick} />
        {isCameraOn && <Shutter compact />}
      </View>
    </View>
  );
}
