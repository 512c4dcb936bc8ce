import { useEffect, useState } from "react";
import { files } from "../../device/files";

/** A URI for a stored file, or null while it opens or where there is none. */
export function useFileUri(path) {
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    if (!path) return;
    let isWanted = true;
    const opening = files.openUri(path).catch(() => null);
    opening.then((file) => isWanted && file && setOpened({ path, uri: file.uri }));
    return () => {
      isWanted = false;
      opening.then((file) => file?.release());
    };
  }, [path]);
  return opened && opened.path === path ? opened.uri : null;
}
