import { ActivityIndicator, View } from "react-native";
import { colours } from "../../utils/theme.js";
import Surface from "../common/Surface";
import { useSize } from "../common/useSize";
import { VideoFailure } from "./VideoPicture";

function centreIn(room, size) {
  const scale = Math.min(room.width / size.width, room.height / size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  return { left: (room.width - width) / 2, top: (room.height - height) / 2, width, height };
}

/**
 * Centres a box with the proportions of `video`, which is `{ uri, size }`, `{ hasFailed }`, or null while it opens.
 * `children(uri)` fills that box, and `overlay(box, room)` lies over the whole stage.
 */
export default function VideoStage({ video, style, overlay, children }) {
  const [room, onLayout] = useSize({ width: 0, height: 0 });
  const box = video?.uri && centreIn(room, video.size);
  return (
    <Surface dark className="items-center justify-center overflow-hidden bg-black" style={style} onLayout={onLayout}>
      {!video && <ActivityIndicator aria-label="Opening the video" color={colours.white} />}
      {video?.hasFailed && <VideoFailure />}
      {box && (
        <View key={video.uri} testID="video-box" pointerEvents="none" className="absolute" style={box}>
          {children(video.uri)}
        </View>
      )}
      {box && overlay?.(box, room)}
    </Surface>
  );
}
