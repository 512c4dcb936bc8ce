import { View } from "react-native";
import { PlayerView } from "../../device/video/player";
import ClipFailure from "./ClipFailure";

/** A player's picture, with the guide line over it where `guideX` is given. */
export default function ClipPicture({ player, hasFailed, guideX }) {
  if (hasFailed) return <ClipFailure />;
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
