import { VideoSampleSink } from "mediabunny";

/** WebCodecs rounds times to the microsecond. */
const ROUNDING_MS = 0.01;

/** See capture/video/videoSource.js. The canvas turns and scales each frame, and brings HDR to standard colours. */
export async function* decodeStrips(track, times, { left, width, height, frameWidth }) {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  const seconds = Array.from(times, (ms) => (ms + ROUNDING_MS) / 1000);
  let index = 0;
  for await (const sample of new VideoSampleSink(track.source).samplesAtTimestamps(seconds)) {
    try {
      // For a frame that the decoder dropped, the sink gives the one before.
      if (!(Math.abs(sample?.timestamp * 1000 - times[index++]) < ROUNDING_MS)) throw new Error("A frame is damaged.");
      sample.draw(context, -left, 0, frameWidth, height);
    } finally {
      sample?.close();
    }
    yield context.getImageData(0, 0, width, height).data;
  }
}
