// As patched: on iOS each report names its route.
import { Platform } from "react-native";
import { speaker } from "../support/fakeSpeaker";

const REPORT_MS = 15;
export const volumeListeners = new Set();

const route = () => `${speaker.session.category} ${speaker.session.output}`;
const volumeKey = () => `${speaker.session.category === "playAndRecord" ? "call" : "media"} ${speaker.session.output}`;
const report = (event, delayMs) => setTimeout(() => volumeListeners.forEach((listener) => listener(event)), delayMs);

/** The system changes the volume. iOS reports every change, the app's own too, while the session is active. */
export function changeSystemVolume(level) {
  const volume = Math.min(Math.max(level, 0), 1);
  if (volume === speaker.volume) return;
  speaker.volume = volume;
  if (Platform.OS === "ios" && speaker.session.isActive) report({ volume, route: route() }, REPORT_MS);
}

/** iOS's session takes another category, mode or output. Word of that may come before the new volume or after it. */
export function changeRoute(changes, delayMs = 2 * REPORT_MS) {
  const { session, routeVolumes } = speaker;
  if (Object.entries(changes).every(([name, value]) => session[name] === value)) return;
  routeVolumes.set(volumeKey(), speaker.volume);
  Object.assign(session, changes);
  speaker.sessionChanges++;
  report({ route: route() }, delayMs);
  changeSystemVolume(routeVolumes.get(volumeKey()) ?? speaker.volume);
}

/** Android multiplies two floats, and cuts the product down to a whole step. */
const toAndroidStep = (level) =>
  Math.trunc(Math.fround(Math.fround(level) * speaker.volumeSteps)) / speaker.volumeSteps;

export const VolumeManager = {
  async getVolume() {
    speaker.failIf("getVolume");
    return { volume: Math.fround(speaker.volume), route: route() };
  },
  async setVolume(level, { showUI = false } = {}) {
    speaker.failIf("setVolume");
    // On iOS the system's volume display stays hidden from then on.
    if (Platform.OS === "ios") speaker.showsVolume = showUI;
    if (!speaker.faults.has("volumeLocked")) changeSystemVolume(Platform.OS === "ios" ? level : toAndroidStep(level));
  },
  showNativeVolumeUI: async ({ enabled }) => void (speaker.showsVolume = enabled),
  addVolumeListener(listener) {
    volumeListeners.add(listener);
    return { remove: () => volumeListeners.delete(listener) };
  },
  setMode: async (mode) => changeRoute({ mode: mode.toLowerCase() }),
  setActive: async (isActive) => void (speaker.session.isActive = isActive),
};
