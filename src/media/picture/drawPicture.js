import { colours, markColour } from "../../utils/theme.js";
import { drawMarks } from "../draw/marks.js";
import { withClip, withPaint } from "../draw/paint.js";
import { drawRuler } from "../draw/ruler.js";
import { drawScan, drawScanDoubts } from "../draw/scan.js";
import { HAIRLINE_PX } from "./flags.js";
import { layOutPicture, RULER_TEXT_SIZE } from "./layOutPicture.js";

/** Skia's name for four bytes a pixel, not premultiplied. This folder cannot import its enums. */
export const RGBA_BYTES = { colorType: 4, alphaType: 3 };

/** The scan is drawn this many rows at a time, so that no step holds the thread for long. */
const ROWS_PER_STEP = 64;

function* drawScanBlock({ Skia, typefaces }, canvas, { scan, race }, { frame: { axis, height, rows }, marks }) {
  for (let y = 0; y < height; y += ROWS_PER_STEP) {
    const part = { x: 0, y, width: axis.width, height: Math.min(ROWS_PER_STEP, height - y) };
    withClip(canvas, part, () => drawScan(Skia, canvas, scan, axis, rows));
    yield;
  }
  const font = Skia.Font(typefaces.regular, RULER_TEXT_SIZE);
  const lines = marks.map(({ epochMs, y, colourIndex }) => ({ epochMs, y, colour: markColour(colourIndex) }));
  withClip(canvas, { x: 0, y: 0, width: axis.width, height }, () => {
    drawScanDoubts(Skia, canvas, scan, axis, { top: 0, height, font });
    drawMarks(Skia, canvas, lines, axis, { ...rows, scale: HAIRLINE_PX });
  });
  drawRuler(Skia, canvas, axis, { top: height, font, startEpochMs: race.startEpochMs });
  font.dispose();
}

const drawBox = (Skia, canvas, { rect, radius, colour }) =>
  withPaint(Skia, colour, (paint) => canvas.drawRRect({ rect, rx: radius, ry: radius }, paint));

/**
 * Draws the picture of `finish`, as `layOutPicture` takes it, and returns `{ width, height, pixels }` in RGBA.
 * `studio` is `{ Skia, typefaces, lettering }`. The surface is in memory, where no texture limit applies.
 */
export function* drawPicture(studio, finish) {
  const { Skia, lettering } = studio;
  const { width, height, blocks } = yield* layOutPicture(lettering, finish);
  const surface = Skia.Surface.Make(width, height);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colours.ink));
    for (const block of blocks) {
      canvas.save();
      canvas.translate(block.left, block.top);
      if (block.frame) yield* drawScanBlock(studio, canvas, finish, block);
      for (const item of block.items) {
        if (item.kind === "text") lettering.draw(canvas, item);
        else drawBox(Skia, canvas, item);
        yield;
      }
      canvas.restore();
    }
    return { width, height, pixels: canvas.readPixels(0, 0, { width, height, ...RGBA_BYTES }) };
  } finally {
    surface.dispose();
  }
}
