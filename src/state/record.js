// The Record button, and Keep recording.
import { AppState } from "react-native";
import { openWindow } from "../capture/window.js";
import { clock } from "../device/clock";
import { files } from "../device/files";
import { haptics } from "../device/haptics";
import { MIN_FPS } from "../timing/frameRate.js";
import { ring, selectIsTooSlow, useCameraStore } from "./cameraStore";
import { finishCapture } from "./finishCapture";
import { currentRace, raceById } from "./raceStore";
import { useRecordStore } from "./recordStore";
import { useSettingsStore } from "./settingsStore";
import { showToast } from "./toastStore";
import { holdVideo } from "./video";

const LOW_SPACE_BYTES = 200e6;
/** How long after its end a window waits for frames that are on their way. */
const LATE_FRAMES_MS = 500;
/** Keep recording presses this often, so that its 4 s windows overlap by a second. */
const REPEAT_MS = 3000;

const openWindows = new Set();
let repeatTimer;

const changePresses = (change) => useRecordStore.setState(({ presses }) => ({ presses: change(presses) }));

async function warnOfLowSpace() {
  const bytes = await files.freeBytes();
  if (bytes < LOW_SPACE_BYTES)
    showToast(`Only ${Math.floor(bytes / 1e6)} MB of space is left. Free some soon.`, "warning");
}

/** Resolves to the new capture's id, or to null after saying why there is none. */
async function capture(pressMs, onClosed) {
  const window = openWindow(ring, pressMs);
  const video = holdVideo(window.startMs);
  const race = currentRace();
  const { slitWidthPx, direction } = useSettingsStore.getState();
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
    if (!raceById(race.id)) throw new Error("Its race was deleted.");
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
  const camera = useCameraStore.getState();
  if (!camera.isOn) return "The camera is off. Open Capture to record.";
  if (selectIsTooSlow(camera))
    return `Record needs at least ${MIN_FPS} frames a second. Add light, or restart the app.`;
  return null;
}

/** `atMs` is the press, on the device clock. */
export async function pressRecord(atMs) {
  if (openWindows.size > 0) return showToast("Already recording: that press was ignored.");
  if (refusal()) return showToast(refusal(), "warning");
  haptics.thump();
  const captureId = await capture(atMs, haptics.success);
  if (captureId && !useRecordStore.getState().keepRecording) useRecordStore.setState({ finished: { captureId } });
}

function repeatFrom(pressMs) {
  if (!refusal()) capture(pressMs);
  repeatTimer = setTimeout(() => repeatFrom(pressMs + REPEAT_MS), pressMs + REPEAT_MS - clock.now());
}

export function setKeepRecording(isOn) {
  clearTimeout(repeatTimer);
  if (isOn && refusal()) return showToast(refusal(), "warning");
  const wasOn = useRecordStore.getState().keepRecording;
  useRecordStore.setState({ keepRecording: isOn });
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

export function watchRecording() {
  AppState.addEventListener("change", (state) => state === "background" && closeWindows());
  useCameraStore.subscribe(({ isOn }, before) => before.isOn && !isOn && closeWindows());
}
