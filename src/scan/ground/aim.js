// Tells what a camera was aimed at from how it moved. Shake and jolts happen to it, and are taken out. The slow wander
// of a phone in the hand is its holder keeping the guide on the line, so the aim goes with that.
import { median } from "../fine/median.js";

/** Shake comes back within this long on either side of a frame, and a jolt is measured over half as much. */
const SHAKE_MS = 500;
const MOST_SAMPLES = 31;
const LEAST_JOLT_PX = 2;
/** A mounted camera is at rest, but for its shake, for at least this share of the time. */
const LEAST_REST = 1 / 3;
/** A hand that moves the picture by this part of its width in the time of a jolt is panning. */
const PAN_SWING = 0.04;

const rangeOf = (values) => Math.max(...values) - Math.min(...values);

/** Replaces each value by `summary` of those within `reachAt(timeMs)` of it. */
function slide(times, values, reachAt, summary) {
  let [first, end] = [0, 0];
  return times.map((timeMs) => {
    const reachMs = reachAt(timeMs) + 1;
    while (times[first] < timeMs - reachMs) first++;
    while (times[end] <= timeMs + reachMs) end++;
    const near = [];
    for (let at = first, step = Math.ceil((end - first) / MOST_SAMPLES); at < end; at += step) near.push(values[at]);
    return summary(near);
  });
}

/** For the scenery's `places` along one axis, where it would be if the aim were kept. The list ends where a pan begins. */
export function aimsOf(times, places, frameWidth) {
  if (rangeOf(places) <= 0) return places;
  // A running median that reaches equally far both ways keeps steps and drift as they are: what it leaves out is shake.
  const evenReach = (timeMs) => Math.min(SHAKE_MS, timeMs - times[0], times[times.length - 1] - timeMs);
  const smooth = slide(times, places, evenReach, median);
  const shake = median(places.map((place, at) => Math.abs(place - smooth[at])));
  const course = shake > 1 ? slide(times, places, () => SHAKE_MS, median) : places;
  const swings = slide(times, course, () => SHAKE_MS / 2, rangeOf);
  const slack = shake > 1 ? 2 * shake : 0;
  const unjolted = [course[0]];
  for (let at = 1; at < course.length; at++) {
    unjolted.push(unjolted[at - 1] + (swings[at] < LEAST_JOLT_PX + slack ? course[at] - course[at - 1] : 0));
  }
  const rests = swings.filter((swing) => swing <= slack).length >= LEAST_REST * swings.length;
  if (rests && rangeOf(unjolted) <= 1 + 2 * slack) return unjolted.fill(median(unjolted));
  const pan = swings.findIndex((swing) => swing > PAN_SWING * frameWidth);
  return pan < 0 ? course : course.slice(0, pan);
}
