// A start in front of the fake camera and microphone.
import { disk } from "./disk";
import { camera } from "./fakeCamera";
import { microphone } from "./fakeMicrophone";
import { app, beginRace, currentRace, launch, newPhone } from "./phone";
import { shot } from "./startSounds";

export const FRAME_MS = 1000 / 30;

export const clips = () => Object.values(app.startClips.store.getState().clips);
export const clipFiles = () => [...disk.files.keys()].filter((uri) => uri.includes("/starts/"));

/** A time on `performance.now()`'s scale, on the race's clock. */
const onRaceClock = (ms) => app.devices.clock.fromMonotonic(ms) + currentRace().clockOffsetMs;

/** Returns when the last of these flashes comes. */
export function flashIn(...delaysMs) {
  const timesMs = delaysMs.map((ms) => performance.now() + ms);
  camera.scene = (x, y, ms) => (timesMs.some((atMs) => ms >= atMs && ms < atMs + 200) ? 230 : 90);
  return onRaceClock(timesMs.at(-1));
}

/** Returns when the shot is heard. */
export function shootIn(delayMs) {
  const atMs = performance.now() + delayMs;
  microphone.soundAt = shot(atMs);
  return onRaceClock(atMs);
}

/** As on a sync client, the race's clock is not the device's. */
export async function beginStart() {
  newPhone();
  await launch();
  await beginRace({ clockOffsetMs: 90000 });
}
