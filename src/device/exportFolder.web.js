// The same calls as exportFolder.js, on blob URLs.
import { files } from "./files";

export async function makeExportCopy({ mimeType, bytes, path }) {
  const uri = URL.createObjectURL(new Blob([bytes ?? (await files.readBytes(path))], { type: mimeType }));
  return { uri, remove: async () => URL.revokeObjectURL(uri) };
}

/** A blob does not outlive its page. */
export async function clearExportCopies() {}
