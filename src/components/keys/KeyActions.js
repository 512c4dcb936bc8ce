import { useNavigationState } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { View } from "react-native";
import { useApp, useAppStore } from "../common/appContext";

const ACTIONS_BY_SCREEN = { Capture: ["startStop", "record"], Result: ["startStop", "record"] };

/** For Capture: runs `actions.startStop` and `actions.record` on their keys, each with the time of the press. */
export default function KeyActions({ actions }) {
  const { devices, pressGuard } = useApp();
  const screen = useNavigationState(({ routes }) => routes.at(-1).name);
  const keyMap = useAppStore("settings", (state) => state.keyMap);
  const isAppActive = useAppStore("presence", ({ isActive }) => isActive);
  const names = useMemo(
    () => (ACTIONS_BY_SCREEN[screen] ?? []).filter((name) => keyMap[name] !== "none"),
    [screen, keyMap],
  );

  useEffect(() => {
    if (!isAppActive || names.length === 0) return;
    const actionByKey = Object.fromEntries(names.map((name) => [keyMap[name], actions[name]]));
    return devices.keys.takeKeys(Object.keys(actionByKey), (key, atMs) => {
      const isEcho = pressGuard.isEcho({ key, atMs });
      pressGuard.note({ key, atMs });
      if (!isEcho) actionByKey[key](atMs);
    });
  }, [devices, pressGuard, actions, names, keyMap, isAppActive]);

  // Android keeps the keys from the system while this view exists (plugins/withHardwareKeys.js). On Gun a headset's
  // button would otherwise reach the media session of a loaded sound, and play it.
  return (names.length > 0 || screen === "Gun") && <View nativeID="timing-keys" />;
}
