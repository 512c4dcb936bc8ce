let listener = null;

/** What MainActivity's call to `onKeyMultipleEvent` becomes. `action` is 0 for down and 1 for up. */
export const sendKeyEvent = (keyCode, action, downTimeMs) =>
  listener?.({ keyCode, action, repeatcount: Math.floor(downTimeMs) | 0, pressedKey: "\0" });

export default { onKeyMultipleListener: (next) => void (listener = next) };
