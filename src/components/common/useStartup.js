import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { fontFiles } from "../../device/fontFiles";
import { startApp } from "../../state/startup";

/** Null until fonts and stored data are loaded; then `{}`, or `{ error }`. */
export function useStartup() {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    Promise.all([startApp(), loadAsync({ ...fontFiles, ...Ionicons.font })]).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, []);
  return outcome;
}
