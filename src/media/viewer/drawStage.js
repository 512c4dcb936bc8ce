import { formatInstant } from "../../timing/format.js";
import { colours } from "../../utils/theme.js";
import { extentOf } from "../draw/axis.js";
import { drawDot, drawHairline } from "../draw/marks.js";
import { withClip, withPaint } from "../draw/paint.js";
import { drawTimeline, drawTimelineDoubts, drawTimelineRuler } from "../draw/timeline.js";
import { foldSpan, partsOn, spanShown, xOnTimeline } from "../timeline/folding.js";
import { pointsWithin } from "../timeline/spans.js";
import { drawCursor, drawLoupe, drawReadout, drawRing, readoutRect, RING_RADIUS } from "./drawCursor.js";
import { drawFlags, layOutFlags } from "./flags.js";
import { cursorAt } from "./reading.js";
import { keepInView, project, spotOf } from "./viewport.js";

const HIGHLIGHT = `${colours.violet}66`;

/** The colour matrix for `brightness` and `contrast`, each in stops from 0. Null where they change nothing. */
function toneMatrix({ brightness, contrast }) {
  "worklet";
  if (brightness === 0 && contrast === 0) return null;
  const slope = 2 ** contrast;
  const gain = 2 ** brightness * slope;
  const lift = (1 - slope) / 2;
  return [gain, 0, 0, 0, lift, 0, gain, 0, 0, lift, 0, 0, gain, 0, lift, 0, 0, 0, 1, 0];
}

function drawHighlight(Skia, canvas, span, { parts, axis }, area) {
  "worklet";
  const column = extentOf(axis, foldSpan(parts, span));
  if (!column) return;
  const width = Math.max(column.width, 6);
  const rect = { x: column.x + (column.width - width) / 2, y: area.top, width, height: area.height };
  withPaint(Skia, HIGHLIGHT, (paint) => canvas.drawRect(rect, paint));
}

/**
 * One frame of the viewer: flags, the picture and the ruler. `content` changes with React's renders: `{ stage, scans,
 * marks, rings, highlight, startEpochMs, fonts }`. `live` changes under the finger: `{ view, cursor, isDragging, look }`.
 */
export function drawStage(Skia, canvas, content, live) {
  "worklet";
  const { stage, scans, marks, startEpochMs, fonts } = content;
  const { timeline, width } = stage;
  const placed = project(live.view, stage);
  const { axis, top, height } = placed;
  const matrix = toneMatrix(live.look);
  const area = { top: stage.top, height: stage.height, font: fonts.small };
  const cursor = cursorAt({ timeline, scans, marks }, keepInView(live.cursor, live.view, stage));
  const spot = spotOf(placed, cursor);
  const flags = layOutFlags(marks, placed);

  withClip(canvas, { x: 0, y: stage.top, width, height: stage.height }, () => {
    drawTimeline(Skia, canvas, timeline, scans, axis, { top, height, matrix });
    drawTimelineDoubts(Skia, canvas, timeline, scans, axis, area);
    if (content.highlight) drawHighlight(Skia, canvas, content.highlight, placed, area);
    for (const ring of pointsWithin(content.rings, spanShown(timeline.parts, axis))) {
      drawRing(Skia, canvas, spotOf(placed, ring), RING_RADIUS, ring.colour);
    }
    for (const { mark, x } of flags) {
      drawHairline(Skia, canvas, x, { top, height, colour: mark.colour, scale: 1 });
      drawDot(Skia, canvas, x, top + mark.y * height, 2.5, mark.colour);
    }
    drawCursor(Skia, canvas, spot, stage);
    if (live.isDragging) drawLoupe(Skia, canvas, content, placed, spot, matrix);
  });
  drawFlags(Skia, canvas, flags, stage.top, fonts.flag);
  const bottom = stage.top + stage.height;
  // The hand that drags the cursor hides the ruler.
  const lane = { y: live.isDragging ? 0 : bottom, width, height: live.isDragging ? stage.top : stage.ruler };
  const readout = { text: formatInstant(cursor.epochMs, startEpochMs), font: fonts.readout };
  const tab = readoutRect(spot.x, lane, readout);
  const covered = live.isDragging ? null : tab;
  drawTimelineRuler(Skia, canvas, timeline, axis, { top: bottom, font: fonts.small, startEpochMs, covered });
  drawReadout(Skia, canvas, tab, readout);
}

/** The whole race as a bar: what was filmed, what was lost, and a dot for each athlete. */
export function drawOverview(Skia, canvas, { timeline, marks, rings }, axis, height) {
  "worklet";
  for (const { part, x, width } of partsOn(timeline.parts, axis)) {
    if (part.fold && part.fold.kind !== "lost") continue;
    const rect = { x, y: height / 4, width: Math.max(width, 1), height: height / 2 };
    withPaint(Skia, part.fold ? colours.orange : colours.slate, (paint) => canvas.drawRect(rect, paint));
  }
  for (const { epochMs, colour } of [...rings, ...marks]) {
    const x = xOnTimeline(timeline.parts, axis, epochMs);
    withPaint(Skia, colour, (paint) => canvas.drawCircle(x, height / 2, height / 8, paint));
  }
}
