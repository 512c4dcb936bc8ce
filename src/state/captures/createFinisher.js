// From a closed window to a stored capture: the slit image first, then the fine scan, the video and a thumbnail.
import pLimit from "p-limit";
import { createAllowance } from "../../capture/allowance.js";
import { scanFinely, writeFine, writeSlit, writeVideo } from "../../capture/writeCapture.js";
import { THUMBNAIL_SIZE, thumbnailCrop } from "../../media/thumbnailCrop.js";
import { pathsOf } from "../../utils/records.js";
import { folderOf } from "./schema";

const PEAK_BAND_BYTES = 256e6;
/** With this much waiting in memory for disk space, only slit images are added to it. */
const HELD_LIMIT_BYTES = 40e6;
const RETRY_MS = 5000;

export function createFinisher({ newId, encodePng, makeThumbnail }, { captures, storage, ring, showToast }) {
  const { files, captureById, putCaptures, updateCapture } = captures;
  const awaitingScan = new Set();
  const inTurn = pLimit(1);
  let retryTimer;

  const isOnlyInMemory = (capture) => pathsOf(capture).some(files.isHeld);

  /** Puts `changes` into the capture's record, and resolves when that is stored. */
  async function commit(id, changes, done) {
    if (!captureById(id)) return files.remove(folderOf(id));
    const { pending, ...capture } = { ...captureById(id), ...changes };
    const isUnsaved = isOnlyInMemory(capture);
    updateCapture(id, { ...changes, pending: pending.filter((part) => part !== done), isUnsaved });
    if (isUnsaved) retryTimer ??= setTimeout(retryUnsaved, RETRY_MS);
    else await storage.flush();
  }

  async function retryUnsaved() {
    await files.retryHeld();
    retryTimer = undefined;
    const unsaved = Object.values(captures.store.getState().captures).filter((capture) => capture.isUnsaved);
    await Promise.all(unsaved.map(({ id }) => commit(id, {})));
  }

  function hasRoomToWait(bands) {
    const distinct = new Set([...awaitingScan, bands].flat());
    const bytes = [...distinct].reduce((sum, band) => sum + band.data.length, 0);
    return (
      (awaitingScan.size === 0 || bytes + ring.byteSize() <= PEAK_BAND_BYTES) && files.heldBytes() < HELD_LIMIT_BYTES
    );
  }

  /** Scans run one at a time. Resolves to null where one more would take too much memory. */
  function scanInTurn(bands, settings) {
    if (!hasRoomToWait(bands)) return Promise.resolve(null);
    awaitingScan.add(bands);
    return inTurn(() => scanFinely(bands, settings)).finally(() => awaitingScan.delete(bands));
  }

  async function writeThumbnail(job, capture, fine) {
    const { path, crop } = thumbnailCrop(capture, fine);
    const thumbnailPath = `${job.folder}/thumbnail.jpg`;
    await job.files.writeBytes(thumbnailPath, await makeThumbnail(path, crop, THUMBNAIL_SIZE));
    return { thumbnailPath };
  }

  // A capture without a fine scan, thumbnail or video is valid, and Result says which it lacks.
  const orNothing = (step) => step.catch(() => ({}));

  async function addFine(job, id, scan) {
    const fine = await scan.catch(() => null);
    await commit(id, fine ? await orNothing(writeFine(job, fine)) : {}, "fine");
    return fine;
  }

  async function addThumbnail(job, id, fine) {
    if (captureById(id)) await commit(id, await orNothing(writeThumbnail(job, captureById(id), fine)));
  }

  async function addVideo(job, id, video, options) {
    await commit(id, await orNothing(writeVideo(job, (path) => video.cut({ ...options, path }))), "video");
  }

  /** Resolves to the capture's id as soon as its slit image can be shown. The rest follows by itself. */
  async function finishCapture({ window, bands, race, settings, video }) {
    const id = newId();
    const allowance = createAllowance(encodePng);
    const job = {
      files,
      encodePng: allowance.encodePng,
      folder: folderOf(id),
      offsetMs: race.clockOffsetMs,
    };
    const capture = {
      id,
      raceId: race.id,
      ...(await writeSlit(job, window, bands, settings)),
      guideX: race.guideX,
      isDemo: race.isDemo,
      shiftMs: 0,
      pending: ["fine", "video"],
      savedToLibrary: false,
      createdAt: new Date().toISOString(),
    };
    putCaptures([{ ...capture, isUnsaved: isOnlyInMemory(capture) }]);
    if (isOnlyInMemory(capture))
      showToast("The phone is full. Keep the app open and free some space to save this finish.", "error");
    await commit(id, {});
    const fineAdded = addFine(job, id, scanInTurn(bands, settings));
    fineAdded.then((fine) => addThumbnail(job, id, fine));
    // The cut is asked for at once, so that the recorder can close its file. Only the writing waits for the fine scan.
    addVideo(job, id, video, { endMs: window.endMs, limitBytes: fineAdded.then(allowance.leftBytes) });
    return id;
  }

  return finishCapture;
}
