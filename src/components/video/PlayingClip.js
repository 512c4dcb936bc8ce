import { View } from "react-native";
import { usePlayerMs, useRepeatingPlayer } from "../../device/video/player";
import { formatInstant } from "../../timing/format.js";
import { nearestIndex } from "../../timing/frameRate.js";
import Label from "../common/Label";
import ClipPicture from "./ClipPicture";

/** A frame stays on the screen until the next one is due, however long a gap lasts. */
function FrameTime({ player, times, startEpochMs }) {
  const playedMs = times[0] + usePlayerMs(player);
  const nearest = nearestIndex(times, playedMs);
  const shown = times[nearest] > playedMs ? Math.max(nearest - 1, 0) : nearest;
  return (
    <View className="absolute bottom-2 self-center rounded-control bg-scrim px-3 py-1">
      <Label role="timer" testID="video-time" size="title" numberOfLines={1}>
        {formatInstant(times[shown], startEpochMs)}
      </Label>
    </View>
  );
}

/** The clip, over and over, with the guide line and the time of the frame that it shows. */
export default function PlayingClip({ uri, times, guideX, startEpochMs, speed, isPlaying }) {
  const { player, hasFailed } = useRepeatingPlayer(uri, { speed, isPlaying });
  return (
    <>
      <ClipPicture player={player} hasFailed={hasFailed} guideX={guideX} />
      {!hasFailed && <FrameTime player={player} times={times} startEpochMs={startEpochMs} />}
    </>
  );
}
