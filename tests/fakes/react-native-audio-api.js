export const AudioManager = { disableSessionManagement: jest.fn() };

/** `samplesOf(stream)` gives what a stream of stand-in packets sounds like. */
export const soundDecoder = { samplesOf: () => new Float32Array(0) };

export async function decodeAudioData(input, sampleRate) {
  const bytes = input instanceof ArrayBuffer ? new Uint8Array(input) : [];
  // The library tells AAC in memory by these bits, and hands anything that it does not know to another decoder.
  if (bytes[0] !== 0xff || (bytes[1] & 0xf6) !== 0xf0) throw new Error("Failed to open memory block");
  return { sampleRate, getChannelData: () => soundDecoder.samplesOf(bytes) };
}
