// Reads a capture's files. Every time comes back on the clock of the race that the capture belongs to now:
// `shiftMs` is how far that is from the clock on which the files were written.
import { decodeTimes } from "./timesFile.js";

export const readJson = async (files, path) => JSON.parse(new TextDecoder().decode(await files.readBytes(path)));

const readTimes = async (files, path, { shiftMs }) => decodeTimes(await files.readBytes(path), shiftMs);

/** Resolves to `{ kind, png, times, direction, stepPx }`: `stepPx` image columns share each entry of `times`. */
export async function readSlit(files, capture) {
  const [png, times] = await Promise.all([
    files.readBytes(capture.imagePath),
    readTimes(files, capture.columnTimestampsPath, capture),
  ]);
  return { kind: "slit", png, times, direction: capture.direction, stepPx: capture.slitWidthPx };
}

/** As `readSlit`, with `speedPxPerS`, `coarse` and `suggestions`. Null where the capture has no fine scan. */
export async function readFine(files, capture) {
  if (!capture.finePath) return null;
  const { shiftMs } = capture;
  const [png, times, findings] = await Promise.all([
    files.readBytes(capture.finePath),
    readTimes(files, capture.fineTimestampsPath, capture),
    readJson(files, capture.fineFindingsPath),
  ]);
  return {
    kind: "fine",
    png,
    times,
    direction: capture.fineDirection,
    stepPx: 1,
    speedPxPerS: findings.speedPxPerS,
    coarse: findings.coarse.map(({ fromMs, toMs }) => ({ fromMs: fromMs + shiftMs, toMs: toMs + shiftMs })),
    suggestions: findings.suggestions.map(({ epochMs, y }) => ({ epochMs: epochMs + shiftMs, y })),
  };
}

/** The sensor time of each frame that the clip shows, or null where the capture has no video. */
export const readVideoTimes = async (files, capture) =>
  capture.videoPath ? readTimes(files, capture.videoTimestampsPath, capture) : null;
