import { changeBetween, signatureOfBand } from "./signature.js";

/** One cell that changes by some 25 levels. */
const MOTION = 200;
const EMPTY_AFTER_MS = 1000;

/** What has been on the line, for longer than the ring keeps bands. */
export function createLineLog() {
  const steps = [];
  let movedMs = -Infinity;

  return {
    push(band) {
      const { timestampMs: timeMs, left, width, height, frameWidth } = band;
      const before = steps[steps.length - 1];
      const signature = signatureOfBand(band);
      const isSamePlace = before?.place.left === left && before.place.width === width && before.place.height === height;
      const change = isSamePlace ? changeBetween(signature, before.signature) : 0;
      if (change > MOTION) movedMs = timeMs;
      steps.push({
        timeMs,
        signature,
        change,
        place: isSamePlace ? before.place : { left, width, height, frameWidth },
      });
    },
    /** The `{ timeMs, signature, change, place }` of each slit step in a stretch, earliest first. */
    between: (fromMs, toMs) => steps.filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs),
    isEmptyAt: (nowMs) => nowMs - movedMs > EMPTY_AFTER_MS,
    forgetBefore(timeMs) {
      const kept = steps.findIndex((step) => step.timeMs >= timeMs);
      steps.splice(0, kept < 0 ? steps.length : kept);
    },
  };
}
