// Storing, using and deleting start clips.
import { createStore } from "zustand";
import { readClip, writeClip } from "../../capture/start/clipFiles.js";
import { keepVideoFrom } from "../../capture/start/keptVideo.js";
import { writeVideo } from "../../capture/writeCapture.js";
import { zeroWhenHearing } from "../../timing/sound.js";
import { byId, without } from "../../utils/records.js";
import { onRaceClock } from "../races/createRaceBook";
import { folderOfRecord } from "../storage/kinds";
import { START_CLIPS } from "./schema";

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
  async function storeClip(race, { fromMs, toMs, frames, sound, video }) {
    const id = newId();
    const job = { files, folder: clipFolderOf(id), offsetMs: race.clockOffsetMs };
    const fields = await writeClip(job, { frames, sound }).catch((error) => {
      removeFiles(id);
      throw error;
    });
    putClips([
      {
        id,
        raceId: race.id,
        fromMs: onRaceClock(race, fromMs),
        toMs: onRaceClock(race, toMs),
        guideX: race.guideX,
        ...fields,
        isCutting: true,
        createdAt: new Date().toISOString(),
      },
    ]);
    addVideo(job, clipById(id), video, race.startEpochMs);
    return id;
  }

  function zeroAtFrame({ id, raceId }, epochMs) {
    races.setTimeZero(raceId, { kind: "frame", epochMs, startSource: "startFrame" });
    updateClip(id, { selectedFrameEpochMs: epochMs, selectedSoundEpochMs: undefined });
  }

  function zeroAtSound({ id, raceId }, heardMs, gunDistanceM) {
    races.setTimeZero(raceId, {
      kind: "sound",
      epochMs: zeroWhenHearing(heardMs, gunDistanceM),
      startSource: "startFrame",
    });
    updateClip(id, { selectedFrameEpochMs: undefined, selectedSoundEpochMs: heardMs, gunDistanceM });
  }

  return {
    store,
    putClips,
    storeClip,
    zeroAtFrame,
    zeroAtSound,
    clipsOfRace: (raceId) => Object.values(store.getState().clips).filter((clip) => clip.raceId === raceId),
    deleteClips: (ids) => store.setState(({ clips }) => ({ clips: without(clips, ids) })),
  };
}
