import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { classNames } from "../../utils/classNames.js";
import { useApp, useAppStore } from "./appContext";
import Button from "./Button";
import Icon from "./Icon";
import Label from "./Label";
import { TONES } from "./tones";
import { useScale } from "./useScale";

const BELOW_STOPWATCH = 136;

const WITH_ACTION_MS = 10000;

const LOOKS = {
  info: { ...TONES.blue, icon: "information-circle", ms: 3000 },
  success: { ...TONES.green, icon: "checkmark-circle", ms: 3000 },
  warning: { ...TONES.orange, icon: "warning", ms: 6000 },
  error: { ...TONES.red, icon: "close-circle", ms: 8000 },
};

/** Touches pass through all but its action, so that it never stands between a finger and a button. */
export default function Toast() {
  const { hideToast } = useApp().toasts;
  const toast = useAppStore("toasts", (state) => state.toast);
  const { top } = useSafeAreaInsets();
  const scale = useScale();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? WITH_ACTION_MS : LOOKS[toast.tone].ms);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  function act() {
    hideToast();
    toast.action.run();
  }

  const { fill, text, icon } = LOOKS[toast.tone];
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={{ top: top + BELOW_STOPWATCH * scale }}
    >
      <View
        pointerEvents="box-none"
        className={classNames("max-w-dialog flex-row items-center gap-2 rounded-control p-3", fill)}
      >
        <View role="alert" aria-live="assertive" pointerEvents="none" className="shrink flex-row items-center gap-2">
          <Icon name={icon} colour={text} />
          <Label bold colour={text} className="shrink">
            {toast.text}
          </Label>
        </View>
        {toast.action && <Button tone="scrim" label={toast.action.label} className="px-3 py-1" onPress={act} />}
      </View>
    </View>
  );
}
