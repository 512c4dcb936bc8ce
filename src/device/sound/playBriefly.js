import { sleep } from "../../utils/waiting.js";
import { openSound } from "./player";

const BURST_MS = 280;
const GAP_MS = 120;

/** Loads a sound, plays it `times` over in quick succession, and lets it go. Rejects if it does not play. */
export async function playBriefly({ clock, audioSession }, name, { times = 1, volume, signal }) {
  const sound = openSound(clock, name);
  const releaseSpeaker = audioSession.claimSpeaker();
  try {
    await audioSession.refreshAudioSession();
    for (let played = 0; played < times; played++) {
      await sound.cue(signal);
      if (played > 0) await sleep(GAP_MS, signal);
      await sound.play({ forMs: BURST_MS, volume, signal });
    }
    await sound.finish(signal);
  } finally {
    sound.close();
    releaseSpeaker();
  }
}
