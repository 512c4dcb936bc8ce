import { createFramePainter } from "../../../src/media/demo/paintFrame.js";
import { DEMO_FPS, DEMO_RUNNERS } from "../../../src/media/demo/scene.js";
import { FRAME_MS } from "../../../src/media/demo/timeline.js";
import { cutBand } from "../../../src/scan/band.js";
import { buildFineScan } from "../../../src/scan/fine/index.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";

test("the demo's six runners are sure, and in their order", () => {
  const paint = createFramePainter();
  const bands = Array.from({ length: 4 * DEMO_FPS }, (_, frame) => {
    const timestampMs = 3700 + frame * FRAME_MS;
    return cutBand({ ...paint(timestampMs), timestampMs }, 0.5, DEMO_FPS);
  });
  const { suggestions } = runAtOnce(buildFineScan(bands, { direction: "ltr" }));
  const times = DEMO_RUNNERS.map(({ crossingMs }) => crossingMs).sort((a, b) => a - b);
  expect(suggestions).toMatchObject(times.map((ms) => ({ epochMs: expect.closeTo(ms, -1), isSure: true })));
});
