import { View } from "react-native";
import { splitHeatName } from "../../meet/nextHeat.js";
import Label from "./Label";

/** A race's name on one line. A long one gives way before its heat number does. Other props go to Label. */
export default function RaceName({ name, ...look }) {
  const { event, heat } = splitHeatName(name);
  const stem = heat && event ? event : name;
  return (
    <View className="flex-row overflow-hidden">
      <Label {...look} numberOfLines={1} className="shrink">
        {stem}
      </Label>
      {stem !== name && <Label {...look}>{name.slice(stem.length).replaceAll(" ", "\u00a0")}</Label>}
    </View>
  );
}
