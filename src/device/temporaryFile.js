import { Directory, Paths } from "expo-file-system";
import { files } from "./files";

export const dropTemporaryFile = (uri) => files.remove(uri);

/** Reads a file that a library left for us, and deletes it. */
export const takeTemporaryFile = (uri) => files.readBytes(uri).finally(() => dropTemporaryFile(uri));

/** Deletes those that a crash left behind. */
export const clearTemporaryFiles = () =>
  Promise.all(["ImageManipulator", "DocumentPicker"].map((name) => files.remove(new Directory(Paths.cache, name).uri)));
