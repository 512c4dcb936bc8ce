// A start clip's files. Times are stored on the race's clock, and levels as little-endian float32.
import { runInSlices } from "../../utils/slices.js";
import { checksumOf, checkTimes, damaged } from "../fileChecks.js";
import { decodeTimes, encodeTimes } from "../timesFile.js";
import { writeInFolder } from "../writeInFolder.js";
import { findFlashes } from "./flash.js";
import { findSounds } from "./onsets.js";

const WHAT = "start clip";

async function writeLevels(job, name, levels) {
  const bytes = new Uint8Array(Float32Array.from(levels).buffer);
  return { path: await writeInFolder(job, name, bytes), checksum: await runInSlices(checksumOf(bytes)) };
}

/** Half a file of levels could hide the real shot, and leave a false start as the only one. */
async function readLevels(files, path, checksum) {
  const bytes = await files.readBytes(path);
  if (bytes.length === 0 || bytes.length % 4 !== 0) throw damaged(WHAT, "cut");
  if (checksum !== undefined && checksum !== (await runInSlices(checksumOf(bytes)))) throw damaged(WHAT, "changed");
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** `job` is `{ files, folder, offsetMs }`. `frames` and `sound` may each be null. Resolves to the record's fields. */
export async function writeClip(job, { frames, sound }) {
  const frameTimestampsPath =
    frames && (await writeInFolder(job, "frames.f64", encodeTimes(frames.times, job.offsetMs)));
  const brightness = frames && (await writeLevels(job, "brightness.f32", frames.brightness));
  const peaks = sound && (await writeLevels(job, "peaks.f32", sound.peaks));
  return {
    ...(frames && { frameTimestampsPath, brightnessPath: brightness.path, brightnessChecksum: brightness.checksum }),
    ...(sound && {
      audioPeaksPath: peaks.path,
      audioChecksum: peaks.checksum,
      audioStartMs: sound.startMs + job.offsetMs,
    }),
  };
}

async function readFrames(files, clip) {
  const brightness = await readLevels(files, clip.brightnessPath, clip.brightnessChecksum);
  const bytes = await files.readBytes(clip.frameTimestampsPath);
  if (bytes.length !== brightness.length * 8) throw damaged(WHAT, "cut");
  const times = decodeTimes(bytes, 0);
  checkTimes(times, { windowStartMs: clip.fromMs, windowEndMs: clip.toMs }, WHAT);
  return { times, brightness };
}

/**
 * Resolves to `{ frames: { times, brightness, flashesMs }, sound: { startMs, peaks, soundsMs, shotsMs } }`, either null.
 * Rejects where a file is not whole.
 */
export async function readClip(files, clip) {
  const frames = clip.brightnessPath && (await readFrames(files, clip));
  const sound = clip.audioPeaksPath && {
    startMs: clip.audioStartMs,
    peaks: await readLevels(files, clip.audioPeaksPath, clip.audioChecksum),
  };
  return {
    frames: frames ? { ...frames, flashesMs: findFlashes(frames) } : null,
    sound: sound ? { ...sound, ...(await runInSlices(findSounds(sound))) } : null,
  };
}
