import { Skia } from "@shopify/react-native-skia";
import { useCallback, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { haptics } from "../../device/haptics";
import { drawStage } from "../../media/viewer/drawStage.js";
import { tapTarget } from "../../media/viewer/tapTarget.js";
import { keepInView, project } from "../../media/viewer/viewport.js";
import { formatInstant } from "../../timing/format.js";
import LiveCanvas from "./LiveCanvas";
import MarkPill from "./MarkPill";
import { useMouseAndKeys } from "./useMouseAndKeys";
import { usePills } from "./usePills";
import { useStableCallback } from "./useStableCallback";
import { useStageGesture } from "./useStageGesture";

const STEPS = { increment: 1, decrement: -1 };
// iOS does not take the role "slider" as adjustable, and offers these by their labels.
const ACTIONS = [
  { name: "increment", label: "Nudge later" },
  { name: "decrement", label: "Nudge earlier" },
];

/** The scan with its ruler, cursor and marks. To a screen reader it is a slider that nudges the cursor. */
export default function ScanStage({ content, matrix, viewport, reading, onNudge, onAdd, onEdit }) {
  const { stage, scan, marks, suggestions, startEpochMs } = content;
  const { view, cursor, isDragging } = viewport.live;
  const ref = useRef(null);
  const pills = usePills(marks, view, stage);

  const onTap = useStableCallback((spot) => {
    const shown = view.get();
    const scene = { placed: project(shown, stage), headroom: stage.headroom, boxes: pills.boxes.get() };
    const onScan = { x: spot.x, y: Math.min(spot.y, stage.height) };
    const { edit, add, moveTo } = tapTarget(onScan, { ...scene, reading, suggestions, marks });
    haptics.tap();
    if (edit) onEdit(edit);
    else if (add) onAdd(add);
    else viewport.moveTo(keepInView(moveTo, shown, stage));
  });
  const gesture = useStageGesture(viewport.live, stage, scan, onTap);
  useMouseAndKeys(ref, viewport.live, stage, onNudge);

  const input = useDerivedValue(() => ({
    view: view.get(),
    cursor: cursor.get(),
    isDragging: isDragging.get(),
    matrix: matrix.get(),
  }));
  const draw = useCallback(
    (canvas, live) => {
      "worklet";
      drawStage(Skia, canvas, content, live);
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
          aria-valuetext={formatInstant(reading.epochMs, startEpochMs)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => onNudge(STEPS[nativeEvent.actionName] ?? 0)}
          className="flex-1"
        >
          <LiveCanvas draw={draw} input={input} />
        </View>
      </GestureDetector>
      {marks.map((mark, index) => (
        <MarkPill key={mark.id} mark={mark} index={index} pills={pills} isDragging={isDragging} />
      ))}
    </View>
  );
}
