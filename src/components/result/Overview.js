import { Skia } from "@shopify/react-native-skia";
import { useCallback, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { axisOver, extentOf, spanOf, timeAtX } from "../../media/draw/axis.js";
import { drawOverview } from "../../media/viewer/drawStage.js";
import { fitView, keepInView, project } from "../../media/viewer/viewport.js";
import { colours, sizes } from "../../utils/theme.js";
import LiveCanvas from "./LiveCanvas";
import { useSize } from "../common/useSize";

const FRAME = {
  position: "absolute",
  top: 0,
  bottom: 0,
  borderWidth: 3,
  borderRadius: 6,
  borderColor: colours.blue,
  pointerEvents: "none",
};

/** The whole capture in a strip, with a frame around the part that shows. A touch goes there. */
export default function Overview({ content: { stage, scan, marks }, matrix, live }) {
  const [size, onLayout] = useSize({ width: stage.width, height: sizes.touch });
  const axis = useMemo(() => axisOver(stage, size.width, stage.direction), [stage, size]);
  const { view, cursor, settle } = live;

  const draw = useCallback(
    (canvas, tones) => {
      "worklet";
      drawOverview(Skia, canvas, { scan, marks }, axis, { height: size.height, matrix: tones });
    },
    [scan, marks, axis, size],
  );

  const frame = useAnimatedStyle(() => {
    const { x, width } = extentOf(axis, spanOf(project(view.get(), stage).axis)) ?? { x: 0, width: 0 };
    const left = Math.max(x, 0);
    return { width: Math.min(x + width, axis.width) - left, transform: [{ translateX: left }] };
  });

  const gesture = useMemo(() => {
    function goTo({ x }) {
      "worklet";
      const epochMs = timeAtX(axis, x);
      const next = fitView({ ...view.get(), centreMs: epochMs }, stage);
      view.set(next);
      cursor.set(keepInView({ epochMs, y: cursor.get().y }, next, stage));
    }
    return Gesture.Pan()
      .withTestId("overview-pan")
      .minDistance(0)
      .onBegin(goTo)
      .onUpdate(goTo)
      .onFinalize(() => scheduleOnRN(settle, cursor.get()));
  }, [axis, stage, view, cursor, settle]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="overview"
        className="flex-1 self-stretch overflow-hidden rounded-md bg-ink"
        onLayout={onLayout}
      >
        <LiveCanvas draw={draw} input={matrix} />
        <Animated.View style={[FRAME, frame]} />
      </View>
    </GestureDetector>
  );
}
