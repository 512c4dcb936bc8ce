// When something was on the line, whether or not it looks like a person.
import { lineColumnOf } from "../fine/grid.js";
import { STEADY } from "./overlay.js";
import { isRelit } from "./views.js";

/** In picture heights: less than this on the line is a ball, a bird or the edge of a shadow. */
const LEAST_HEIGHT = 0.03;
/** What is not seen to move must be this tall in one piece. */
const LEAST_STILL_HEIGHT = 0.09;
/** The ground in another light is at most this factor brighter or darker. */
const MOST_LIGHT = 1.5;
/** In sizes: how far a person's stride reaches before and behind the spine. */
const STRIDE_REACH = 1.3;

const meanOf = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

const groundOf = ({ y, u, v }) => ({ y: meanOf(y), u: meanOf(u), v: meanOf(v) });
const colourOf = (cell) => ({ y: (cell >> 16) & 255, u: ((cell >> 8) & 255) - 128, v: (cell & 255) - 128 });

/** For each step of the overlay, how many rows are inside something. Speckle and thin stripes have no inside. */
function* heightsIn({ cells, steady, steps }, background) {
  const heights = new Int32Array(steps + 1);
  const grounds = [];
  const isSteady = (at) => cells[at] >> 24 >= STEADY;
  for (let index = 0; index < steady.length; index++) {
    if (index % 1000 === 0) yield;
    const at = steady[index];
    if (!(isSteady(at - 2 * steps) && isSteady(at + 2 * steps) && isSteady(at - 1) && isSteady(at + 1))) continue;
    const row = Math.floor(at / steps);
    grounds[row] ??= groundOf(background[row]);
    if (!isRelit(colourOf(cells[at]), grounds[row], MOST_LIGHT)) heights[at % steps]++;
  }
  return heights;
}

/** The spans in which something tall enough travels over the line. */
function* steadySpans(overlay, background) {
  const { rows, steps, startMs, stepMs } = overlay;
  const heights = yield* heightsIn(overlay, background);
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

function spanOfPerson({ ms, size, speed }) {
  const reachMs = (STRIDE_REACH * size) / Math.abs(speed);
  return { fromMs: ms - reachMs, toMs: ms + reachMs };
}

function isOnLine(grid, { band, cells }) {
  const column = lineColumnOf(grid, band);
  let height = 0;
  return cells.some((row) => {
    height = row.some((cell) => cell >> 24 === column) ? height + 1 : 0;
    return height >= LEAST_STILL_HEIGHT * grid.rows;
  });
}

/** The spans in which something tall stood out on the line while no speed could be measured. */
const unmeasuredSpans = ({ grid, keys, pairs }) =>
  pairs.flatMap(({ isCoarse }, index) => {
    const ends = keys.slice(index, index + 2);
    const [fromMs, toMs] = ends.map(({ band }) => band.timestampMs);
    return isCoarse && ends.some((key) => isOnLine(grid, key)) ? { fromMs, toMs } : [];
  });

/** Spans `{ fromMs, toMs }`, in no order, which may overlap and reach past the frames. */
export function* findCrossings(plan, overlay, people) {
  return [...(yield* steadySpans(overlay, plan.background)), ...people.map(spanOfPerson), ...unmeasuredSpans(plan)];
}
