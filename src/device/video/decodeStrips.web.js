import { VideoSampleSink } from "mediabunny";
import { clamp } from "../../utils/clamp.js";

/** WebCodecs rounds times to the microsecond. */
const ROUNDING_MS = 0.01;

const createCanvas = ({ width, height }) =>
  new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });

/**
 * Returns a function from a VideoFrame of this size to the pixels of its strip. Only the strip is converted, which also
 * brings HDR to standard colours; drawing the frame itself would convert all of it, at many times the cost.
 */
function createStripReader({ rotation, flip }, stored, view) {
  const [across, down] = rotation % 180 ? [view.height, view.frameWidth] : [view.frameWidth, view.height];
  const toStrip = new DOMMatrix()
    .translate(view.frameWidth / 2 - view.left, view.height / 2)
    .scale(flip ? -1 : 1, 1)
    .rotate(rotation)
    .translate(-across / 2, -down / 2)
    .scale(across / stored.width, down / stored.height);
  const corners = [
    { x: 0, y: 0 },
    { x: view.width, y: view.height },
  ].map((point) => toStrip.inverse().transformPoint(point));
  // Colour is stored for pairs of pixels, so a part begins on an even one.
  function spanOn(axis, length) {
    const [low, high] = corners.map((corner) => corner[axis]).sort((a, b) => a - b);
    const from = clamp(Math.floor(low), 0, length) & ~1;
    return [from, clamp(Math.ceil(high), 0, length) - from];
  }
  const [[x, width], [y, height]] = [spanOn("x", stored.width), spanOn("y", stored.height)];
  const rect = { x: stored.x + x, y: stored.y + y, width, height };
  const part = new ImageData(width, height);
  const [source, strip] = [createCanvas(rect), createCanvas(view)];
  strip.setTransform(toStrip);

  return async (frame) => {
    await frame.copyTo(part.data, { format: "RGBA", rect });
    source.putImageData(part, 0, 0);
    strip.drawImage(source.canvas, x, y);
    return strip.getImageData(0, 0, view.width, view.height).data;
  };
}

/** See capture/video/videoSource.js. */
export async function* decodeStrips(track, times, view) {
  const seconds = Array.from(times, (ms) => (ms + ROUNDING_MS) / 1000);
  let index = 0;
  let stored, readStrip;
  for await (const sample of new VideoSampleSink(track.source).samplesAtTimestamps(seconds)) {
    const frame = sample?.toVideoFrame();
    try {
      // Where the decoder gave too few frames, the sink repeats the last.
      if (!(Math.abs(sample?.timestamp * 1000 - times[index++]) < ROUNDING_MS)) throw new Error("A frame is damaged.");
      const { visibleRect } = frame;
      if (visibleRect.width !== stored?.width || visibleRect.height !== stored.height) {
        readStrip = createStripReader(track.format, (stored = visibleRect), view);
      }
      yield await readStrip(frame);
    } finally {
      frame?.close();
      sample?.close();
    }
  }
}
