/** The library decodes on its own thread from a bare pointer, so each buffer is held here until that is done. */
const beingDecoded = new Set();

/** Resolves to the Web Audio AudioBuffer of an AAC stream, given as an ArrayBuffer. */
export function decodeSound(stream, sampleRate) {
  // Importing the library starts an audio engine, which is kept away from the gun and the microphone until it is needed.
  const { decodeAudioData } = require("react-native-audio-api");
  beingDecoded.add(stream);
  return decodeAudioData(stream, sampleRate).finally(() => beingDecoded.delete(stream));
}
