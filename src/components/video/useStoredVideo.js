import { files } from "../../device/files";
import { openTrack } from "../../media/video/openTrack.js";
import { useFileUri } from "../common/useFileUri";
import { useLoaded } from "../common/useLoaded";

// expo-video reports no size in a browser, and on a phone the size before rotation.
async function readUprightSize(path) {
  const track = await openTrack(files, path);
  await track.close();
  return track.uprightSize;
}

/** Null while a stored video opens; then `{ uri, size }`, or `{ hasFailed: true }`. */
export function useStoredVideo(path) {
  const uri = useFileUri(path);
  const { value: size, hasFailed } = useLoaded(path, () => readUprightSize(path));
  return hasFailed ? { hasFailed } : uri && size && { uri, size };
}
