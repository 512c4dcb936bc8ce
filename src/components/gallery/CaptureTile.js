import { format } from "date-fns/format";
import { memo } from "react";
import { Image, View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import { counted } from "../../utils/counted.js";
import { useAppStore } from "../common/appContext";
import Label from "../common/Label";
import Pill from "../common/Pill";
import Touch from "../common/Touch";
import { useFileUri } from "../common/useFileUri";

function CaptureTile({ capture, columns, isSelected, onPress, onLongPress }) {
  const raceName = useAppStore("races", ({ races }) => races[capture.raceId]?.name);
  const marks = counted(
    useAppStore(
      "races",
      ({ races }) => races[capture.raceId]?.marks.filter(({ captureId }) => captureId === capture.id).length,
    ),
    "mark",
  );
  const uri = useFileUri(capture.thumbnailPath ?? capture.imagePath);
  const date = format(capture.createdAt, "d MMM yyyy, HH:mm");
  return (
    <View className="p-1.5" style={{ width: `${100 / columns}%` }}>
      <Touch
        label={`${raceName}, ${date}, ${marks}`}
        aria-selected={isSelected}
        className={classNames(
          "grow overflow-hidden rounded-control border-2 bg-white",
          isSelected ? "border-blue" : "border-white",
        )}
        onPress={() => onPress(capture.id)}
        onLongPress={() => onLongPress(capture.id)}
      >
        <View className="aspect-square bg-ink">
          {uri && <Image source={{ uri }} resizeMode="stretch" style={{ flex: 1 }} />}
          <View className="absolute left-1.5 top-1.5 items-start gap-1">
            {isSelected && (
              <Pill tone="blue" icon="checkmark-circle">
                Selected
              </Pill>
            )}
            {capture.isDemo && <Pill>Demo</Pill>}
            {capture.isUnsaved && <Pill tone="red">Not saved yet</Pill>}
          </View>
        </View>
        <View className="p-2">
          <Label bold numberOfLines={1}>
            {raceName}
          </Label>
          <Label soft size="caption">
            {date}
          </Label>
          <Label soft size="caption">
            {marks}
          </Label>
        </View>
      </Touch>
    </View>
  );
}

export default memo(CaptureTile);
