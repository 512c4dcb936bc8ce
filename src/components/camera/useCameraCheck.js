import { useState } from "react";
import { CHECK_LENGTH_MS } from "../../state/camera/createCameraCheck";
import { clamp } from "../../utils/clamp.js";
import { useApp } from "../common/appContext";
import { useTicking } from "../common/useTicking";

/** `secondsLeft` is null unless a check is running. The last one leaves `findings` or an `error`. */
export function useCameraCheck() {
  const { clock } = useApp().devices;
  const { checkCamera } = useApp().cameraCheck;
  const [{ endMs, findings, error }, setCheck] = useState({});
  const nowMs = useTicking(250, Boolean(endMs));

  function start() {
    setCheck({ endMs: clock.now() + CHECK_LENGTH_MS });
    checkCamera().then(
      (found) => setCheck({ findings: found }),
      (failure) => setCheck({ error: failure }),
    );
  }

  const leftMs = clamp(endMs - nowMs, 0, CHECK_LENGTH_MS);
  return { start, secondsLeft: endMs ? Math.ceil(leftMs / 1000) : null, findings, error };
}
