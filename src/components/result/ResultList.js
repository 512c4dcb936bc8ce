import { FlatList, View } from "react-native";
import { counted } from "../../utils/counted.js";
import Button from "../common/Button";
import Label from "../common/Label";
import ResultRow from "./ResultRow";

function Suggestions({ count, onAccept }) {
  return (
    <View className="flex-row items-center gap-2 px-2 py-1">
      <Label className="flex-1">{`${counted(count, "athlete")} found, ringed in green`}</Label>
      <Button tone="green" label="Accept all" className="px-3 py-1" onPress={onAccept} />
    </View>
  );
}

function Hint() {
  return (
    <Label soft size="caption" className="px-2 py-1">
      Drag the cursor to the front of an athlete’s chest, then tap it or Add mark.
    </Label>
  );
}

/** The legend: the whole race in finish order, under the offer to accept this capture's open suggestions. */
export default function ResultList({ results, chosenId, suggestionCount, onAccept, onShow, onEdit }) {
  return (
    <FlatList
      aria-label="Results"
      indicatorStyle="white"
      data={results}
      extraData={chosenId}
      renderItem={({ item }) => (
        <ResultRow row={item} isChosen={item.id === chosenId} onShow={onShow} onEdit={onEdit} />
      )}
      ListHeaderComponent={suggestionCount > 0 ? <Suggestions count={suggestionCount} onAccept={onAccept} /> : null}
      ListEmptyComponent={Hint}
    />
  );
}
