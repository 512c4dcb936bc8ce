import { View } from "react-native";
import Label from "../common/Label";

export default function ClipFailure() {
  return (
    <View className="flex-1 justify-center p-2">
      <Label role="alert" soft size="caption" className="text-center">
        This video cannot be shown. The times do not depend on it.
      </Label>
    </View>
  );
}
