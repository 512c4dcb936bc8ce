/** The library decodes on its own thread from a bare pointer, so each buffer is held here until that is done. */
const beingDecoded = new Set();

/** Resolves to the Web Audio AudioBuffer of an AAC stream, given as an ArrayBuffer. */
export function decodeSound(stream, sampleRate) {
  // The library is loaded only now, and told to leave the audio session to the gun and the microphone.
  const { AudioManager, decodeAudioData } = require("react-native-audio-api");
  AudioManager.disableSessionManagement();
  beingDecoded.add(stream);
  return decodeAudioData(stream, sampleRate).finally(() => beingDecoded.delete(stream));
}
