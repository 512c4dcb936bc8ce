import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { whyNoFineScan } from "../../../capture/notices.js";
import { canMoveLine } from "../../../capture/video/canMoveLine.js";
import { formatInstant } from "../../../timing/format.js";
import { counted } from "../../../utils/counted.js";
import { useApp } from "../../common/appContext";
import Button from "../../common/Button";
import DeleteDialog from "../../common/DeleteDialog";
import Label from "../../common/Label";
import SwitchRow from "../../common/SwitchRow";
import HeatDialog from "../../meet/HeatDialog";
import LookSliders from "./LookSliders";
import MoveCaptureDialog from "./MoveCaptureDialog";

function DeleteCaptureDialog({ race, capture, isAlone, onClose }) {
  const { deleteCaptures } = useApp().captures;
  const count = race.marks.filter(({ captureId }) => captureId === capture.id).length;
  const zeroMs = capture.windowStartMs >= race.startEpochMs ? race.startEpochMs : null;
  const [from, to] = [capture.windowStartMs, capture.windowEndMs].map((ms) => formatInstant(ms, zeroMs));
  const results =
    count > 0
      ? `${counted(count, "result")} will go with its picture and video.`
      : "Its picture and video go. It has no results.";
  return (
    <DeleteDialog
      title={isAlone ? "Delete this finish?" : `Delete ${from} to ${to}?`}
      message={`${results} This cannot be undone.`}
      onDelete={() => deleteCaptures([capture.id])}
      onClose={onClose}
    />
  );
}

/**
 * What is seldom needed. It takes the legend's place, so that the picture shows while it is adjusted. A dialog keeps
 * to the capture that it was opened for, though another may come under the cursor.
 */
export default function MorePanel({ race, reader, notices, isAlone }) {
  const navigation = useNavigation();
  const [dialog, setDialog] = useState(null);
  const { capture, scans, scanErrors } = reader;
  const close = () => setDialog(null);
  const action = (label, icon, onPress) => (
    <Button label={label} icon={icon} className="grow basis-2/5 gap-1.5 px-2 py-1" onPress={onPress} />
  );
  const noFineScan = whyNoFineScan(capture, scanErrors[capture.id]?.fine);

  return (
    <ScrollView persistentScrollbar indicatorStyle="white" contentContainerClassName="gap-2 p-3">
      <SwitchRow
        label="Fine scan"
        hint={noFineScan ?? "Off shows the plain slit image."}
        value={scans[capture.id]?.kind === "fine"}
        onChange={(isOn) => reader.setKind(isOn ? "fine" : "slit")}
      />
      <View className="flex-row flex-wrap gap-2">
        {action("Heat details", "list", () => setDialog({ kind: "heat" }))}
        {action("All results", "podium", () => navigation.navigate("Results", { raceId: race.id }))}
        {canMoveLine(capture) &&
          action("Move the line", "git-commit", () => navigation.navigate("MoveLine", { captureId: capture.id }))}
        {action("Move to another race", undefined, () => setDialog({ kind: "move", capture }))}
        {action("Delete", "trash", () => setDialog({ kind: "delete", capture }))}
      </View>
      <LookSliders look={reader.look} />
      {notices.map(({ text }) => (
        <Label key={text} soft size="caption">
          {text}
        </Label>
      ))}
      {dialog?.kind === "heat" && <HeatDialog race={race} onClose={close} />}
      {dialog?.kind === "move" && <MoveCaptureDialog capture={dialog.capture} onClose={close} />}
      {dialog?.kind === "delete" && (
        <DeleteCaptureDialog race={race} capture={dialog.capture} isAlone={isAlone} onClose={close} />
      )}
    </ScrollView>
  );
}
