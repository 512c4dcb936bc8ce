// The same calls as exportFolder.js, on blob URLs.
import { randomUUID } from "expo-crypto";
import { files } from "./files";

const FOLDER = "exports";

async function bytesOf({ bytes, path, write }) {
  if (!write) return bytes ?? files.readBytes(path);
  const draft = `${FOLDER}/${randomUUID()}`;
  await write(draft);
  return files.readBytes(draft).finally(() => files.remove(draft));
}

export async function makeExportCopy(item) {
  const uri = URL.createObjectURL(new Blob([await bytesOf(item)], { type: item.mimeType }));
  return { uri, remove: async () => URL.revokeObjectURL(uri) };
}

/** A blob does not outlive its page, but a file that was being written does. */
export const clearExportCopies = () => files.remove(FOLDER);
