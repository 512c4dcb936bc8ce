// The strokes that all drawing is made of.

/** Runs `draw(paint)` with a paint of `colour`, and frees it: CanvasKit would not. */
export function withPaint(Skia, colour, draw) {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  draw(paint);
  paint.dispose();
}

/** Runs `draw()` with the canvas cut to `rect`. */
export function withClip(canvas, rect, draw) {
  "worklet";
  const intersect = 1;
  canvas.save();
  canvas.clipRect(rect, intersect, false);
  draw();
  canvas.restore();
}

/** By glyph, since on phones `getTextWidth` drops each glyph's fraction of a pixel. */
export function textWidth(font, text) {
  "worklet";
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** Centres the app's own words or digits in `rect`. It has no font fallback, so it is not for users' text. */
export function drawCentredText(Skia, canvas, text, rect, font, colour) {
  "worklet";
  const capitalHeight = font.getSize() * 0.71;
  const x = rect.x + (rect.width - textWidth(font, text)) / 2;
  withPaint(Skia, colour, (paint) => canvas.drawText(text, x, rect.y + (rect.height + capitalHeight) / 2, paint, font));
}
