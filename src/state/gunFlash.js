import { haptics } from "../device/haptics";
import { FLASH_MS } from "../timing/gunPlan.js";
import { sleep } from "../utils/waiting.js";
import { useCameraStore } from "./cameraStore";
import { useGunStore } from "./gunStore";
import { useSettingsStore } from "./settingsStore";

const OFF_TRIES = 3;
const RETRY_MS = 100;

/** Resolves to whether it worked. The shot goes ahead without a torch. */
async function switchTorch(source, isOn) {
  try {
    await source?.setTorch?.(isOn);
    return true;
  } catch {
    return false;
  }
}

async function putOut(source) {
  for (let tries = 0; tries < OFF_TRIES && !(await switchTorch(source, false)); tries++) await sleep(RETRY_MS);
}

/** Lights the screen and the torch after `afterMs`, and resolves when both have been told to go out. */
export async function flash(afterMs, signal) {
  await sleep(afterMs, signal);
  if (signal.aborted) return;
  const source = useSettingsStore.getState().torchFlash ? useCameraStore.getState().source : null;
  let isLighting = true;
  const lighting = switchTorch(source, true).then(() => (isLighting = false));
  useGunStore.setState({ isFlashing: true });
  haptics.thump();

  await sleep(FLASH_MS, signal);
  useGunStore.setState({ isFlashing: false });
  putOut(source);
  // A slow torch may yet come on after it was told to go out.
  if (isLighting) lighting.then(() => putOut(source));
}
