// One run of Keep recording: stores each stretch in which something crosses, and puts each hole on a capture of its race.
import { shiftSpan } from "../../capture/findings.js";
import { LEAST_HOLE_MS, withHole } from "../../capture/holes.js";
import { createStretchCutter } from "../../capture/stretches.js";

/**
 * Nothing before `fromMs` is kept, and a time without frames since `seenMs` is a hole. `onHole(hole)` and `onKept(endMs)`
 * tell of each hole and stretch.
 */
export function startRun({ id, fromMs, seenMs, onHole, onKept }, { line, openDraft, races, captures, settings }) {
  /** Each resolves to a capture's id, or to null. */
  const saves = [];
  /** By race: the last capture of this run, and the holes that wait for one. */
  const [lastIds, holes] = [new Map(), new Map()];
  let [lastMs, keptUntilMs] = [seenMs, fromMs];
  let cutter, slitWidthPx, draft, seamMs, pausedInId;

  const noteHole = (raceId, hole) => holes.set(raceId, withHole(holes.get(raceId) ?? [], hole));

  function placeHoles() {
    // The holes of a heat that was undone belong to the race that took its place.
    for (const [raceId, waiting] of [...holes].filter(([raceId]) => !races.raceById(raceId))) {
      holes.delete(raceId);
      if (races.currentRace()) waiting.forEach((hole) => noteHole(races.raceAt(hole.toMs).id, hole));
    }
    for (const [raceId, waiting] of holes) {
      const [race, capture] = [races.raceById(raceId), captures.captureById(lastIds.get(raceId))];
      if (capture?.raceId !== raceId) continue;
      const placed = waiting
        .map((hole) => shiftSpan(hole, race.clockOffsetMs))
        .filter(({ toMs }) => toMs > (race.startEpochMs ?? -Infinity));
      captures.updateCapture(capture.id, { holes: placed.reduce(withHole, capture.holes) });
      holes.delete(raceId);
    }
  }

  function noteHoleUntil(toMs) {
    const [hole] = line.holesIn([], lastMs, toMs);
    if (!hole) return;
    for (const raceId of new Set([pausedInId ?? races.raceAt(hole.fromMs)?.id, races.raceAt(hole.toMs)?.id])) {
      noteHole(raceId, hole);
    }
    pausedInId = undefined;
    onHole(hole);
  }

  async function save(own, stretch) {
    const captureId = await own.save(stretch, { runId: id });
    const raceId = captures.captureById(captureId)?.raceId;
    if (raceId) lastIds.set(raceId, captureId);
    placeHoles();
    return captureId;
  }

  function onStretch(stretch) {
    const own = draft;
    [draft, keptUntilMs] = [null, stretch.endMs];
    saves.push(save(own, stretch));
    onKept(stretch.endMs);
  }

  function onOpen(startMs, pressMs) {
    draft?.drop();
    draft = openDraft(pressMs, { videoFromMs: startMs });
  }

  function flush() {
    cutter?.end();
    draft?.drop();
    draft = null;
  }

  /** The slit's width sets how long a stretch may be. */
  function followSettings() {
    if (slitWidthPx === settings.store.getState().slitWidthPx) return;
    flush();
    ({ slitWidthPx } = settings.store.getState());
    cutter = createStretchCutter({ slitWidthPx, activityOf: line.activityOf, fromMs: keptUntilMs, onOpen, onStretch });
  }

  followSettings();
  return {
    id,
    addBand(band) {
      const { timestampMs } = band;
      followSettings();
      // While every frame is late the hole only grows, so it is stored once frames flow again.
      if (timestampMs - lastMs > LEAST_HOLE_MS) noteHoleUntil(timestampMs);
      else if (holes.size > 0 && !draft) placeHoles();
      lastMs = Math.max(lastMs, timestampMs);
      cutter.push(band);
      if (timestampMs >= seamMs) {
        cutter.cutAt(seamMs);
        seamMs = undefined;
      }
    },
    keep: (span) => cutter.keep(span),
    /** No stretch may span a start. It may lie a little ahead of the frames. */
    noteStart: (atMs) => (seamMs = atMs),
    /** Stores what is open, since no frames will come for a while. */
    pause() {
      // Another race may be open by the time that they come again.
      pausedInId ??= races.raceAt(lastMs)?.id;
      flush();
    },
    /** Resolves to the ids of all that the run has stored. */
    async end(atMs) {
      noteHoleUntil(atMs);
      flush();
      const ids = await Promise.all(saves);
      placeHoles();
      return ids;
    },
  };
}
