// Finds a starting gun in a video's own sound.
import { AdtsOutputFormat, BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, Output } from "mediabunny";
import { runInSlices } from "../../utils/slices.js";
import { within } from "../../utils/within.js";
import { findSounds } from "../start/onsets.js";
import { createPeakMeter } from "../start/peaks.js";
import { withoutEchoes } from "../start/starts.js";

/** Sound is searched this far on either side of a moment. */
export const SHOT_REACH_MS = 15000;
/** A camera lays its sound against its pictures only to about this, as does a file that leaves its encoder's delay in. */
export const SHOT_ERROR_MS = 50;
const PATIENCE_MS = 10000;
const SAMPLES_PER_TURN = 8192;

/** Copies a stretch of the track into a bare AAC stream. Having no index, it decodes from its first packet's time on. */
async function cutSound(track, fromMs, toMs) {
  const sink = new EncodedPacketSink(track);
  const first = (await sink.getPacket(fromMs / 1000)) ?? (await sink.getFirstPacket());
  const output = new Output({ format: new AdtsOutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource("aac");
  const decoderConfig = await track.getDecoderConfig();
  output.addAudioTrack(source);
  await output.start();
  for (let packet = first; packet?.timestamp < toMs / 1000; packet = await sink.getNextPacket(packet)) {
    await source.add(packet.clone({ timestamp: packet.timestamp - first.timestamp }), { decoderConfig });
  }
  await output.finalize();
  return { stream: output.target.buffer, startMs: first.timestamp * 1000, sampleRate: decoderConfig.sampleRate };
}

function* shotsIn(samples, sampleRate, startMs) {
  const meter = createPeakMeter();
  for (let from = 0; from < samples.length; from += SAMPLES_PER_TURN) {
    const part = samples.subarray(from, from + SAMPLES_PER_TURN);
    meter.add(part, sampleRate, startMs + ((from + part.length) * 1000) / sampleRate);
    yield;
  }
  const { shotsMs } = yield* findSounds(meter.finish());
  return withoutEchoes(shotsMs);
}

/**
 * Resolves to the file time of each shot that is heard near `aroundMs`, or rejects with a message for the user.
 * `decodeSound(stream, sampleRate)` resolves to an AudioBuffer.
 */
export async function findShots({ track }, aroundMs, decodeSound) {
  const sound = await track.source.input.getPrimaryAudioTrack();
  if (!sound) throw new Error("This video has no sound.");
  if ((await sound.getCodec()) !== "aac") throw new Error("This video's sound is not AAC, and cannot be read.");
  try {
    const { stream, startMs, sampleRate } = await cutSound(sound, aroundMs - SHOT_REACH_MS, aroundMs + SHOT_REACH_MS);
    const decoded = await within(PATIENCE_MS, decodeSound(stream, sampleRate));
    return await runInSlices(shotsIn(decoded.getChannelData(0), decoded.sampleRate, startMs));
  } catch (cause) {
    throw new Error("This video's sound is damaged, and cannot be read.", { cause });
  }
}
