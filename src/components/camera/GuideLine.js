import { View } from "react-native";
import { guideOnScreen } from "../../scan/guide.js";

export default function GuideLine({ race, box, frameWidth }) {
  const left = guideOnScreen(box, frameWidth, race.guideX) - 1;
  return <View className="absolute inset-y-0 w-0.5 bg-red" style={{ left }} />;
}
