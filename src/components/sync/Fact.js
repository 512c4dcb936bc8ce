import { View } from "react-native";
import Label from "../common/Label";

/** A named value on one line. */
export default function Fact({ name, size, children }) {
  return (
    <View
      accessible
      aria-label={`${name}: ${children}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Label soft>{name}</Label>
      <Label bold size={size} className="shrink">
        {children}
      </Label>
    </View>
  );
}
