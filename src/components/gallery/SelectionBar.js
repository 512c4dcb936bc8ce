import { useState } from "react";
import { View } from "react-native";
import { marksIn } from "../../meet/gallery.js";
import { counted } from "../../utils/counted.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import DeleteDialog from "../common/DeleteDialog";
import Label from "../common/Label";

export default function SelectionBar({ tiles, onDone }) {
  const { deleteCaptures } = useApp().captures;
  const [isDeleting, setIsDeleting] = useState(false);
  const resultCount = useAppStore("races", ({ races }) =>
    tiles.reduce((sum, { raceId, captures }) => sum + marksIn(races[raceId]?.marks ?? [], captures).length, 0),
  );
  const them = tiles.length > 1 ? "them" : "it";
  const loss =
    resultCount > 0 ? `${counted(resultCount, "result")} will go with ${them}` : `No result was read from ${them}`;

  function remove() {
    deleteCaptures(tiles.flatMap(({ captures }) => captures.map(({ id }) => id)));
    onDone();
  }

  return (
    <View className="flex-row items-center gap-2 border-t border-line px-4 py-2">
      <Label bold aria-live="polite" className="flex-1">{`${tiles.length} selected`}</Label>
      <Button label="Keep" onPress={onDone} />
      <Button tone="red" icon="trash" label="Delete" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteDialog
          title={`Delete ${counted(tiles.length, "finish", "finishes")}?`}
          message={`${loss}. The pictures and videos are removed from the app.`}
          onDelete={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}
