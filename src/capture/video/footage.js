// A video file that the user has picked: what it holds, and whether its times can be taken at face value.
import { openTrack } from "../../media/video/openTrack.js";
import { timesOf } from "../../media/video/planCut.js";
import { frameIntervalMs } from "../../timing/frameRate.js";
import { parseDecimal, plainDigits } from "../../utils/typed.js";

const LONGEST_MINUTES = 20;
/** A slowed video is written at a rate that screens can show. No camera app writes one this fast. */
const UNSLOWED_FPS = 100;
const MOST_SLOWDOWN = 40;

/** The rate that an Android camera says it filmed at, as a big-endian float or as text. Null where none is given. */
async function readFilmedFps(input) {
  const tag = (await input.getMetadataTags()).raw?.["com.android.capture.fps"];
  const fps = tag?.byteLength === 4 ? new DataView(tag.buffer, tag.byteOffset).getFloat32(0) : Number(tag);
  return fps >= 1 && fps < 1e4 ? Math.round(fps) : null;
}

async function describe(track) {
  if ((await track.source.computeDuration({ metadataOnly: true })) > LONGEST_MINUTES * 60) {
    throw new Error(`The video is longer than ${LONGEST_MINUTES} minutes. Trim it to the race first.`);
  }
  const frames = await track.listFrames(0, Infinity);
  // A frame before the file's zero is only there to decode later ones.
  const times = timesOf(frames).filter((ms, index, all) => ms >= 0 && ms !== all[index - 1]);
  if (times.length < 2) throw new Error("The file holds no moving picture.");
  const fps = 1000 / frameIntervalMs(times);
  const filmedFps = await readFilmedFps(track.source.input);
  return { track, times, fps, filmedFps, mayBeSlowed: fps < UNSLOWED_FPS || filmedFps > fps * 1.2 };
}

/**
 * Resolves to `{ track, times, fps, filmedFps, mayBeSlowed }`, where `times` and `fps` are as the file plays, or
 * rejects with a message for the user. The caller closes `track`.
 */
export async function openFootage(files, path) {
  const track = await openTrack(files, path);
  return describe(track).catch(async (error) => {
    await track.close();
    throw error;
  });
}

/** Reads by how much a video was slowed, typed as "8", "8x" or "1/8". Returns `{ value }` or `{ error }`. */
export function parseSlowdown(text) {
  const value = parseDecimal(plainDigits(text).replace(/^\s*1\s*[/⁄]|\s*(x|×|times)\s*$/gi, ""));
  if (value >= 1 && value <= MOST_SLOWDOWN) return { value };
  return {
    error: `Type how many times slower it plays, from 1 to ${MOST_SLOWDOWN}. For 240 fps played at 30, type 8.`,
  };
}
