/** The calls of src/device/files.js that the engine uses, on a Map that `stored` shows. */
export function createMemoryFiles() {
  const stored = new Map();
  const bytesAt = (path) => stored.get(path) ?? Promise.reject(new Error(`${path} does not exist`));
  return {
    stored,
    readBytes: async (path) => (await bytesAt(path)).slice(),
    writeBytes: async (path, bytes) => void stored.set(path, bytes.slice()),
    remove: async (path) => void stored.delete(path),
    async openReader(path) {
      const bytes = await bytesAt(path);
      return { size: bytes.length, read: async (start, end) => bytes.slice(start, end), close: async () => {} };
    },
    async openWriter(path) {
      stored.set(path, new Uint8Array(0));
      async function write(position, bytes) {
        const grown = new Uint8Array(Math.max(stored.get(path).length, position + bytes.length));
        grown.set(stored.get(path));
        grown.set(bytes, position);
        stored.set(path, grown);
      }
      return { write, close: async () => {} };
    },
  };
}
