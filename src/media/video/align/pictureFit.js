import { CELLS } from "./signature.js";

/**
 * Sums up how well the signatures that were `expected` fit those `seen`, picture by picture. Only what varies between
 * pictures counts, so a decoder's other tone curve or a still background that is a pixel off does no harm.
 */
export function createPictureFit() {
  const errorSums = new Int32Array(CELLS);
  const seenSums = new Int32Array(CELLS);
  let errorSquares = 0;
  let seenSquares = 0;

  const fit = {
    pictures: 0,
    /** The error per picture; 0 until there are two. */
    misfit: 0,
    /** Whether something was seen to change, and mostly as expected. */
    explains: false,

    add(seen, expected) {
      let steadyError = 0;
      let steadySeen = 0;
      for (let cell = 0; cell < CELLS; cell++) {
        const level = seen[cell];
        const error = level - expected[cell];
        const errorSum = (errorSums[cell] += error);
        const seenSum = (seenSums[cell] += level);
        errorSquares += error * error;
        seenSquares += level * level;
        steadyError += errorSum * errorSum;
        steadySeen += seenSum * seenSum;
      }
      fit.pictures++;
      const errorSpread = errorSquares - steadyError / fit.pictures;
      fit.misfit = errorSpread / Math.max(fit.pictures - 1, 1);
      fit.explains = errorSpread < (seenSquares - steadySeen / fit.pictures) / 2;
    },
  };
  return fit;
}
