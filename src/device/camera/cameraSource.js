import { cameraError } from "./cameraError";

export async function openCameraSource() {
  throw cameraError("unavailable", "This device has no camera.");
}
