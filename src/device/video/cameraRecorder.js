import { Platform } from "react-native";
import { VIDEO_RESERVE_BYTES } from "../../capture/reserves.js";
import { overlapRecorders, restartRecorder } from "../../media/video/recorderSchedule.js";
import { files } from "../files";
import { startCameraRecording } from "./cameraRecording";

const RETRY_MS = 1000;
const DISK_CHECK_MS = 1000;

/** Records a VisionCamera video output without a break, in short files. */
export function createCameraRecorder(clock, { output }, onChange) {
  const decide = Platform.OS === "ios" ? overlapRecorders : restartRecorder;
  let latest;
  let checkedMs = -Infinity;

  async function stopAtReserve(open) {
    if ((await files.freeBytes()) < VIDEO_RESERVE_BYTES) open.forEach((recording) => recording.stop());
  }

  return {
    update(needs, open) {
      open.forEach((recording) => recording.watchStart());
      if (needs.nowMs - checkedMs >= DISK_CHECK_MS) {
        checkedMs = needs.nowMs;
        stopAtReserve(open);
      }
      const { start, stop } = decide(needs, open);
      stop?.stop();
      // No successor could be started, and a video is not to wait for one.
      if (start && latest?.hasFailed && needs.waitingSinceMs !== null) open[0]?.stop();
      const hasJustEnded = latest?.isOver && needs.nowMs - latest.fromMs < RETRY_MS;
      if (!start || hasJustEnded) return null;
      latest = startCameraRecording(clock, output, onChange);
      return latest;
    },
    close() {},
  };
}
