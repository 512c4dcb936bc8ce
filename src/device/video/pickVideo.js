import { launchImageLibraryAsync } from "expo-image-picker";
import { files } from "../files";

/**
 * Resolves to the chosen video as `{ name, uri, openReader, release }`, or to null. The system's picker needs no
 * permission, and by default leaves a copy of the file, not encoded anew, in the cache.
 */
export async function pickVideo() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["videos"] });
  if (!assets) return null;
  const [{ uri, fileName }] = assets;
  return { name: fileName ?? "", uri, openReader: () => files.openReader(uri), release: () => files.remove(uri) };
}
