import { findGaps, frameIntervalMs } from "../../timing/frameRate.js";

/** Steps are drawn in one go while none of them lands further than this from its own place. */
const EVEN_WITHIN_MS = 0.25;

/** Each step is centred on its timestamp. It reaches halfway to its neighbours, but not into a gap. */
function stepSpans(times, intervalMs, gaps) {
  const beforeGap = new Set(gaps.map(({ fromMs }) => fromMs));
  const reach = (n) =>
    (n < 0 || n + 1 === times.length || beforeGap.has(times[n]) ? intervalMs : times[n + 1] - times[n]) / 2;
  return Array.from(times, (ms, n) => ({ fromMs: ms - reach(n - 1), toMs: ms + reach(n) }));
}

/** Joins steps into pieces `{ tile, x, width, fromMs, toMs }`, each one stretch of one tile's columns. */
function joinSteps({ direction, stepPx }, tiles, spans, mayJoin) {
  const pieces = [];
  let firstStepMs;
  spans.forEach(({ fromMs, toMs }, step) => {
    const column = (direction === "ltr" ? spans.length - 1 - step : step) * stepPx;
    const tile = Math.floor(column / tiles[0].width);
    const x = column - tiles[tile].left;
    const last = pieces.at(-1);
    const isEven = () => Math.abs(last.fromMs + (last.width / stepPx + 1) * firstStepMs - toMs) < EVEN_WITHIN_MS / 2;
    if (mayJoin && last?.tile === tile && fromMs - last.toMs < EVEN_WITHIN_MS && isEven()) {
      Object.assign(last, { x: Math.min(last.x, x), width: last.width + stepPx, toMs });
    } else {
      pieces.push({ tile, x, width: stepPx, fromMs, toMs });
      firstStepMs = toMs - fromMs;
    }
  });
  return pieces;
}

/**
 * Sets a scan from `readSlit` or `readFine` on the time axis, ready for `drawScan`. An axis that runs against the
 * scan's own `direction` takes its steps in the other order: one by one, or mirrored where each is a single column.
 * The last step is held until `stored.untilMs`, where the next capture's scan may begin.
 */
export function placeScan(stored, tiles, direction = stored.direction) {
  const { kind, times, speedPxPerS, coarse = [] } = stored;
  const intervalMs = frameIntervalMs(times);
  const gaps = findGaps(times, intervalMs);
  const spans = stepSpans(times, intervalMs, gaps);
  spans.at(-1).toMs = Math.max(spans.at(-1).toMs, stored.untilMs ?? -Infinity);
  const isReversed = direction !== stored.direction;
  const isMirrored = isReversed && stored.stepPx === 1;
  return {
    kind,
    times,
    speedPxPerS,
    coarse,
    direction,
    isMirrored,
    intervalMs,
    tiles,
    height: tiles[0].height,
    fromMs: spans[0].fromMs,
    toMs: spans.at(-1).toMs,
    gaps: gaps.map((gap) => ({ ...gap, fromMs: gap.fromMs + intervalMs / 2, toMs: gap.toMs - intervalMs / 2 })),
    pieces: joinSteps(stored, tiles, spans, !isReversed || isMirrored),
  };
}
