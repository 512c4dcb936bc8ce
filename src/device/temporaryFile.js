import { files } from "./files";

/** Reads a file that a library left for us, and deletes it. */
export const takeTemporaryFile = (uri) => files.readBytes(uri).finally(() => files.remove(uri));
