import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import DeleteDialog from "../common/DeleteDialog";
import Label from "../common/Label";
import LookSliders from "./LookSliders";
import MoveCaptureDialog from "./MoveCaptureDialog";

/** What is seldom needed. It takes the legend's place, so that the picture shows while it is adjusted. */
export default function MorePanel({ capture, notices, look }) {
  const { deleteCaptures } = useApp().captures;
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <ScrollView indicatorStyle="white" contentContainerClassName="gap-2 p-3">
      <View className="flex-row gap-2">
        <Button label="Move to another race" className="flex-auto px-2 py-1" onPress={() => setDialog("move")} />
        <Button tone="red" icon="trash" label="Delete" className="px-3 py-1" onPress={() => setDialog("delete")} />
      </View>
      <LookSliders look={look} />
      {notices.map(({ text }) => (
        <Label key={text} soft size="caption">
          {text}
        </Label>
      ))}
      {dialog === "move" && <MoveCaptureDialog capture={capture} onClose={close} />}
      {dialog === "delete" && (
        <DeleteDialog
          title="Delete this finish?"
          message="Its pictures, video and marks are removed from the app. This cannot be undone."
          onDelete={() => deleteCaptures([capture.id])}
          onClose={close}
        />
      )}
    </ScrollView>
  );
}
