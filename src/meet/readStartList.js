import { textDecode } from "@borewit/text-codec";
import { findColumns } from "./startList/columns.js";
import { isEvt, readEvt } from "./startList/evt.js";
import { ListError } from "./startList/fields.js";
import { readTable } from "./startList/table.js";

export const MAX_LIST_BYTES = 5e6;
export const TOO_LARGE = `A start list can have ${MAX_LIST_BYTES / 1e6} MB, and this has more.`;

/** Excel and FinishLynx save UTF-8, UTF-16 with a byte order mark, or Windows-1252, which is not valid UTF-8. */
function encodingOf(bytes) {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return "utf-16le";
  return textDecode(bytes).includes("\ufffd") ? "windows-1252" : "utf-8";
}

export function textOfFile(bytes) {
  if (bytes.length > MAX_LIST_BYTES) throw new ListError(TOO_LARGE);
  const text = textDecode(bytes, encodingOf(bytes));
  if (/\0|^(%PDF|\{\\rtf|\s*<)/.test(text)) {
    throw new ListError("This is not a CSV or EVT file. Save it as CSV UTF-8, or copy its cells and paste them.");
  }
  return text;
}

/**
 * Reads a list for its preview: `{ heats }` or `{ error }`. A table also gives its `columns`, as `findColumns` does,
 * and the user's `choice` of `{ roles, hasTitles }` replaces what was recognised.
 */
export function previewStartList(typed, choice) {
  let columns = null;
  try {
    if (typed.length > MAX_LIST_BYTES) throw new ListError(TOO_LARGE);
    const text = typed.replace(/^\ufeff/, "").replace(/\r+\n|\r/g, "\n");
    if (text.trim() === "") throw new ListError("The list is empty.");
    if (isEvt(text)) return { heats: readEvt(text), columns };
    columns = findColumns(text, choice);
    return { heats: readTable(text, columns), columns };
  } catch (error) {
    if (!(error instanceof ListError)) throw error;
    return { error: error.message, columns };
  }
}

/**
 * The heats of a CSV, copied cells or an EVT, in the file's order, or an error that names the line and the cause:
 * `[{ event, eventNumber, round, heat, distance, entries: [{ lane, bib, name, lastName, club }] }]`.
 */
export function readStartList(bytes) {
  const { heats, error } = previewStartList(textOfFile(bytes));
  if (error) throw new ListError(error);
  return heats;
}
