// Two changes to the `moov` box that mediabunny writes, both for recordings with B-frames. Neither changes its size.

const HEADER_BYTES = 8;
const TRACK = ["moov", "trak"];
const TABLES = [...TRACK, "mdia", "minf", "stbl"];
const EDITS = [...TRACK, "edts", "elst"];

const codeOf = (name) => [...name].reduce((code, letter) => code * 256 + letter.charCodeAt(0), 0);

/** The position of the contents of the box that `names` lead to, or null where there is none. */
function findBox(view, names) {
  let at = 0;
  let end = view.byteLength;
  for (const name of names) {
    while (at < end && view.getUint32(at + 4) !== codeOf(name)) at += view.getUint32(at);
    if (at >= end) return null;
    end = at + view.getUint32(at);
    at += HEADER_BYTES;
  }
  return at;
}

/** The edit list would run to the last stored frame, which can lie past the window. */
function endAfter(view, seconds) {
  const movie = findBox(view, ["moov", "mvhd"]);
  const duration = Math.round(seconds * view.getUint32(movie + 12));
  view.setUint32(movie + 16, duration);
  view.setUint32(findBox(view, [...TRACK, "tkhd"]) + 20, duration);
  view.setUint32(findBox(view, EDITS) + 8, duration);
}

/** Frames would be timed before they are decoded, which with an edit list puts ffmpeg's clock a few frames off. */
function showAfterDecoding(view) {
  const table = findBox(view, [...TABLES, "ctts"]);
  if (table === null) return;
  const offsets = Array.from({ length: view.getUint32(table + 4) }, (_, entry) => table + 12 + entry * 8);
  const delay = offsets.reduce((most, at) => Math.max(most, -view.getInt32(at)), 0);
  const editStart = findBox(view, EDITS) + 12;
  for (const at of [...offsets, editStart]) view.setInt32(at, view.getInt32(at) + delay);
  // This box only describes the offsets as they were.
  view.setUint32(findBox(view, [...TABLES, "cslg"]) - 4, codeOf("free"));
}

/** Makes the video last `seconds`, and gives its times the form that every player reads alike. */
export function fitHeaders(moov, seconds) {
  const view = new DataView(moov.buffer, moov.byteOffset, moov.length);
  endAfter(view, seconds);
  showAfterDecoding(view);
}
