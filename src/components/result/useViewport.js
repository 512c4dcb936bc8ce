import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { leadWith, reveal, stretchAbout } from "../../media/viewer/viewport.js";

const GLIDE = { duration: 250, easing: Easing.out(Easing.cubic) };

/**
 * What shows, and where the cursor is. Gestures change the shared values in `live` on the UI thread, and call
 * `live.settle` as they end; `cursor` is that settled point, for React. The view leads with `opening`, in natural
 * proportions, and follows it and `naturalSpeed` until the user first moves something.
 */
export function useViewport({ stage, opening, naturalSpeed, look }) {
  const [cursor, setCursor] = useState(opening);
  const [first] = useState(() => {
    const speedPxPerS = naturalSpeed * 2 ** look.get().stretch;
    return leadWith({ centreMs: opening.epochMs, centreY: 0.5, zoom: 1, speedPxPerS }, stage, opening);
  });
  const view = useSharedValue(first);
  const liveCursor = useSharedValue(opening);
  const isDragging = useSharedValue(false);
  const isTouched = useRef(false);

  const live = useMemo(() => {
    function settle(point) {
      isTouched.current = true;
      setCursor(point);
    }
    return { view, cursor: liveCursor, isDragging, settle };
  }, [view, liveCursor, isDragging]);

  const naturalView = () => ({ ...view.get(), speedPxPerS: naturalSpeed * 2 ** look.get().stretch });

  function moveCursor({ epochMs, y }, toView) {
    liveCursor.set({ epochMs, y });
    setCursor({ epochMs, y });
    view.set(withTiming(toView, GLIDE));
  }

  const onResize = useEffectEvent(() => {
    view.set(isTouched.current ? reveal(view.get(), stage, cursor) : leadWith(naturalView(), stage, cursor));
  });
  useEffect(() => onResize(), [stage]);

  const onOpening = useEffectEvent(() => {
    if (!isTouched.current) moveCursor(opening, leadWith(naturalView(), stage, opening));
  });
  useEffect(() => onOpening(), [naturalSpeed, opening.epochMs]);

  useAnimatedReaction(
    () => look.get().stretch,
    (stretch, before) => {
      if (before === null || stretch === before) return;
      view.set(stretchAbout(view.get(), stage, naturalSpeed * 2 ** stretch, liveCursor.get()));
    },
  );

  return {
    live,
    cursor,
    /** Moves the cursor, and scrolls only if it would otherwise be out of view. */
    moveTo(point) {
      isTouched.current = true;
      moveCursor(point, reveal(view.get(), stage, point));
    },
    /** As `moveTo`, and restores the proportions. */
    showAthlete(point) {
      isTouched.current = true;
      moveCursor(point, reveal(naturalView(), stage, point));
    },
  };
}
