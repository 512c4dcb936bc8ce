import { clamp } from "../../utils/clamp.js";

function overlaps(a, b, gap) {
  return a.x < b.x + b.width + gap && b.x < a.x + a.width + gap && Math.abs(a.y - b.y) < a.height + gap - 0.01;
}

function findRoom(label, taken, { axis, top, height, pillHeight }) {
  const gap = pillHeight / 8;
  const { width } = label;
  // Ahead of the athlete first, where the label hides no torso. Either way it touches its own hairline.
  const sides = (axis.pxPerMs > 0 ? [label.x - width, label.x] : [label.x, label.x - width]).filter(
    (x) => x >= 0 && x + width <= axis.width,
  );
  if (sides.length === 0) sides.push(clamp(label.x - width / 2, 0, Math.max(axis.width - width, 0)));
  const lowest = top + height - pillHeight;
  const wanted = clamp(label.y - pillHeight * 1.5, top, lowest);
  const heights = [wanted];
  for (const other of taken) heights.push(other.y - pillHeight - gap, other.y + pillHeight + gap);
  heights.sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted));

  for (const x of sides) {
    for (const y of heights) {
      const box = { x, y, width, height: pillHeight };
      if (y >= top && y <= lowest && !taken.some((other) => overlaps(box, other, gap))) return box;
    }
  }
  return null;
}

/**
 * Finds each mark's pill a rectangle that overlaps no other, as near to its athlete as there is room.
 * `labels` are `{ x, y, width }`: the mark's point, and the pill's width as the caller measures it. `area` is
 * `{ axis, top, height, pillHeight }`. Earlier labels choose first. Null is for a mark off the axis, or with no room.
 */
export function layOutLabels(labels, area) {
  const taken = [];
  return labels.map((label) => {
    const box = label.x >= 0 && label.x <= area.axis.width ? findRoom(label, taken, area) : null;
    if (box) taken.push(box);
    return box;
  });
}
