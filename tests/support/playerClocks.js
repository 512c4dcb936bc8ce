// The position that expo-audio's `currentTime` gives while a sound plays. Each model takes when the first sample leaves
// the speaker and a source of numbers from `createRandom`, and returns `positionAt(nowMs)`, for times that never fall.

/** ExoPlayer's playback loop works out its position this often, and the app reads the last one, in whole ms. */
const LOOP_MS = 10;
/** AudioTrackPositionTracker lets the position run this much fast or slow to reach a better estimate. */
const SMOOTHING = 0.1;
/** AudioTimestampPoller waits this long for the hardware's first timestamp. */
const TIMESTAMP_WAIT_MS = 500;

/**
 * Until the hardware gives a timestamp, ExoPlayer goes by the mixer's head, which moves in steps of about 20 ms, less a
 * latency that the system only roughly knows. How far off that is depends on the phone: -20 to 60 ms is assumed.
 */
export function exoPlayerClock(onsetMs, random, { timestampMs = random(20, TIMESTAMP_WAIT_MS / 2) } = {}) {
  const guessAheadMs = random(-20, 60);
  let loopMs = onsetMs - 100 - random(0, LOOP_MS);
  let nextLoopMs = loopMs;
  let positionMs = 0;
  return (nowMs) => {
    for (; nextLoopMs <= nowMs; nextLoopMs += LOOP_MS + random(0, 2)) {
      const playedMs = nextLoopMs - onsetMs;
      const estimateMs = Math.max(playedMs >= timestampMs ? playedMs : playedMs + guessAheadMs + random(-10, 0), 0);
      const passedMs = nextLoopMs - loopMs;
      const [least, most] = [1 - SMOOTHING, 1 + SMOOTHING].map((speed) => positionMs + passedMs * speed);
      positionMs = positionMs > 0 ? Math.min(Math.max(estimateMs, least), most) : estimateMs;
      loopMs = nextLoopMs;
    }
    return Math.floor(positionMs);
  };
}

/** 1,024 samples at 44.1 kHz. */
const IO_BUFFER_MS = 23.2;

/**
 * AVPlayer's `currentTime()`, whose source is closed. It is assumed to run smoothly on the audio device's clock, up to
 * one buffer ahead of the speaker.
 */
export function avPlayerClock(onsetMs, random) {
  const aheadMs = random(0, IO_BUFFER_MS);
  return (nowMs) => Math.max(nowMs - onsetMs + aheadMs + random(-0.5, 0.5), 0);
}

/** The readings that the app takes: once a screen frame, some frames late, and stamped after a hop between threads. */
export function readingsOf(positionAt, fromMs, untilPositionMs, random) {
  const readings = [];
  for (let nowMs = fromMs; !(readings.at(-1)?.positionMs >= untilPositionMs); nowMs += random() < 0.1 ? 50 : 16.7) {
    const positionMs = positionAt(nowMs);
    if (positionMs > 0) readings.push({ atMs: nowMs + random(0, 8), positionMs });
  }
  return readings;
}
