import { createAudioPlayer } from "expo-audio";
import { estimateOnset } from "../../timing/gunOnset.js";
import { sleep } from "../../utils/waiting.js";
import { soundFiles } from "./soundFiles";

const POLL_MS = 4;
const LOAD_PATIENCE_MS = 4000;
const PLAY_PATIENCE_MS = 1500;
/** A player that gets no further than this before it gives up has made no sound. */
const AUDIBLE_MS = 30;
/** A busy app may miss the whole stretch that it meant to follow, and then reads on for this many. */
const FEWEST_READINGS = 6;

/** One bundled sound. `close` it when done: a paused player would play on when the app returns to the front. */
export function openSound(clock, name) {
  // Otherwise iOS shuts the session after each sound, which cools the speaker and hides the volume keys.
  const player = createAudioPlayer(soundFiles[name], { keepAudioSessionActive: true });
  let isClosed = false;
  const whileOpen = (action) => () => void (isClosed || action());

  /** Resolves once the sound can start at once, from its beginning. */
  async function cue(signal) {
    if (isClosed || signal.aborted) return;
    if (player.currentTime > 0) {
      // Android would play on from the new place.
      player.pause();
      await player.seekTo(0, 0, 0);
    }
    const untilMs = clock.now() + LOAD_PATIENCE_MS;
    while (!isClosed && !signal.aborted && !player.isLoaded) {
      if (clock.now() > untilMs) throw new Error("The sound did not load.");
      await sleep(POLL_MS, signal);
    }
  }

  /**
   * Plays the cued sound, and resolves when `forMs` of it have been heard, to `{ askedMs, measured }` on the device
   * clock. `measured` is as `estimateOnset` gives it. `onHeard(onsetMs)` gets the first rough estimate.
   * An abort resolves to what is known so far, or to null before any sound. Rejects if the sound does not come.
   */
  async function play({ forMs, signal, volume = 1, onHeard }) {
    if (isClosed || signal.aborted) return null;
    // A muted player is silent also in browsers that ignore `volume`.
    player.muted = volume === 0;
    if (volume > 0) player.volume = volume;
    const askedMs = clock.now();
    player.play();

    const readings = [];
    let positionMs = 0;
    const hasHeardEnough = () => positionMs >= forMs && readings.length >= FEWEST_READINGS;
    // A player says "playing" even when it is blocked, so only a moving position is believed.
    do {
      await sleep(POLL_MS, signal);
      if (isClosed) break;
      positionMs = player.currentTime * 1000;
      const atMs = clock.now();
      if (positionMs > 0 && readings.push({ atMs, positionMs }) === 1) onHeard?.(atMs - positionMs);
    } while (!hasHeardEnough() && !signal.aborted && clock.now() < askedMs + PLAY_PATIENCE_MS + forMs);

    const wasCutShort = isClosed || signal.aborted;
    if (positionMs > (wasCutShort ? 0 : AUDIBLE_MS)) return { askedMs, measured: estimateOnset(readings) };
    if (wasCutShort) return null;
    player.pause();
    throw new Error("The sound did not play.");
  }

  return {
    cue,
    play,
    loop: whileOpen(() => {
      player.loop = true;
      player.play();
    }),
    pause: whileOpen(() => player.pause()),
    /** Resolves when the sound has played to its end. */
    finish: (signal) => sleep(isClosed ? 0 : (player.duration - player.currentTime) * 1000, signal),
    close: whileOpen(() => {
      isClosed = true;
      player.pause();
      // Android lists a player until it is removed, and would take the audio focus for it on each return to the app.
      player.remove();
      player.release();
    }),
  };
}
