// The FrameSource for a browser's camera.
import { cutBand } from "../../scan/band.js";
import { watchFrameClock } from "../../timing/frameClock.js";
import { createFrameReader } from "./webFrames";
import { openStream } from "./webStream";

/** Frames wait here while the page is busy. */
const QUEUED_FRAMES = 120;

const FILL = { width: "100%", height: "100%", objectFit: "fill" };

async function openCameraSource(clock, { guideX, targetFps, mayAsk, onBand, onError }) {
  const stream = await openStream({ targetFps, mayAsk });
  const [track] = stream.getVideoTracks();
  const { width, height, frameRate } = track.getSettings();
  const frames = new window.MediaStreamTrackProcessor({ track, maxBufferSize: QUEUED_FRAMES }).readable.getReader();
  const readFrame = createFrameReader();
  // Frames are stamped on the system's clock, which a page cannot read.
  const findMapping = watchFrameClock([]);
  const listeners = new Set();
  const showStream = (element) => void (element && (element.srcObject = stream));

  const source = {
    kind: "web",
    fps: Math.round(frameRate),
    frameSize: { width, height },
    clockMapping: null,
    Preview: () => <video ref={showStream} autoPlay muted playsInline style={FILL} />,
    video: {
      kind: "frames",
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    setGuide: (x) => void (guideX = x),
    ...(track.getCapabilities().torch && {
      setTorch: (torch) => track.applyConstraints({ ...track.getConstraints(), advanced: [{ torch }] }),
    }),
    close() {
      track.stop();
      frames.cancel();
    },
  };

  async function deliver(videoFrame) {
    const stampMs = videoFrame.timestamp / 1000;
    source.clockMapping = findMapping(stampMs, performance.now());
    if (!source.clockMapping) return;
    const timestampMs = clock.fromMonotonic(stampMs + source.clockMapping.offsetMs);
    const frame = { ...(await readFrame(videoFrame)), timestampMs };
    listeners.forEach((listener) => listener(videoFrame, timestampMs));
    onBand(cutBand(frame, guideX, source.fps));
  }

  async function pump() {
    for (;;) {
      const { done, value } = await frames.read();
      if (done) throw new Error("The camera was disconnected.");
      await deliver(value).finally(() => value.close());
    }
  }

  pump().catch(onError);
  return source;
}

export const createCameraOpener = (clock) => (options) => openCameraSource(clock, options);
