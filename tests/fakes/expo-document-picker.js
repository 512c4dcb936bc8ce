import { disk } from "../support/disk";

/** `file` is what the user will choose, `{ name, bytes }`, or null to cancel. */
export const documentPicker = { file: null };

/** Both systems leave a copy in the cache, under a name of their own. */
export async function getDocumentAsync() {
  if (!documentPicker.file) return { canceled: true, assets: null };
  const { name, bytes } = documentPicker.file;
  const uri = "file:///app/cache/DocumentPicker/copy";
  disk.files.set(uri, bytes);
  return { canceled: false, assets: [{ uri, name, size: bytes.length }] };
}
