import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { setMicrophoneOpen } from "./audioSession";

const FORMAT = { sampleRate: 48000, channels: 1, encoding: "float32" };

/** Asks for the microphone where the system still would. On Android even an unseen question pauses the camera. */
export async function askForMicrophone() {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (!granted && canAskAgain) await requestRecordingPermissionsAsync();
}

/** Calls `onSamples(samples, sampleRate)` until the resolved function is called. Rejects if refused or in use. */
export async function openMicrophone(onSamples) {
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, which the linter takes for a module.
  const stream = new AudioModule.AudioStream(FORMAT);
  const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate, channels }) => {
    const samples = new Float32Array(data);
    onSamples(channels === 1 ? samples : samples.filter((_, n) => n % channels === 0), sampleRate);
  });
  function close() {
    subscription.remove();
    stream.stop();
    stream.release();
    setMicrophoneOpen(false);
  }
  await stream.start().catch((error) => {
    close();
    throw error;
  });
  setMicrophoneOpen(true);
  return close;
}
