import * as fc from "fast-check";
import { spanOf } from "../../../src/media/draw/axis.js";
import {
  fitView,
  keepInView,
  panBy,
  pointAt,
  project,
  reveal,
  spotOf,
  stretchAbout,
  zoomAbout,
} from "../../../src/media/viewer/viewport.js";

const FROM_MS = 1.8e12;
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 11, numRuns: 300 });
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const FIXED = { rows: 1280, fromMs: FROM_MS, toMs: FROM_MS + 4000, headroom: 38 };
const stages = fc
  .record({ width: between(160, 1000), height: between(150, 900), direction: fc.constantFrom("ltr", "rtl") })
  .map((stage) => ({ ...FIXED, ...stage }));
const times = between(0, 4000).map((ms) => FROM_MS + ms);
const views = fc.record({
  centreMs: times,
  centreY: between(0, 1),
  zoom: between(1, 8),
  speedPxPerS: between(50, 9000),
});
const points = fc.record({ epochMs: times, y: between(0, 1) });
const isShown = ({ x, y }, stage) => x > -0.1 && x < stage.width + 0.1 && y > -0.1 && y < stage.height + 0.1;

const STAGE = { ...FIXED, width: 400, height: 640, direction: "ltr" };
const MIDDLE = { centreMs: FROM_MS + 2000, centreY: 0.5, zoom: 1, speedPxPerS: 1200 };

test("athletes keep their shape at any zoom", () =>
  holds(views, stages, (view, stage) => {
    const { axis, height } = project(view, stage);
    const imagePxPerMs = view.speedPxPerS / 1000;
    expect(Math.abs(axis.pxPerMs) / imagePxPerMs).toBeCloseTo(height / stage.rows, 6);
  }));

test("no drag scrolls the scan out of sight, or leaves the cursor behind", () =>
  holds(views, stages, points, between(-9000, 9000), between(-9000, 9000), (view, stage, point, x, y) => {
    const next = panBy(view, stage, x, y);
    const placed = project(next, stage);
    expect(placed.top).toBeLessThan(stage.headroom + 0.01);
    expect(placed.top + placed.height).toBeGreaterThan(stage.height - 0.01);
    const cursor = keepInView(point, next, stage);
    expect(isShown(spotOf(placed, cursor), stage)).toBe(true);
    expect(cursor.epochMs >= stage.fromMs && cursor.epochMs <= stage.toMs).toBe(true);
  }));

test("any point can be revealed, the first and last included, and the cursor can stand there", () =>
  holds(views, stages, points, (view, stage, point) => {
    const next = reveal(view, stage, point);
    expect(isShown(spotOf(project(next, stage), point), stage)).toBe(true);
    expect(keepInView(point, next, stage).epochMs).toBeCloseTo(point.epochMs, 1);
  }));

test("a pinch holds the point under the fingers, from 1 to 8 times", () =>
  holds(between(1, 20), between(0, 400), between(0, 640), (factor, x, y) => {
    const zoomed = zoomAbout(MIDDLE, STAGE, factor, { x, y });
    expect(zoomed.zoom).toBe(Math.min(factor, 8));
    const spot = spotOf(project(zoomed, STAGE), pointAt(project(MIDDLE, STAGE), { x, y }));
    expect([spot.x - x, spot.y - y].every((error) => Math.abs(error) < 0.01)).toBe(true);
    expect(zoomAbout(zoomed, STAGE, 0.01, { x, y })).toMatchObject({ zoom: 1, centreY: 0.5 });
  }));

test("stretching time holds the cursor in place and leaves the height alone", () => {
  const cursor = { epochMs: FROM_MS + 1900, y: 0.3 };
  const [before, after] = [MIDDLE, stretchAbout(MIDDLE, STAGE, 4800, cursor)].map((view) => project(view, STAGE));
  expect(spotOf(after, cursor).x).toBeCloseTo(spotOf(before, cursor).x, 2);
  expect([after.axis.pxPerMs / before.axis.pxPerMs, after.height]).toEqual([4, before.height]);
});

test("a scan narrower than the screen is centred", () => {
  const { fromMs, toMs } = spanOf(project(fitView({ ...MIDDLE, centreMs: 0, speedPxPerS: 50 }, STAGE), STAGE).axis);
  expect((fromMs + toMs) / 2).toBe(FROM_MS + 2000);
});
