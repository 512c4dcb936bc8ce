// A times file is one little-endian float64 per entry, in epoch ms, earliest first.

export const encodeTimes = (times, shiftMs) => new Uint8Array(Float64Array.from(times, (ms) => ms + shiftMs).buffer);

export function decodeTimes(bytes, shiftMs) {
  if (bytes.length === 0 || bytes.length % 8 !== 0) throw new Error("The timestamp file is damaged.");
  return new Float64Array(Uint8Array.from(bytes).buffer).map((ms) => ms + shiftMs);
}
