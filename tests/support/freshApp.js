// Launches the whole app on fake timers, as after a restart: its modules are new, and the disk is as it was.
// Compiling the app is slow the first time, and here it does not count against a test's time limit.
import "../../App";
import { passInSteps, setAppState } from "./phoneTime";

/** Forgets every module, as a restart does. */
export function forgetModules() {
  jest.resetModules();
  delete globalThis[Symbol.for("mediabunny loaded")];
}

/** Resolves to Testing Library's functions, with `pass(ms)`, `tap(name)`, `goTo(appState)` and `load(path)`. */
export async function launchFresh() {
  forgetModules();
  // Loading this library installs the fake timers anew, which drops every pending one.
  const library = require("@testing-library/react-native/pure");
  const { AppState } = require("react-native");
  const { createElement } = require("react");
  const { act, fireEvent, render } = library;
  const pass = passInSteps(act);
  AppState.currentState = "active";
  const view = render(createElement(require("../../App").default));
  await pass(1000);

  return {
    ...view,
    act,
    pass,
    load: (path) => require(`../../src/${path}`),
    type: (label, text) => fireEvent.changeText(view.getByLabelText(label), text),
    async tap(name, role = "button") {
      fireEvent.press(view.getByRole(role, { name }));
      await pass(50);
    },
    goTo: (state) => act(async () => setAppState(state)),
  };
}
