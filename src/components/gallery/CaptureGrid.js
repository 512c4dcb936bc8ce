import { FlatList, useWindowDimensions, View } from "react-native";
import Icon from "../common/Icon";
import Label from "../common/Label";
import CaptureTile from "./CaptureTile";

const TILE_WIDTH = 190;

function NoFinishes() {
  return (
    <View className="items-center gap-3 px-6 py-16">
      <Icon name="images-outline" size={48} />
      <Label soft className="text-center">
        No finishes yet – record one from Capture.
      </Label>
    </View>
  );
}

export default function CaptureGrid({ tiles, subtitles, selectedIds, ...handlers }) {
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / TILE_WIDTH));
  return (
    <FlatList
      key={columns}
      data={tiles}
      extraData={[selectedIds, subtitles]}
      numColumns={columns}
      initialNumToRender={4}
      windowSize={5}
      contentContainerClassName="p-2.5"
      ListEmptyComponent={NoFinishes}
      renderItem={({ item }) => (
        <CaptureTile
          tile={item}
          subtitle={subtitles[item.raceId]}
          columns={columns}
          isSelected={selectedIds.includes(item.id)}
          {...handlers}
        />
      )}
    />
  );
}
