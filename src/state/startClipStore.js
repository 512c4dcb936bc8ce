import * as z from "zod/mini";
import { create } from "zustand";
import { keepRecords } from "./storage";

const text = z.optional(z.string());

const StartClip = z.object({
  id: z.string(),
  raceId: z.string(),
  fromMs: z.number(),
  toMs: z.number(),
  guideX: z.number(),
  frameTimestampsPath: text,
  brightnessPath: text,
  videoPath: text,
  videoTimestampsPath: text,
  audioPeaksPath: text,
  /** When the first peak begins. There is one for each millisecond. */
  audioStartMs: z.optional(z.number()),
  selectedFrameEpochMs: z.optional(z.number()),
  /** Where time zero was taken from a sound: when it was heard, and how far away the gun was. */
  selectedSoundEpochMs: z.optional(z.number()),
  gunDistanceM: z.optional(z.number()),
  createdAt: z.string(),
});

export const useStartClipStore = create(() => ({
  /** In memory a clip also has `isCutting`, while its video is on its way. */
  clips: {},
  /** When the clip that is being recorded began, on the device clock. */
  recordingSinceMs: null,
}));

keepRecords(useStartClipStore, "clips", "startClip", StartClip);

export const STARTS_FOLDER = "starts";
export const clipFolderOf = (clipId) => `${STARTS_FOLDER}/${clipId}`;

export const clipById = (id) => useStartClipStore.getState().clips[id] ?? null;

export const putClip = (clip) => useStartClipStore.setState(({ clips }) => ({ clips: { ...clips, [clip.id]: clip } }));

/** Does nothing where the clip has been deleted meanwhile. */
export function updateClip(id, changes) {
  if (clipById(id)) putClip({ ...clipById(id), ...changes });
}
