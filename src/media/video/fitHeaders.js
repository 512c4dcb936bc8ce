// mediabunny's edit list runs to the last stored frame. With B-frames that frame lies past the window.

const HEADER_BYTES = 8;

/** The position of the contents of the box that `names` lead to. */
function findBox(view, names) {
  let at = 0;
  for (const name of names) {
    const nameAt = (start) => String.fromCharCode(...[4, 5, 6, 7].map((offset) => view.getUint8(start + offset)));
    while (nameAt(at) !== name) at += view.getUint32(at);
    at += HEADER_BYTES;
  }
  return at;
}

/** Makes the movie, its track and the track's one edit last `seconds`, in the bytes of a `moov` box. */
export function endEdit(moov, seconds) {
  const view = new DataView(moov.buffer, moov.byteOffset, moov.length);
  const movie = findBox(view, ["moov", "mvhd"]);
  const duration = Math.round(seconds * view.getUint32(movie + 12));
  view.setUint32(movie + 16, duration);
  view.setUint32(findBox(view, ["moov", "trak", "tkhd"]) + 20, duration);
  view.setUint32(findBox(view, ["moov", "trak", "edts", "elst"]) + 8, duration);
}
