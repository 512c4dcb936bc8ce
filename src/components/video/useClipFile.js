import { useEffect, useState } from "react";
import { files } from "../../device/files";
import { openTrack } from "../../media/video/openTrack.js";
import { useFileUri } from "../common/useFileUri";

// expo-video reports no size in a browser, and on a phone the size before rotation.
async function readUprightSize(path) {
  const track = await openTrack(files, path);
  await track.close();
  return track.uprightSize;
}

/** Null while a stored clip opens; then `{ uri, size }`, or `{ hasFailed: true }`. */
export function useClipFile(path) {
  const uri = useFileUri(path);
  const [read, setRead] = useState(null);
  useEffect(() => {
    let isWanted = true;
    readUprightSize(path)
      .catch(() => null)
      .then((size) => isWanted && setRead({ path, size }));
    return () => {
      isWanted = false;
    };
  }, [path]);
  if (read?.path !== path) return null;
  if (!read.size) return { hasFailed: true };
  return uri && { uri, size: read.size };
}
