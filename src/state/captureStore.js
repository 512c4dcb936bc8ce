import * as z from "zod/mini";
import { create } from "zustand";
import { keepRecords } from "./storage";

const Direction = z.enum(["ltr", "rtl"]);
const text = z.optional(z.string());

export const Capture = z.object({
  id: z.string(),
  raceId: z.string(),
  pressEpochMs: z.number(),
  windowStartMs: z.number(),
  windowEndMs: z.number(),
  fps: z.number(),
  slitWidthPx: z.int(),
  direction: Direction,
  guideX: z.number(),
  isDemo: z.boolean(),
  imagePath: z.string(),
  imageWidthPx: z.int(),
  imageHeightPx: z.int(),
  columnTimestampsPath: z.string(),
  fineDirection: z.optional(Direction),
  finePath: text,
  fineTimestampsPath: text,
  fineFindingsPath: text,
  videoPath: text,
  videoTimestampsPath: text,
  videoMissingMs: z.optional(z.number()),
  thumbnailPath: text,
  /** Added to the times in the capture's files, after a move to a race on another clock. */
  shiftMs: z.number(),
  /** What is still being made. */
  pending: z.array(z.enum(["fine", "video"])),
  savedToLibrary: z.boolean(),
  createdAt: z.string(),
});

export const useCaptureStore = create(() => ({ captures: {} }));

// A record is stored only once the files that it names are.
keepRecords(useCaptureStore, "captures", "capture", Capture, (capture) => capture.isUnsaved);

export const CAPTURES_FOLDER = "captures";
export const folderOf = (captureId) => `${CAPTURES_FOLDER}/${captureId}`;
export const pathsOf = (capture) =>
  Object.keys(capture)
    .filter((key) => key.endsWith("Path"))
    .map((key) => capture[key]);

export const captureById = (id) => useCaptureStore.getState().captures[id] ?? null;

export const capturesOfRace = (raceId, captures = useCaptureStore.getState().captures) =>
  Object.values(captures).filter((capture) => capture.raceId === raceId);

export const putCapture = (capture) =>
  useCaptureStore.setState(({ captures }) => ({ captures: { ...captures, [capture.id]: capture } }));

/** Does nothing where the capture has been deleted meanwhile. */
export function updateCapture(id, changes) {
  if (captureById(id)) putCapture({ ...captureById(id), ...changes });
}
