// The starting gun: arming, Fire, Cancel and Recall.
import { createStore } from "zustand";
import { RECALL_MS } from "../../timing/gunPlan.js";
import { sleep } from "../../utils/waiting.js";
import { shoot } from "./shoot";

const PREVIEW_VOLUME = 0.15;

const READY = {
  /** "ready"; "waiting" for the shot, which can be cancelled; "firing"; "fired" once the flash is over. */
  stage: "ready",
  /** "3", "2", "1", "walk", "marks", "set", "go" from the flash on, or null. */
  cue: null,
  /** The seconds left of the cue "walk". */
  walkLeftS: 0,
  isFlashing: false,
  /** The shot that can still be recalled: `{ raceId, startedRace }`. */
  lastShot: null,
};

export function createGun(devices, services) {
  const {
    haptics,
    openGunSpeaker,
    playBriefly,
    systemVolume: { raiseVolume },
  } = devices;
  const { races, settings, showToast } = services;
  const store = createStore(() => READY);
  let isArmed = false;
  /** The loaded sounds, while the gun is armed or its shot still sounds. */
  let speaker = null;
  /** The AbortController of the shot, recall or preview that is under way. One sounds at a time. */
  let sounding = null;
  let recallTimer;

  store.subscribe(({ lastShot }, before) => {
    if (lastShot === before.lastShot) return;
    clearTimeout(recallTimer);
    if (lastShot) recallTimer = setTimeout(() => store.setState({ lastShot: null }), RECALL_MS);
  });

  /** Stops whatever sounds, and runs `work(signal)` until it ends or is silenced. */
  async function takeTurn(work) {
    sounding?.abort();
    const turn = (sounding = new AbortController());
    try {
      await work(turn.signal);
    } finally {
      turn.abort();
    }
  }

  function closeSpeaker() {
    speaker?.close();
    speaker = null;
  }

  function loadSpeaker() {
    if (speaker) return speaker;
    const opened = (speaker = openGunSpeaker(settings.store.getState().gunSound));
    // Fire loads it anew, and reports the failure if it comes again.
    opened.ready.catch(() => speaker === opened && closeSpeaker());
    return opened;
  }

  /** Has no effect once the sound has been asked for: it may already be on its way to the athletes. */
  function cancelShot() {
    if (store.getState().stage === "waiting") sounding.abort();
  }

  /** Loads and warms the gun. The returned function cancels a shot that is still to come, and unloads it. */
  function armGun() {
    isArmed = true;
    loadSpeaker();
    return () => {
      isArmed = false;
      if (store.getState().stage === "ready") closeSpeaker();
      else cancelShot();
    };
  }

  async function fireGun() {
    if (!isArmed || store.getState().stage !== "ready") return;
    store.setState({ stage: "waiting", lastShot: null });
    try {
      await takeTurn((signal) => shoot({ ...devices, ...services, store }, loadSpeaker(), signal));
    } catch (error) {
      haptics.warning();
      showToast(`The gun did not fire, and no clock started. ${error.message} Try again.`, "error");
    }
    // Fresh players for each shot: closing silences one that was cut short, or that might yet start by itself.
    closeSpeaker();
    store.setState({ stage: "ready", cue: null, walkLeftS: 0 });
    if (isArmed) loadSpeaker();
  }

  async function soundRecall(signal) {
    const volume = raiseVolume();
    try {
      await volume.reached;
      const { gunSound, gunDelayMs } = settings.store.getState();
      await playBriefly(gunSound, { times: 2, signal });
      await sleep(gunDelayMs, signal);
    } finally {
      volume.restore();
    }
  }

  /** A false start: a double shot, and the race that the last shot started is idle again. */
  function recallStart() {
    const { lastShot } = store.getState();
    if (!lastShot) return;
    store.setState({ lastShot: null });
    if (lastShot.startedRace) {
      races.recallRace(lastShot.raceId);
      showToast("False start. The race is ready to start again.");
    }
    takeTurn(soundRecall).catch(() => showToast("The recall did not sound. Call the athletes back.", "error"));
  }

  /** Plays a gun sound gently, and leaves the system's volume alone. */
  function previewSound(name) {
    takeTurn((signal) => playBriefly(name, { volume: PREVIEW_VOLUME, signal })).catch((error) =>
      showToast(error.message, "error"),
    );
  }

  return { store, armGun, fireGun, cancelShot, recallStart, previewSound, silence: () => sounding?.abort() };
}
