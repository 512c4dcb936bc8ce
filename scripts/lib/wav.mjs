// Mono 16-bit WAV files with the plain 44-byte header, as `{ samples, rate }` with samples from -1 to 1.

const HEADER_BYTES = 44;
const FULL_SCALE = 32767;

export function decodeWav(bytes) {
  const length = (bytes.length - HEADER_BYTES) >> 1;
  const samples = Float64Array.from({ length }, (_, n) => bytes.readInt16LE(HEADER_BYTES + 2 * n) / FULL_SCALE);
  return { samples, rate: bytes.readUInt32LE(24) };
}

export function encodeWav({ samples, rate }) {
  const bytes = Buffer.alloc(HEADER_BYTES + 2 * samples.length);
  bytes.write("RIFF", 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write("WAVEfmt ", 8);
  bytes.writeUInt32LE(16, 16); // The size of the format block
  bytes.writeUInt16LE(1, 20); // Uncompressed
  bytes.writeUInt16LE(1, 22); // Channels
  bytes.writeUInt32LE(rate, 24);
  bytes.writeUInt32LE(2 * rate, 28); // Bytes a second
  bytes.writeUInt16LE(2, 32); // Bytes a sample
  bytes.writeUInt16LE(16, 34); // Bits a sample
  bytes.write("data", 36);
  bytes.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, n) => bytes.writeInt16LE(Math.round(sample * FULL_SCALE), HEADER_BYTES + 2 * n));
  return bytes;
}
