import { makeExportCopy } from "./exportFolder";

/** The browser reads the blob some time after the click, and does not say when. */
const KEEP_COPY_MS = 60000;

/** In a browser, downloads an item of `makeExportCopy`. */
export async function download(item) {
  const { uri, remove } = await makeExportCopy(item);
  Object.assign(document.createElement("a"), { href: uri, download: item.name }).click();
  setTimeout(remove, KEEP_COPY_MS);
  return "downloaded";
}
