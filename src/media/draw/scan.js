import { colours } from "../../utils/theme.js";
import { extentOf } from "./axis.js";
import { drawCentredText, textWidth, withClip, withPaint } from "./paint.js";

// Skia's enums, which this folder cannot import.
const NEAREST = 0;
const LINEAR = 1;
const NO_MIPMAP = 0;

const FRAME_ACCURATE = "frame-accurate only";
const DROPPED_FRAMES = "dropped frames";

/** Draws a scan from `placeScan`, all its rows from `top` to `top + height`, through an optional colour `matrix`. */
export function drawScan(Skia, canvas, scan, axis, { top, height, matrix }) {
  "worklet";
  // A slit step is all that is known of its frame's time, so it is not blended into the next.
  const sampling = scan.kind === "slit" ? NEAREST : LINEAR;
  withPaint(Skia, colours.black, (paint) => {
    const filter = matrix ? Skia.ColorFilter.MakeMatrix(matrix) : null;
    if (filter) paint.setColorFilter(filter);
    // Smoothed edges would show as seams between pieces.
    paint.setAntiAlias(false);
    canvas.save();
    if (scan.isMirrored) canvas.scale(-1, 1);
    for (const piece of scan.pieces) {
      const extent = extentOf(axis, piece);
      if (!extent) continue;
      const from = { x: piece.x, y: 0, width: piece.width, height: scan.height };
      const x = scan.isMirrored ? -extent.x - extent.width : extent.x;
      const to = { x, y: top, width: extent.width, height };
      canvas.drawImageRectOptions(scan.tiles[piece.tile].image, from, to, sampling, NO_MIPMAP, paint);
    }
    canvas.restore();
    filter?.dispose();
  });
}

export function drawHatching(Skia, canvas, rect, ground, spacing) {
  "worklet";
  withClip(canvas, rect, () => {
    withPaint(Skia, ground, (paint) => canvas.drawRect(rect, paint));
    withPaint(Skia, colours.muted, (paint) => {
      paint.setStrokeWidth(spacing / 12);
      for (let y = rect.y; y < rect.y + rect.height + rect.width; y += spacing) {
        canvas.drawLine(rect.x, y, rect.x + rect.width, y - rect.width, paint);
      }
    });
  });
}

/** The rectangle of what shows of `span`; null if none does. */
export function shownPart(axis, span, y, height) {
  "worklet";
  const extent = extentOf(axis, span);
  if (!extent) return null;
  const x = Math.max(extent.x, 0);
  return { x, y, width: Math.min(extent.x + extent.width, axis.width) - x, height };
}

export function stripHeightFor(font) {
  "worklet";
  return font.getSize() * 1.3;
}

/** An orange strip, with `text` if it fits. */
export function drawStrip(Skia, canvas, rect, text, font) {
  "worklet";
  withPaint(Skia, colours.orange, (paint) => canvas.drawRect(rect, paint));
  if (textWidth(font, text) + font.getSize() <= rect.width)
    drawCentredText(Skia, canvas, text, rect, font, colours.ink);
}

/**
 * Marks what a scan cannot tell, in the part of it that shows from `top` to `top + height`: dropped frames are
 * hatched, and they and the coarse stretches get a strip at the foot, with words where they fit.
 */
export function drawScanDoubts(Skia, canvas, scan, axis, { top, height, font }) {
  "worklet";
  const stripHeight = stripHeightFor(font);
  const stripTop = top + height - stripHeight;
  for (const stretch of scan.coarse) {
    const strip = shownPart(axis, stretch, stripTop, stripHeight);
    if (strip) drawStrip(Skia, canvas, strip, FRAME_ACCURATE, font);
  }
  for (const gap of scan.gaps) {
    const rect = shownPart(axis, gap, top, height);
    if (!rect) continue;
    drawHatching(Skia, canvas, rect, colours.ink, stripHeight);
    drawStrip(Skia, canvas, { x: rect.x, y: stripTop, width: rect.width, height: stripHeight }, DROPPED_FRAMES, font);
  }
}
