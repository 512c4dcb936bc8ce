import { useState } from "react";
import { View } from "react-native";
import Button from "../common/Button";
import Choice from "../common/Choice";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import Overlay from "../common/overlay/Overlay";
import StartBadge from "../common/StartBadge";
import Surface from "../common/Surface";
import { useSafePadding } from "../common/useSafePadding";
import ClipStage from "./ClipStage";
import PlayingClip from "./PlayingClip";

const SPEEDS = [
  { value: 1, label: "Full speed" },
  { value: 0.25, label: "Slow" },
];

/** Play video; mount it to show it. `times` are those of the clip's frames, on the race's clock. */
export default function VideoPlayerDialog({ capture, race, times, onClose }) {
  const [speed, setSpeed] = useState(1);
  const [isPlaying, setIsPlaying] = useState(true);
  const shown = { times, guideX: capture.guideX, startEpochMs: race.startEpochMs, speed, isPlaying };
  return (
    <Overlay onClose={onClose}>
      <Surface dark className="flex-1 bg-black" style={useSafePadding()}>
        <View className="flex-row items-center gap-1 py-1 pl-2 pr-3">
          <IconButton label="Close video" icon="close" onPress={onClose} />
          <Label role="heading" size="heading" numberOfLines={1} className="flex-1">
            {race.name}
          </Label>
          <StartBadge race={race} />
        </View>
        <ClipStage path={capture.videoPath} style={{ flex: 1 }}>
          {(uri) => <PlayingClip uri={uri} {...shown} />}
        </ClipStage>
        <View className="w-full max-w-page gap-2 self-center p-3">
          <Choice options={SPEEDS} value={speed} onChange={setSpeed} />
          <Button
            tone="violet"
            label={isPlaying ? "Pause" : "Play"}
            icon={isPlaying ? "pause" : "play"}
            onPress={() => setIsPlaying(!isPlaying)}
          />
        </View>
      </Surface>
    </Overlay>
  );
}
