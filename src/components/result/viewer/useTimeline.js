import pLimit from "p-limit";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { openFindings } from "../../../capture/openScan.js";
import { readVideoTimes } from "../../../capture/readCapture.js";
import { buildTimeline } from "../../../media/timeline/buildTimeline.js";
import { windowOf } from "../../../media/timeline/spans.js";
import { useApp } from "../../common/appContext";

/** So many captures are read before anything shows, so that a long race opens as soon as a short one. */
const FIRST_BATCH = 8;
/** Few enough at once that a picture's file does not wait behind them. */
const READS_AT_ONCE = 6;

const keyOf = (capture, field) => `${capture[field]} ${capture.shiftMs}`;

/**
 * Reads the small file at `capture[field]` of each capture, once. Gives `{ values, errors }` by capture id, which lack
 * those still being read. It `hasBegun` when the first few captures are in, and `isComplete` when all are.
 */
function useEachFile(captures, field, read) {
  const [outcomes, setOutcomes] = useState(null);
  const [reads] = useState(() => ({ limit: pLimit(READS_AT_ONCE), begun: new Map() }));
  const unread = captures.filter((capture) => capture[field] && !outcomes?.[keyOf(capture, field)]);

  const readUnread = useEffectEvent(() => {
    const { limit, begun } = reads;
    const batch = outcomes ? unread : unread.slice(0, FIRST_BATCH);
    const keys = batch.map((capture) => keyOf(capture, field));
    keys.forEach((key, n) => begun.has(key) || begun.set(key, limit(read, batch[n])));
    Promise.allSettled(keys.map((key) => begun.get(key))).then((settled) =>
      setOutcomes((before) => ({ ...Object.fromEntries(keys.map((key, n) => [key, settled[n]])), ...before })),
    );
  });
  const wanted = outcomes ? unread.map((capture) => keyOf(capture, field)).join() : "first";
  useEffect(() => void (wanted && readUnread()), [wanted]);
  useEffect(() => () => reads.limit.clearQueue(), [reads]);

  const isComplete = !wanted;
  return useMemo(() => {
    const each = (part) => Object.fromEntries(captures.map((c) => [c.id, outcomes?.[keyOf(c, field)]?.[part]]));
    return { values: each("value"), errors: each("reason"), hasBegun: outcomes !== null, isComplete };
  }, [captures, field, outcomes, isComplete]);
}

/** The times of each capture's video frames. */
export function useVideoTimes(captures) {
  const { files } = useApp().captures;
  return useEachFile(captures, "videoPath", (capture) => readVideoTimes(files, capture));
}

/**
 * The `timeline` of a race's captures, null until the `findings` around its opening are read. `open(span)` unfolds a
 * stretch. The capture that was asked for, `askedId`, is not folded away for being empty.
 */
export function useTimeline(captures, marks, askedId) {
  const { files } = useApp().captures;
  const nearestFirst = useMemo(() => {
    const fromMs = captures.find(({ id }) => id === askedId)?.windowStartMs ?? 0;
    return [...captures].sort((a, b) => Math.abs(a.windowStartMs - fromMs) - Math.abs(b.windowStartMs - fromMs));
  }, [captures, askedId]);
  const findings = useEachFile(nearestFirst, "finePath", (capture) => openFindings({ files }, capture));
  const [unfolded, setUnfolded] = useState([]);

  const timeline = useMemo(() => {
    if (!findings.hasBegun) return null;
    const asked = captures.filter(({ id }) => id === askedId && !findings.values[id]?.suggestions.length);
    return buildTimeline({ captures, findings: findings.values, marks, opened: [...unfolded, ...asked.map(windowOf)] });
  }, [captures, findings, marks, unfolded, askedId]);

  return { timeline, findings, open: ({ fromMs, toMs }) => setUnfolded([...unfolded, { fromMs, toMs }]) };
}
