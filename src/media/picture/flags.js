// The labels of the hairlines. Names fly as flags above the scan, where they hide no athlete; a chip beside each
// torso repeats the place. A mark here is one of `rankRace`'s, with its `colour` and its `x` along the row.
import { pillText } from "../draw/marks.js";
import { layOutLabels } from "./labels.js";
import { boxItem, labelledBox } from "./page.js";

export const HAIRLINE_PX = 2;

const STYLE = { size: 30, bold: true };
const HEIGHT = 44;
const PITCH = HEIGHT * 1.125;
const PADDING = 13;
const POLE = 12;
/** Flags give up their times, then their names, rather than pile higher than this. */
const MAX_TIERS = 4;
const MAX_CHIPS = 12;
const CLEARANCE = 16;

const placeOnly = ({ placeText }) => placeText;
// The left-to-right mark keeps the time out of a name that runs right to left.
const withTime = (mark) => (mark.status ? pillText(mark) : `${pillText(mark)}\u200e · ${mark.timeText}`);

/** Each mark's `{ mark, x, text, width, box }`; `box` is null where there is no room. */
function* arrange(lettering, marks, textOf, yOf, area) {
  const labels = [];
  for (const mark of marks) {
    const text = textOf(mark);
    labels.push({ mark, text, width: lettering.measure(text, STYLE), x: mark.x });
    yield;
  }
  const wanted = labels.map(({ mark, x, width }) => ({
    x,
    y: yOf(mark),
    width: Math.max(width + 2 * PADDING, HEIGHT),
  }));
  const boxes = layOutLabels(wanted, { ...area, top: 0, pillHeight: HEIGHT });
  return labels.map((label, index) => ({ ...label, box: boxes[index] }));
}

const itemsOf = ({ mark, text, width }, box, radius) =>
  labelledBox(box, mark.colour, radius, { text, width, style: STYLE });

function* fullestFlags(lettering, marks, axis) {
  const fly = (textOf, tiers) => arrange(lettering, marks, textOf, () => Infinity, { axis, height: tiers * PITCH });
  for (const textOf of [withTime, pillText]) {
    const flags = yield* fly(textOf, MAX_TIERS);
    if (flags.every(({ box }) => box)) return flags;
  }
  for (let tiers = 2; ; tiers += 2) {
    const flags = yield* fly(placeOnly, tiers);
    if (flags.every(({ box }) => box)) return flags;
  }
}

/** The block that stands on a row, whose width and direction `axis` gives. Every one of `marks` gets a flag. */
export function* layOutFlags(lettering, marks, axis) {
  if (marks.length === 0) return { height: 0, items: [] };
  const flags = yield* fullestFlags(lettering, marks, axis);
  const tops = flags.map(({ box }) => box.y);
  const highest = Math.min(...tops);
  const height = Math.max(...tops) - highest + HEIGHT + POLE;
  const poles = flags.map(({ mark, x, box }) => {
    const y = box.y - highest;
    return boxItem({ x: x - HAIRLINE_PX / 2, y, width: HAIRLINE_PX, height: height - y }, mark.colour);
  });
  const cloths = flags.flatMap((flag) => itemsOf(flag, { ...flag.box, y: flag.box.y - highest }, 4));
  return { height, items: [...poles, ...cloths] };
}

const isNear = (box, { x, y }) =>
  x > box.x - CLEARANCE && x < box.x + box.width + CLEARANCE && y > box.y - CLEARANCE && y < box.y + HEIGHT + CLEARANCE;

/** The items that lie on the scan, from `frameRace`. The scan is the evidence, so no chip may hide a torso. */
export function* layOutChips(lettering, marks, axis, { height, scanRows }) {
  if (marks.length > MAX_CHIPS) return [];
  const yOf = ({ y }) => scanRows.top + y * scanRows.height;
  const chips = yield* arrange(lettering, marks, placeOnly, yOf, { axis, height });
  const isClear = ({ box }) => box && !chips.some(({ mark, x }) => isNear(box, { x, y: yOf(mark) }));
  return chips.filter(isClear).flatMap((chip) => itemsOf(chip, chip.box, HEIGHT / 2));
}
