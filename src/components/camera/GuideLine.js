import { useEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { haptics } from "../../device/haptics";
import { guideOnScreen, guideRange, inFrame } from "../../scan/guide.js";
import { colours, sizes } from "../../utils/theme.js";
import Icon from "../common/Icon";

const GRIP_PX = sizes.touch + 24;
/** A finger that moves less than this is tapping to focus, and must not shift the line. */
const TAP_SLOP_PX = 6;
const STEP_PX = 4;
const STEPS = { increment: STEP_PX, decrement: -STEP_PX, ArrowRight: STEP_PX, ArrowLeft: -STEP_PX };
const ACTIONS = [
  { name: "increment", label: "Move right" },
  { name: "decrement", label: "Move left" },
];

/**
 * The line over the sampled column of a frame that lies in `box` (see scan/guide.js). It is dragged, or stepped by a
 * screen reader or the arrow keys. `onMove(guideX)` returns false to refuse a move.
 */
export default function GuideLine({ guideX, isLocked = false, box, frameWidth, screenWidth, onMove }) {
  const lineX = guideOnScreen(box, frameWidth, guideX);
  const [low, high] = guideRange(box, screenWidth);
  const x = useSharedValue(lineX);
  useEffect(() => x.set(lineX), [x, lineX]);

  function moveTo(screenX) {
    const wanted = inFrame(box, clamp(screenX, low, high)).x;
    if (onMove(wanted) === false) return x.set(lineX);
    x.set(guideOnScreen(box, frameWidth, wanted));
    haptics.tap();
  }
  const step = (name) => STEPS[name] && moveTo(lineX + STEPS[name]);

  const drag = Gesture.Pan()
    .withTestId("guide")
    .enabled(!isLocked)
    .activeOffsetX([-TAP_SLOP_PX, TAP_SLOP_PX])
    .onUpdate(({ translationX }) => x.set(clamp(lineX + translationX, low, high)))
    .onEnd(({ translationX }, isDone) => {
      if (isDone) scheduleOnRN(moveTo, lineX + translationX);
      else x.set(lineX);
    });
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() - GRIP_PX / 2 }] }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[{ position: "absolute", top: 0, bottom: 0, left: 0, width: GRIP_PX }, position]}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label="Guide line"
          aria-disabled={isLocked}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(guideX * 100)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          onKeyDown={({ key }) => step(key)}
          className="flex-1 flex-row items-center justify-center gap-2"
        >
          <Grip icon={isLocked ? "lock-closed" : "chevron-back"} />
          <View className="w-1 self-stretch border-x border-black/70 bg-green" />
          <Grip icon={isLocked ? "lock-closed" : "chevron-forward"} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

function Grip({ icon }) {
  return (
    <View className="w-6 items-center rounded-full bg-scrim py-3">
      <Icon name={icon} size={16} colour={colours.white} />
    </View>
  );
}
