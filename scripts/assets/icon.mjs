// Draws the app icon, and the emblem that the splash screen and Android's adaptive icon put on their own ground.
import { writeFileSync } from "node:fs";
import { colours, markColour } from "../../src/utils/theme.js";
import { loadSkia } from "../lib/nodeSkia.mjs";

const SIDE = 1024;
const STROKE = 1;
const ROUND = 1;
const Skia = await loadSkia();

function pen(colour, width) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(colour));
  paint.setStyle(STROKE);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(ROUND);
  paint.setStrokeJoin(ROUND);
  return paint;
}

/** A runner dipping at the line, on a grid of 100. */
function drawEmblem(canvas) {
  const stroke = (path, colour, width) => canvas.drawPath(Skia.Path.MakeFromSVGString(path), pen(colour, width));
  stroke("M66 12 V88", colours.red, 2.4);
  stroke("M14 34 H26", markColour(1), 3.6);
  stroke("M10 46 H28", markColour(0), 3.6);
  stroke("M16 58 H27", markColour(3), 3.6);
  stroke("M57 36 L44 32 L36 41 M59 38 L68 50 L79 46 M47 56 L60 65 L54 80 M46 56 L37 70 L21 73", colours.white, 7);
  stroke("M59.5 37 L47 55", colours.white, 11);
  stroke("M69 23 h0.01", colours.white, 14);
}

function write(path, share, ground) {
  const surface = Skia.Surface.Make(SIDE, SIDE);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(ground));
  canvas.translate((SIDE * (1 - share)) / 2, (SIDE * (1 - share)) / 2);
  canvas.scale((SIDE * share) / 100, (SIDE * share) / 100);
  canvas.translate(4, 0);
  drawEmblem(canvas);
  writeFileSync(path, surface.makeImageSnapshot().encodeToBytes());
}

write("assets/icon.png", 0.94, colours.ink);
write("assets/emblem.png", 0.64, "transparent");
