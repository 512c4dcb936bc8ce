import { EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output, StreamTarget } from "mediabunny";
import { createPacer } from "../../utils/slices.js";
import { fitHeaders } from "./fitHeaders.js";

const CHUNK_BYTES = 2 ** 20;
/** The unit of time in the files that mediabunny writes. */
const TICKS_PER_S = 57600;
/** mediabunny writes an edit list only for a track that starts off zero. This is far less than a tick. */
const OFF_ZERO_S = 1e-9;

async function mux(writer, { format, stored, times }, untilMs) {
  const secondsAt = (ms) => Math.round(((ms - times[0]) / 1000) * TICKS_PER_S) / TICKS_PER_S;
  const lastS = secondsAt(untilMs) - secondsAt(times[times.length - 1]);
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
  output.addVideoTrack(source, { rotation: format.rotation });
  // Without a date the headers keep the 32-bit form that `fitHeaders` changes, also after 2040.
  output.setMetadataTags({ creationTime: null });
  await output.start();
  for (const [index, { part, frame }] of stored.entries()) {
    const type = frame.isKey ? "key" : "delta";
    const packet = new EncodedPacket(await part.read(frame), type, secondsAt(frame.timeMs) - OFF_ZERO_S, lastS);
    await source.add(packet, index === 0 ? { decoderConfig: format.decoderConfig } : undefined);
    if (failure) throw failure;
    await pace();
  }
  await output.finalize();
  if (failure) throw failure;
  fitHeaders(moov.data, secondsAt(untilMs));
  await writer.write(moov.position, moov.data);
}

/**
 * Copies the frames of a plan from `planCut` into an MP4 that shows `plan.times`, the last of them until `untilMs`.
 * A frame's place in the file is its time less the first one's. A write that fails leaves no file.
 */
export async function writeClip(files, path, plan, untilMs) {
  try {
    const writer = await files.openWriter(path);
    await mux(writer, plan, untilMs).finally(writer.close);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}
