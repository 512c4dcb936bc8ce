// expo-audio's player, as AVPlayer and ExoPlayer behave behind it.
import { Platform } from "react-native";
import { sessionGain, speaker } from "./fakeSpeaker";
import { avPlayerClock, exoPlayerClock } from "./playerClocks";
import { createRandom } from "./race/random";

const LOAD_MS = 40;
const DURATION_MS = 800;

/** The players that the library still lists. On Android one that is only released stays there. */
export const livePlayers = new Set();

/** Jest gives every asset the same number, so a test that tells sounds apart passes names in their place. */
export function createAudioPlayer(name) {
  const loadedMs = speaker.faults.has("load") ? Infinity : performance.now() + LOAD_MS;
  let restMs = 0;
  let isReleased = false;
  /** While playing: `{ onsetMs, positionAt, timer }`. */
  let run = null;

  function positionMs() {
    if (!run) return restMs;
    const playedMs = restMs + run.positionAt(performance.now());
    return player.loop ? playedMs % DURATION_MS : Math.min(playedMs, DURATION_MS);
  }
  function sound() {
    const level = player.muted ? 0 : player.volume * speaker.volume * sessionGain();
    if (level > 0 && restMs < DURATION_MS && !player.loop) speaker.heard.push({ name, atMs: run.onsetMs, level });
  }
  function start() {
    if (speaker.faults.has("stall")) return;
    const delayMs = speaker.delayMs();
    const onsetMs = performance.now() + delayMs;
    const positionAt = (Platform.OS === "android" ? exoPlayerClock : avPlayerClock)(
      onsetMs,
      createRandom(Math.round(onsetMs)),
    );
    run = { onsetMs, positionAt, timer: setTimeout(sound, delayMs) };
  }
  function stop() {
    restMs = positionMs();
    clearTimeout(run?.timer);
    run = null;
  }
  const unlessReleased =
    (action) =>
    (...values) => {
      if (isReleased) throw new Error("Cannot use shared object that was already released");
      return action(...values);
    };

  const player = {
    muted: false,
    loop: false,
    volume: 1,
    get isLoaded() {
      return unlessReleased(() => performance.now() >= loadedMs)();
    },
    get currentTime() {
      return unlessReleased(positionMs)() / 1000;
    },
    get duration() {
      return player.isLoaded ? DURATION_MS / 1000 : 0;
    },
    play: unlessReleased(() => {
      speaker.failIf("play");
      speaker.session.isActive = true;
      if (!run) start();
    }),
    pause: unlessReleased(stop),
    // A player that was not paused plays on from the new place; ExoPlayer does so even after the end.
    seekTo: unlessReleased(async (seconds) => {
      const playsOn = run && (Platform.OS === "android" || positionMs() < DURATION_MS);
      stop();
      restMs = seconds * 1000;
      if (playsOn) start();
    }),
    remove: unlessReleased(() => void livePlayers.delete(player)),
    release() {
      stop();
      isReleased = true;
      if (Platform.OS === "ios") livePlayers.delete(player);
    },
  };
  livePlayers.add(player);
  return player;
}
