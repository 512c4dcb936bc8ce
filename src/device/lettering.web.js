// CanvasKit cannot reach the system's fonts, so the browser sets each line, and Skia draws it as an image.
import { RGBA_BYTES } from "../media/picture/drawPicture.js";
import { fonts } from "../utils/theme.js";

/** Half the height of Roboto's capitals, in em: how far the baseline lies below the middle of a line. */
const BASELINE = 0.35;

/** Whole pixels, with one to spare for smoothed edges. */
const reach = (px) => Math.ceil(px) + 1;

export function createLettering(Skia) {
  const context = new OffscreenCanvas(1, 1).getContext("2d", { willReadFrequently: true });
  const setFont = ({ size, bold }) => (context.font = `${size}px ${bold ? fonts.bold : fonts.regular}, sans-serif`);

  function measure(text, style) {
    setFont(style);
    return context.measureText(text).width;
  }

  function draw(canvas, item) {
    // The image holds only the ink, since CanvasKit is slow to blend even clear pixels.
    setFont(item);
    const ink = context.measureText(item.text);
    const [left, top] = [ink.actualBoundingBoxLeft, ink.actualBoundingBoxAscent].map(reach);
    const size = { width: left + reach(ink.actualBoundingBoxRight), height: top + reach(ink.actualBoundingBoxDescent) };
    Object.assign(context.canvas, size);
    setFont(item);
    context.fillStyle = item.colour;
    context.fillText(item.text, left, top);
    const data = Skia.Data.fromBytes(context.getImageData(0, 0, size.width, size.height).data);
    const image = Skia.Image.MakeImage({ ...size, ...RGBA_BYTES }, data, size.width * 4);
    canvas.drawImage(image, Math.round(item.x) - left, Math.round(item.y + item.size * BASELINE) - top);
    image.dispose();
  }

  return { measure, draw };
}
