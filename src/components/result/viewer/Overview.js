import { Skia } from "@shopify/react-native-skia";
import { useCallback, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { axisOver, extentOf, spanOf, timeAtX } from "../../../media/draw/axis.js";
import { unfoldTime } from "../../../media/timeline/folding.js";
import { drawOverview } from "../../../media/viewer/drawStage.js";
import { fitView, keepInView, project } from "../../../media/viewer/viewport.js";
import { clamp } from "../../../utils/clamp.js";
import { colours } from "../../../utils/theme.js";
import { useSize } from "../../common/useSize";
import LiveCanvas from "../../common/LiveCanvas";

const OVERVIEW_HEIGHT = 26;
const LEAST_FRAME_PX = 10;
const FRAME = {
  position: "absolute",
  top: 0,
  bottom: 0,
  borderWidth: 2,
  borderRadius: 6,
  borderColor: colours.white,
  pointerEvents: "none",
};

/** The whole race in a bar, with a frame around the part that shows. A touch goes there. */
export default function Overview({ content: { stage, marks, rings }, live }) {
  const [{ width }, onLayout] = useSize({ width: stage.width, height: OVERVIEW_HEIGHT });
  const { timeline } = stage;
  const axis = useMemo(() => axisOver(timeline, width, timeline.direction), [timeline, width]);
  const { view, cursor, settle } = live;
  const height = useSharedValue(OVERVIEW_HEIGHT);

  const draw = useCallback(
    (canvas, barHeight) => {
      "worklet";
      drawOverview(Skia, canvas, { timeline, marks, rings }, axis, barHeight);
    },
    [timeline, marks, rings, axis],
  );

  const frame = useAnimatedStyle(() => {
    const shown = extentOf(axis, spanOf(project(view.get(), stage).axis)) ?? { x: 0, width: 0 };
    const frameWidth = clamp(shown.width, LEAST_FRAME_PX, axis.width);
    const left = clamp(shown.x + (shown.width - frameWidth) / 2, 0, axis.width - frameWidth);
    return { width: frameWidth, transform: [{ translateX: left }] };
  });

  const gesture = useMemo(() => {
    function goTo({ x }) {
      "worklet";
      const centreMs = timeAtX(axis, x);
      const next = fitView({ ...view.get(), centreMs }, stage);
      view.set(next);
      cursor.set(keepInView({ epochMs: unfoldTime(stage.timeline.parts, centreMs), y: cursor.get().y }, next, stage));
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
        className="mx-2"
        style={{ height: OVERVIEW_HEIGHT }}
        onLayout={onLayout}
      >
        <LiveCanvas draw={draw} input={height} />
        <Animated.View style={[FRAME, frame]} />
      </View>
    </GestureDetector>
  );
}
