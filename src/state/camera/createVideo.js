// Records video whenever the running source has any, so that a press can reach into the past.
import { createDeck } from "../../media/video/deck.js";

export function createVideo({ clock, files, createVideoRecorder }, { camera, isRepeating }) {
  const deck = createDeck({
    files,
    now: clock.now,
    readCamera: () => ({ fps: camera.store.getState().source?.fps, isRepeating: isRepeating() }),
  });

  return {
    /**
     * Keeps the recording from `fromMs` on (device clock, up to 2 s ago) for 65 s, and returns `{ cut, release }`.
     * `cut({ startMs = fromMs, endMs, path })` waits for those frames, writes them as an MP4, and ends the hold. It resolves
     * to `{ times, gaps, tie }`, or to null where there is no video; it never rejects. Its option `limitBytes`, a number or
     * the promise of one, bounds the file's frames.
     */
    holdVideo: deck.hold,
    followSource: (source) => deck.use(source?.video && ((onChange) => createVideoRecorder(source, onChange))),
    addBand: deck.push,
  };
}
