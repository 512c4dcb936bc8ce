import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { armGun } from "../../state/gun";
import { useGunStore } from "../../state/gunStore";
import { useCameraSession } from "../camera/useCameraSession";
import { useIsAppActive } from "../common/useIsAppActive";

/** Keeps the gun loaded while its screen is in front, and goes back to Capture once a shot has started the race. */
export function useArmedGun() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => (isFocused && isAppActive ? armGun() : undefined), [isFocused, isAppActive]);
  // A camera that restarted to change its rate would have no torch for the shot, which can come at any moment.
  useCameraSession({ steady: true });

  useEffect(
    () =>
      useGunStore.subscribe(({ stage, lastShot }, before) => {
        const isOver = before.stage === "firing" && stage !== "firing";
        if (isOver && lastShot?.startedRace && navigation.isFocused()) navigation.goBack();
      }),
    [navigation],
  );
}
