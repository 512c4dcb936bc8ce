// The one camera session: on while a screen holds it and the app is in front.
import { AppState } from "react-native";
import { openCameraSource } from "../device/camera/cameraSource";
import { rateBelow } from "../device/camera/rates";
import { clock } from "../device/clock";
import { openDemoSource } from "../device/demo/demoSource";
import { fallsShort, RATE_SPAN_MS } from "../timing/rateMeter.js";
import { CHECK_MS, runSource } from "./cameraRun";
import { ring, selectIsTooSlow, useCameraStore } from "./cameraStore";
import { useCaptureStore } from "./captureStore";
import { currentRace, onRaceClock, useRaceStore } from "./raceStore";
import { useRecordStore } from "./recordStore";
import { useSettingsStore } from "./settingsStore";
import { useStartClipStore } from "./startClipStore";

/** The waits before each further try at a camera that has failed. The last one repeats. */
const RETRY_MS = [0, 1000, 2000];
/** A burst of drops stays in the measurement for its whole span, so only a longer shortfall lowers the rate. */
const SHORT_CHECKS = RATE_SPAN_MS / CHECK_MS;
/** Stop only freezes the display, and the rest of the field may finish for this long after it. */
const AFTER_STOP_MS = 60000;

const holds = new Set();
let isInFront = true;
/** Android's prompt sends the app to the background and back, so asking on every return would never end. */
let mayAsk = false;
/** `{ isDemo, targetFps, lowerFps, failures, shortChecks, stop }` while the camera is on. */
let session = null;
let guideX = null;
let isUpdating = false;

const isHeldWith = (option) => [...holds].some((hold) => hold[option]);

/** For the record store. While this holds, the guide, the focus and the rate stay as they are. */
export const selectIsWindowOpen = ({ presses }) => presses.some(({ isOpen }) => isOpen);

function getStartMs() {
  const race = currentRace();
  return race && race.startEpochMs !== null ? race.startEpochMs - race.clockOffsetMs : null;
}

async function openSource(callbacks) {
  const { isDemo, targetFps, lowerFps } = session;
  const options = { ...callbacks, guideX, targetFps: lowerFps ?? targetFps };
  if (isDemo) return openDemoSource({ ...options, getStartMs });
  const opening = openCameraSource({ ...options, mayAsk });
  mayAsk = false;
  return opening;
}

function run() {
  session.stop?.();
  session.shortChecks = 0;
  session.stop = runSource(openSource, { onCheck, onFailure });
}

function onFailure({ reason = "stopped", message }) {
  session.stop();
  // A browser with no camera has not asked yet, and without asking it would only say that it has no permission.
  mayAsk ||= reason === "unavailable";
  useCameraStore.setState({ problem: { reason, message } });
  const timer = setTimeout(run, RETRY_MS[session.failures++] ?? RETRY_MS.at(-1));
  session.stop = () => clearTimeout(timer);
}

function isUnderWay(race) {
  if (race.state === "stopped") return onRaceClock(race, clock.now()) - race.stopEpochMs < AFTER_STOP_MS;
  // A race whose start was recorded stays idle until its time zero is picked.
  return (
    race.state === "running" ||
    Object.values(useStartClipStore.getState().clips).some(({ raceId }) => raceId === race.id)
  );
}

/** A restart loses about a second of frames, so it waits for a time when no finish can be on its way. */
function mayRestart() {
  const { presses, keepRecording } = useRecordStore.getState();
  const isSaving = Object.values(useCaptureStore.getState().captures).some(({ pending }) => pending.length > 0);
  if (presses.length > 0 || keepRecording || isSaving || isHeldWith("steady")) return false;
  const race = currentRace();
  return !race || !isUnderWay(race) || selectIsTooSlow(useCameraStore.getState());
}

function onCheck() {
  const { source, fps } = useCameraStore.getState();
  if (fps === null) return;
  session.failures = 0;
  session.shortChecks = fallsShort(fps, source.fps) ? session.shortChecks + 1 : 0;
  const lowerFps = rateBelow(source.fps);
  // A camera may come back at the rate that it had, and asking again would change nothing.
  const canStepDown = !session.isDemo && lowerFps && lowerFps !== session.lowerFps;
  if (!canStepDown || session.shortChecks <= SHORT_CHECKS || !mayRestart()) return;
  session.lowerFps = lowerFps;
  ring.clear();
  run();
}

function followGuide() {
  const wanted = currentRace()?.guideX ?? 0.5;
  if (wanted === guideX) return;
  guideX = wanted;
  useCameraStore.getState().source?.setGuide(guideX);
  // One image shows one line: a time read where the guide used to be would be wrong.
  ring.clear();
}

function endSession() {
  const { stop } = session;
  session = null;
  stop();
  ring.clear();
}

function followWishes() {
  const isOn = isInFront && holds.size > 0;
  const isDemo = !isHeldWith("realCamera") && (currentRace()?.isDemo ?? false);
  const { targetFps } = useSettingsStore.getState();
  if (session && (!isOn || isDemo !== session.isDemo)) {
    endSession();
    // Going off closes any open Record window, which must not take another source's frames.
    useCameraStore.setState({ isOn: false, problem: null });
  }
  if (session && targetFps !== session.targetFps && !selectIsWindowOpen(useRecordStore.getState())) endSession();
  if (session || !isOn) return;
  session = { isDemo, targetFps, failures: 0 };
  useCameraStore.setState({ isOn, wantedFps: targetFps });
  run();
}

function update() {
  // Those who hear that the camera has gone off change the stores that lead here, and must all hear it first.
  if (isUpdating) return;
  isUpdating = true;
  try {
    followGuide();
    followWishes();
  } finally {
    isUpdating = false;
  }
}

/**
 * Keeps the camera on until the returned function is called. With `realCamera` the demo race never stands in for it,
 * and with `steady` it is not restarted to lower its rate.
 */
export function holdCamera({ realCamera = false, steady = false } = {}) {
  const hold = { realCamera, steady };
  mayAsk ||= holds.size === 0 || realCamera;
  holds.add(hold);
  update();
  return () => {
    holds.delete(hold);
    update();
  };
}

export function watchCamera() {
  isInFront = AppState.currentState !== "background";
  AppState.addEventListener("change", (state) => {
    // "inactive" is a prompt or a swipe from the edge on iOS, and the camera runs on behind it.
    if (state !== "inactive") isInFront = state === "active";
    update();
  });
  for (const store of [useRaceStore, useSettingsStore, useRecordStore]) store.subscribe(update);
  useCameraStore.subscribe(({ source, wantedFps }, before) => {
    if (!source || source === before.source) return;
    source.setGuide(guideX);
    if (wantedFps === null) useCameraStore.setState({ wantedFps: Math.round(source.fps) });
  });
}
