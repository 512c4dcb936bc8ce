import { median } from "./median.js";
import { NO_SPEED } from "./sheet.js";

/** A torso's height over its width, seen from the side: from a cyclist's crouch to a tall walker. */
const SQUATTEST = 0.9;
const TALLEST = 2.6;
const LEAST_ROWS = 3;
const MOST_SKIPPED_ROWS = 3;
/** An arm is thinner than this part of a torso's height. */
const ARM_SHARE = 0.25;

/** The runs' speed in px per ms, or 0 unless most were measured and agree on the way. */
function speedOf(runs) {
  const speeds = runs.map((run) => run.speed).filter((speed) => speed !== NO_SPEED);
  const speed = median(speeds) ?? 0;
  const agreeing = speeds.filter((other) => other / speed > 0.5 && other / speed < 2);
  return agreeing.length >= runs.length / 2 ? Math.abs(speed) / 1000 : 0;
}

/** Follows a patch downwards along its widest runs. A patch of two athletes in one kit gives a chain for each. */
function chainsOf(runs) {
  const chains = [];
  const widestFirst = [...runs].sort((a, b) => a.row - b.row || b.to - b.from - (a.to - a.from));
  let open = [];
  for (const run of widestFirst) {
    open = open.filter((chain) => run.row - chain[chain.length - 1].row <= MOST_SKIPPED_ROWS);
    const chain = open.find((other) => {
      const last = other[other.length - 1];
      return last.row < run.row && last.from < run.to && run.from < last.to;
    });
    if (chain) chain.push(run);
    else open.push((chains[chains.length] = [run]));
  }
  return chains.filter((chain) => chain.length >= LEAST_ROWS);
}

/** The largest box of a torso's proportions in a chain, as `{ first, last, size }`. A higher one wins a near tie. */
function largestBox(chain, speed, rowPitch) {
  const widths = chain.map((run) => (run.to - run.from) * speed);
  // One narrow row is an arm across the vest, not the end of it.
  const smoothed = widths.map((width, index) =>
    Math.max(width, Math.min(widths[index - 1] ?? 0, widths[index + 1] ?? 0)),
  );
  const boxes = [];
  for (let first = 0; first <= chain.length - LEAST_ROWS; first++) {
    let narrowest = Infinity;
    let box = { size: 0 };
    for (let last = first; last < chain.length; last++) {
      narrowest = Math.min(narrowest, smoothed[last]);
      const height = (chain[last].row - chain[first].row + 1) * rowPitch;
      const width = Math.min(narrowest, height / SQUATTEST);
      const size = width * Math.min(height, TALLEST * width);
      if (size > box.size) box = { first, last, size, width };
      if (height > TALLEST * narrowest) break;
    }
    boxes.push(box);
  }
  const largest = Math.max(...boxes.map(({ size }) => size));
  const highest = boxes.findIndex(({ size }) => size >= 0.7 * largest);
  return boxes.slice(highest).find((box, index, rest) => box.size >= (rest[index + 1]?.size ?? 0));
}

/** The run at which the torso first reaches the line, leaving out whatever sticks out as thinly as an arm. */
function frontOf(runs, widthMs) {
  const thickness = Math.max(2, Math.round(ARM_SHARE * runs.length));
  let solidFrom = Infinity;
  for (let first = 0; first + thickness <= runs.length; first++) {
    solidFrom = Math.min(solidFrom, Math.max(...runs.slice(first, first + thickness).map((run) => run.from)));
  }
  const onTorso = runs.filter((run) => run.from >= solidFrom - 0.15 * widthMs);
  return onTorso.reduce((front, run) => (run.from < front.from ? run : front));
}

/**
 * The parts of a patch that are shaped like a torso and move. Each has its `size` and `width` in px, `speed` in px
 * per ms, the runs at its `top`, `bottom` and `front`, and `chain`, all the runs that it was found among.
 */
export function trunksIn(patch, rowPitch) {
  if (patch.length < LEAST_ROWS) return [];
  return chainsOf(patch).flatMap((chain) => {
    const speed = speedOf(chain);
    if (speed === 0) return [];
    const { first, last, size, width } = largestBox(chain, speed, rowPitch);
    // Shoulders round off above the box, and lead when the athlete dips.
    const runs = chain.slice(Math.max(first - Math.round((last - first) / 5), 0), last + 1);
    if (runs.length < LEAST_ROWS) return [];
    return [{ size, width, speed, chain, top: chain[first], bottom: chain[last], front: frontOf(runs, width / speed) }];
  });
}
