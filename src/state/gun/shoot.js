// One shot, from the press of Fire to the end of its sound.
import { FOLLOW_SHOT_MS, zeroOfShot } from "../../timing/gunOnset.js";
import { planShot } from "../../timing/gunPlan.js";
import { sleep, unlessAborted } from "../../utils/waiting.js";
import { onRaceClock } from "../races/createRaceBook";
import { flash } from "./flash";

/** The system fades a new volume in. */
const VOLUME_RISE_MS = 80;
/** How much of a command must play to show that it is being said. */
const SPOKEN_MS = 100;
const NEARLY_FULL = 0.95;

/** Resolves to the player's expected delay, and the level that the volume reached. */
async function prepare({ audioSession }, speaker, volume, signal) {
  const playDelayMs = await speaker.ready;
  await audioSession.refreshAudioSession();
  await speaker.sounds.shot.cue(signal);
  const level = await volume.reached;
  if (level === 0) throw new Error("The phone's volume is off.");
  await sleep(VOLUME_RISE_MS, signal);
  return { playDelayMs, level };
}

/** Counts down the walk to the start. A gun that cannot sound says so first, while its user is still beside it. */
async function waitForWalk({ clock, store }, walkS, speaker, signal) {
  const untilMs = clock.now() + walkS * 1000;
  for (let leftS = walkS; leftS > 0 && !signal.aborted; leftS--) {
    store.setState({ cue: "walk", walkLeftS: leftS });
    await unlessAborted(speaker.ready, signal);
    await sleep(untilMs - (leftS - 1) * 1000 - clock.now(), signal);
  }
}

async function giveCues({ clock, haptics, store }, cues, { sounds }, { beganMs, preparing, signal }) {
  for (const { cue, afterMs } of cues) {
    await sleep(beganMs + afterMs - clock.now(), signal);
    if (signal.aborted) return;
    store.setState({ cue });
    haptics.thump();
    await preparing;
    await sounds[cue]?.cue(signal);
    await sounds[cue]?.play({ forMs: SPOKEN_MS, signal });
  }
}

/** Without Auto start no clock changes, but the shot can still be made time zero later. */
function keepShot({ currentRace, keepInstant, startRace }, shot, autoStartWithGun) {
  const race = currentRace();
  const { epochMs, errorMs } = zeroOfShot({ ...shot, metres: race.speakerDistanceM ?? 0 });
  const start = { kind: "shot", startSource: "gun", errorMs };
  if (autoStartWithGun) return { raceId: startRace(epochMs, start), startedRace: true };
  keepInstant(race.id, { ...start, epochMs: onRaceClock(race, epochMs) });
  return { raceId: race.id, startedRace: false };
}

/** Resolves when the shot has died away, or soon after `signal` aborts. Rejects, with no clock changed, if it fails. */
export async function shoot(gun, speaker, signal) {
  const { clock, store, races, settings, systemVolume, showToast } = gun;
  const { gunDelayMs, autoStartWithGun } = settings.store.getState();
  const { walkS, cues, shotAfterMs } = planShot(settings.store.getState(), Math.random());
  await waitForWalk(gun, walkS, speaker, signal);
  if (signal.aborted) return;
  const beganMs = clock.now();
  const { shot } = speaker.sounds;
  const volume = systemVolume.raiseVolume();
  try {
    const preparing = unlessAborted(prepare(gun, speaker, volume, signal), signal);
    const [prepared] = await Promise.all([preparing, giveCues(gun, cues, speaker, { beganMs, preparing, signal })]);
    if (signal.aborted) return;
    await sleep(beganMs + shotAfterMs - prepared.playDelayMs - gunDelayMs - clock.now(), signal);
    if (signal.aborted) return;

    store.setState({ stage: "firing" });
    let flashing;
    // The flash follows the player's first movement, not a forecast, so it never comes without the sound.
    function onHeard(onsetMs) {
      flashing = flash(gun, onsetMs + gunDelayMs - clock.now(), signal);
    }
    const heard = await shot.play({ forMs: FOLLOW_SHOT_MS, signal, onHeard });
    if (!heard) return;

    const { measured, askedMs } = heard;
    const expectedMs = askedMs + prepared.playDelayMs;
    store.setState({ lastShot: keepShot(races, { measured, expectedMs, gunDelayMs }, autoStartWithGun) });
    if (!measured) showToast("The shot could not be timed exactly. Time zero is an estimate.", "warning");
    else if (prepared.level < NEARLY_FULL) showToast("The phone did not allow full volume for the shot.", "warning");

    await flashing;
    if (signal.aborted) return;
    store.setState({ stage: "fired" });
    await shot.finish(signal);
    await sleep(gunDelayMs, signal);
  } finally {
    volume.restore();
  }
}
