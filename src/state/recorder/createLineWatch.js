// Watches every band, so that the motion gate knows the scene before anything is recorded, and remembers why frames stopped.
import { findHoles } from "../../capture/holes.js";
import { createMotionGate } from "../../capture/motionGate.js";

const REMEMBERED_OUTAGES = 20;

export function createLineWatch() {
  const activityOf = createMotionGate();
  /** Holes, of which the last has no end while it lasts. */
  let outages = [{ fromMs: -Infinity, toMs: Infinity, cause: "camera" }];
  let lastMs = -Infinity;

  const causeOf = ({ fromMs, toMs }) =>
    outages.findLast((outage) => outage.fromMs < toMs && outage.toMs > fromMs)?.cause ?? "dropped";

  return {
    activityOf,
    lastFrameMs: () => lastMs,
    addBand(band) {
      activityOf(band);
      lastMs = band.timestampMs;
      const outage = outages[outages.length - 1];
      outage.toMs = Math.min(outage.toMs, lastMs);
    },
    /** No frames will come for a while. Any other cause says more than "camera". */
    noteOutage(cause) {
      const last = outages[outages.length - 1];
      if (last.toMs !== Infinity)
        outages = [...outages.slice(-REMEMBERED_OUTAGES), { fromMs: lastMs, toMs: Infinity, cause }];
      else if (last.cause === "camera") last.cause = cause;
    },
    /** The holes that frames at `times` leave between `fromMs` and `toMs`. */
    holesIn: (times, fromMs, toMs) => findHoles(times, fromMs, toMs, causeOf),
  };
}
