// Keeps the recordings that holds need, deletes the others, and cuts clips as soon as their frames can be read.
//
// A recording is `{ fromMs, reachedMs, isOver, stop(), partsOf(window, line), dropBefore(timeMs) }`. It began no earlier
// than `fromMs`, and can be read up to `reachedMs`. Once it `isOver` it gains no more, and `dropBefore` past its end
// frees it and returns true. `partsOf` resolves to parts for cutClip.js, each with a `tie` and perhaps `close()`.
//
// A recorder belongs to one frame source, and is `{ tend(needs, open), close() }`. It is given the recordings that are
// not over, and returns one if it starts one.
import { cutClip } from "./cutClip.js";
import { createLineLog } from "./lineLog.js";
import { TIE_REACH_MS } from "./tiedPart.js";

/** A hold may begin 4.5 s before a press, and a press may be reported late. */
const BEFORE_HOLD_MS = 6000;
/** A hold that is neither cut nor released by then is let go, so that the disk cannot fill. */
const LONGEST_HOLD_MS = 70000;
const TEND_EVERY_MS = 100;
/** How long after a window's end its last frame has surely reached the recorder. */
const SETTLE_MS = 150;

const least = (values) => (values.length ? Math.min(...values) : null);

/** `now()` is the device clock, and `readCamera()` gives `{ fps, isRepeating }`. */
export function createDeck({ files, now, readCamera }) {
  const line = createLineLog();
  const holds = new Set();
  let recordings = [];
  let recorder = null;
  let timer = null;
  let cutting = Promise.resolve();

  const openRecordings = () => recordings.filter((recording) => !recording.isOver);

  function isRecorded({ endMs }, nowMs) {
    const begun = recordings.filter(({ fromMs }) => fromMs < endMs);
    const noMoreComes = (nowMs >= endMs || !recorder) && begun.every(({ isOver }) => isOver);
    return noMoreComes || begun.some(({ reachedMs }) => reachedMs >= endMs);
  }

  async function cut({ window, path, limitBytes }) {
    const parts = [];
    try {
      for (const recording of recordings) {
        if (recording.fromMs >= window.endMs || recording.reachedMs <= window.startMs) continue;
        // One damaged recording costs only its own frames.
        parts.push(...(await recording.partsOf(window, line).catch(() => [])));
      }
      const clip = await cutClip(files, path, parts, window, await limitBytes);
      if (!clip) return null;
      const [tie] = clip.parts.map((part) => part.tie).sort((a, b) => b.withinMs - a.withinMs);
      return { times: clip.times, gaps: clip.gaps, tie, isAligned: tie.withinMs === 0 };
    } finally {
      await Promise.allSettled(parts.map((part) => part.close?.()));
    }
  }

  function cutInTurn(hold) {
    hold.isCutting = true;
    cutting = cutting.then(async () => {
      const clip = await cut(hold).catch(() => null);
      holds.delete(hold);
      hold.resolve(clip);
    });
  }

  function needsAt(nowMs) {
    const uncut = [...holds].filter(({ isCutting }) => !isCutting);
    const isDue = ({ window }) => window && nowMs >= window.endMs + SETTLE_MS;
    const pending = uncut.filter((hold) => !isDue(hold));
    return {
      ...readCamera(),
      nowMs,
      /** The end of the earliest window that is complete, but cannot be read yet. */
      waitingSinceMs: least(uncut.filter(isDue).map(({ window }) => window.endMs)),
      /** When the latest of the windows that are still filling was opened. */
      latestHoldMs: pending[pending.length - 1]?.openedMs ?? null,
      isLineEmpty: line.isEmptyAt(nowMs),
    };
  }

  function tend() {
    const nowMs = now();
    for (const hold of holds) {
      if (!hold.window && nowMs - hold.openedMs > LONGEST_HOLD_MS) holds.delete(hold);
      else if (hold.window && !hold.isCutting && isRecorded(hold.window, nowMs)) cutInTurn(hold);
    }
    const started = recorder?.tend(needsAt(nowMs), openRecordings());
    const keepFromMs = Math.min(
      recorder ? nowMs - BEFORE_HOLD_MS : Infinity,
      ...[...holds].map(({ fromMs }) => fromMs),
    );
    recordings = [
      ...recordings.filter((recording) => !recording.dropBefore(keepFromMs)),
      ...(started ? [started] : []),
    ];
    line.forgetBefore(keepFromMs - TIE_REACH_MS);

    clearTimeout(timer);
    if (recorder || recordings.length > 0 || holds.size > 0) timer = setTimeout(tend, TEND_EVERY_MS);
  }

  return {
    /** Takes each band of the running source. Without a recorder nothing needs them, and nothing would forget them. */
    push: (band) => recorder && line.push(band),

    /** Goes on with another source's recorder, or with none. `create(onChange)` makes it. */
    use(create) {
      recorder?.close();
      openRecordings().forEach((recording) => recording.stop());
      recorder = create?.(tend) ?? null;
      tend();
    },

    hold(fromMs) {
      const hold = { fromMs, openedMs: now() };
      holds.add(hold);
      tend();
      return {
        cut: ({ startMs = fromMs, endMs, path, limitBytes }) =>
          new Promise((resolve) => {
            if (!holds.has(hold) || hold.window) return resolve(null);
            Object.assign(hold, { window: { startMs: Math.max(startMs, fromMs), endMs }, path, limitBytes, resolve });
            tend();
          }),
        release() {
          if (hold.isCutting) return;
          holds.delete(hold);
          hold.resolve?.(null);
        },
      };
    },
  };
}
