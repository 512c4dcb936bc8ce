import { View } from "react-native";
import { useAppStore } from "../common/appContext";

export default function ScreenFlash() {
  const isFlashing = useAppStore("gun", (state) => state.isFlashing);
  return isFlashing && <View testID="screen-flash" className="absolute inset-0 bg-white" />;
}
