import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { readingAt } from "../../media/viewer/reading.js";
import { keepInView, panBy, pointAt, project, spotOf, zoomAbout } from "../../media/viewer/viewport.js";
import { sizes } from "../../utils/theme.js";

const TAP_SLOP_PX = 6;
const FLING = { duration: 600, easing: Easing.out(Easing.cubic) };
/** How many seconds' worth of its speed a fling covers, so that it leaves the finger without a jolt. */
const FLING_S = FLING.duration / 3000;

/** Shows `next`, with the cursor pushed along where it would be left behind. */
export function showView({ view, cursor }, stage, next) {
  "worklet";
  view.set(next);
  cursor.set(keepInView(cursor.get(), next, stage));
}

/** A drag that starts on the cursor or its flag moves it, and any other scrolls. A pinch zooms. A tap is `onTap(spot)`. */
export function useStageGesture(live, stage, scan, onTap) {
  /** While a finger holds the cursor: the point that it was taken from. */
  const grabbed = useSharedValue(null);
  const wasPinched = useSharedValue(false);

  return useMemo(() => {
    const { view, cursor, isDragging, settle } = live;
    const columns = { kind: scan.kind, times: scan.times };

    const pan = Gesture.Pan()
      .withTestId("scan-pan")
      .minDistance(TAP_SLOP_PX)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        cancelAnimation(cursor);
        cancelAnimation(view);
        wasPinched.set(false);
        const reading = readingAt(columns, cursor.get());
        const reach = y < stage.headroom ? sizes.touch * 1.5 : sizes.touch / 2;
        grabbed.set(Math.abs(spotOf(project(view.get(), stage), reading).x - x) <= reach ? reading : null);
        showView({ view, cursor }, stage, view.get());
        scheduleOnRN(settle, cursor.get());
      })
      .onChange(({ y, translationX, changeX, changeY, numberOfPointers }) => {
        const from = grabbed.get();
        if (from && numberOfPointers > 1) {
          // The first finger of a pinch happened to land on the cursor.
          cursor.set({ epochMs: from.epochMs, y: from.y });
          grabbed.set(null);
        }
        isDragging.set(grabbed.get() !== null);
        if (!isDragging.get()) return showView({ view, cursor }, stage, panBy(view.get(), stage, changeX, changeY));
        const placed = project(view.get(), stage);
        const point = pointAt(placed, { x: spotOf(placed, from).x + translationX, y });
        // Held by its flag, the cursor keeps its height.
        cursor.set(keepInView({ ...point, y: y < stage.headroom ? cursor.get().y : point.y }, view.get(), stage));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (isDragging.get() || wasPinched.get()) return scheduleOnRN(settle, cursor.get());
        const rest = panBy(view.get(), stage, velocityX * FLING_S, velocityY * FLING_S);
        const point = keepInView(cursor.get(), rest, stage);
        view.set(withTiming(rest, FLING));
        cursor.set(withTiming(point, FLING));
        scheduleOnRN(settle, point);
      })
      .onFinalize(() => isDragging.set(false));

    const pinch = Gesture.Pinch()
      .withTestId("scan-pinch")
      .onChange(({ scaleChange, focalX, focalY }) => {
        wasPinched.set(true);
        showView({ view, cursor }, stage, zoomAbout(view.get(), stage, scaleChange, { x: focalX, y: focalY }));
      })
      .onEnd(() => scheduleOnRN(settle, cursor.get()));

    const tap = Gesture.Tap()
      .withTestId("scan-tap")
      .maxDistance(TAP_SLOP_PX)
      .onEnd(({ x, y }, isTap) => {
        if (isTap) scheduleOnRN(onTap, { x, y });
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [live, stage, scan, onTap, grabbed, wasPinched]);
}
