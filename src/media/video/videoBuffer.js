// Keeps the recordings that holds need, deletes the others, and cuts videos as soon as their frames can be read.
//
// A recording is `{ fromMs, reachedMs, isOver, stop(), partsOf(window, lineLog), dropBefore(timeMs) }`. It began no earlier
// than `fromMs`, and can be read up to `reachedMs`. Once it `isOver` it gains no more, and `dropBefore` past its end
// frees it and returns true. `partsOf` resolves to parts for cutVideo.js, each with an `alignment` and perhaps `close()`.
//
// A recorder belongs to one frame source, and is `{ update(needs, open), close() }`. It is given the recordings that are
// not over, and returns one if it starts one.
import pLimit from "p-limit";
import { cutVideo } from "./cutVideo.js";
import { createLineLog } from "./align/lineLog.js";
import { ALIGNMENT_REACH_MS } from "./align/alignedPart.js";

/** A hold may begin 4.5 s before a press, and a press may be reported late. */
const BEFORE_HOLD_MS = 6000;
/** A hold that is neither cut nor released by then is let go, so that the disk cannot fill. */
const LONGEST_HOLD_MS = 70000;
const UPDATE_EVERY_MS = 100;
/** How long after a window's end its last frame has surely reached the recorder. */
const SETTLE_MS = 150;

const least = (values) => (values.length ? Math.min(...values) : null);

/** `now()` is the device clock, and `readCamera()` gives `{ fps, isRepeating }`. */
export function createVideoBuffer({ files, now, readCamera }) {
  const lineLog = createLineLog();
  const holds = new Set();
  const inTurn = pLimit(1);
  let recordings = [];
  let recorder = null;
  let timer = null;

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
        parts.push(...(await recording.partsOf(window, lineLog).catch(() => [])));
      }
      const video = await cutVideo(files, path, parts, window, limitBytes);
      if (!video) return null;
      const [alignment] = video.parts.map((part) => part.alignment).sort((a, b) => b.withinMs - a.withinMs);
      return { times: video.times, gaps: video.gaps, alignment, isAligned: alignment.withinMs === 0 };
    } finally {
      await Promise.allSettled(parts.map((part) => part.close?.()));
    }
  }

  function cutInTurn(hold) {
    hold.isCutting = true;
    inTurn(async () => {
      const video = await cut(hold).catch(() => null);
      holds.delete(hold);
      hold.resolve(video);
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
      isLineEmpty: lineLog.isEmptyAt(nowMs),
    };
  }

  function update() {
    const nowMs = now();
    for (const hold of holds) {
      if (!hold.window && nowMs - hold.openedMs > LONGEST_HOLD_MS) holds.delete(hold);
      else if (hold.window && !hold.isCutting && isRecorded(hold.window, nowMs)) cutInTurn(hold);
    }
    const started = recorder?.update(needsAt(nowMs), openRecordings());
    const keepFromMs = Math.min(
      recorder ? nowMs - BEFORE_HOLD_MS : Infinity,
      ...[...holds].map(({ fromMs }) => fromMs),
    );
    recordings = [
      ...recordings.filter((recording) => !recording.dropBefore(keepFromMs)),
      ...(started ? [started] : []),
    ];
    lineLog.forgetBefore(keepFromMs - ALIGNMENT_REACH_MS);

    clearTimeout(timer);
    if (recorder || recordings.length > 0 || holds.size > 0) timer = setTimeout(update, UPDATE_EVERY_MS);
  }

  return {
    /** Takes each band of the running source. Without a recorder nothing needs them, and nothing would forget them. */
    push: (band) => recorder && lineLog.push(band),

    /** Goes on with another source's recorder, or with none. `create(onChange)` makes it. */
    switchRecorder(create) {
      recorder?.close();
      openRecordings().forEach((recording) => recording.stop());
      recorder = create?.(update) ?? null;
      update();
    },

    hold(fromMs) {
      const hold = { fromMs, openedMs: now() };
      holds.add(hold);
      update();
      return {
        cut: ({ startMs = fromMs, endMs, path, limitBytes }) =>
          new Promise((resolve) => {
            if (!holds.has(hold) || hold.window) return resolve(null);
            Object.assign(hold, { window: { startMs: Math.max(startMs, fromMs), endMs }, path, limitBytes, resolve });
            update();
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
