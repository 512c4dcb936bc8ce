// A start clip's files. Times are stored on the race's clock, and levels as little-endian float32.
import { runInSlices } from "../../utils/slices.js";
import { decodeTimes, encodeTimes } from "../timesFile.js";
import { writeInFolder } from "../writeInFolder.js";
import { findFlashes } from "./flash.js";
import { findSounds } from "./onsets.js";

const encodeLevels = (levels) => new Uint8Array(Float32Array.from(levels).buffer);
const decodeLevels = (bytes) => new Float32Array(Uint8Array.from(bytes).buffer);

/** `job` is `{ files, folder, offsetMs }`. `frames` and `sound` may each be null. Resolves to the record's fields. */
export async function writeClip(job, { frames, sound }) {
  return {
    ...(frames && {
      frameTimestampsPath: await writeInFolder(job, "frames.f64", encodeTimes(frames.times, job.offsetMs)),
      brightnessPath: await writeInFolder(job, "brightness.f32", encodeLevels(frames.brightness)),
    }),
    ...(sound && {
      audioPeaksPath: await writeInFolder(job, "peaks.f32", encodeLevels(sound.peaks)),
      audioStartMs: sound.startMs + job.offsetMs,
    }),
  };
}

/** Resolves to `{ frames: { times, brightness, flashesMs }, sound: { startMs, peaks, soundsMs, shotsMs } }`, either null. */
export async function readClip(files, clip) {
  const frames = clip.brightnessPath && {
    times: decodeTimes(await files.readBytes(clip.frameTimestampsPath), 0),
    brightness: decodeLevels(await files.readBytes(clip.brightnessPath)),
  };
  const sound = clip.audioPeaksPath && {
    startMs: clip.audioStartMs,
    peaks: decodeLevels(await files.readBytes(clip.audioPeaksPath)),
  };
  return {
    frames: frames ? { ...frames, flashesMs: findFlashes(frames) } : null,
    sound: sound ? { ...sound, ...(await runInSlices(findSounds(sound))) } : null,
  };
}
