import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { files } from "../files";
import { createCameraRecorder } from "./cameraRecorder";
import { createLoopRecorder } from "./loopRecorder";

/** The recorder for a frame source that has `video`. */
export const createRecorder = (clock, { video }, onChange) =>
  video.kind === "loop" ? createLoopRecorder(video) : createCameraRecorder(clock, video, onChange);

/** Deletes what a crash left where VisionCamera records. On iOS it cannot be told to record elsewhere. */
export async function clearLeftoverRecordings() {
  const [folder, pattern] =
    Platform.OS === "ios"
      ? [new Directory(Paths.document.parentDirectory, "tmp"), /^[0-9A-F-]{36}\.mp4$/]
      : [Paths.cache, /^VisionCamera_.*\.mp4$/];
  const names = (await files.list(folder.uri)).filter((name) => pattern.test(name));
  await Promise.all(names.map((name) => files.remove(folder.uri + name)));
}
