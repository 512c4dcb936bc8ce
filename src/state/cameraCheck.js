// Watches the running camera for ten seconds, as a Record would use it.
import { Platform } from "react-native";
import { judgeCamera, reportText } from "../capture/cameraReport.js";
import { AFTER_PRESS_MS, BEFORE_PRESS_MS } from "../capture/window.js";
import { clock } from "../device/clock";
import { files } from "../device/files";
import { shareText } from "../device/share";
import { ring, useCameraStore } from "./cameraStore";
import { showToast } from "./toastStore";
import { holdVideo } from "./video";

export const CHECK_LENGTH_MS = 10000;
const CLIP_PATH = "camera-check.mp4";

/** Resolves after the check's length, or as soon as the camera goes off, to `{ times, restarts, isWhole }`. */
function watchFrames() {
  const seen = { times: [], restarts: 0 };
  return new Promise((resolve) => {
    const finish = (isWhole) => {
      clearTimeout(timer);
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      resolve({ ...seen, isWhole });
    };
    const timer = setTimeout(finish, CHECK_LENGTH_MS, true);
    const unsubscribes = [
      ring.subscribe((band) => seen.times.push(band.timestampMs)),
      useCameraStore.subscribe(({ isOn, source }, before) => {
        if (!isOn) finish(false);
        else if (before.source && !source) seen.restarts++;
      }),
    ];
  });
}

/** Call it once frames are arriving. Resolves to the findings, or rejects with why there are none. */
export async function checkCamera() {
  const { source, frameSize, clockMapping } = useCameraStore.getState();
  const video = holdVideo(clock.now());
  const { times, restarts, isWhole } = await watchFrames();
  if (!isWhole || times.length < 2) {
    video.release();
    throw new Error(isWhole ? "The camera delivered no frames." : "The camera went off during the check.");
  }
  const endMs = times.at(-1);
  const startMs = Math.max(endMs - BEFORE_PRESS_MS - AFTER_PRESS_MS, times[0]);
  const clip = await video.cut({ startMs, endMs, path: CLIP_PATH });
  await files.remove(CLIP_PATH);
  const hasVideo = Boolean(source.video);
  return judgeCamera({ times, askedFps: source.fps, frameSize, restarts, clockMapping, hasVideo, clip });
}

function describeDevice() {
  const { Manufacturer, Model, Release } = Platform.constants ?? {};
  const names = { ios: `iOS ${Platform.Version}`, android: `${Manufacturer} ${Model}, Android ${Release}` };
  return names[Platform.OS] ?? "a browser";
}

export const shareFindings = (findings) =>
  shareText(reportText(describeDevice(), findings), "Camera check").catch((error) =>
    showToast(`The report was not shared. ${error.message}`, "error"),
  );
