import { useNavigationState } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { View } from "react-native";
import { useApp, useAppStore } from "../common/appContext";

const ALL_ACTIONS = ["startStop", "record"];
/** On Gun the shot starts the race, and Camera check may be filming something else. */
const FEWER_ACTIONS = { Gun: ["record"], CameraCheck: [] };

/** For Capture and all that lies over it: runs `actions.startStop` and `actions.record` on their keys, each with the time of the press. */
export default function KeyActions({ actions }) {
  const { devices, pressGuard, clockKeeper } = useApp();
  const screen = useNavigationState(({ routes }) => routes.at(-1).name);
  const keyMap = useAppStore("settings", (state) => state.keyMap);
  const isAppActive = useAppStore("presence", ({ isActive }) => isActive);
  const names = useMemo(
    () => (FEWER_ACTIONS[screen] ?? ALL_ACTIONS).filter((name) => keyMap[name] !== "none"),
    [screen, keyMap],
  );

  useEffect(() => {
    if (!isAppActive || names.length === 0) return;
    const actionByKey = Object.fromEntries(names.map((name) => [keyMap[name], actions[name]]));
    return devices.keys.takeKeys(Object.keys(actionByKey), (key, atMs) => {
      const isEcho = pressGuard.isEcho({ key, atMs });
      pressGuard.note({ key, atMs });
      if (!isEcho) clockKeeper.whenSure(atMs, actionByKey[key]);
    });
  }, [devices, pressGuard, clockKeeper, actions, names, keyMap, isAppActive]);

  // Android keeps the keys from the system while these views exist (plugins/withHardwareKeys.js). On Gun a headset's
  // button would otherwise reach the media session of a loaded sound, and play it.
  const takesEnter = names.some((name) => keyMap[name] === "enter");
  return (
    (names.length > 0 || screen === "Gun") && (
      <View nativeID="timing-keys">{takesEnter && <View nativeID="timing-enter" />}</View>
    )
  );
}
