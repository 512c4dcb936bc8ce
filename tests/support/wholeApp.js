// The whole app, screens and all, on fake timers.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../App";
import { buildApp } from "./phone";
import { passInSteps, setAppState } from "./phoneTime";

export const pass = passInSteps(act);

/** Opens the app on the disk as it is. */
export async function launchWhole() {
  render(<App app={buildApp()} />);
  await pass(1000);
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(50);
}

export const goTo = (state) => act(async () => setAppState(state));
