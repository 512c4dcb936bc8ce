import { Skia } from "@shopify/react-native-skia";
import { useCallback, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { drawStage } from "../../../media/viewer/drawStage.js";
import { cursorAt } from "../../../media/viewer/reading.js";
import { tapTarget } from "../../../media/viewer/tapTarget.js";
import { keepInView, project } from "../../../media/viewer/viewport.js";
import { formatInstant } from "../../../timing/format.js";
import { useApp } from "../../common/appContext";
import LiveCanvas from "../../common/LiveCanvas";
import { useMouseAndKeys } from "./useMouseAndKeys";
import { useStageGesture } from "./useStageGesture";

const STEPS = { increment: 1, decrement: -1 };
// iOS does not take the role "slider" as adjustable, and offers these by their labels.
const ACTIONS = [
  { name: "increment", label: "Nudge later" },
  { name: "decrement", label: "Nudge earlier" },
];

/** One function for the component's life that calls the latest `callback`, so that a gesture is not rebuilt for it. */
function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}

/** The picture with its flags, ruler and cursor. To a screen reader it is a slider that nudges the cursor. */
export default function ScanStage({ content, reader, onAdd, onChoose, onOpen }) {
  const { stage, scans, marks, rings, startEpochMs } = content;
  const { live, look, nudge } = reader;
  const { view, cursor, isDragging } = live;
  const { devices, pressGuard } = useApp();
  const ref = useRef(null);
  const standing = cursorAt({ timeline: stage.timeline, scans, marks }, reader.cursor);

  const onTap = useStableCallback((spot, onScreen) => {
    // The first tap brings the cursor under the finger, where a second would add a mark.
    const press = { ...onScreen, atMs: devices.clock.now() };
    if (pressGuard.isEcho(press)) return;
    pressGuard.note(press);
    const scene = { stage, placed: project(view.get(), stage), cursor: standing, marks, rings };
    const { choose, add, open, moveTo } = tapTarget(spot, scene);
    devices.haptics.tap();
    if (choose) onChoose(choose);
    if (add) onAdd(add);
    if (open) onOpen(open);
    if (moveTo) reader.placeAt(keepInView(moveTo, view.get(), stage));
  });
  const gesture = useStageGesture(live, stage, onTap);
  useMouseAndKeys(ref, live, stage, nudge);

  const input = useDerivedValue(() => ({
    view: view.get(),
    cursor: cursor.get(),
    isDragging: isDragging.get(),
    look: look.get(),
  }));
  const draw = useCallback(
    (canvas, moving) => {
      "worklet";
      drawStage(Skia, canvas, content, moving);
    },
    [content],
  );

  return (
    <View ref={ref} className="flex-1 overflow-hidden">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label="Cursor"
          aria-busy={scans[reader.capture.id] === undefined}
          aria-valuetext={formatInstant(standing.epochMs, startEpochMs)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => nudge(STEPS[nativeEvent.actionName] ?? 0)}
          className="flex-1"
        >
          <LiveCanvas draw={draw} input={input} />
        </View>
      </GestureDetector>
    </View>
  );
}
