// A stretch's bands on disk, from which its fine scan can be made later, or after a restart.
// The file is each band's bytes in turn, then JSON that describes them, then that JSON's length as a uint32.
import { createPacer } from "../utils/slices.js";
import { damaged } from "./fileChecks.js";

export const FRAMES_FILE = "frames.bin";

const PARTS = ["before", "bands", "after"];
const LENGTH_BYTES = 4;
/** In a browser each write waits out a slice of the running scan, so a write for each band would fall behind the camera. */
const BATCH_BYTES = 2e6;
/** Less than a disk's block, so a lost block is noticed, at a thousandth of the cost of a full checksum. */
const SAMPLE_EVERY_BYTES = 1021;

function sampleSum(data) {
  let sum = 0;
  for (let at = 0; at < data.length; at += SAMPLE_EVERY_BYTES) sum = ((sum << 5) - sum + data[at]) | 0;
  return sum;
}

/** With those across its seams. */
export const bandsOf = (stretch) => PARTS.flatMap((part) => stretch[part] ?? []);

/** Empties a stretch, so that whoever still holds it does not hold its frames. */
export const letGo = (stretch) => PARTS.forEach((part) => stretch[part]?.splice(0));

export const bytesOf = (bands) => bands.reduce((sum, band) => sum + band.data.length, 0);

/** Yields the bytes of `bands`, packed into a buffer that is used again for the next batch. */
function* batchesOf(bands) {
  const buffer = new Uint8Array(
    Math.min(bytesOf(bands), BATCH_BYTES + Math.max(...bands.map(({ data }) => data.length))),
  );
  let filled = 0;
  for (const { data } of bands) {
    buffer.set(data, filled);
    filled += data.length;
    if (filled < BATCH_BYTES) continue;
    yield buffer.subarray(0, filled);
    filled = 0;
  }
  if (filled > 0) yield buffer.subarray(0, filled);
}

/** `notes` are stored with the bands. A file that could not be finished is removed. */
export async function writeFrames(files, path, stretch, notes) {
  const pace = createPacer();
  const describe = ({ data, ...band }) => ({ ...band, length: data.length, sum: sampleSum(data) });
  const index = { notes, ...Object.fromEntries(PARTS.map((part) => [part, (stretch[part] ?? []).map(describe)])) };
  const batches = batchesOf(bandsOf(stretch));
  const writer = await files.openWriter(path);
  try {
    let position = 0;
    for (const batch of batches) {
      await writer.write(position, batch);
      position += batch.length;
      await pace();
    }
    const json = new TextEncoder().encode(JSON.stringify(index));
    await writer.write(position, json);
    await writer.write(position + json.length, new Uint8Array(Uint32Array.of(json.length).buffer));
    await writer.close();
  } catch (error) {
    await Promise.allSettled([writer.close()]);
    await files.remove(path);
    throw error;
  }
}

/** Resolves to `{ stretch: { before, bands, after }, notes }`, and rejects where the file is not whole. */
export async function readFrames(files, path) {
  const pace = createPacer();
  const reader = await files.openReader(path);
  try {
    const end = reader.size - LENGTH_BYTES;
    const [length] = new Uint32Array(Uint8Array.from(await reader.read(Math.max(end, 0), reader.size)).buffer);
    if (!(length > 0 && length <= end)) throw damaged("file of frames", "cut");
    const index = JSON.parse(new TextDecoder().decode(await reader.read(end - length, end)));
    const stretch = {};
    let position = 0;
    for (const part of PARTS) {
      stretch[part] = [];
      for (const { length, sum, ...band } of index[part]) {
        const data = await reader.read(position, (position += length));
        if (sampleSum(data) !== sum) throw damaged("file of frames", "changed");
        stretch[part].push({ ...band, data });
        await pace();
      }
    }
    return { stretch, notes: index.notes };
  } finally {
    await reader.close();
  }
}
