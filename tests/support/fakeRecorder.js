// VisionCamera's video output and recorders, as their Swift and Kotlin sources behave. Files go to the fake disk.
import { Platform } from "react-native";
import { disk } from "./disk";
import { muxFrames, standInFootage } from "./fakeEncoder";

const usual = () => ({
  /** From `startRecording` until the file begins. */
  startMs: Platform.OS === "ios" ? 30 : 250,
  /** How late JavaScript learns of the start on iOS, and of each recorded frame on Android. */
  reportMs: Platform.OS === "ios" ? 2 : 100,
  finishMs: 60,
  /** What the encoder makes of the frames; see fakeEncoder.js. */
  footage: standInFootage({ hasBFrames: Platform.OS === "ios" }),
  /** "create", "start", "never starts" or "never finishes". */
  fault: null,
  /** The recorders that are writing now. Each has `fail()`. */
  writing: new Set(),
  /** The frames `{ fileMs, frame }` of each finished file, by URI, from which the fake of expo-video takes pictures. */
  recorded: new Map(),
});

export const recorders = { ...usual(), reset: () => Object.assign(recorders, usual()) };

const isIos = () => Platform.OS === "ios";
const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const WRITTEN_EVERY = 30;
let made = 0;

function newPath() {
  const number = `${Date.now()}${made++}`.slice(-12);
  return isIos() ? `/app/tmp/5F0C1B9E-7A41-4D2B-9C3E-${number}.mp4` : `/app/cache/VisionCamera_${number}.mp4`;
}

function store(uri, bytes) {
  disk.beforeWrite(uri, bytes.length - (disk.files.get(uri)?.length ?? 0));
  disk.files.set(uri, bytes);
}

function createRecorder(output, settings) {
  const filePath = (!isIos() && settings.filePath) || newPath();
  const uri = `file://${filePath}`;
  const frames = [];
  let state = "new";
  let beginMs = Infinity;
  let stopMs = Infinity;
  let callbacks;
  if (!isIos()) store(uri, new Uint8Array(0));

  function end() {
    state = "ended";
    output.open.delete(control);
    recorders.writing.delete(control);
  }

  function fail(error = new Error("ERROR_ENCODING_FAILED")) {
    end();
    callbacks.onError(error);
    // iOS reports the failed write, and then that it could not finish.
    if (isIos()) callbacks.onError(error);
  }

  async function finish(reason) {
    if (state !== "writing") return;
    state = "finishing";
    await wait(recorders.finishMs);
    if (recorders.fault === "never finishes") return end();
    try {
      if (frames.length === 0) throw new Error("ERROR_NO_VALID_DATA");
      // An iOS file counts from the start of its session, and hides earlier frames. Android's counts from its first.
      const zeroMs = isIos() ? beginMs : frames[0].timestampMs;
      const timed = frames.map((frame) => ({ fileMs: frame.timestampMs - zeroMs, frame }));
      store(uri, await muxFrames(timed, recorders.footage, isIos() ? 0 : 90));
      for (const old of recorders.recorded.keys()) if (!disk.files.has(old)) recorders.recorded.delete(old);
      recorders.recorded.set(uri, timed);
    } catch (error) {
      return fail(error);
    }
    end();
    callbacks.onFinished(filePath, reason);
  }

  const control = {
    fail,
    finish,
    push(frame) {
      if (state !== "writing" || (isIos() ? performance.now() : frame.timestampMs) < beginMs) return;
      if (frame.timestampMs > stopMs) return finish("stopped");
      frames.push(frame);
      try {
        // Until it is finished the file has no index, and cannot be read.
        if (frames.length % WRITTEN_EVERY === 1) store(uri, new Uint8Array(frames.length * 8));
      } catch (error) {
        return fail(error);
      }
      if (frame.timestampMs - frames[0].timestampMs >= settings.maxDuration * 1000) finish("max-duration-reached");
    },
  };

  return {
    filePath,
    get recordedDuration() {
      const last = frames.findLast((frame) => isIos() || frame.timestampMs <= performance.now() - recorders.reportMs);
      return last && (isIos() || stopMs === Infinity) ? (last.timestampMs - frames[0].timestampMs) / 1000 : 0;
    },

    async startRecording(onFinished, onError) {
      if (state !== "new") throw new Error("Tried starting Recorder twice!");
      // CameraX throws this on the recorder's own thread, where it ends the app.
      if (!isIos() && output.open.size > 0) {
        setTimeout(() => {
          throw new Error("A recording is already in progress.");
        });
      }
      if (recorders.fault === "start") throw new Error("Failed to start the recording");
      callbacks = { onFinished, onError };
      state = "writing";
      output.open.add(control);
      recorders.writing.add(control);
      if (recorders.fault === "never starts") return new Promise(() => {});
      beginMs = performance.now() + recorders.startMs;
      // Android announces the start at once, and then waits for a keyframe.
      await wait(isIos() ? recorders.startMs + recorders.reportMs : 5);
    },

    async stopRecording() {
      if (!isIos() && (state !== "writing" || stopMs < Infinity)) throw new Error("Not currently recording!");
      stopMs = Math.min(stopMs, performance.now());
      setTimeout(() => finish("stopped"), 100);
    },

    async cancelRecording() {
      if (state !== "writing") throw new Error("Not currently recording!");
      end();
      disk.files.delete(uri);
    },
  };
}

/**
 * The fake camera calls `connect` and `disconnect` as its session runs and stops, and `pushFrame` with each
 * `{ timestampMs, width, height, lumaAt?(x, y) }`, upright and on the clock of `performance.now()`.
 */
export function createFakeVideoOutput(options) {
  if (isIos() && !options.enablePersistentRecorder) throw new Error("Only the persistent recorder of iOS is faked.");
  const output = { isConnected: false, open: new Set() };
  return {
    connect: () => void (output.isConnected = true),
    disconnect() {
      output.isConnected = false;
      // Android reports an ordinary stop. An iOS recorder stays open, and gets no more frames.
      if (!isIos()) output.open.forEach((recorder) => recorder.finish("stopped"));
    },
    pushFrame: (frame) => output.open.forEach((recorder) => recorder.push(frame)),
    async createRecorder(settings) {
      if (recorders.fault === "create" || (isIos() && !output.isConnected)) {
        throw new Error("The VideoOutput is not yet connected to the CameraSession!");
      }
      return createRecorder(output, settings);
    },
  };
}
