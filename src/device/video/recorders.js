import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { files } from "../files";
import { createCameraRecorder } from "./cameraRecorder";
import { piecesFolder } from "./frameDecoder";
import { createLoopRecorder } from "./loopRecorder";

/** The recorder for a frame source that has `video`. */
export const createRecorder = (clock, { video }, onChange) =>
  video.kind === "loop" ? createLoopRecorder(video) : createCameraRecorder(clock, video, onChange);

/** Deletes what a crash left of picked videos, and where VisionCamera records. On iOS it cannot be told where. */
export async function clearLeftoverRecordings() {
  const [folder, pattern] =
    Platform.OS === "ios"
      ? [new Directory(Paths.document.parentDirectory, "tmp"), /^[0-9A-F-]{36}\.mp4$/]
      : [Paths.cache, /^VisionCamera_.*\.mp4$/];
  const names = (await files.list(folder.uri)).filter((name) => pattern.test(name));
  const picked = [piecesFolder(), new Directory(Paths.cache, "ImagePicker").uri];
  await Promise.all([...picked, ...names.map((name) => folder.uri + name)].map(files.remove));
}
