import { VIDEO_RESERVE_BYTES } from "../../capture/reserves.js";

/**
 * Runs `work({ onProgress, newJob })`, and resolves to what it does. `newJob({ folder, prefix })` resolves to a job for
 * makeCapture.js. If the work fails, or `signal` cancels it, `cleanUp()` is awaited and this rejects.
 */
export async function runScanTask(devices, { signal, onProgress, cleanUp }, work) {
  const { files, encodePng, makeThumbnail, holdScreenAwake, newId } = devices;
  const failures = [];
  function goOn(fraction) {
    if (failures.length > 0) throw failures[0];
    if (signal.aborted) throw new Error("The scan was cancelled.");
    onProgress(fraction);
  }
  // A video can be scanned another time, so it never takes the room that is kept for the camera's finishes.
  async function newJob(place) {
    if ((await files.freeBytes()) < VIDEO_RESERVE_BYTES) {
      throw new Error(`Less than ${VIDEO_RESERVE_BYTES / 1e6} MB of space is left. Free some, and scan again.`);
    }
    // A part that fails stops the scan only once the others have ended, so that nothing is written after the clean-up.
    return { ...place, files, encodePng, makeThumbnail, onFailure: (error) => failures.push(error) };
  }

  // A cancelled scan may still be ending when the next begins.
  const reason = `scan ${newId()}`;
  holdScreenAwake(reason, true);
  try {
    const result = await work({ onProgress: goOn, newJob });
    goOn(1);
    return result;
  } catch (error) {
    await cleanUp();
    throw error;
  } finally {
    holdScreenAwake(reason, false);
  }
}
