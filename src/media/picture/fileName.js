import { format } from "date-fns/format";

/** File systems allow 255 bytes, and a letter may take four. */
const MAX_LETTERS = 48;

/**
 * `Heat-1_2026-05-09_14-03-27`. Only letters and digits of the race's name are kept, in any script: Android finds no
 * extension in a name with other signs.
 */
export function fileStem(raceName, date) {
  const words = raceName.normalize("NFC").match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ["Race"];
  const name = [...words.join("-")].slice(0, MAX_LETTERS).join("").replace(/-$/, "");
  return `${name}_${format(date, "yyyy-MM-dd_HH-mm-ss")}`;
}
