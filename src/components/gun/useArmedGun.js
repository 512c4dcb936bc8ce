import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useCameraSession } from "../camera/useCameraSession";
import { useApp, useAppStore } from "../common/appContext";

/** Keeps the gun loaded while its screen is in front, and goes back to Capture once a shot has started the race. */
export function useArmedGun() {
  const { armGun } = useApp().gun;
  const { gun } = useApp();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAppActive = useAppStore("presence", ({ isActive }) => isActive);

  useEffect(() => (isFocused && isAppActive ? armGun() : undefined), [armGun, isFocused, isAppActive]);
  // A camera that restarted to change its rate would have no torch for the shot, which can come at any moment.
  useCameraSession({ steady: true });

  useEffect(
    () =>
      gun.store.subscribe(({ stage, lastShot }, before) => {
        const isOver = before.stage === "firing" && stage !== "firing";
        if (isOver && lastShot?.startedRace && navigation.isFocused()) navigation.goBack();
      }),
    [gun, navigation],
  );
}
