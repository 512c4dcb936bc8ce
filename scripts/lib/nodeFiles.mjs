import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";

/** The calls of src/device/files.js that the engine uses, on a folder of this computer. */
export function createNodeFiles(root) {
  async function prepare(path) {
    await mkdir(dirname(resolve(root, path)), { recursive: true });
    return resolve(root, path);
  }
  return {
    readBytes: async (path) => new Uint8Array(await readFile(resolve(root, path))),
    writeBytes: async (path, bytes) => writeFile(await prepare(path), bytes),
    remove: (path) => rm(resolve(root, path), { recursive: true, force: true }),
    async openReader(path) {
      const handle = await open(resolve(root, path));
      return {
        size: (await handle.stat()).size,
        async read(start, end) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(end - start), 0, end - start, start);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = await open(await prepare(path), "w");
      return {
        write: (position, bytes) => handle.write(bytes, 0, bytes.length, position),
        close: () => handle.close(),
      };
    },
  };
}
