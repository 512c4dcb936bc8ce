/** An error for the screen. `reason` is "denied" (no permission) or "unavailable" (no usable camera). */
export const cameraError = (reason, message) => Object.assign(new Error(message), { reason });
