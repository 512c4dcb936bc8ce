import { View } from "react-native";
import { PlayerView, useStillPlayer } from "../../device/video/player";
import Label from "../common/Label";
import Pill from "../common/Pill";

export function VideoFailure() {
  return (
    <View className="flex-1 justify-center p-2">
      <Label role="alert" soft size="caption" className="text-center">
        This video cannot be shown. The times do not depend on it.
      </Label>
    </View>
  );
}

/** Lies over the stage of a video whose place on the clock is a guess. */
export function AlignmentNotice() {
  return (
    <Pill tone="orange" icon="alert-circle" className="absolute top-1">
      Not exact: may be 0.4 s off
    </Pill>
  );
}

/** A player's picture, with the guide line over it where `guideX` is given. */
export default function VideoPicture({ player, hasFailed, guideX }) {
  if (hasFailed) return <VideoFailure />;
  return (
    <>
      <PlayerView player={player} />
      {guideX !== undefined && (
        <View
          testID="video-guide"
          className="absolute inset-y-0 -ml-px w-0.5 bg-red/80"
          style={{ left: `${guideX * 100}%` }}
        />
      )}
    </>
  );
}

/** The frame that begins `fileMs` into the file. */
export function StillPicture({ uri, fileMs, guideX }) {
  return <VideoPicture {...useStillPlayer(uri, fileMs)} guideX={guideX} />;
}
