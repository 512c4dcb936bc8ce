import * as fc from "fast-check";
import { axisOver, extentOf, spanOf, timeAtX, xOfTime } from "../../../src/media/draw/axis.js";
import { layOutLabels } from "../../../src/media/picture/labels.js";
import { rulerTicks } from "../../../src/media/draw/ticks.js";
import { formatInstant } from "../../../src/timing/format.js";

const EPOCH_MS = 1.8e12;
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 300 });
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const directions = fc.constantFrom("ltr", "rtl");
const axes = fc
  .tuple(between(-5000, 700000), between(20, 9000), between(280, 4000), directions)
  .map(([fromMs, ms, width, way]) => axisOver({ fromMs: EPOCH_MS + fromMs, toMs: EPOCH_MS + fromMs + ms }, width, way));

describe("the axis", () => {
  test("puts the winner ahead, whichever way the athletes run", () => {
    const span = { fromMs: 1000, toMs: 5000 };
    expect(xOfTime(axisOver(span, 400, "ltr"), 2000)).toBe(300);
    expect(xOfTime(axisOver(span, 400, "rtl"), 2000)).toBe(100);
  });

  test("maps a point to a time and back, and its own span to its whole width", () =>
    holds(axes, between(0, 280), (axis, x) => {
      expect(xOfTime(axis, timeAtX(axis, x))).toBeCloseTo(x, 1);
      const { fromMs, toMs } = spanOf(axis);
      expect(extentOf(axis, { fromMs, toMs }).width).toBeCloseTo(axis.width, 1);
      expect(extentOf(axis, { fromMs: toMs + 1, toMs: toMs + 2 })).toBeNull();
    }));
});

describe("the ruler", () => {
  const options = (startEpochMs, glyphPx = 7) => ({
    startEpochMs,
    measure: (text) => text.length * glyphPx,
    labelGap: 8,
  });
  const starts = fc.option(between(0, 3000).map((ms) => EPOCH_MS + ms));

  test("has labels that never overlap or leave the axis, and that name the time at their centre", () =>
    holds(axes, starts, between(5, 12), (axis, startEpochMs, glyphPx) => {
      const labels = rulerTicks(axis, options(startEpochMs, glyphPx)).labels.sort((a, b) => a.x - b.x);
      labels.forEach(({ text, x, width }, n) => {
        expect(x).toBeGreaterThanOrEqual(n === 0 ? 0 : labels[n - 1].x + labels[n - 1].width + 7.9);
        expect(x + width).toBeLessThanOrEqual(axis.width + 1e-6);
        expect(text).toBe(formatInstant(timeAtX(axis, x + width / 2), startEpochMs));
      });
    }));

  test("has ticks at round times, far enough apart to be seen", () =>
    holds(axes, starts, (axis, startEpochMs) => {
      const { stepMs, ticks } = rulerTicks(axis, options(startEpochMs));
      expect(ticks.length).toBeGreaterThan(1);
      expect(Math.abs(ticks[1].x - ticks[0].x)).toBeGreaterThan(3.99);
      const steps = (timeAtX(axis, ticks[0].x) - (startEpochMs ?? 0)) / stepMs;
      expect(steps).toBeCloseTo(Math.round(steps), 3);
    }));

  test("goes from seconds down to hundredths with the zoom", () => {
    const texts = (ms) =>
      rulerTicks(axisOver({ fromMs: 9995, toMs: 9995 + ms }, 320, "rtl"), options(0)).labels.map(({ text }) => text);
    expect(texts(4000)).toEqual(["0:11.00", "0:12.00", "0:13.00"]);
    expect(texts(40)).toEqual(["0:10.00", "0:10.01", "0:10.02", "0:10.03"]);
  });
});

describe("mark labels", () => {
  const areaFor = (way) => ({ axis: axisOver({ fromMs: 0, toMs: 1 }, 320, way), top: 40, height: 400, pillHeight: 22 });
  const label = fc.record({ x: between(0, 320), y: between(-100, 600), width: between(20, 260) });

  test("stay in the picture, touch their hairlines and never overlap", () =>
    holds(fc.array(label, { maxLength: 30, size: "max" }), directions, (labels, way) => {
      const boxes = layOutLabels(labels, areaFor(way));
      boxes.forEach((box, n) => {
        if (!box) return;
        expect(box.x >= 0 && box.x + box.width <= 320.001 && box.y >= 40 && box.y <= 418).toBe(true);
        expect(box.x - 0.001 <= labels[n].x && labels[n].x <= box.x + box.width + 0.001).toBe(true);
        const meets = (other) =>
          other && Math.abs(other.y - box.y) < 22 && other.x < box.x + box.width && box.x < other.x + other.width;
        expect(boxes.slice(0, n).some(meets)).toBe(false);
      });
    }));

  test("all show for eight athletes, wherever they are", () =>
    holds(fc.array(label, { maxLength: 8 }), directions, (labels, way) => {
      expect(layOutLabels(labels, areaFor(way))).not.toContain(null);
    }));

  test("stand ahead of the athlete, and are left out for a mark that is out of view", () => {
    const labels = [160, -1].map((x) => ({ x, y: 200, width: 50 }));
    expect(layOutLabels(labels, areaFor("ltr"))).toEqual([expect.objectContaining({ x: 160 }), null]);
    expect(layOutLabels(labels, areaFor("rtl"))[0].x).toBe(110);
  });
});
