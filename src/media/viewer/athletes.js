// Suggested torsos and marks are both points, `{ epochMs, y }`.

/** A mark this near to a suggestion is of that athlete: a slit reading is up to a frame late, and a finger is wide. */
const SAME_ATHLETE = { ms: 80, y: 0.1 };

const inOrder = (a, b) => a.epochMs - b.epochMs || a.y - b.y;

/**
 * The suggestions whose athletes have no mark, in finish order. A mark accounts for one suggestion at most, its
 * nearest, so marking one of two athletes in a close finish leaves the other.
 */
export function unmarked(suggestions, marks) {
  const pairs = suggestions.flatMap((suggestion) =>
    marks.map((mark) => ({
      suggestion,
      mark,
      distance: Math.hypot(
        (mark.epochMs - suggestion.epochMs) / SAME_ATHLETE.ms,
        (mark.y - suggestion.y) / SAME_ATHLETE.y,
      ),
    })),
  );
  const paired = new Set();
  for (const { suggestion, mark } of pairs
    .filter((pair) => pair.distance <= 1)
    .sort((a, b) => a.distance - b.distance)) {
    if (!paired.has(suggestion) && !paired.has(mark)) paired.add(suggestion).add(mark);
  }
  return suggestions.filter((suggestion) => !paired.has(suggestion)).sort(inOrder);
}

/** Of `athletes` in finish order, the next after `point`; after the last comes the first again. */
export const athleteAfter = (athletes, point) => athletes.find((athlete) => inOrder(athlete, point) > 0) ?? athletes[0];

export const firstAthlete = (athletes) => [...athletes].sort(inOrder)[0];
