import { useNavigationState } from "@react-navigation/native";
import { View } from "react-native";
import { useCameraStore } from "../../state/cameraStore";

const HEIGHT_PX = 160;

/**
 * A small picture from the camera, without which Android starts no stream. A preview shows in one view at a time, so
 * where Capture lies beneath it stays there.
 */
export default function CheckPreview() {
  const isOverCapture = useNavigationState(({ routes }) => routes.some(({ name }) => name === "Capture"));
  const source = useCameraStore((state) => state.source);
  const { width, height } = useCameraStore((state) => state.frameSize);
  if (isOverCapture) return null;
  return (
    <View className="self-center bg-black" style={{ height: HEIGHT_PX, width: (HEIGHT_PX * width) / height }}>
      {source && <source.Preview />}
    </View>
  );
}
