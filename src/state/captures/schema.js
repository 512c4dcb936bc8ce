import * as z from "zod/mini";
import { RECORD_FILE } from "../../capture/writeCapture.js";
import { folderOfRecord } from "../storage/kinds";

const Direction = z.enum(["ltr", "rtl"]);
const text = z.optional(z.string());

const Capture = z.object({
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
  imageBytes: z.optional(z.int()),
  imageChecksum: z.optional(z.int()),
  imageWidthPx: z.int(),
  imageHeightPx: z.int(),
  columnTimestampsPath: z.string(),
  fineDirection: z.optional(Direction),
  finePath: text,
  fineChecksum: z.optional(z.int()),
  fineTimestampsPath: text,
  fineFindingsPath: text,
  videoPath: text,
  videoTimestampsPath: text,
  videoFrameCount: z.optional(z.int()),
  isVideoAligned: z.optional(z.nullable(z.boolean())),
  videoMissingMs: z.optional(z.number()),
  thumbnailPath: text,
  /** Added to the times in the capture's files, after a move to a race on another clock. */
  shiftMs: z.number(),
  /** What is still being made. */
  pending: z.array(z.enum(["fine", "video"])),
  savedToLibrary: z.boolean(),
  createdAt: z.string(),
});

export const CAPTURES = {
  prefix: "capture",
  folder: "captures",
  copyName: RECORD_FILE,
  schema: Capture,
  // A record is stored only once the files that it names are.
  isHeldBack: (capture) => capture.isUnsaved,
  holdsEvidence: (names) => names.includes("slit.png") && names.includes("slit.f64"),
  isUnfinished: ({ pending }) => pending.length > 0,
  // What was still being made can no longer be, unless the copy shows that only storing the record failed.
  settle: (capture, copy) => ({ ...copy, ...capture, pending: [] }),
};

export const folderOf = (captureId) => folderOfRecord(CAPTURES, captureId);
