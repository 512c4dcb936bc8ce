// Compares a run of one outline with another outline. `frames` is `{ own, other, columns }`: the cells of both.
import { OUTLINE_WORTH, UNLIKE, UNSEEN_WORTH } from "../motion/match.js";

/** What a cell that lands on nothing is worth, against 1 for finding its like. */
const MISS_WORTH = -0.4;
/** A run is cut in two if that fits better by this much. */
const CUT_PRICE = 3;

/**
 * How well the cells `from` up to `to` of the row at `offset` find their like `shift` further on and `fall` rows down.
 */
export function fitOf({ own, other, columns }, offset, from, to, shift, fall = 0) {
  const whole = ((shift + columns + 0.5) | 0) - columns;
  const otherOffset = offset + fall * columns + whole;
  const slope = (1 - OUTLINE_WORTH) / UNLIKE;
  let fit = 0;
  for (let column = from; column < to; column++) {
    const cell = own[offset + column];
    if (cell === 0) continue;
    const target = column + whole < 0 || column + whole >= columns ? -1 : (other[otherOffset + column] ?? -1);
    if (target <= 0) {
      fit += target < 0 ? UNSEEN_WORTH : MISS_WORTH;
      continue;
    }
    const dy = ((cell >> 16) & 255) - ((target >> 16) & 255);
    const du = ((cell >> 8) & 255) - ((target >> 8) & 255);
    const dv = (cell & 255) - (target & 255);
    const worth = 1 - slope * ((dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv));
    fit += worth > OUTLINE_WORTH ? worth : OUTLINE_WORTH;
  }
  return fit;
}

/** Cuts a run where its two sides clearly go with different layers, as when one athlete passes another. */
export function cutBetweenLayers(frames, offset, run, layers) {
  const { from, to } = run;
  if (to - from < 2 * CUT_PRICE) return [run];
  const leads = [0];
  for (let at = from; at < to; at++) {
    leads.push(
      leads[at - from] + fitOf(frames, offset, at, at + 1, layers[0]) - fitOf(frames, offset, at, at + 1, layers[1]),
    );
  }
  const total = leads[to - from];
  const gains = leads.map((lead) => Math.abs(lead - total / 2) - Math.abs(total / 2));
  const best = Math.max(...gains);
  if (best < CUT_PRICE) return [run];
  const cut = from + gains.indexOf(best);
  return [
    { from, to: cut },
    { from: cut, to },
  ].flatMap((side) => cutBetweenLayers(frames, offset, side, layers));
}
