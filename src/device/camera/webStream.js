import { cameraError } from "./cameraError";
import { BEST_FPS } from "./rates";

const UNAVAILABLE = {
  NotFoundError: "No camera was found. Connect one, or try the demo race from Home.",
  NotReadableError: "The camera is in use. Close the other app or tab that has it.",
};

const isGranted = async () => (await navigator.permissions.query({ name: "camera" })).state === "granted";

/** Opens the browser's camera at its own size nearest 720p, as fast as it goes up to `targetFps`. */
export async function openStream({ targetFps, mayAsk }) {
  if (!navigator.mediaDevices) throw cameraError("unavailable", "A browser lends its camera only to an https address.");
  if (!window.MediaStreamTrackProcessor)
    throw cameraError("unavailable", "This browser cannot time camera frames. Use Chrome, Edge or the phone app.");
  if (!mayAsk && !(await isGranted())) throw cameraError("denied");
  const video = {
    facingMode: "environment",
    width: 1280,
    height: 720,
    resizeMode: "none",
    frameRate: targetFps ?? BEST_FPS,
  };
  return navigator.mediaDevices.getUserMedia({ video }).catch(({ name, message }) => {
    throw name === "NotAllowedError" ? cameraError("denied") : cameraError("unavailable", UNAVAILABLE[name] ?? message);
  });
}
