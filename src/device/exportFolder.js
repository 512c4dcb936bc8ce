// The photo library and the share sheet name a file as it is named on disk, so each gets a copy under the right name.
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { files } from "./files";

const FOLDER = new Directory(Paths.cache, "exports").uri.replace(/\/$/, "");

/**
 * An item has a `name`, a `mimeType`, and its `bytes`, a stored `path`, or `write(path)`, which makes the file.
 * Resolves to the copy's `uri`, and `remove()`, which never fails.
 */
export async function makeExportCopy({ name, bytes, path, write }) {
  const folder = new Directory(FOLDER, `${Date.now()}-${randomUUID()}`);
  const copy = new File(folder, name);
  const remove = () => files.remove(folder.uri).catch(() => {});
  try {
    folder.create({ intermediates: true });
    if (bytes) await files.writeBytes(copy.uri, bytes);
    else if (write) await write(copy.uri);
    else await new File(Paths.document, path).copy(copy);
  } catch (error) {
    await remove();
    throw error;
  }
  return { uri: copy.uri, remove };
}

/** Removes the copies made before `epochMs`. One that will not go is tried again next time. */
export async function clearExportCopies(epochMs = Infinity) {
  const names = await files.list(FOLDER).catch(() => []);
  const old = names.filter((name) => !(parseInt(name, 10) >= epochMs));
  await Promise.allSettled(old.map((name) => files.remove(`${FOLDER}/${name}`)));
}
