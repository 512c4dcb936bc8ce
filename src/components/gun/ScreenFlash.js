import { View } from "react-native";
import { useGunStore } from "../../state/gunStore";

export default function ScreenFlash() {
  const isFlashing = useGunStore((state) => state.isFlashing);
  return isFlashing && <View testID="screen-flash" className="absolute inset-0 bg-white" />;
}
