import { createEncoderRecorder } from "./encoderRecorder";

export const createRecorder = (source) => createEncoderRecorder(source.video, source.fps);

/** A browser's recordings live in memory, and end with the page. */
export async function clearLeftoverRecordings() {}
