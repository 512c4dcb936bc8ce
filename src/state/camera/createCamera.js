// The one camera session: on while a screen holds it and the app is in front.
import { createStore } from "zustand";
import { rateBelow } from "../../device/camera/rates";
import { createRing } from "../../scan/ring.js";
import { MIN_FPS } from "../../timing/frameRate.js";
import { fallsShort, RATE_SPAN_MS } from "../../timing/rateMeter.js";
import { createFocus } from "./createFocus";
import { CHECK_MS, runSource } from "./runSource";

/** The waits before each further try at a camera that has failed. The last one repeats. */
const RETRY_MS = [0, 1000, 2000];
/** A burst of drops stays in the measurement for its whole span, so only a longer shortfall lowers the rate. */
const SHORT_CHECKS = RATE_SPAN_MS / CHECK_MS;

const OFF = {
  /** Whether a screen wants frames and the app is in front. It stays true while the camera restarts. */
  isOn: false,
  /** The running FrameSource. */
  source: null,
  /** Measured from timestamps; null until known. */
  fps: null,
  /** Upright, as the frames themselves have it. It outlasts a restart, so that the guide stays in place. */
  frameSize: { width: 720, height: 1280 },
  /** How the camera's stamps reach the device clock (see `watchFrameClock`); null until known, and for the demo. */
  clockMapping: null,
  /** The bound on the camera's delay for the latest frames; null if unknown. */
  clockErrorMs: null,
  /** The tapped spot, `{ point, status, shutterS }`, where `status` is "focusing", "held" or "failed". */
  focus: null,
  /** The rate aimed for: the target, or without one the camera's best. */
  wantedFps: null,
  /** Why there are no frames: `{ reason, message }`, where `reason` is as for `cameraError`, or "stopped". */
  problem: null,
};

export const selectIsTooSlow = ({ fps }) => fps !== null && fps < MIN_FPS;

/** `activity` tells what the camera's users are doing: `isWindowOpen()`, `isRecording()` and `isRaceUnderWay()`. */
export function createCamera(
  { openCameraSource, openDemoSource },
  { presence, races: { currentRace }, settings, clockSettled, activity },
) {
  const store = createStore(() => OFF);
  /** The running source's last seconds, stamped on the device clock. */
  const ring = createRing();
  const { focusAt, focusAgain: onFlowing } = createFocus(store);
  const holds = new Set();
  /** Android's prompt sends the app to the background and back, so asking on every return would never end. */
  let mayAsk = false;
  /** `{ isDemo, targetFps, lowerFps, withVideo, failures, shortChecks, stop }` while the camera is on. */
  let session = null;
  let guideX = null;
  let isUpdating = false;

  const isHeldWith = (option) => [...holds].some((hold) => hold[option]);

  function getStartMs() {
    const race = currentRace();
    return race && race.startEpochMs !== null ? race.startEpochMs - race.clockOffsetMs : null;
  }

  async function openSource(callbacks) {
    const { isDemo, targetFps, lowerFps, withVideo } = session;
    const options = { ...callbacks, guideX, targetFps: lowerFps ?? targetFps };
    if (isDemo) return openDemoSource({ ...options, getStartMs });
    const opening = openCameraSource({ ...options, withVideo, mayAsk });
    mayAsk = false;
    return opening;
  }

  function run() {
    session.stop?.();
    session.shortChecks = 0;
    session.stop = runSource(openSource, { store, ring, clockSettled, onOpened, onFlowing, onCheck, onFailure });
  }

  /** Asks less of a camera that sent nothing: no video, then a lower rate. Below the lowest it starts over. */
  function fallBack({ video, fps }) {
    if (video && session.withVideo) session.withVideo = false;
    else Object.assign(session, { withVideo: true, lowerFps: rateBelow(fps) });
  }

  function onFailure({ reason = "stopped", message }, silentSource) {
    session.stop();
    if (silentSource && reason === "stopped") fallBack(silentSource);
    // A browser with no camera has not asked yet, and without asking it would only say that it has no permission.
    mayAsk ||= reason === "unavailable";
    store.setState({ problem: { reason, message } });
    const timer = setTimeout(run, RETRY_MS[session.failures++] ?? RETRY_MS.at(-1));
    session.stop = () => clearTimeout(timer);
  }

  /** A restart loses about a second of frames, so it waits for a time when no finish can be on its way. */
  function mayRestart() {
    if (activity.isRecording() || isHeldWith("steady")) return false;
    return !activity.isRaceUnderWay() || selectIsTooSlow(store.getState());
  }

  function onCheck() {
    const { source, fps } = store.getState();
    if (fps === null) return;
    session.failures = 0;
    session.shortChecks = fallsShort(fps, source.fps) ? session.shortChecks + 1 : 0;
    const lowerFps = rateBelow(source.fps);
    // A camera may come back at the rate that it had, and asking again would change nothing.
    const canStepDown = !session.isDemo && lowerFps && lowerFps !== session.lowerFps;
    if (!canStepDown || session.shortChecks <= SHORT_CHECKS || !mayRestart()) return;
    session.lowerFps = lowerFps;
    run();
  }

  function followGuide() {
    const wanted = currentRace()?.guideX ?? 0.5;
    if (wanted === guideX) return;
    guideX = wanted;
    store.getState().source?.setGuide(guideX);
  }

  function endSession() {
    const { stop } = session;
    session = null;
    stop();
    ring.clear();
  }

  function followWishes() {
    const isOn = presence.store.getState().isInFront && holds.size > 0;
    const isDemo = !isHeldWith("realCamera") && (currentRace()?.isDemo ?? false);
    const { targetFps } = settings.store.getState();
    if (session && (!isOn || isDemo !== session.isDemo)) {
      endSession();
      // Going off closes any open Record window, which must not take another source's frames.
      store.setState({ isOn: false, problem: null });
    }
    if (session && targetFps !== session.targetFps && !activity.isWindowOpen()) endSession();
    if (session || !isOn) return;
    session = { isDemo, targetFps, withVideo: true, failures: 0 };
    store.setState({ isOn, wantedFps: targetFps });
    run();
  }

  /** Call it when the open race, the settings, the recording or the app's place in front changes. */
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
  function holdCamera({ realCamera = false, steady = false } = {}) {
    const hold = { realCamera, steady };
    mayAsk ||= holds.size === 0 || realCamera;
    holds.add(hold);
    update();
    return () => {
      holds.delete(hold);
      update();
    };
  }

  function onOpened(source) {
    source.setGuide(guideX);
    const wantedFps = store.getState().wantedFps ?? Math.round(source.fps);
    store.setState({ source, frameSize: source.frameSize, wantedFps });
  }

  return { store, ring, holdCamera, focusAt, update };
}
