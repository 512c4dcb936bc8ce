import { useFont } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { fontFiles } from "../../../device/fontFiles";
import { rulerHeight } from "../../../media/draw/ruler.js";
import { flagsHeight } from "../../../media/viewer/flags.js";
import { fonts as faces, textSizes } from "../../../utils/theme.js";
import { useScale } from "../../common/useScale";
import { useSize } from "../../common/useSize";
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

/** The Skia fonts `{ small, flag, readout }` at the user's text size; null while they load. */
export function useStageFonts() {
  const scale = useScale() * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const small = useSkiaFont(faces.regular, textSizes.caption * scale);
  const flag = useSkiaFont(faces.bold, textSizes.caption * scale);
  const readout = useSkiaFont(faces.bold, textSizes.heading * scale);
  return useMemo(() => small && flag && readout && { small, flag, readout }, [small, flag, readout]);
}

/** The stage of viewport.js, and the `onLayout` of the view that holds it between its flags and its ruler. */
export function useStage(timeline, fonts) {
  const window = useWindowDimensions();
  const [{ width, height }, onLayout] = useSize({ width: window.width, height: window.height / 2 });
  const top = flagsHeight(fonts.flag.getSize());
  const ruler = rulerHeight(fonts.small.getSize());
  const stage = useMemo(
    () => ({ top, width, height: Math.max(height - top - ruler, 1), ruler, timeline }),
    [top, width, height, ruler, timeline],
  );
  return [stage, onLayout];
}
