// The FrameSource for a phone's back camera.
import pLimit from "p-limit";
import { Platform, StyleSheet } from "react-native";
import { getDefaultCameraDevice, NativePreviewView, VisionCamera } from "react-native-vision-camera";
import { createSynchronizable } from "react-native-worklets";
import { knownClocks, watchFrameClock } from "../../timing/frameClock.js";
import { cameraError } from "./cameraError";
import { createFrameWorklet } from "./frameWorklet";
import { holdFocus, onSensor } from "./metering";
import { createSessionMaker } from "./phoneSession";
import { ratesUpTo } from "./rates";

const TOO_HOT = "video-device-not-available-due-to-system-pressure";

async function findCamera(mayAsk) {
  if (mayAsk && VisionCamera.cameraPermissionStatus === "not-determined") await VisionCamera.requestCameraPermission();
  if (VisionCamera.cameraPermissionStatus !== "authorized") throw cameraError("denied");
  const device = await getDefaultCameraDevice("back");
  if (!device) throw cameraError("unavailable", "This device has no back camera. Try the demo race from Home.");
  return device;
}

/** An output's size in portrait. The outputs give it as the sensor lies. */
function portraitSize({ currentResolution: { width, height } = { width: 1280, height: 720 } }) {
  return { width: Math.min(width, height), height: Math.max(width, height) };
}

/**
 * Every stream spans the sensor's long side, but Android's preview may be wider or narrower than the frames.
 * Fitting it by height puts each of its columns where the frame has it.
 */
function previewOf({ preview, frames }) {
  const [shown, sampled] = [preview, frames].map(portraitSize).map(({ width, height }) => width / height);
  const resizeMode = shown < sampled ? "contain" : "cover";
  return function Preview() {
    return <NativePreviewView previewOutput={preview} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />;
  };
}

function bindBest(session, device, { targetFps, withVideo }) {
  const rates = ratesUpTo(targetFps);
  const fps = rates.find((rate) => device.supportsFPS(rate)) ?? rates.at(-1);
  return session.bind(fps, withVideo).catch(() => session.bind(fps, false));
}

async function startSource(clock, session, device, { guideX, sleptMs, onBand, onError, ...wishes }) {
  const isIos = Platform.OS === "ios";
  const { controller, video, fps } = await bindBest(session, device, wishes);
  const guide = createSynchronizable(guideX);
  const findMapping = watchFrameClock(knownClocks(isIos ? 0 : sleptMs));
  let rotation = 90;

  const source = {
    kind: "phone",
    fps,
    frameSize: portraitSize(session.frames),
    clockMapping: null,
    Preview: previewOf(session),
    video: video && { kind: "camera", output: video },
    setGuide: (x) => guide.setBlocking(x),
    ...(device.hasTorch && { setTorch: (isOn) => controller.setTorchMode(isOn ? "on" : "off") }),
    focusAt: (point) =>
      holdFocus({ device, controller }, VisionCamera.createNormalizedMeteringPoint(...onSensor(point, rotation))),
  };

  function post(band, frameRotation) {
    rotation = frameRotation;
    // A worklet's `performance.now()` is another clock on iOS, so the stamp is converted here.
    source.clockMapping = findMapping(band.timestampMs, performance.now());
    if (!source.clockMapping) return;
    onBand({ ...band, timestampMs: clock.fromMonotonic(band.timestampMs + source.clockMapping.offsetMs) });
  }

  function onInterrupted(reason) {
    const message = reason === TOO_HOT ? "The phone is too hot. Shade it." : "A call or another app has it.";
    onError(cameraError("interrupted", message));
  }

  await session.start({ onFrame: createFrameWorklet({ isIos, fps, guide, post }), onError, onInterrupted });
  return source;
}

/**
 * Returns the function that opens a source. Beside the usual options, `mayAsk` allows the permission prompt,
 * `withVideo` asks for a recording, and `sleptMs` is as `readSleptMs` gives it.
 */
export function createCameraOpener(clock) {
  const makeSession = createSessionMaker();
  const inTurn = pLimit(1);

  /** A turn lasts until the source has let go of the camera. */
  async function holdCamera(options, onOpened) {
    const device = await findCamera(options.mayAsk);
    const session = await makeSession(device);
    try {
      const source = await startSource(clock, session, device, options);
      await new Promise((close) => onOpened(Object.assign(source, { close })));
    } finally {
      await session.release();
    }
  }

  return (options) => new Promise((resolve, reject) => inTurn(holdCamera, options, resolve).catch(reject));
}
