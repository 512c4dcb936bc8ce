import { getDocumentAsync } from "expo-document-picker";
import { dropTemporaryFile, takeTemporaryFile } from "./temporaryFile";

/**
 * Resolves to the chosen file as `{ name, bytes }`, or to null. One over `maxBytes` is not read, and has no `bytes`.
 * Any type may be chosen, since no system knows an EVT. The picker's copy is deleted either way.
 */
export async function pickFile(maxBytes) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [{ uri, name, size }] = assets;
  return { name, bytes: await (size > maxBytes ? dropTemporaryFile(uri) : takeTemporaryFile(uri)) };
}
