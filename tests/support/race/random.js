/** A repeatable source of numbers from `low` up to `high`, by the Lehmer generator. */
export function createRandom(seed) {
  let state = (seed * 2654435761) % 2147483647 || 1;
  return (low = 0, high = 1) => low + ((high - low) * (state = (state * 48271) % 2147483647)) / 2147483647;
}
