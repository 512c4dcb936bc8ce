// When something was on the line, whether or not it looks like a person.
import { lineColumnOf } from "../fine/grid.js";
import { STEADY } from "./overlay.js";

/** In picture heights: less than this on the line is a ball, a bird or the edge of a shadow. */
const LEAST_HEIGHT = 0.03;
/** In sizes: how far a person's stride reaches before and behind the spine. */
const STRIDE_REACH = 1.3;

/** The spans in which something tall enough travels over the line. A person's legs may come apart from it. */
export function steadySpans({ cells, steady, rows, steps, startMs, stepMs }) {
  const heights = new Int32Array(steps + 1);
  const isSteady = (at) => cells[at] >> 24 >= STEADY;
  for (let index = 0; index < steady.length; index++) {
    // Speckle and thin stripes, as lamps and leaves make, have no inside.
    const at = steady[index];
    if (isSteady(at - 2 * steps) && isSteady(at + 2 * steps) && isSteady(at - 1) && isSteady(at + 1))
      heights[at % steps]++;
  }
  const isTall = (step) => heights[step] >= LEAST_HEIGHT * rows;
  const spans = [];
  for (let step = 0; step < steps; step++) {
    if (!isTall(step)) continue;
    const fromMs = startMs + step * stepMs;
    while (isTall(step)) step++;
    spans.push({ fromMs, toMs: startMs + step * stepMs });
  }
  return spans;
}

export function spanOfPerson({ ms, size, speed }) {
  const reachMs = (STRIDE_REACH * size) / Math.abs(speed);
  return { fromMs: ms - reachMs, toMs: ms + reachMs };
}

function isOnLine(grid, { band, cells }) {
  const column = lineColumnOf(grid, band);
  let height = 0;
  return cells.some(
    (row) => (height = row.some((cell) => cell >> 24 === column) ? height + 1 : 0) >= 3 * LEAST_HEIGHT * grid.rows,
  );
}

/** The spans in which something tall stood out on the line while no speed could be measured. */
export const unmeasuredSpans = ({ grid, keys, pairs }) =>
  pairs.flatMap(({ isCoarse }, index) => {
    const ends = keys.slice(index, index + 2);
    const [fromMs, toMs] = ends.map(({ band }) => band.timestampMs);
    return isCoarse && ends.some((key) => isOnLine(grid, key)) ? { fromMs, toMs } : [];
  });
