import { View } from "react-native";
import { timeSign } from "../../../media/draw/axis.js";
import Button from "../../common/Button";
import IconButton from "../../common/IconButton";

function Nudge({ icon, by, onNudge }) {
  return (
    <IconButton repeats label={by < 0 ? "Nudge earlier" : "Nudge later"} icon={icon} onPress={() => onNudge(by)} />
  );
}

/** The buttons that work the cursor. Add mark stands out only while there is nothing else to do. */
export default function CursorBar({ reader, judge }) {
  const sign = timeSign(reader.stage.timeline.direction);
  const wide = "flex-auto gap-1 px-1 py-1";
  return (
    <View className="w-full max-w-page flex-row self-center px-1 py-0.5">
      <Nudge icon="chevron-back" by={-sign} onNudge={reader.nudge} />
      <Nudge icon="chevron-forward" by={sign} onNudge={reader.nudge} />
      <Button
        repeats
        tone="quiet"
        label="Next athlete"
        disabled={!judge.nextAthlete}
        className={wide}
        onPress={judge.nextAthlete}
      />
      <Button
        tone={judge.step.kind === "read" ? "blue" : "quiet"}
        label="Add mark"
        icon="add"
        disabled={!judge.canMark || judge.isMoving}
        className={wide}
        onPress={() => judge.markAt(reader.cursor)}
      />
      <IconButton
        label={judge.undoName ? `Undo ${judge.undoName}` : "Nothing to undo"}
        icon="arrow-undo"
        disabled={!judge.undoName}
        onPress={judge.undo}
      />
    </View>
  );
}
