import { useEffect } from "react";
import { useApp } from "../common/appContext";

/** Keeps the camera on while the caller is mounted. The options are `holdCamera`'s. */
export function useCameraSession({ realCamera, steady } = {}) {
  const { holdCamera } = useApp().camera;
  useEffect(() => holdCamera({ realCamera, steady }), [holdCamera, realCamera, steady]);
}
