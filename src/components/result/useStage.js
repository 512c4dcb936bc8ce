import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { rulerHeight } from "../../media/draw/ruler.js";
import { readoutHeight } from "../../media/viewer/drawCursor.js";
import { useSize } from "../common/useSize";

/**
 * The stage of viewport.js, and the `onLayout` of the view that holds it and its ruler. It spans the capture's window,
 * so that both scans and the video share it.
 */
export function useStage(capture, scan, fonts) {
  const window = useWindowDimensions();
  const [{ width, height }, onLayout] = useSize({ width: window.width, height: window.height / 2 });
  const { direction, height: rows } = scan;
  const fromMs = capture.windowStartMs - 500 / capture.fps;
  const toMs = capture.windowEndMs;
  const ruler = rulerHeight(fonts.small.getSize());
  const headroom = readoutHeight(fonts.readout.getSize());
  const stage = useMemo(
    () => ({ width, height: Math.max(height - ruler, 1), ruler, headroom, rows, direction, fromMs, toMs }),
    [width, height, ruler, headroom, rows, direction, fromMs, toMs],
  );
  return [stage, onLayout];
}
