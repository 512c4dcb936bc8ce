// The files of captures. A race cannot be run again, so what does not fit on the disk waits in memory until it does.
import { writeRecordCopy } from "../capture/writeCapture.js";
import { files } from "../device/files";
import { captureById, folderOf } from "./captureStore";

const held = new Map();

export const captureFiles = {
  readBytes: async (path) => held.get(path) ?? files.readBytes(path),

  async writeBytes(path, bytes) {
    try {
      await files.writeBytes(path, bytes);
      held.delete(path);
    } catch {
      held.set(path, bytes);
    }
  },

  remove(path) {
    [...held.keys()].filter((key) => key === path || key.startsWith(`${path}/`)).forEach((key) => held.delete(key));
    return files.remove(path);
  },
};

export const isHeld = (path) => held.has(path);

export const heldBytes = () => [...held.values()].reduce((sum, bytes) => sum + bytes.length, 0);

/** Tries the disk again, smallest file first, so that a fine scan does not take the room of ten slit images. */
export async function retryHeldFiles() {
  for (const [path, bytes] of [...held].sort(([, a], [, b]) => a.length - b.length)) {
    if (held.get(path) === bytes) await captureFiles.writeBytes(path, bytes);
    if (held.has(path)) return;
  }
}

/** Brings the copy of a capture's record, beside its files, up to date. */
export const copyRecord = (id) => writeRecordCopy({ files: captureFiles, folder: folderOf(id) }, captureById(id));
