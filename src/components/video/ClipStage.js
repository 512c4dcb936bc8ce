import { useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { colours } from "../../utils/theme.js";
import Surface from "../common/Surface";
import ClipFailure from "./ClipFailure";
import { useClipFile } from "./useClipFile";

function fit(size, room) {
  const scale = Math.min(room.width / size.width, room.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Opens a stored clip, and centres a box of its proportions. `children(uri)` fills that box. */
export default function ClipStage({ path, style, children }) {
  const clip = useClipFile(path);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  return (
    <Surface
      dark
      className="items-center justify-center overflow-hidden bg-black"
      style={style}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {!clip && <ActivityIndicator aria-label="Opening the video" color={colours.white} />}
      {clip?.hasFailed && <ClipFailure />}
      {clip?.uri && (
        <View key={clip.uri} pointerEvents="none" className="absolute" style={fit(clip.size, room)}>
          {children(clip.uri)}
        </View>
      )}
    </Surface>
  );
}
