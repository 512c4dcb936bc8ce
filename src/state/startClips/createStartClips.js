// Storing, using and deleting start clips.
import { createStore } from "zustand";
import { readClip, writeClip } from "../../capture/start/clipFiles.js";
import { zeroOf } from "../../capture/start/picks.js";
import { keepVideoFrom, listStarts } from "../../capture/start/starts.js";
import { writeCopyFirst, writeVideo } from "../../capture/writeCapture.js";
import { byId, newestFirst, without } from "../../utils/records.js";
import { onRaceClock } from "../races/createRaceBook";
import { folderOfRecord } from "../storage/kinds";
import { START_CLIPS } from "./schema";

/** A distance to the gun holds for the heats of one event, on one day. */
const SAME_DAY_MS = 12 * 3600000;

const clipFolderOf = (id) => folderOfRecord(START_CLIPS, id);

export function createStartClips({ files, newId }, { storage, races }) {
  const store = createStore(() => ({
    clips: {},
    /** When the clip that is being recorded began, on the device clock. */
    recordingSinceMs: null,
  }));
  storage.keepRecords(store, "clips", START_CLIPS);

  const clipById = (id) => store.getState().clips[id] ?? null;
  const putClips = (list) => store.setState(({ clips }) => ({ clips: { ...clips, ...byId(list) } }));
  /** Does nothing where the clip has been deleted meanwhile. */
  const updateClip = (id, changes) => clipById(id) && putClips([{ ...clipById(id), ...changes }]);

  // Files that cannot be removed now are strays, which the next launch clears.
  const removeFiles = (id) => files.remove(clipFolderOf(id)).catch(() => {});

  /** A clip without video still has its waveform and brightness. */
  async function addVideo(job, { id, toMs }, video, keptMs) {
    const window = { startMs: keptMs - job.offsetMs, endMs: toMs - job.offsetMs };
    // A limit is met by trimming both ends, and the start lies near one of them.
    const fields = await writeVideo(job, (path) => video.cut({ ...window, path, limitBytes: Infinity })).catch(
      () => ({}),
    );
    if (clipById(id)) updateClip(id, { ...fields, isCutting: false });
    else removeFiles(id);
  }

  /** Takes a recording on the device clock. Resolves to `{ clipId, hasShot }` once it can be opened; its video follows. */
  async function storeClip(race, { fromMs, toMs, frames, sound, video }) {
    const id = newId();
    const job = { files, folder: clipFolderOf(id), offsetMs: race.clockOffsetMs };
    const write = async (held) => ({
      id,
      raceId: race.id,
      fromMs: onRaceClock(race, fromMs),
      toMs: onRaceClock(race, toMs),
      guideX: race.guideX,
      ...(await writeClip(held, { frames, sound })),
      isCutting: true,
      createdAt: new Date().toISOString(),
    });
    const clip = await writeCopyFirst(job, START_CLIPS.copyName, write).catch((error) => {
      removeFiles(id);
      throw error;
    });
    putClips([clip]);
    const contents = await readClip(files, clip).catch(() => ({}));
    addVideo(job, clip, video, keepVideoFrom(clip, contents, race.startEpochMs));
    return { clipId: id, hasShot: listStarts(contents).length > 0 };
  }

  /** How far away the gun was, in metres: as given for this clip, or for the last heat of its event. Null if never. */
  function gunDistanceOf(clip) {
    // The app's own gun is heard only in the zero test, beside its speaker, where another heat's distance would mislead.
    const { startSource, serverStartSource } = races.raceById(clip.raceId) ?? {};
    if ([startSource, serverStartSource].includes("gun")) return clip.gunDistanceM ?? null;
    const eventOf = ({ raceId }) => races.raceById(raceId)?.eventLabel;
    const isAlike = (other) => eventOf(other) === eventOf(clip) && Math.abs(other.fromMs - clip.fromMs) < SAME_DAY_MS;
    const known = [clip, ...newestFirst(store.getState().clips).filter(isAlike)];
    return known.find(({ gunDistanceM }) => gunDistanceM !== undefined)?.gunDistanceM ?? null;
  }

  /** Makes a pick of the clip's `contents` time zero. `metres` is for a sound. Returns the id of the race that it starts. */
  function zeroAtPick(clip, contents, pick, metres) {
    const { kind, epochMs } = pick;
    updateClip(clip.id, {
      selectedFrameEpochMs: kind === "frame" ? epochMs : undefined,
      selectedSoundEpochMs: kind === "sound" ? epochMs : undefined,
      ...(kind === "sound" && { gunDistanceM: metres }),
    });
    const zero = zeroOf(contents, pick, metres, Boolean(clip.videoPath) && !clip.isVideoAligned);
    return races.setTimeZero(clip.raceId, { kind, startSource: "startFrame", ...zero });
  }

  return {
    store,
    putClips,
    storeClip,
    gunDistanceOf,
    zeroAtPick,
    setGunDistance: (id, gunDistanceM) => updateClip(id, { gunDistanceM }),
    clipsOfRace: (raceId) => Object.values(store.getState().clips).filter((clip) => clip.raceId === raceId),
    deleteClips: (ids) => store.setState(({ clips }) => ({ clips: without(clips, ids) })),
  };
}
