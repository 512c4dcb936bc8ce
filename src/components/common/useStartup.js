import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { fontFiles } from "../../device/fontFiles";

/** Null until fonts and stored data are loaded; then `{}`, or `{ error }`. */
export function useStartup(app) {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    Promise.all([app.start(), loadAsync({ ...fontFiles, ...Ionicons.font })]).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [app]);
  return outcome;
}
