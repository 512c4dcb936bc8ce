import { whyNoVideo } from "../../media/viewer/notices.js";
import { showToast } from "../../state/toastStore";

/** A press handler that runs `action(capture)`, or says why the capture has no video. */
export const videoAction = (capture, action) => () =>
  capture.videoPath ? action(capture) : showToast(whyNoVideo(capture, { damaged: {} }));
