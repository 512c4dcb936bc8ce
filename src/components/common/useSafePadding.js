import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A style that keeps content clear of the notch and the home bar. */
export function useSafePadding() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
}
