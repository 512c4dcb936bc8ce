// The phone's sound hardware, which the fakes of the audio, volume and key libraries share.
import { Platform } from "react-native";

const blank = () => ({
  /** iOS's audio session, as the volume library leaves it at launch. */
  session: { category: "ambient", mode: "default", mixes: true, output: "speaker", isActive: true },
  /** How often the session's route or mode has changed. */
  sessionChanges: 0,
  /** iOS keeps a volume for each output, for "media" and for a "call". One not listed is as loud as the last. */
  routeVolumes: new Map(),
  isSilentSwitchOn: false,
  /** The system's media volume, from 0 to 1, and the number of its steps. */
  volume: Platform.OS === "ios" ? 0.5 : 7 / 15,
  volumeSteps: Platform.OS === "ios" ? 16 : 15,
  showsVolume: true,
  /** From `play()` to the first sample. */
  delayMs: () => 60,
  /** Names of what goes wrong: "session", "load", "play", "stall", "getVolume", "setVolume", "volumeLocked". */
  faults: new Set(),
  /** Every sound that could be heard: `{ name, atMs, level }`, on `performance.now()`, at a level from 0 to 1. */
  heard: [],
});

export const speaker = {
  ...blank(),
  reset: () => Object.assign(speaker, blank()),
  failIf(fault) {
    if (speaker.faults.has(fault)) throw new Error(`The ${fault} fault is set`);
  },
};

/** How much of a sound iOS's session lets out. */
export function sessionGain() {
  if (Platform.OS !== "ios") return 1;
  const { category, mode } = speaker.session;
  if (category === "record" || (category === "ambient" && speaker.isSilentSwitchOn)) return 0;
  return mode === "measurement" ? 0.3 : 1;
}
