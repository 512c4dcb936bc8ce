import { CustomSource, EncodedPacketSink, Input, MP4, QTFF } from "mediabunny";
import { createPacer } from "../../utils/slices.js";

const CACHE_BYTES = 2 ** 20;
/** No encoder stores a frame this many places after one that is shown later. */
const DEEPEST_REORDER = 16;
const INDEX_ONLY = { metadataOnly: true };

async function listFrames(sink, fromMs, toMs) {
  const pace = createPacer();
  const frames = [];
  let packet = (await sink.getKeyPacket(fromMs / 1000, INDEX_ONLY)) ?? (await sink.getFirstKeyPacket(INDEX_ONLY));
  for (let beyond = 0; packet && beyond <= DEEPEST_REORDER; packet = await sink.getNextPacket(packet, INDEX_ONLY)) {
    const timeMs = packet.timestamp * 1000;
    frames.push({ timeMs, isKey: packet.type === "key", size: packet.byteLength, seconds: packet.timestamp });
    if (timeMs >= toMs) beyond++;
    await pace();
  }
  return frames;
}

async function findVideoTrack(input, size) {
  if (size === 0) throw new Error("The file is empty.");
  if (!(await input.canRead())) throw new Error("The file is not an MP4 or MOV video.");
  const tracks = await input.getTracks().catch(() => []);
  if (tracks.length === 0) throw new Error("The file is cut short or damaged: its index of frames is missing.");
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error("The file holds sound, but no picture.");
  return track;
}

/**
 * Opens the video track of an MP4 or MOV file, of which only the index and the frames asked for are ever read.
 * `listFrames(fromMs, toMs)` resolves to the `{ timeMs, isKey, size }` of all that it takes to show that stretch of
 * the file, in stored order, and `read(frame)` to the bytes of one. `source` is mediabunny's own track.
 * The caller closes the track. A file that is no such video is refused with a message for the user.
 */
export async function openTrack(files, path) {
  const reader = await files.openReader(path);
  const source = new CustomSource({
    getSize: () => reader.size,
    read: reader.read,
    prefetchProfile: "fileSystem",
    maxCacheSize: CACHE_BYTES,
    // A read ahead that fails, as after closing, matters only if its bytes are then asked for.
    handleUnhandledError() {},
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  function close() {
    input.dispose();
    return reader.close();
  }
  try {
    const track = await findVideoTrack(input, reader.size);
    const decoderConfig = await track.getDecoderConfig();
    if (!decoderConfig) {
      throw new Error(`Its video is of the kind "${await track.getInternalCodecId()}". H.264 and HEVC can be read.`);
    }
    const sink = new EncodedPacketSink(track);
    return {
      source: track,
      format: {
        codec: await track.getCodec(),
        rotation: await track.getRotation(),
        flip: await track.getFlip(),
        decoderConfig,
      },
      uprightSize: { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() },
      listFrames: (fromMs, toMs) => listFrames(sink, fromMs, toMs),
      read: async (frame) => (await sink.getPacket(frame.seconds)).data,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
