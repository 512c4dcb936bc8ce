// Records video whenever the running source has any, so that a press can reach into the past.
import { clock } from "../device/clock";
import { files } from "../device/files";
import { clearLeftoverRecordings, createRecorder } from "../device/video/recorders";
import { createDeck } from "../media/video/deck.js";
import { ring, useCameraStore } from "./cameraStore";
import { useRecordStore } from "./recordStore";

const deck = createDeck({
  files,
  now: clock.now,
  readCamera: () => ({
    fps: useCameraStore.getState().source?.fps,
    isRepeating: useRecordStore.getState().keepRecording,
  }),
});

/**
 * Keeps the recording from `fromMs` on (device clock, up to 2 s ago) for 65 s, and returns `{ cut, release }`.
 * `cut({ startMs = fromMs, endMs, path })` waits for those frames, writes them as an MP4, and ends the hold. It resolves
 * to `{ times, gaps, tie }`, or to null where there is no video; it never rejects. Its option `limitBytes`, a number or
 * the promise of one, bounds the file's frames.
 */
export const holdVideo = deck.hold;

export function watchVideo() {
  // A leftover that cannot be deleted is tried again at the next start.
  clearLeftoverRecordings().catch(() => {});
  const follow = (source) => deck.use(source?.video && ((onChange) => createRecorder(source, onChange)));
  follow(useCameraStore.getState().source);
  useCameraStore.subscribe(({ source }, before) => source !== before.source && follow(source));
  ring.subscribe(deck.push);
}
