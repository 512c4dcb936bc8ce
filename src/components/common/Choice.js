import { View } from "react-native";
import Button from "./Button";
import Hint from "./Hint";
import Label from "./Label";

/** One of a few `options`, each `{ value, label }`. The chosen one is filled and ticked. */
export default function Choice({ label, hint, options, value, onChange }) {
  return (
    <View className="gap-2">
      {label && <Label bold>{label}</Label>}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Button
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            {...(option.value === value && { tone: "blue", icon: "checkmark" })}
            className="max-w-full grow gap-1 px-3 py-2"
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <Hint text={hint} />
    </View>
  );
}
