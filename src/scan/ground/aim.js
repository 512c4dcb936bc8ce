// Tells what a camera was aimed at from how it moved. Shake and jolts happen to it, and are taken out. The slow wander
// of a phone in the hand is its holder keeping the guide on the line, so the aim goes with that.
import { median } from "../fine/median.js";

/** Shake comes back within this long on either side of a frame, and a jolt is measured over half as much. */
const SHAKE_MS = 500;
const MOST_SAMPLES = 31;
/** Shake changes sides at least this often. Less of it than this, on average, hardly bends the course. */
const LEAST_SWINGS = 3;
const LEAST_SHAKE_PX = 1.2;
/** No one aims a phone in the hand better than this, so taking out less would not bring the line any nearer. */
const LEAST_HAND_SHAKE_PX = 2.5;
/** A jolt moves the picture this far in this long. */
const LEAST_JOLT_PX = 3;
const SUDDEN_MS = 140;
const MOSTLY = 0.6;
/** A mounted camera is at rest, but for its shake, for at least this share of the time. */
const LEAST_REST = 1 / 4;
/** A hand is panning once it has moved the picture by this part of its width in the time of a jolt, or in all. */
const PAN_SWING = 0.03;
const PAN_IN_ALL = 0.07;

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

/** How far, on average, the places swing to and fro about their course. `inner` flags those away from either end. */
function shakeOf(places, course, inner) {
  const strays = places.map((place, at) => place - course[at]);
  const sides = strays.filter((stray) => Math.abs(stray) > 1).map(Math.sign);
  if (sides.filter((side, at) => side === -sides[at - 1]).length < LEAST_SWINGS) return 0;
  const measured = strays.filter((_, at) => inner[at]);
  return measured.reduce((sum, stray) => sum + Math.abs(stray), 0) / (measured.length || 1);
}

/**
 * Flags each frame that is part of a jolt: a spell of movement, beyond the `slack` for shake, of which some is sudden.
 * Where the camera `trembles` anyway, as a hand does, most of it must be.
 */
function joltsIn(times, places, swings, slack, trembles) {
  const jerks = slide(times, places, () => SUDDEN_MS / 2, rangeOf).map((jerk, at) =>
    Math.max(jerk, Math.abs(places[at] - places[Math.max(at - 1, 0)])),
  );
  const jolted = times.map(() => false);
  for (let first = 0, end = 0; first < times.length; first = ++end) {
    while (swings[end] > slack) end++;
    const least = trembles ? MOSTLY * rangeOf(places.slice(first, end)) : 0;
    if (Math.max(...jerks.slice(first, end)) >= Math.max(least, LEAST_JOLT_PX)) jolted.fill(true, first, end);
  }
  return jolted;
}

/** A camera is on a mount if, apart from its jolts, it goes nowhere. */
function isMounted(course, jolted, slack) {
  let place = 0;
  const unjolted = course.map((value, at) => (place += at === 0 || jolted[at] ? 0 : value - course[at - 1]));
  const rests = jolted.filter((isJolted) => !isJolted).length;
  return rests >= LEAST_REST * jolted.length && rangeOf(unjolted) <= 2 * slack;
}

/**
 * For the scenery's `places` from left to right, where it would be if the aim were kept. The list ends where a pan
 * begins.
 */
export function aimsOf(times, places, frameWidth) {
  if (rangeOf(places) <= 0) return places;
  // A running median that reaches equally far both ways keeps steps and drift as they are: what it leaves out is shake.
  const evenReach = (timeMs) => Math.min(SHAKE_MS, timeMs - times[0], times[times.length - 1] - timeMs);
  const even = slide(times, places, evenReach, median);
  const shake = shakeOf(
    places,
    even,
    times.map((timeMs) => evenReach(timeMs) >= SHAKE_MS / 2),
  );
  const course = shake > LEAST_SHAKE_PX ? slide(times, places, () => SHAKE_MS, median) : even;
  const slack = Math.round(1 + shake);
  const swings = slide(times, course, () => SHAKE_MS / 2, rangeOf);
  const jolted = joltsIn(times, places, swings, slack, shake > 0);
  const isDisturbed = jolted.includes(true) || rangeOf(places) > 2 * slack;
  if (isDisturbed && isMounted(course, jolted, slack)) {
    const firstJolt = jolted.indexOf(true);
    const aim = firstJolt === 0 ? course[0] : median(places.slice(0, firstJolt < 0 ? undefined : firstJolt));
    return places.map(() => aim);
  }
  const pan = course.findIndex(
    (place, at) => swings[at] > PAN_SWING * frameWidth || Math.abs(place - course[0]) > PAN_IN_ALL * frameWidth,
  );
  return (shake > LEAST_HAND_SHAKE_PX ? course : places).slice(0, pan < 0 ? undefined : pan);
}
