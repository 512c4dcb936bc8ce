// expo-audio's microphone, as patched: its permission and its stream, which delivers 100 ms at a time on both platforms.
import { Platform } from "react-native";
import { changeRoute } from "../fakes/react-native-volume-manager";
import { speaker } from "./fakeSpeaker";

const BUFFER_MS = 100;
const DELIVERY_MS = [2, 19, 7, 31];

const blank = () => ({
  status: "undetermined",
  /** What the user says to the system's question. */
  answer: "granted",
  timesAsked: 0,
  /** The sample that reaches the microphone at a time on `performance.now()`'s scale. */
  soundAt: () => 0,
  /** The streams that are running. */
  streams: new Set(),
});

export const microphone = {
  ...blank(),
  reset: () => Object.assign(microphone, blank()),
};

/** iOS asks once, and Android twice. */
const canAskAgain = () => microphone.status !== "denied" || (Platform.OS === "android" && microphone.timesAsked < 2);

export const getRecordingPermissionsAsync = async () => ({
  status: microphone.status,
  granted: microphone.status === "granted",
  canAskAgain: canAskAgain(),
});

export async function requestRecordingPermissionsAsync() {
  if (microphone.status !== "granted" && canAskAgain()) {
    microphone.timesAsked++;
    microphone.status = microphone.answer;
  }
  return getRecordingPermissionsAsync();
}

class AudioStream {
  listeners = new Set();

  constructor({ sampleRate }) {
    this.sampleRate = sampleRate;
  }

  addListener(name, listener) {
    if (name === "audioStreamBuffer") this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async start() {
    if (microphone.status !== "granted") throw new Error("Recording permission has not been granted");
    if (microphone.streams.has(this)) return;
    microphone.streams.add(this);
    if (Platform.OS === "ios") {
      speaker.session.isActive = true;
      changeRoute({ category: "playAndRecord", mode: "default", mixes: false });
    }
    this.sessionChanges = speaker.sessionChanges;
    this.deliver(performance.now(), 0);
  }

  deliver(startMs, index) {
    const { sampleRate } = this;
    const fromMs = startMs + index * BUFFER_MS;
    this.timer = setTimeout(
      () => {
        // iOS may stop the engine for good at any change of the session, and reports nothing.
        const isUnchanged = this.sessionChanges === speaker.sessionChanges && /record/i.test(speaker.session.category);
        if (Platform.OS === "ios" && !isUnchanged) return;
        const samples = new Float32Array((sampleRate * BUFFER_MS) / 1000).map((_, n) =>
          microphone.soundAt(fromMs + (n * 1000) / sampleRate),
        );
        this.deliver(startMs, index + 1);
        // The real timestamps are of no use: iOS mistakes ticks for nanoseconds, and Android stamps the read.
        this.listeners.forEach((listener) =>
          listener({ data: samples.buffer, sampleRate, channels: 1, timestamp: NaN }),
        );
      },
      fromMs + BUFFER_MS + DELIVERY_MS[index % DELIVERY_MS.length] - performance.now(),
    );
  }

  stop() {
    clearTimeout(this.timer);
    microphone.streams.delete(this);
  }

  release() {
    this.stop();
    this.listeners.clear();
  }
}

export const AudioModule = { AudioStream };
