// Cuts a flow of bands into the stretches in which something crosses. Stretches never overlap: a long pack becomes
// several that abut, cut at its quietest moments.
//
// A stretch is `{ bands, startMs, endMs, before, after, hasCrossing }`. `before` and `after` are the bands across a
// seam. The fine scan reads them, so that an athlete on the seam is seen whole, but they are stored with their own stretch.
import { maxSlitSteps } from "../scan/slit.js";
import { frameIntervalMs } from "../timing/frameRate.js";
import { createMotionGate, isSameView } from "./motionGate.js";

/** Of empty line kept on both sides of a crossing. The fine scan learns the background from it. */
export const MARGIN_MS = 600;
export const LONGEST_STRETCH_MS = 4000;
const LARGEST_STRETCH_BYTES = 90e6;
/** The longest that an athlete takes from the first toe on the line to the last heel. */
export const CONTEXT_MS = 400;
/** A seam is judged by what is on the line this near to it. */
const SEAM_REACH_MS = 150;
/** No stretch spans a longer time without frames. */
const LONGEST_GAP_MS = 1000;

const between = (bands, fromMs, toMs) => bands.filter(({ timestampMs }) => timestampMs >= fromMs && timestampMs < toMs);

const activityNear = (bands, atMs, activityOf) =>
  between(bands, atMs - SEAM_REACH_MS, atMs + SEAM_REACH_MS).reduce((sum, band) => sum + activityOf(band), 0);

/** The stretch of `bands`, which are of one view, from `fromMs` up to `toMs`. */
export function stretchOf(bands, fromMs, toMs, activityOf) {
  const own = between(bands, fromMs, toMs);
  const hasCrossing = own.filter(activityOf).length > 0;
  const contextAt = (atMs) => (activityNear(bands, atMs, activityOf) > 0 ? CONTEXT_MS : 0);
  const later = between(bands, toMs, Infinity);
  return {
    bands: own,
    startMs: fromMs,
    endMs: toMs,
    before: between(bands, fromMs - contextAt(fromMs), fromMs),
    // Across a quiet seam one frame is enough to fill the last ms.
    after: contextAt(toMs) ? between(later, toMs, toMs + CONTEXT_MS) : later.slice(0, 1),
    hasCrossing,
  };
}

/**
 * `onOpen(startMs)` is called when a stretch begins, and `onStretch(stretch)` up to five seconds later. Nothing before
 * `fromMs` is kept, though it may serve as context. `activityOf` is a motion gate.
 */
export function createStretchCutter({
  slitWidthPx,
  onStretch,
  onOpen,
  fromMs = -Infinity,
  activityOf = createMotionGate(),
}) {
  const bands = [];
  const wanted = [];
  let doneMs = fromMs;
  /** `{ startMs, activeMs, count }`: when it began, when its line was last busy, and how many bands it has. */
  let open = null;

  const isKept = (band) =>
    activityOf(band) > 0 || wanted.some((span) => band.timestampMs >= span.fromMs && band.timestampMs < span.toMs);

  /** Begins the next stretch if any band that is not yet in one is to be kept. */
  function reopen() {
    const kept = between(bands, doneMs, Infinity).filter(isKept);
    if (kept.length === 0) return void (open = null);
    const own = between(bands, Math.max(doneMs, kept[0].timestampMs - MARGIN_MS), Infinity);
    const startMs = own[0].timestampMs;
    if (startMs !== open?.startMs) onOpen?.(startMs);
    open = { startMs, activeMs: kept[kept.length - 1].timestampMs, count: own.length };
  }

  function close(atMs) {
    const stretch = stretchOf(bands, open.startMs, atMs, activityOf);
    doneMs = atMs;
    onStretch(stretch);
    reopen();
  }

  const mostBands = (band) => Math.min(maxSlitSteps(slitWidthPx), Math.floor(LARGEST_STRETCH_BYTES / band.data.length));

  /** The quietest band in the later half of what one stretch may hold. Of equals, the latest. */
  function findSeam(most) {
    const own = between(bands, open.startMs, open.startMs + LONGEST_STRETCH_MS).slice(0, most + 1);
    const every = Math.ceil(own.length / 120);
    let best = null;
    for (let index = own.length - 1; index >= own.length / 2; index -= every) {
      const activity = activityNear(bands, own[index].timestampMs, activityOf);
      if (!best || activity < best.activity) best = { activity, atMs: own[index].timestampMs };
    }
    return best?.atMs ?? open.startMs + LONGEST_STRETCH_MS;
  }

  /** When the open stretch reaches its greatest length, or null while that is not known to have passed. */
  function fullAt(band) {
    const overBy = open.count - mostBands(band);
    const byCount = overBy > 0 ? bands[bands.length - overBy].timestampMs : Infinity;
    return Math.min(byCount, open.startMs + LONGEST_STRETCH_MS);
  }

  /** Closes whatever is to be kept before `atMs`. */
  function cutAt(atMs) {
    while (open && open.startMs < atMs) {
      const last = bands[bands.length - 1];
      const endMs = Math.min(atMs, open.activeMs + MARGIN_MS);
      close(endMs > fullAt(last) ? findSeam(mostBands(last)) : endMs);
    }
    doneMs = Math.max(doneMs, atMs);
  }

  function end() {
    if (bands.length === 0) return;
    const times = bands.map((band) => band.timestampMs);
    cutAt(times[times.length - 1] + (frameIntervalMs(times) ?? 1));
    bands.length = 0;
  }

  return {
    push(band) {
      const nowMs = band.timestampMs;
      const last = bands[bands.length - 1];
      if (last && (nowMs - last.timestampMs > LONGEST_GAP_MS || !isSameView(band, last))) end();
      bands.push(band);
      if (isKept(band) && !open) reopen();
      else if (open) open = { ...open, count: open.count + 1, activeMs: isKept(band) ? nowMs : open.activeMs };

      if (open) {
        const [quietMs, fullMs] = [open.activeMs + MARGIN_MS, fullAt(band)];
        // One who comes before the next stretch could have its own margin joins this one.
        if (quietMs <= fullMs && nowMs >= Math.min(quietMs + MARGIN_MS, fullMs + CONTEXT_MS)) close(quietMs);
        else if (nowMs >= fullMs + CONTEXT_MS) close(findSeam(mostBands(band)));
      }
      const keepFromMs = (open?.startMs ?? nowMs - LONGEST_STRETCH_MS) - CONTEXT_MS;
      while (bands[0].timestampMs < keepFromMs) bands.shift();
    },
    /** Keeps this span too, whether or not anything crosses in it. */
    keep(span) {
      wanted.splice(0, wanted.length, ...wanted.filter(({ toMs }) => toMs > doneMs), span);
      reopen();
    },
    /** No stretch spans `atMs`, which must be no later than the last band. */
    cutAt,
    /** Closes what is open, for when no more bands will come, or not for a while. */
    end,
  };
}
