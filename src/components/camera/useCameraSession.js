import { useEffect } from "react";
import { holdCamera } from "../../state/camera";

/** Keeps the camera on while the caller is mounted. The options are `holdCamera`'s. */
export function useCameraSession({ realCamera, steady } = {}) {
  useEffect(() => holdCamera({ realCamera, steady }), [realCamera, steady]);
}
