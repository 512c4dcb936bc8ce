import { files } from "../../device/files";
import { useLoaded } from "./useLoaded";

const release = (file) => file.release();

/** A URI for a stored file, or null while it opens or where there is none. */
export const useFileUri = (path) => useLoaded(path, async () => files.openUri(path), release).value?.uri ?? null;
