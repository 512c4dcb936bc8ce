import { useFont } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { fontFiles } from "../../device/fontFiles";
import { fonts, textSizes } from "../../utils/theme.js";
import { useScale } from "../common/useScale";
import { afterDrawing } from "./afterDrawing";

const MAX_FONT_SCALE = 1.3;

function disposeFont(font) {
  "worklet";
  font.dispose();
}

function useSkiaFont(name, size) {
  const font = useFont(fontFiles[name], size);
  useEffect(() => (font ? () => afterDrawing(disposeFont, font) : undefined), [font]);
  return font;
}

/** The Skia fonts `{ small, readout }` of the ruler and the cursor, at the user's text size; null while they load. */
export function useStageFonts() {
  const scale = useScale() * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const small = useSkiaFont(fonts.regular, textSizes.caption * scale);
  const readout = useSkiaFont(fonts.bold, textSizes.title * scale);
  return useMemo(() => small && readout && { small, readout }, [small, readout]);
}
