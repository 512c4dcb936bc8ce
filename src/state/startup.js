import { holdScreenAwake } from "../device/screenAwake";
import { counted } from "../utils/counted.js";
import { watchCamera } from "./camera";
import { useCameraStore } from "./cameraStore";
import { keepClock } from "./clockKeeper";
import { watchExports } from "./exports";
import "./markStore";
import { selectCurrentRace, useRaceStore } from "./raceStore";
import { watchRecording } from "./record";
import { recoverCaptures } from "./recovery";
import { watchStartClips } from "./startClips";
import { openStorage } from "./storage";
import { watchSync } from "./sync";
import { showToast } from "./toastStore";
import { watchVideo } from "./video";

function stayAwakeWhile(reason, store, isNeeded) {
  if (isNeeded(store.getState())) holdScreenAwake(reason, true);
  store.subscribe((state, before) => isNeeded(state) !== isNeeded(before) && holdScreenAwake(reason, isNeeded(state)));
}

/** Opens what is stored and starts what runs beside the screens. Rejects, with nothing written, if storage is shut. */
export async function startApp() {
  const unreadable = await openStorage();
  await keepClock();
  await recoverCaptures();
  stayAwakeWhile("camera", useCameraStore, ({ isOn }) => isOn);
  stayAwakeWhile("race", useRaceStore, (state) => selectCurrentRace(state)?.state === "running");
  for (const watch of [watchCamera, watchVideo, watchRecording, watchExports, watchStartClips, watchSync]) watch();
  if (unreadable > 0)
    showToast(`${counted(unreadable, "stored record")} could not be read. The rest is whole.`, "warning");
}
