// Reads videos and images of numbered footage with ffmpeg, which knows nothing of the app's code.
import { execFileSync } from "node:child_process";
import { readFrameNumber } from "./footage.js";

const run = (tool, args) => execFileSync(tool, ["-v", "error", ...args], { maxBuffer: 2 ** 28 });

/** The container's duration in ms, and the time in ms of each frame that is shown. */
export function probeClip(path) {
  const entries = "format=duration,format_name:frame=pts_time";
  const { format, frames } = JSON.parse(run("ffprobe", ["-show_entries", entries, "-of", "json", path]));
  return {
    container: format.format_name,
    durationMs: format.duration * 1000,
    times: frames.map((frame) => frame.pts_time * 1000),
  };
}

/** For each upright frame of a file, the number that each column shows. A frame that fails to decode is an error. */
export function numbersIn(path, { width, height }) {
  const output = ["-vsync", "0", "-enc_time_base", "-1", "-pix_fmt", "gray", "-f", "rawvideo", "-"];
  const grey = run("ffmpeg", ["-xerror", "-err_detect", "explode", "-i", path, ...output]);
  return Array.from({ length: grey.length / width / height }, (_, frame) =>
    Array.from({ length: width }, (_, x) => readFrameNumber((y) => grey[(frame * height + y) * width + x], height)),
  );
}

/** The number of each frame of a video. */
export const frameNumbers = (path, size) => numbersIn(path, size).map((columns) => columns[size.width / 2]);
