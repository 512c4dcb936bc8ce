/**
 * Runs `work({ onProgress, newJob })`, which writes scans into the folders that it gives to `newJob(folder)`. Resolves
 * to what the work does. If it fails, or `signal` cancels it, those folders are removed, and this rejects.
 */
export async function runScanTask(devices, { signal, onProgress }, work) {
  const { files, encodePng, makeThumbnail, holdScreenAwake } = devices;
  const folders = [];
  function goOn(fraction) {
    if (signal.aborted) throw new Error("The scan was cancelled.");
    onProgress(fraction);
  }
  function newJob(folder) {
    folders.push(folder);
    return { files, encodePng, makeThumbnail, folder };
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
