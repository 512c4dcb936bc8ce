import { cutVideo } from "../../media/video/cutVideo.js";
import { openTrack } from "../../media/video/openTrack.js";
import { placeFrames } from "../../media/video/placeFrames.js";
import { readVideoTimes } from "../readCapture.js";

/**
 * Writes the stretch from `fromMs` up to `toMs` of a race's `captures` to `path` as one MP4, without decoding. Between
 * two captures the last frame stays. Resolves to `{ times, gaps }`, or to null where the stretch has no video.
 */
export async function joinVideos({ files, captures, fromMs, toMs, path }) {
  const inStretch = captures.filter((each) => each.videoPath && each.windowStartMs < toMs && each.windowEndMs > fromMs);
  const timesOfEach = await Promise.all(inStretch.map((capture) => readVideoTimes(files, capture)));
  // A video also stores frames from before its window, which are then known by the times that its neighbour gives them.
  const allTimes = Float64Array.from(timesOfEach.flatMap((times) => [...times])).sort();
  const parts = [];
  try {
    for (const [index, { videoPath }] of inStretch.entries()) {
      const track = await openTrack(files, videoPath);
      parts.push(track);
      track.frames = placeFrames(await track.listFrames(-Infinity, Infinity), timesOfEach[index][0], allTimes);
    }
    const window = { startMs: Math.max(fromMs, allTimes[0]), endMs: toMs };
    return await cutVideo(files, path, parts, window, Infinity);
  } finally {
    await Promise.allSettled(parts.map((part) => part.close()));
  }
}
