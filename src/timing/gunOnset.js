/**
 * When a sound began, from readings `{ atMs, positionMs }` of its player, oldest first, each stamped after it was read.
 * Null where the player was never caught in motion.
 *
 * A reading can be stale but not early, so the least `atMs - positionMs` is the best. Readings of a player that has
 * stopped say nothing, and those of the first half are left out, since a player guesses until the hardware reports.
 */
export function estimateOnset(readings) {
  const lastMs = readings.at(-1)?.positionMs;
  const moving = readings.filter(({ positionMs }) => positionMs > 0 && positionMs < lastMs);
  const settled = moving.filter(({ positionMs }) => positionMs >= moving.at(-1).positionMs / 2);
  return settled.length ? Math.min(...settled.map(({ atMs, positionMs }) => atMs - positionMs)) : null;
}
