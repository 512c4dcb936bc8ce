import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** False in the background, and on iOS also under a call, an alert or Control Centre. */
export const useIsAppActive = () =>
  useSyncExternalStore(subscribe, () => !["background", "inactive"].includes(AppState.currentState));
