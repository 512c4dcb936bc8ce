import { formatInstant } from "../../timing/format.js";
import { colours } from "../../utils/theme.js";
import { extentOf, xOfTime } from "../draw/axis.js";
import { drawDot, drawMarks } from "../draw/marks.js";
import { withClip, withPaint } from "../draw/paint.js";
import { drawRuler } from "../draw/ruler.js";
import { drawScan, drawScanDoubts } from "../draw/scan.js";
import { drawCursor, drawLoupe, drawRing, RING_RADIUS } from "./drawCursor.js";
import { readingAt } from "./reading.js";
import { project, spotOf } from "./viewport.js";

const HIGHLIGHT = `${colours.violet}66`;

/**
 * One frame of the viewer. `content` changes with React's renders: `{ stage, scan, marks, suggestions, highlight,
 * startEpochMs, fonts }`. `live` changes under the finger: `{ view, cursor, isDragging, matrix }`.
 */
export function drawStage(Skia, canvas, content, live) {
  "worklet";
  const { stage, scan, startEpochMs, fonts } = content;
  const placed = project(live.view, stage);
  const { axis, top, height } = placed;
  const reading = readingAt(scan, live.cursor);
  const spot = spotOf(placed, reading);

  withClip(canvas, { x: 0, y: 0, width: stage.width, height: stage.height }, () => {
    drawScan(Skia, canvas, scan, axis, { top, height, matrix: live.matrix });
    drawScanDoubts(Skia, canvas, scan, axis, { top: 0, height: stage.height, font: fonts.small });
    const column = content.highlight && extentOf(axis, content.highlight);
    if (column) {
      const width = Math.max(column.width, 6);
      const rect = { x: column.x + (column.width - width) / 2, y: 0, width, height: stage.height };
      withPaint(Skia, HIGHLIGHT, (paint) => canvas.drawRect(rect, paint));
    }
    for (const point of content.suggestions) drawRing(Skia, canvas, spotOf(placed, point), RING_RADIUS, colours.green);
    drawMarks(Skia, canvas, content.marks, axis, { top, height, scale: 1.25 });
    drawCursor(Skia, canvas, spot, stage, { text: formatInstant(reading.epochMs, startEpochMs), font: fonts.readout });
    if (live.isDragging) drawLoupe(Skia, canvas, scan, placed, spot, stage, live.matrix);
  });
  drawRuler(Skia, canvas, axis, { top: stage.height, font: fonts.small, startEpochMs });
}

/** The whole capture in a strip, with a dot for each mark. */
export function drawOverview(Skia, canvas, { scan, marks }, axis, { height, matrix }) {
  "worklet";
  drawScan(Skia, canvas, scan, axis, { top: 0, height, matrix });
  for (const { epochMs, y, colour } of marks) drawDot(Skia, canvas, xOfTime(axis, epochMs), y * height, 2, colour);
}
