import { View } from "react-native";
import Hint from "./Hint";
import IconButton from "./IconButton";
import Label from "./Label";

/** A whole number from `min` to `max`, changed by `step` at a time. */
export default function Stepper({ label, hint, unit, value, min, max, step = 1, onChange }) {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Label bold className="flex-1">
          {label}
        </Label>
        <IconButton
          repeats
          tone="blue"
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <Label bold aria-live="polite" className="min-w-14 text-center">{`${value} ${unit}`}</Label>
        <IconButton
          repeats
          tone="blue"
          icon="add"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </View>
      <Hint text={hint} />
    </View>
  );
}
