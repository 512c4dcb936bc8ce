// One file from one of VisionCamera's recorders, as a recording for src/media/video/videoBuffer.js.
import { Platform } from "react-native";
import { VIDEO_RESERVE_BYTES } from "../../capture/reserves.js";
import { openTrack } from "../../media/video/openTrack.js";
import { LONGEST_FILE_MS } from "../../media/video/recorderSchedule.js";
import { alignedPart } from "../../media/video/align/alignedPart.js";
import { within } from "../../utils/within.js";
import { files } from "../files";
import { createFrameDecoder } from "./frameDecoder";

const PATIENCE_MS = 5000;
/** A recording begins only with room to run for a while before it would reach the reserve. */
const LEAST_FREE_BYTES = VIDEO_RESERVE_BYTES + 50e6;
/** The recorder stops by itself should JavaScript be suspended. */
const SETTINGS = { maxDuration: LONGEST_FILE_MS / 1000 + 30 };
/** About how long a frame takes from the sensor until Android counts it as recorded. */
const ANDROID_LAG_MS = 100;

/** `onChange` is called when it is over. */
export function startCameraRecording(clock, output, onChange) {
  // iOS cancels a recorder that JavaScript lets go of.
  let recorder;
  let uri;
  let guessMs = Infinity;
  let stoppedMs = Infinity;
  let known;
  let requestStop;
  const stopRequested = new Promise((resolve) => (requestStop = resolve));

  /** Resolves once the file is whole. */
  async function record() {
    if ((await files.freeBytes()) < LEAST_FREE_BYTES) throw new Error("The disk is nearly full.");
    recorder = await within(PATIENCE_MS, output.createRecorder(SETTINGS));
    uri = `file://${recorder.filePath}`;
    let started;
    const finished = new Promise((resolve, reject) => (started = recorder.startRecording(resolve, reject)));
    await within(PATIENCE_MS, Promise.race([started, finished]));
    recording.runningSinceMs = clock.now();
    // An iOS file begins just before the start is announced. Android's begins later, with the next keyframe.
    if (Platform.OS === "ios") guessMs = clock.now();
    await Promise.race([stopRequested, finished]);
    recording.watchStart();
    stoppedMs = clock.now();
    // It refuses where it has just stopped by itself.
    recorder.stopRecording().catch(() => {});
    await within(PATIENCE_MS, finished);
  }

  async function abandon() {
    recording.hasFailed = true;
    if (recorder) await within(PATIENCE_MS, recorder.cancelRecording()).catch(() => {});
  }

  const recording = {
    fromMs: clock.now(),
    runningSinceMs: Infinity,
    reachedMs: -Infinity,
    isStopping: false,
    isOver: false,
    hasFailed: false,

    /** The reading that reaches JavaScript soonest shows the start best. */
    watchStart() {
      const seconds = recording.runningSinceMs < Infinity && stoppedMs === Infinity ? recorder.recordedDuration : 0;
      const lagMs = Platform.OS === "android" ? ANDROID_LAG_MS : 0;
      if (seconds > 0) guessMs = Math.min(guessMs, clock.now() - seconds * 1000 - lagMs);
    },

    stop() {
      recording.isStopping = true;
      requestStop();
    },

    async partsOf(window, line) {
      const track = await openTrack(files, uri);
      const decoder = createFrameDecoder(uri);
      try {
        const guess = guessMs < Infinity ? guessMs : recording.runningSinceMs;
        const part = await alignedPart({ track, guessMs: guess, decode: decoder.decode, known }, window, line);
        known = { offsetMs: part.offsetMs, alignment: part.alignment };
        return [part];
      } catch (error) {
        await track.close();
        throw error;
      } finally {
        decoder.close();
      }
    },

    dropBefore(timeMs) {
      if (!recording.isOver || recording.reachedMs >= timeMs) return false;
      // What cannot be deleted now is cleared at the next start.
      if (uri) files.remove(uri).catch(() => {});
      return true;
    },
  };

  record()
    .then(() => (recording.reachedMs = stoppedMs), abandon)
    .then(() => {
      recording.isOver = true;
      onChange();
    });
  return recording;
}
