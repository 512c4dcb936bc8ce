export { createEncoderRecorder as createRecorder } from "./encoderRecorder";

/** A browser's recordings live in memory, and end with the page. */
export async function clearLeftoverRecordings() {}
