import fc from "fast-check";
import { buildSlit } from "../../../src/scan/slit.js";
import { runAtOnce } from "../../../src/utils/runAtOnce.js";
import { greyBand } from "../../support/plainBands";

const topRow = ({ pixels, width }) => Array.from({ length: width }, (_, x) => pixels[x * 4]);
const slitOf = (bands, slitWidthPx, direction) => runAtOnce(buildSlit(bands, { slitWidthPx, direction }));

test("steps join on the side that the direction decides, each as it stands on the screen", () => {
  const bands = [0, 1, 2].map((n) => greyBand({ timestampMs: n * 33, lumaAt: (x) => n * 10 + x - 350 }));
  expect(topRow(slitOf(bands, 2, "rtl").raster)).toEqual([9, 10, 19, 20, 29, 30]);
  expect(topRow(slitOf(bands, 2, "ltr").raster)).toEqual([29, 30, 19, 20, 9, 10]);
  expect([...slitOf(bands, 2, "ltr").times]).toEqual([0, 33, 66]);
});

test("a step is centred on the guide, as far as the frame's edge allows", () => {
  const cases = [fc.integer({ min: 0, max: 719 }), fc.integer({ min: 1, max: 16 }), fc.constantFrom(30, 60, 240)];
  fc.assert(
    fc.property(...cases, (column, slitWidthPx, fps) => {
      const band = greyBand({ timestampMs: 0, guideX: column / 720, fps, lumaAt: (x) => x % 251 });
      const first = Math.min(Math.max(column - Math.floor(slitWidthPx / 2), 0), 720 - slitWidthPx);
      expect(topRow(slitOf([band], slitWidthPx, "ltr").raster)).toEqual(
        Array.from({ length: slitWidthPx }, (_, n) => (first + n) % 251),
      );
    }),
    { seed: 6 },
  );
});

test("the 8,000 px cap trims the pre-roll", () => {
  const band = greyBand({ fps: 240 });
  const { raster, times } = slitOf(
    Array.from({ length: 960 }, (_, n) => ({ ...band, timestampMs: n })),
    15,
    "ltr",
  );
  expect([raster.width, times.length, times.at(-1)]).toEqual([533 * 15, 533, 959]);
});
