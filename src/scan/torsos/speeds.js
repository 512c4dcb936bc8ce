import { weightedMedian } from "../fine/median.js";

/** A body's speed is taken over this many strips above and below, and this long before and after. */
const NEARBY_STRIPS = 2;
const NEARBY_MS = 55;
/** At high frame rates, keys closer than this share their speeds. */
const REFRESH_MS = 20;
/** In frame widths a second: anything slower is swaying, not finishing. */
const SLOWEST = 0.03;

/** Each strip's measured speed, weighted by how much it carries how far, since a planted foot matches well too. */
function sightingsIn({ strips }, slowest) {
  const sightings = [];
  strips.forEach((strip, index) => {
    const layer = strip?.layers[0];
    if (!layer?.matched || Math.abs(layer.speed) < slowest) return;
    sightings[index] = { value: layer.speed, weight: layer.matched * Math.abs(layer.speed) };
  });
  return sightings;
}

function agreed(sightings) {
  if (sightings.length < 2) return sightings[0];
  return { value: weightedMedian(sightings), weight: sightings.reduce((sum, { weight }) => sum + weight, 0) };
}

function speedsFrom(pairs) {
  const overTime = [];
  for (const sightings of pairs) sightings.forEach((sighting, strip) => (overTime[strip] ??= []).push(sighting));
  const around = [];
  overTime.map(agreed).forEach((sighting, strip) => {
    for (let near = Math.max(strip - NEARBY_STRIPS, 0); near <= strip + NEARBY_STRIPS; near++)
      (around[near] ??= []).push(sighting);
  });
  return around.map(agreed);
}

/**
 * For each key, and each strip in which something travels, `{ value, weight }`: the speed in px per ms of the body that
 * it belongs to. A limb has a speed of its own only in a few strips and for a moment, so its neighbours outvote it.
 */
export function* bodySpeeds({ keys, pairs }) {
  const slowest = (SLOWEST * keys[0].band.frameWidth) / 1000;
  const sightings = pairs.map((pair) => sightingsIn(pair, slowest));
  const times = keys.map(({ band }) => band.timestampMs);
  const speeds = [];
  for (let index = 0; index < keys.length;) {
    let [first, end] = [index, index + 1];
    while (times[end] - times[index] < REFRESH_MS) end++;
    index = end;
    const middleMs = (times[first] + times[end - 1]) / 2;
    while (middleMs - times[first - 1] < NEARBY_MS) first--;
    while (times[end] - middleMs < NEARBY_MS) end++;
    const strips = speedsFrom(sightings.slice(Math.max(first - 1, 0), end));
    while (speeds.length < index) speeds.push(strips);
    yield;
  }
  return speeds;
}
