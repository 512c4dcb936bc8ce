import { Platform } from "react-native";
import { overlapRecorders, restartRecorder } from "../../media/video/recorderSchedule.js";
import { startCameraRecording } from "./cameraRecording";

const RETRY_MS = 1000;

/** Records a VisionCamera video output without a break, in short files. */
export function createCameraRecorder(clock, { output }, onChange) {
  const decide = Platform.OS === "ios" ? overlapRecorders : restartRecorder;
  let latest;
  return {
    update(needs, open) {
      open.forEach((recording) => recording.watchStart());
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
