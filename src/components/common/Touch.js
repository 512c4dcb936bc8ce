import { useRef, useState } from "react";
import { Pressable } from "react-native";
import { haptics } from "../../device/haptics";
import { sizes } from "../../utils/theme.js";
import { useApp } from "./appContext";
import { useScale } from "./useScale";

/** `onPress` follows the lifting of a finger by less than this; a screen reader sends it alone. */
const SAME_TOUCH_MS = 300;

/**
 * Anything that can be pressed: thumb-sized, with a haptic, and dimmed while held.
 * `onInstant(atMs)` is for presses that are timed. It fires as the finger lands, with that moment on the device clock.
 */
export default function Touch({ label, onPress, onInstant, disabled = false, role = "button", style, ...props }) {
  const { timeOfEvent } = useApp().devices.clock;
  const [isHeld, setIsHeld] = useState(false);
  const touch = useRef({ isDown: false, liftedMs: -Infinity });
  const side = sizes.touch * useScale();

  function land(event) {
    onInstant?.(timeOfEvent(event));
    touch.current.isDown = true;
    setIsHeld(true);
  }
  function lift() {
    touch.current = { isDown: false, liftedMs: performance.now() };
    setIsHeld(false);
  }
  function press(event) {
    const { isDown, liftedMs } = touch.current;
    if (!isDown && performance.now() - liftedMs > SAME_TOUCH_MS) onInstant?.(timeOfEvent(event));
    if (!onPress) return;
    haptics.tap();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      delayPressIn={0}
      onPressIn={land}
      onPressOut={lift}
      onPress={press}
      style={[{ minWidth: side, minHeight: side, opacity: disabled ? 0.4 : isHeld ? 0.6 : 1 }, style]}
      {...props}
    />
  );
}
