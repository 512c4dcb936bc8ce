// What runs on the camera's own thread, for every frame.
import { scheduleOnRN } from "react-native-worklets";
import { cutBand } from "../../scan/band.js";

/** The clockwise turn that stands a buffer upright, by its `orientation`. */
const ROTATIONS = { up: 0, left: 90, down: 180, right: 270 };

/** A VisionCamera frame as `cutBand` takes it. The planes are the camera's own memory, and die with the frame. */
function readFrame(frame, isIos) {
  "worklet";
  const range = frame.pixelFormat === "yuv-420-8-bit-video" ? "video" : "full";
  return {
    // Seconds on iOS, nanoseconds on Android.
    timestampMs: isIos ? frame.timestamp * 1000 : frame.timestamp / 1e6,
    width: frame.width,
    height: frame.height,
    rotation: ROTATIONS[frame.orientation],
    // Frames do not name their matrix. iOS's HD formats use BT.709, and Android's camera JFIF, which is BT.601.
    colour: `${isIos ? "bt709" : "bt601"}-${range}`,
    planes: frame.getPlanes().map((plane, index) => {
      const rowStride = plane.bytesPerRow;
      // iOS gives Y and interleaved UV. Android gives Y, U and V, each with its padding counted into its width.
      const pixelStride = isIos ? index + 1 : Math.round(rowStride / plane.width);
      return { bytes: new Uint8Array(plane.getPixelBuffer()), rowStride, pixelStride };
    }),
  };
}

/**
 * Returns the worklet for each frame. It reads the guide from the synchronizable `guide`, and calls
 * `post(band, rotation)` on the JS thread with the band still on the camera's clock.
 */
export function createFrameWorklet({ isIos, fps, guide, post }) {
  return (frame) => {
    "worklet";
    try {
      const raw = readFrame(frame, isIos);
      scheduleOnRN(post, cutBand(raw, guide.getBlocking(), fps), raw.rotation);
    } finally {
      frame.dispose();
    }
  };
}
