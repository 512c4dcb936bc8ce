// Time and the app's state, on Jest's fake timers.
import { AppState } from "react-native";

const STEP_MS = 500;

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** A `pass` for tests with a screen. It goes in steps, each inside Testing Library's `act`, so that React draws between. */
export const passInSteps = (act) => async (ms) => {
  for (let left = ms; left > 0; left -= STEP_MS) await act(() => pass(Math.min(left, STEP_MS)));
};

/** Sends the app to the "background", or makes it "active". */
export function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([name, listener]) => name === "change" && listener(state));
}
