import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { openFindings } from "../../../capture/openScan.js";
import { readVideoTimes } from "../../../capture/readCapture.js";
import { buildTimeline } from "../../../media/timeline/buildTimeline.js";
import { windowOf } from "../../../media/timeline/spans.js";
import { useApp } from "../../common/appContext";

const keyOf = (capture, field) => `${capture[field]} ${capture.shiftMs}`;

/**
 * Reads the small file at `capture[field]` of each capture, once. Gives `{ values, errors }` by capture id, which lack
 * those still being read, and `isReady` from when the first batch is in.
 */
function useEachFile(captures, field, read) {
  const [outcomes, setOutcomes] = useState(null);
  const unread = captures.filter((capture) => capture[field] && !outcomes?.[keyOf(capture, field)]);

  const readUnread = useEffectEvent(() =>
    Promise.allSettled(unread.map(read)).then((settled) => {
      const fresh = Object.fromEntries(unread.map((capture, n) => [keyOf(capture, field), settled[n]]));
      setOutcomes((before) => ({ ...fresh, ...before }));
    }),
  );
  const unreadKeys = unread.map((capture) => keyOf(capture, field)).join();
  useEffect(() => void readUnread(), [unreadKeys]);

  return useMemo(() => {
    const each = (part) => Object.fromEntries(captures.map((c) => [c.id, outcomes?.[keyOf(c, field)]?.[part]]));
    return { values: each("value"), errors: each("reason"), isReady: outcomes !== null };
  }, [captures, field, outcomes]);
}

/** The times of each capture's video frames. */
export function useVideoTimes(captures) {
  const { files } = useApp().captures;
  return useEachFile(captures, "videoPath", (capture) => readVideoTimes(files, capture));
}

/**
 * The `timeline` of a race's captures, null until their `findings` are read. `open(span)` unfolds a stretch. The
 * capture that was asked for, `shownId`, is not folded away for being empty.
 */
export function useTimeline(captures, marks, shownId) {
  const { files } = useApp().captures;
  const findings = useEachFile(captures, "finePath", (capture) => openFindings({ files }, capture));
  const [unfolded, setUnfolded] = useState([]);

  const timeline = useMemo(() => {
    if (!findings.isReady) return null;
    const asked = captures.filter(({ id }) => id === shownId && !findings.values[id]?.suggestions.length);
    return buildTimeline({ captures, findings: findings.values, marks, opened: [...unfolded, ...asked.map(windowOf)] });
  }, [captures, findings, marks, unfolded, shownId]);

  return { timeline, findings, open: ({ fromMs, toMs }) => setUnfolded([...unfolded, { fromMs, toMs }]) };
}
