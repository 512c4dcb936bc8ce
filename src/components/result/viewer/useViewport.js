import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { foldTime, unfoldTime } from "../../../media/timeline/folding.js";
import {
  fitView,
  frameClosely,
  frameField,
  project,
  reveal,
  spanNear,
  stretchAbout,
} from "../../../media/viewer/viewport.js";

const GLIDE = { duration: 250, easing: Easing.out(Easing.cubic) };
/** The view jumps rather than glide over more screens than this, whose scans are not open. */
const MAX_GLIDE_SCREENS = 2;
const OPENING = {};

/**
 * What shows, and where the cursor is. Gestures change the shared values in `live` on the UI thread, and call
 * `live.settle` as they end; `cursor` is that settled point, for React, and `near` the time in and around the view.
 * It frames `opening`, `{ field, first }`, and follows it until the user moves something; `reopen` starts that again.
 */
export function useViewport({ stage, opening, look }) {
  const { rows, speedPxPerS, parts } = stage.timeline;
  // Until the fine scan has measured them, athletes are taken to cover the picture's height in a second.
  const naturalSpeed = speedPxPerS ?? rows;
  const speed = () => naturalSpeed * 2 ** look.get().stretch;
  const openingView = () => frameField(speed(), stage, opening.field, opening.first);

  const [first] = useState(openingView);
  const [cursor, setCursor] = useState({ epochMs: opening.first.epochMs, y: opening.first.y });
  const [near, setNear] = useState(() => spanNear(first, stage));
  const view = useSharedValue(first);
  const liveCursor = useSharedValue(cursor);
  const isDragging = useSharedValue(false);
  /** How the view was last framed, to do so again when the stage changes; null once the user has moved it. */
  const framing = useRef(OPENING);
  const lastStage = useRef(stage);
  /** Where a glide under way will end. */
  const heading = useRef(null);

  const live = useMemo(() => {
    function settle(point) {
      framing.current = null;
      heading.current = null;
      setCursor(point);
    }
    return { view, cursor: liveCursor, isDragging, settle };
  }, [view, liveCursor, isDragging]);

  const restingView = () => heading.current ?? view.get();

  function show({ epochMs, y }, toView, mayGlide = true) {
    const screens =
      Math.abs((toView.centreMs - view.get().centreMs) * project(toView, stage).axis.pxPerMs) / stage.width;
    const isThere = Object.entries(view.get()).every(([key, value]) => value === toView[key]);
    liveCursor.set({ epochMs, y });
    setCursor({ epochMs, y });
    heading.current = toView;
    view.set(mayGlide && !isThere && screens <= MAX_GLIDE_SCREENS ? withTiming(toView, GLIDE) : toView);
  }

  /** `viewOn(speedPxPerS, stage)` gives the view. */
  function frame(point, viewOn) {
    framing.current = { point, viewOn };
    show(point, viewOn(speed(), stage));
  }

  const onStage = useEffectEvent(() => {
    const before = lastStage.current;
    lastStage.current = stage;
    if (framing.current === OPENING) return show(opening.first, openingView(), false);
    if (framing.current) return frame(framing.current.point, framing.current.viewOn);
    const resting = restingView();
    const centreMs = foldTime(parts, unfoldTime(before.timeline.parts, resting.centreMs));
    const isResized = before.width !== stage.width || before.height !== stage.height;
    if (!isResized && Math.abs(centreMs - resting.centreMs) < 0.01) return;
    const kept = fitView({ ...resting, centreMs }, stage);
    show(liveCursor.get(), reveal(kept, stage, liveCursor.get()), isResized);
  });
  useEffect(() => onStage(), [stage]);

  useAnimatedReaction(
    () => look.get().stretch,
    (stretch, before) => {
      if (before === null || stretch === before) return;
      view.set(stretchAbout(view.get(), stage, naturalSpeed * 2 ** stretch, liveCursor.get()));
      scheduleOnRN(live.settle, liveCursor.get());
    },
  );
  useAnimatedReaction(
    () => spanNear(view.get(), stage),
    (span, before) => {
      if (span.fromMs !== before?.fromMs || span.toMs !== before.toMs) scheduleOnRN(setNear, span);
    },
  );

  return {
    live,
    cursor,
    near,
    /** Puts the cursor on a point that is in view, and leaves the picture still. */
    placeAt(point) {
      framing.current = null;
      show(point, restingView());
    },
    /** Moves the cursor, and scrolls only if it would otherwise be out of view. */
    moveTo(point) {
      framing.current = null;
      show(point, reveal({ ...restingView(), speedPxPerS: speed() }, stage, point));
    },
    /** Puts the cursor on the first of `points`, and shows them all in the middle, as close as `zoom`. */
    closeUp: (points, zoom) => frame(points[0], (...given) => frameClosely(...given, points, zoom)),
    showField: ({ field, first }) => frame(first, (...given) => frameField(...given, field, first)),
    reopen() {
      framing.current = OPENING;
      show(opening.first, openingView());
    },
  };
}
