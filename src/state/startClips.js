export function watchStartClips() {}
