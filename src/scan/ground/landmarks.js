// Finds where the scenery of one band lies in another, from a few dozen of its sharpest edges.
// A place is `{ dx, dy, score, isFound }`: the scenery lies dx px further right and dy further down.
import { median } from "../fine/median.js";

/** One upright and one level edge are sought in each of this many slices of the height. */
const SLICES = 32;
/** A step in brightness may be noise unless it is this large, and this many times the usual step between pixels. */
const LEAST_CONTRAST = 8;
const NOISE_FACTOR = 2.5;
const NOISE_PROBES = 99;
/** With fewer edges of a kind, one athlete could supply them all, so movement across them is taken to be nil. */
const LEAST_EDGES = 8;
/** This share of the upright edges must match. Chance gives about a tenth, and athletes may hide the rest. */
const LEAST_SHARE = 0.3;
/** A pixel's move, and a jump to anywhere, must match this much better than staying put. */
const STEP_GAIN = 0.02;
const JUMP_GAIN = 0.2;
/** Light, leaves and a turning camera wear landmarks out, until they match less than this. */
const WORN = 0.6;
const STEPS_PX = [1, -1, 3, -3];
const NEAR_PX = 8;
const MARGIN_PX = 3;

/** How far the scenery can move and leave enough of the band on either side of the line. */
export const reachOf = ({ width, height }) => ({ x: Math.max(width / 2 - MARGIN_PX, 0), y: Math.floor(height / 24) });

/** The step in brightness between the two pixels before `at` and the two after it, twice over. */
const stepAt = (data, at, across) =>
  data[at + across] + data[at + 2 * across] - data[at - across] - data[at - 2 * across];

/** The sharpest edge across a run of `count` pixels. It must also show a pixel to either side, which noise does not. */
function sharpestEdge(data, first, count, across, along, leastContrast) {
  let edge = null;
  let best = 2 * leastContrast - 1;
  for (let index = 0, at = first; index < count; index++, at += across) {
    const rough = 3 * (data[at + across] - data[at - across]);
    if (rough <= best && -rough <= best) continue;
    const contrast = stepAt(data, at, across);
    if (contrast <= best && -contrast <= best) continue;
    const sign = contrast < 0 ? -1 : 1;
    const before = stepAt(data, at - along, across);
    const after = stepAt(data, at + along, across);
    const least = Math.min(sign * contrast, sign * before, sign * after);
    if (least <= best) continue;
    best = least;
    edge = { index, at, across, contrast };
  }
  return edge;
}

function usualStep({ data, width, height, yOffset, yStepX, yStepY }) {
  const steps = Array.from({ length: NOISE_PROBES }, (_, probe) => {
    const at = yOffset + ((probe * 37) % (width - 1)) * yStepX + Math.floor((probe * height) / NOISE_PROBES) * yStepY;
    return Math.abs(data[at + yStepX] - data[at]);
  });
  return median(steps);
}

function gather(found) {
  const [upright, level] = [true, false]
    .map((kind) => found.filter((edge) => edge.isUpright === kind).length)
    .map((count) => (count >= LEAST_EDGES ? count : 0));
  const edges = found.filter((edge) => (edge.isUpright ? upright : level));
  return { edges, upright, level, strength: found.reduce((sum, edge) => sum + Math.abs(edge.contrast), 0) };
}

/** Returns `{ edges, upright, level, strength }`: the edges, how many are of each kind, and their summed contrast. */
export function findLandmarks(band) {
  const { data, width, height, yOffset, yStepX, yStepY } = band;
  const least = Math.max(LEAST_CONTRAST, NOISE_FACTOR * usualStep(band));
  const slice = Math.floor((height - 2 * MARGIN_PX) / SLICES);
  const span = width - 2 * MARGIN_PX;
  const found = [];
  for (let turn = 0; turn < SLICES && slice > 0; turn++) {
    // Edges that follow each other in the list lie far apart, so that no athlete hides its whole beginning.
    const top = MARGIN_PX + ((turn * 13) % SLICES) * slice;
    const y = top + (slice >> 1);
    const x = MARGIN_PX + Math.floor(span * (0.25 + ((turn * 7) % SLICES) / SLICES / 2));
    const upright = sharpestEdge(data, yOffset + MARGIN_PX * yStepX + y * yStepY, span, yStepX, yStepY, least);
    const level = sharpestEdge(data, yOffset + x * yStepX + top * yStepY, slice, yStepY, yStepX, least);
    if (upright) found.push({ ...upright, x: MARGIN_PX + upright.index, y, isUpright: true });
    if (level) found.push({ ...level, x, y: top + level.index, isUpright: false });
  }
  return gather(found);
}

/** Scores one place. With `isHasty`, it gives up with null as soon as the edges tried do little better than chance. */
function tryPlace({ edges, upright }, band, dx, dy, isHasty) {
  const { data } = band;
  const shift = dx * band.yStepX + dy * band.yStepY;
  const right = band.width - 2 - dx;
  const bottom = band.height - 2 - dy;
  let sum = 0;
  let uprightSum = 0;
  let needed = -1;
  for (let index = 0, count = edges.length; index < count; index++) {
    const { at, across, contrast, x, y, isUpright } = edges[index];
    if (x <= 1 - dx || x >= right || y <= 1 - dy || y >= bottom) continue;
    const here = at + shift;
    const step = data[here + across] + data[here + 2 * across] - data[here - across] - data[here - 2 * across];
    const share = step / contrast;
    const match = share > 1 ? 1 : share > 0 ? share : 0;
    sum += match;
    if (isUpright) uprightSum += match;
    if (isHasty && sum < (needed += LEAST_SHARE)) return null;
  }
  const isFound = uprightSum >= LEAST_SHARE * upright;
  return { dx, dy, score: edges.length > 0 ? sum / edges.length : 1, isFound };
}

/**
 * New landmarks from a sighting `{ band, place }`, as they would lie at the place 0, 0. Only those are kept that an
 * earlier sighting shows on the same ground, which no athlete is.
 */
export function sceneryOf({ band, place: { dx, dy } }, earlier) {
  const shift = dx * band.yStepX + dy * band.yStepY;
  const edges = findLandmarks(band).edges.map((edge) => ({
    ...edge,
    at: edge.at - shift,
    x: edge.x - dx,
    y: edge.y - dy,
  }));
  return gather(edges.filter((edge) => lookAt({ edges: [edge] }, earlier.band, earlier.place).score > 0.5));
}

/** The landmarks as they are, or if they no longer match well and enough new ones do, those from `sceneryOf`. */
export function renewed(landmarks, sighting, earlier) {
  if (sighting.place.score >= WORN) return landmarks;
  const fresh = sceneryOf(sighting, earlier);
  return (fresh.upright || !landmarks.upright) && (fresh.level || !landmarks.level) ? fresh : landmarks;
}

/** How well the landmarks match at one place. */
export const lookAt = (landmarks, band, { dx, dy }) => tryPlace(landmarks, band, dx, dy, false);

/** Goes from a place to the best one nearby, in small steps. */
export function climb(landmarks, band, from) {
  const steps = [];
  if (landmarks.upright) steps.push(...STEPS_PX.map((px) => [px, 0]));
  if (landmarks.level) steps.push(...STEPS_PX.map((px) => [0, px]));
  for (let place = from; ;) {
    const { dx, dy, score } = place;
    for (const [x, y] of steps) {
      const next = tryPlace(landmarks, band, dx + x, dy + y, false);
      if (next.score > Math.max(place.score, score + STEP_GAIN)) place = next;
    }
    if (place.score === score) return place;
  }
}

function* bestWithin(landmarks, band, centre, reachX, reachY) {
  const [across, down] = [landmarks.upright ? reachX & ~1 : 0, landmarks.level ? reachY & ~1 : 0];
  let best = centre;
  for (let dy = centre.dy - down; dy <= centre.dy + down; dy += 2) {
    for (let dx = centre.dx - across; dx <= centre.dx + across; dx += 2) {
      const place = tryPlace(landmarks, band, dx, dy, true);
      if (place && place.score > best.score) best = place;
    }
    yield;
  }
  return climb(landmarks, band, best);
}

/** Looks all around `from`, nearby first, and stays there unless somewhere else matches clearly better. */
export function* search(landmarks, band, from, wantedScore) {
  const isBetter = (place) => place.isFound && place.score > from.score + JUMP_GAIN;
  const near = yield* bestWithin(landmarks, band, from, NEAR_PX, NEAR_PX);
  if (isBetter(near) && near.score >= wantedScore) return near;
  const reach = reachOf(band);
  const far = yield* bestWithin(landmarks, band, from, reach.x, reach.y);
  return [far, near].filter(isBetter).sort((a, b) => b.score - a.score)[0] ?? from;
}
