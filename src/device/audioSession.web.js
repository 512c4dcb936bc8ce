// A page has no audio session: it plays and listens at once, whatever else is sounding.

export const isSpeakerClaimed = () => false;

export async function refreshAudioSession() {}

export const claimSpeaker = () => () => {};

export async function setMicrophoneOpen() {}
