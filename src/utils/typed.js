// Reading what people type.

/** The zeros of the Arabic, Persian, Devanagari and Bengali digits, which are all that some phones' number pads have. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function toAsciiDigit(character) {
  const digit = ZEROS.map((zero) => character.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9);
  return digit ?? character;
}

/** A text with ASCII digits and points, and without the unseen marks that come with a paste. */
export const plainDigits = (text) =>
  text
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u066b\u3002]/g, ".")
    .replace(/[\u0660-\u09ef]/g, toAsciiDigit);

/** A decimal number with a point or a comma, and any spaces around it. NaN for anything else. */
export function parseDecimal(text) {
  const clean = plainDigits(text).trim().replace(",", ".");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(clean) ? Number(clean) : NaN;
}

/** One line of text, without stray spaces, control characters, or the controls that would reverse what follows it. */
export const tidyText = (text) =>
  text
    .replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .normalize("NFC")
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, " ")
    .trim();

/** Tidies a text and checks its length in characters. Returns `{ value }` or `{ error }`. */
export function readText(text, { name, max, required = false }) {
  const value = tidyText(text);
  const { length } = [...value];
  if (required && length === 0) return { error: `Type a ${name}.` };
  if (length > max) return { error: `The ${name} can have ${max} characters, and this has ${length}.` };
  return { value };
}

export const RACE_NAME = { name: "race name", max: 60, required: true };
export const EVENT_LABEL = { name: "event", max: 60 };
export const MARK_LABEL = { name: "bib or name", max: 30 };
