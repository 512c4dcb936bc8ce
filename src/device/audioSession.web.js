/** A page has no audio session: it plays and listens at once, whatever else is sounding. */
export const createAudioSession = () => ({
  async refreshAudioSession() {},
  claimSpeaker: () => () => {},
  setMicrophoneOpen() {},
});
