// The FrameSource for a phone's back camera.
import { Platform, StyleSheet } from "react-native";
import { getDefaultCameraDevice, NativePreviewView, VisionCamera } from "react-native-vision-camera";
import { createSynchronizable } from "react-native-worklets";
import { knownClocks, watchFrameClock } from "../../timing/frameClock.js";
import { once } from "../../utils/once.js";
import { cameraError } from "./cameraError";
import { createFrameWorklet } from "./frameWorklet";
import { onSensor, shortenExposure } from "./metering";
import { createFrameOutput, createPhoneSession } from "./phoneSession";
import { ratesUpTo } from "./rates";

const HOLD_FOCUS = { adaptiveness: "locked", autoResetAfter: null };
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

export function createCameraOpener(clock) {
  const frameOutput = once(createFrameOutput);
  /** Settles when the last source has let go of the camera. */
  let cameraFree = Promise.resolve();
  /** Android may accept three streams and fail only as they start. The next opening then goes without video. */
  let hasVideoFailed = false;

  function bindBest(session, device, targetFps) {
    const rates = ratesUpTo(targetFps);
    const fps = rates.find((rate) => device.supportsFPS(rate)) ?? rates.at(-1);
    const withVideo = !hasVideoFailed;
    hasVideoFailed = false;
    return session.bind(fps, withVideo).catch(() => session.bind(fps, false));
  }

  async function startSource(session, device, { guideX, targetFps, sleptMs, onBand, onError }) {
    const isIos = Platform.OS === "ios";
    const { controller, video, fps } = await bindBest(session, device, targetFps);
    const guide = createSynchronizable(guideX);
    const findMapping = watchFrameClock(knownClocks(isIos ? 0 : sleptMs));
    let rotation = null;

    const source = {
      kind: "phone",
      fps,
      frameSize: portraitSize(session.frames),
      clockMapping: null,
      Preview: previewOf(session),
      video: video && { kind: "camera", output: video },
      setGuide: (x) => guide.setBlocking(x),
      ...(device.hasTorch && { setTorch: (isOn) => controller.setTorchMode(isOn ? "on" : "off") }),
      async focusAt(point) {
        const [x, y] = onSensor(point, rotation ?? 90);
        await controller.focusTo(VisionCamera.createNormalizedMeteringPoint(x, y), HOLD_FOCUS);
        if (!device.supportsExposureLocking) return;
        const { duration, iso } = shortenExposure(controller);
        await controller.setExposureLocked(duration, iso);
      },
    };

    function post(band, frameRotation) {
      rotation = frameRotation;
      // A worklet's `performance.now()` is another clock on iOS, so the stamp is converted here.
      source.clockMapping = findMapping(band.timestampMs, performance.now());
      if (!source.clockMapping) return;
      onBand({ ...band, timestampMs: clock.fromMonotonic(band.timestampMs + source.clockMapping.offsetMs) });
    }

    await session.start({
      onFrame: createFrameWorklet({ isIos, fps, guide, post }),
      onError(error) {
        hasVideoFailed = video !== null && rotation === null;
        onError(error);
      },
      onInterrupted: (reason) =>
        onError(new Error(reason === TOO_HOT ? "The phone is too hot. Shade it." : "A call or another app has it.")),
    });
    return source;
  }

  /** Beside the usual options, `mayAsk` allows the permission prompt, and `sleptMs` is as `readSleptMs` gives it. */
  async function openCameraSource(options) {
    const turn = cameraFree;
    let session, letGo;
    cameraFree = new Promise((resolve) => (letGo = resolve));
    const close = () => letGo(Promise.allSettled([session?.release()]));
    await turn;
    try {
      const device = await findCamera(options.mayAsk);
      session = await createPhoneSession(device, frameOutput());
      return Object.assign(await startSource(session, device, options), { close });
    } catch (error) {
      close();
      throw error;
    }
  }

  return openCameraSource;
}
