import { openWindow } from "../../../src/capture/window.js";
import { createRing, RING_LIMIT_BYTES } from "../../../src/scan/ring.js";

function feed(ring, fromMs, toMs, fields) {
  for (let ms = fromMs; ms < toMs; ms += 100)
    ring.push({ timestampMs: ms, height: 8, data: { length: 10 }, ...fields });
}
const span = (bands) => [bands[0].timestampMs, bands.at(-1).timestampMs, bands.length];

test("a window runs from 2 s before the press to 2 s after, and closes on the first frame past it", async () => {
  const ring = createRing();
  feed(ring, 0, 9900);
  const window = openWindow(ring, 10000);
  feed(ring, 9900, 15000);
  expect(span(await window.bands)).toEqual([8000, 11900, 40]);
});

test("a window that opens just after the camera, or is closed early, keeps what there is", async () => {
  const ring = createRing();
  feed(ring, 0, 300);
  const window = openWindow(ring, 300);
  feed(ring, 300, 800);
  window.close();
  feed(ring, 800, 3000);
  expect(span(await window.bands)).toEqual([0, 700, 8]);
});

test("a window outlives a camera restart, and keeps one frame size", async () => {
  const ring = createRing();
  feed(ring, 0, 3000);
  const window = openWindow(ring, 3000);
  ring.clear();
  feed(ring, 4500, 6000, { height: 16 });
  expect(span(await window.bands)).toEqual([1000, 2900, 20]);
});

test("the ring keeps a little more than the strip's four seconds in order, within its limit of bytes", () => {
  const ring = createRing();
  feed(ring, 0, 10000);
  feed(ring, 500, 600);
  expect(span(ring.since(0))).toEqual([5400, 9900, 46]);
  feed(ring, 10000, 20000, { data: { length: 5e6 } });
  expect(ring.byteSize()).toBeLessThanOrEqual(RING_LIMIT_BYTES);
  expect(ring.since(0)).toHaveLength(25);
});
