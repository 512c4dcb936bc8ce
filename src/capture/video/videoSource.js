// The FrameSource for a video file. It yields its bands in turn, as fast as they are taken.
//
// A device's decoder is `decodeStrips(track, times, view)`. For each of the rising file `times` it yields the RGBA
// pixels of that frame, upright and scaled to `view.frameWidth` by `view.height`, from `view.left` for `view.width`.
import { placeBand } from "../../scan/band.js";
import { bandOfPixels } from "../../scan/bandOfPixels.js";
import { createPacer } from "../../utils/slices.js";

/** As the camera's frames. Larger footage is scaled down to this, which bounds a stretch's memory and work. */
const SHORT_SIDE_PX = 720;
const CODEC_NAMES = { avc: "H.264", hevc: "HEVC", vp8: "VP8", vp9: "VP9", av1: "AV1", prores: "ProRes" };

function scaledSize({ width, height }, shortSidePx = SHORT_SIDE_PX) {
  const scale = Math.min(1, shortSidePx / Math.min(width, height));
  return { width: Math.round(width * scale) & ~1, height: Math.round(height * scale) & ~1 };
}

/**
 * Yields the bands of the frames at the file's `times`. `options` are `{ guideX, fps, timeOf }`, where `fps` is the
 * real rate and `timeOf(fileMs, index)` a frame's real time, and perhaps `shortSidePx`.
 */
export async function* readBands(decodeStrips, track, times, options) {
  const { width, height } = scaledSize(track.uprightSize, options.shortSidePx);
  const view = { ...placeBand(options.guideX, options.fps, width), height };
  const pace = createPacer();
  let index = 0;
  try {
    for await (const pixels of decodeStrips(track, times, view)) {
      yield bandOfPixels(pixels, view, options.timeOf(times[index], index));
      index++;
      await pace();
    }
  } catch (cause) {
    throw new Error(
      `Decoding failed soon after ${(times[index] / 1000).toFixed(1)} s, where the file may be damaged. ${cause.message}`,
      {
        cause,
      },
    );
  }
}

/** Resolves to the whole frame at `fileMs`, as `{ pixels, width, height }`. */
export async function readFrame(decodeStrips, track, fileMs, shortSidePx) {
  const size = scaledSize(track.uprightSize, shortSidePx);
  for await (const pixels of decodeStrips(track, Float64Array.of(fileMs), {
    ...size,
    left: 0,
    frameWidth: size.width,
  })) {
    return { ...size, pixels: new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.length) };
  }
}

/** Decodes the first frame, small, so that a video which this device cannot read is refused before any work on it. */
export function checkDecoding(decodeStrips, { track, times }) {
  return readFrame(decodeStrips, track, times[0], 90).catch((cause) => {
    const codec = CODEC_NAMES[track.format.codec];
    const advice =
      codec === "H.264" ? "It may be damaged." : "Open it on the phone that filmed it, or export it as H.264.";
    throw new Error(`This device cannot decode the file's ${codec} video. ${advice}`, { cause });
  });
}
