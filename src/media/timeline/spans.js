// A span is `{ fromMs, toMs }`. A list of spans that is "in order" is sorted, and none overlaps another.

export const lengthOf = ({ fromMs, toMs }) => toMs - fromMs;

export const widen = ({ fromMs, toMs }, byMs) => ({ fromMs: fromMs - byMs, toMs: toMs + byMs });

/** The span of no length at a mark or a suggestion. */
export const spanAt = ({ epochMs }) => ({ fromMs: epochMs, toMs: epochMs });

export const windowOf = ({ windowStartMs, windowEndMs }) => ({ fromMs: windowStartMs, toMs: windowEndMs });

/** The first index of `list` at which `isPast` holds, given that it holds from there on; else the list's length. */
export function firstIndex(list, isPast) {
  "worklet";
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(list[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Those of `spans`, in order, that reach into `span`. */
export function touching(spans, { fromMs, toMs }) {
  "worklet";
  return spans.slice(
    firstIndex(spans, (span) => span.toMs > fromMs),
    firstIndex(spans, (span) => span.fromMs >= toMs),
  );
}

/** Those of `points`, in time order, that lie within `span`. */
export function pointsWithin(points, { fromMs, toMs }) {
  "worklet";
  return points.slice(
    firstIndex(points, ({ epochMs }) => epochMs >= fromMs),
    firstIndex(points, ({ epochMs }) => epochMs > toMs),
  );
}

/** As `touching`, each cut to `span`. */
export function cutTo(spans, span) {
  "worklet";
  return touching(spans, span).map((each) => ({
    ...each,
    fromMs: Math.max(each.fromMs, span.fromMs),
    toMs: Math.min(each.toMs, span.toMs),
  }));
}

/** Puts any spans in order, joining those that are at most `joinMs` apart. A joined span has its first's other fields. */
export function union(spans, joinMs = 0) {
  const joined = [];
  for (const span of [...spans].sort((a, b) => a.fromMs - b.fromMs)) {
    const last = joined.at(-1);
    if (last && span.fromMs <= last.toMs + joinMs) last.toMs = Math.max(last.toMs, span.toMs);
    else joined.push({ ...span });
  }
  return joined;
}

/** What is left of `span` without `others`, which are in order. */
export function without(span, others) {
  const left = [];
  let { fromMs } = span;
  for (const other of touching(others, span)) {
    if (other.fromMs > fromMs) left.push({ ...span, fromMs, toMs: other.fromMs });
    fromMs = other.toMs;
  }
  return fromMs < span.toMs ? [...left, { ...span, fromMs }] : left;
}

/** The one of `spans`, in order and not empty, that holds `epochMs` or is nearest to it. */
export function nearestSpan(spans, epochMs) {
  "worklet";
  const index = firstIndex(spans, (span) => span.fromMs > epochMs);
  const before = spans[index - 1];
  const after = spans[index];
  return !after || (before && epochMs - before.toMs <= after.fromMs - epochMs) ? before : after;
}
