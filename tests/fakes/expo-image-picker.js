import { File, Paths } from "expo-file-system";

/** `chosen` is the `{ fileName, bytes }` that the user picks, or null where they cancel. */
export const videoPicker = { chosen: null, picked: 0 };

/** Both systems leave a copy in the cache, under a name of their own. */
export async function launchImageLibraryAsync({ mediaTypes }) {
  if (!videoPicker.chosen || !mediaTypes.includes("videos")) return { canceled: true, assets: null };
  const copy = new File(Paths.cache, `ImagePicker/${videoPicker.picked++}.mp4`);
  copy.create({ intermediates: true });
  copy.write(videoPicker.chosen.bytes);
  return { canceled: false, assets: [{ uri: copy.uri, type: "video", fileName: videoPicker.chosen.fileName }] };
}
