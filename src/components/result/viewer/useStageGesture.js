import { useMemo } from "react";
import { Platform } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { keepInView, panBy, pointAt, project, spotOf, zoomAbout } from "../../../media/viewer/viewport.js";
import { sizes } from "../../../utils/theme.js";

const TAP_SLOP_PX = 6;
const FLING = { duration: 600, easing: Easing.out(Easing.cubic) };
/** How many seconds' worth of its speed a fling covers, so that it leaves the finger without a jolt. */
const FLING_S = FLING.duration / 3000;
/** Gesture Handler gives a pinch's focus within the view on a phone, and within the page in a browser. */
const IS_FOCUS_ON_PAGE = Platform.OS === "web";

/** Shows `next`, with the cursor pushed along where it would be left behind. */
export function showView({ view, cursor }, stage, next) {
  "worklet";
  view.set(next);
  cursor.set(keepInView(cursor.get(), next, stage));
}

/** A drag that starts on the cursor or its time moves it, and any other scrolls. A pinch zooms. A tap is `onTap(spot, onScreen)`. */
export function useStageGesture(live, stage, onTap) {
  /** While a finger holds the cursor: the point that it was taken from. */
  const grabbed = useSharedValue(null);
  const wasPinched = useSharedValue(false);
  /** While two fingers zoom: where their middle last was. */
  const pinchedAt = useSharedValue(null);
  const focusOrigin = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    const { view, cursor, isDragging, settle } = live;
    const bottom = stage.top + stage.height;

    const pan = Gesture.Pan()
      .withTestId("scan-pan")
      .minDistance(TAP_SLOP_PX)
      .averageTouches(true)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        cancelAnimation(view);
        wasPinched.set(false);
        if (IS_FOCUS_ON_PAGE) focusOrigin.set({ x: absoluteX - x, y: absoluteY - y });
        showView({ view, cursor }, stage, view.get());
        const reach = y > bottom ? sizes.touch * 1.25 : sizes.touch / 2;
        const isOnCursor = Math.abs(spotOf(project(view.get(), stage), cursor.get()).x - x) <= reach;
        grabbed.set(isOnCursor ? cursor.get() : null);
        scheduleOnRN(settle, cursor.get());
      })
      .onChange(({ y, translationX, changeX, changeY, numberOfPointers }) => {
        const from = grabbed.get();
        if (from && numberOfPointers > 1) {
          // The first finger of a pinch happened to land on the cursor.
          cursor.set(from);
          grabbed.set(null);
        }
        isDragging.set(grabbed.get() !== null);
        if (pinchedAt.get()) return;
        if (!isDragging.get()) return showView({ view, cursor }, stage, panBy(view.get(), stage, changeX, changeY));
        const placed = project(view.get(), stage);
        const point = pointAt(placed, { x: spotOf(placed, from).x + translationX, y });
        // Held by its time on the ruler, the cursor keeps its height.
        cursor.set(keepInView({ ...point, y: y > bottom ? cursor.get().y : point.y }, view.get(), stage));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (!isDragging.get() && !wasPinched.get()) {
          const rest = panBy(view.get(), stage, velocityX * FLING_S, velocityY * FLING_S);
          cursor.set(keepInView(cursor.get(), rest, stage));
          view.set(withTiming(rest, FLING));
        }
        scheduleOnRN(settle, cursor.get());
      })
      .onFinalize(() => isDragging.set(false));

    const pinch = Gesture.Pinch()
      .withTestId("scan-pinch")
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        wasPinched.set(true);
        // As one finger lifts, the focus jumps to the other.
        if (numberOfPointers < 2) return pinchedAt.set(null);
        const focus = { x: focalX - focusOrigin.get().x, y: focalY - focusOrigin.get().y };
        showView({ view, cursor }, stage, zoomAbout(view.get(), stage, scaleChange, pinchedAt.get() ?? focus, focus));
        pinchedAt.set(focus);
      })
      .onEnd(() => scheduleOnRN(settle, cursor.get()))
      .onFinalize(() => pinchedAt.set(null));

    const tap = Gesture.Tap()
      .withTestId("scan-tap")
      .maxDistance(TAP_SLOP_PX)
      .onEnd(({ x, y, absoluteX, absoluteY }, isTap) => {
        if (isTap) scheduleOnRN(onTap, { x, y }, { x: absoluteX, y: absoluteY });
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [live, stage, onTap, grabbed, wasPinched, pinchedAt, focusOrigin]);
}
