import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While there is an `onBack`, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack) {
  const isActive = useIsFocused() && Boolean(onBack);
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handle);
    return () => subscription.remove();
  }, [isActive]);
}
