import { Pressable, View } from "react-native";
import { haptics } from "../../device/haptics";
import { inFrame } from "../../scan/guide.js";
import { selectIsWindowOpen } from "../../state/recorder/createRecorder";
import { colours } from "../../utils/theme.js";
import { useApp, useAppStore } from "../common/appContext";
import Pill from "../common/Pill";

const RING_PX = 72;
const LABEL_PX = 240;

function lookOf({ status, shutterS }) {
  if (status === "focusing") return { colour: colours.white, icon: "scan", text: "Focusing" };
  if (status === "failed") return { colour: colours.orange, icon: "warning", text: "Tap again" };
  const shutter = shutterS ? `1/${Math.round(1 / shutterS)} s` : "phone's own shutter";
  return { colour: colours.green, icon: "lock-closed", text: `Held · ${shutter}` };
}

function Ring({ focus, box }) {
  const { colour, icon, text } = lookOf(focus);
  const left = box.left + focus.point.x * box.width - LABEL_PX / 2;
  const top = box.top + focus.point.y * box.height - RING_PX / 2;
  return (
    <View pointerEvents="none" className="absolute items-center gap-1" style={{ left, top, width: LABEL_PX }}>
      <View className="rounded-full border-2" style={{ width: RING_PX, height: RING_PX, borderColor: colour }} />
      <Pill aria-live="polite" icon={icon} className="self-center">
        {text}
      </Pill>
    </View>
  );
}

/** Lies over the whole screen. A tap, also on a child, holds focus and exposure on that spot. A ring shows where, and how it went. */
export default function FocusArea({ source, box, children }) {
  const { camera, devices, pressGuard } = useApp();
  const focus = useAppStore("camera", (state) => state.focus);
  const isRecording = useAppStore("recorder", selectIsWindowOpen);
  if (!source.focusAt) return children;

  function tap(event) {
    const { pageX: x, pageY: y } = event.nativeEvent;
    // A dialog or screen that has just closed leaves the picture under the second tap.
    if (pressGuard.isEcho({ atMs: devices.clock.timeOfEvent(event), x, y })) return;
    haptics.tap();
    camera.focusAt(inFrame(box, x, y));
  }

  return (
    // A screen reader's activation has no place on the picture, so it leaves the focus automatic.
    <Pressable
      testID="focus-area"
      accessible={false}
      focusable={false}
      disabled={isRecording}
      className="absolute inset-0"
      onPress={tap}
    >
      {children}
      {focus && <Ring focus={focus} box={box} />}
    </Pressable>
  );
}
