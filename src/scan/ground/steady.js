// Finds the stretches in which the camera stays on the finish, and how it moves within them.
import { aimsOf } from "./aim.js";
import { climb, findLandmarks, lookAt, reachOf, search } from "./landmarks.js";
import { trackScenery } from "./track.js";

/** A camera that keeps its aim for less than this is on its way elsewhere. */
const LEAST_STEADY_MS = 400;
/** A camera that turns by no more than this in this long has stopped. */
const PAUSE_PX = 2;
const PAUSE_MS = 200;
/** Places this close are the same: frames between them in which the scenery was hidden were taken there too. */
const SAME_PLACE_PX = 3;

const distance = (a, b) => Math.max(Math.abs(a.dx - b.dx), Math.abs(a.dy - b.dy));
const errorOf = ({ dx, aimX }) => dx - aimX;
const lengthMs = (frames) => (frames.length > 0 ? frames[frames.length - 1].timeMs - frames[0].timeMs : 0);

/** Drops the turn that took the scenery out of sight. `frames` are in order from the one next to that loss. */
function withoutTurn(frames) {
  let turnEnd = 0;
  for (let index = 1; index < frames.length; index++) {
    if (Math.abs(frames[index].timeMs - frames[turnEnd].timeMs) > PAUSE_MS) return frames.slice(turnEnd);
    if (distance(frames[index], frames[0]) > distance(frames[turnEnd], frames[0]) + PAUSE_PX) turnEnd = index;
  }
  return [];
}

/** How many of the frames pass before the scenery has moved so far that the bands no longer share the line. */
function countWithinReach(frames, band) {
  const reach = reachOf(band);
  const room = Math.min(reach.x, band.guide + 1, band.width - band.guide);
  let [left, right] = [Infinity, -Infinity];
  const beyond = frames.findIndex(({ dx, dy }) => {
    [left, right] = [Math.min(left, dx), Math.max(right, dx)];
    return right - left > room || Math.abs(dy - frames[0].dy) > reach.y;
  });
  return beyond < 0 ? frames.length : beyond;
}

/** The frames in which the line can be followed, from the first one at rest. See `findSteadyStretches` for `cuts`. */
function followable(bands, places, cuts) {
  const upTo = (frames, count) => {
    const kept = frames.slice(0, count);
    return kept[count - 1]?.index === bands.length - 1 && !cuts.atEnd ? kept : withoutTurn(kept.reverse()).reverse();
  };
  let frames = places.flatMap((place, index) => (place ? { ...place, index, timeMs: bands[index].timestampMs } : []));
  if (frames[0].index > 0 || cuts.atStart) frames = withoutTurn(frames);
  frames = upTo(frames, countWithinReach(frames, bands[0]));
  const aims = aimsOf(
    frames.map(({ timeMs }) => timeMs),
    frames.map(({ dx }) => dx),
    bands[0].frameWidth,
  );
  if (aims.length < frames.length) frames = upTo(frames, aims.length);
  // Movement up and down does no harm to times, so it is left in the picture unless the sideways kind is taken out.
  const isCorrected = frames.some(({ dx }, at) => dx !== aims[at]);
  // Places are measured from halfway through, when Record was pressed.
  const middle = frames.length >> 1;
  return frames.map(({ index, timeMs, dx, dy }, at) => {
    const down = dy - frames[middle].dy;
    return {
      index,
      timeMs,
      dx: dx - aims[middle],
      dy: down,
      aimX: aims[at] - aims[middle],
      aimY: isCorrected ? 0 : down,
    };
  });
}

/**
 * Splits bands of one layout into steady stretches, earliest first, and leaves out those in which the camera turns.
 * Each is a list of frames `{ index, timeMs, dx, dy, aimX, aimY }`: where the scenery is, and where it would be if the
 * camera had kept its aim. Bands in which the scenery is hidden are not listed.
 * `cuts` tells whether the camera is known to be moving `atStart` or `atEnd` of the bands.
 */
export function* findSteadyStretches(bands, cuts = {}) {
  const spanMs = bands.length > 0 ? bands[bands.length - 1].timestampMs - bands[0].timestampMs : 0;
  const isCut = cuts.atStart || cuts.atEnd;
  if (isCut && spanMs < LEAST_STEADY_MS) return [];
  const { anchor, places } = yield* trackScenery(bands);
  const frames = followable(bands, places, cuts);
  const isLong = frames.length > 0 && lengthMs(frames) >= Math.min(LEAST_STEADY_MS, spanMs);
  // Next to a turn, a few matches among many misses are chance.
  const count = isLong ? frames[frames.length - 1].index - frames[0].index + 1 : Infinity;
  const isSteady = (!isCut && count === bands.length) || 2 * frames.length > count;
  const anchorMs = bands[anchor].timestampMs;
  const fromMs = isSteady ? frames[0].timeMs : anchorMs - LEAST_STEADY_MS / 2;
  const toMs = isSteady ? frames[frames.length - 1].timeMs : anchorMs + LEAST_STEADY_MS / 2;
  const before = bands.filter((band) => band.timestampMs < fromMs);
  const after = bands.filter((band) => band.timestampMs > toMs);
  return [
    ...(yield* findSteadyStretches(before, { ...cuts, atEnd: true })),
    ...(isSteady ? [frames] : []),
    ...(yield* findSteadyStretches(after, { ...cuts, atStart: true })),
  ];
}

/**
 * Whether the scenery of a steady stretch's first band lay somewhere else in an `earlier` one, and not just out of
 * sight.
 */
export function* wasElsewhere(earlier, first) {
  const landmarks = findLandmarks(first);
  const place = yield* search(
    landmarks,
    earlier,
    climb(landmarks, earlier, lookAt(landmarks, earlier, { dx: 0, dy: 0 })),
    1,
  );
  return place.isFound && Math.abs(place.dx) > SAME_PLACE_PX;
}

/** The stretches `{ fromMs, toMs }` in which the camera left its aim unseen, as through the blur of a bump. */
export const unseenMoves = (frames) =>
  frames.flatMap((frame, at) => {
    const before = frames[at - 1];
    const isUnseen =
      before && frame.index > before.index + 1 && Math.abs(errorOf(frame) - errorOf(before)) > SAME_PLACE_PX;
    return isUnseen ? { fromMs: before.timeMs, toMs: frame.timeMs } : [];
  });
