import { sleep } from "../../utils/waiting.js";
import { openSound } from "./player";

const REHEARSAL_MS = 80;
/** Lets a muted rehearsal drain from the hardware before the player is unmuted. */
const DRAIN_MS = 60;

/**
 * Loads the gun's sounds and warms the way to the speaker. `ready` resolves to the delay from `play` to sound that a
 * muted rehearsal of the shot showed, and rejects if that failed.
 */
export function openGunSpeaker({ clock, audioSession: { claimSpeaker, refreshAudioSession } }, soundName) {
  const sounds = { shot: openSound(clock, soundName), marks: openSound(clock, "marks"), set: openSound(clock, "set") };
  const silence = openSound(clock, "silence");
  const releaseSpeaker = claimSpeaker();
  const closing = new AbortController();
  const { signal } = closing;

  async function rehearse() {
    await refreshAudioSession();
    await Promise.all([silence.cue(signal), sounds.shot.cue(signal)]);
    // An idle output sleeps within seconds, and would swallow the start of the shot while it wakes.
    silence.loop();
    const heard = await sounds.shot.play({ forMs: REHEARSAL_MS, volume: 0, signal });
    await sounds.shot.cue(signal);
    await sleep(DRAIN_MS, signal);
    return heard?.measured ? Math.max(heard.measured.onsetMs - heard.askedMs, 0) : 0;
  }

  return {
    sounds,
    ready: rehearse(),
    close() {
      if (signal.aborted) return;
      closing.abort();
      [...Object.values(sounds), silence].forEach((sound) => sound.close());
      releaseSpeaker();
    },
  };
}
