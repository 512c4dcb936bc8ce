import { useRef, useState } from "react";
import { Pressable, View } from "react-native";
import { haptics } from "../../device/haptics";
import { inFrame } from "../../scan/guide.js";
import { selectIsWindowOpen } from "../../state/recorder/createRecorder";
import { colours } from "../../utils/theme.js";
import { useAppStore } from "../common/appContext";
import Pill from "../common/Pill";

const RING_PX = 72;
const LOOKS = {
  focusing: { colour: colours.white, icon: "scan", text: "Focusing" },
  held: { colour: colours.green, icon: "lock-closed", text: "Held" },
  failed: { colour: colours.orange, icon: "warning", text: "Tap again" },
};

/** Lies over the whole screen. A tap, also on a child, holds focus and exposure on that spot. A ring shows where, and how it went. */
export default function FocusArea({ source, box, children }) {
  const isRecording = useAppStore("recorder", selectIsWindowOpen);
  const [ring, setRing] = useState(null);
  const taps = useRef(0);
  if (!source.focusAt) return children;

  function focus({ nativeEvent: { pageX: x, pageY: y } }) {
    const tap = ++taps.current;
    // A newer tap cancels this one, whose failure is then of no interest.
    const show = (look) => tap === taps.current && setRing({ x, y, ...look });
    haptics.tap();
    show(LOOKS.focusing);
    source.focusAt(inFrame(box, x, y)).then(
      () => show(LOOKS.held),
      () => show(LOOKS.failed),
    );
  }

  return (
    // A screen reader's activation has no place on the picture, so it leaves the focus automatic.
    <Pressable
      testID="focus-area"
      accessible={false}
      focusable={false}
      disabled={isRecording}
      className="absolute inset-0"
      onPress={focus}
    >
      {children}
      {ring && (
        <View
          pointerEvents="none"
          className="absolute items-center gap-1"
          style={{ left: ring.x - RING_PX, top: ring.y - RING_PX / 2, width: 2 * RING_PX }}
        >
          <View
            className="rounded-full border-2"
            style={{ width: RING_PX, height: RING_PX, borderColor: ring.colour }}
          />
          <Pill aria-live="polite" icon={ring.icon}>
            {ring.text}
          </Pill>
        </View>
      )}
    </Pressable>
  );
}
