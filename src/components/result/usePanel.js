import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clamp } from "../../utils/clamp.js";
import { sizes } from "../../utils/theme.js";
import { useScale } from "../common/useScale";

/** On a screen lower than this, or more where text is large, the picture needs the legend's room. */
const ROOMY_HEIGHT = 700;
const MAX_TEXT_GROWTH = 1.3;

/**
 * What lies under the picture: `mode` is "brief", "results" or "more". Its `bodyHeight` does not follow the number of
 * marks, so that adding one never moves the picture. In brief on a small phone it is 0, and only the bar shows.
 */
export function usePanel() {
  const [mode, setMode] = useState("brief");
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = useScale();
  const room = height - top - bottom;
  const briefRows = room / clamp(fontScale, 1, MAX_TEXT_GROWTH) < ROOMY_HEIGHT ? 0 : scale > 1 ? 3.5 : 2.5;
  const heights = { brief: briefRows * sizes.touch * scale, results: room * 0.3, more: room * 0.36 };
  return {
    mode,
    bodyHeight: heights[mode],
    toggle: (other) => setMode(mode === other ? "brief" : other),
    close: () => setMode("brief"),
  };
}
