import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import { colours, sizes } from "../../../utils/theme.js";
import Button from "../../common/Button";
import Label from "../../common/Label";

/** Each is in stops: 1 doubles it. */
export const PLAIN_LOOK = { brightness: 0, contrast: 0, stretch: 0 };

const SLIDERS = [
  { name: "brightness", label: "Brightness", min: -1, max: 3 },
  { name: "contrast", label: "Contrast", min: -1, max: 1.5 },
  { name: "stretch", label: "Time stretch", min: -3, max: 3 },
];

/** Changes the shared value `look`, which only the screen uses: no file, mark or saved picture changes with it. */
export default function LookSliders({ look }) {
  const [start, setStart] = useState(() => ({ values: look.get(), resets: 0 }));

  function reset() {
    look.set(PLAIN_LOOK);
    setStart({ values: PLAIN_LOOK, resets: start.resets + 1 });
  }

  return (
    <View key={start.resets}>
      {SLIDERS.map(({ name, label, min, max }) => (
        <View key={name} className="flex-row items-center gap-2">
          <Label className="w-1/3">{label}</Label>
          <Slider
            aria-label={label}
            style={{ flex: 1, height: sizes.touch }}
            // From 0 up, since the slider takes a value of 0 for no value.
            maximumValue={max - min}
            value={start.values[name] - min}
            tapToSeek
            thumbTintColor={colours.white}
            minimumTrackTintColor={colours.blue}
            maximumTrackTintColor={colours.muted}
            onValueChange={(value) => look.set({ ...look.get(), [name]: value + min })}
          />
        </View>
      ))}
      <Button label="Reset the view" className="py-1" onPress={reset} />
    </View>
  );
}
