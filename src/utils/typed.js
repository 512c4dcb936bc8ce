// Reading what people type.

/** A decimal number with a point or a comma, and any spaces around it. NaN for anything else. */
export function parseDecimal(text) {
  const clean = text.normalize("NFKC").trim().replace(",", ".");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(clean) ? Number(clean) : NaN;
}

/** One line of text, without stray spaces or control characters. */
export const tidyText = (text) =>
  text
    .normalize("NFC")
    .replace(/[\s\u0000-\u001f\u007f]+/g, " ")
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
