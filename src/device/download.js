import { files } from "./files";

/** The browser reads the blob some time after the click, and does not say when. */
const KEEP_URL_MS = 60000;

/** `item` is `{ name, mimeType }` with `bytes` or a stored `path`. */
export async function download({ name, mimeType, bytes, path }) {
  const url = URL.createObjectURL(new Blob([bytes ?? (await files.readBytes(path))], { type: mimeType }));
  Object.assign(document.createElement("a"), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), KEEP_URL_MS);
  return "downloaded";
}
