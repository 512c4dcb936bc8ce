// Storing, using and deleting start clips.
import { randomUUID } from "expo-crypto";
import { readClip, writeClip } from "../capture/start/clipFiles.js";
import { keepVideoFrom } from "../capture/start/keptVideo.js";
import { writeVideo } from "../capture/writeCapture.js";
import { files } from "../device/files";
import { zeroWhenHearing } from "../timing/sound.js";
import { pathsOf } from "./captureStore";
import { onRaceClock, raceById, useRaceStore } from "./raceStore";
import { clipById, clipFolderOf, putClip, STARTS_FOLDER, updateClip, useStartClipStore } from "./startClipStore";
import { setTimeZero } from "./stopwatch";
import { flushStorage, isUnreadable } from "./storage";

// Files that cannot be removed now are strays, which the next launch clears.
const removeFiles = (id) => files.remove(clipFolderOf(id)).catch(() => {});

/** A clip without video still has its waveform and brightness. */
async function addVideo(job, clip, video, startEpochMs) {
  const { id, fromMs, toMs } = clip;
  const keptMs = await readClip(files, clip).then(
    (contents) => keepVideoFrom(clip, contents, startEpochMs),
    () => fromMs,
  );
  const window = { startMs: keptMs - job.offsetMs, endMs: toMs - job.offsetMs };
  // A limit is met by trimming both ends, and the start lies near one of them.
  const fields = await writeVideo(job, (path) => video.cut({ ...window, path, limitBytes: Infinity })).catch(
    () => ({}),
  );
  if (clipById(id)) updateClip(id, { ...fields, isCutting: false });
  else removeFiles(id);
}

/** Takes a recording on the device clock. Resolves to the clip's id once it can be opened; its video follows. */
export async function storeClip(race, { fromMs, toMs, frames, sound, video }) {
  const id = randomUUID();
  const job = { files, folder: clipFolderOf(id), offsetMs: race.clockOffsetMs };
  const fields = await writeClip(job, { frames, sound }).catch((error) => {
    removeFiles(id);
    throw error;
  });
  putClip({
    id,
    raceId: race.id,
    fromMs: onRaceClock(race, fromMs),
    toMs: onRaceClock(race, toMs),
    guideX: race.guideX,
    ...fields,
    isCutting: true,
    createdAt: new Date().toISOString(),
  });
  addVideo(job, clipById(id), video, race.startEpochMs);
  return id;
}

export function zeroAtFrame({ id, raceId }, epochMs) {
  setTimeZero(raceId, { kind: "frame", epochMs, startSource: "startFrame" });
  updateClip(id, { selectedFrameEpochMs: epochMs, selectedSoundEpochMs: undefined });
}

export function zeroAtSound({ id, raceId }, heardMs, gunDistanceM) {
  setTimeZero(raceId, { kind: "sound", epochMs: zeroWhenHearing(heardMs, gunDistanceM), startSource: "startFrame" });
  updateClip(id, { selectedFrameEpochMs: undefined, selectedSoundEpochMs: heardMs, gunDistanceM });
}

/** The record goes before the files, so that none ever names a missing file. */
export async function deleteClip(id) {
  useStartClipStore.setState(({ clips: { [id]: deleted, ...clips } }) => ({ clips }));
  await flushStorage();
  await removeFiles(id);
}

async function clearStraysOf(id) {
  const clip = clipById(id);
  if (!clip) return isUnreadable(`startClip:${id}`) || removeFiles(id);
  const present = (await files.list(clipFolderOf(id))).map((name) => `${clipFolderOf(id)}/${name}`);
  await Promise.all(present.filter((path) => !pathsOf(clip).includes(path)).map(files.remove));
}

function deleteOrphans() {
  Object.values(useStartClipStore.getState().clips)
    .filter(({ raceId }) => !raceById(raceId) && !isUnreadable(`race:${raceId}`))
    .forEach(({ id }) => deleteClip(id));
}

export async function watchStartClips() {
  useRaceStore.subscribe(deleteOrphans);
  deleteOrphans();
  const folders = await files.list(STARTS_FOLDER).catch(() => []);
  await Promise.allSettled(folders.map(clearStraysOf));
}
