import { Canvas, Path } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Label from "../common/Label";
import { useSize } from "../common/useSize";

const HEIGHT = 48;
const BAR_PT = 2;
/** How far from a sharp sound a finger may land and still pick it. */
const REACH_PT = 16;

const barsOf = (levels) =>
  levels
    .map((level, n) => {
      const length = Math.max(level * (HEIGHT - 4), 1);
      return `M${(n + 0.5) * BAR_PT} ${(HEIGHT - length) / 2}v${length}`;
    })
    .join("");

/** Draws `trace(data, view, count)` with a cursor. A tap calls `onPick(epochMs, reachMs)`. */
export default function Trace({ label, colour, trace, data, view, cursorMs, onPick }) {
  const [{ width }, onLayout] = useSize({ width: 0 });
  const bars = useMemo(() => barsOf(trace(data, view, Math.floor(width / BAR_PT))), [trace, data, view, width]);
  const spanMs = view.toMs - view.fromMs;
  const msPerPt = spanMs / width;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-control bg-ink"
      style={{ height: HEIGHT }}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onPick(view.fromMs + nativeEvent.locationX * msPerPt, REACH_PT * msPerPt)
      }
    >
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <Canvas style={{ width, height: HEIGHT }}>
            <Path path={bars} style="stroke" strokeWidth={BAR_PT} color={colour} />
          </Canvas>
        )}
        <Label size="caption" className="absolute left-2 top-0 bg-ink/80 px-1">
          {label}
        </Label>
        <View
          className="absolute inset-y-0 -ml-px w-0.5 bg-white"
          style={{ left: `${((cursorMs - view.fromMs) / spanMs) * 100}%` }}
        />
      </View>
    </View>
  );
}
