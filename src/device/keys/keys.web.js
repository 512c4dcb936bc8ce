export const KEYS = ["volumeUp", "volumeDown", "headset", "enter"];
export const KEYS_NOTE =
  "On a keyboard the Up arrow stands for Volume up, the Down arrow for Volume down, and P for the headset button.";

const NAMES = {
  AudioVolumeUp: "volumeUp",
  ArrowUp: "volumeUp",
  AudioVolumeDown: "volumeDown",
  ArrowDown: "volumeDown",
  MediaPlayPause: "headset",
  p: "headset",
  P: "headset",
  Enter: "enter",
};

const TYPED = ["p", "P", "Enter"];

const isForAnother = ({ key, target, altKey, ctrlKey, metaKey }) =>
  altKey || ctrlKey || metaKey || (TYPED.includes(key) && target.closest?.("input, textarea"));

export function createKeys({ clock: { timeOfEvent } }) {
  /** Gives each press of one of `keys` to `onPress(key, atMs)`, until the returned function is called. */
  function takeKeys(keys, onPress) {
    function press(event) {
      const key = NAMES[event.key];
      if (!keys.includes(key) || isForAnother(event)) return;
      // The button that has the focus must not act on it too.
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onPress(key, timeOfEvent(event));
    }
    window.addEventListener("keydown", press, true);
    return () => window.removeEventListener("keydown", press, true);
  }

  return { takeKeys };
}
