import { counted } from "../../utils/counted.js";

/** A break in the frames from this long up can hide an athlete. */
const LONG_GAP_MS = 100;

const seconds = (ms) => `${(ms / 1000).toFixed(2)} s`;

/** Why there is no fine scan to show; null where there is one. `scans` is as `useScans` gives it. */
export function whyNoFineScan(capture, { fine, damaged }) {
  if (fine) return null;
  if (damaged.fine) return "The fine scan's file is missing or damaged. The slit image still holds every time.";
  if (capture.finePath || capture.pending.includes("fine")) return "The fine scan is being made.";
  return "This finish has no fine scan, so its times are accurate to one frame.";
}

/** Why there is no video to show; null where there is one. */
export function whyNoVideo(capture, { videoTimes, damaged }) {
  if (videoTimes) return null;
  if (damaged.video) return "The video's file is missing or damaged. The times are not affected.";
  if (capture.videoPath || capture.pending.includes("video")) return "The video is being saved.";
  return "This finish has no video. The times are not affected.";
}

function droppedFrames({ gaps }) {
  const missing = gaps.reduce((sum, gap) => sum + gap.missing, 0);
  return {
    text:
      missing > 0 && `The camera dropped ${counted(missing, "frame")}. The gaps are marked, and no time is shifted.`,
    isUrgent: gaps.some(({ fromMs, toMs }) => toMs - fromMs >= LONG_GAP_MS),
  };
}

function cappedSlit({ times }, { windowStartMs }) {
  const lostMs = times[0] - windowStartMs;
  return {
    text: lostMs >= LONG_GAP_MS && `The slit image is at its widest, and starts ${seconds(lostMs)} into the capture.`,
    isUrgent: true,
  };
}

/** What there is to say about a capture, as `{ text, isUrgent }`, the gravest first. */
export function noticesOf(capture, scans) {
  const { slit, fine, damaged } = scans;
  const { isUnsaved, videoMissingMs, fps } = capture;
  return [
    {
      text: isUnsaved && "Not saved yet: the phone is full. Keep the app open and free some space.",
      isUrgent: true,
    },
    { text: damaged.slit && "The slit image's file is missing or damaged.", isUrgent: true },
    {
      text: whyNoFineScan(capture, scans),
      isUrgent: !capture.finePath ? !capture.pending.includes("fine") : damaged.fine,
    },
    ...(slit ? [droppedFrames(slit), cappedSlit(slit, capture)] : []),
    {
      text: videoMissingMs > 0 && `The video lacks ${seconds(videoMissingMs)}. The times are not affected.`,
      isUrgent: videoMissingMs >= LONG_GAP_MS,
    },
    { text: whyNoVideo(capture, scans), isUrgent: damaged.video },
    { text: fine && `The fine scan has 1,000 lines a second, interpolated from ${Math.round(fps)} fps.` },
    {
      text: fine?.coarse.length > 0 && "Over an orange strip, motion was unclear and times are accurate to one frame.",
    },
  ].filter(({ text }) => text);
}
