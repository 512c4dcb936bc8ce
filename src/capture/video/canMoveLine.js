/** A join of two recordings can cost the video a few frames. More, and a new scan would lose what the old one shows. */
const MOST_LACKING_MS = 100;

/** A capture can be scanned again only from a video that has the scan's own frames, each known by its sensor time. */
export function canMoveLine({ isVideoAligned, videoFrameCount, imageWidthPx, slitWidthPx, fps, pending }) {
  const lackingMs = ((imageWidthPx / slitWidthPx - videoFrameCount) * 1000) / fps;
  return isVideoAligned === true && lackingMs <= MOST_LACKING_MS + 1 && pending.length === 0;
}
