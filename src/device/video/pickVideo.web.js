import { getDocumentAsync } from "expo-document-picker";
import { readerOf } from "../files";

/** As pickVideo.js. The file is read where it lies. */
export async function pickVideo() {
  const { assets } = await getDocumentAsync({ type: "video/*", base64: false });
  if (!assets?.length) return null;
  const [{ uri, name, file }] = assets;
  return { name, uri, openReader: async () => readerOf(file), release: async () => URL.revokeObjectURL(uri) };
}
