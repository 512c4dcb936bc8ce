import * as fc from "fast-check";
import { spanOf } from "../../../src/media/draw/axis.js";
import { buildTimeline } from "../../../src/media/timeline/buildTimeline.js";
import { partsOn } from "../../../src/media/timeline/folding.js";
import {
  fitView,
  frameField,
  keepInView,
  panBy,
  pointAt,
  project,
  reveal,
  spotOf,
  stretchAbout,
  zoomAbout,
} from "../../../src/media/viewer/viewport.js";
import { filmed, raceOf } from "../../support/timelineCaptures.js";

const FROM_MS = 1.8e12;
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 11, numRuns: 300 });
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const shifted = (seconds) => FROM_MS / 1000 + seconds;
const capture = (id, from, fields) =>
  filmed(id, shifted(from), shifted(from + 4), null, { imageHeightPx: 1280, ...fields });
const timelineOf = (direction, ...starts) =>
  buildTimeline(raceOf(...starts.map((from) => capture(`c${from}`, from, { direction }))));
const stages = fc
  .record({ width: between(160, 1000), height: between(150, 900), direction: fc.constantFrom("ltr", "rtl") })
  .map(({ direction, ...size }) => ({ ...size, top: 29, timeline: timelineOf(direction, 0, 60) }));
const views = fc.record({
  centreMs: between(0, 8300).map((ms) => FROM_MS + ms),
  centreY: between(0, 1),
  zoom: between(0.25, 8),
  speedPxPerS: between(50, 9000),
});
const points = fc
  .tuple(fc.constantFrom(0, 60000), between(0, 4000), between(0, 1))
  .map(([fromMs, ms, y]) => ({ epochMs: FROM_MS + fromMs + ms, y }));
const isShown = ({ x, y }, stage) =>
  x > -0.1 && x < stage.width + 0.1 && y > stage.top - 0.1 && y < stage.top + stage.height + 0.1;

const STAGE = { top: 0, width: 400, height: 640, timeline: timelineOf("ltr", 0) };
const MIDDLE = { centreMs: FROM_MS + 2000, centreY: 0.5, zoom: 1, speedPxPerS: 1200 };

test("athletes keep their shape from a zoom of 1 up", () =>
  holds(between(1, 8), between(200, 9000), (zoom, speedPxPerS) => {
    const { axis, height } = project({ ...MIDDLE, zoom, speedPxPerS }, STAGE);
    expect(Math.abs(axis.pxPerMs) / (speedPxPerS / 1000)).toBeCloseTo(height / 1280, 6);
  }));

test("a field opens whole, however small the stage, and a long one opens on its leaders", () => {
  const field = [600, 830, 840, 1200, 1570, 2030].map((ms, n) => ({ epochMs: FROM_MS + ms, y: 0.38 + n * 0.03 }));
  const shownOf = (all, stage) =>
    all.filter((point) => isShown(spotOf(project(frameField(1200, stage, all, all[0]), stage), point), stage));
  holds(between(340, 1000), between(150, 600), (width, height) => {
    expect(shownOf(field, { ...STAGE, width, height })).toEqual(field);
  });
  const late = { epochMs: FROM_MS + 63000, y: 0.5 };
  const long = { ...STAGE, height: 300, timeline: timelineOf("ltr", 0, 60) };
  expect(shownOf([...field, late], long)).toEqual(field);
});

test("no drag scrolls the scan out of sight, or leaves the cursor behind", () =>
  holds(views, stages, points, between(-9000, 9000), between(-9000, 9000), (view, stage, point, x, y) => {
    const next = panBy(view, stage, x, y);
    const placed = project(next, stage);
    expect(placed.top).toBeLessThan(stage.top + 0.01);
    expect(placed.top + placed.height).toBeGreaterThan(stage.top + stage.height - 0.01);
    const cursor = keepInView(point, next, stage);
    const isFilmed = ({ fromMs, toMs }) => fromMs <= cursor.epochMs && cursor.epochMs <= toMs;
    const onFold = partsOn(placed.parts, placed.axis).some(({ part }) => part.fold);
    expect([isShown(spotOf(placed, cursor), stage) || onFold, stage.timeline.pieces.some(isFilmed)]).toEqual([
      true,
      true,
    ]);
  }));

test("any point can be revealed, the first and last included, and the cursor can stand there", () =>
  holds(views, stages, points, (view, stage, point) => {
    const next = reveal(view, stage, point);
    expect(isShown(spotOf(project(next, stage), point), stage)).toBe(true);
    expect(keepInView(point, next, stage).epochMs).toBeCloseTo(point.epochMs, 1);
  }));

test("a pinch holds the point under the fingers, up to 8 times", () =>
  holds(between(1, 20), between(0, 400), between(0, 640), (factor, x, y) => {
    const zoomed = zoomAbout(MIDDLE, STAGE, factor, { x, y });
    expect(zoomed.zoom).toBe(Math.min(factor, 8));
    const spot = spotOf(project(zoomed, STAGE), pointAt(project(MIDDLE, STAGE), { x, y }));
    expect([spot.x - x, spot.y - y].every((error) => Math.abs(error) < 0.01)).toBe(true);
    expect(zoomAbout(zoomed, STAGE, 0.01, { x, y })).toMatchObject({ zoom: 0.25, centreY: 0.5 });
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
