import { act, fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { rulerHeight } from "../../../src/media/draw/ruler.js";
import { flagsHeight } from "../../../src/media/viewer/flags.js";
import { TABLET, textSizes } from "../../../src/utils/theme.js";
import { addMark, app, buildApp, marksOfCapture } from "../../support/phone";
import {
  addCapture,
  addFine,
  addRace,
  addVideo,
  openResult,
  press,
  readout,
  settle,
  START_MS,
} from "../../support/resultRig";
import { onRender } from "../../support/screens";
import { onUiThread } from "../../support/uiThread";

jest.mock("react-native-reanimated", () => require("../../support/uiThread").reanimatedWithUiThread);

// On a stage of 400 by 400 the scan runs at 0.4 px a ms, later to the left, and the first athlete stands at x = 216.
const SIDE = 400;
const CURSOR_X = 216;
// Jest's window is a tablet's, with the largest text.
const TEXT_SIZE = textSizes.caption * TABLET.scale * 1.3;
const FLAGS = flagsHeight(TEXT_SIZE);
const RULER = rulerHeight(TEXT_SIZE);

/** Calls a gesture's callback as the UI thread would, and lets a frame pass. */
async function send(testId, callback, ...args) {
  onUiThread(getByGestureTestId(testId).handlers[callback])(...args);
  await act(() => jest.advanceTimersByTimeAsync(20));
}

async function drag(x, byX, onEachFrame) {
  await send("scan-pan", "onBegin", { x, y: 300 });
  await settle();
  for (let frame = 1; frame <= 10; frame++) {
    const event = { y: 300, translationX: (byX * frame) / 10, changeX: byX / 10, changeY: 0, numberOfPointers: 1 };
    await send("scan-pan", "onChange", event);
    onEachFrame?.();
  }
  await send("scan-pan", "onEnd", { velocityX: 0, velocityY: 0 });
  await send("scan-pan", "onFinalize");
  await settle();
}

async function open() {
  jest.useFakeTimers();
  await openResult({ captureId: "a" });
  fireEvent(screen.getByTestId("stage"), "layout", {
    nativeEvent: { layout: { width: SIDE, height: SIDE + FLAGS + RULER } },
  });
  await settle();
}

beforeEach(async () => {
  buildApp();
  const isDropped = (ms) => ms > 11500 && ms < 12000;
  await addCapture("b", addRace({ state: "idle", startEpochMs: null }), { isDropped });
  await addVideo("b");
  await addCapture("a", addRace());
  await addFine("a", [
    [11200, 0.1],
    [11200, 0.9],
  ]);
  await open();
});
afterEach(() => jest.useRealTimers());

test("every callback of every gesture is a worklet, so that it runs on the UI thread", () => {
  const handlers = ["scan-pan", "scan-pinch", "scan-tap"].map((id) => getByGestureTestId(id).handlers);
  expect(handlers.map(({ isWorklet }) => isWorklet.includes(true) && !isWorklet.includes(false))).not.toContain(false);
});

test("dragging the cursor redraws the readout with no render and no change to a store", async () => {
  const drawText = jest.spyOn(global.CanvasKit.Canvas.prototype, "drawText");
  const marks = app.races.store.getState();
  const renders = new Set();
  await drag(CURSOR_X + 10, -100, () => renders.add(onRender.mock.calls.length));
  expect(drawText.mock.calls.map(([text]) => text)).toEqual(expect.arrayContaining(["0:11.23", "0:11.33"]));
  expect([renders.size, app.races.store.getState() === marks, readout()]).toEqual([1, true, "0:11.45"]);
});

test("scrolling leaves the cursor at its time until the edge pushes it along", async () => {
  await drag(100, 144);
  expect(readout()).toBe("0:11.20");
  await drag(100, 64);
  expect(readout()).toBe("0:11.30");
});

test("a pinch enlarges up to 8 times", async () => {
  await send("scan-pinch", "onChange", { scaleChange: 20, focalX: CURSOR_X, focalY: 200 });
  await send("scan-pinch", "onEnd");
  await send("scan-pinch", "onFinalize");
  await drag(CURSOR_X, -160);
  expect(readout()).toBe("0:11.25");
});

test("time stretches on its own", async () => {
  await press("More");
  fireEvent(screen.getByLabelText("Time stretch"), "valueChange", 4);
  await settle();
  await drag(CURSOR_X, -80);
  expect(readout()).toBe("0:11.30");
});

test("a tap moves the cursor, and a tap at the cursor marks its column at that height", async () => {
  await send("scan-tap", "onEnd", { x: 56, y: 100 }, true);
  await settle();
  expect([readout(), marksOfCapture("a")]).toEqual(["0:11.60", []]);
  await send("scan-tap", "onEnd", { x: 64, y: 300 + FLAGS }, true);
  expect(marksOfCapture("a")).toMatchObject([{ epochMs: START_MS + 11600, y: 0.75, readFrom: "fine" }]);
});

test("a double tap on the picture moves the cursor, and adds no mark", async () => {
  for (let n = 0; n < 2; n++) await send("scan-tap", "onEnd", { x: 56, y: 100, absoluteX: 56, absoluteY: 160 }, true);
  expect([readout(), marksOfCapture("a")]).toEqual(["0:11.60", []]);
});

test("a touch on the overview goes to that time, and a tap opens a fold", async () => {
  screen.unmount();
  jest.useRealTimers();
  for (const [id, pressMs, torsos] of [
    ["blank", 16000, []],
    ["c", 20000, [[21200, 0.5]]],
  ]) {
    await addCapture(id, app.races.currentRace(), { pressMs });
    await addFine(id, torsos);
  }
  await open();
  // Two seconds, a fold of 0.3 s from 12.0 to 20.4, and 1.6 s more. The field fits at 0.17 px a ms.
  fireEvent(screen.getByTestId("overview"), "layout", { nativeEvent: { layout: { width: 390, height: 26 } } });
  await settle();
  await send("overview-pan", "onBegin", { x: 130 });
  await send("overview-pan", "onFinalize");
  await settle();
  expect(readout()).toBe("0:20.70");
  await send("scan-tap", "onEnd", { x: 280, y: 100 }, true);
  await settle();
  await drag(100, -400);
  expect(readout()).toBe("0:19.44");
});

test("gaps, clock times, flags, the frame's column and changed tones are all drawn on the UI thread", async () => {
  screen.unmount();
  for (const y of [0.4, 0.5]) addMark("b", { epochMs: START_MS + 11200, y, readFrom: "slit", columnIndex: 30 });
  const drawText = jest.spyOn(global.CanvasKit.Canvas.prototype, "drawText");
  const makeMatrix = jest.spyOn(global.CanvasKit.ColorFilter, "MakeMatrix");
  const drawLine = jest.spyOn(global.CanvasKit.Canvas.prototype, "drawLine");
  await openResult({ captureId: "b" });
  await press("Frame step");
  await press("More");
  fireEvent(screen.getByLabelText("Brightness"), "valueChange", 2);
  await settle();
  expect(drawText.mock.calls.map(([text]) => text)).toContainEqual(expect.stringMatching(/^\d\d:\d\d:11\.20$/));
  expect(drawLine.mock.calls.length).toBeGreaterThan(0);
  expect(makeMatrix.mock.lastCall[0][0]).toBe(2);
});
