// What a fake recorder writes. Footage is `{ format?, packetsFor(count) }`: up to `count` pictures as packets
// `{ shownAs, isKey, data? }` in stored order, where `shownAs` is the picture's place on the screen.
import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from "mediabunny";

const KEY_EVERY = 29;
const AVC_CONFIG = Uint8Array.of(1, 0x42, 0, 0x1f, 0xff, 0xe0, 0);

/** Packets that no decoder could show, in a real encoder's order. Each holds its frame's sensor time. */
export const standInFootage = ({ hasBFrames }) => ({
  packetsFor(count) {
    const packets = [];
    while (packets.length < count) {
      const at = packets.length;
      const isKey = at % KEY_EVERY === 0;
      const order = hasBFrames && !isKey && at + 4 <= count ? [3, 1, 0, 2] : [0];
      packets.push(...order.map((step) => ({ shownAs: at + step, isKey })));
    }
    return packets;
  },
});

const stamp = (timestampMs) => new Uint8Array(Float64Array.of(timestampMs).buffer);

/** The sensor time in a stand-in packet. */
export const readStamp = (data) => new Float64Array(Uint8Array.from(data).buffer)[0];

function standInFormat({ width, height }, rotation) {
  const [codedWidth, codedHeight] = rotation % 180 ? [height, width] : [width, height];
  const decoderConfig = { codec: "avc1.42001f", codedWidth, codedHeight, description: AVC_CONFIG };
  return { codec: "avc", rotation, decoderConfig };
}

/** Resolves to the bytes of an MP4 of `frames`, each `{ fileMs, frame }`. */
export async function muxFrames(frames, footage, rotation) {
  const format = footage.format ?? standInFormat(frames[0].frame, rotation);
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource(format.codec);
  output.addVideoTrack(source, { rotation: format.rotation });
  await output.start();
  for (const { shownAs, isKey, data } of footage.packetsFor(frames.length)) {
    const { fileMs, frame } = frames[shownAs];
    const packet = new EncodedPacket(data ?? stamp(frame.timestampMs), isKey ? "key" : "delta", fileMs / 1000, 0.004);
    await source.add(packet, { decoderConfig: format.decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}
