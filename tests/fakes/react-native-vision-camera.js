// The part of VisionCamera 5 that the app uses, as its Swift and Kotlin sources behave. Tests steer it by `camera`.
import { useEffect } from "react";
import { Platform, View } from "react-native";
import { camera, startStream } from "../support/fakeCamera";
import { createFakeVideoOutput } from "../support/fakeRecorder";

export { CommonDynamicRanges } from "../../node_modules/react-native-vision-camera/lib/utils/CommonDynamicRanges";
export { CommonResolutions } from "../../node_modules/react-native-vision-camera/lib/utils/CommonResolutions";

const isIos = Platform.OS === "ios";
const FRAME_FLAGS = [
  "allowDeferredStart",
  "dropFramesWhileBusy",
  "enableCameraMatrixDelivery",
  "enablePhysicalBufferRotation",
  "enablePreviewSizedOutputBuffers",
];

function check(isFine, message) {
  if (!isFine) throw new Error(message);
}

export const getDefaultCameraDevice = async () =>
  camera.isPresent
    ? {
        hasTorch: camera.hasTorch,
        supportsFPS: (fps) => fps <= camera.maxFps,
        supportsFocusMetering: true,
        supportsExposureLocking: isIos,
        supportsWhiteBalanceLocking: isIos,
        supportsExposureBias: true,
        // In stops on iOS, and in steps on Android.
        minExposureBias: isIos ? -8 : -20,
      }
    : undefined;

const METERING_MS = 400;
const METERING_PATIENCE_MS = 10000;

function createController() {
  const mustRun = () => check(isIos || camera.running, "Camera is not active.");
  let cancelMetering;
  return {
    ...(isIos
      ? { exposureDuration: 1 / 120, iso: 50, minExposureDuration: 0.00002, maxISO: 2200 }
      : { exposureDuration: 0, iso: 0, minExposureDuration: 0, maxISO: 0 }),
    async setTorchMode(mode) {
      mustRun();
      check(["on", "off"].includes(mode) && camera.hasTorch, `Cannot set the torch to ${mode}.`);
      camera.torch.push({ isOn: mode === "on", atMs: performance.now() });
    },
    /** iOS waits until each mode has reported a change and then rest, and one that was right already reports nothing. */
    async focusTo({ normalizedX, normalizedY }, { modes = ["AE", "AF", "AWB"], ...options }) {
      mustRun();
      cancelMetering?.();
      camera.focus = { x: normalizedX, y: normalizedY, options };
      const isStuck = isIos && modes.some((mode) => camera.silentModes.includes(mode));
      await new Promise((resolve, reject) => {
        cancelMetering = () => reject(new Error("The metering operation has been canceled!"));
        if (isStuck) setTimeout(reject, METERING_PATIENCE_MS, new Error("The metering operation has timeouted!"));
        else setTimeout(resolve, METERING_MS);
      });
    },
    async resetFocus() {
      mustRun();
      cancelMetering?.();
      Object.assign(camera, { focus: null, exposure: null });
    },
    async setExposureBias(bias) {
      mustRun();
      camera.exposure = { bias: isIos ? bias : Math.trunc(bias) };
    },
    async lockCurrentWhiteBalance() {},
    setExposureLocked(duration, iso) {
      check(isIos, "Locking Exposure to manual duration/ISO values is not yet supported on Android!");
      check(duration >= this.minExposureDuration && iso <= this.maxISO, "The exposure is out of range.");
      camera.exposure = { duration, iso };
      return Promise.resolve();
    },
  };
}

function createSession() {
  const listeners = { error: new Set(), interruption: new Set() };
  const listenTo = (name) => (listener) => {
    listeners[name].add(listener);
    return { remove: () => listeners[name].delete(listener) };
  };
  let bound = null;
  const stop = () => camera.running?.session === session && camera.stopStream();
  const breakWith = (name, value) => {
    stop();
    listeners[name].forEach((listener) => listener(value));
  };

  const session = {
    async configure([connection]) {
      check(!isIos || camera.permission === "authorized", "Camera Permission not yet granted!");
      // Android's camera provider is shared, and each configuration unbinds whatever it has.
      if (isIos) stop();
      else camera.stopStream?.();
      if (bound) bound.frames.session = null;
      bound = null;
      if (!connection) return [];

      const outputs = connection.outputs.map(({ output }) => output);
      const [preview, frames, video] = ["isPreview", "thread", "createRecorder"].map((key) =>
        outputs.find((output) => output[key]),
      );
      check(!isIos || !frames.session, "The given Output is already connected to a different Camera Session!");
      // The session that had it before detaches it again whenever that is collected, emptied and disposed or not.
      if (isIos && frames.firstSession && frames.firstSession !== session)
        camera.aborts.push("detachFromFigCaptureSession");
      frames.firstSession ??= session;
      check(camera.refuses !== "all" && !(video && camera.refuses === "video"), "No supported surface combination.");
      const { constraints } = connection;
      const fps = Math.min(constraints.find((constraint) => constraint.fps)?.fps ?? 30, camera.maxFps);
      const { width, height } = camera.frameSize;
      Object.assign(frames, { session, currentResolution: { width: height, height: width } });
      preview.currentResolution = isIos ? frames.currentResolution : { width: 1440, height: 1080 };
      bound = { fps, constraints, preview, frames, video, atMs: performance.now() };
      connection.onSessionConfigSelected?.({ selectedFPS: fps });
      return [createController()];
    },
    async start() {
      const { fps, constraints, video } = bound;
      // Some iPhones are still attaching the outputs when `configure` has resolved.
      if (isIos && performance.now() === bound.atMs) camera.aborts.push("attachToFigCaptureSession");
      camera.starts.push(fps);
      camera.interrupt = (reason) => breakWith("interruption", isIos ? reason : "unknown");
      camera.fail = (error) => breakWith("error", error);
      if (video && camera.refuses === "video later") {
        setTimeout(camera.fail, 100, new Error("The streams could not be configured."));
        return;
      }
      startStream(bound);
      camera.running = { fps, constraints, hasVideo: Boolean(video), session };
    },
    stop: async () => void stop(),
    dispose: () => void (isIos || camera.stopStream?.()),
    addOnErrorListener: listenTo("error"),
    addOnInterruptionStartedListener: listenTo("interruption"),
  };
  return session;
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    return camera.permission;
  },
  async requestCameraPermission() {
    camera.prompts++;
    await camera.onPrompt?.();
    // Android lets an app ask once more after a first refusal.
    const refused = isIos || camera.prompts > 1 ? "denied" : "not-determined";
    camera.permission = camera.allows ? "authorized" : refused;
    return camera.allows;
  },
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({ isPreview: true }),
  createVideoOutput: createFakeVideoOutput,
  createFrameOutput(options) {
    FRAME_FLAGS.forEach((flag) => check(typeof options[flag] === "boolean", `${flag} must be a boolean.`));
    check(options.pixelFormat === "yuv", "Only YUV frames are faked.");
    return { thread: { id: "com.margelo.camera.frame" } };
  },
  createOrientationManager: () => ({
    // iOS reads it later, on the main thread.
    currentOrientation: isIos ? undefined : "up",
    startOrientationUpdates: (onChanged) => onChanged("up"),
    stopOrientationUpdates() {},
  }),
  createNormalizedMeteringPoint: (normalizedX, normalizedY) => ({ normalizedX, normalizedY }),
};

/** An output shows in the last view that was given it, and in none once that view has gone. */
export function NativePreviewView({ previewOutput, ...props }) {
  useEffect(() => {
    const view = {};
    Object.assign(previewOutput, { view });
    return () => void (previewOutput.view === view && Object.assign(previewOutput, { view: null }));
  }, [previewOutput]);
  return <View testID="camera-preview" {...props} />;
}
