// The Keep recording switch. It stays on through whatever stops the frames, a restart of the app included.
import { describeHole } from "../../capture/holes.js";
import { CONTEXT_MS, MARGIN_MS } from "../../capture/stretches.js";
import { startRun } from "./startRun";

/** How often the run's progress is stored. After a crash, the hole may begin this much too early. */
const NOTE_EVERY_MS = 10000;
/** An app that was closed for longer was closed on purpose. */
const LONGEST_ABSENCE_MS = 30 * 60e3;
/** A shorter hole is only shown on the timeline. */
const LEAST_TOLD_HOLE_MS = 1000;
const WARN_EVERY_MS = 60000;

const lengthText = (ms) => (ms < 90e3 ? `${Math.round(ms / 1000)} s` : `${Math.round(ms / 60e3)} min`);

/** `kept.untilMs` is the end of all that has been recorded, here or by Record. */
export function createKeepRecording({ clock, newId }, store, services) {
  const { camera, races, captures, line, kept, waitForFrame, warnOfLowSpace, showToast } = services;
  let run = null;
  /** From the switch going off to the last frame that the run takes: `{ cancel }`. */
  let ending = null;
  let [warnedMs, notedMs, wantedUntilMs, knownStartMs] = [-Infinity, -Infinity, -Infinity, null];

  function noteProgress(frameMs) {
    notedMs = frameMs;
    // What is not yet stored would be lost in a kill, and so belongs to the hole.
    const seenMs = Math.min(frameMs, ...store.getState().presses.map(({ pressMs }) => pressMs - MARGIN_MS));
    store.setState({ run: { id: run.id, seenMs } });
  }

  function onHole(hole) {
    const lengthMs = hole.toMs - hole.fromMs;
    if (lengthMs < LEAST_TOLD_HOLE_MS || !store.getState().keepRecording) return;
    showToast(`Keep recording missed ${lengthText(lengthMs)}: ${describeHole(hole)}. It is running again.`, "warning");
  }

  function onKept(endMs) {
    kept.untilMs = Math.max(kept.untilMs, endMs);
    if (endMs - warnedMs < WARN_EVERY_MS) return;
    warnedMs = endMs;
    warnOfLowSpace();
  }

  function begin(id, seenMs) {
    run = startRun({ id, seenMs, fromMs: kept.untilMs, onHole, onKept }, services);
    followRaces();
  }

  /** The run's first finish in the race that it ended in, or else in the last race that had one. */
  function showResult(ids) {
    const stored = ids.map(captures.captureById).filter(Boolean);
    const finishes = stored.some(({ hasCrossing }) => hasCrossing) ? stored.filter((each) => each.hasCrossing) : stored;
    const first = finishes.find(({ raceId }) => raceId === finishes[finishes.length - 1].raceId);
    if (first) store.setState({ finished: { captureId: first.id } });
    else if (ids.length === 0) showToast("Nothing was seen to cross the line, so nothing was kept.");
  }

  function switchOn() {
    ending?.cancel();
    ending = null;
    warnOfLowSpace();
    if (!run) {
      begin(newId(), clock.now());
      // What the strip shows is kept too.
      camera.ring.since(-Infinity).forEach(run.addBand);
    }
    store.setState({ keepRecording: true });
    noteProgress(clock.now());
  }

  function switchOff() {
    const offMs = clock.now();
    store.setState({ keepRecording: false, run: null });
    // One who is on the line just now is kept whole, and so is the window of a Record press.
    ending = waitForFrame(Math.max(offMs + CONTEXT_MS, wantedUntilMs), () => {
      const ids = run.end(offMs);
      [run, ending] = [null, null];
      ids.then(showResult);
    });
  }

  function followRaces() {
    const race = races.currentRace();
    const startMs = race && race.startEpochMs !== null ? race.startEpochMs - race.clockOffsetMs : null;
    if (startMs !== knownStartMs && startMs !== null) run?.noteStart(startMs);
    knownStartMs = startMs;
    if (!race && store.getState().keepRecording) switchOff();
  }

  return {
    switchOn,
    switchOff,
    followRaces,
    isRunning: () => run !== null,
    addBand(band) {
      run?.addBand(band);
      if (store.getState().run && band.timestampMs - notedMs >= NOTE_EVERY_MS) noteProgress(band.timestampMs);
    },
    keep(span) {
      wantedUntilMs = span.toMs;
      run.keep(span);
      if (ending?.cancel()) switchOff();
    },
    pause() {
      run?.pause();
      if (store.getState().run && line.lastFrameMs() > notedMs) noteProgress(line.lastFrameMs());
    },
    /** Goes on with the run that the app was killed in. */
    resume() {
      const { run: stored } = store.getState();
      if (!stored) return;
      if (!races.currentRace() || !(clock.now() - stored.seenMs < LONGEST_ABSENCE_MS))
        return store.setState({ run: null });
      line.noteOutage("closed");
      begin(stored.id, stored.seenMs);
      store.setState({ keepRecording: true });
      showToast("Keep recording is still on. Open Capture to go on with it.", "warning");
    },
  };
}
