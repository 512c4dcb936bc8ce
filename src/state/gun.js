// The starting gun: arming, Fire, Cancel and Recall.
import { AppState } from "react-native";
import { haptics } from "../device/haptics";
import { openGunSpeaker } from "../device/sound/gunSpeaker";
import { playBriefly } from "../device/sound/playBriefly";
import { raiseVolume } from "../device/systemVolume";
import { RECALL_MS } from "../timing/gunPlan.js";
import { sleep } from "../utils/waiting.js";
import { shoot } from "./gunShot";
import { useGunStore } from "./gunStore";
import { useSettingsStore } from "./settingsStore";
import { resetRace } from "./stopwatch";
import { showToast } from "./toastStore";

const PREVIEW_VOLUME = 0.15;

let isArmed = false;
/** The loaded sounds, while the gun is armed or its shot still sounds. */
let speaker = null;
/** The AbortController of the shot, recall or preview that is under way. One sounds at a time. */
let sounding = null;
let recallTimer;

useGunStore.subscribe(({ lastShot }, before) => {
  if (lastShot === before.lastShot) return;
  clearTimeout(recallTimer);
  if (lastShot) recallTimer = setTimeout(() => useGunStore.setState({ lastShot: null }), RECALL_MS);
});

/** Stops whatever sounds, and runs `work(signal)` until it ends or the app goes to the background. */
async function takeTurn(work) {
  sounding?.abort();
  const turn = (sounding = new AbortController());
  const watch = AppState.addEventListener("change", (state) => state === "background" && turn.abort());
  try {
    await work(turn.signal);
  } finally {
    turn.abort();
    watch.remove();
  }
}

function closeSpeaker() {
  speaker?.close();
  speaker = null;
}

function loadSpeaker() {
  if (speaker) return speaker;
  const opened = (speaker = openGunSpeaker(useSettingsStore.getState().gunSound));
  // Fire loads it anew, and reports the failure if it comes again.
  opened.ready.catch(() => speaker === opened && closeSpeaker());
  return opened;
}

/** Has no effect once the sound has been asked for: it may already be on its way to the athletes. */
export function cancelShot() {
  if (useGunStore.getState().stage === "waiting") sounding.abort();
}

/** Loads and warms the gun. The returned function cancels a shot that is still to come, and unloads it. */
export function armGun() {
  isArmed = true;
  loadSpeaker();
  return () => {
    isArmed = false;
    if (useGunStore.getState().stage === "ready") closeSpeaker();
    else cancelShot();
  };
}

export async function fireGun() {
  if (!isArmed || useGunStore.getState().stage !== "ready") return;
  useGunStore.setState({ stage: "waiting", lastShot: null });
  try {
    await takeTurn((signal) => shoot(loadSpeaker(), signal));
  } catch (error) {
    haptics.warning();
    showToast(`The gun did not fire, and no clock started. ${error.message} Try again.`, "error");
  }
  // Fresh players for each shot: closing silences one that was cut short, or that might yet start by itself.
  closeSpeaker();
  useGunStore.setState({ stage: "ready", cue: null });
  if (isArmed) loadSpeaker();
}

async function soundRecall(signal) {
  const volume = raiseVolume();
  try {
    await volume.reached;
    const { gunSound, gunDelayMs } = useSettingsStore.getState();
    await playBriefly(gunSound, { times: 2, signal });
    await sleep(gunDelayMs, signal);
  } finally {
    volume.restore();
  }
}

/** A false start: a double shot, and the race that the last shot started is idle again. */
export function recallStart() {
  const { lastShot } = useGunStore.getState();
  if (!lastShot) return;
  useGunStore.setState({ lastShot: null });
  if (lastShot.startedRace) {
    resetRace(lastShot.raceId);
    showToast("False start. The race is ready to start again.");
  }
  takeTurn(soundRecall).catch(() => showToast("The recall did not sound. Call the athletes back.", "error"));
}

/** Plays a gun sound gently, and leaves the system's volume alone. */
export function previewSound(name) {
  takeTurn((signal) => playBriefly(name, { volume: PREVIEW_VOLUME, signal })).catch((error) =>
    showToast(error.message, "error"),
  );
}
