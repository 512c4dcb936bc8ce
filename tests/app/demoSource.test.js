import { Fill } from "@shopify/react-native-skia";
import { act, render, screen } from "@testing-library/react-native";
import ScenePreview from "../../src/components/demo/ScenePreview";
import { FLASH_STRENGTH } from "../../src/media/demo/scene.js";
import { createFramePainter } from "../../src/media/demo/paintFrame.js";
import { FRAME_MS } from "../../src/media/demo/timeline.js";
import { cutBand } from "../../src/scan/band.js";
import { findGaps } from "../../src/timing/frameRate.js";
import { app, buildApp, now } from "../support/phone";

let source, bands, startMs;

const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const stamps = () => bands.map(({ timestampMs }) => timestampMs);

beforeEach(() => {
  jest.useFakeTimers();
  buildApp();
  bands = [];
  startMs = null;
  source = app.devices.openDemoSource({ guideX: 0.5, getStartMs: () => startMs, onBand: (band) => bands.push(band) });
});

afterEach(() => {
  source.close();
  jest.useRealTimers();
});

test("it runs at 30 fps through a start, with a frame at time zero, until it is closed", () => {
  pass(1010);
  startMs = now() - 20;
  pass(1000);
  source.close();
  pass(1000);
  expect(Math.abs(bands.length - 60)).toBeLessThanOrEqual(1);
  expect(findGaps(stamps())).toEqual([]);
  expect(stamps()).toContain(startMs);
  expect(source.video).toMatchObject({ kind: "loop", durationMs: 10000 });
  expect(source.video.getOriginMs()).toBe(startMs);
});

test("one late timer brings every frame that is due, so that a stall shortens no capture", () => {
  pass(100);
  const ahead = jest.spyOn(app.devices.clock, "now").mockReturnValue(now() + 3000);
  pass(17);
  ahead.mockRestore();
  expect(bands.length).toBeGreaterThanOrEqual(90);
  expect(findGaps(stamps())).toEqual([]);
});

test.each([0, 0.37, 1])("with the guide at %d its bands are those of the whole frame", (guideX) => {
  const paint = createFramePainter();
  startMs = now() - 14300;
  source.setGuide(guideX);
  pass(1000);
  const wanted = stamps().map((ms) =>
    cutBand(paint(Math.round((ms - startMs - 10000) / FRAME_MS) * FRAME_MS), guideX, 30),
  );
  expect(bands.length).toBeGreaterThan(28);
  expect(bands.filter(({ data }, index) => !Buffer.from(data).equals(wanted[index].data))).toHaveLength(0);
});

test("the preview flashes at time zero, and draws the runners without a render", () => {
  render(<ScenePreview sceneTime={source.sceneTime} />);
  const { picture } = screen.UNSAFE_getAllByType("skPicture")[1].props;
  const { props } = screen.UNSAFE_getByType(Fill);
  const bareBytes = picture.get().serialize().length;
  startMs = now();
  pass(100);
  expect(props.opacity.get()).toBe(FLASH_STRENGTH);
  pass(4700);
  expect(props.opacity.get()).toBe(0);
  expect(picture.get().serialize().length).toBeGreaterThan(10 * bareBytes);
  expect(screen.UNSAFE_getByType(Fill).props).toBe(props);
});
