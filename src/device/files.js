import { Directory, File, FileMode, Paths } from "expo-file-system";

// Paths are relative to the documents folder, which moves when iOS updates an app. A `file://` URI stands as it is.
const locate = (path) => (path.startsWith("file:") ? [path] : [Paths.document, path]);
const fileAt = (path) => new File(...locate(path));
const folderAt = (path) => new Directory(...locate(path));

function createEmpty(path) {
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Android writes what fits on a full disk, and reports nothing. */
function checkLength(written, wanted) {
  if (written < wanted) throw new Error("There is no space left on this phone.");
}

export const files = {
  readBytes: async (path) => fileAt(path).bytes(),

  /** A write that fails leaves no file. */
  async writeBytes(path, bytes) {
    const file = createEmpty(path);
    try {
      file.write(bytes);
      checkLength(file.size, bytes.length);
    } catch (error) {
      file.delete();
      throw error;
    }
  },

  /** For reading parts of a large file. */
  async openReader(path) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      close: async () => handle.close(),
    };
  },

  /** For writing a new file in parts, in any order. */
  async openWriter(path) {
    const handle = createEmpty(path).open(FileMode.ReadWrite);
    return {
      async write(position, bytes) {
        handle.offset = position;
        handle.writeBytes(bytes);
        checkLength(handle.offset - position, bytes.length);
      },
      close: async () => handle.close(),
    };
  },

  /** Removes a file, or a folder with all that it holds. Nothing there is no error. */
  async remove(path) {
    const entry = [fileAt(path), folderAt(path)].find(({ exists }) => exists);
    entry?.delete();
  },

  /** The names in a folder; none where it does not exist. */
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  /** Resolves to `{ uri, release }`, for a player, an image view or the share sheet. */
  openUri: async (path) => ({ uri: fileAt(path).uri, release() {} }),

  freeBytes: async () => Paths.availableDiskSpace,
};
