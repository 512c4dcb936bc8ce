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
    ? { hasTorch: camera.hasTorch, supportsExposureLocking: isIos, supportsFPS: (fps) => fps <= camera.maxFps }
    : undefined;

function createController() {
  const mustRun = () => check(isIos || camera.running, "Camera is not active.");
  return {
    ...(isIos
      ? { exposureDuration: 1 / 120, iso: 50, minExposureDuration: 0.00002, maxISO: 2200 }
      : { exposureDuration: 0, iso: 0, minExposureDuration: 0, maxISO: 0 }),
    async setTorchMode(mode) {
      mustRun();
      check(["on", "off"].includes(mode) && camera.hasTorch, `Cannot set the torch to ${mode}.`);
      camera.torch.push({ isOn: mode === "on", atMs: performance.now() });
    },
    async focusTo({ normalizedX, normalizedY }, options) {
      mustRun();
      camera.focus = { x: normalizedX, y: normalizedY, options };
    },
    async resetFocus() {
      mustRun();
      Object.assign(camera, { focus: null, exposure: null });
    },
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
      check(camera.refuses !== "all" && !(video && camera.refuses === "video"), "No supported surface combination.");
      const { constraints } = connection;
      const fps = Math.min(constraints.find((constraint) => constraint.fps)?.fps ?? 30, camera.maxFps);
      const { width, height } = camera.frameSize;
      Object.assign(frames, { session, currentResolution: { width: height, height: width } });
      preview.currentResolution = isIos ? frames.currentResolution : { width: 1440, height: 1080 };
      bound = { fps, constraints, preview, frames, video };
      connection.onSessionConfigSelected?.({ selectedFPS: fps });
      return [createController()];
    },
    async start() {
      const { fps, constraints, video } = bound;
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
