import { View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import { colours, markColour } from "../../utils/theme.js";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import Touch from "../common/Touch";

export default function ResultRow({ row, isChosen, onShow, onEdit }) {
  const { place, label, timeText } = row;
  const note = row.counts ? row.gapText : "not counted";
  return (
    <View className={classNames("flex-row items-center pl-2", isChosen && "bg-slate")}>
      <Touch
        label={[place ? `Place ${place}` : "No place", label, timeText, note].filter(Boolean).join(", ")}
        className="flex-1 flex-row items-center gap-2"
        onPress={() => onShow(row)}
      >
        <View className="min-w-8 rounded-full p-1" style={{ backgroundColor: markColour(row.colourIndex) }}>
          <Label bold colour={colours.ink} maxFontSizeMultiplier={1.3} className="text-center">
            {place ?? "–"}
          </Label>
        </View>
        <Label soft={!label} numberOfLines={1} className="flex-1">
          {label || "No name"}
        </Label>
        <View className="items-end">
          <Label bold maxFontSizeMultiplier={1.3}>
            {timeText}
          </Label>
          {note !== "" && (
            <Label soft size="caption" maxFontSizeMultiplier={1.3}>
              {note}
            </Label>
          )}
        </View>
      </Touch>
      <IconButton label={`Edit ${label || timeText}`} icon="create-outline" onPress={() => onEdit(row)} />
    </View>
  );
}
