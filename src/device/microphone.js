import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { sleep } from "../utils/waiting.js";

const FORMAT = { sampleRate: 48000, channels: 1, encoding: "float32" };
/** Buffers come each 100 ms. Checks are counted, not timed, so that a busy thread is not taken for a dead stream. */
const CHECK_MS = 150;
const MOST_EMPTY_CHECKS = 3;

export function createMicrophone({ setMicrophoneOpen }) {
  /** Asks for the microphone where the system still would. On Android even an unseen question pauses the camera. */
  async function askForMicrophone() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    if (!granted && canAskAgain) await requestRecordingPermissionsAsync();
  }

  /**
   * Calls `onSamples(samples, sampleRate, isAfterBreak)` until the resolved function is called. Rejects if refused or in
   * use.
   */
  async function openMicrophone(onSamples) {
    // eslint-disable-next-line import/namespace -- AudioModule is a native object, which the linter takes for a module.
    const stream = new AudioModule.AudioStream(FORMAT);
    let emptyChecks = 0;
    let isAfterBreak = false;
    const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate, channels }) => {
      const samples = new Float32Array(data);
      onSamples(channels === 1 ? samples : samples.filter((_, n) => n % channels === 0), sampleRate, isAfterBreak);
      emptyChecks = 0;
      isAfterBreak = false;
    });

    /** iOS ends a stream, and says nothing, when a video view takes the audio session or a headset comes or goes. */
    async function keepRunning(signal) {
      for (await sleep(CHECK_MS, signal); !signal.aborted; await sleep(CHECK_MS, signal)) {
        if (++emptyChecks <= MOST_EMPTY_CHECKS) continue;
        emptyChecks = 0;
        isAfterBreak = true;
        stream.stop();
        await stream.start().catch(() => {});
      }
    }

    function close() {
      subscription.remove();
      stream.stop();
      stream.release();
      setMicrophoneOpen(false);
    }

    setMicrophoneOpen(true);
    await stream.start().catch((error) => {
      close();
      throw error;
    });
    const closing = new AbortController();
    keepRunning(closing.signal).finally(close);
    return () => closing.abort();
  }

  return { askForMicrophone, openMicrophone };
}
