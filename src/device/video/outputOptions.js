import { Platform } from "react-native";

/** For VisionCamera's `createVideoOutput`. */
export const VIDEO_OUTPUT_OPTIONS = {
  targetResolution: { width: 720, height: 1280 },
  // The microphone belongs to start clips, and a video is cut without sound.
  enableAudio: false,
  fileType: "mp4",
  // Only Android heeds it.
  targetBitRate: 8e6,
  // On iOS this lets recorders overlap. On Android it would keep a recording open after the camera has closed.
  enablePersistentRecorder: Platform.OS === "ios",
};
