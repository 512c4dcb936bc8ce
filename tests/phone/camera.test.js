// The camera session, and what Capture and Camera check show of it.
import { Skia } from "@shopify/react-native-skia";
import { act, cleanup, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Linking, Platform, Share } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DEMO_FRAME } from "../../src/media/demo/track.js";
import { guideOnScreen, placeFrame } from "../../src/scan/guide.js";
import CameraCheckScreen from "../../src/screens/CameraCheckScreen";
import CaptureScreen from "../../src/screens/CaptureScreen";
import { motion } from "../fakes/expo-sensors";
import { disk } from "../support/disk";
import { camera } from "../support/fakeCamera";
import { app, currentRace, launch, newPhone, now } from "../support/phone";
import { passInSteps, setAppState } from "../support/phoneTime";
import { Blank, navigation, renderScreens } from "../support/screens";

jest.mock("react-native-reanimated", () => require("../support/uiThread").reanimatedWithUiThread);

const isIos = Platform.OS === "ios";

const pass = passInSteps(act);

async function go(route, ms = 1000) {
  act(() => (route ? navigation.navigate(route) : navigation.goBack()));
  await pass(ms);
}

const kind = () => app.camera.store.getState().source?.kind;
const lastBand = () => app.camera.ring.since(0).at(-1);
const record = () => act(() => void app.recorder.pressRecord(now()));
const dropAbove = (limit) => (index, fps) => fps > limit && index % 3 === 0;

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  motion.sleptMs = 3600e3;
  await launch();
  Object.assign(camera, { needsSurface: true, frameSize: { width: 36, height: 64 } });
  app.races.createRace({ name: "Heat 1", guideX: 0.5 });
  renderScreens({ Home: Blank, Capture: CaptureScreen, Result: Blank, CameraCheck: CameraCheckScreen });
});

afterEach(async () => {
  cleanup();
  await pass(1000);
  expect(camera).toMatchObject({ running: null, undisposedFrames: 0, aborts: [] });
});

describe("the session", () => {
  test("runs only on Capture and in front, and its times stay right across a sleep", async () => {
    expect(camera.starts).toEqual([]);
    await go("Capture");
    act(() => setAppState("inactive"));
    expect(kind()).toBe("phone");

    act(() => setAppState("background"));
    await pass(500);
    expect([camera.running, app.camera.store.getState().isOn, app.camera.ring.byteSize()]).toEqual([null, false, 0]);
    const leadMs = now() - Date.now();
    motion.sleptMs += 600e3;
    jest.setSystemTime(Date.now() + 600e3);
    act(() => setAppState("active"));
    await pass(2000);
    expect(Math.abs(now() - Date.now() - leadMs)).toBeLessThan(50);
    expect(Math.abs(now() - lastBand().timestampMs - 40)).toBeLessThan(35);
    expect(app.camera.store.getState().clockMapping.name).toBe(isIos ? "monotonic" : "boot");

    await go(null);
    expect(camera.running).toBeNull();
  });

  test("explains a refusal, asks only once, and starts when it is allowed later", async () => {
    // Android's prompt is another activity.
    const onPrompt = () => ["background", "active"].forEach((state) => setAppState(isIos ? "active" : state));
    Object.assign(camera, { allows: false, onPrompt });
    await go("Capture", 6000);
    expect(screen.getByText("Camera access is off")).toBeTruthy();
    Linking.openSettings.mockResolvedValue();
    fireEvent.press(screen.getByLabelText("Open Settings"));
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(camera.prompts).toBe(1);

    camera.permission = "authorized";
    await pass(3000);
    expect(screen.queryByText("Camera access is off")).toBeNull();
    expect(lastBand()).toBeDefined();
  });

  test("never lets the demo stand in for a missing camera", async () => {
    camera.isPresent = false;
    await go("Capture");
    expect(screen.getByText(/has no back camera/)).toBeTruthy();
    expect(kind()).toBeUndefined();
  });

  test("films a demo race with the labelled demo, and asks for no camera", async () => {
    app.races.createRace({ name: "Demo", isDemo: true });
    await go("Capture", 500);
    expect(screen.getByText("Demo race: drawn, not filmed")).toBeTruthy();
    expect([kind(), camera.prompts]).toEqual(["demo", 0]);
  });

  test.each([
    ["stalls", () => (camera.isStalled = true), /No frames are arriving/],
    ["is interrupted", () => camera.interrupt("video-device-in-use-by-another-client"), /another app has it/],
    ["fails", () => camera.fail(new Error("It broke.")), /It broke/],
  ])("says so when the camera %s, and restarts it", async (_, upset, words) => {
    await go("Capture");
    act(() => void upset());
    camera.isStalled = true;
    await pass(2500);
    expect(screen.getByText(words)).toHaveTextContent(/^The camera has stopped/);
    camera.isStalled = false;
    await pass(1000);
    expect(screen.queryByText(words)).toBeNull();
    expect(camera).toMatchObject({ starts: [30, 30], running: { hasVideo: true } });
  });

  test("goes on without video, and says so, when three streams fail as they start", async () => {
    camera.refuses = "video later";
    await go("Capture", 2000);
    expect(screen.getByText(/^No video/)).toBeTruthy();
    expect(lastBand()).toBeDefined();
  });

  test.each([
    ["without video", ({ hasVideo }) => hasVideo, [60, 60], false],
    ["at a lower rate, with video again", ({ fps }) => fps > 30, [60, 60, 30], true],
  ])("a camera that starts and sends nothing is tried %s", async (_, isSilentWith, starts, hasVideo) => {
    Object.assign(camera, { maxFps: 60, isSilentWith });
    await go("Capture", 13000);
    expect(camera).toMatchObject({ starts, running: { hasVideo } });
    expect(now() - lastBand().timestampMs).toBeLessThan(100);
  });

  test("a camera that sends nothing in any way starts over from its best", async () => {
    Object.assign(camera, { maxFps: 60, isStalled: true });
    await go("Capture", 27000);
    camera.isStalled = false;
    await pass(1000);
    expect(camera).toMatchObject({ starts: [60, 60, 30, 30, 60], running: { hasVideo: true } });
  });

  test("a call that comes before the first frame costs neither video nor rate", async () => {
    Object.assign(camera, { maxFps: 60, isStalled: true });
    await go("Capture", 500);
    act(() => camera.interrupt("video-device-in-use-by-another-client"));
    camera.isStalled = false;
    await pass(1000);
    expect(camera).toMatchObject({ starts: [60, 60], running: { hasVideo: true } });
  });

  test("bounds the camera's delay by a frame, and by the doubt of a measured sleep", async () => {
    await go("Capture");
    expect(app.camera.store.getState().clockErrorMs).toBe(isIos ? 34 : 39);
  });

  test("says so when the camera's clock is unknown", async () => {
    camera.clock = 4e9;
    await go("Capture", 2500);
    expect(screen.getByText(/Camera delay unknown/)).toBeTruthy();
    expect(app.camera.store.getState().clockErrorMs).toBeNull();
  });
});

describe("the frame rate", () => {
  test("steps down while frames drop, and the banner names the rate and its accuracy", async () => {
    Object.assign(camera, { maxFps: 240, drops: dropAbove(60) });
    await go("Capture", 4000);
    expect(screen.getByText("Reaching 160 fps, not 240: accurate to 0.006 s.")).toBeTruthy();
    await pass(15000);
    expect(camera.starts).toEqual([240, 120, 60]);
    expect(screen.getByText("Reaching 60 fps, not 240: accurate to 0.017 s.")).toBeTruthy();
  });

  test("is not lowered for one burst of drops", async () => {
    Object.assign(camera, { maxFps: 60, drops: (index) => index > 240 && index < 290 && index % 8 > 0 });
    await go("Capture", 12000);
    expect(camera.starts).toEqual([60]);
    expect(screen.getByText("60 fps · 0.017 s")).toBeTruthy();
  });

  test("is not lowered under a running race, nor while its field may still be finishing", async () => {
    Object.assign(camera, { maxFps: 60, drops: dropAbove(30) });
    app.races.pressStartStop(now());
    await go("Capture", 10000);
    expect(camera.starts).toEqual([60]);
    act(() => app.races.pressStartStop(now()));
    await pass(5000);
    expect(camera.starts).toEqual([60]);
    act(() => void app.races.openNextHeat(currentRace().id, now()));
    await pass(1000);
    expect(camera.starts).toEqual([60, 30]);
  });

  test("follows a new target, but only once the Record window has closed", async () => {
    camera.maxFps = 60;
    await go("Capture", 2500);
    record();
    act(() => app.settings.changeSettings({ targetFps: 30 }));
    await pass(1500);
    expect(camera.starts).toEqual([60]);
    await pass(2000);
    expect(camera.starts).toEqual([60, 30]);
    expect(app.captures.capturesOfRace(currentRace().id)).toMatchObject([{ fps: 60, imageWidthPx: 480 }]);
  });

  test("under 20 fps disables Record, with a warning", async () => {
    camera.maxFps = 15;
    await go("Capture", 4500);
    expect(screen.getByText(/^Only 15 fps, accurate to 0.067 s. Record is off/)).toBeTruthy();
    expect(screen.getByLabelText("Record")).toBeDisabled();
  });
});

test("the live strip shows what is on the line, and its canvas is not rendered for that", async () => {
  const shown = () => screen.UNSAFE_getByType("skPicture").props;
  function brightnessOf({ picture }) {
    const canvas = Skia.Surface.Make(8, 8).getCanvas();
    canvas.drawPicture(picture.get());
    return canvas.readPixels(0, 4, { width: 1, height: 1, colorType: 4, alphaType: 1 })[0];
  }
  camera.frameSize = { width: 36, height: 128 };
  await go("Capture");
  const props = shown();
  expect(brightnessOf(props)).toBeCloseTo(120, -1);
  camera.scene = () => 220;
  await pass(500);
  expect(brightnessOf(props)).toBeCloseTo(220, -1);
  expect(shown()).toBe(props);
});

describe("aiming", () => {
  const drag = (translationX) =>
    act(async () => fireGestureHandler(getByGestureTestId("guide"), [{ translationX: 0 }, { translationX }]));

  test("a dragged guide is stored, and the frames that follow are cut at its new column", async () => {
    await go("Capture");
    const box = placeFrame(Dimensions.get("window"), camera.frameSize, 0.5);
    const droppedX = guideOnScreen(box, 36, 0.5) + 150;
    await drag(150);
    await pass(500);
    const columns = new Set(app.camera.ring.since(now() - 400).map((band) => band.left + band.guide));
    expect([...columns]).toEqual([Math.floor(((droppedX - box.left) / box.width) * 36)]);
    expect(currentRace().guideX).toBeCloseTo((droppedX - box.left) / box.width);
  });

  test("a screen reader moves the guide, except while recording", async () => {
    const nudge = () =>
      fireEvent(screen.getByLabelText("Guide line"), "accessibilityAction", {
        nativeEvent: { actionName: "increment" },
      });
    camera.frameSize = { width: 360, height: 8 };
    await go("Capture");
    nudge();
    const { guideX } = currentRace();
    expect(guideX).toBeGreaterThan(0.502);
    record();
    nudge();
    expect(currentRace().guideX).toBe(guideX);
    await pass(3000);
  });

  const HELD = isIos ? "Held · 1/1000 s" : "Held · phone's own shutter";
  const SHORT = isIos ? { duration: 0.001 } : { bias: -7 };
  const SPOT = { x: expect.closeTo(0.25), y: expect.closeTo(0.5) };

  async function tapTrack() {
    const { width, height } = Dimensions.get("window");
    fireEvent.press(screen.getByTestId("focus-area"), { nativeEvent: { pageX: width / 2, pageY: height / 4 } });
    await pass(100);
  }

  test.each([[["AWB"]], [["AE", "AF", "AWB"]]])(
    "a tap focuses there and shortens the shutter, although %j never reports",
    async (silentModes) => {
      camera.silentModes = silentModes;
      await go("Capture");
      await tapTrack();
      await tapTrack();
      expect(screen.getByText("Focusing")).toBeTruthy();
      await pass(1500);
      expect(camera).toMatchObject({ focus: SPOT, exposure: SHORT });
      expect(screen.getByText(HELD)).toBeTruthy();
    },
  );

  test.each([
    ["a failure", () => camera.fail(new Error("It broke."))],
    ["a time in the background", () => ["background", "active"].forEach(setAppState)],
  ])("focus and shutter are held again after %s", async (_, upset) => {
    await go("Capture");
    await tapTrack();
    act(() => void upset());
    await pass(2000);
    expect(camera).toMatchObject({ starts: [30, 30], focus: SPOT, exposure: SHORT });
    expect(screen.getByText(HELD)).toBeTruthy();
  });

  test("the level tells the lean", async () => {
    await go("Capture");
    expect(screen.getByText("Upright")).toBeTruthy();
    motion.x = -motion.y * Math.tan((4 * Math.PI) / 180);
    await pass(1500);
    motion.x = 0;
    expect(screen.getByText("Leans 4° right")).toBeTruthy();
  });
});

describe("the camera check", () => {
  async function runCheck() {
    await go("CameraCheck", 1500);
    fireEvent.press(screen.getByLabelText("Start the check"));
    await pass(10000);
    for (let tries = 0; tries < 30 && !screen.queryByText("Report"); tries++) await pass(500);
  }

  test("reports rate, drops, clock and alignment as text to share, and keeps no file", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    camera.scene = (x, y, timeMs) => 128 + 100 * Math.sin(timeMs / 170 + Math.sin(timeMs / 410) + y / 9);
    camera.drops = (index) => index % 30 === 0;
    await runCheck();
    fireEvent.press(screen.getByLabelText("Share report"));
    expect(share.mock.calls[0][0].message.split("\n").slice(1)).toEqual([
      expect.stringMatching(/^Frame rate \(good\): 29.0 fps of 30 asked for, at 36 × 64/),
      expect.stringMatching(/^Dropped frames \(weak\): 10 of 300\. .* 66.7 ms/),
      expect.stringMatching(isIos ? /^Clock \(good\): .* monotonic clock/ : /^Clock \(good\): .* boot clock/),
      expect.stringMatching(/^Video and scan \(good\): Aligned .* to the frame\. 11\d of 12\d video frames/),
    ]);
    expect([...disk.files.keys()].filter((uri) => uri.includes("camera-check"))).toEqual([]);
  });

  test("uses the real camera over a demo race, and never mixes their frames", async () => {
    app.races.createRace({ name: "Demo", isDemo: true });
    await go("Capture", 200);
    act(() => void app.recorder.pressRecord(now()));
    await go("CameraCheck");
    expect(app.captures.capturesOfRace(currentRace().id)).toMatchObject([{ imageHeightPx: DEMO_FRAME.height }]);
    expect([kind(), lastBand().frameWidth]).toEqual(["phone", 36]);
    await go(null, 500);
    expect([kind(), camera.running]).toEqual(["demo", null]);
    expect(app.camera.ring.since(0).filter((band) => band.frameWidth === 36)).toEqual([]);
  });

  test("leaves the camera of a Capture beneath it running", async () => {
    await go("Capture");
    await runCheck();
    expect(screen.getByText(/^0 of 300/)).toBeTruthy();
    await go(null, 3000);
    expect(camera.starts).toEqual([30]);
    expect(now() - lastBand().timestampMs).toBeLessThan(100);
  });

  test("gives no figures when the app was left", async () => {
    await go("CameraCheck", 1500);
    fireEvent.press(screen.getByLabelText("Start the check"));
    await act(async () => ["background", "active"].forEach(setAppState));
    expect(screen.getByText(/went off during the check/)).toBeTruthy();
  });
});
