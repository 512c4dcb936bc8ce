import { VIDEO_RESERVE_BYTES } from "../../capture/reserves.js";

/**
 * Runs `work({ onProgress, newJob })`, which writes scans into the folders that it gives to `newJob(folder)`. Resolves
 * to what the work does. If it fails, or `signal` cancels it, those folders are removed, and this rejects.
 */
export async function runScanTask(devices, { signal, onProgress }, work) {
  const { files, encodePng, makeThumbnail, holdScreenAwake } = devices;
  const folders = [];
  const failures = [];
  function goOn(fraction) {
    if (failures.length > 0) throw failures[0];
    if (signal.aborted) throw new Error("The scan was cancelled.");
    onProgress(fraction);
  }
  // A video can be scanned another time, so it never takes the room that is kept for the camera's finishes.
  async function newJob(folder) {
    if ((await files.freeBytes()) < VIDEO_RESERVE_BYTES) {
      throw new Error(`Less than ${VIDEO_RESERVE_BYTES / 1e6} MB of space is left. Free some, and scan again.`);
    }
    folders.push(folder);
    // A part that fails stops the scan only once the others have ended, so that nothing is written after the clean-up.
    return { files, encodePng, makeThumbnail, folder, onFailure: (error) => failures.push(error) };
  }

  holdScreenAwake("scan", true);
  try {
    const result = await work({ onProgress: goOn, newJob });
    goOn(1);
    return result;
  } catch (error) {
    await Promise.allSettled(folders.map(files.remove));
    throw error;
  } finally {
    holdScreenAwake("scan", false);
  }
}
