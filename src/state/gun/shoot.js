// One shot, from the press of Fire to the end of its sound.
import { planShot } from "../../timing/gunPlan.js";
import { zeroWhenFiring } from "../../timing/sound.js";
import { sleep, unlessAborted } from "../../utils/waiting.js";
import { onRaceClock } from "../races/createRaceBook";
import { flash } from "./flash";

/** The system fades a new volume in. */
const VOLUME_RISE_MS = 80;
/** How much of the shot is followed to find its onset. */
const MEASURED_MS = 300;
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

async function giveCues({ clock, haptics, store }, cues, { sounds }, { pressMs, preparing, signal }) {
  for (const { cue, afterMs } of cues) {
    await sleep(pressMs + afterMs - clock.now(), signal);
    if (signal.aborted) return;
    store.setState({ cue });
    haptics.thump();
    await preparing;
    await sounds[cue]?.cue(signal);
    await sounds[cue]?.play({ forMs: SPOKEN_MS, signal });
  }
}

/** Without Auto start no clock changes, but the shot can still be made time zero later. */
function keepShot({ currentRace, keepInstant, startRace }, heardMs, autoStartWithGun) {
  const race = currentRace();
  const zeroMs = zeroWhenFiring(heardMs, race.speakerDistanceM ?? 0);
  if (autoStartWithGun) return { raceId: startRace(zeroMs, { kind: "shot", startSource: "gun" }), startedRace: true };
  keepInstant(race.id, { kind: "shot", epochMs: onRaceClock(race, zeroMs), startSource: "gun" });
  return { raceId: race.id, startedRace: false };
}

/** Resolves when the shot has died away, or soon after `signal` aborts. Rejects, with no clock changed, if it fails. */
export async function shoot(gun, speaker, signal) {
  const { clock, store, races, settings, systemVolume, showToast } = gun;
  const pressMs = clock.now();
  const { wayToFire, gunDelayMs, autoStartWithGun } = settings.store.getState();
  const { cues, shotAfterMs } = planShot(wayToFire, Math.random());
  const { shot } = speaker.sounds;
  const volume = systemVolume.raiseVolume();
  try {
    const preparing = unlessAborted(prepare(gun, speaker, volume, signal), signal);
    const [prepared] = await Promise.all([preparing, giveCues(gun, cues, speaker, { pressMs, preparing, signal })]);
    if (signal.aborted) return;
    await sleep(pressMs + shotAfterMs - prepared.playDelayMs - gunDelayMs - clock.now(), signal);
    if (signal.aborted) return;

    store.setState({ stage: "firing" });
    let flashing;
    // The flash follows the player's first movement, not a forecast, so it never comes before the sound or without it.
    const onHeard = (onsetMs) => (flashing = flash(gun, onsetMs + gunDelayMs - clock.now(), signal));
    const heard = await shot.play({ forMs: MEASURED_MS, signal, onHeard });
    if (!heard) return;

    const onsetMs = heard.onsetMs ?? heard.askedMs + prepared.playDelayMs;
    store.setState({ lastShot: keepShot(races, onsetMs + gunDelayMs, autoStartWithGun) });
    if (heard.onsetMs === null) showToast("The shot could not be timed exactly. Time zero is an estimate.", "warning");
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
