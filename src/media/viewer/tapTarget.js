import { nearestSpan } from "../timeline/spans.js";
import { layOutFlags } from "./flags.js";
import { pointAt, spotOf } from "./viewport.js";

const NEAR_LINE_PX = 16;
const NEAR_RING_PX = 22;

const nearest = (items, distanceTo, reach) =>
  items.filter((item) => distanceTo(item) <= reach).sort((a, b) => distanceTo(a) - distanceTo(b))[0];

/**
 * What a tap at `spot` asks for: to `choose` a mark, to `add` one at a point, to `open` a fold, or to `moveTo` a point.
 * `cursor` is where the cursor stands. Above the picture only flags can be tapped.
 */
export function tapTarget(spot, { stage, placed, cursor, marks, rings }) {
  if (spot.y < stage.top) {
    const offFlag = ({ left, width }) => Math.abs(spot.x - left - width / 2) - width / 2;
    return { choose: nearest(layOutFlags(marks, placed), offFlag, NEAR_RING_PX)?.mark };
  }
  const isOnRuler = spot.y > stage.top + stage.height;
  const distanceTo = (point) => Math.hypot(spotOf(placed, point).x - spot.x, spotOf(placed, point).y - spot.y);
  const isOnCursor = distanceTo(cursor) <= NEAR_RING_PX;
  const athlete = nearest([...marks, ...rings], distanceTo, NEAR_RING_PX);
  const isMark = marks.includes(athlete);
  if (isMark && (!isOnCursor || athlete.epochMs === cursor.epochMs)) return { choose: athlete };
  // In a close finish the next athlete's ring lies beside the cursor, and must not get the cursor's time.
  if (athlete && !isOnCursor) return { moveTo: athlete };

  const point = { ...pointAt(placed, spot), ...(isOnRuler && { y: cursor.y }) };
  if (Math.abs(spotOf(placed, cursor).x - spot.x) <= NEAR_LINE_PX) {
    return { add: { epochMs: cursor.epochMs, y: isOnCursor ? cursor.y : point.y } };
  }
  const part = nearestSpan(placed.parts, point.epochMs);
  return part.fold?.canOpen ? { open: part } : { moveTo: point };
}
