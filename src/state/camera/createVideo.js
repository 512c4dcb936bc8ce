// Records video whenever the running source has any, so that a press can reach into the past.
import { createVideoBuffer } from "../../media/video/videoBuffer.js";

export function createVideo({ clock, files, createVideoRecorder }, { camera, isRepeating }) {
  const buffer = createVideoBuffer({
    files,
    now: clock.now,
    readCamera: () => ({ fps: camera.store.getState().source?.fps, isRepeating: isRepeating() }),
  });

  return {
    /**
     * Keeps the recording from `fromMs` on (device clock, up to 5 s ago) for 65 s, and returns `{ cut, release }`.
     * `cut({ startMs = fromMs, endMs, path, limitBytes })` waits for those frames, writes them as an MP4, and ends the
     * hold. It resolves to `{ times, gaps, alignment, isAligned }`, or to null where there is no video; it never rejects.
     */
    holdVideo: buffer.hold,
    followSource: (source) =>
      buffer.switchRecorder(source?.video && ((onChange) => createVideoRecorder(source, onChange))),
    addBand: buffer.push,
  };
}
