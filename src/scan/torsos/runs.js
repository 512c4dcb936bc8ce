import { blendInto, isAlike, toShade } from "./shades.js";
import { NO_SPEED } from "../fine/sheet.js";

/** A shorter run is the blend at an edge. */
const LEAST_LINES = 2;

export const lengthOf = ({ from, to }) => to - from;
export const middleOf = ({ from, to }) => (from + to) / 2;
export const overlapOf = (a, b) => Math.min(a.to, b.to) - Math.max(a.from, b.from);

/**
 * Cuts what stands out in one grid row of the fine scan into runs of one colour, earliest first. A run is
 * `{ row, from, to, shade, speed, outline }`: it lasts from line `from` up to line `to`, and `outline` is the
 * first line of the unbroken foreground that it lies in.
 */
export function runsIn({ lines, speeds, colourAt }, row) {
  const offset = row * lines;
  const runs = [];
  let run = null;
  for (let line = 0; line < lines; line++) {
    const speed = speeds[offset + line];
    if (speed === 0) continue;
    const shade = toShade(colourAt(row, line));
    const isUnbroken = run !== null && run.to === line;
    if (isUnbroken && isAlike(shade, run.shade)) {
      blendInto(run.shade, shade, 1 / (++run.to - run.from));
      if (run.speed === NO_SPEED) run.speed = speed;
    } else {
      runs.push((run = { row, from: line, to: line + 1, shade, speed, outline: isUnbroken ? run.outline : line }));
    }
  }
  return runs.filter((found) => lengthOf(found) >= LEAST_LINES);
}
