import { useWindowDimensions } from "react-native";
import { TABLET } from "../../utils/theme.js";

/** What to multiply sizes by: 1 on a phone, more on a tablet. */
export function useScale() {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET.minWidth ? TABLET.scale : 1;
}
