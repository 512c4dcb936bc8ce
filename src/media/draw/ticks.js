import { formatInstant } from "../../timing/format.js";
import { spanOf, xOfTime } from "./axis.js";

const LABEL_STEPS_MS = [10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 30000, 60000];
const TICK_STEPS_MS = [10, 50, 100, 500, 1000, 5000];
const MIN_TICK_GAP_PX = 4;

/**
 * The graduations of an axis, at round race times, or at round clock times where `startEpochMs` is null.
 * Returns `{ stepMs, ticks: [{ x, length }], labels: [{ text, x, width }] }`. A label is centred on a tick of length 1,
 * wholly on the axis, and at least `labelGap` from the next. `measure(text)` gives a text's width.
 */
export function rulerTicks(axis, { startEpochMs, measure, labelGap }) {
  "worklet";
  const { fromMs, toMs } = spanOf(axis);
  const pxPerMs = Math.abs(axis.pxPerMs);
  const originMs = startEpochMs ?? 0;
  // Digits are all one width, so no label is wider than those at the ends.
  const widest = Math.max(measure(formatInstant(fromMs, startEpochMs)), measure(formatInstant(toMs, startEpochMs)));
  const labelMs = LABEL_STEPS_MS.find((ms) => ms * pxPerMs >= widest + labelGap) ?? Math.ceil(toMs - fromMs) * 1000;
  const stepMs = TICK_STEPS_MS.find((ms) => ms * pxPerMs >= MIN_TICK_GAP_PX && labelMs % ms === 0) ?? labelMs;
  // Longer ticks at the next round step make the short ones easy to count.
  const countMs = TICK_STEPS_MS.find((ms) => ms > stepMs) ?? labelMs;

  const ticks = [];
  const labels = [];
  for (let ms = Math.ceil((fromMs - originMs) / stepMs) * stepMs; ms <= toMs - originMs; ms += stepMs) {
    const x = xOfTime(axis, originMs + ms);
    const isMajor = ms % labelMs === 0;
    ticks.push({ x, length: isMajor ? 1 : ms % countMs === 0 ? 0.7 : 0.4 });
    if (!isMajor) continue;
    const text = formatInstant(originMs + ms, startEpochMs);
    const width = measure(text);
    if (x >= width / 2 && x + width / 2 <= axis.width) labels.push({ text, x: x - width / 2, width });
  }
  return { stepMs, ticks, labels };
}
