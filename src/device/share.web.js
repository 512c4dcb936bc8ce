import { download } from "./download";

export const shareFile = download;

export const shareText = (text, title = "photo-finish") =>
  download({ name: `${title}.txt`, mimeType: "text/plain;charset=utf-8", bytes: text });
