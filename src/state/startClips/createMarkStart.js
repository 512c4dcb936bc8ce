// The Mark start button.
import { brightnessOf } from "../../capture/start/flash.js";
import { createPeakMeter } from "../../capture/start/peaks.js";
import { selectCurrentRace } from "../races/createRaceBook";

const AFTER_START_MS = 2000;
const LONGEST_MS = 60000;
/** The last frames and samples of a clip are still on their way when it ends. */
const LATE_MS = 250;

export function createMarkStart({ clock, microphone }, services) {
  const {
    startClips: { store, storeClip },
    camera,
    video: { holdVideo },
    races,
    isRecordingFinish,
    showToast,
  } = services;
  const { currentRace } = races;
  const { ring } = camera;
  const { askForMicrophone, openMicrophone } = microphone;
  /** Ends the recording, with the reason; null while there is none. */
  let end = null;
  /** True from the press that begins a clip until its microphone is closed: iOS has one audio session. */
  let isBusy = false;

  /** The demo race is drawn, and the sounds of the room are no part of its start. */
  const isDemo = () => currentRace().isDemo;

  const listen = (meter) =>
    openMicrophone((samples, rate, isAfterBreak) => meter.add(samples, rate, clock.now(), isAfterBreak)).catch(() => {
      showToast("No microphone: this clip has frames only. For sound, allow it in the system settings.", "warning");
    });

  /** Gathers frames and sound from `fromMs`, until the returned function is called with the end. */
  function gather(fromMs) {
    const times = [];
    const brightness = [];
    const meter = createPeakMeter();
    const addBand = (band) => times.push(band.timestampMs) && brightness.push(brightnessOf(band));
    ring.since(fromMs).forEach(addBand);
    const unsubscribe = ring.subscribe((band) => band.timestampMs >= fromMs && addBand(band));
    const listening = isDemo() ? null : listen(meter);

    return (toMs) => {
      unsubscribe();
      listening?.then((close) => close?.());
      const count = times.filter((ms) => ms < toMs).length;
      const frames = count < 2 ? null : { times: times.slice(0, count), brightness: brightness.slice(0, count) };
      return { frames, sound: meter.finish() };
    };
  }

  /** Resolves to "press", "start", "limit" or "camera". A start may be the button's, the gun's or the sync server's. */
  function untilEnd() {
    return new Promise((resolve) => {
      const timers = [setTimeout(() => end("limit"), LONGEST_MS)];
      const unsubscribes = [
        camera.store.subscribe(({ isOn }, before) => before.isOn && !isOn && end("camera")),
        races.store.subscribe((state, before) => {
          const race = selectCurrentRace(state);
          const hasStarted = race?.state === "running" && race.startEpochMs !== before.races[race.id]?.startEpochMs;
          if (hasStarted) timers.push(setTimeout(() => end("start"), AFTER_START_MS));
        }),
      ];
      end = (reason) => {
        end = null;
        timers.forEach(clearTimeout);
        unsubscribes.forEach((unsubscribe) => unsubscribe());
        resolve(reason);
      };
    });
  }

  async function record() {
    const fromMs = clock.now();
    const video = holdVideo(fromMs);
    const finish = gather(fromMs);
    store.setState({ recordingSinceMs: fromMs });
    const reason = await untilEnd();
    const toMs = clock.now();
    // Start may have opened the next heat, and the clip belongs to that.
    const race = currentRace();
    store.setState({ recordingSinceMs: null });
    if (reason !== "camera") await new Promise((resolve) => setTimeout(resolve, LATE_MS));
    const { frames, sound } = finish(toMs);
    try {
      if (!frames && !sound) throw new Error("Neither the camera nor the microphone delivered anything.");
      if (!race) throw new Error("Its race was deleted.");
      return { ...(await storeClip(race, { fromMs, toMs, frames, sound, video })), reason };
    } catch (error) {
      video.release();
      showToast(`The start clip was not saved. ${error.message}`, "error");
      return null;
    }
  }

  /** Begins a clip, or ends the running one. The press that begins one resolves to `{ clipId, hasShot, reason }` or null. */
  async function pressMarkStart() {
    if (end) return end("press");
    if (isBusy) return;
    const { isOn, problem } = camera.store.getState();
    if (!isOn || problem) return void showToast("The camera is not running, so no start can be marked.", "error");
    isBusy = true;
    // The system's question would cut short a finish that is being recorded.
    if (!isDemo() && !isRecordingFinish()) await askForMicrophone().catch(() => {});
    return record().finally(() => (isBusy = false));
  }

  return { pressMarkStart };
}
