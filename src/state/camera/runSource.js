// One FrameSource, from its opening to its end: fills the ring, measures the rate, and notices when frames stop.
import { boundCameraDelay } from "../../timing/frameClock.js";
import { createRateMeter } from "../../timing/rateMeter.js";

export const CHECK_MS = 500;
// Silence is counted in checks, not in time: after a busy spell the timer may run before the frames that wait.
const SILENT_CHECKS = 3;
const FIRST_FRAME_CHECKS = 10;

/**
 * `open({ sleptMs, onBand, onError })` opens the source, which `onOpened` gets. `onFlowing()` follows its first frames,
 * and `onCheck()` each new measurement of the rate. `onFailure(error, silentSource)` is called at most once, with the
 * source if that opened and never sent a frame. Returns the function that ends the run.
 */
export function runSource(open, { store, ring, clockSettled, onOpened, onFlowing, onCheck, onFailure }) {
  const meter = createRateMeter();
  let patience = FIRST_FRAME_CHECKS;
  let isOver = false;
  let isFlowing = false;
  let source, timer;

  function onBand(band) {
    if (isOver) return;
    patience = SILENT_CHECKS + 1;
    meter.add(band.timestampMs);
    const { problem, frameSize } = store.getState();
    if (problem) store.setState({ problem: null });
    if (band.frameWidth !== frameSize.width || band.height !== frameSize.height)
      store.setState({ frameSize: { width: band.frameWidth, height: band.height } });
    if (source && !isFlowing) noteFlowing();
    ring.push(band);
  }

  function noteFlowing() {
    isFlowing = true;
    // The demo's frames are drawn for their very stamps, and have no mapping.
    const { clockMapping = null, fps } = source;
    store.setState({ clockMapping, clockErrorMs: clockMapping ? boundCameraDelay(clockMapping, fps) : 0 });
    onFlowing();
  }

  function onError(error) {
    if (!isOver) onFailure(error, isFlowing ? undefined : source);
  }

  function check() {
    if (--patience === 0) return onError(new Error("No frames are arriving."));
    store.setState({ fps: meter.read() });
    onCheck();
  }

  async function begin() {
    const sleptMs = await clockSettled();
    if (isOver) return;
    source = await open({ sleptMs, onBand, onError });
    if (isOver) return source.close();
    timer = setInterval(check, CHECK_MS);
    onOpened(source);
  }

  begin().catch(onError);
  return () => {
    isOver = true;
    clearInterval(timer);
    // Whoever records from the source hears of its end before it is closed.
    store.setState({ source: null, fps: null, clockMapping: null });
    source?.close();
  };
}
