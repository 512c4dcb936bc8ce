import { Switch, View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import { colours } from "../../utils/theme.js";
import Hint from "./Hint";
import Label from "./Label";
import Touch from "./Touch";

/** A switch whose whole row is the target. */
export default function SwitchRow({ label, hint, value, onChange, className }) {
  return (
    <Touch
      role="switch"
      aria-checked={value}
      label={label}
      className={classNames("flex-row items-center gap-3", className)}
      onPress={() => onChange(!value)}
    >
      <View className="shrink grow">
        <Label bold>{label}</Label>
        <Hint text={hint} />
      </View>
      <View aria-hidden style={{ pointerEvents: "none" }}>
        <Switch
          value={value}
          tabIndex={-1}
          thumbColor={colours.white}
          activeThumbColor={colours.white}
          trackColor={{ true: colours.green, false: colours.muted }}
        />
      </View>
    </Touch>
  );
}
