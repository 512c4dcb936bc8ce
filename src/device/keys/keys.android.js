// MainActivity sends these keys here on every screen, so one that is held from before is known (plugins/withHardwareKeys.js).
import KeyEvent from "react-native-keyevent";

export const KEYS = ["volumeUp", "volumeDown", "headset", "enter"];
export const KEYS_NOTE =
  "A shutter remote sends Volume up or Enter. The button of a Bluetooth headset may go to a music app instead.";

const NAMES = { 24: "volumeUp", 25: "volumeDown", 66: "enter", 79: "headset", 85: "headset" };
const ACTION_DOWN = 0;

export function createKeys({ clock: { timeOfEvent } }) {
  let taker = null;
  /** When each key that is now held went down. */
  const held = new Map();

  /** The stamp is the low 32 bits of the monotonic clock. */
  function timeOfStamp(stamp) {
    const nowMs = Math.floor(performance.now());
    return timeOfEvent({ timeStamp: nowMs - ((nowMs - stamp) | 0) });
  }

  // `repeatcount` is the library's one free number, and carries the time at which the key went down.
  KeyEvent.onKeyMultipleListener(({ keyCode, action, repeatcount: stamp }) => {
    const key = NAMES[keyCode];
    const isDown = action === ACTION_DOWN;
    // Android may spend a key's going down on leaving touch mode; its coming up then stands for the press.
    const isNewPress = isDown ? held.get(keyCode) !== stamp : !held.has(keyCode);
    if (isDown) held.set(keyCode, stamp);
    else held.delete(keyCode);

    if (isNewPress && taker?.keys.includes(key)) taker.onPress(key, timeOfStamp(stamp));
  });

  /** Gives each press of one of `keys` to `onPress(key, atMs)`, until the returned function is called. */
  function takeKeys(keys, onPress) {
    taker = { keys, onPress };
    return () => (taker = null);
  }

  return { takeKeys };
}
