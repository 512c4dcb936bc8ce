// Follows the scenery through a run of frames, outwards from one of them.
import { climb, findLandmarks, lookAt, renewed, search } from "./landmarks.js";

/** The frame to start from is the emptiest of this many, since athletes add edges that are not scenery. */
const CANDIDATES = 5;
/** A match that falls below this part of the last one may mean a jump. */
const SUDDEN_FALL = 0.6;
/** A match that has fallen by less than this since the last look around needs no other. */
const UNCHANGED = 0.015;
/** Worn landmarks are renewed at most this often. */
const RENEWAL_MS = 300;

function* emptiestOf(bands) {
  const count = Math.min(CANDIDATES, bands.length);
  let emptiest = null;
  for (let n = 0; n < count; n++) {
    const index = Math.floor(((n + 0.5) * bands.length) / count);
    const landmarks = findLandmarks(bands[index]);
    if (!emptiest || landmarks.strength < emptiest.landmarks.strength) emptiest = { index, landmarks };
    yield;
  }
  return emptiest;
}

function* trackOneWay(bands, start, step, places) {
  const anchor = start.index;
  let { landmarks } = start;
  let earlier = { band: bands[anchor], place: places[anchor] };
  let last = places[anchor];
  let settledScore = last.score;
  let lost = 0;
  for (let index = anchor + step; index >= 0 && index < bands.length; index += step) {
    const band = bands[index];
    let place = lookAt(landmarks, band, last);
    if (place.score < settledScore - UNCHANGED || !place.isFound) {
      place = climb(landmarks, band, place);
      // Scenery that is lost is sought ever less often: after 1, 2, 4 frames and so on.
      const isDue = (lost & (lost - 1)) === 0;
      const wantedScore = SUDDEN_FALL * last.score;
      if (isDue && (place.score < wantedScore || !place.isFound))
        place = yield* search(landmarks, band, place, wantedScore);
      settledScore = place.score;
      yield;
    }
    settledScore = Math.max(settledScore, place.score);
    lost = place.isFound ? 0 : lost + 1;
    if (!place.isFound) continue;
    last = places[index] = place;
    if (Math.abs(band.timestampMs - earlier.band.timestampMs) < RENEWAL_MS) continue;
    landmarks = renewed(landmarks, { band, place }, earlier);
    earlier = { band, place };
  }
}

/** Returns `{ anchor, places }`: where each band shows the scenery of band `anchor`, or null where it does not. */
export function* trackScenery(bands) {
  const start = yield* emptiestOf(bands);
  const places = bands.map(() => null);
  places[start.index] = lookAt(start.landmarks, bands[start.index], { dx: 0, dy: 0 });
  yield* trackOneWay(bands, start, 1, places);
  yield* trackOneWay(bands, start, -1, places);
  return { anchor: start.index, places };
}
