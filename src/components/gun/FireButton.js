import { useState } from "react";
import { View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import { colours } from "../../utils/theme.js";
import { useAppStore } from "../common/appContext";
import Label from "../common/Label";
import Touch from "../common/Touch";

const MAX_SIDE = 460;
const READY = { text: "Fire", share: 0.28, fill: "bg-violet", colour: colours.white };
const WAITING = { share: 0.5, fill: "bg-white", colour: colours.ink };
const COMMANDS = {
  marks: { ...WAITING, text: "On your marks", share: 0.17 },
  set: { ...WAITING, text: "Set", share: 0.34, fill: "bg-orange" },
  go: { ...WAITING, text: "Go", share: 0.34, fill: "bg-green" },
};

/** `share` is the size of the text, as a share of the disc's. "Go" never shows before the sound. */
function lookOf({ stage, cue, walkLeftS }) {
  if (stage === "ready") return READY;
  if (cue === "walk") return { ...WAITING, text: `Commands in ${walkLeftS} s`, share: 0.14 };
  return cue ? (COMMANDS[cue] ?? { ...WAITING, text: cue }) : READY;
}

/** All the free space of the screen is the button. Its disc shows the count or the command. */
export default function FireButton({ onPress }) {
  const gun = useAppStore("gun");
  const [side, setSide] = useState(0);
  const { text, share, fill, colour } = lookOf(gun);
  const measure = ({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height, MAX_SIDE));
  return (
    <Touch
      label="Fire"
      disabled={gun.stage !== "ready"}
      className="flex-1 items-center justify-center"
      // The count must stay bright while the button is disabled.
      style={gun.stage !== "ready" && { opacity: 1 }}
      onLayout={measure}
      onPress={onPress}
    >
      <View className="absolute rounded-full border-4 border-white p-2" style={{ width: side, height: side }}>
        <View className={classNames("flex-1 items-center justify-center rounded-full px-3", fill)}>
          <Label
            bold
            aria-live={gun.cue === "walk" ? "off" : "assertive"}
            allowFontScaling={false}
            colour={colour}
            className="text-center"
            style={{ fontSize: Math.max(side * share, 1) }}
          >
            {text}
          </Label>
        </View>
      </View>
    </Touch>
  );
}
