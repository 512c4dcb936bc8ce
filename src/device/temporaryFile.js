import { Directory, Paths } from "expo-file-system";
import { files } from "./files";

/** Reads a file that a library left for us, and deletes it. */
export const takeTemporaryFile = (uri) => files.readBytes(uri).finally(() => files.remove(uri));

/** Deletes those that a crash left behind. */
export const clearTemporaryFiles = () => files.remove(new Directory(Paths.cache, "ImageManipulator").uri);
