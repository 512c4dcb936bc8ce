// The Record button, and Keep recording.
import { createStore } from "zustand";
import { openWindow } from "../../capture/window.js";
import { MIN_FPS } from "../../timing/frameRate.js";
import { selectIsTooSlow } from "../camera/createCamera";

const LOW_SPACE_BYTES = 200e6;
/** How long after its end a window waits for frames that are on their way. */
const LATE_FRAMES_MS = 500;
/** Keep recording presses this often, so that its 4 s windows overlap by a second. */
const REPEAT_MS = 3000;

/** While this holds, the guide, the focus and the rate stay as they are. */
export const selectIsWindowOpen = ({ presses }) => presses.some(({ isOpen }) => isOpen);

export const selectIsRecording = ({ presses, keepRecording }) => keepRecording || presses.length > 0;

export function createRecorder(
  { clock, files, haptics },
  { camera, video: { holdVideo }, races, settings, finishCapture, showToast },
) {
  const store = createStore(() => ({
    /** Presses whose slit image is not yet stored: `{ raceId, pressMs, isOpen }`, on the device clock. */
    presses: [],
    keepRecording: false,
    /** The capture that Result should open next. */
    finished: null,
  }));
  const openWindows = new Set();
  let repeatTimer;

  const changePresses = (change) => store.setState(({ presses }) => ({ presses: change(presses) }));

  async function warnOfLowSpace() {
    const bytes = await files.freeBytes();
    if (bytes < LOW_SPACE_BYTES)
      showToast(`Only ${Math.floor(bytes / 1e6)} MB of space is left. Free some soon.`, "warning");
  }

  /** Resolves to the new capture's id, or to null after saying why there is none. */
  async function capture(pressMs, onClosed) {
    const window = openWindow(camera.ring, pressMs);
    const video = holdVideo(window.startMs);
    const race = races.raceAt(pressMs);
    const { slitWidthPx, direction } = settings.store.getState();
    const timer = setTimeout(window.close, window.endMs + LATE_FRAMES_MS - clock.now());
    const isThis = (press) => press.pressMs === pressMs;
    openWindows.add(window);
    changePresses((presses) => [...presses, { raceId: race.id, pressMs, isOpen: true }]);
    warnOfLowSpace();

    const bands = await window.bands;
    clearTimeout(timer);
    openWindows.delete(window);
    changePresses((presses) => presses.map((press) => (isThis(press) ? { ...press, isOpen: false } : press)));
    onClosed?.();
    try {
      if (bands.length < 2) throw new Error("The camera delivered no frames.");
      if (!races.raceById(race.id)) throw new Error("Its race was deleted.");
      return await finishCapture({ window, bands, race, settings: { slitWidthPx, direction }, video });
    } catch (error) {
      video.release();
      showToast(`Nothing was recorded. ${error.message}`, "error");
      return null;
    } finally {
      changePresses((presses) => presses.filter((press) => !isThis(press)));
    }
  }

  function refusal() {
    const status = camera.store.getState();
    if (!status.isOn) return "The camera is off. Open Capture to record.";
    if (selectIsTooSlow(status))
      return `Record needs at least ${MIN_FPS} frames a second. Add light, or restart the app.`;
    return null;
  }

  /** `atMs` is the press, on the device clock. */
  async function pressRecord(atMs) {
    if (openWindows.size > 0) return showToast("Already recording: that press was ignored.");
    if (refusal()) return showToast(refusal(), "warning");
    haptics.thump();
    const captureId = await capture(atMs, haptics.success);
    if (captureId && !store.getState().keepRecording) store.setState({ finished: { captureId } });
  }

  function repeatFrom(pressMs) {
    if (!refusal()) capture(pressMs);
    repeatTimer = setTimeout(() => repeatFrom(pressMs + REPEAT_MS), pressMs + REPEAT_MS - clock.now());
  }

  function setKeepRecording(isOn) {
    clearTimeout(repeatTimer);
    if (isOn && refusal()) return showToast(refusal(), "warning");
    const wasOn = store.getState().keepRecording;
    store.setState({ keepRecording: isOn });
    const nowMs = clock.now();
    if (isOn) repeatFrom(nowMs);
    // Switched off between two windows, the moments since the last one's end would otherwise be lost.
    else if (wasOn && openWindows.size === 0 && !refusal()) capture(nowMs);
  }

  /** No more frames will come: saves what there is. */
  function closeWindows() {
    setKeepRecording(false);
    openWindows.forEach((window) => window.close());
  }

  return { store, pressRecord, setKeepRecording, closeWindows };
}
