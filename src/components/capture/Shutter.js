import { View } from "react-native";
import { AFTER_PRESS_MS } from "../../capture/window.js";
import { selectIsTooSlow } from "../../state/camera/createCamera";
import { clamp } from "../../utils/clamp.js";
import { classNames } from "../../utils/classNames.js";
import { colours, sizes } from "../../utils/theme.js";
import { useApp, useAppStore } from "../common/appContext";
import Label from "../common/Label";
import Touch from "../common/Touch";
import { useScale } from "../common/useScale";
import { useTicking } from "../common/useTicking";

function Countdown({ pressMs, size }) {
  const leftMs = clamp(pressMs + AFTER_PRESS_MS - useTicking(100), 0, AFTER_PRESS_MS);
  return (
    <Label bold size={size} colour={colours.ink}>
      {(leftMs / 1000).toFixed(1)}
    </Label>
  );
}

/** The Record button, which counts down the seconds that the phone must still be held steady. */
export default function Shutter({ compact = false }) {
  const { pressRecord } = useApp().recorder;
  const press = useAppStore("recorder", ({ presses }) => presses.findLast(({ isOpen }) => isOpen));
  const isTooSlow = useAppStore("camera", selectIsTooSlow);
  const side = (compact ? sizes.touch + 8 : sizes.shutter) * useScale();
  return (
    <Touch
      label="Record"
      disabled={isTooSlow}
      onInstant={pressRecord}
      className={classNames("rounded-full border-white", compact ? "border-2 p-0.5" : "border-4 p-1")}
      style={{ width: side, height: side }}
    >
      <View
        className={classNames("flex-1 items-center justify-center rounded-full", press ? "bg-white" : "bg-red-deep")}
      >
        {press ? (
          <Countdown pressMs={press.pressMs} size={compact ? "body" : "title"} />
        ) : (
          <Label bold size={compact ? "caption" : "body"} colour={colours.white} maxFontSizeMultiplier={1}>
            {compact ? "Rec" : "Record"}
          </Label>
        )}
      </View>
    </Touch>
  );
}
