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
  /** Upright, as the frames themselves have it. It outlasts a restart, so that the guide stays in place. */
  frameSize: { width: 720, height: 1280 },
  /** How the camera's stamps reach the device clock (see `watchFrameClock`); null until known, and for the demo. */
  clockMapping: null,
  /** The rate aimed for: the target, or without one the camera's best. */
  wantedFps: null,
  /** Why there are no frames: `{ reason, message }`, where `reason` is "denied", "unavailable" or "stopped". */
  problem: null,
}));

export const selectIsTooSlow = ({ fps }) => fps !== null && fps < MIN_FPS;
