import { EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output, StreamTarget } from "mediabunny";
import { createPacer } from "../../utils/slices.js";
import { fitHeaders } from "./fitHeaders.js";

const CHUNK_BYTES = 2 ** 20;
/** The unit of time in the files that mediabunny writes. */
const TICKS_PER_S = 57600;
/** mediabunny writes an edit list only for a track that starts off zero. This is far less than a tick. */
const OFF_ZERO_S = 1e-9;
/** iOS gives up exact frames for all times asked if one lies at the end of the file. */
const LAST_FRAME_S = 0.05;

const secondsBetween = (fromMs, toMs) => Math.round(((toMs - fromMs) / 1000) * TICKS_PER_S) / TICKS_PER_S;

/** `secondsOf(frame)` is a frame's time in the new file, and the last lasts `lastS`. Resolves to the file's `moov` box. */
async function mux(writer, { format, stored }, secondsOf, lastS) {
  const pace = createPacer();
  let moov;
  let failure;
  const stream = new WritableStream({
    write: ({ position, data }) => writer.write(position, data).catch((error) => (failure = error)),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false, onMoov: (data, position) => (moov = { data, position }) }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTES }),
  });
  const source = new EncodedVideoPacketSource(format.codec);
  output.addVideoTrack(source, { rotation: format.rotation, flip: format.flip });
  // Without a date the headers keep the 32-bit form that `fitHeaders` changes, also after 2040.
  output.setMetadataTags({ creationTime: null });
  await output.start();
  for (const [index, { part, frame }] of stored.entries()) {
    const type = frame.isKey ? "key" : "delta";
    const packet = new EncodedPacket(await part.read(frame), type, secondsOf(frame), lastS);
    await source.add(packet, index === 0 ? { decoderConfig: format.decoderConfig } : undefined);
    if (failure) throw failure;
    await pace();
  }
  await output.finalize();
  if (failure) throw failure;
  return moov;
}

/** A write that fails leaves no file. */
async function writeWhole(files, path, write) {
  try {
    const writer = await files.openWriter(path);
    await write(writer).finally(writer.close);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/**
 * Copies the frames of a plan from `planCut` into an MP4 that shows `plan.times`, the last of them until `untilMs`.
 * A frame's place in the file is its time less the first one's.
 */
export function writeMp4(files, path, plan, untilMs) {
  const secondsAt = (ms) => secondsBetween(plan.times[0], ms);
  const lastS = secondsAt(untilMs) - secondsAt(plan.times[plan.times.length - 1]);
  return writeWhole(files, path, async (writer) => {
    const moov = await mux(writer, plan, (frame) => secondsAt(frame.timeMs) - OFF_ZERO_S, lastS);
    fitHeaders(moov.data, secondsAt(untilMs));
    await writer.write(moov.position, moov.data);
  });
}

/**
 * Copies every stored frame of a plan into an MP4 that counts from the first of them and has no edit list, so that
 * decoders which differ over edit lists agree on it. Resolves to a function from a frame's time to its place there.
 */
export async function writeUneditedMp4(files, path, plan) {
  const secondsAt = (ms) => secondsBetween(plan.stored[0].frame.timeMs, ms);
  await writeWhole(files, path, (writer) => mux(writer, plan, (frame) => secondsAt(frame.timeMs), LAST_FRAME_S));
  return (ms) => secondsAt(ms) * 1000;
}
