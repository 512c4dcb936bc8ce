// Each of these would blunt or delay the crack of a gun.
const UNTOUCHED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
/** Sound is timed by counting, so none may be dropped while the page is busy. */
const QUEUED_BUFFERS = 1000;

/** A browser asks as the microphone opens, and its question does not pause the camera. */
async function askForMicrophone() {}

async function openMicrophone(onSamples) {
  const [track] = (await navigator.mediaDevices.getUserMedia({ audio: UNTOUCHED })).getAudioTracks();
  const sink = new WritableStream({
    write(audio) {
      const samples = new Float32Array(audio.numberOfFrames);
      audio.copyTo(samples, { planeIndex: 0, format: "f32-planar" });
      onSamples(samples, audio.sampleRate);
      audio.close();
    },
  });
  try {
    new MediaStreamTrackProcessor({ track, maxBufferSize: QUEUED_BUFFERS }).readable.pipeTo(sink);
  } catch (error) {
    track.stop();
    throw error;
  }
  return () => track.stop();
}

export const createMicrophone = () => ({ askForMicrophone, openMicrophone });
