// An axis, `{ leftMs, pxPerMs, width }`, lays time across `width` px. Athletes who run left to right are drawn with the
// earliest at the right, so there `pxPerMs` is negative.

/** Which way time runs across the screen: 1 to the right, -1 to the left. */
export function timeSign(direction) {
  "worklet";
  return direction === "ltr" ? -1 : 1;
}

/** The axis on which `fromMs` to `toMs` fills `width`. */
export function axisOver({ fromMs, toMs }, width, direction) {
  "worklet";
  const sign = timeSign(direction);
  return { leftMs: sign > 0 ? fromMs : toMs, pxPerMs: (sign * width) / (toMs - fromMs), width };
}

export function xOfTime(axis, epochMs) {
  "worklet";
  return (epochMs - axis.leftMs) * axis.pxPerMs;
}

export function timeAtX(axis, x) {
  "worklet";
  return axis.leftMs + x / axis.pxPerMs;
}

/** The stretch of time that an axis shows. */
export function spanOf(axis) {
  "worklet";
  const rightMs = timeAtX(axis, axis.width);
  return { fromMs: Math.min(axis.leftMs, rightMs), toMs: Math.max(axis.leftMs, rightMs) };
}

/** Where a stretch of time lies, as `{ x, width }`; null if none of it shows. */
export function extentOf(axis, { fromMs, toMs }) {
  "worklet";
  const x = xOfTime(axis, axis.pxPerMs > 0 ? fromMs : toMs);
  const width = xOfTime(axis, axis.pxPerMs > 0 ? toMs : fromMs) - x;
  return x < axis.width && x + width > 0 ? { x, width } : null;
}

/** The scale at which athletes keep their shape, when the scan's `height` rows are drawn `drawnHeight` px high. */
export function naturalPxPerMs({ speedPxPerS, height }, drawnHeight) {
  "worklet";
  return (speedPxPerS / 1000) * (drawnHeight / height);
}
