/** The files of captures. A race cannot be run again, so what does not fit on the disk waits in memory until it does. */
export function createCaptureFiles(files) {
  const held = new Map();

  async function writeBytes(path, bytes) {
    try {
      await files.writeBytes(path, bytes);
      held.delete(path);
    } catch {
      held.set(path, bytes);
    }
  }

  /** Lets go of what waits at `path`, or in that folder. */
  const forget = (path) =>
    [...held.keys()].filter((key) => key === path || key.startsWith(`${path}/`)).forEach((key) => held.delete(key));

  return {
    readBytes: async (path) => held.get(path) ?? files.readBytes(path),
    writeBytes,
    forget,
    remove(path) {
      forget(path);
      return files.remove(path);
    },
    isHeld: (path) => held.has(path),
    heldBytes: () => [...held.values()].reduce((sum, bytes) => sum + bytes.length, 0),

    /** Tries the disk again, smallest file first, so that a fine scan does not take the room of ten slit images. */
    async retryHeld() {
      for (const [path, bytes] of [...held].sort(([, a], [, b]) => a.length - b.length)) {
        if (held.get(path) === bytes) await writeBytes(path, bytes);
        if (held.has(path)) return;
      }
    },
  };
}
