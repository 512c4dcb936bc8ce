import { Platform } from "react-native";
import { disk } from "../support/disk";

/** `offered` lists `{ uri, mimeType, bytes }`. The sheet stays open until the promise `closed`, if any, resolves. */
export const shareSheet = { offered: [], closed: null, isOpen: false };

export async function shareAsync(uri, { mimeType } = {}) {
  if (Platform.OS === "android" && shareSheet.isOpen) throw new Error("Another share request is being processed now.");
  if (!disk.files.has(uri)) throw new Error("You don't have access to the provided file");
  shareSheet.offered.push({ uri, mimeType, bytes: disk.files.get(uri).slice() });
  shareSheet.isOpen = true;
  await shareSheet.closed;
  shareSheet.isOpen = false;
}
