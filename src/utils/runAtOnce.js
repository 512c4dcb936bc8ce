/** Runs a generator to its end without a break. */
export function runAtOnce(work) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}
