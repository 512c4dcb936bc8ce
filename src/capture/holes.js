// A hole is `{ fromMs, toMs, cause }`: a time that should have been filmed, and was not.

const CAUSES = {
  background: "the app was in the background",
  closed: "the app was closed",
  camera: "the camera was not running",
  guide: "the guide was moved",
  dropped: "the camera dropped frames",
};
export const HOLE_CAUSES = Object.keys(CAUSES);

/** No athlete can pass unseen in less. Shorter gaps only make the fine scan coarse. */
export const LEAST_HOLE_MS = 150;

/** Completes a sentence such as "Not filmed: …". */
export const describeHole = ({ cause }) => CAUSES[cause];

/** Adds a hole to those that are no later, joining it to the last if only a lone frame lies between them. */
export function withHole(holes, hole) {
  const last = holes[holes.length - 1];
  const isJoined = last?.cause === hole.cause && hole.fromMs <= last.toMs;
  return isJoined ? [...holes.slice(0, -1), { ...last, toMs: Math.max(last.toMs, hole.toMs) }] : [...holes, hole];
}

/** The holes that frames at `times` leave between `fromMs` and `toMs`. `causeOf(span)` names the cause of each. */
export function findHoles(times, fromMs, toMs, causeOf) {
  const edges = [fromMs, ...times, toMs];
  return edges
    .slice(1)
    .map((ms, index) => ({ fromMs: edges[index], toMs: ms }))
    .filter((span) => span.toMs - span.fromMs > LEAST_HOLE_MS)
    .reduce((holes, span) => withHole(holes, { ...span, cause: causeOf(span) }), []);
}
