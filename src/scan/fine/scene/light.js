// Measures changes of light between frames: a flash, a new exposure, or the stripes that lamps flickering with the
// mains lay along the sensor's rows. Those are the picture's columns on an upright phone, and its rows in landscape
// video.
import { median } from "../median.js";

/** The light is measured on one line of cells in this many, at this many places along it. */
const LINE_STEP = 9;
const PROBES = 13;
const AGREEMENT = 0.06;
const MAJORITY = 0.65;
/** Lines that differ by less than this are lit alike. */
const EVEN = 0.04;
/** Stripes of light are soft. A greater step than this from one line to the next is the edge of a body. */
const STEEPEST = 1.25;

/** Athletes change only part of a line, and each pixel differently, so without agreement the change is unknown. */
function changeOnLine(line, length, ratioAt) {
  const ratios = new Array(PROBES);
  for (let probe = 0; probe < PROBES; probe++) ratios[probe] = ratioAt(line, (((probe + 0.5) * length) / PROBES) | 0);
  const change = median(ratios);
  const slack = AGREEMENT * change + Math.abs(change - 1) / 4;
  let agreeing = 0;
  for (let at = 0; at < PROBES; at++) if (ratios[at] > change - slack && ratios[at] < change + slack) agreeing++;
  return agreeing >= MAJORITY * PROBES ? change : null;
}

/**
 * `{ change, gains }` for `count` lines of a `length`: their usual change, and each one's own on top. Null if unknown.
 */
function changeByLine(count, length, ratioAt) {
  const steps = Math.max(Math.round((count - 1) / LINE_STEP), 1);
  const known = [];
  for (let step = 0; step <= steps; step++) {
    const line = Math.round((step * (count - 1)) / steps);
    const change = changeOnLine(line, length, ratioAt);
    const fromLast = change / (known[known.length - 1]?.change ?? change);
    if (change !== null && fromLast < STEEPEST && fromLast > 1 / STEEPEST) known.push({ line, change });
  }
  if (2 * known.length <= steps + 1) return null;
  const changes = known.map(({ change }) => change);
  const change = median(changes);
  const gains = new Float32Array(count).fill(1);
  if (changes[changes.length - 1] - changes[0] < EVEN * change) return { change, gains };
  for (let line = 0, next = 0; line < count; line++) {
    if (line > known[next].line && next + 1 < known.length) next++;
    const from = known[next > 0 ? next - 1 : 0];
    const to = known[next];
    const share = line >= to.line || from === to ? 1 : (line - from.line) / (to.line - from.line);
    gains[line] = (from.change + share * (to.change - from.change)) / change;
  }
  return { change, gains };
}

/** A cell of the band is `change × rowGains[row] × columnGains[column]` times as bright as `expected(row, column)`. */
export function measureLight({ rows, columns, lumaRows, lumaColumns }, { data, yOffset }, expected) {
  const ratioAt = (column, row) =>
    (data[yOffset + lumaRows[row] + lumaColumns[column]] + 1) / (expected(row, column) + 1);
  const upright = changeByLine(columns, rows, ratioAt);
  const level = upright ? null : changeByLine(rows, columns, (row, column) => ratioAt(column, row));
  return {
    change: (upright ?? level)?.change ?? 1,
    rowGains: level?.gains ?? new Float32Array(rows).fill(1),
    columnGains: upright?.gains ?? new Float32Array(columns).fill(1),
  };
}
