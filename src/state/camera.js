export function watchCamera() {}
