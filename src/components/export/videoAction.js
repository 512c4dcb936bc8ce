import { whyNoVideo } from "../../media/viewer/notices.js";

/** A press handler that runs `action(capture)`, or says why the capture has no video. */
export const videoAction = (capture, action, showToast) => () =>
  capture.videoPath ? action(capture) : showToast(whyNoVideo(capture, { damaged: {} }));
