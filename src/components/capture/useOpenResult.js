import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useRecordStore } from "../../state/recordStore";
import { showToast } from "../../state/toastStore";

/** Opens Result for each new capture, unless the operator has gone on to something else. */
export function useOpenResult() {
  const navigation = useNavigation();
  useEffect(
    () =>
      useRecordStore.subscribe(({ finished }, before) => {
        if (finished === before.finished) return;
        const { name } = navigation.getState().routes.at(-1);
        if (name === "Capture" || name === "Result") navigation.navigate("Result", finished);
        else showToast("The finish is saved in Gallery.", "success");
      }),
    [navigation],
  );
}
