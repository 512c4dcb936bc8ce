import { FLASH_MS } from "../../timing/gunPlan.js";
import { sleep } from "../../utils/waiting.js";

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
export async function flash({ store, settings, camera, haptics }, afterMs, signal) {
  await sleep(afterMs, signal);
  if (signal.aborted) return;
  const source = settings.store.getState().torchFlash ? camera.store.getState().source : null;
  let isLighting = true;
  const lighting = switchTorch(source, true).then(() => (isLighting = false));
  store.setState({ isFlashing: true, cue: "go" });
  haptics.thump();

  await sleep(FLASH_MS, signal);
  store.setState({ isFlashing: false });
  putOut(source);
  // A slow torch may yet come on after it was told to go out.
  if (isLighting) lighting.then(() => putOut(source));
}
