import * as z from "zod/mini";
import { readClip } from "../../capture/start/clipFiles.js";

const text = z.optional(z.string());

const StartClip = z.object({
  id: z.string(),
  raceId: z.string(),
  fromMs: z.number(),
  toMs: z.number(),
  guideX: z.number(),
  frameTimestampsPath: text,
  brightnessPath: text,
  brightnessChecksum: z.optional(z.int()),
  videoPath: text,
  videoTimestampsPath: text,
  isVideoAligned: z._default(z.nullable(z.boolean()), null),
  audioPeaksPath: text,
  audioChecksum: z.optional(z.int()),
  /** When the first peak begins. There is one for each millisecond. */
  audioStartMs: z.optional(z.number()),
  selectedFrameEpochMs: z.optional(z.number()),
  /** When the sound was heard, where time zero was taken from one. */
  selectedSoundEpochMs: z.optional(z.number()),
  gunDistanceM: z.optional(z.number()),
  /** While its video is on its way. */
  isCutting: z._default(z.boolean(), false),
  createdAt: z.string(),
});

export const START_CLIPS = {
  prefix: "startClip",
  folder: "starts",
  copyName: "start.json",
  schema: StartClip,
  holdsEvidence: (names) => names.includes("brightness.f32") || names.includes("peaks.f32"),
  readEvidence: readClip,
  isUnfinished: ({ isCutting }) => isCutting,
  settle: (clip, copy) => ({ ...copy, ...clip, isCutting: false }),
};
