import { useNavigationState } from "@react-navigation/native";
import { View } from "react-native";
import { useAppStore } from "../common/appContext";

const HEIGHT_PX = 160;

/**
 * A small picture from the camera, without which Android starts no stream. A preview shows in one view at a time, so
 * where Capture lies beneath it stays there.
 */
export default function CheckPreview() {
  const isOverCapture = useNavigationState(({ routes }) => routes.some(({ name }) => name === "Capture"));
  const source = useAppStore("camera", (state) => state.source);
  const { width, height } = useAppStore("camera", (state) => state.frameSize);
  if (isOverCapture) return null;
  return (
    <View className="self-center bg-black" style={{ height: HEIGHT_PX, width: (HEIGHT_PX * width) / height }}>
      {source?.Preview && <source.Preview />}
    </View>
  );
}
