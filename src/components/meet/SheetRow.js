import { View } from "react-native";
import Hint from "../common/Hint";
import Label from "../common/Label";

/** One athlete on a Sheet: a lane or place, a name over its `details`, and a `figure` over its `gap`. */
export default function SheetRow({ lead, label, details, figure, gap }) {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Label bold className="min-w-9 text-center">
        {lead}
      </Label>
      <View className="flex-1">
        <Label soft={!label}>{label || "No name"}</Label>
        <Hint text={details.filter(Boolean).join(" · ") || null} />
      </View>
      <View className="items-end">
        <Label bold>{figure}</Label>
        <Hint text={gap || null} />
      </View>
    </View>
  );
}
