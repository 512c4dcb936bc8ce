import { View } from "react-native";
import { usePlayerMs, useRepeatingPlayer } from "../../device/video/player";
import { formatInstant } from "../../timing/format.js";
import { nearestIndex } from "../../timing/frameRate.js";
import Label from "../common/Label";
import VideoPicture from "./VideoPicture";

/** A position that is meant to be on a frame can be this far before it. */
const ROUNDING_MS = 1.5;

/** The time of the frame that shows `fileMs` into the file. It stays until the next is due, however long a gap lasts. */
function timeShownAt(times, fileMs) {
  const playedMs = times[0] + fileMs;
  const nearest = nearestIndex(times, playedMs);
  return times[times[nearest] > playedMs + ROUNDING_MS ? Math.max(nearest - 1, 0) : nearest];
}

function FrameTime({ player, times, startEpochMs }) {
  return (
    <View className="absolute bottom-2 self-center rounded-control bg-scrim px-3 py-1">
      <Label role="timer" testID="video-time" size="title" numberOfLines={1}>
        {formatInstant(timeShownAt(times, usePlayerMs(player)), startEpochMs)}
      </Label>
    </View>
  );
}

/** The video, over and over, with the guide line and the time of the frame that it shows. */
export default function PlayingVideo({ uri, times, guideX, startEpochMs, speed, isPlaying }) {
  const frameAt = (fileMs) => timeShownAt(times, fileMs) - times[0];
  const { player, hasFailed } = useRepeatingPlayer(uri, { speed, isPlaying, frameAt });
  return (
    <>
      <VideoPicture player={player} hasFailed={hasFailed} guideX={guideX} />
      {!hasFailed && <FrameTime player={player} times={times} startEpochMs={startEpochMs} />}
    </>
  );
}
