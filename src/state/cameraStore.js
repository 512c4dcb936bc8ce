import { create } from "zustand";
import { createRing } from "../scan/ring.js";
import { MIN_FPS } from "../timing/frameRate.js";

/** The running source's last seconds, stamped on the device clock. */
export const ring = createRing();

export const useCameraStore = create(() => ({
  /** Whether a screen wants frames and the app is in front. It stays true while the camera restarts. */
  isOn: false,
  /** The running FrameSource. */
  source: null,
  /** Measured from timestamps; null until known. */
  fps: null,
}));

export const selectIsTooSlow = ({ fps }) => fps !== null && fps < MIN_FPS;
