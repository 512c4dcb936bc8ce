import { View } from "react-native";
import { timeSign } from "../../media/draw/axis.js";
import Button from "../common/Button";
import IconButton from "../common/IconButton";

function Nudge({ icon, by, onNudge }) {
  const label = by < 0 ? "Nudge earlier" : "Nudge later";
  return <IconButton label={label} icon={icon} className="bg-slate" onPress={() => onNudge(by)} />;
}

/** The buttons that work the cursor. While a mark is being moved, they put it down or leave it. */
export default function CursorBar({ direction, isMoving, onNudge, onNextAthlete, onMark, onCancelMove }) {
  const sign = timeSign(direction);
  const wide = "flex-auto gap-1 px-1 py-1";
  return (
    <View className="flex-row gap-1.5">
      <Nudge icon="chevron-back" by={-sign} onNudge={onNudge} />
      {isMoving ? (
        <Button label="Cancel move" text="Cancel" className={wide} onPress={onCancelMove} />
      ) : (
        <Button label="Next athlete" disabled={!onNextAthlete} className={wide} onPress={onNextAthlete} />
      )}
      <Button tone="blue" label={isMoving ? "Move here" : "Add mark"} className={wide} onPress={onMark} />
      <Nudge icon="chevron-forward" by={sign} onNudge={onNudge} />
    </View>
  );
}
