import { useState } from "react";
import { View } from "react-native";
import { counted } from "../../utils/counted.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import DeleteDialog from "../common/DeleteDialog";
import Label from "../common/Label";

export default function SelectionBar({ ids, onDone }) {
  const { deleteCaptures } = useApp().captures;
  const [isDeleting, setIsDeleting] = useState(false);

  function remove() {
    deleteCaptures(ids);
    onDone();
  }

  return (
    <View className="flex-row items-center gap-2 border-t border-line px-4 py-2">
      <Label bold aria-live="polite" className="flex-1">{`${ids.length} selected`}</Label>
      <Button label="Keep" onPress={onDone} />
      <Button tone="red" icon="trash" label="Delete" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteDialog
          title={`Delete ${counted(ids.length, "finish", "finishes")}?`}
          message="Their pictures, videos and marks are removed from the app."
          onDelete={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}
