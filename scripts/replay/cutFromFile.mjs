import { resolve } from "node:path";
import { cutVideo } from "../../src/media/video/cutVideo.js";
import { openTrack } from "../../src/media/video/openTrack.js";
import { placeFrames } from "../../src/media/video/placeFrames.js";
import { timesOf } from "../../src/media/video/planCut.js";
import { frameIntervalMs } from "../../src/timing/frameRate.js";

/** Cuts as the phone does. Resolves to null, after saying why, for a file whose frames cannot be copied into an MP4. */
export async function cutFromFile({ files, video, footage, startMs, endMs, path }) {
  const lengthMs = footage.times.at(-1) + frameIntervalMs(footage.times) / 2;
  const window = { startMs: Math.max(startMs, 0), endMs: Math.min(endMs, lengthMs) };
  let track;
  try {
    track = await openTrack(files, resolve(video));
    // Replay counts from the first frame that the file shows, and an edit list may hide earlier ones.
    const firstMs = timesOf(await track.listFrames(0, 0)).find((ms) => ms >= 0);
    const frames = await track.listFrames(window.startMs + firstMs, window.endMs + firstMs);
    const cut = await cutVideo(
      files,
      path,
      [{ ...track, frames: placeFrames(frames, -firstMs, footage.times) }],
      window,
    );
    return cut && { ...cut, isAligned: true };
  } catch (error) {
    console.warn(`No clip.mp4 is written, since the video cannot be cut: ${error.message}`);
    await files.remove(path);
    return null;
  } finally {
    await track?.close();
  }
}
