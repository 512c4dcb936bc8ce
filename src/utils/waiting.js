// Waits that an AbortSignal cuts short. They resolve when it does, so the caller checks `signal.aborted` afterwards.

/** Settles as `promise` does, or resolves to undefined on abort. */
export function unlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const giveUp = () => resolve();
    if (signal?.aborted) giveUp();
    signal?.addEventListener("abort", giveUp);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener("abort", giveUp));
  });
}

/** An abort needs no timer, which matters in the background, where a phone's timers stand still. */
export async function sleep(ms, signal) {
  if (ms <= 0) return;
  let timer;
  await unlessAborted(new Promise((resolve) => (timer = setTimeout(resolve, ms))), signal);
  clearTimeout(timer);
}
