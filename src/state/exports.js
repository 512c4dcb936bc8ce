export function watchExports() {}
