import { View } from "react-native";
import RecordHint from "../capture/RecordHint";
import IconButton from "../common/IconButton";
import Pill from "../common/Pill";
import StageNotice from "./StageNotice";

/** What lies over the foot of the picture: hints, the demo label, Undo, and a notice. */
export default function StageOverlay({ capture, notices, hasAthletes, editor }) {
  const { moving, undoName } = editor;
  return (
    <>
      <View pointerEvents="box-none" className="flex-row items-end gap-1.5">
        <View pointerEvents="none" className="flex-1 items-start gap-1.5">
          <RecordHint />
          {moving && <Pill icon="move">{`Put the cursor on ${moving.label || "the athlete"}`}</Pill>}
          {capture.isDemo && <Pill tone="violet">Demo</Pill>}
        </View>
        {undoName && <IconButton tone="scrim" icon="arrow-undo" label={`Undo ${undoName}`} onPress={editor.undo} />}
      </View>
      <StageNotice capture={capture} notices={notices} hasAthletes={hasAthletes} />
    </>
  );
}
