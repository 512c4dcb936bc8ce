// Tells Capture when the phone has been knocked since the guide was set.
import { createStore } from "zustand";
import { createKnockDetector } from "../../scan/ground/knock.js";

export function createKnockWatch({ camera }) {
  const store = createStore(() => ({ isKnocked: false }));
  let detect = createKnockDetector();

  function addBand(band) {
    const isKnocked = camera.store.getState().source?.kind !== "demo" && detect(band);
    if (isKnocked !== store.getState().isKnocked) store.setState({ isKnocked });
  }

  /** The timer says that the guide is on the finish, so this is the camera's place from now on. */
  function confirmGuide() {
    detect = createKnockDetector();
    store.setState({ isKnocked: false });
  }

  return { store, addBand, confirmGuide };
}
