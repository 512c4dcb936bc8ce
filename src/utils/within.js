/** Settles as `promise` does, or rejects after `ms`: for native calls that may never answer. */
export function within(ms, promise) {
  let timer;
  const late = new Promise((_, reject) => (timer = setTimeout(() => reject(new Error("No answer came in time.")), ms)));
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
