/** A page has no audio session: it plays and listens at once, whatever else is sounding. */
export const createAudioSession = () => ({
  isSpeakerClaimed: () => false,
  async refreshAudioSession() {},
  claimSpeaker: () => () => {},
  async setMicrophoneOpen() {},
});
