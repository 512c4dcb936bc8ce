import { lengthOf } from "./runs.js";

/** A torso's height over its width, seen from the side: from a cyclist's crouch to a tall walker behind an arm. */
const SQUATTEST = 1.4;
const TALLEST = 3.2;
const LEAST_ROWS = 3;
/** Of two trunks in one patch, such as a top and its trousers, the higher is the torso unless it is much smaller. */
const NEAR_TIE = 0.5;
/** A trunk moves down from the top of its patch, off a neck or a hood, while each row gains it this much. */
const LEAST_GAIN = 1.03;
/** What lies between two runs is an arm in front of the vest, or a vest between two arms, so it half counts. */
const GAP_WORTH = 0.5;

/** For each of a patch's rows that has any, the runs within one outline that cover most: `{ row, from, to, bulk }`. */
function slicesOf({ runs, top }) {
  const groups = new Map();
  for (const run of runs) {
    const key = run.outline * 1024 + run.row;
    const group = groups.get(key) ?? { row: run.row, from: run.from, to: run.to, cover: 0 };
    group.from = Math.min(group.from, run.from);
    group.to = Math.max(group.to, run.to);
    group.cover += lengthOf(run);
    groups.set(key, group);
  }
  const slices = [];
  for (const group of groups.values()) {
    if (group.cover > (slices[group.row - top]?.cover ?? 0)) slices[group.row - top] = group;
  }
  return slices
    .filter(Boolean)
    .map((slice) => ({ ...slice, bulk: slice.cover + GAP_WORTH * (lengthOf(slice) - slice.cover) }));
}

/** The slices from `first` down that hold the most of the patch's colour in a torso's proportions. */
function boxFrom(first, slices, speed, rowPitch) {
  let box = { size: 0 };
  let area = 0;
  for (let last = first; last < slices.length; last++) {
    const height = (slices[last].row - slices[first].row + 1) * rowPitch;
    area += slices[last].bulk * speed * rowPitch;
    if (area * TALLEST < height * height) break;
    const size = Math.min(area, (height * height) / SQUATTEST);
    if (size > box.size) box = { first, last, size, width: size / height };
  }
  return box;
}

/**
 * The part of a patch that is most like a torso, or null. It has its `size` and `width` in px, its `slices` with those
 * at the `top` and `bottom`, and the `patch`.
 */
export function trunkIn(patch, rowPitch) {
  const all = slicesOf(patch);
  const boxes = all.map((_, first) => boxFrom(first, all, patch.speed, rowPitch));
  const largest = Math.max(...boxes.map(({ size }) => size));
  const { first, last, size, width } = boxes.find(
    (box, index) => box.size >= NEAR_TIE * largest && box.size * LEAST_GAIN >= (boxes[index + 1]?.size ?? 0),
  );
  const slices = all.slice(first, last + 1);
  if (slices.length < LEAST_ROWS) return null;
  return { size, width, patch, slices, top: all[first], bottom: all[last] };
}
