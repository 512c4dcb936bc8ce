// Files that a user might pick, of stand-in packets that each hold their frame's real time.
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import { SCENE } from "./crossingScene";
import { muxFrames, standInFootage } from "./fakeEncoder";
import { readWhole } from "./recordedVideos";

export const SAMPLE_RATE = 8000;
const AAC = {
  codec: "mp4a.40.2",
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  description: Uint8Array.of(0x15, 0x88),
};
/** The top of the scene is enough, and quicker. */
const FIRST_LANE = { ...SCENE, height: 64 };
const PACKET_SAMPLES = 1024;

/** A video on its side, filmed at `fps` for `ms`, that plays `slowdown` times slower. `lateMs(n)` delays frame n. */
export function filmed({ fps = 30, ms = 3000, slowdown = 1, lateMs = () => 0, size = FIRST_LANE } = {}) {
  const frames = Array.from({ length: Math.round((fps * ms) / 1000) }, (_, n) => {
    const timestampMs = (n * 1000) / fps + lateMs(n);
    return { fileMs: timestampMs * slowdown, frame: { ...size, timestampMs } };
  });
  return muxFrames(frames, standInFootage({ hasBFrames: true }), 90);
}

/** Adds `tags`, and `soundMs` of sound in packets that each hold their own number. Without `bytes` it has no picture. */
export async function remuxed(bytes, { tags = {}, soundMs = 0 }) {
  const video = bytes && (await readWhole(bytes));
  const output = new Output({
    format: new Mp4OutputFormat({ metadataFormat: "mdta", fastStart: "in-memory" }),
    target: new BufferTarget(),
  });
  const [pictures, sound] = [new EncodedVideoPacketSource("avc"), new EncodedAudioPacketSource("aac")];
  if (video) output.addVideoTrack(pictures, { rotation: video.format.rotation });
  if (soundMs) output.addAudioTrack(sound);
  output.setMetadataTags({ raw: tags });
  await output.start();
  for (const { data, isKey, seconds } of video?.frames ?? []) {
    await pictures.add(new EncodedPacket(data, isKey ? "key" : "delta", seconds, 0.03), video.format);
  }
  const packetS = PACKET_SAMPLES / SAMPLE_RATE;
  for (let n = 0; n * packetS * 1000 < soundMs; n++) {
    await sound.add(new EncodedPacket(Uint8Array.of(n >> 8, n), "key", n * packetS, packetS), { decoderConfig: AAC });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}

/** Decodes an AAC stream of those packets: a hiss, with a bang at each of `shotsMs` in the file. */
export const soundWith = (shotsMs) => (stream) => {
  const [HEAD_BYTES, PACKET_BYTES] = [7, 9];
  const first = (stream[HEAD_BYTES] * 256 + stream[HEAD_BYTES + 1]) * PACKET_SAMPLES;
  return Float32Array.from({ length: (stream.length / PACKET_BYTES) * PACKET_SAMPLES }, (_, n) => {
    const ms = ((first + n) * 1000) / SAMPLE_RATE;
    const level = shotsMs.reduce((sum, shotMs) => sum + (ms < shotMs ? 0 : 0.7 * Math.exp((shotMs - ms) / 15)), 0.004);
    return n % 2 ? level : -level;
  });
};
