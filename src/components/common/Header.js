import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { splitHeatName } from "../../meet/nextHeat.js";
import IconButton from "./IconButton";
import Label from "./Label";

/** Back, a title, and the screen's icon buttons as children. A long title gives way before its heat number does. */
export default function Header({ title, children }) {
  const navigation = useNavigation();
  const { event, heat } = splitHeatName(title);
  const stem = heat && event ? event : title;
  return (
    <View className="flex-row items-center gap-1 px-2 py-1">
      <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      <View accessible role="heading" aria-label={title} className="flex-1 flex-row overflow-hidden">
        <Label size="heading" numberOfLines={1} className="shrink">
          {stem}
        </Label>
        {stem !== title && <Label size="heading">{title.slice(stem.length).replaceAll(" ", "\u00a0")}</Label>}
      </View>
      {children}
    </View>
  );
}
