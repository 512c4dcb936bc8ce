import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { clearExportCopies, makeExportCopy } from "./exportFolder";

/** On Android the sheet closes before the receiving app has read the file, so a copy is kept for this long. */
const KEEP_COPY_MS = 10 * 60000;

/** Opens the share sheet on an item of `makeExportCopy`. Neither system tells what came of it. */
export async function shareFile(item) {
  await clearExportCopies(Date.now() - KEEP_COPY_MS);
  const { uri } = await makeExportCopy(item);
  await shareAsync(uri, { mimeType: item.mimeType });
  return "offered";
}

export async function shareText(text, title) {
  await Share.share({ message: text, title });
  return "offered";
}
