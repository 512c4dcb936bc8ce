// The demo race on a phone, which cannot encode what it draws: its videos are cut from a recording made beforehand.
import { Asset } from "expo-asset";
import { openTrack } from "../../media/video/openTrack.js";
import { placeFrames } from "../../media/video/placeFrames.js";
import { framesBefore } from "../../media/video/planCut.js";
import { EXACT_ALIGNMENT } from "../../media/video/align/alignRecording.js";
import { files } from "../files";

/** An origin this near is a start that has just been given, and the loop's first frame follows from it. */
const FRESH_START_MS = 700;

/** The time for which the loop ran from one origin. Start moves the origin, and so begins another. */
function startLoopRecording({ asset, durationMs }, originMs, fromMs) {
  const recording = {
    originMs,
    fromMs,
    reachedMs: fromMs,
    isOver: false,
    stop: () => void (recording.isOver = true),
    dropBefore: (timeMs) => recording.isOver && recording.reachedMs < timeMs,

    async partsOf({ startMs, endMs }, line) {
      const { localUri } = await Asset.fromModule(asset).downloadAsync();
      const track = await openTrack(files, localUri);
      const sensorTimes = line.between(startMs - 1, endMs).map((step) => step.timeMs);
      const parts = [];
      const firstLap = Math.floor((Math.max(startMs, fromMs) - originMs) / durationMs);
      for (let lapMs = originMs + firstLap * durationMs; lapMs < endMs; lapMs += durationMs) {
        const placed = placeFrames(await track.listFrames(startMs - lapMs, endMs - lapMs), lapMs, sensorTimes);
        const ran = recording.isOver ? framesBefore(placed, recording.reachedMs) : placed;
        const firstAt = fromMs <= startMs ? 0 : ran.findIndex((frame) => frame.isKey && frame.timeMs >= fromMs);
        parts.push({ ...track, frames: firstAt < 0 ? [] : ran.slice(firstAt), alignment: EXACT_ALIGNMENT });
      }
      return parts;
    },
  };
  return recording;
}

export function createLoopRecorder(video) {
  let latest;
  return {
    update({ nowMs }) {
      const originMs = video.getOriginMs();
      if (originMs === latest?.originMs) {
        latest.reachedMs = Math.max(nowMs, latest.fromMs);
        return null;
      }
      const changedMs = Math.abs(nowMs - originMs) < FRESH_START_MS ? originMs : nowMs;
      if (latest) Object.assign(latest, { reachedMs: changedMs, isOver: true });
      latest = startLoopRecording(video, originMs, changedMs);
      return latest;
    },
    close() {},
  };
}
