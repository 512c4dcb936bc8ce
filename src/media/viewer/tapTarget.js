import { pointAt, spotOf } from "./viewport.js";

const NEAR_LINE_PX = 16;
const NEAR_RING_PX = 22;

const isInside = ({ x, y }, box) =>
  box && x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

/**
 * What a tap at `spot` asks for: `{ edit }` a mark by its pill, `{ add }` a mark at the cursor, or `{ moveTo }` a point.
 * `reading` is the cursor's, and `boxes` are the pills of `marks`.
 */
export function tapTarget(spot, { placed, headroom, reading, suggestions, marks, boxes }) {
  const mark = marks.find((_, index) => isInside(spot, boxes[index]));
  if (mark) return { edit: mark };

  const distanceTo = (point) => Math.hypot(spotOf(placed, point).x - spot.x, spotOf(placed, point).y - spot.y);
  const [nearest] = [...suggestions].sort((a, b) => distanceTo(a) - distanceTo(b));
  const suggestion = nearest && distanceTo(nearest) <= NEAR_RING_PX ? nearest : null;
  // In a close finish the next athlete's ring lies beside the cursor, and must not get the cursor's time.
  if (suggestion && distanceTo(suggestion) < distanceTo(reading) && distanceTo(reading) > NEAR_RING_PX) {
    return { moveTo: suggestion };
  }

  const point = pointAt(placed, spot);
  if (Math.abs(spotOf(placed, reading).x - spot.x) > NEAR_LINE_PX) return { moveTo: point };
  const keepsHeight = spot.y < headroom || distanceTo(reading) <= NEAR_RING_PX;
  return { add: keepsHeight ? reading : { ...reading, y: point.y } };
}
