/** A capture takes at most 30 MB. The rest of that is for its thumbnail, times, findings and the video's index. */
const LARGE_FILES_BYTES = 29.5e6;

/**
 * Shares one capture's space between its large files, in order of worth: slit image, fine scan, video. The returned
 * `encodePng` counts what it makes. It refuses a picture that does not fit, but never the first, which is the result.
 */
export function createAllowance(encodePng) {
  let usedBytes = 0;
  return {
    async encodePng(raster) {
      const png = await encodePng(raster);
      if (usedBytes > 0 && usedBytes + png.length > LARGE_FILES_BYTES) throw new Error("The capture is too large.");
      usedBytes += png.length;
      return png;
    },
    leftBytes: () => LARGE_FILES_BYTES - usedBytes,
  };
}
