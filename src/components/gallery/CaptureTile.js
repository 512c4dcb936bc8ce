import { format } from "date-fns/format";
import { memo, useMemo } from "react";
import { Image, View } from "react-native";
import { describeTile } from "../../meet/gallery.js";
import { classNames } from "../../utils/classNames.js";
import { counted } from "../../utils/counted.js";
import { colours } from "../../utils/theme.js";
import { useAppStore } from "../common/appContext";
import Label from "../common/Label";
import Pill from "../common/Pill";
import RaceName from "../common/RaceName";
import Touch from "../common/Touch";
import { useFileUri } from "../common/useFileUri";

function CaptureTile({ tile, subtitle, columns, isSelected, onPress, onLongPress }) {
  const race = useAppStore("races", ({ races }) => races[tile.raceId]);
  const { cover, timeText, finisher, markCount } = useMemo(() => describeTile(tile, race), [tile, race]);
  const uri = useFileUri(cover.thumbnailPath ?? cover.imagePath);
  const date = format(cover.createdAt, "d MMM yyyy, HH:mm");
  const marks = counted(markCount, "mark");
  return (
    <View className="p-1.5" style={{ width: `${100 / columns}%` }}>
      <Touch
        label={[race.name, subtitle, timeText, finisher, date, marks].filter(Boolean).join(", ")}
        aria-selected={isSelected}
        className={classNames(
          "grow overflow-hidden rounded-control border-2 bg-white",
          isSelected ? "border-blue" : "border-white",
        )}
        onPress={() => onPress(tile.id, cover.id)}
        onLongPress={() => onLongPress(tile.id)}
      >
        <View className="aspect-square bg-ink">
          {uri && <Image source={{ uri }} resizeMode="stretch" style={{ flex: 1 }} />}
          <View className="absolute left-1.5 top-1.5 items-start gap-1">
            {isSelected && (
              <Pill tone="blue" icon="checkmark-circle">
                Selected
              </Pill>
            )}
            {cover.isDemo && <Pill>Demo</Pill>}
            {tile.captures.some(({ isUnsaved }) => isUnsaved) && <Pill tone="red">Not saved yet</Pill>}
          </View>
          <View className="absolute inset-x-0 bottom-0 bg-scrim px-2 py-1">
            <Label bold colour={colours.white} numberOfLines={1}>
              {timeText}
            </Label>
            {finisher !== "" && (
              <Label size="caption" colour={colours.white} numberOfLines={1}>
                {finisher}
              </Label>
            )}
          </View>
        </View>
        <View className="p-2">
          <RaceName bold name={race.name} />
          {subtitle !== "" && (
            <Label size="caption" numberOfLines={2}>
              {subtitle}
            </Label>
          )}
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
