export const decodeSound = (stream, sampleRate) => new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(stream);
