import { useCallback, useMemo, useState } from "react";
import { useDerivedValue } from "react-native-reanimated";
import { layOutLabels } from "../../media/draw/labels.js";
import { project, spotOf } from "../../media/viewer/viewport.js";

/** Lays out the marks' pills as the view moves: `boxes` is a shared list, in step with `marks`. Each pill tells `onMeasure` its size. */
export function usePills(marks, view, stage) {
  const [sizes, setSizes] = useState({});
  const onMeasure = useCallback((id, size) => setSizes((before) => ({ ...before, [id]: size })), []);
  const labels = useMemo(
    () => marks.map(({ id, epochMs, y }) => ({ epochMs, y, width: 0, height: 0, ...sizes[id] })),
    [marks, sizes],
  );

  const boxes = useDerivedValue(() => {
    const placed = project(view.get(), stage);
    return layOutLabels(
      labels.map((label) => ({ ...spotOf(placed, label), width: label.width })),
      {
        axis: placed.axis,
        top: stage.headroom,
        height: stage.height - stage.headroom,
        pillHeight: labels.reduce((most, { height }) => Math.max(most, height), 0),
      },
    );
  });

  return { boxes, onMeasure };
}
