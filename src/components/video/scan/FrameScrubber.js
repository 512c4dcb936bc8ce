import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import { colours, sizes } from "../../../utils/theme.js";
import IconButton from "../../common/IconButton";
import Label from "../../common/Label";

/** Chooses one of `count` frames, by sliding or a step at a time. `readout` says where that one is. */
export default function FrameScrubber({ count, index, readout, onChange }) {
  // A slider that is told of its own movements stutters.
  const [slidTo, setSlidTo] = useState(null);
  const step = (by) => ({
    disabled: index + by < 0 || index + by >= count,
    repeats: true,
    onPress: () => onChange(index + by),
  });
  return (
    <View>
      <Slider
        aria-label="Place in the video"
        style={{ height: sizes.touch }}
        // From 1 up, since the slider takes a value of 0 for no value.
        minimumValue={1}
        maximumValue={count}
        step={1}
        value={(slidTo ?? index) + 1}
        tapToSeek
        thumbTintColor={colours.white}
        minimumTrackTintColor={colours.blue}
        maximumTrackTintColor={colours.muted}
        onSlidingStart={() => setSlidTo(index)}
        onSlidingComplete={() => setSlidTo(null)}
        onValueChange={(value) => onChange(Math.round(value) - 1)}
      />
      <View className="flex-row items-center gap-2">
        <IconButton tone="violet" icon="caret-back" label="Previous frame" {...step(-1)} />
        <View className="flex-1 items-center">
          <Label size="heading">{readout}</Label>
          <Label soft size="caption">{`Frame ${index + 1} of ${count}`}</Label>
        </View>
        <IconButton tone="violet" icon="caret-forward" label="Next frame" {...step(1)} />
      </View>
    </View>
  );
}
