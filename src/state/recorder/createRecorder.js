// The Record button, and Keep recording.
import * as z from "zod/mini";
import { createStore } from "zustand";
import { AFTER_PRESS_MS, BEFORE_PRESS_MS } from "../../capture/window.js";
import { RING_MS } from "../../scan/ring.js";
import { MIN_FPS } from "../../timing/frameRate.js";
import { selectIsTooSlow } from "../camera/createCamera";
import { createDrafts } from "./createDrafts";
import { createKeepRecording } from "./createKeepRecording";
import { createLineWatch } from "./createLineWatch";
import { recordWindow } from "./recordWindow";

const LOW_SPACE_BYTES = 200e6;
/** How long after its end a window waits for frames that are on their way. */
const LATE_FRAMES_MS = 500;

const Stored = z.object({ run: z.nullable(z.object({ id: z.string(), seenMs: z.number() })) });

/** While this holds, the guide, the focus and the rate stay as they are. */
export const selectIsWindowOpen = ({ presses }) => presses.some(({ isOpen }) => isOpen);

export const selectIsRecording = ({ presses, keepRecording }) => keepRecording || presses.length > 0;

/** For the camera's store: why nothing can be recorded, or null. */
export function selectRefusal(status) {
  if (!status.isOn) return "The camera is off. Open Capture to record.";
  if (status.problem) return "The camera is not running, so nothing can be recorded.";
  if (selectIsTooSlow(status))
    return `Record needs at least ${MIN_FPS} frames a second. Add light, or restart the app.`;
  return null;
}

export function createRecorder(devices, services) {
  const { clock, files, haptics } = devices;
  const { camera, presence, races, storage, showToast } = services;
  const store = createStore(() => ({
    /** What is being filmed and is not yet stored: `{ raceId, pressMs, isOpen }`, on the device clock. */
    presses: [],
    keepRecording: false,
    /** While Keep recording is on: its run, and when that last saw a frame. */
    run: null,
    /** The capture that Result should open next. */
    finished: null,
  }));
  storage.keepState(store, "recorder", Stored);
  const line = createLineWatch();
  const openDraft = createDrafts(store, services);
  const kept = { untilMs: -Infinity };
  const waits = new Set();

  /** Calls `then` once a frame from `atMs` or later has come, or none will. */
  function waitForFrame(atMs, then) {
    const wait = { atMs, finish: () => wait.cancel() && then() };
    const timer = setTimeout(wait.finish, camera.store.getState().isOn ? atMs + LATE_FRAMES_MS - clock.now() : 0);
    wait.cancel = () => clearTimeout(timer) ?? waits.delete(wait);
    waits.add(wait);
    return wait;
  }

  async function warnOfLowSpace() {
    const bytes = await files.freeBytes();
    if (bytes < LOW_SPACE_BYTES)
      showToast(`Only ${Math.floor(bytes / 1e6)} MB of space is left. Free some soon.`, "warning");
  }

  const shared = { ...services, line, openDraft, kept, waitForFrame, warnOfLowSpace };
  const keeper = createKeepRecording(devices, store, shared);

  /** Under Keep recording a press only makes sure that its window is kept, whatever the motion gate says. */
  function keepWindow(pressMs) {
    const press = { raceId: races.raceAt(pressMs).id, pressMs, isOpen: true };
    keeper.keep({ fromMs: pressMs - BEFORE_PRESS_MS, toMs: pressMs + AFTER_PRESS_MS });
    store.setState(({ presses }) => ({ presses: [...presses, press] }));
    waitForFrame(pressMs + AFTER_PRESS_MS, () => {
      store.setState(({ presses }) => ({ presses: presses.filter((other) => other !== press) }));
      haptics.success();
    });
  }

  /** `atMs` is the press, on the device clock. */
  async function pressRecord(atMs) {
    if (selectIsWindowOpen(store.getState())) return showToast("Already recording: that press was ignored.");
    const status = camera.store.getState();
    // A camera that has only just failed has the finish in the strip still.
    const hasFrames = status.isOn && camera.ring.since(Math.max(kept.untilMs, atMs - RING_MS)).length > 1;
    const refusal = selectRefusal(hasFrames ? { ...status, problem: null } : status);
    if (refusal) return showToast(refusal, "warning");
    haptics.thump();
    warnOfLowSpace();
    if (keeper.isRunning()) return keepWindow(atMs);
    const captureId = await recordWindow(shared, atMs, haptics.success);
    if (captureId && !keeper.isRunning()) store.setState({ finished: { captureId } });
  }

  function setKeepRecording(isOn) {
    if (isOn === store.getState().keepRecording) return;
    const refusal = isOn && selectRefusal(camera.store.getState());
    if (refusal) showToast(refusal, "warning");
    else if (isOn) keeper.switchOn();
    else keeper.switchOff();
  }

  /** Call it when the camera's source or its being on changes. Where no more frames will come, what there is is saved. */
  async function followCamera() {
    const { isOn, source } = camera.store.getState();
    const { isInFront } = presence.store.getState();
    if (source) return;
    line.noteOutage(isInFront ? "camera" : "background");
    keeper.pause();
    if (isOn) return;
    waits.forEach((wait) => wait.finish());
    // The camera also goes off for an instant between two sources.
    await Promise.resolve();
    if (isInFront && !camera.store.getState().isOn && store.getState().keepRecording)
      showToast("Keep recording waits until you are back in Capture.", "warning");
  }

  function addBand(band) {
    line.addBand(band);
    keeper.addBand(band);
    waits.forEach((wait) => band.timestampMs >= wait.atMs && wait.finish());
  }

  const { followRaces, resume } = keeper;
  return { store, pressRecord, setKeepRecording, addBand, followCamera, followRaces, resume };
}
