import { useNavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { takeKeys } from "../../device/keys/keys";
import { useSettingsStore } from "../../state/settingsStore";
import { useIsAppActive } from "../common/useIsAppActive";

const ACTIONS_BY_SCREEN = { Capture: ["startStop", "record"], Result: ["record"] };

/** For Capture: runs `actions.startStop` and `actions.record` on their keys, each with the time of the press. */
export function useKeyActions(actions) {
  const screen = useNavigationState(({ routes }) => routes.at(-1).name);
  const keyMap = useSettingsStore((state) => state.keyMap);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    const names = (ACTIONS_BY_SCREEN[screen] ?? []).filter((name) => keyMap[name] !== "none");
    if (!isAppActive || names.length === 0) return;
    const actionByKey = Object.fromEntries(names.map((name) => [keyMap[name], actions[name]]));
    return takeKeys(Object.keys(actionByKey), (key, atMs) => actionByKey[key](atMs));
  }, [actions, screen, keyMap, isAppActive]);
}
