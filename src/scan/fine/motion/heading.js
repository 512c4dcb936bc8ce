import { weightedMedian } from "../median.js";

/** A sprinter seen across a few lanes, for a window in which nothing moves. */
const USUAL_HEIGHTS_PER_S = 1;
/** The setting stands unless this many times more crosses the other way. */
const CLEAR_MAJORITY = 1.5;
/** Matched cells times frame widths travelled: about a tenth of what one distant runner gives. */
const LEAST_TRAFFIC = 0.5;

/** Each speed measured, weighted by how much of the picture it carries how far, so that slow and fast count alike. */
function trafficOf({ grid, pairs }, traffic) {
  for (const { strips } of pairs) {
    strips.forEach(({ layers: [layer] }) => {
      if (!layer?.matched || Math.abs(layer.shift) < 0.5) return;
      const weight = (layer.matched * Math.abs(layer.shift)) / grid.columns ** 2;
      traffic[layer.speed > 0 ? "ltr" : "rtl"].push({ value: Math.abs(layer.speed) * 1000, weight });
    });
  }
}

/** The way that most of the athletes go, and their typical speed in px per second. */
export function measureHeading(plans, setting, height) {
  const traffic = { ltr: [], rtl: [] };
  for (const plan of plans) trafficOf(plan, traffic);
  const total = (way) => traffic[way].reduce((sum, { weight }) => sum + weight, 0);
  const other = setting === "ltr" ? "rtl" : "ltr";
  const direction = total(other) > Math.max(CLEAR_MAJORITY * total(setting), LEAST_TRAFFIC) ? other : setting;
  const speed = total(direction) > LEAST_TRAFFIC ? weightedMedian(traffic[direction]) : USUAL_HEIGHTS_PER_S * height;
  return { direction, speedPxPerS: Math.round(speed) };
}
