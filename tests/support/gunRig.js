// A phone for the gun and the keys, on a fake clock. Import it before the app's own modules.
import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { clock } from "../../src/device/clock";
import { useCameraStore } from "../../src/state/cameraStore";
import { useGunStore } from "../../src/state/gunStore";
import { createRace, currentRace } from "../../src/state/raceStore";
import { useSettingsStore } from "../../src/state/settingsStore";
import { hideToast, useToastStore } from "../../src/state/toastStore";
import { speaker } from "./fakeSpeaker";

jest.mock("../../src/device/sound/soundFiles", () => ({ soundFiles: new Proxy({}, { get: (_, name) => name }) }));

const appStateListeners = new Set();

/** `switches` holds each `{ isOn, atMs }` that took effect. `before(isOn)` may delay or refuse one. */
export const torch = { switches: [], before: null, isOn: () => torch.switches.at(-1)?.isOn ?? false };

async function setTorch(isOn) {
  await torch.before?.(isOn);
  torch.switches.push({ isOn, atMs: performance.now() });
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export const toast = () => useToastStore.getState().toast;
export const heardNames = () => speaker.heard.map(({ name }) => name);

/** How far the current race's time zero lies after a moment on `performance.now()`. */
export function zeroAfter(atMs) {
  const { startEpochMs, clockOffsetMs } = currentRace();
  return startEpochMs - clockOffsetMs - clock.fromMonotonic(atMs);
}

jest.useFakeTimers();

beforeEach(() => {
  AppState.currentState = "active";
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  speaker.reset();
  Object.assign(torch, { switches: [], before: null });
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useGunStore.setState(useGunStore.getInitialState());
  useCameraStore.setState({ source: { setTorch } });
  hideToast();
  createRace({ name: "Heat 1", speakerDistanceM: 0 });
});
