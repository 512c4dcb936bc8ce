// Chooses the stored frames that make up a video. A `part` is a stretch of one recording, `{ format, frames }`, whose
// frames `{ timeMs, isKey, size }` are in stored order, begin with a keyframe, and are timed on the window's clock.

export const timesOf = (frames) => Float64Array.from(frames, (frame) => frame.timeMs).sort();

const lastTimeOf = (part) => part.frames.reduce((latest, frame) => Math.max(latest, frame.timeMs), -Infinity);

/** A file has one decoder configuration. Frames that were made for another would decode to rubbish, with no error. */
function formatKey({ rotation, flip, decoderConfig: { codec, codedWidth, codedHeight, description = [] } }) {
  return [codec, codedWidth, codedHeight, rotation, flip, new Uint8Array(description).join()].join();
}

/** From the last keyframe at or before `startMs`. Frames shown before a keyframe may need what came before it. */
function fromKeyframe(frames, startMs) {
  const at = Math.max(
    frames.findLastIndex((frame) => frame.isKey && frame.timeMs <= startMs),
    0,
  );
  return frames.slice(at).filter((frame) => frame.timeMs >= frames[at].timeMs);
}

/** The frames that can be shown before `limitMs` without decoding one that is shown later. */
export function framesBefore(frames, limitMs) {
  const at = frames.findIndex((frame) => frame.timeMs >= limitMs);
  return at < 0 ? frames : frames.slice(0, at);
}

/** The parts to play in turn: as few as cover the window, since a join can cost a few B-frames. */
function chain(parts, { startMs, endMs }) {
  const beginOf = (part) => Math.max(part.frames[0].timeMs, startMs);
  const chosen = [];
  let reachedMs = -Infinity;
  for (const part of [...parts].sort((a, b) => beginOf(a) - beginOf(b) || lastTimeOf(b) - lastTimeOf(a))) {
    if (reachedMs >= endMs || lastTimeOf(part) <= reachedMs) continue;
    chosen.push(part);
    reachedMs = lastTimeOf(part);
  }
  return chosen;
}

/** As `planCut`, for parts of one format, and for as few frames as there are. */
export function planOneFormat(parts, window) {
  const { startMs, endMs } = window;
  const stored = chain(parts, window).flatMap((part, index, chosen) => {
    const frames = fromKeyframe(part.frames, startMs);
    const next = chosen[index + 1];
    const kept = next
      ? framesBefore(frames, next.frames[0].timeMs)
      : frames.slice(0, frames.findLastIndex((frame) => frame.timeMs < endMs) + 1);
    return kept.map((frame) => ({ part, frame }));
  });
  const times = timesOf(stored.map(({ frame }) => frame)).filter((ms) => ms >= startMs && ms < endMs);
  return { format: parts[0].format, stored, times };
}

/**
 * Returns `{ format, stored, times }`, or null where the window holds fewer than two frames. `stored` is each
 * `{ part, frame }` to copy, and `times` those of the frames that are shown; the others are only there to decode them.
 * Where the parts differ in format, the format that shows most of the window is taken.
 */
export function planCut(parts, window) {
  const isInside = ({ timeMs }) => timeMs >= window.startMs && timeMs < window.endMs;
  const byFormat = new Map();
  for (const part of parts.filter(({ frames }) => frames.some(isInside))) {
    const key = formatKey(part.format);
    byFormat.set(key, [...(byFormat.get(key) ?? []), part]);
  }
  const [best] = [...byFormat.values()]
    .map((alike) => planOneFormat(alike, window))
    .sort((a, b) => b.times.length - a.times.length);
  return best?.times.length >= 2 ? best : null;
}
