// A phone for the gun and the keys, on a fake clock. Import it before the app's own modules.
import { act } from "@testing-library/react-native";
import { speaker } from "./fakeSpeaker";
import { app, currentRace, launch, newPhone } from "./phone";
import * as time from "./phoneTime";

jest.mock("../../src/device/sound/soundFiles", () => ({ soundFiles: new Proxy({}, { get: (_, name) => name }) }));

/** `switches` holds each `{ isOn, atMs }` that took effect. `before(isOn)` may delay or refuse one. */
export const torch = { switches: [], before: null, isOn: () => torch.switches.at(-1)?.isOn ?? false };

async function setTorch(isOn) {
  await torch.before?.(isOn);
  torch.switches.push({ isOn, atMs: performance.now() });
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const setAppState = (state) => act(async () => time.setAppState(state));

export const heardNames = () => speaker.heard.map(({ name }) => name);

/** How far the current race's time zero lies after a moment on `performance.now()`. */
export function zeroAfter(atMs) {
  const { startEpochMs, clockOffsetMs } = currentRace();
  return startEpochMs - clockOffsetMs - app.devices.clock.fromMonotonic(atMs);
}

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  await launch();
  Object.assign(torch, { switches: [], before: null });
  app.camera.store.setState({ source: { setTorch } });
  app.races.createRace({ name: "Heat 1", speakerDistanceM: 0 });
});
