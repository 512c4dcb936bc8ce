import { View } from "react-native";
import { WALK_BACK_S, WAYS_TO_FIRE } from "../../timing/gunPlan.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Label from "../common/Label";
import Stepper from "../common/Stepper";

const WAYS = {
  atOnce: { label: "At once", icon: "flash", hint: "You give the commands, and Fire shoots." },
  countdown: { label: "Countdown", icon: "timer", hint: "Counts 3 seconds, which only you see and feel." },
  commands: { label: "Commands", icon: "megaphone", hint: "Says “On your marks” and “Set”, then shoots." },
};

export default function WayToFire() {
  const { changeSettings } = useApp().settings;
  const { wayToFire: chosen, walkBackS } = useAppStore("settings");
  return (
    <View className="gap-2">
      {chosen === "commands" && (
        <Stepper
          label="Time to walk back"
          unit="s"
          {...WALK_BACK_S}
          value={walkBackS}
          onChange={(seconds) => changeSettings({ walkBackS: seconds })}
        />
      )}
      <View role="radiogroup" aria-label="Way to fire" className="flex-row gap-2">
        {WAYS_TO_FIRE.map((way) => (
          <Button
            key={way}
            stacked
            role="radio"
            aria-checked={way === chosen}
            label={WAYS[way].label}
            {...(way === chosen ? { tone: "blue", icon: "checkmark" } : { icon: WAYS[way].icon })}
            className="flex-1"
            onPress={() => changeSettings({ wayToFire: way })}
          />
        ))}
      </View>
      <Label soft size="caption" className="text-center">
        {WAYS[chosen].hint}
      </Label>
    </View>
  );
}
