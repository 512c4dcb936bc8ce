/** An error for the screen. `reason` is "denied" (no permission), "unavailable" (no usable camera) or "interrupted". */
export const cameraError = (reason, message) => Object.assign(new Error(message), { reason });
