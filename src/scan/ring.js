/** The four seconds of the live strip, and the time from its last drawing to a press. */
export const RING_MS = 4500;
export const RING_LIMIT_BYTES = 128e6;

/** The last seconds of bands, earliest first. Readers share the bands themselves, which never change. */
export function createRing() {
  const bands = [];
  const listeners = new Set();
  let bytes = 0;

  return {
    push(band) {
      if (bands.length && band.timestampMs <= bands[bands.length - 1].timestampMs) return;
      bands.push(band);
      bytes += band.data.length;
      while (bands[0].timestampMs < band.timestampMs - RING_MS || bytes > RING_LIMIT_BYTES) {
        bytes -= bands.shift().data.length;
      }
      listeners.forEach((listener) => listener(band));
    },
    since: (startMs) => bands.filter((band) => band.timestampMs >= startMs),
    /** Calls `listener` with each new band, until the returned function is called. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    clear() {
      bands.length = 0;
      bytes = 0;
    },
    byteSize: () => bytes,
  };
}
