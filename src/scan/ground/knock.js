// Notices, from the live bands, that the camera has come to rest somewhere else than where the guide was set.
import { runAtOnce } from "../../utils/runAtOnce.js";
import { isSameView } from "./holdStill.js";
import { climb, lookAt, renewed, sceneryOf, search } from "./landmarks.js";

const LOOK_MS = 500;
/** A knock shifts the picture sideways by at least this part of its width, which is 2 to 3 ms of a sprint. */
const LEAST_KNOCK = 0.004;
/** The camera must rest this many looks at its new place, and longer where the old scenery is gone or only hidden. */
const LOOKS_AT_REST = 3;
const LOOKS_LOST = 8;

const HOME = { dx: 0, dy: 0 };

/**
 * Returns a function to call with every band, which tells whether the camera has been knocked. It looks twice a second,
 * begins once the camera is at rest, and begins anew when the guide moves. Athletes and shake do not count.
 */
export function createKnockDetector() {
  let last = null;
  let landmarks = null;
  let looksAtRest = 0;
  let isKnocked = false;

  /** The edges that stand still between the last look and this one, if there are enough to follow. */
  function steadyScenery(band) {
    const scenery = sceneryOf({ band, place: HOME }, { band: last.band, place: HOME });
    return scenery.upright > 0 ? scenery : null;
  }

  function look(band) {
    const near = climb(landmarks, band, lookAt(landmarks, band, last.place));
    // A search takes many ms, so it is made only as the scenery goes, and once more when the picture has settled.
    const maySearch = !near.isFound && (!last.isLost || looksAtRest === 1);
    const place = maySearch ? runAtOnce(search(landmarks, band, lookAt(landmarks, band, HOME), 0)) : near;
    const isResting = place.isFound
      ? !last.isLost && Math.abs(place.dx - last.place.dx) <= 1
      : last.isLost && steadyScenery(band);
    looksAtRest = isResting ? looksAtRest + 1 : 0;
    if (looksAtRest >= (place.isFound ? LOOKS_AT_REST : LOOKS_LOST)) {
      isKnocked = !place.isFound || Math.abs(place.dx) >= Math.max(LEAST_KNOCK * band.frameWidth, 2);
    }
    if (place.isFound && isResting) landmarks = renewed(landmarks, { band, place }, last);
    return { band, place: place.isFound ? place : HOME, isLost: !place.isFound };
  }

  return (band) => {
    if (!last || !isSameView(band, last.band)) {
      [last, landmarks, looksAtRest, isKnocked] = [{ band, place: HOME }, null, 0, false];
    } else if (band.timestampMs - last.band.timestampMs >= LOOK_MS) {
      landmarks ??= steadyScenery(band);
      last = landmarks ? look(band) : { band, place: HOME };
    }
    return isKnocked;
  };
}
