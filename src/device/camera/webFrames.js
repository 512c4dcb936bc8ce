import { cameraError } from "./cameraError";

/** The pixel stride of each plane. */
const FORMATS = { I420: [1, 1, 1], NV12: [1, 2] };

/** Returns a function from a VideoFrame to what `cutBand` takes, less its time. Each result lasts until the next. */
export function createFrameReader() {
  let buffer = new Uint8Array(0);
  return async (videoFrame) => {
    const { format, visibleRect, colorSpace, rotation = 0 } = videoFrame;
    if (!FORMATS[format]) throw cameraError("unavailable", `This camera's ${format} frames cannot be read.`);
    if (buffer.length !== videoFrame.allocationSize()) buffer = new Uint8Array(videoFrame.allocationSize());
    const layout = await videoFrame.copyTo(buffer);
    return {
      width: visibleRect.width,
      height: visibleRect.height,
      rotation,
      colour: `${colorSpace.matrix === "bt709" ? "bt709" : "bt601"}-${colorSpace.fullRange ? "full" : "video"}`,
      planes: layout.map(({ offset, stride }, index) => ({
        bytes: buffer.subarray(offset),
        rowStride: stride,
        pixelStride: FORMATS[format][index],
      })),
    };
  };
}
