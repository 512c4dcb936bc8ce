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
 * The second tap of a double tap does nothing, unless the control `repeats`: then it is meant to be tapped fast.
 */
export default function Touch({
  label,
  onPress,
  onInstant,
  repeats = false,
  disabled = false,
  role = "button",
  style,
  ...props
}) {
  const { devices, pressGuard, clockKeeper, toasts } = useApp();
  const [isHeld, setIsHeld] = useState(false);
  const touch = useRef({ isDown: false, liftedMs: -Infinity, isEcho: false });
  const side = sizes.touch * useScale();

  const pressOf = (event) => ({
    atMs: devices.clock.timeOfEvent(event),
    x: event?.nativeEvent?.pageX,
    y: event?.nativeEvent?.pageY,
    control: touch,
  });

  function begin(event) {
    const press = pressOf(event);
    touch.current.isEcho = pressGuard.isEcho(press, repeats);
    if (!onInstant) return;
    pressGuard.note(press);
    if (!touch.current.isEcho) clockKeeper.whenSure(press.atMs, onInstant);
  }
  function land(event) {
    touch.current.isDown = true;
    begin(event);
    setIsHeld(true);
  }
  function lift() {
    Object.assign(touch.current, { isDown: false, liftedMs: performance.now() });
    setIsHeld(false);
  }
  function press(event) {
    const { isDown, liftedMs } = touch.current;
    if (!isDown && performance.now() - liftedMs > SAME_TOUCH_MS) begin(event);
    if (touch.current.isEcho) return;
    pressGuard.note(pressOf(event));
    if (!onPress) return;
    haptics.tap();
    toasts.withdrawOffer();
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
