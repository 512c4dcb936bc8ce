import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import IconButton from "./IconButton";
import RaceName from "./RaceName";

/** Back, a title, and the screen's icon buttons as children. */
export default function Header({ title, children }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-1 px-2 py-1">
      <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      <View accessible role="heading" aria-label={title} className="flex-1">
        <RaceName size="heading" name={title} />
      </View>
      {children}
    </View>
  );
}
