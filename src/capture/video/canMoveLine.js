/** A capture can be scanned again from its video only where each frame of that is known to be the scan's own. */
export const canMoveLine = (capture) =>
  Boolean(capture.videoPath) && capture.isVideoAligned === true && capture.pending.length === 0;
