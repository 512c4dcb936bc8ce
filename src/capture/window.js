export const BEFORE_PRESS_MS = 2000;
export const AFTER_PRESS_MS = 2000;

/** A camera that restarts within a window may come back with another frame size, and one image has one height. */
function ofCommonestHeight(bands) {
  const counts = new Map();
  for (const { height } of bands) counts.set(height, (counts.get(height) ?? 0) + 1);
  const most = Math.max(...counts.values());
  const height = [...counts.keys()].find((key) => counts.get(key) === most);
  return bands.filter((band) => band.height === height);
}

/**
 * Collects the bands around a press. `bands` resolves when a frame from past the window's end arrives,
 * or with what there is when `close` is called.
 */
export function openWindow(ring, pressMs) {
  const startMs = pressMs - BEFORE_PRESS_MS;
  const endMs = pressMs + AFTER_PRESS_MS;
  let collected = ring.since(startMs).filter((band) => band.timestampMs < endMs);
  let close;
  const bands = new Promise((resolve) => {
    const unsubscribe = ring.subscribe((band) => {
      if (band.timestampMs >= endMs) close();
      else if (band.timestampMs >= startMs) collected.push(band);
    });
    close = () => {
      unsubscribe();
      resolve(ofCommonestHeight(collected));
      collected = [];
    };
  });
  return { pressMs, startMs, endMs, bands, close };
}
