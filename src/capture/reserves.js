// The slit image is the result, and the rest supports it. Each lesser file leaves this much of the disk free, so that
// video gives way first, and the last room goes to slit images, starts and marks.

export const VIDEO_RESERVE_BYTES = 100e6;
/** For frames that wait for their fine scan. */
export const FRAMES_RESERVE_BYTES = 50e6;
export const FINE_RESERVE_BYTES = 30e6;
