export function watchSync() {}
