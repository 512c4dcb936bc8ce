import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useApp } from "../common/appContext";

/** Opens Result for each new capture, unless the operator has gone on to something else. */
export function useOpenResult() {
  const { recorder } = useApp();
  const { showToast } = useApp().toasts;
  const navigation = useNavigation();
  useEffect(
    () =>
      recorder.store.subscribe(({ finished }, before) => {
        if (finished === before.finished) return;
        const { name } = navigation.getState().routes.at(-1);
        if (name === "Capture" || name === "Result") navigation.navigate("Result", finished);
        else showToast("The finish is saved in Gallery.", "success");
      }),
    [navigation, recorder, showToast],
  );
}
